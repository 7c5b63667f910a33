import pytest

from curlew.sends.tests.helpers import UNREGISTERED_MOBILE
from curlew.splits.tests.helpers import create_equal_split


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
