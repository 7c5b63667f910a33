from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from curlew.purchases.tests.helpers import get_balance_and_hold


def build_time(**offset):
    return timezone.now() + timedelta(**offset)


def test_row_is_dated_by_its_earliest_charge(purchase):
    authorized_at = build_time(days=-2)
    purchase.send_event("capture", "50", occurred_at=build_time(days=-1))

    purchase.send_event("authorization", "50", occurred_at=authorized_at)

    assert purchase.get_record().transaction.created_at == authorized_at


def test_refund_row_is_dated_by_its_event(purchase, user):
    refunded_at = build_time(days=-1)

    purchase.send_event("refund", "50", occurred_at=refunded_at)

    assert user.transactions.get(kind="refund").created_at == refunded_at


def test_late_expiry_frees_only_what_occurred_before_it(purchase, user):
    purchase.send_event("authorization", "100", occurred_at=build_time(hours=-3))
    purchase.send_event("increment", "50", occurred_at=build_time(hours=-1))

    purchase.send_event("expiry", "100", occurred_at=build_time(hours=-2))

    assert get_balance_and_hold(user) == (150, 50)


def test_late_advice_does_not_replace_a_newer_one(purchase, user):
    purchase.send_event("advice", "80", occurred_at=build_time(hours=-1))

    purchase.send_event("advice", "30", occurred_at=build_time(hours=-2))

    assert get_balance_and_hold(user) == (120, 80)


def test_authorization_dated_after_a_forced_capture_holds_the_rest(purchase, user):
    purchase.send_event("capture", "1", occurred_at=build_time(hours=-2))

    purchase.send_event("authorization", "150", occurred_at=build_time(hours=-1))

    assert get_balance_and_hold(user) == (50, 149)


def test_reversed_capture_does_not_cover_a_later_authorization(purchase, user):
    for index, event_type in enumerate(["capture", "capture_reversal", "authorization"]):
        purchase.send_event(event_type, "50", occurred_at=build_time(hours=index - 3))

    assert get_balance_and_hold(user) == (150, 50)


def test_capture_covers_only_what_an_earlier_reversal_leaves_of_it(purchase, user):
    purchase.send_event("capture_reversal", "50", occurred_at=build_time(hours=-3))
    purchase.send_event("capture", "100", occurred_at=build_time(hours=-2))

    purchase.send_event("authorization", "100", occurred_at=build_time(hours=-1))

    assert get_balance_and_hold(user) == (100, 50)


def test_expiry_dated_in_the_future_does_not_free_later_holds(purchase, user):
    purchase.send_event("authorization", "100")
    purchase.send_event("expiry", "100", occurred_at=build_time(days=365))

    purchase.send_event("increment", "50")

    assert get_balance_and_hold(user) == (150, 50)


def test_event_dated_in_1970_is_dated_by_its_arrival(purchase):
    purchase.send_event("capture", "50", occurred_at=datetime.fromtimestamp(0, UTC))

    assert purchase.get_record().transaction.created_at.year == 2027


def test_undated_events_at_one_instant_keep_their_arrival_order(purchase, user, clock):
    clock.move_to(timezone.now(), tick=False)

    for event_type in ["authorization", "expiry", "increment"]:
        purchase.send_event(event_type, "50")

    assert get_balance_and_hold(user) == (150, 50)


@pytest.mark.parametrize("release_type", ["reversal", "expiry"])
def test_release_does_not_free_a_second_request_with_the_same_time(purchase, user, release_type):
    occurred_at = build_time(hours=-1)

    for event_type in ["authorization", release_type, "authorization"]:
        purchase.send_event(event_type, "50", occurred_at=occurred_at)

    assert get_balance_and_hold(user) == (150, 50)


def test_reversal_frees_the_first_authorization_with_the_same_time(purchase, user):
    occurred_at = build_time(hours=-1)

    for event_type in ["authorization", "reversal"]:
        purchase.send_event(event_type, "50", occurred_at=occurred_at)

    assert get_balance_and_hold(user) == (200, 0)


def test_reversal_of_a_declined_authorization_does_not_free_its_retry(purchase, user):
    purchase.send_event("authorization", "250")
    purchase.send_event("reversal", "250")

    purchase.send_event("authorization", "150")

    assert get_balance_and_hold(user) == (50, 150)


@pytest.mark.parametrize("release_type", ["capture", "expiry"])
def test_release_of_a_card_check_does_not_free_the_next_request(purchase, user, release_type):
    purchase.send_event("authorization", "0")
    purchase.send_event(release_type, "0")

    purchase.send_event("authorization", "150")

    assert get_balance_and_hold(user) == (50, 150)
