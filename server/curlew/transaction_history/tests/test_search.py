from decimal import Decimal

import pytest

from curlew.core.pagination import DEFAULT_PAGE_SIZE
from curlew.ledger.services import create_transaction
from curlew.transaction_history.tests.helpers import list_values
from dev.testing.purchases import PurchaseSimulator


def create_row(user, **details):
    wallet = user.wallets.get(currency="AUD")
    return create_transaction(wallet=wallet, kind="send", amount=Decimal(-1), **details)


@pytest.fixture
def row(user):
    return create_row(user, merchant_name="Hôtel du Canal", merchant_category="accommodation")


@pytest.mark.parametrize("search", [" ", "?!"])
def test_search_with_no_word_matches_every_row(api, row, search):
    assert list_values(api, "id", search=search) == [str(row.id)]


def test_search_ignores_the_rows_of_another_user(other_api, row):
    assert list_values(other_api, "id", search="hotel") == []


def test_search_for_a_number_of_100_digits_matches_nothing(api, row):
    assert list_values(api, "id", search="9" * 100) == []


def test_search_finds_a_note_that_was_saved_alone(api, row):
    row.note = "Honeymoon"
    row.save(update_fields=["note"])

    assert list_values(api, "id", search="honeymoon") == [str(row.id)]


@pytest.mark.parametrize(("search", "expected_count"), [("food", 1), ("accommodation", 0)])
def test_search_follows_the_users_category(api, row, search, expected_count):
    row.custom_category = "food"
    row.save(update_fields=["custom_category"])

    assert len(list_values(api, "id", search=search)) == expected_count


@pytest.mark.parametrize(("search", "expected_count"), [("47.35", 1), ("40.00", 0)])
def test_search_follows_the_captured_amount(api, purchase, search, expected_count):
    purchase.send_event("authorization", "40")
    purchase.send_event("capture", "47.35")

    assert len(list_values(api, "id", search=search)) == expected_count


def test_search_finds_a_cash_withdrawal(api, card):
    PurchaseSimulator(card, payment_channel="atm").settle_amount("50")

    assert list_values(api, "isCash", search="atm") == [True]


def test_pages_of_a_frequent_word_list_every_match(api, user, row):
    for _ in range(DEFAULT_PAGE_SIZE + 1):
        create_row(user, reference="Ferry")
    cursor = api.get("/api/v1/transactions", {"search": "ferry"}).json()["nextCursor"]

    assert list_values(api, "reference", search="ferry", cursor=cursor) == ["Ferry"]
