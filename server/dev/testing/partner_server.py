"""A loopback HTTP server for testing the production partner adapters."""

import json
import time
from collections import deque
from contextlib import suppress
from dataclasses import dataclass
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from typing import Any


@dataclass(frozen=True)
class RecordedRequest:
    method: str
    path: str
    headers: dict[str, str]
    body: Any


@dataclass(frozen=True)
class QueuedResponse:
    status_code: int
    content: bytes = b""
    delay_seconds: float = 0


class MockPartnerServer(ThreadingHTTPServer):
    """Records each request and responds with the next queued response, or with 500."""

    def __init__(self) -> None:
        super().__init__(("127.0.0.1", 0), _RequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.requests: list[RecordedRequest] = []
        self.responses: deque[QueuedResponse] = deque()

    def queue_response(
        self, body: Any, *, status_code: int = HTTPStatus.OK, delay_seconds: float = 0
    ) -> None:
        """Queue `body` as JSON, or unchanged if it is bytes."""
        content = body if isinstance(body, bytes) else json.dumps(body).encode()
        self.responses.append(QueuedResponse(status_code, content, delay_seconds))

    def pop_response(self) -> QueuedResponse:
        if self.responses:
            return self.responses.popleft()
        return QueuedResponse(HTTPStatus.INTERNAL_SERVER_ERROR)


class _RequestHandler(BaseHTTPRequestHandler):
    server: MockPartnerServer

    def respond_to_request(self) -> None:
        content = self.rfile.read(int(self.headers.get("Content-Length", 0)))
        body = json.loads(content) if content else None
        request = RecordedRequest(self.command, self.path, dict(self.headers), body)
        self.server.requests.append(request)

        response = self.server.pop_response()
        time.sleep(response.delay_seconds)
        # A client that timed out has already closed the connection.
        with suppress(ConnectionError):
            self.send_response(response.status_code)
            self.send_header("Content-Length", str(len(response.content)))
            self.end_headers()
            self.wfile.write(response.content)

    do_DELETE = do_GET = do_PATCH = do_POST = do_PUT = respond_to_request  # noqa: N815
