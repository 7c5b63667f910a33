"""PostgreSQL locks on names, for work that has no row to lock."""

from django.db import connection


def acquire_transaction_lock(name: str) -> None:
    """Wait for the lock. It is released when the transaction ends."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtext(%s))", [name])


def try_acquire_session_lock(name: str) -> bool:
    """Return whether the lock was free. It needs no transaction, and ends with the connection."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_try_advisory_lock(hashtext(%s))", [name])
        (is_acquired,) = cursor.fetchone()
    return bool(is_acquired)


def release_session_lock(name: str) -> None:
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_unlock(hashtext(%s))", [name])
