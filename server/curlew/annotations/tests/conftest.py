import pytest

from curlew.annotations.tests.helpers import get_purchase_path
from dev.testing.factories import fund_wallet
from dev.testing.purchases import start_paris_purchase


@pytest.fixture
def purchase(user, card):
    """A settled dinner of EUR 40, which emptied the EUR wallet."""
    fund_wallet(user, "200")
    fund_wallet(user, "40", "EUR")
    simulator = start_paris_purchase(card)
    simulator.settle_amount("40")
    return simulator


@pytest.fixture
def purchase_path(purchase):
    return get_purchase_path(purchase)
