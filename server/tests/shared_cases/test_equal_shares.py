import pytest

from curlew.splits.tests.helpers import (
    build_unregistered_mobiles,
    create_equal_split,
    list_share_values,
)
from tests.shared_cases import load_case_table


@pytest.mark.parametrize("case", load_case_table("equal_shares"), ids=lambda case: case["total"])
def test_equal_split_puts_larger_shares_first(api, case):
    other_mobiles = build_unregistered_mobiles(len(case["shares"]) - 1)

    split = create_equal_split(api, case["total"], other_mobiles, currency=case["currency"]).json()

    assert list_share_values(split, "amount") == case["shares"]
