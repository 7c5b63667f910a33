from decimal import Decimal

import pytest

from curlew.core.currencies import WALLET_CURRENCIES
from curlew.core.money import format_app_money
from tests.shared_cases import load_case_table

CASES = load_case_table("money_formats")


@pytest.mark.parametrize("case", CASES, ids=lambda case: f"{case['currency']} {case['amount']}")
def test_amount_is_formatted_as_in_the_app(case):
    assert format_app_money(Decimal(case["amount"]), case["currency"]) == case["expected"]


def test_table_has_a_case_for_every_wallet_currency():
    assert {case["currency"] for case in CASES} >= set(WALLET_CURRENCIES)
