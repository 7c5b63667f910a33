from datetime import timedelta

import pytest

from curlew.rates.rate_table import MAX_RATE_AGE
from curlew.swaps.tests.helpers import request_quote
from dev.testing.factories import set_rates


def test_buy_amount_rounds_down(api):
    assert request_quote(api, sellAmount="0.03").json()["buyAmount"] == "0.01"


def test_sell_amount_rounds_up(api):
    assert request_quote(api, buyAmount="50").json()["sellAmount"] == "83.34"


def test_rupiah_quote_keeps_the_precision_of_the_rate(api):
    set_rates(IDR="12645.29133538")

    assert request_quote(api, "IDR", "AUD", sellAmount="1000000").json()["buyAmount"] == "79.08"


def test_quote_lasts_30_seconds(api):
    assert request_quote(api, sellAmount="10").json()["lifetimeSeconds"] == 30


@pytest.mark.parametrize("amount", ["-5", "0", "NaN", "9" * 30, "1e3", "10.005", 10.5, None])
def test_invalid_amount_is_rejected(api, amount):
    response = request_quote(api, sellAmount=amount)

    assert response.status_code == 400
    assert list(response.json()["fieldErrors"]) == ["sellAmount"]


@pytest.mark.parametrize(
    ("currencies", "amount", "expected_message"),
    [
        (("JPY", "AUD"), "100.5", "JPY amounts have no decimal places."),
        (("IDR", "AUD"), "1", "That's too small to buy any AUD."),
        (("GBP", "VND"), "9" * 12, "That's too large to swap."),
    ],
)
def test_amount_that_its_pair_cannot_trade_is_rejected(api, currencies, amount, expected_message):
    assert request_quote(api, *currencies, sellAmount=amount).json()["message"] == expected_message


def test_same_currency_on_both_sides_is_rejected(api):
    assert request_quote(api, "AUD", "AUD", sellAmount="10").status_code == 400


def test_amounts_on_both_sides_are_rejected(api):
    assert request_quote(api, sellAmount="10", buyAmount="6").status_code == 400


def test_stale_rates_reject_a_quote(api, clock):
    clock.shift(MAX_RATE_AGE + timedelta(seconds=1))

    assert request_quote(api, sellAmount="10").json()["code"] == "rates_unavailable"
