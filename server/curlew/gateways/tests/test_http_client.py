import httpx
import pytest

from curlew.gateways import http_client
from curlew.gateways.http_client import PartnerUnavailableError, call_partner


def test_response_is_returned_as_json(partner_server):
    partner_server.queue_response({"state": "paid"})

    assert call_partner("bank_payouts", "GET", "/payouts/1") == {"state": "paid"}


def test_request_carries_the_partner_secret(partner_server):
    partner_server.queue_response({})

    call_partner("bank_payouts", "GET", "/payouts/1")

    assert partner_server.requests[0].headers["Authorization"] == "Bearer partner-secret"


def test_request_carries_the_idempotency_key(partner_server):
    partner_server.queue_response({})

    call_partner("bank_payouts", "POST", "/payouts", body={}, idempotency_key="payout-1")

    assert partner_server.requests[0].headers["Idempotency-Key"] == "payout-1"


@pytest.mark.parametrize("status_code", [302, 401, 429, 500])
def test_status_other_than_2xx_is_an_unknown_outcome(partner_server, status_code):
    partner_server.queue_response({}, status_code=status_code)

    with pytest.raises(PartnerUnavailableError):
        call_partner("bank_payouts", "POST", "/payouts")


def test_response_that_is_not_json_is_an_unknown_outcome(partner_server):
    partner_server.queue_response(b"<html>Maintenance</html>")

    with pytest.raises(PartnerUnavailableError):
        call_partner("bank_payouts", "POST", "/payouts")


def test_timeout_is_an_unknown_outcome(partner_server, monkeypatch):
    monkeypatch.setattr(http_client._get_client(), "timeout", httpx.Timeout(0.05))
    partner_server.queue_response({}, delay_seconds=0.5)

    with pytest.raises(PartnerUnavailableError):
        call_partner("bank_payouts", "POST", "/payouts")
