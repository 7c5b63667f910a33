import pytest

from curlew.sends.tests.helpers import UNREGISTERED_MOBILE
from curlew.splits.tests.helpers import create_equal_split, pay_share
from dev.testing.factories import fund_wallet
from dev.testing.purchases import PurchaseSimulator


@pytest.fixture
def split(api, other_user):
    """AUD 90 that `user` splits equally with `other_user` and a person with no account."""
    return create_equal_split(api, "90", [other_user.mobile, UNREGISTERED_MOBILE]).json()


@pytest.fixture
def share(split):
    """The AUD 30 share of `other_user`."""
    return split["shares"][1]


@pytest.fixture
def invited_share(split):
    return split["shares"][2]


@pytest.fixture
def paid_share(other_api, other_user, share):
    fund_wallet(other_user, "30")
    pay_share(other_api, share)
    return share


@pytest.fixture
def purchase(user, card):
    """An authorization of AUD 90, which leaves `user` with AUD 110."""
    fund_wallet(user, "200")
    simulator = PurchaseSimulator(card)
    simulator.send_event("authorization", "90")
    return simulator
