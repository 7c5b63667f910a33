"""Limits on how many of a host's processes do one kind of slow or memory-heavy work."""

import socket
import time
from collections.abc import Iterator
from contextlib import contextmanager

from curlew.core.advisory_locks import release_session_lock, try_acquire_session_lock
from curlew.core.errors import ServerBusyError

# Long enough for healthy work to release its slot, so that an ordinary burst is served.
MAX_WAIT_SECONDS = 2
POLL_INTERVAL_SECONDS = 0.05


class ConcurrencyLimit:
    def __init__(self, name: str, slot_count: int) -> None:
        self.name = name
        self.slot_count = slot_count
        self._is_saturated = False

    @contextmanager
    def acquire_slot(self) -> Iterator[None]:
        """Run the block in a slot, or raise ServerBusyError if none is free in MAX_WAIT_SECONDS.

        A slot is a PostgreSQL session lock, so a process that is killed releases its slot.
        """
        lock_name = self._wait_for_slot()
        self._is_saturated = lock_name is None
        if lock_name is None:
            raise ServerBusyError
        try:
            yield
        finally:
            release_session_lock(lock_name)

    def _wait_for_slot(self) -> str | None:
        # Waiting occupies a worker, so a process whose last attempt failed does not wait again.
        deadline = time.monotonic() + (0 if self._is_saturated else MAX_WAIT_SECONDS)
        while (lock_name := self._lock_free_slot()) is None and time.monotonic() < deadline:
            time.sleep(POLL_INTERVAL_SECONDS)
        return lock_name

    def _lock_free_slot(self) -> str | None:
        for slot_index in range(self.slot_count):
            lock_name = f"{self.name}:{socket.gethostname()}:{slot_index}"
            if try_acquire_session_lock(lock_name):
                return lock_name
        return None
