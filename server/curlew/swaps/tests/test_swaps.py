from collections import Counter
from functools import partial

import pytest

from curlew.swaps.tests.helpers import confirm_swap, create_quote
from dev.testing.concurrency import run_concurrently
from dev.testing.factories import get_balance, set_rates

pytestmark = pytest.mark.usefixtures("funded_aud_wallet")


def test_swap_moves_the_quoted_amounts(api, user):
    confirm_swap(api, create_quote(api, "50"))

    assert (get_balance(user, "AUD"), get_balance(user, "EUR")) == (50, 30)


def test_swap_keeps_the_quoted_rate_after_the_market_moves(api, user):
    quote = create_quote(api, "50")
    set_rates(EUR="0.5")

    confirm_swap(api, quote)

    assert get_balance(user, "EUR") == 30


def test_swap_above_the_balance_changes_nothing(api, user):
    response = confirm_swap(api, create_quote(api, "100.01"))

    assert response.json()["code"] == "insufficient_funds"
    assert (get_balance(user, "AUD"), get_balance(user, "EUR")) == (100, 0)


def test_expired_quote_is_rejected(api, clock):
    quote = create_quote(api, "50")
    clock.shift(31)

    assert confirm_swap(api, quote).json()["code"] == "quote_expired"


def test_quote_serves_one_swap(api):
    quote = create_quote(api, "10")
    confirm_swap(api, quote)

    assert confirm_swap(api, quote).json()["code"] == "quote_used"


@pytest.mark.django_db(transaction=True)
def test_10_of_20_concurrent_swaps_of_10_from_100_succeed(api, user):
    quotes = [create_quote(api, "10") for _ in range(20)]

    responses = run_concurrently([partial(confirm_swap, api, quote) for quote in quotes])

    assert Counter(response.status_code for response in responses) == {201: 10, 422: 10}
    assert (get_balance(user, "AUD"), get_balance(user, "EUR")) == (0, 60)
