import pytest

from curlew.groups.tests.helpers import create_joined_group, post_expense


@pytest.fixture
def group(api, other_api):
    """Mia (`user`), Jack (`other_user`) and the guest Sam, with no expenses."""
    return create_joined_group(api, other_api)


@pytest.fixture
def expense(api, group):
    """AUD 90 that Mia paid. Jack and Sam each owe her AUD 30."""
    return post_expense(api, group).json()
