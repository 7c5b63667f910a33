from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from curlew.rate_targets.tasks import check_rate_targets
from curlew.rate_targets.tests.helpers import cancel_target, create_target, list_targets
from curlew.rates.models import ExchangeRate
from curlew.rates.rate_table import MAX_RATE_AGE
from dev.testing.concurrency import run_concurrently
from dev.testing.factories import fund_wallet, get_balance, set_rates
from dev.testing.records import get_nonzero_balances, update_record

pytestmark = pytest.mark.usefixtures("funded_aud_wallet")


def check_targets_at(eur_rate):
    set_rates(EUR=eur_rate)
    check_rate_targets()


def test_target_waits_below_its_rate(api):
    target = create_target(api).json()

    check_targets_at("0.6199999")

    assert list_targets(api)["active"] == [target]


def test_target_with_no_amount_notifies_once(api, user):
    create_target(api)

    check_targets_at("0.62")
    check_targets_at("0.63")

    assert user.notifications.get().body == "1 AUD = 0.62 EUR. Swap now if it suits you."


def test_target_swaps_at_the_market_rate_when_that_is_higher(api, user):
    create_target(api, sellAmount="50")

    check_targets_at("0.64")

    assert get_nonzero_balances(user) == {"AUD": "50", "EUR": "32"}


def test_swap_notification_names_both_amounts(api, user):
    create_target(api, sellAmount="100")

    check_targets_at("0.62")

    assert "We swapped $100.00 for €62.00." in user.notifications.get().body


def test_swapped_target_links_to_its_transaction(api, user):
    create_target(api, sellAmount="50")

    check_targets_at("0.62")

    [target] = list_targets(api)["recentlyEnded"]
    assert user.transactions.get(id=target["transactionId"]).amount == -50


def test_target_into_aud_triggers_when_aud_weakens(api, user):
    fund_wallet(user, "10", "EUR")
    create_target(api, fromCurrency="EUR", toCurrency="AUD", targetRate="2", sellAmount="10")

    check_targets_at("0.5")

    assert get_nonzero_balances(user) == {"AUD": "120"}


def test_stale_rate_triggers_nothing(api, clock):
    target = create_target(api, sellAmount="50").json()
    set_rates(EUR="0.64")
    clock.shift(MAX_RATE_AGE + timedelta(seconds=1))

    check_rate_targets()

    assert list_targets(api)["active"] == [target]


def test_stale_rate_of_another_pair_does_not_block_a_target(api, user):
    create_target(api, toCurrency="JPY", targetRate="101", sellAmount="10")
    create_target(api, sellAmount="50")
    set_rates(EUR="0.62", JPY="101")
    ExchangeRate.objects.filter(currency="JPY").update(published_at=timezone.now() - timedelta(1))

    check_rate_targets()

    assert get_nonzero_balances(user) == {"AUD": "50", "EUR": "31"}


def test_insufficient_funds_end_the_target_with_no_swap(api, user):
    create_target(api, sellAmount="100.01")

    check_targets_at("0.62")

    assert user.rate_targets.get().state == "insufficient_funds"
    assert get_nonzero_balances(user) == {"AUD": "100"}


def test_notification_names_the_amount_that_the_wallet_did_not_cover(api, user):
    create_target(api, sellAmount="100.01")

    check_targets_at("0.62")

    assert "You had less than $100.01" in user.notifications.get().body


def test_closed_account_ends_the_target_with_no_swap(api, user):
    create_target(api, sellAmount="50")
    update_record(user, closed_at=timezone.now())

    check_targets_at("0.62")

    assert user.rate_targets.get().state == "account_unavailable"
    assert get_nonzero_balances(user) == {"AUD": "100"}


def test_notification_says_that_a_closed_account_made_no_swap(api, user):
    create_target(api, sellAmount="50")
    update_record(user, closed_at=timezone.now())

    check_targets_at("0.62")

    assert "no longer active" in user.notifications.get().body


def test_older_target_swaps_when_the_wallet_covers_only_one(api, user):
    create_target(api, sellAmount="60")
    create_target(api, sellAmount="70", targetRate="0.61")

    check_targets_at("0.62")

    assert get_balance(user) == 40


def test_cancelled_target_does_not_swap(api, user):
    cancel_target(api, create_target(api, sellAmount="50").json())

    check_targets_at("0.62")

    assert get_nonzero_balances(user) == {"AUD": "100"}


@pytest.mark.django_db(transaction=True)
def test_concurrent_workers_swap_once(api, user):
    create_target(api, sellAmount="10")
    set_rates(EUR="0.7")

    run_concurrently([check_rate_targets] * 6)

    assert get_nonzero_balances(user) == {"AUD": "90", "EUR": "7"}


@pytest.mark.django_db(transaction=True)
def test_cancellation_that_races_a_worker_reports_the_true_outcome(api, user):
    target = create_target(api, sellAmount="10").json()
    set_rates(EUR="0.7")

    response, _ = run_concurrently([partial(cancel_target, api, target), check_rate_targets])

    assert (response.status_code, get_balance(user)) in {(200, 100), (409, 90)}
