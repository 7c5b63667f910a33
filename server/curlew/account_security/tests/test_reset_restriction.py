"""What someone who has reset the password can load, spend and change in the next 24 hours."""

from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from curlew.account_security.passwords import lift_reset_restriction
from curlew.account_security.tests.helpers import reset_password
from curlew.cards.tests.helpers import change_pin, order_card
from curlew.groups.tests.helpers import JACK, create_joined_group, post_expense, send_payment
from curlew.loads.tests.helpers import create_funding_card, create_load, get_remaining_amount
from curlew.purchases.declines import predict_retry
from curlew.splits.tests.helpers import create_overpaid_share, repay_share
from dev.testing.concurrency import run_concurrently
from dev.testing.factories import fund_wallet, get_balance
from dev.testing.purchases import PurchaseSimulator, create_card
from dev.testing.records import update_record

# The clock starts at noon, so this passes midnight and stays inside the restriction.
TIME_UNTIL_NEXT_DAY = timedelta(hours=13)


@pytest.fixture(autouse=True)
def _fund_wallet(user):
    fund_wallet(user, "5000")


@pytest.fixture
def restriction(user):
    start_restriction(user)


@pytest.fixture
def load_amount(api):
    return partial(create_load, api, create_funding_card(api))


def start_restriction(user):
    update_record(user, password_reset_at=timezone.now())


def start_online_purchase(card, currency="AUD", rate="1"):
    return PurchaseSimulator(card, currency, rate, payment_channel="online")


def is_approved_online(card, amount):
    return start_online_purchase(card).send_event("authorization", amount)["approved"]


def is_approved_by_phone(card):
    return PurchaseSimulator(card).send_event("authorization", "900", token_ref="tok_1")["approved"]


def test_loads_up_to_the_cap_are_accepted(restriction, load_amount):
    load_amount("300")

    assert load_amount("200").status_code == 201


def test_load_past_the_cap_is_rejected_with_the_remainder(restriction, load_amount):
    load_amount("300")

    assert "password reset. You have $200.00 left" in load_amount("200.01").json()["message"]


def test_load_cap_does_not_reset_at_midnight(api, restriction, load_amount, clock):
    load_amount("300")
    clock.shift(TIME_UNTIL_NEXT_DAY)

    assert get_remaining_amount(api) == "200.00"


@pytest.mark.parametrize(("amount", "expected_remainder"), [("900", "500.00"), ("9900", "100.00")])
def test_earlier_load_counts_only_toward_the_daily_cap(
    api, user, load_amount, amount, expected_remainder
):
    load_amount(amount)

    start_restriction(user)

    assert get_remaining_amount(api) == expected_remainder


@pytest.mark.django_db(transaction=True)
def test_concurrent_loads_stay_within_the_cap(user, restriction, load_amount):
    run_concurrently([partial(load_amount, "200")] * 5)

    assert get_balance(user) == 5400


@pytest.mark.parametrize(("amount", "is_approved"), [("200", True), ("200.01", False)])
def test_online_spending_is_capped(card, restriction, amount, is_approved):
    start_online_purchase(card).settle_amount("300")

    assert is_approved_online(card, amount) == is_approved


def test_single_message_purchase_is_capped(card, restriction):
    assert not start_online_purchase(card).send_event("purchase", "501")["approved"]


def test_foreign_wallet_counts_at_the_billing_amount(user, card, restriction):
    fund_wallet(user, "1000", "EUR")

    purchase = start_online_purchase(card, "EUR", "1.65")

    assert not purchase.send_event("authorization", "304")["approved"]


def test_online_cap_covers_all_cards_together(user, card, restriction):
    start_online_purchase(card).settle_amount("300")

    assert not is_approved_online(create_card(user, type="physical"), "300")


def test_online_cap_does_not_reset_at_midnight(card, restriction, clock):
    start_online_purchase(card).settle_amount("300")
    clock.shift(TIME_UNTIL_NEXT_DAY)

    assert not is_approved_online(card, "300")


