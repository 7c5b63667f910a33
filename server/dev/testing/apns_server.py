"""A loopback server that speaks only HTTP/2, as APNs does, for testing the push adapter."""

import json
from contextlib import suppress
from http import HTTPStatus
from socketserver import BaseRequestHandler, ThreadingTCPServer

from h2.config import H2Configuration
from h2.connection import H2Connection
from h2.events import DataReceived, RequestReceived, StreamEnded

from dev.testing.partner_server import RecordedRequest
from dev.testing.request_gate import RequestGate

RECEIVE_BUFFER_SIZE = 65_536


class MockApnsServer(ThreadingTCPServer):
    """Records each request, and responds with `status_code` and, if set, `reason`."""

    daemon_threads = True

    def __init__(self) -> None:
        super().__init__(("127.0.0.1", 0), _ConnectionHandler)
        self.url = f"http://127.0.0.1:{self.server_address[1]}"
        self.requests: list[RecordedRequest] = []
        self.connection_count = 0
        self.status_code: int = HTTPStatus.OK
        self.reason: str | None = None
        self.gate = RequestGate()


class _ConnectionHandler(BaseRequestHandler):
    """Serves one stream at a time."""

    server: MockApnsServer

    def handle(self) -> None:
        # A client that timed out has already closed the connection.
        with suppress(ConnectionError):
            self._serve_streams()

    def _serve_streams(self) -> None:
        self.server.connection_count += 1
        self.connection = H2Connection(H2Configuration(client_side=False))
        self.connection.initiate_connection()
        while received_bytes := self.request.recv(RECEIVE_BUFFER_SIZE):
            for event in self.connection.receive_data(received_bytes):
                if isinstance(event, RequestReceived):
                    headers = {name.decode(): value.decode() for name, value in event.headers}
                    content = b""
                elif isinstance(event, DataReceived):
                    content += event.data
                    # Reopens the flow control window, which would close after 64 KiB.
                    self.connection.acknowledge_received_data(
                        event.flow_controlled_length, event.stream_id
                    )
                elif isinstance(event, StreamEnded):
                    self._respond_to_request(event.stream_id, headers, content)
            self.request.sendall(self.connection.data_to_send())

    def _respond_to_request(self, stream_id: int, headers: dict[str, str], content: bytes) -> None:
        server = self.server
        server.gate.wait_until_open()
        server.requests.append(
            RecordedRequest(headers[":method"], headers[":path"], headers, json.loads(content))
        )
        response = json.dumps({"reason": server.reason}) if server.reason else ""
        self.connection.send_headers(stream_id, [(":status", f"{server.status_code:d}")])
        self.connection.send_data(stream_id, response.encode(), end_stream=True)
