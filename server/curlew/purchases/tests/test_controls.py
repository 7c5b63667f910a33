from datetime import timedelta

import pytest
from django.utils import timezone

from curlew.cards.serializers import CardSerializer
from curlew.purchases.tests.helpers import APPROVAL, build_decline
from dev.testing.factories import fund_wallet
from dev.testing.purchases import PARIS_RESTAURANT, PurchaseSimulator, create_card
from dev.testing.records import update_record

LIMIT_DECLINE = build_decline("daily_limit_exceeded")
DCC_DECLINE = build_decline("dcc_blocked")


def authorize_amount(card, amount, **event_fields):
    return PurchaseSimulator(card, **event_fields).send_event("authorization", amount)


def authorize_dcc_amount(card, amount):
    return authorize_amount(card, amount, merchant=PARIS_RESTAURANT)


def allow_dcc_once(card):
    update_record(
        card, is_dcc_blocked=True, dcc_allowed_until=timezone.now() + timedelta(minutes=5)
    )


@pytest.mark.parametrize(
    ("card_state", "expected_reason"),
    [
        ("frozen", "card_frozen"),
        ("cancelled", "card_cancelled"),
        ("ordered", "card_inactive"),
        ("shipped", "card_inactive"),
        ("inactive", "card_inactive"),
    ],
)
def test_card_that_is_not_active_declines(card, card_state, expected_reason):
    update_record(card, state=card_state)

    assert authorize_amount(card, "10") == build_decline(expected_reason)


def test_frozen_card_declines_an_increment(purchase, card):
    purchase.send_event("authorization", "10")
    update_record(card, state="frozen")

    assert purchase.send_event("increment", "10") == build_decline("card_frozen")


def test_frozen_card_does_not_affect_the_other_card(card, user):
    update_record(card, state="frozen")

    assert authorize_amount(create_card(user, type="physical"), "10") == APPROVAL


@pytest.mark.parametrize("disabled_channel", ["online", "in_store", "atm"])
def test_control_declines_only_its_channel(card, disabled_channel):
    update_record(card, **{f"is_{disabled_channel}_enabled": False})

    responses = {
        channel: authorize_amount(card, "10", payment_channel=channel)
        for channel in ["online", "in_store", "atm"]
    }

    assert responses.pop(disabled_channel) == build_decline(f"{disabled_channel}_disabled")
    assert list(responses.values()) == [APPROVAL, APPROVAL]


def test_daily_limit_can_be_reached_but_not_exceeded(card):
    update_record(card, daily_limit_aud=50)

    responses = [authorize_amount(card, amount) for amount in ["30", "20", "0.01"]]

    assert responses == [APPROVAL, APPROVAL, LIMIT_DECLINE]


def test_daily_limit_applies_to_a_whole_purchase_after_an_excess_reversal(card):
    purchase = PurchaseSimulator(card)
    purchase.settle_amount("10")
    purchase.send_event("capture_reversal", "30")
    purchase.send_event("refund_reversal", "30")
    update_record(card, daily_limit_aud=50, daily_spend_aud=0)

    assert purchase.send_event("purchase", "60") == LIMIT_DECLINE


def test_daily_limit_counts_the_aud_value_of_a_foreign_wallet_purchase(card, paris_purchase, user):
    update_record(card, daily_limit_aud=70)
    fund_wallet(user, "40", "EUR")
    paris_purchase.settle_amount("40")

    assert authorize_amount(card, "5") == LIMIT_DECLINE


def test_daily_limit_ignores_declined_attempts(card):
    update_record(card, daily_limit_aud=50)
    authorize_amount(card, "60")

    assert authorize_amount(card, "50") == APPROVAL


def test_reversal_frees_the_daily_limit(card, purchase):
    update_record(card, daily_limit_aud=50)
    purchase.send_event("authorization", "50")
    purchase.send_event("reversal", "50")

    assert authorize_amount(card, "50") == APPROVAL


def test_daily_limit_counts_an_increment_once(card, purchase):
    update_record(card, daily_limit_aud=50)
    purchase.send_event("authorization", "20")
    purchase.send_event("increment", "20")

    assert authorize_amount(card, "10") == APPROVAL


def test_daily_limit_counts_an_increment_of_an_older_purchase(card, purchase, clock):
    update_record(card, daily_limit_aud=50)
    purchase.send_event("authorization", "50")
    clock.shift(timedelta(days=2))
    purchase.send_event("increment", "50")

    assert authorize_amount(card, "1") == LIMIT_DECLINE


