from decimal import Decimal

import pytest

from curlew.core.money import round_up
from curlew.sends.tests.helpers import get_remaining_cap, post_bank_send, post_send
from curlew.swaps.models import Quote
from curlew.swaps.tests.helpers import request_quote
from curlew.transaction_history.tests.helpers import list_values
from dev.testing.factories import fund_wallet, get_balance

pytestmark = pytest.mark.usefixtures("funded_aud_wallet")


def create_yen_quote(api, buy_amount):
    return request_quote(api, "AUD", "JPY", buyAmount=buy_amount).json()


def send_4500_yen(api, recipient, quote, **options):
    fields = {"currency": "JPY", "mobile": recipient.mobile, "quoteId": quote["id"]}
    return post_send(api, "4500", **fields, **options)


def test_recipient_gets_the_requested_currency_from_the_aud_wallet(api, user, other_user):
    send_4500_yen(api, other_user, create_yen_quote(api, "4500"))

    assert (get_balance(user), get_balance(other_user, "JPY")) == (55, 4500)


def test_only_the_shortfall_is_swapped(api, user, other_user):
    fund_wallet(user, "4000", "JPY")

    send_4500_yen(api, other_user, create_yen_quote(api, "500"))

    assert (get_balance(user), get_balance(user, "JPY")) == (95, 0)


def test_receipt_includes_the_swap(api, other_user):
    swap = send_4500_yen(api, other_user, create_yen_quote(api, "4500")).json()["swap"]

    assert (swap["fromCurrency"], swap["sellAmount"]) == ("AUD", "45.00")


@pytest.mark.parametrize(("held_yen", "expected_value"), [(0, "45.46"), (4000, "45.06")])
def test_row_is_worth_the_swapped_aud_plus_the_held_money(
    api, user, other_user, held_yen, expected_value
):
    if held_yen:
        fund_wallet(user, str(held_yen), "JPY")
    quote = create_yen_quote(api, str(4500 - held_yen))
    # Unlike the indicative rate of 100, this rate leaves a fraction of a cent to round up.
    sell_amount = round_up(Decimal(4500 - held_yen) / 99, "AUD")
    Quote.objects.filter(id=quote["id"]).update(rate=99, sell_amount=sell_amount)

    send_4500_yen(api, other_user, quote)

    assert list_values(api, "valueAUD", kind="send") == [expected_value]


def test_quote_for_an_outdated_shortfall_is_rejected(api, user, other_user):
    fund_wallet(user, "4000", "JPY")
    quote = create_yen_quote(api, "500")
    fund_wallet(user, "200", "JPY")

    assert list(send_4500_yen(api, other_user, quote).json()["fieldErrors"]) == ["quoteId"]


def test_rejected_send_rolls_back_its_swap(api, user, other_user):
    send_4500_yen(api, other_user, create_yen_quote(api, "4500"), proof=None)

    assert (get_balance(user), get_balance(user, "JPY")) == (100, 0)


def test_quote_of_another_user_is_not_found(api, other_api, other_user):
    assert send_4500_yen(api, other_user, create_yen_quote(other_api, "4500")).status_code == 404


def test_whole_amount_counts_toward_the_send_cap(api, user, other_user):
    fund_wallet(user, "4000", "JPY")

    send_4500_yen(api, other_user, create_yen_quote(api, "500"))

    assert get_remaining_cap(api) == "4955.00"


def test_bank_transfer_takes_its_shortfall_from_another_wallet(api, user):
    fund_wallet(user, "60", "EUR")
    quote = request_quote(api, "EUR", "AUD", buyAmount="50").json()

    post_bank_send(api, "150", quoteId=quote["id"])

    assert (get_balance(user), get_balance(user, "EUR")) == (0, 30)
