import pytest

from dev.testing.factories import fund_wallet
from dev.testing.purchases import create_card


@pytest.fixture(autouse=True)
def _move_to_january_2027(clock):
    clock.move_to("2027-01-08T12:00+11:00")


@pytest.fixture
def card(user):
    """The card of a user who loaded AUD 500 on 8 January 2027."""
    fund_wallet(user, "500")
    return create_card(user)
