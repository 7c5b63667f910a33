import pytest

from dev.testing.factories import fund_wallet
from dev.testing.purchases import PurchaseSimulator, create_card, start_paris_purchase


@pytest.fixture
def card(user):
    """The card of a user who has AUD 200."""
    fund_wallet(user, "200")
    return create_card(user)


@pytest.fixture
def purchase(card):
    return PurchaseSimulator(card)


@pytest.fixture
def paris_purchase(card):
    return start_paris_purchase(card)
