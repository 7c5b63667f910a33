"""A withdrawal through the HTTP payouts adapter, against a mock bank."""

import httpx
import pytest

from curlew.outbox.tasks import deliver_overdue_messages
from curlew.sends.models import BankPayout
from curlew.sends.tasks import resolve_pending_payouts
from curlew.sends.tests.helpers import withdraw_wallets
from dev.testing.factories import fund_wallet
from dev.testing.records import get_nonzero_balances, list_notification_titles

TIMEOUT_SECONDS = 0.5


@pytest.fixture(autouse=True)
def _use_http_bank(use_http_adapter):
    use_http_adapter("bank_payouts", "HttpBankPayouts")


@pytest.fixture
def payout(api, user):
    """AUD 40 and EUR 60, withdrawn as AUD 140 and not yet submitted."""
    fund_wallet(user, "40")
    fund_wallet(user, "60", "EUR")
    withdraw_wallets(api, "AUD", "EUR")
    return BankPayout.objects.get()


def build_status(payout, state):
    status = {"payoutId": str(payout.id), "state": state}
    return status | {"returnReason": "No such account"} if state == "returned" else status


def submit_payout(partner_server, body, **options):
    partner_server.queue_response(body, **options)
    deliver_overdue_messages()


def poll_bank(partner_server, *statuses, returns=()):
    """Run the periodic task, which fetches `returns` and then a status for each pending payout."""
    for body in [list(returns), *statuses]:
        partner_server.queue_response(body)
    resolve_pending_payouts()


def list_submission_keys(partner_server):
    submissions = [request for request in partner_server.requests if request.method == "POST"]
    return [request.headers["Idempotency-Key"] for request in submissions]


def get_payout_state():
    return BankPayout.objects.get().state


def test_bank_gets_the_total_in_the_legal_name(partner_server, payout):
    submit_payout(partner_server, build_status(payout, "pending"))

    assert partner_server.requests[0].body == {
        "payoutId": str(payout.id),
        "amount": "140.00",
        "accountName": "Mia Tran",
        "bsb": "062000",
        "accountNumber": "87654321",
        "reference": "Curlew withdrawal",
    }


def test_user_is_told_when_it_settles(partner_server, user, payout):
    submit_payout(partner_server, build_status(payout, "pending"))

    poll_bank(partner_server, build_status(payout, "settled"))

    assert user.notifications.get().body == "$140.00 was paid to your bank account."


def test_declined_payout_comes_back_in_aud(partner_server, user, payout):
    submit_payout(partner_server, build_status(payout, "returned"))

    assert get_nonzero_balances(user) == {"AUD": "140"}


def test_user_is_told_why_it_came_back(partner_server, user, payout):
    submit_payout(partner_server, build_status(payout, "returned"))

    assert "Reason: No such account." in user.notifications.get().body


@pytest.mark.parametrize(("body", "status_code"), [({}, 500), (b"<html>", 200)])
def test_failed_submission_stays_debited(partner_server, user, payout, body, status_code):
    submit_payout(partner_server, body, status_code=status_code)

    assert (get_payout_state(), get_nonzero_balances(user)) == ("pending", {})


def test_hung_submission_is_repeated_with_its_key(partner_server, payout, monkeypatch):
    with httpx.Client(timeout=TIMEOUT_SECONDS) as client, monkeypatch.context() as patch:
        patch.setattr("curlew.gateways.http_client._get_client", lambda: client)
        status = build_status(payout, "settled")
        submit_payout(partner_server, status, delay_seconds=3 * TIMEOUT_SECONDS)

    poll_bank(partner_server, status)

    assert list_submission_keys(partner_server) == [str(payout.id)] * 2
    assert get_payout_state() == "settled"


def test_repeated_return_is_applied_once(partner_server, user, payout):
    submit_payout(partner_server, build_status(payout, "settled"))

    for _ in range(2):
        poll_bank(partner_server, returns=[build_status(payout, "returned")] * 2)

    assert get_nonzero_balances(user) == {"AUD": "140"}
    assert list_notification_titles(user).count("Bank transfer returned") == 1
