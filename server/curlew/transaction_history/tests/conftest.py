import pytest

from dev.testing.factories import fund_wallet
from dev.testing.purchases import create_card, start_paris_purchase


@pytest.fixture
def card(user):
    fund_wallet(user, "200")
    return create_card(user)


@pytest.fixture
def purchase(card):
    return start_paris_purchase(card)
