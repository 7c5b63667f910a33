from decimal import Decimal
from unittest.mock import patch

import pytest
from django.db import connection

from curlew.gateways.bank_payouts import BankDetails, PayoutStatus
from curlew.gateways.http_client import PartnerUnavailableError
from curlew.outbox.tasks import deliver_overdue_messages
from curlew.sends.models import BankPayout
from curlew.sends.payouts import cancel_payout, create_bank_payout, return_payout, settle_payout
from curlew.sends.tasks import MAX_RUN_DURATION, resolve_pending_payouts
from curlew.sends.tests.helpers import add_bank_payee, get_remaining_cap, post_send
from dev.fakes.bank_payouts import (
    COLLECTION,
    RETURNED_ACCOUNT_NUMBER,
    RETURNED_AFTER_SETTLEMENT_ACCOUNT_NUMBER,
    TIMEOUT_ACCOUNT_NUMBER,
    FakeBankPayouts,
)
from dev.models import PartnerRecord
from dev.testing.concurrency import run_concurrently
from dev.testing.factories import fund_wallet, get_balance
from dev.testing.records import list_notification_titles

pytestmark = pytest.mark.usefixtures("funded_aud_wallet")


def send_40_to_bank(api, account_number="12345678", **fields):
    payee = add_bank_payee(api, accountNumber=account_number).json()
    response = post_send(api, "40", payeeId=payee["id"], **fields)
    deliver_overdue_messages()
    return response


def get_payout_and_transaction_states():
    return BankPayout.objects.values_list("state", "transaction__state").get()


def count_partner_payouts():
    return PartnerRecord.objects.filter(collection=COLLECTION).count()


def test_payout_is_debited_while_it_is_pending(api, user):
    receipt = send_40_to_bank(api).json()

    assert (receipt["state"], get_balance(user)) == ("pending", 60)


def test_payout_settles(api):
    send_40_to_bank(api)

    resolve_pending_payouts()

    assert get_payout_and_transaction_states() == ("settled", "settled")


def test_returned_payout_credits_the_wallet_back(api, user):
    send_40_to_bank(api, RETURNED_ACCOUNT_NUMBER)

    resolve_pending_payouts()

    assert get_payout_and_transaction_states() == ("returned", "reversed")
    assert get_balance(user) == 100


def test_returned_payout_no_longer_counts_toward_the_cap(api):
    send_40_to_bank(api, RETURNED_ACCOUNT_NUMBER)

    resolve_pending_payouts()

    assert get_remaining_cap(api) == "5000.00"


def test_return_after_settlement_credits_the_wallet_once(api, user):
    send_40_to_bank(api, RETURNED_AFTER_SETTLEMENT_ACCOUNT_NUMBER)

    for _ in range(3):
        resolve_pending_payouts()

    assert get_balance(user) == 100


def test_sender_is_notified_of_each_outcome(api, user):
    send_40_to_bank(api, RETURNED_AFTER_SETTLEMENT_ACCOUNT_NUMBER)

    resolve_pending_payouts()
    resolve_pending_payouts()

    assert list_notification_titles(user) == ["Bank transfer complete", "Bank transfer returned"]


def test_settlement_after_a_return_is_ignored(api):
    send_40_to_bank(api, RETURNED_ACCOUNT_NUMBER)
    resolve_pending_payouts()

    settle_payout(payout_id=BankPayout.objects.get().id)

    assert get_payout_and_transaction_states() == ("returned", "reversed")


def test_timeout_leaves_the_payout_pending_and_debited(api, user):
    send_40_to_bank(api, TIMEOUT_ACCOUNT_NUMBER)

    payout = BankPayout.objects.get()
    assert (payout.state, payout.acknowledged_at, get_balance(user)) == ("pending", None, 60)


def test_timeout_after_the_partner_acted_pays_once(api):
    send_40_to_bank(api, TIMEOUT_ACCOUNT_NUMBER)

    resolve_pending_payouts()
    resolve_pending_payouts()

    assert (BankPayout.objects.get().state, count_partner_payouts()) == ("settled", 1)


def test_retry_with_the_same_key_pays_once(api, user):
    send_40_to_bank(api, key="key-1")
    send_40_to_bank(api, key="key-1")

    assert (get_balance(user), count_partner_payouts()) == (60, 1)


