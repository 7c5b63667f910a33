from hypothesis import given
from hypothesis import strategies as st

from curlew.core.currencies import WALLET_CURRENCIES
from curlew.core.money import get_minor_unit
from curlew.splits.allocation import divide_equally

given_any_split = given(
    unit_count=st.integers(20, 10**14),
    currency=st.sampled_from(WALLET_CURRENCIES),
    share_count=st.integers(2, 20),
)


@given_any_split
def test_equal_shares_sum_to_the_total(unit_count, currency, share_count):
    total = unit_count * get_minor_unit(currency)

    assert sum(divide_equally(total, currency, share_count)) == total


@given_any_split
def test_equal_shares_differ_by_at_most_one_minor_unit(unit_count, currency, share_count):
    minor_unit = get_minor_unit(currency)

    amounts = divide_equally(unit_count * minor_unit, currency, share_count)

    assert max(amounts) - min(amounts) <= minor_unit
