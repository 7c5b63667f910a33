from collections.abc import Callable, Iterator, Sequence
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Barrier, Event
from typing import TypeVar
from unittest.mock import patch

from django.db import connection

from curlew.core.concurrency_limits import ConcurrencyLimit

ResultT = TypeVar("ResultT")

START_TIMEOUT_SECONDS = 30


def run_concurrently(functions: Sequence[Callable[[], ResultT]]) -> list[ResultT]:
    """Start `functions` together, each on its own database connection.

    The calling test needs `@pytest.mark.django_db(transaction=True)`.
    """
    barrier = Barrier(len(functions), timeout=START_TIMEOUT_SECONDS)

    def run_function(function: Callable[[], ResultT]) -> ResultT:
        try:
            connection.ensure_connection()
            barrier.wait()
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


@contextmanager
def occupy_slots(limit: ConcurrencyLimit, slot_count: int) -> Iterator[None]:
    """Keep `slot_count` slots of `limit` acquired by other connections, and disable waiting."""
    acquired_barrier = Barrier(slot_count + 1, timeout=START_TIMEOUT_SECONDS)
    release_event = Event()

    def occupy_slot() -> None:
        with limit.acquire_slot():
            acquired_barrier.wait()
            release_event.wait()

    no_wait = patch("curlew.core.concurrency_limits.MAX_WAIT_SECONDS", 0)
    with no_wait, ThreadPoolExecutor(1) as executor:
        executor.submit(run_concurrently, [occupy_slot] * slot_count)
        try:
            acquired_barrier.wait()
            yield
        finally:
            release_event.set()
