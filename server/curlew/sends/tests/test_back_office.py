import pytest

from curlew.gateways.http_client import PartnerUnavailableError
from curlew.outbox.tasks import deliver_overdue_messages
from curlew.sends.admin import MANUAL_RESOLUTION_DELAY
from curlew.sends.models import BankPayout
from curlew.sends.payouts import settle_payout
from curlew.sends.tests.helpers import post_bank_send
from dev.fakes.bank_payouts import FakeBankPayouts
from dev.testing.factories import fund_wallet, get_balance
from dev.testing.operators import (
    approve_pending_request,
    fetch_listed_records,
    fetch_record_page,
    run_operator_action,
)

pytestmark = pytest.mark.usefixtures("funded_aud_wallet")


def create_payout(api, amount="10", **fields):
    receipt = post_bank_send(api, amount, **fields).json()
    deliver_overdue_messages()
    return BankPayout.objects.get(transaction_id=receipt["transactionId"])


def test_unresolved_payouts_are_listed_first_and_oldest_first(api):
    oldest, settled, newest = (create_payout(api) for _ in range(3))
    settle_payout(payout_id=settled.id)

    assert fetch_listed_records(BankPayout) == [oldest, newest, settled]


def test_payout_is_found_by_the_email_of_its_user(api, user):
    payout = create_payout(api)

    assert fetch_listed_records(BankPayout, q=user.email) == [payout]


def test_reference_is_shown_as_text(api):
    payout = create_payout(api)
    BankPayout.objects.update(reference="<b>x</b>")

    assert "&lt;b&gt;x&lt;/b&gt;" in fetch_record_page(payout)


def test_check_applies_the_status_from_the_partner(api):
    run_operator_action(create_payout(api), "check")

    assert BankPayout.objects.get().state == "settled"


def test_recent_payout_cannot_be_cancelled(api, user):
    run_operator_action(create_payout(api), "cancel")

    assert get_balance(user) == 90


def test_cancellation_of_a_large_payout_waits_for_a_second_operator(api, user, clock):
    fund_wallet(user, "500")
    payout = create_payout(api, "600")
    clock.shift(MANUAL_RESOLUTION_DELAY)

    run_operator_action(payout, "cancel")
    assert get_balance(user) == 0

    approve_pending_request(payout)
    assert get_balance(user) == 600


def test_cancelled_payout_returns_to_the_wallet(api, user, clock):
    payout = create_payout(api)
    clock.shift(MANUAL_RESOLUTION_DELAY)

    run_operator_action(payout, "cancel")

    assert get_balance(user) == 100


def test_cancelling_a_payout_that_the_bank_has_paid_credits_nothing(api, user, clock):
    payout = create_payout(api)
    # The fake pays at its first status request.
    FakeBankPayouts().fetch_payout_status(payout_id=str(payout.id))
    clock.shift(MANUAL_RESOLUTION_DELAY)

    response = run_operator_action(payout, "cancel")

    assert "the wallet was not credited" in response.text
    assert get_balance(user) == 90


def test_cancellation_with_no_response_credits_nothing(api, user, clock, monkeypatch):
    def raise_unavailable(self, *, payout_id):
        raise PartnerUnavailableError

    payout = create_payout(api)
    monkeypatch.setattr(FakeBankPayouts, "cancel_payout", raise_unavailable)
    clock.shift(MANUAL_RESOLUTION_DELAY)

    response = run_operator_action(payout, "cancel")

    assert response.context["form"].non_field_errors() == [PartnerUnavailableError.message]
    assert get_balance(user) == 90


def test_overdue_payout_can_be_recorded_as_settled(api, clock):
    payout = create_payout(api)
    clock.shift(MANUAL_RESOLUTION_DELAY)

    run_operator_action(payout, "settle")

    assert BankPayout.objects.get().state == "settled"
