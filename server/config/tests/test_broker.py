import select
import socket
from contextlib import suppress
from functools import partial

import pytest

from config import celery_app
from curlew.outbox.tasks import deliver_message
from curlew.splits.tests.helpers import cancel_split, create_equal_split
from dev.production_stack.datastores import create_redis
from dev.production_stack.processes import find_free_ports
from dev.testing.factories import create_user


@pytest.fixture
def hung_redis(monkeypatch):
    """The outbox's broker: a socket that accepts connections and never responds."""
    with socket.create_server(("127.0.0.1", 0)) as server:
        _, port = server.getsockname()
        with celery_app.connection_for_write(f"redis://127.0.0.1:{port}/0") as connection:
            publish = partial(deliver_message.apply_async, connection=connection)
            monkeypatch.setattr(deliver_message, "apply_async", publish)
            yield server


def count_timeouts(hung_redis):
    """Count the connections to `hung_redis`. The client closes each one at its first timeout."""
    connection_count = 0
    while select.select([hung_redis], [], [], 0)[0]:
        hung_redis.accept()[0].close()
        connection_count += 1
    return connection_count


@pytest.fixture
def split_with_19_participants(api):
    return create_equal_split(api, "200", [create_user().mobile for _ in range(19)]).json()


@pytest.mark.django_db(transaction=True)
def test_request_with_many_messages_waits_for_one_timeout(
    api, split_with_19_participants, hung_redis
):
    response = cancel_split(api, split_with_19_participants)

    assert (response.status_code, count_timeouts(hung_redis)) == (200, 1)


@pytest.mark.django_db(transaction=True)
def test_request_with_two_transactions_waits_for_one_timeout(api, card, hung_redis):
    # The cancellation and the replacement card each commit outbox messages.
    response = api.post(f"/api/v1/cards/{card.id}/cancel", {"reason": "lost"})

    assert (response.status_code, count_timeouts(hung_redis)) == (200, 1)


@pytest.mark.django_db(transaction=True)
def test_next_request_publishes_again(api, card, hung_redis):
    api.post(f"/api/v1/cards/{card.id}/freeze")
    api.post(f"/api/v1/cards/{card.id}/unfreeze")

    assert count_timeouts(hung_redis) == 2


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
