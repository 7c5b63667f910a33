import pytest

from curlew.groups.tests.helpers import create_joined_group
from curlew.trips.tests.helpers import create_trip
from dev.testing.factories import fund_wallet
from dev.testing.purchases import create_card


@pytest.fixture(autouse=True)
def _move_to_day_7_of_the_trip(clock):
    clock.move_to("2027-01-08T12:00+09:00")


@pytest.fixture
def trip(api):
    """Japan from 2 to 15 January 2027, with a budget of AUD 2,000."""
    return create_trip(api)


@pytest.fixture
def card(user):
    """The card of a user who has AUD 5,000."""
    fund_wallet(user, "5000")
    return create_card(user)


@pytest.fixture
def other_trip(other_api, other_user):
    """The same trip of another user, who has AUD 5,000 and JPY 500,000."""
    fund_wallet(other_user, "5000")
    fund_wallet(other_user, "500000", "JPY")
    return create_trip(other_api)


@pytest.fixture
def group(api, other_api):
    """The user, the other user and a guest."""
    return create_joined_group(api, other_api)
