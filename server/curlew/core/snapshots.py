from collections.abc import Iterator
from contextlib import contextmanager

from django.db import connection
from django.db.transaction import atomic


@contextmanager
def read_one_snapshot() -> Iterator[None]:
    """Run the block's queries on one database snapshot, or in the caller's open transaction."""
    is_own_transaction = not connection.in_atomic_block
    with atomic():
        if is_own_transaction:
            with connection.cursor() as cursor:
                cursor.execute("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY")
        yield
