"""The user has AUD 100, and adds AUD 200 below AUD 50."""

import pytest

from curlew.loads.tests.helpers import create_load
from curlew.loads.tests.low_balance.helpers import (
    RULE_PATH,
    authorize_purchase,
    list_notification_bodies,
    run_workers,
    spend_and_run_workers,
)
from curlew.sends.tests.helpers import post_bank_send, post_send
from curlew.swaps.tests.helpers import confirm_swap, create_quote
from dev.testing.factories import fund_wallet, get_balance
from dev.testing.purchases import PurchaseSimulator, start_paris_purchase
from dev.testing.records import count_queries, update_record

pytestmark = pytest.mark.usefixtures("auto_top_up")


@pytest.mark.parametrize(("amount", "expected_balance"), [("50", "50.00"), ("50.01", "249.99")])
def test_purchase_tops_up_only_below_the_threshold(user, card, amount, expected_balance):
    spend_and_run_workers(card, amount)

    assert f"{get_balance(user):.2f}" == expected_balance


def test_foreign_purchase_that_aud_pays_tops_up(user, card):
    start_paris_purchase(card).send_event("authorization", "40")
    run_workers()

    assert get_balance(user) == 234


def test_capture_above_its_hold_tops_up(user, card):
    purchase = PurchaseSimulator(card)
    purchase.send_event("authorization", "50")
    purchase.send_event("capture", "55")
    run_workers()

    assert get_balance(user) == 245


def test_swap_tops_up(api, user):
    confirm_swap(api, create_quote(api, "60"))
    run_workers()

    assert get_balance(user) == 240


def test_send_to_a_user_tops_up(api, user, other_user):
    post_send(api, "60", mobile=other_user.mobile, currency="AUD")
    run_workers()

    assert get_balance(user) == 240


def test_send_to_a_bank_says_that_top_ups_are_still_on(api, user):
    post_bank_send(api, "100")
    run_workers()

    [body] = list_notification_bodies(user, "balance is below")
    assert "still on" in body


def test_send_to_a_bank_cancels_a_due_top_up(api, user, card):
    authorize_purchase(card, "60")
    post_bank_send(api, "40")
    run_workers()

    assert get_balance(user) == 0


def test_send_to_a_bank_does_not_top_up(api, user):
    post_bank_send(api, "60")
    run_workers()

    assert get_balance(user) == 40


def test_purchase_from_another_wallet_does_not_top_up(api, user, card):
    post_bank_send(api, "100")
    fund_wallet(user, "40", "EUR")

    start_paris_purchase(card).settle_amount("40")
    run_workers()

    assert get_balance(user) == 0


def test_decline_for_insufficient_funds_tops_up_a_low_balance(api, user, card):
    post_bank_send(api, "100")

    spend_and_run_workers(card, "10")

    assert get_balance(user) == 200


def test_decline_does_not_top_up_above_the_threshold(user, card):
    spend_and_run_workers(card, "150")

    assert get_balance(user) == 100


def test_decline_by_a_card_control_does_not_top_up(api, user, card):
    post_bank_send(api, "100")
    update_record(card, is_in_store_enabled=False)

    spend_and_run_workers(card, "10")

    assert get_balance(user) == 0


def test_manual_load_before_the_worker_runs_replaces_the_top_up(api, user, card, funding_card):
    authorize_purchase(card, "60")
    create_load(api, funding_card, "100")
    run_workers()

    assert get_balance(user) == 140


def test_top_up_is_named_in_the_history(user, card):
    spend_and_run_workers(card, "60")

    assert user.loads.get().transaction.reference == "Auto top-up"


def test_user_is_told_about_each_top_up(user, card):
    spend_and_run_workers(card, "60")
    spend_and_run_workers(card, "200")

    expected_body = "Your auto top-up from Visa •••• 0193 is in your AUD wallet."
    assert list_notification_bodies(user, "$200.00 added") == [expected_body] * 2


def test_rule_adds_one_statement_to_an_authorization(api, card):
    authorize_purchase(card, "1")
    count_with_rule = count_queries(authorize_purchase, card=card, amount="60")
    api.delete(RULE_PATH)

    assert count_with_rule == count_queries(authorize_purchase, card=card, amount="1") + 1
