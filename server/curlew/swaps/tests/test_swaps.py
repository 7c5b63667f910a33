from collections import Counter
from decimal import Decimal
from functools import partial

import pytest

from curlew.rates.tests.helpers import publish_rates
from curlew.swaps.tests.helpers import confirm_swap, create_quote
from dev.testing.concurrency import run_concurrently
from dev.testing.factories import fund_wallet, get_balance, set_rates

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


def test_swap_expires_the_other_quotes_of_its_user(api):
    other_quote = create_quote(api, "10", to_currency="JPY")

    confirm_swap(api, create_quote(api, "10"))

    assert confirm_swap(api, other_quote).json() == {
        "code": "quote_expired",
        "message": "That rate expired when your account made another swap. Refresh it to continue.",
    }


def test_swap_keeps_the_quotes_of_other_users(api, other_api, other_user):
    fund_wallet(other_user, "10")
    other_quote = create_quote(other_api, "10")

    confirm_swap(api, create_quote(api, "10"))

    assert confirm_swap(other_api, other_quote).status_code == 201


def test_rejected_swap_expires_no_quote(api):
    quote = create_quote(api, "10")

    confirm_swap(api, create_quote(api, "100.01"))

    assert confirm_swap(api, quote).status_code == 201


def test_many_quotes_gain_from_a_rate_movement_once(api, user):
    fund_wallet(user, "9900")
    quotes = [create_quote(api, "10000") for _ in range(50)]
    publish_rates(EUR="0.59982")

    for quote in quotes:
        if confirm_swap(api, quote).status_code == 201:
            confirm_swap(api, create_quote(api, quote["buyAmount"], "EUR", "AUD"))

    assert get_balance(user) == Decimal("10003.00")


@pytest.mark.django_db(transaction=True)
def test_one_of_20_concurrently_redeemed_quotes_succeeds(api, user):
    quotes = [create_quote(api, "10") for _ in range(20)]

    responses = run_concurrently([partial(confirm_swap, api, quote) for quote in quotes])

    assert Counter(response.status_code for response in responses) == {201: 1, 422: 19}
    assert (get_balance(user, "AUD"), get_balance(user, "EUR")) == (90, 6)
