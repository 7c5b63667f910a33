import json
from decimal import Decimal
from pathlib import Path

import pytest

from curlew.ledger.services import create_transaction
from curlew.transaction_history.tests.helpers import list_values

TABLE = json.loads(Path(__file__).with_name("transaction_search.json").read_bytes())


@pytest.mark.parametrize("case", TABLE["cases"], ids=lambda case: case["search"])
def test_search_matches_every_word_ignoring_case_and_accents(api, user, case):
    for merchant in TABLE["merchants"]:
        create_transaction(
            wallet=user.wallets.get(currency="AUD"),
            kind="send",
            amount=Decimal(-1),
            merchant_name=merchant["name"],
            merchant_city=merchant["city"],
        )

    assert list_values(api, "merchantName", search=case["search"]) == case["expectedNames"]
