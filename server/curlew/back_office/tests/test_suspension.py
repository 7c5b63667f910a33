import pytest

from curlew.account_closure.tests.helpers import close_account
from curlew.back_office.user_services import restore_account, suspend_account
from curlew.disputes.tests.helpers import post_dispute
from curlew.groups.tests.helpers import JACK, create_joined_group, post_expense, send_payment
from curlew.loads.tests.helpers import create_funding_card, create_load
from curlew.rate_targets.tasks import check_rate_targets
from curlew.rate_targets.tests.helpers import create_target
from curlew.sends.tests.helpers import add_bank_payee, post_bank_send, post_send
from curlew.splits.tests.helpers import create_overpaid_share, repay_share
from curlew.support.tests.helpers import post_case
from curlew.swaps.tests.helpers import request_quote
from dev.testing.factories import set_rates
from dev.testing.operators import run_operator_action
from dev.testing.purchases import PurchaseSimulator, is_purchase_approved
from dev.testing.records import get_nonzero_balances, list_notification_titles

pytestmark = pytest.mark.usefixtures("funded_aud_wallet")


def test_current_user_reports_the_suspension(user, api):
    run_operator_action(user, "suspend")

    assert api.get("/api/v1/me").json()["isSuspended"]


def test_card_is_declined_with_the_reason(user, card):
    suspend_account(user=user)

    assert not is_purchase_approved(card)
    assert user.transactions.get(state="declined").decline_reason == "account_suspended"


def test_earlier_authorization_is_still_captured(user, card):
    purchase = PurchaseSimulator(card)
    purchase.send_event("authorization", "30")
    suspend_account(user=user)

    purchase.send_event("capture", "30")

    assert purchase.get_record().transaction.state == "settled"


def test_load_is_rejected(user, api):
    funding_card = create_funding_card(api)
    suspend_account(user=user)

    assert create_load(api, funding_card).json()["code"] == "account_suspended"


def test_swap_of_an_earlier_quote_is_rejected(user, api):
    quote = request_quote(api, sellAmount="10").json()
    suspend_account(user=user)

    response = api.post_money_action("/api/v1/swaps", {"quoteId": quote["id"]})

    assert response.json()["code"] == "account_suspended"


def test_bank_payout_is_rejected(user, api):
    payee = add_bank_payee(api).json()
    suspend_account(user=user)

    assert post_send(api, "10", payeeId=payee["id"]).json()["code"] == "account_suspended"


def test_group_payment_is_rejected(user, api, other_api):
    group = create_joined_group(api, other_api)
    post_expense(other_api, group)
    suspend_account(user=user)

    assert send_payment(api, group, JACK, "30").json()["code"] == "account_suspended"


def test_share_repayment_is_rejected(user, api, other_user):
    share = create_overpaid_share(api, other_user.mobile)
    suspend_account(user=user)

    assert repay_share(api, share).json()["code"] == "account_suspended"


def test_suspended_account_cannot_be_paid(api, other_user):
    suspend_account(user=other_user)

    assert post_send(api, "10", mobile=other_user.mobile).json()["code"] == "recipient_unavailable"


def test_suspended_user_can_message_support(user, api):
    suspend_account(user=user)

    assert post_case(api).status_code == 201


def test_suspended_user_can_report_a_payment(user, api, card):
    purchase = PurchaseSimulator(card)
    purchase.settle_amount("30")
    suspend_account(user=user)

    assert post_dispute(api, purchase.get_record().transaction_id).status_code == 201


def test_closure_is_rejected(user, api):
    suspend_account(user=user)

    assert close_account(api).json()["code"] == "closure_blocked"


def test_payout_in_review_cannot_be_released(user, api):
    create_load(api, create_funding_card(api), "2000")
    post_bank_send(api, "2000")
    suspend_account(user=user)

    run_operator_action(user.bank_payouts.get(), "release")

    assert user.bank_payouts.get().state == "in_review"


def test_rate_target_waits_until_the_account_is_restored(user, api):
    create_target(api, sellAmount="100")
    set_rates(EUR="0.62")

    suspend_account(user=user)
    check_rate_targets()
    assert get_nonzero_balances(user) == {"AUD": "100"}

    restore_account(user=user)
    check_rate_targets()
    assert get_nonzero_balances(user) == {"EUR": "62"}


def test_restored_account_pays_again(user, card):
    suspend_account(user=user)

    run_operator_action(user, "restore")

    assert is_purchase_approved(card)


def test_user_is_told_of_the_restoration(user):
    suspend_account(user=user)

    run_operator_action(user, "restore")

    assert list_notification_titles(user)[-1] == "Your account is active again"
