"""Refunds that name no purchase."""

from datetime import timedelta
from itertools import permutations

import pytest
from django.utils import timezone

from curlew.purchases.tests.helpers import list_cashback, list_open_excess_refunds, list_rows
from dev.testing.disputes import create_dispute, uphold_amount
from dev.testing.factories import fund_wallet
from dev.testing.purchases import PARIS_HOTEL, create_card, start_paris_purchase
from dev.testing.records import get_nonzero_balances


def book_hotel(card, amount="40", **event_fields):
    booking = start_paris_purchase(card, merchant=PARIS_HOTEL, **event_fields)
    booking.settle_amount(amount)
    return booking


def list_refunded_amounts(bookings):
    return [booking.get_record().credited_local_amount for booking in bookings]


@pytest.fixture
def booking(card):
    return book_hotel(card)


def test_refund_credits_the_wallet_that_paid(booking, user):
    booking.send_unlinked_event("refund", "40")

    assert get_nonzero_balances(user) == {"AUD": "200"}


def test_refund_lowers_the_net_spend(booking):
    booking.send_unlinked_event("refund", "10")

    assert booking.get_record().net_spent_aud == 49.5


def test_five_cancelled_bookings_keep_no_cashback(card, user):
    fund_wallet(user, "30000", "EUR")
    bookings = [book_hotel(card, "6000") for _ in range(5)]

    for booking in bookings:
        booking.send_unlinked_event("refund", "6000")

    assert list_cashback(user) == [("0.00", "reversed")] * 5


def test_dispute_does_not_credit_a_matched_refund_again(booking, user):
    dispute = create_dispute(booking)
    booking.send_unlinked_event("refund", "30")

    uphold_amount(dispute)

    assert get_nonzero_balances(user) == {"AUD": "200"}


def test_refund_after_an_upheld_dispute_is_not_credited_again(booking, user):
    uphold_amount(create_dispute(booking))

    booking.send_unlinked_event("refund", "40")

    assert get_nonzero_balances(user) == {"AUD": "200"}


def test_refund_prefers_the_purchase_of_its_exact_amount(card):
    bookings = [book_hotel(card, "20"), book_hotel(card, "40")]

    bookings[0].send_unlinked_event("refund", "20")

    assert list_refunded_amounts(bookings) == [20, 0]


def test_refund_prefers_the_disputed_one_of_equal_purchases(card):
    bookings = [book_hotel(card), book_hotel(card)]
    create_dispute(bookings[0])

    bookings[0].send_unlinked_event("refund", "40")

    assert list_refunded_amounts(bookings) == [40, 0]


def test_refund_prefers_a_captured_purchase_to_a_newer_hold(booking, card):
    start_paris_purchase(card, merchant=PARIS_HOTEL).send_event("authorization", "40")

    booking.send_unlinked_event("refund", "40")

    assert list_refunded_amounts([booking]) == [40]


def test_refund_that_names_a_declined_attempt_is_matched(booking, card):
    attempt = start_paris_purchase(card, merchant=PARIS_HOTEL)
    attempt.send_event("authorization", "5000")

    attempt.send_event("refund", "40")

    assert list_refunded_amounts([booking]) == [40]


@pytest.mark.parametrize("indexes", list(permutations(range(3))))
def test_second_refund_waits_in_every_delivery_order(purchase, user, indexes):
    events = [("capture", "auth_1"), ("refund", ""), ("refund", "auth_1")]
    started_at = timezone.now() - timedelta(days=1)

    for index in indexes:
        event_type, ref = events[index]
        occurred_at = started_at + timedelta(hours=index)
        purchase.send_event(event_type, "100", authorization_ref=ref, occurred_at=occurred_at)

    assert get_nonzero_balances(user) == {"AUD": "200"}
    assert list_open_excess_refunds(user) == [100]


def test_merchant_name_matches_without_case_and_accents(booking):
    booking.send_unlinked_event("refund", "40", merchant={"name": "HOTEL  DU CANAL"})

    assert list_refunded_amounts([booking]) == [40]


@pytest.mark.parametrize(
    "options",
    [{"merchant": {"name": "Hôtel du"}}, {"local_currency": "USD"}, {"amount": "40.01"}],
    ids=["merchant", "currency", "amount"],
)
def test_refund_that_differs_is_not_matched(booking, options):
    booking.send_unlinked_event("refund", **{"amount": "40"} | options)

    assert list_refunded_amounts([booking]) == [0]


def test_refund_is_not_matched_to_the_purchase_of_another_user(booking, other_user):
    booking.send_unlinked_event("refund", "40", card_ref=create_card(other_user).issuer_ref)

    assert list_refunded_amounts([booking]) == [0]


@pytest.mark.parametrize(("day_offset", "expected_amount"), [(-1, 40), (0, 0)])
def test_purchase_delivered_after_a_refund_takes_it_only_if_it_occurred_first(
    card, day_offset, expected_amount
):
    start_paris_purchase(card, merchant=PARIS_HOTEL).send_unlinked_event("refund", "40")

    booking = book_hotel(card, occurred_at=timezone.now() + timedelta(days=day_offset))

    assert list_refunded_amounts([booking]) == [expected_amount]


def test_refund_returns_to_the_purchase_that_it_named(booking, card):
    late_booking = start_paris_purchase(card, merchant=PARIS_HOTEL)
    late_booking.send_event("refund", "40")

    late_booking.send_event("capture", "40")

    assert list_refunded_amounts([booking, late_booking]) == [0, 40]


def test_refund_reversal_follows_its_matched_refund(booking):
    booking.send_unlinked_event("refund", "40")

    booking.send_unlinked_event("refund_reversal", "40")

    assert list_refunded_amounts([booking]) == [0]


def test_unmatched_refund_settles_its_announcement(purchase, user):
    purchase.send_unlinked_event("refund_authorization", "40")

    purchase.send_unlinked_event("refund", "40")

    assert list_rows(user, "refund") == [("settled", 40, "AUD")]


def test_unmatched_refund_above_500_in_a_day_is_pending(purchase, user):
    for amount in ["300", "200", "0.50"]:
        purchase.send_unlinked_event("refund", amount)

    assert list_rows(user, "refund") == [
        ("settled", 300, "AUD"),
        ("settled", 200, "AUD"),
        ("pending", 0.5, "AUD"),
    ]


def test_large_unmatched_refund_waits_whole_for_an_operator(purchase, user):
    purchase.send_unlinked_event("refund", "501")

    assert get_nonzero_balances(user) == {"AUD": "200"}
    assert list_open_excess_refunds(user) == [501]


def test_allowance_for_unmatched_refunds_resets_the_next_day(purchase, user, clock):
    purchase.send_unlinked_event("refund", "500")
    clock.shift(timedelta(days=1))

    purchase.send_unlinked_event("refund", "500")

    assert get_nonzero_balances(user) == {"AUD": "1200"}


def test_refunds_that_lose_their_match_share_the_allowance_of_their_arrival_day(card, user, clock):
    fund_wallet(user, "600", "EUR")
    occurred_at = timezone.now() - timedelta(hours=1)
    bookings = [book_hotel(card, "300", occurred_at=occurred_at) for _ in range(2)]
    for booking in bookings:
        booking.send_unlinked_event("refund", "300", occurred_at=timezone.now())
    clock.shift(timedelta(days=1))

    for booking in bookings:
        booking.send_event("refund", "300", occurred_at=occurred_at + timedelta(minutes=1))

    assert list_open_excess_refunds(user) == [495]