def test_payout_that_always_times_out_does_not_block_the_others(api, clock, monkeypatch):
    def raise_timeout(*args, **kwargs):
        clock.shift(MAX_RUN_DURATION)
        raise PartnerUnavailableError

    send_40_to_bank(api, TIMEOUT_ACCOUNT_NUMBER)
    send_40_to_bank(api, "12345678")
    monkeypatch.setattr(FakeBankPayouts, "submit_payout", raise_timeout)

    resolve_pending_payouts()
    resolve_pending_payouts()

    assert BankPayout.objects.get(account_number="12345678").state == "settled"


def test_payout_that_fails_to_settle_does_not_block_the_others(api):
    send_40_to_bank(api, "11112222")
    send_40_to_bank(api, "33334444")

    with patch("curlew.sends.payouts.notify_payout_settled", side_effect=[RuntimeError, None]):
        resolve_pending_payouts()

    assert sorted(BankPayout.objects.values_list("state", flat=True)) == ["pending", "settled"]


def test_return_that_fails_does_not_block_the_others(api):
    send_40_to_bank(api, "11112222")
    send_40_to_bank(api, "33334444")
    resolve_pending_payouts()
    returns = [PayoutStatus(str(payout.id), "returned") for payout in BankPayout.objects.all()]

    with (
        patch.object(FakeBankPayouts, "fetch_returned_payouts", return_value=returns),
        patch("curlew.sends.payouts.notify_payout_returned", side_effect=[RuntimeError, None]),
    ):
        resolve_pending_payouts()

    assert sorted(BankPayout.objects.values_list("state", flat=True)) == ["returned", "settled"]


def test_bank_payee_takes_only_aud(api, user):
    fund_wallet(user, "100", "EUR")

    assert list(send_40_to_bank(api, currency="EUR").json()["fieldErrors"]) == ["currency"]


@pytest.mark.parametrize(("length", "expected_status_code"), [(18, 201), (19, 400)])
def test_bank_reference_has_at_most_18_characters(api, length, expected_status_code):
    assert send_40_to_bank(api, reference="x" * length).status_code == expected_status_code


def test_payout_service_applies_no_cap(user):
    fund_wallet(user, "9900")

    create_bank_payout(
        user=user, amount=Decimal(10_000), bank_details=BankDetails("Mia Tran", "062000", "1234")
    )

    assert get_balance(user) == 0


@pytest.mark.django_db(transaction=True)
def test_partner_is_called_outside_a_transaction(api, monkeypatch):
    atomic_block_flags = []

    def record_atomic_block(*args, **kwargs):
        atomic_block_flags.append(connection.in_atomic_block)
        raise PartnerUnavailableError

    monkeypatch.setattr(FakeBankPayouts, "submit_payout", record_atomic_block)

    send_40_to_bank(api)

    assert atomic_block_flags == [False]


@pytest.mark.django_db(transaction=True)
def test_concurrent_returns_credit_the_wallet_once(api, user):
    send_40_to_bank(api)
    payout_id = BankPayout.objects.get().id

    run_concurrently([lambda: return_payout(payout_id=payout_id, reason="Account closed")] * 5)

    assert get_balance(user) == 100


def test_return_of_a_payout_made_outside_curlew_does_not_stop_the_task(api, monkeypatch):
    send_40_to_bank(api)
    returns = [PayoutStatus(payout_id="manual-0042", state="returned")]
    monkeypatch.setattr(FakeBankPayouts, "fetch_returned_payouts", lambda *_, **__: returns)

    resolve_pending_payouts()

    assert get_payout_and_transaction_states() == ("settled", "settled")


def test_submission_that_arrives_after_a_cancellation_is_not_paid(api, user, monkeypatch):
    submit_payout = FakeBankPayouts.submit_payout

    def submit_after_cancellation(self, *, payout_id, **details):
        cancel_payout(payout_id=payout_id)
        return submit_payout(self, payout_id=payout_id, **details)

    monkeypatch.setattr(FakeBankPayouts, "submit_payout", submit_after_cancellation)

    send_40_to_bank(api)

    assert PartnerRecord.objects.get(collection=COLLECTION).fields["state"] == "returned"
    assert get_balance(user) == 100


@pytest.mark.parametrize("reference", ["Rent 🏠", "Café", "家賃", "<b>x</b>"])
def test_reference_with_a_character_that_banks_drop_is_rejected(api, reference):
    assert list(send_40_to_bank(api, reference=reference).json()["fieldErrors"]) == ["reference"]


def test_reference_can_have_simple_punctuation(api):
    assert send_40_to_bank(api, reference="Mia's inv. #4/27").status_code == 201
