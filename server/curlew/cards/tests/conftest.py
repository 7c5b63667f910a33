import pytest

from curlew.cards.services import issue_first_virtual_card
from curlew.cards.tests.helpers import activate_card, create_physical_card


@pytest.fixture
def virtual_card(user):
    return issue_first_virtual_card(user=user)


@pytest.fixture
def ordered_card(api):
    return create_physical_card(api)


@pytest.fixture
def physical_card(api, ordered_card):
    activate_card(api, ordered_card)
    ordered_card.refresh_from_db()
    return ordered_card
