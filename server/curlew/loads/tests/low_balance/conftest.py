import pytest

from curlew.loads.tests.helpers import create_funding_card
from curlew.loads.tests.low_balance.helpers import put_top_up, run_workers


@pytest.fixture
def funding_card(api, funded_aud_wallet):
    """A saved card of a user who has AUD 100."""
    return create_funding_card(api)


@pytest.fixture
def auto_top_up(api, funding_card):
    """Adds AUD 200 below AUD 50, up to AUD 400 a day."""
    assert put_top_up(api, funding_card).status_code == 200
    run_workers()
