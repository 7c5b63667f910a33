from datetime import timedelta
from unittest.mock import patch

import pytest
from django.utils import timezone

from curlew.purchases.tasks import release_expired_holds
from curlew.purchases.tests.helpers import get_balance_and_hold
from dev.testing.factories import fund_wallet
from dev.testing.purchases import PARIS_HOTEL, PurchaseSimulator, start_paris_purchase


@pytest.mark.parametrize(
    ("mcc", "expected_days"),
    [("5812", 10), ("4511", 10), ("7011", 31), ("4411", 31), ("7512", 31), ("3389", 31)],
)
def test_hold_lifetime_depends_on_the_merchant(card, mcc, expected_days):
    purchase = PurchaseSimulator(card, merchant=PARIS_HOTEL | {"mcc": mcc})

    purchase.send_event("authorization", "50")

    record = purchase.get_record()
    assert (record.hold_release_at - record.created_at).days == expected_days


def test_task_releases_an_overdue_hold_once(purchase, user, clock):
    purchase.send_event("authorization", "50")
    clock.shift(timedelta(days=10))

    release_expired_holds()
    release_expired_holds()

    assert get_balance_and_hold(user) == (200, 0)


def test_increment_restarts_the_hold_timer(purchase, user, clock):
    purchase.send_event("authorization", "50")
    clock.shift(timedelta(days=9))
    purchase.send_event("increment", "10")
    clock.shift(timedelta(days=9))

    release_expired_holds()

    assert get_balance_and_hold(user) == (140, 60)


def test_late_reversal_does_not_restore_a_released_hold(purchase, user, clock):
    purchase.send_event("authorization", "50")
    clock.shift(timedelta(days=10))
    release_expired_holds()

    purchase.send_event("reversal", "20")

    assert get_balance_and_hold(user) == (200, 0)


def test_hold_is_listed_with_its_merchant_amount_and_release_time(api, card, user, clock):
    clock.move_to("2027-01-01T00:00:00Z", tick=False)
    fund_wallet(user, "150", "EUR")
    start_paris_purchase(card, merchant=PARIS_HOTEL).send_event("authorization", "150")

    [hold] = api.get("/api/v1/holds").json()

    assert hold["merchantName"] == "Hôtel du Canal"
    assert (hold["amount"], hold["currency"]) == ("150.00", "EUR")
    assert hold["releaseAt"] == "2027-02-01T11:00:00+11:00"


def test_failure_for_one_hold_does_not_block_the_other(card, user, clock):
    PurchaseSimulator(card).send_event("authorization", "50")
    PurchaseSimulator(card).send_event("authorization", "50")
    clock.shift(timedelta(days=10))

    with patch("curlew.purchases.updates.send_messages", side_effect=[RuntimeError, None]):
        release_expired_holds()

    assert get_balance_and_hold(user) == (150, 50)


def test_settled_purchase_is_not_listed(api, purchase):
    purchase.settle_amount("50")

    assert api.get("/api/v1/holds").json() == []


def test_holds_are_filtered_by_wallet(api, purchase, paris_purchase, user):
    fund_wallet(user, "40", "EUR")
    purchase.send_event("authorization", "50")
    paris_purchase.send_event("authorization", "40")

    holds = api.get("/api/v1/holds", {"walletId": user.wallets.get(currency="EUR").id}).json()

    assert [hold["currency"] for hold in holds] == ["EUR"]


def test_hold_from_two_wallets_is_listed_under_each(api, paris_purchase, user):
    fund_wallet(user, "320", "EUR")
    paris_purchase.send_event("authorization", "300")
    paris_purchase.send_event("increment", "50")

    holds = api.get("/api/v1/holds").json()

    amounts = [(hold["amount"], hold["currency"]) for hold in holds]
    assert amounts == [("300.00", "EUR"), ("82.50", "AUD")]


def test_hold_that_an_increment_reopens_is_released_again(purchase, user, clock):
    for event_type in ["authorization", "increment"]:
        purchase.send_event(event_type, "50")
        clock.shift(timedelta(days=10))
        release_expired_holds()

    assert get_balance_and_hold(user) == (200, 0)


def test_timeout_does_not_free_an_increment_that_arrives_after_it(purchase, user, clock):
    purchase.send_event("authorization", "100")
    clock.shift(timedelta(days=10))
    release_expired_holds()

    purchase.send_event("increment", "50", occurred_at=timezone.now() - timedelta(seconds=5))

    assert get_balance_and_hold(user) == (150, 50)


def test_hold_that_a_capture_in_another_currency_reopens_is_released(paris_purchase, user, clock):
    paris_purchase.send_event("authorization", "100", rate="1.65")
    paris_purchase.send_event("reversal", "100", rate="1.60")
    paris_purchase.send_event("capture", "2", local_currency="AUD", rate="1", is_final=False)
    clock.shift(timedelta(days=10))

    release_expired_holds()

    assert get_balance_and_hold(user) == (198, 0)


def test_holds_of_another_user_are_not_listed(other_api, purchase):
    purchase.send_event("authorization", "50")

    assert other_api.get("/api/v1/holds").json() == []


def test_list_runs_a_fixed_number_of_queries(api, card, django_assert_num_queries):
    for _ in range(3):
        PurchaseSimulator(card).send_event("authorization", "10")

    with django_assert_num_queries(3):
        api.get("/api/v1/holds")
