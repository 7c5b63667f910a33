import pytest

from curlew.cards.services import issue_first_virtual_card
from curlew.payment_approvals.tests.helpers import list_approvals, send_challenge


@pytest.fixture
def card(user):
    return issue_first_virtual_card(user=user)


@pytest.fixture
def approval(api, card):
    send_challenge(card)
    return list_approvals(api)[0]
