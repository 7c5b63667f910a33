from datetime import UTC, datetime
from decimal import Decimal

import pytest

from curlew.gateways.bank_payouts import BankDetails, HttpBankPayouts, PayoutStatus
from curlew.gateways.http_client import PartnerUnavailableError


def submit_payout(partner_server):
    partner_server.queue_response({"payoutId": "payout-1", "state": "pending"})
    HttpBankPayouts().submit_payout(
        payout_id="payout-1",
        amount=Decimal("12.5"),
        bank_details=BankDetails("Lan Tran", "062000", "00123456"),
        reference="Rent",
    )
    return partner_server.requests[0]


def test_submission_carries_the_amount_and_bank_details(partner_server):
    assert submit_payout(partner_server).body == {
        "payoutId": "payout-1",
        "amount": "12.50",
        "accountName": "Lan Tran",
        "bsb": "062000",
        "accountNumber": "00123456",
        "reference": "Rent",
    }


def test_submission_uses_the_payout_id_as_its_idempotency_key(partner_server):
    assert submit_payout(partner_server).headers["Idempotency-Key"] == "payout-1"


def test_status_is_fetched_by_payout_id(partner_server):
    partner_server.queue_response({"payoutId": "payout-1", "state": "settled"})

    status = HttpBankPayouts().fetch_payout_status(payout_id="payout-1")

    assert partner_server.requests[0].path == "/payouts/payout-1"
    assert status == PayoutStatus("payout-1", "settled")


def cancel_payout(partner_server):
    partner_server.queue_response({"payoutId": "payout-1", "state": "returned"})
    return HttpBankPayouts().cancel_payout(payout_id="payout-1")


def test_cancellation_path_has_the_payout_id(partner_server):
    cancel_payout(partner_server)

    assert partner_server.requests[0].path == "/payouts/payout-1/cancellation"


def test_cancellation_returns_the_partners_status(partner_server):
    assert cancel_payout(partner_server) == PayoutStatus("payout-1", "returned")


def test_returns_are_fetched_with_their_reasons(partner_server):
    partner_server.queue_response(
        [{"payoutId": "payout-1", "state": "returned", "returnReason": "No such account"}]
    )

    statuses = HttpBankPayouts().fetch_returned_payouts(
        returned_since=datetime(2027, 1, 1, tzinfo=UTC)
    )

    assert partner_server.requests[0].path == "/returns?since=2027-01-01T00%3A00%3A00%2B00%3A00"
    assert statuses == [PayoutStatus("payout-1", "returned", "No such account")]


def fetch_returned_ids():
    statuses = HttpBankPayouts().fetch_returned_payouts(returned_since=datetime.now(UTC))
    return [status.payout_id for status in statuses]


@pytest.mark.parametrize(
    "row",
    [
        None,
        {},
        {"payoutId": None, "state": "returned"},
        {"payoutId": 7, "state": "returned"},
        {"payoutId": "payout-0", "state": "settled"},
    ],
)
def test_malformed_return_is_skipped_alone(partner_server, row):
    partner_server.queue_response([row, {"payoutId": "payout-1", "state": "returned"}])

    assert fetch_returned_ids() == ["payout-1"]


def test_empty_response_lists_no_returns(partner_server):
    partner_server.queue_response(b"", status_code=204)

    assert fetch_returned_ids() == []


@pytest.mark.parametrize("body", [b"", {}, []])
def test_response_with_no_status_is_an_unknown_outcome(partner_server, body):
    partner_server.queue_response(body)

    with pytest.raises(PartnerUnavailableError):
        HttpBankPayouts().fetch_payout_status(payout_id="payout-1")
