import pytest

from curlew.swaps.tests.helpers import confirm_swap, create_quote
from curlew.transaction_history.tests.helpers import list_rows, list_values
from dev.testing.factories import fund_wallet
from dev.testing.purchases import PurchaseSimulator, create_card, start_paris_purchase


def test_pages_list_every_row_once_newest_first(api, user):
    for amount in ["1", "2", "3"]:
        fund_wallet(user, amount)

    first_page = api.get("/api/v1/transactions", {"limit": 2}).json()

    assert [row["amount"] for row in first_page["results"]] == ["3.00", "2.00"]
    assert list_values(api, "amount", cursor=first_page["nextCursor"]) == ["1.00"]


def test_purchase_row_has_both_amounts(api, purchase):
    purchase.settle_amount("40")

    row = list_rows(api)[0]

    assert (row["amount"], row["currency"]) == ("-66.00", "AUD")
    assert (row["localAmount"], row["localCurrency"]) == ("40.00", "EUR")


def test_purchase_row_has_its_cashback(api, purchase):
    purchase.settle_amount("40")

    row = list_rows(api)[0]

    assert (row["cashback"]["amountAUD"], row["cashback"]["state"]) == ("1.32", "pending")


def test_fields_that_do_not_apply_are_null(api, card):
    [load] = list_rows(api)

    for field_name in ["merchantCategory", "localCurrency", "cashback", "disputeState"]:
        assert load[field_name] is None


def test_declined_increment_is_listed_beside_its_purchase(api, purchase):
    purchase.send_event("authorization", "40")
    purchase.send_event("increment", "400")

    assert list_values(api, "declineReason", kind="card_purchase") == ["insufficient_funds", None]


def test_atm_withdrawal_is_marked_as_cash(api, card):
    PurchaseSimulator(card, payment_channel="atm").settle_amount("50")

    assert list_values(api, "isCash") == [True, False]


def test_swap_is_one_row_in_the_full_list(api, card):
    confirm_swap(api, create_quote(api, "50"))

    assert list_values(api, "amount", kind="swap") == ["-50.00"]


def test_child_row_is_listed_under_its_own_wallet(api, card, user):
    confirm_swap(api, create_quote(api, "50"))

    assert list_values(api, "amount", walletId=user.wallets.get(currency="EUR").id) == ["30.00"]


def test_card_filter_keeps_the_purchases_and_refunds_of_that_card(api, purchase, card, user):
    purchase.settle_amount("40")
    purchase.send_event("refund", "10")
    PurchaseSimulator(create_card(user, type="physical")).settle_amount("5")

    assert list_values(api, "kind", cardId=card.id) == ["refund", "card_purchase"]


@pytest.mark.parametrize(
    ("query", "expected_amount"),
    [
        ({"kind": "load"}, "200.00"),
        ({"state": "pending"}, "-5.00"),
        ({"category": "food"}, "-66.00"),
    ],
)
def test_filter_keeps_only_matching_rows(api, purchase, card, query, expected_amount):
    purchase.settle_amount("40")
    PurchaseSimulator(card).send_event("authorization", "5")

    assert list_values(api, "amount", **query) == [expected_amount]


def test_date_range_includes_its_start_and_excludes_its_end(api, user, clock):
    clock.move_to("2027-01-31T12:59:59Z", tick=False)
    fund_wallet(user, "1")
    clock.shift(1)
    fund_wallet(user, "2")

    assert list_values(api, "amount", createdBefore="2027-02-01T00:00:00+11:00") == ["1.00"]
    assert list_values(api, "amount", createdFrom="2027-02-01T00:00:00+11:00") == ["2.00"]


@pytest.mark.parametrize(
    "query", [{"kind": "gift"}, {"walletId": "1"}, {"createdFrom": "today"}, {"search": "a\x00"}]
)
def test_invalid_filter_is_rejected(api, query):
    assert api.get("/api/v1/transactions", query).status_code == 400


def test_rows_of_another_user_are_not_listed(other_api, card):
    assert list_rows(other_api) == []


def test_list_runs_a_fixed_number_of_queries(api, card, django_assert_num_queries):
    for _ in range(3):
        start_paris_purchase(card).settle_amount("10")

    with django_assert_num_queries(2):
        list_rows(api)


def test_date_that_precedes_year_1_in_utc_is_rejected(api):
    assert api.get("/api/v1/transactions", {"createdFrom": "0001-01-01"}).status_code == 400


def test_aud_part_of_a_withdrawal_is_cash(api, user, card):
    fund_wallet(user, "100", "EUR")
    withdrawal = start_paris_purchase(card, payment_channel="atm")
    withdrawal.send_event("authorization", "100")
    withdrawal.send_event("capture", "103")
    wallet_id = user.wallets.get(currency="AUD").id

    assert list_values(api, "isCash", walletId=wallet_id, search="atm") == [True]
