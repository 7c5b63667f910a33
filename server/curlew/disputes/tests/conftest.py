import pytest

from dev.testing.disputes import create_dispute
from dev.testing.factories import fund_wallet
from dev.testing.purchases import create_card, start_paris_purchase


@pytest.fixture
def card(user):
    fund_wallet(user, "200")
    return create_card(user)


@pytest.fixture
def purchase(card):
    """A settled purchase of EUR 40, which took AUD 66 and left AUD 134."""
    purchase = start_paris_purchase(card)
    purchase.settle_amount("40")
    return purchase


@pytest.fixture
def hold(card):
    """A hold of EUR 40, which takes AUD 66."""
    hold = start_paris_purchase(card)
    hold.send_event("authorization", "40")
    return hold


@pytest.fixture
def dispute(purchase):
    return create_dispute(purchase)
