import pytest

from curlew.support.models import CaseState, CaseTopic
from curlew.support.services import open_case


@pytest.fixture
def case(user):
    """A case whose only message is the user's."""
    return open_case(
        user=user,
        topic=CaseTopic.CARD,
        subject="My card",
        state=CaseState.AWAITING_RESPONSE,
        text="An ATM kept my card.",
    )
