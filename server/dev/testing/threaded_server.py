from collections.abc import Iterator
from contextlib import contextmanager
from socketserver import BaseServer
from threading import Thread
from typing import TypeVar

SHUTDOWN_POLL_SECONDS = 0.01

ServerT = TypeVar("ServerT", bound=BaseServer)


@contextmanager
def serve_in_thread(server: ServerT) -> Iterator[ServerT]:
    with server:
        Thread(target=server.serve_forever, args=[SHUTDOWN_POLL_SECONDS], daemon=True).start()
        try:
            yield server
        finally:
            server.shutdown()