@pytest.mark.parametrize("payment_channel", ["online", "in_store"])
def test_increment_of_an_online_purchase_is_capped(card, restriction, payment_channel):
    purchase = start_online_purchase(card)
    purchase.send_event("authorization", "300")

    assert not purchase.send_event("increment", "300", payment_channel=payment_channel)["approved"]


def test_capture_above_its_hold_counts(card, restriction):
    purchase = start_online_purchase(card)
    purchase.send_event("authorization", "1")
    purchase.send_event("capture", "500")

    assert not is_approved_online(card, "1")


def test_reversal_frees_its_amount(card, restriction):
    purchase = start_online_purchase(card)
    purchase.send_event("authorization", "500")
    purchase.send_event("reversal", "500")

    assert is_approved_online(card, "500")


def test_reversal_of_an_earlier_hold_frees_nothing(user, card):
    purchase = start_online_purchase(card)
    purchase.send_event("authorization", "2000")
    start_restriction(user)

    purchase.send_event("reversal", "2000")

    assert not is_approved_online(card, "501")


def test_in_store_spending_is_not_capped(card, restriction):
    assert PurchaseSimulator(card).send_event("authorization", "900")["approved"]


def test_in_store_spending_does_not_count(card, restriction):
    PurchaseSimulator(card).settle_amount("900")

    assert is_approved_online(card, "500")


@pytest.mark.django_db(transaction=True)
def test_concurrent_online_purchases_stay_within_the_cap(card, restriction):
    assert run_concurrently([partial(is_approved_online, card, "200")] * 5).count(True) == 2


def test_decline_notification_names_the_cap(user, card, restriction):
    is_approved_online(card, "501")

    assert "limited to $500.00" in user.notifications.get().body


def test_decline_reports_that_the_restriction_still_applies(user, card, restriction):
    is_approved_online(card, "501")

    prediction = predict_retry(purchase=user.purchases.get())

    assert prediction.blocker == "recent_password_reset"


def test_new_phone_wallet_is_declined_on_every_attempt(card, restriction):
    assert [is_approved_by_phone(card), is_approved_by_phone(card)] == [False, False]


def test_phone_wallet_that_paid_before_the_reset_still_pays(user, card):
    is_approved_by_phone(card)

    start_restriction(user)

    assert is_approved_by_phone(card)


def test_phone_wallet_decline_reports_that_the_restriction_still_applies(user, card, restriction):
    is_approved_by_phone(card)

    assert predict_retry(purchase=user.purchases.get()).blocker == "recent_password_reset"


def test_online_cap_ends_after_24_hours(card, restriction, clock):
    clock.shift(timedelta(hours=24))

    assert is_approved_online(card, "501")


@pytest.mark.parametrize(("interval_hours", "is_approved"), [(1, False), (24, True)])
def test_another_reset_renews_the_cap_only_after_the_restriction(
    user, card, clock, interval_hours, is_approved
):
    reset_password(user)
    start_online_purchase(card).settle_amount("500")

    for _ in range(2):
        clock.shift(timedelta(hours=interval_hours))
        reset_password(user)

    assert is_approved_online(card, "1") == is_approved


def test_lifted_restriction_no_longer_applies(user, card, restriction):
    lift_reset_restriction(user=user)

    assert is_approved_online(card, "501")


def test_group_payment_to_a_new_recipient_is_rejected(api, other_api, restriction):
    group = create_joined_group(api, other_api)
    post_expense(other_api, group)

    assert send_payment(api, group, JACK, "30").json()["code"] == "recent_password_reset"


def test_share_repayment_to_a_new_recipient_is_rejected(api, other_user, restriction):
    share = create_overpaid_share(api, other_user.mobile)

    assert repay_share(api, share).json()["code"] == "recent_password_reset"


def test_pin_change_is_rejected(api, user, restriction):
    response = change_pin(api, create_card(user, type="physical"), "7392")

    assert response.json()["code"] == "recent_password_reset"


def test_card_order_to_a_new_address_is_rejected(api, restriction):
    assert order_card(api).json()["code"] == "recent_password_reset"


def test_card_order_to_the_home_address_is_accepted(api, user, restriction):
    assert order_card(api, user.address).status_code == 201
