import socket
from contextlib import suppress

import pytest
from kombu.exceptions import OperationalError

from config import celery_app
from curlew.outbox.tasks import deliver_overdue_messages
from dev.production_stack.datastores import create_redis
from dev.production_stack.processes import find_free_ports


def test_publishing_times_out_when_redis_does_not_respond():
    with socket.create_server(("127.0.0.1", 0)) as unresponsive_server:
        _, port = unresponsive_server.getsockname()
        connection = celery_app.connection_for_write(f"redis://127.0.0.1:{port}/0")

        with connection, pytest.raises(OperationalError):
            deliver_overdue_messages.apply_async(connection=connection)


def test_connection_with_a_prefetched_task_closes_after_redis_crashes(tmp_path):
    [port] = find_free_ports(1)
    redis = create_redis(data_directory=tmp_path / "redis", port=port, log_path=tmp_path / "log")
    connection = celery_app.connection_for_read(f"redis://127.0.0.1:{port}/0")
    with redis:
        connection.ensure_connection(max_retries=100, interval_start=0.1, interval_step=0)
        task_queue = connection.SimpleQueue("tasks")
        task_queue.put("task")
        task_queue.get(timeout=5)
        # A worker always has a read pending on its task channel and on its control channel.
        for queue in [task_queue, connection.SimpleQueue("control", channel=connection.channel())]:
            with suppress(queue.Empty):
                queue.get(timeout=0.01)

    # A worker makes these two calls before it reconnects, and exits if the second raises.
    connection.collect()
    connection.close()

    assert not connection.connected
