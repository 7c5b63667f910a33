from collections.abc import Iterator
from contextlib import contextmanager
from threading import Event


class RequestGate:
    """Makes a mock server hang: it accepts requests, and responds only once unblocked."""

    def __init__(self) -> None:
        self._open_event = Event()
        self._open_event.set()

    def wait_until_open(self) -> None:
        self._open_event.wait()

    @contextmanager
    def block_requests(self) -> Iterator[None]:
        self._open_event.clear()
        try:
            yield
        finally:
            self._open_event.set()
