import json
from decimal import Decimal
from pathlib import Path

import pytest

from curlew.ledger.services import create_transaction
from curlew.transaction_history.keywords import get_keys_by_keyword
from curlew.transaction_history.tests.helpers import list_values

TABLE = json.loads(Path(__file__).with_name("transaction_search.json").read_bytes())
APP_KEYWORDS_PATH = Path(__file__).parents[3] / "assets" / "search-keywords.json"


def create_row(user, row):
    """Store `row`. The server derives its `merchantDisplayName` and `valueAUD`."""
    return create_transaction(
        wallet=user.wallets.get(currency=row["currency"]),
        kind=row.get("kind", "card_purchase"),
        state=row.get("state", "settled"),
        amount=Decimal(row["amount"]),
        local_amount=Decimal(row["localAmount"]) if "localAmount" in row else None,
        local_currency=row.get("localCurrency", ""),
        rate=Decimal(row["rate"]) if "rate" in row else None,
        merchant_name=row.get("merchantName", ""),
        merchant_city=row.get("merchantCity", ""),
        merchant_country=row.get("merchantCountry", ""),
        merchant_category=row.get("category", ""),
        counterparty_name=row.get("counterpartyName", ""),
        reference=row.get("reference", ""),
        note=row.get("note", ""),
        is_work=row.get("isWork", False),
        is_cash_withdrawal=row.get("isCash", False),
    )


@pytest.mark.parametrize("case", TABLE["cases"], ids=lambda case: case["search"])
def test_search_finds_the_expected_rows(api, user, case):
    labels_by_id = {str(create_row(user, row).id): row["label"] for row in TABLE["rows"]}

    labels = [labels_by_id[row_id] for row_id in list_values(api, "id", search=case["search"])]

    assert sorted(labels) == sorted(case["expectedLabels"])


def test_the_app_has_the_keywords_of_the_server():
    app_keywords = json.loads(APP_KEYWORDS_PATH.read_bytes())

    assert app_keywords == get_keys_by_keyword(), "Run `npm run generate:keywords`"
