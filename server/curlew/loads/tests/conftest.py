from functools import partial

import httpx
import pytest

CLIENT_TIMEOUT_SECONDS = 1


@pytest.fixture
def queue_late_response(partner_server, monkeypatch):
    with httpx.Client(timeout=CLIENT_TIMEOUT_SECONDS) as client:
        monkeypatch.setattr("curlew.gateways.http_client._get_client", lambda: client)
        yield partial(partner_server.queue_response, delay_seconds=CLIENT_TIMEOUT_SECONDS + 0.5)
