import pytest

from curlew.back_office.operators import create_operator
from curlew.back_office.tests.helpers import OPERATOR_EMAIL, generate_code, sign_in
from dev.testing.factories import PASSWORD


@pytest.fixture
def authenticator(db):
    return create_operator(email=OPERATOR_EMAIL, password=PASSWORD)


@pytest.fixture
def operator_client(client, authenticator):
    """A signed-in member of the Operators group, who is not a superuser."""
    sign_in(client, generate_code(authenticator))
    return client
