import pytest

from curlew.account_security.tests.helpers import enrol_key
from dev.testing.biometrics import BiometricKey
from dev.testing.sign_in import create_token_client, sign_in_on_new_device


@pytest.fixture(scope="session")
def key():
    return BiometricKey()


@pytest.fixture
def enrolled_login(user, key):
    """The sign-in response of a second device of `user`, which has enrolled `key`."""
    login = sign_in_on_new_device(user.email)
    enrol_key(create_token_client(login), key.public_key)
    return login
