import httpx
import pytest

from curlew.core.concurrency_limits import ConcurrencyLimit
from curlew.gateways import http_client
from curlew.gateways.http_client import PartnerUnavailableError, call_partner
from dev.testing.concurrency import occupy_slots


def test_response_is_returned_as_json(partner_server):
    partner_server.queue_response({"state": "paid"})

    assert call_partner("bank_payouts", "GET", "/payouts/1") == {"state": "paid"}


@pytest.mark.parametrize(("status_code", "content"), [(200, b""), (202, b"\n"), (204, b"")])
def test_empty_2xx_response_is_a_success(partner_server, status_code, content):
    partner_server.queue_response(content, status_code=status_code)

    assert call_partner("sms_gateway", "POST", "/messages") is None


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


@pytest.fixture
def _hung_processor(db, settings):
    settings.PARTNER_CONCURRENCY = 1
    with occupy_slots(ConcurrencyLimit("funding_processor", slot_count=1), 1):
        yield


@pytest.mark.usefixtures("_hung_processor")
def test_call_above_the_concurrency_limit_is_not_sent(partner_server):
    with pytest.raises(PartnerUnavailableError):
        call_partner("funding_processor", "POST", "/charges")

    assert partner_server.requests == []


@pytest.mark.usefixtures("_hung_processor")
def test_each_partner_has_its_own_concurrency_limit(partner_server):
    partner_server.queue_response({})

    assert call_partner("card_issuer", "PUT", "/cards/1/pin") == {}
