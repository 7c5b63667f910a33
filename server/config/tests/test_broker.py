import socket

import pytest
from kombu.exceptions import OperationalError

from config import celery_app
from curlew.outbox.tasks import deliver_overdue_messages


def test_publishing_times_out_when_redis_does_not_answer():
    with socket.create_server(("127.0.0.1", 0)) as unresponsive_server:
        _, port = unresponsive_server.getsockname()
        connection = celery_app.connection_for_write(f"redis://127.0.0.1:{port}/0")

        with connection, pytest.raises(OperationalError):
            deliver_overdue_messages.apply_async(connection=connection)
