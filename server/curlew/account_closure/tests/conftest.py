import pytest

from dev.testing.purchases import create_card


@pytest.fixture
def card(user):
    return create_card(user)
