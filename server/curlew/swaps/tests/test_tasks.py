from datetime import timedelta

import pytest

from curlew.swaps.tasks import delete_expired_quotes
from curlew.swaps.tests.helpers import confirm_swap, create_quote


@pytest.mark.parametrize(
    ("elapsed_days", "expected_code"), [(6, "quote_expired"), (8, "not_found")]
)
def test_expired_quote_is_kept_for_a_week(api, clock, elapsed_days, expected_code):
    quote = create_quote(api, "10")
    clock.shift(timedelta(days=elapsed_days))

    delete_expired_quotes()

    assert confirm_swap(api, quote).json()["code"] == expected_code
