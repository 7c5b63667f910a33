"""Calls the stack over HTTP and WebSocket, as the app and the card issuer do."""

import json
import uuid
from collections import Counter
from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus
from typing import Any

import httpx
from django.conf import settings
from websockets.sync.client import ClientConnection, connect

from curlew.idempotency.errors import ActionInProgressError
from curlew.users.errors import StepUpRequiredError
from dev.card_events import build_signature_headers
from dev.production_stack.processes import DEFAULT_TIMEOUT_SECONDS, wait_until
from dev.production_stack.stack import ProductionStack
from dev.testing.biometrics import BiometricKey

REQUEST_TIMEOUT_SECONDS = 15
RETRY_TIMEOUT_SECONDS = 240
# In production a proxy ends TLS and adds this header.
PROXY_HEADERS = {"X-Forwarded-Proto": "https"}


class RejectedRequestError(Exception):
    def __init__(self, response: httpx.Response) -> None:
        super().__init__(f"{response.request.method} {response.url.path} got {response.text}")
        self.code: str = response.json()["code"]


def create_http_client(stack: ProductionStack) -> httpx.Client:
    return httpx.Client(
        base_url=stack.api_url,
        headers=PROXY_HEADERS,
        timeout=REQUEST_TIMEOUT_SECONDS,
        trust_env=False,
    )


class StackClient:
    """Repeats each request, unchanged, until it is accepted or rejected."""

    def __init__(self, stack: ProductionStack) -> None:
        self.access_token = ""
        self.biometric_key = BiometricKey()
        self.retry_counts_by_cause: Counter[str] = Counter()
        self._live_url = stack.live_url
        self._webhooks_url = stack.webhooks_url
        self._http = create_http_client(stack)

    def set_access_token(self, access_token: str) -> None:
        self.access_token = access_token
        self._http.headers["Authorization"] = f"Bearer {access_token}"

    def send_request(self, method: str, path: str, body: Any = None, **options: Any) -> Any:
        """Return the response body, or raise RejectedRequestError. `options` go to httpx."""
        request = self._http.build_request(method, path, json=body, **options)
        response = wait_until(
            lambda: self._attempt_request(request), f"{method} {path}", RETRY_TIMEOUT_SECONDS
        )
        if not response.is_success:
            raise RejectedRequestError(response)
        return response.json() if response.content else None

    def post_once(self, path: str, body: Any, **options: Any) -> httpx.Response:
        return self._http.post(path, json=body, **options)

    def post_money_action(self, path: str, body: dict[str, Any], key: str | None = None) -> Any:
        """POST with `key` or a new Idempotency-Key, and add biometric proof if asked for it."""
        headers = {"Idempotency-Key": key or str(uuid.uuid4())}
        try:
            return self.send_request("POST", path, body, headers=headers)
        except RejectedRequestError as error:
            if error.code != StepUpRequiredError.code:
                raise
        challenge = self.send_request("POST", "/step-up-challenges")
        body_with_proof = body | {"stepUpProof": self.biometric_key.sign_challenge(challenge)}
        return self.send_request("POST", path, body_with_proof, headers=headers)

    def send_card_event(self, event: dict[str, Any], path: str = "/webhooks/issuer") -> Any:
        return self._send_webhook(path, event, settings.ISSUER_WEBHOOK_SECRET)

    def send_processor_event(self, event: dict[str, Any]) -> None:
        self._send_webhook("/webhooks/processor", event, settings.FUNDING_PROCESSOR_WEBHOOK_SECRET)

    @contextmanager
    def open_live_socket(self) -> Iterator[ClientConnection]:
        """Yield an authenticated socket that buffers its events until they are read."""
        with connect(self._live_url, proxy=None, max_queue=None) as socket:
            socket.send(json.dumps({"type": "authenticate", "accessToken": self.access_token}))
            receive_live_event(socket, "ready")
            yield socket

    def _send_webhook(self, path: str, event: dict[str, Any], secret: str) -> Any:
        payload = json.dumps(event)
        headers = {"Content-Type": "application/json", **build_signature_headers(payload, secret)}
        return self.send_request(
            "POST", self._webhooks_url + path, content=payload, headers=headers
        )

    def _attempt_request(self, request: httpx.Request) -> httpx.Response | None:
        """Return the response, or None if the request's outcome is still unknown."""
        try:
            response = self._http.send(request)
        except httpx.TransportError as error:
            self.retry_counts_by_cause[type(error).__name__] += 1
            return None
        is_in_progress = (
            response.status_code == HTTPStatus.CONFLICT
            and response.json()["code"] == ActionInProgressError.code
        )
        if response.is_server_error or is_in_progress:
            self.retry_counts_by_cause[f"HTTP {response.status_code}"] += 1
            return None
        return response


def receive_live_event(socket: ClientConnection, event_type: str) -> Any:
    """Return the next event of `event_type`, and discard the events before it."""
    while True:
        event = json.loads(socket.recv(DEFAULT_TIMEOUT_SECONDS))
        if event["type"] == event_type:
            return event