def test_daily_limit_counts_a_reused_reference_of_an_older_purchase(card, purchase, clock):
    update_record(card, daily_limit_aud=50)
    purchase.settle_amount("1")
    clock.shift(timedelta(days=2))
    purchase.settle_amount("50")

    assert purchase.send_event("authorization", "1") == LIMIT_DECLINE


def test_daily_limit_counts_a_request_that_is_dated_yesterday(card):
    update_record(card, daily_limit_aud=50)
    authorize_amount(card, "50", occurred_at=timezone.now() - timedelta(days=1))

    assert authorize_amount(card, "1") == LIMIT_DECLINE


def test_release_of_an_older_hold_does_not_raise_the_daily_limit(card, purchase, clock):
    update_record(card, daily_limit_aud=50)
    purchase.send_event("authorization", "50")
    clock.shift(timedelta(days=1))
    purchase.send_event("reversal", "50")

    assert authorize_amount(card, "50.01") == LIMIT_DECLINE


def test_refund_does_not_free_the_daily_limit(card, purchase):
    update_record(card, daily_limit_aud=50)
    purchase.settle_amount("50")
    purchase.send_event("refund", "50")

    assert authorize_amount(card, "1") == LIMIT_DECLINE


def test_card_shows_what_is_left_of_its_daily_limit(api, card):
    update_record(card, daily_limit_aud=50)

    authorize_amount(card, "30")

    assert api.get("/api/v1/cards").json()[0]["dailyLimitRemainingAUD"] == "20.00"


def test_card_shows_the_seconds_until_its_daily_limit_resets(card, clock):
    update_record(card, daily_limit_aud=50)
    card.refresh_from_db()
    clock.move_to("2027-01-31T12:59:00Z", tick=False)

    assert CardSerializer(card).data["dailyLimitResetSeconds"] == 60


def test_daily_limit_resets_at_midnight_in_sydney(card, clock):
    update_record(card, daily_limit_aud=50)
    clock.move_to("2027-01-31T12:59:59Z", tick=False)
    authorize_amount(card, "50")

    clock.shift(1)

    assert authorize_amount(card, "50") == APPROVAL


@pytest.mark.parametrize(
    ("currency", "country", "channel", "expected_is_dcc"),
    [
        ("AUD", "FR", "in_store", True),
        ("AUD", "FR", "atm", True),
        ("AUD", "FR", "online", False),
        ("AUD", "AU", "in_store", False),
        ("EUR", "FR", "in_store", False),
    ],
)
def test_only_a_terminal_abroad_that_charges_in_aud_is_marked_as_dcc(
    card, currency, country, channel, expected_is_dcc
):
    merchant = PARIS_RESTAURANT | {"country": country}
    purchase = PurchaseSimulator(card, currency, merchant=merchant, payment_channel=channel)

    purchase.send_event("authorization", "10")

    assert purchase.get_record().is_dcc is expected_is_dcc


def test_dcc_block_declines_a_dcc_purchase(card):
    update_record(card, is_dcc_blocked=True)

    assert authorize_dcc_amount(card, "10") == DCC_DECLINE


def test_allow_once_approves_one_dcc_purchase(card):
    allow_dcc_once(card)

    assert [authorize_dcc_amount(card, "10") for _ in range(2)] == [APPROVAL, DCC_DECLINE]


@pytest.mark.parametrize("first_amount", ["0", "500"])
def test_card_check_or_decline_does_not_consume_allow_once(card, first_amount):
    allow_dcc_once(card)
    authorize_dcc_amount(card, first_amount)

    assert authorize_dcc_amount(card, "10") == APPROVAL


def test_allow_once_covers_the_increments_of_its_purchase(card):
    allow_dcc_once(card)
    purchase = PurchaseSimulator(card, merchant=PARIS_RESTAURANT)
    purchase.send_event("authorization", "10")

    assert purchase.send_event("increment", "10") == APPROVAL


def test_allow_once_does_not_cover_a_reused_reference(card):
    allow_dcc_once(card)
    purchase = PurchaseSimulator(card, merchant=PARIS_RESTAURANT)
    purchase.settle_amount("10")

    assert purchase.send_event("authorization", "10") == DCC_DECLINE


def test_allow_once_expires(card, clock):
    allow_dcc_once(card)
    clock.shift(timedelta(minutes=6))

    assert authorize_dcc_amount(card, "10") == DCC_DECLINE
