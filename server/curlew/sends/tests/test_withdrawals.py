from functools import partial

import pytest
from django.utils import timezone

from curlew.loads.tests.helpers import create_funding_card, create_load
from curlew.sends.models import BankPayout
from curlew.sends.review_rules import REVIEW_REASON
from curlew.sends.tests.helpers import (
    add_bank_payee,
    build_withdrawal,
    get_remaining_cap,
    overdraw_aud_wallet,
    post_bank_send,
    post_withdrawal,
    request_withdrawal_quote,
    withdraw_wallets,
)
from curlew.swaps.services import QUOTE_LIFETIME
from curlew.swaps.tests.helpers import confirm_swap, create_quote
from dev.testing.concurrency import run_concurrently
from dev.testing.factories import fund_wallet, set_rates
from dev.testing.purchases import start_paris_purchase
from dev.testing.records import get_nonzero_balances, update_record

OPENING_BALANCES = {"AUD": "100", "EUR": "60", "JPY": "5000"}


@pytest.fixture(autouse=True)
def _fund_wallets(user):
    for currency, amount in OPENING_BALANCES.items():
        fund_wallet(user, amount, currency)


@pytest.fixture
def body(api):
    """Withdraws every wallet, for AUD 250."""
    return build_withdrawal(api, list(OPENING_BALANCES))


def test_chosen_wallets_are_emptied_into_one_payout(api, user):
    withdraw_wallets(api, "EUR", "JPY")

    assert get_nonzero_balances(user) == {"AUD": "100"}
    assert BankPayout.objects.get().amount == 150


def test_fraction_of_a_cent_leaves_nothing_in_the_wallet(api, user):
    fund_wallet(user, "1000001", "IDR")

    withdraw_wallets(api, "IDR")

    assert get_nonzero_balances(user) == OPENING_BALANCES


def test_receipt_gives_the_arrival_date(api, body):
    assert post_withdrawal(api, body).json()["arrivesOn"] == "2027-01-07"


def test_confirmed_amount_is_paid_after_the_rate_moves(api, body):
    set_rates(EUR="0.65")

    assert post_withdrawal(api, body).json()["amount"] == "250.00"


def test_money_that_arrives_after_the_quote_stays(api, user, body):
    fund_wallet(user, "6", "EUR")

    post_withdrawal(api, body)

    assert get_nonzero_balances(user) == {"EUR": "6"}


def test_foreign_balance_that_fell_is_rejected(api, card, body):
    start_paris_purchase(card).send_event("authorization", "1")

    assert post_withdrawal(api, body).json()["code"] == "balance_changed"


def test_aud_balance_that_fell_swaps_nothing(api, user, body):
    post_bank_send(api, "1")

    assert post_withdrawal(api, body).json()["code"] == "balance_changed"
    assert get_nonzero_balances(user) == OPENING_BALANCES | {"AUD": "99"}


def test_expired_quote_is_rejected(api, body, clock):
    clock.shift(QUOTE_LIFETIME)

    assert post_withdrawal(api, body).json()["code"] == "quote_expired"


def test_withdrawal_expires_the_other_quotes(api, user, body):
    fund_wallet(user, "10", "USD")
    quote = create_quote(api, "10", "USD", "AUD")

    post_withdrawal(api, body)

    assert confirm_swap(api, quote).json()["code"] == "quote_expired"


@pytest.mark.parametrize("pair", [("EUR", "AUD"), ("AUD", "USD")])
def test_extra_quote_is_rejected(api, body, pair):
    body["quoteIds"].append(create_quote(api, "1", *pair)["id"])

    assert "quoteIds" in post_withdrawal(api, body).json()["fieldErrors"]


def test_negative_aud_balance_is_repaid_first(api, user):
    overdraw_aud_wallet(user, "30")

    withdraw_wallets(api, "EUR", "JPY")

    assert (BankPayout.objects.get().amount, get_nonzero_balances(user)) == (120, {})


def test_repeated_key_returns_the_first_receipt(api, body):
    receipts = [post_withdrawal(api, body, key="key-1").json() for _ in range(2)]

    assert receipts[0] == receipts[1]
    assert BankPayout.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_confirmations_of_one_quote_pay_once(api, user, body):
    fund_wallet(user, "1000")

    responses = run_concurrently([partial(post_withdrawal, api, body)] * 3)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


def test_payee_that_is_not_the_own_account_is_rejected(api, body):
    body["payeeId"] = add_bank_payee(api).json()["id"]

    assert post_withdrawal(api, body).json()["code"] == "invalid_state"


def test_first_withdrawal_without_step_up_swaps_nothing(api, user, body):
    del body["stepUpProof"]

    assert post_withdrawal(api, body).json()["code"] == "step_up_required"
    assert get_nonzero_balances(user) == OPENING_BALANCES


def test_second_withdrawal_needs_no_step_up(api):
    withdraw_wallets(api, "EUR")
    body = build_withdrawal(api, ["JPY"])
    del body["stepUpProof"]

    assert post_withdrawal(api, body).status_code == 201


@pytest.mark.parametrize(
    ("field_name", "code"),
    [("password_reset_at", "recent_password_reset"), ("suspended_at", "account_suspended")],
)
def test_restricted_user_is_rejected(api, user, body, field_name, code):
    update_record(user, **{field_name: timezone.now()})

    assert post_withdrawal(api, body).json()["code"] == code


def test_withdrawal_counts_toward_the_send_cap(api, body):
    post_withdrawal(api, body)

    assert get_remaining_cap(api) == "4750.00"


def test_amount_above_the_send_cap_is_rejected(api, user, body):
    fund_wallet(user, "5000")

    assert post_withdrawal(api, body | {"amount": "5000.01"}).json()["code"] == "cap_exceeded"


def test_money_from_a_new_card_waits_for_review_as_quoted(api):
    create_load(api, create_funding_card(api), "2000")

    quote = request_withdrawal_quote(api, ["AUD"]).json()
    receipt = withdraw_wallets(api, "AUD").json()

    for response in [quote, receipt]:
        assert (response["reviewReason"], response["arrivesOn"]) == (REVIEW_REASON, None)


def test_search_finds_it_as_a_send(api, body):
    post_withdrawal(api, body)

    [row] = api.get("/api/v1/transactions?search=my bank").json()["results"]

    assert (row["kind"], row["counterpartyName"]) == ("send", "Withdrawal to my bank")


def test_statement_names_it(api, body):
    post_withdrawal(api, body)

    response = api.get("/api/v1/statements/download?format=csv&month=2027-01")

    assert b"Withdrawal to my bank" in response.getvalue()
