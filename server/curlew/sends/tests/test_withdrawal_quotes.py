from datetime import timedelta
from decimal import Decimal

import pytest

from curlew.rates.models import ExchangeRate
from curlew.rates.rate_table import MAX_RATE_AGE
from curlew.sends.tests.helpers import (
    overdraw_aud_wallet,
    post_bank_send,
    request_withdrawal_quote,
)
from dev.testing.factories import fund_wallet
from dev.testing.purchases import start_paris_purchase


@pytest.fixture(autouse=True)
def _fund_wallets(user):
    """EUR and JPY are worth AUD 100 and AUD 50."""
    fund_wallet(user, "100")
    fund_wallet(user, "60", "EUR")
    fund_wallet(user, "5000", "JPY")


def fetch_quote(api, *currencies, **fields):
    return request_withdrawal_quote(api, currencies, **fields).json()


def get_remainders(quote):
    return {
        line["currency"]: (line["remainder"], line["remainderReason"])
        for line in quote["lines"]
        if line["remainderReason"]
    }


def test_total_is_the_sum_of_the_chosen_wallets(api):
    assert fetch_quote(api, "AUD", "JPY")["amount"] == "150.00"


def test_repeated_currency_counts_once(api):
    assert fetch_quote(api, "EUR", "EUR")["amount"] == "100.00"


def test_part_of_the_aud_wallet_can_be_chosen(api):
    assert fetch_quote(api, "AUD", "EUR", audAmount="30")["amount"] == "130.00"


def test_aud_amount_above_the_balance_is_rejected(api):
    assert fetch_quote(api, "AUD", audAmount="100.01")["code"] == "insufficient_funds"


def test_aud_amount_without_the_aud_wallet_is_rejected(api):
    assert "audAmount" in fetch_quote(api, "EUR", audAmount="30")["fieldErrors"]


def test_quote_with_no_swap_does_not_expire(api):
    assert fetch_quote(api, "AUD")["lifetimeSeconds"] is None


def test_arrival_date_follows_the_date_in_sydney(api, clock):
    clock.move_to("2027-01-07T00:30+11:00")

    assert fetch_quote(api, "AUD")["arrivesOn"] == "2027-01-11"


def test_held_money_stays(api, card):
    start_paris_purchase(card).send_event("authorization", "45")

    [line] = fetch_quote(api, "EUR")["lines"]

    assert (line["amount"], line["heldAmount"]) == ("15.00", "45.00")


def test_balance_below_one_cent_stays(api, user):
    fund_wallet(user, "50", "IDR")

    assert get_remainders(fetch_quote(api, "AUD", "IDR")) == {"IDR": ("50", "below_one_cent")}


def test_stale_rate_keeps_only_its_own_wallet(api):
    rate = ExchangeRate.objects.get(currency="EUR")
    rate.published_at -= MAX_RATE_AGE + timedelta(seconds=1)
    rate.save()

    quote = fetch_quote(api, "EUR", "JPY")

    assert quote["amount"] == "50.00"
    assert get_remainders(quote) == {"EUR": ("60.00", "rate_unavailable")}


def test_aud_stays_first_above_the_send_cap(api, user):
    fund_wallet(user, "5000")

    quote = fetch_quote(api, "AUD", "EUR", "JPY")

    assert quote["amount"] == "5000.00"
    assert get_remainders(quote) == {"AUD": ("250.00", "send_cap")}


def test_foreign_money_above_the_send_cap_is_not_swapped(api, user):
    fund_wallet(user, "3000", "EUR")

    assert get_remainders(fetch_quote(api, "EUR", "JPY")) == {
        "EUR": ("60.00", "send_cap"),
        "JPY": ("5000", "send_cap"),
    }


def test_total_is_zero_once_the_send_cap_is_used(api, user):
    fund_wallet(user, "5000")
    post_bank_send(api, "5000")

    quote = fetch_quote(api, "AUD", "EUR")

    assert (quote["amount"], quote["quoteIds"]) == ("0.00", [])


def test_swap_cap_limits_only_the_foreign_wallets(api, monkeypatch):
    monkeypatch.setattr("curlew.swaps.limits.DAILY_SWAP_CAP_AUD", Decimal(40))

    quote = fetch_quote(api, "AUD", "EUR")

    assert quote["amount"] == "140.00"
    assert get_remainders(quote) == {"EUR": ("36.00", "swap_cap")}


def test_negative_aud_balance_is_deducted(api, user):
    overdraw_aud_wallet(user, "30")

    quote = fetch_quote(api, "AUD", "EUR")

    assert (quote["amount"], quote["debtAUD"]) == ("70.00", "30.00")


def test_negative_aud_balance_that_the_wallets_do_not_exceed_is_rejected(api, user):
    overdraw_aud_wallet(user, "100")

    assert fetch_quote(api, "EUR")["code"] == "negative_aud_balance"
