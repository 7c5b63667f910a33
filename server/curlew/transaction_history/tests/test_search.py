from decimal import Decimal

import pytest

from curlew.ledger.services import create_transaction
from curlew.transaction_history.tests.helpers import list_values


def create_row(user, **details):
    wallet = user.wallets.get(currency="AUD")
    create_transaction(wallet=wallet, kind="send", amount=Decimal(-1), **details)


@pytest.fixture(autouse=True)
def _create_rows(user):
    create_row(user, merchant_name="Hôtel du Canal", merchant_city="Paris")
    create_row(user, merchant_name="Phở Đà Nẵng")


@pytest.mark.parametrize("search", ["nguyen", "ferry"])
def test_search_matches_the_counterparty_and_the_reference(api, user, search):
    create_row(user, counterparty_name="Nguyễn M.", reference="Ferry tickets")

    assert list_values(api, "counterpartyName", search=search) == ["Nguyễn M."]


def test_blank_search_matches_every_row(api):
    assert len(list_values(api, "id", search=" ")) == 2


def test_search_ignores_the_rows_of_another_user(other_api):
    assert list_values(other_api, "id", search="hotel") == []
