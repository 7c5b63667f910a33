"""Limits on how many of a host's processes do one kind of slow or memory-heavy work."""

import socket
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from django.db import connection

from curlew.core.errors import ServerBusyError


@dataclass(frozen=True)
class ConcurrencyLimit:
    name: str
    slot_count: int

    @contextmanager
    def acquire_slot(self) -> Iterator[None]:
        """Run the block in a free slot, or raise ServerBusyError without waiting.

        A slot is a PostgreSQL session lock, so a process that is killed releases its slot.
        """
        lock_name = self._lock_free_slot()
        try:
            yield
        finally:
            with connection.cursor() as cursor:
                cursor.execute("SELECT pg_advisory_unlock(hashtext(%s))", [lock_name])

    def _lock_free_slot(self) -> str:
        with connection.cursor() as cursor:
            for slot_index in range(self.slot_count):
                lock_name = f"{self.name}:{socket.gethostname()}:{slot_index}"
                cursor.execute("SELECT pg_try_advisory_lock(hashtext(%s))", [lock_name])
                (is_acquired,) = cursor.fetchone()
                if is_acquired:
                    return lock_name
        raise ServerBusyError
