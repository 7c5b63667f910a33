from datetime import timedelta

import pytest

from curlew.account_closure.models import ClosedAccountBalance
from curlew.account_closure.services import approve_closure_payout
from curlew.account_closure.tests.helpers import CLOSURE_PATH, close_account, list_payout_amounts
from curlew.cashback.services import CASHBACK_PENDING_DAYS
from curlew.cashback.tasks import pay_due_cashback
from curlew.core.errors import InvalidStateError
from curlew.ledger.models import Account, Posting
from curlew.sends.payouts import return_payout
from dev.testing.factories import fund_wallet
from dev.testing.one_time_codes import list_email_subjects
from dev.testing.operators import (
    approve_pending_request,
    create_operator_client,
    fetch_listed_records,
    get_flash_message,
    run_approved_action,
    run_operator_action,
)
from dev.testing.purchases import PARIS_RESTAURANT, PurchaseSimulator, start_paris_purchase
from dev.testing.records import get_nonzero_balances
from dev.testing.request_bodies import STEP_UP

CLOSURES_URL = "/admin/account_closure/accountclosure/"
NEW_BANK_ACCOUNT = {"account_name": "Mia Tran", "bsb": "733-000", "account_number": "87654321"}


def run_balance_action(action_name, **fields):
    return run_operator_action(ClosedAccountBalance.objects.get(), action_name, **fields)


def list_users_with_balances():
    return [closure.user for closure in fetch_listed_records(ClosedAccountBalance)]


def test_approval_pays_out_the_balance(api, user):
    fund_wallet(user, "6000")
    close_account(api)

    run_operator_action(user.closure, "approve")

    assert list_payout_amounts(user) == [6000]
    assert get_nonzero_balances(user) == {}


def test_approval_deducts_a_capture_that_posted_meanwhile(api, user, card):
    fund_wallet(user, "6000")
    close_account(api)
    PurchaseSimulator(card).send_event("capture", "40")

    run_operator_action(user.closure, "approve")

    assert list_payout_amounts(user) == [5960]


def test_second_approval_is_rejected(api, user):
    fund_wallet(user, "6000")
    close_account(api)
    approve_closure_payout(closure=user.closure)

    with pytest.raises(InvalidStateError):
        approve_closure_payout(closure=user.closure)


def test_paid_out_account_is_not_queued(api, user):
    fund_wallet(user, "100")
    close_account(api)

    assert list_users_with_balances() == []


def test_cashback_after_closure_is_queued(api, user, card, clock):
    fund_wallet(user, "50")
    PurchaseSimulator(card, merchant=PARIS_RESTAURANT).settle_amount("50")
    close_account(api)

    clock.shift(timedelta(days=CASHBACK_PENDING_DAYS + 1))
    pay_due_cashback()

    assert list_users_with_balances() == [user]


def test_foreign_refund_after_closure_is_paid_out_in_aud(api, user, card):
    close_account(api)
    start_paris_purchase(card).send_event("refund", "30")

    run_balance_action("pay-out")

    assert list_payout_amounts(user) == [50]


def test_late_payout_is_in_the_history_of_the_closure(api, user, card):
    close_account(api)
    PurchaseSimulator(card).send_event("refund", "30")

    run_balance_action("pay-out")

    response = create_operator_client().get(f"{CLOSURES_URL}{user.closure.id}/history/")
    assert "Pay out balance: Checked by phone" in response.text


def test_payout_without_a_bank_account_is_rejected(api, user, card):
    api.post_money_action(CLOSURE_PATH, STEP_UP)
    PurchaseSimulator(card).send_event("refund", "30")

    response = run_balance_action("pay-out")

    assert "Add a bank account" in response.text


def test_returned_payout_is_paid_to_a_corrected_account(api, user):
    fund_wallet(user, "100")
    close_account(api)
    return_payout(payout_id=user.bank_payouts.get().id, reason="No such account")

    run_approved_action(
        ClosedAccountBalance.objects.get(), "change-bank-account", **NEW_BANK_ACCOUNT
    )
    run_balance_action("pay-out")

    payout = user.bank_payouts.latest("created_at")
    assert (payout.amount, payout.bsb, payout.account_number) == (100, "733000", "87654321")


def test_one_operator_cannot_change_the_bank_account(api, user):
    fund_wallet(user, "6000")
    close_account(api)

    run_operator_action(user.closure, "change-bank-account", **NEW_BANK_ACCOUNT)
    run_operator_action(user.closure, "approve")

    assert user.bank_payouts.get().account_number == "12345678"


def test_action_on_a_record_that_left_the_queue_says_so(api, user, card):
    close_account(api)
    PurchaseSimulator(card).send_event("refund", "30")
    run_balance_action("pay-out")

    assert "has already acted on it" in get_flash_message(run_balance_action("pay-out"))


def test_user_is_told_that_their_debt_is_cleared(api, user, card):
    close_account(api)
    PurchaseSimulator(card).send_event("capture", "40")

    run_approved_action(ClosedAccountBalance.objects.get(), "write-off")

    assert list_email_subjects(user.email)[-1] == "You don't owe us anything"


def test_invalid_bank_account_is_rejected(api, user):
    fund_wallet(user, "6000")
    close_account(api)
    fields = NEW_BANK_ACCOUNT | {"bsb": "733"}

    response = run_operator_action(user.closure, "change-bank-account", **fields)

    assert response.context["form"].errors


@pytest.mark.parametrize(
    ("action_name", "account"),
    [("record-repayment", Account.FUNDING), ("write-off", Account.WRITE_OFFS)],
)
def test_debt_is_cleared_by_a_journal_entry(api, user, card, action_name, account):
    close_account(api)
    PurchaseSimulator(card).send_event("capture", "40")

    run_approved_action(ClosedAccountBalance.objects.get(), action_name)

    assert get_nonzero_balances(user) == {}
    assert Posting.objects.get(account=account).amount == -40


@pytest.mark.parametrize("action_name", ["record-repayment", "write-off"])
def test_debt_that_grew_after_the_request_is_not_cleared(api, user, card, action_name):
    close_account(api)
    PurchaseSimulator(card).send_event("capture", "40")
    run_balance_action(action_name)
    PurchaseSimulator(card).send_event("capture", "900")

    approve_pending_request(ClosedAccountBalance.objects.get())

    assert get_nonzero_balances(user) == {"AUD": "-940"}
