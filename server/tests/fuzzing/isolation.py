from collections.abc import Iterator
from contextlib import contextmanager

from django.core.signals import request_finished, request_started
from django.db import close_old_connections, connection, transaction


@contextmanager
def roll_back_on_exit() -> Iterator[None]:
    # Not an atomic block, inside which a durable one would raise.
    savepoint_id = transaction.savepoint()
    try:
        yield
        # Runs the deferred triggers and foreign key checks that a commit would.
        connection.check_constraints()
    finally:
        transaction.savepoint_rollback(savepoint_id)


@contextmanager
def keep_connection_open() -> Iterator[None]:
    """Keep a WSGI request from closing the test's connection, as Django's test client does."""
    request_started.disconnect(close_old_connections)
    request_finished.disconnect(close_old_connections)
    try:
        yield
    finally:
        request_started.connect(close_old_connections)
        request_finished.connect(close_old_connections)
