from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from typing import TypeVar

from django.db import connection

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
