import pytest
from django.db import connection
from rest_framework.test import APIClient

from dev.testing.api import create_api_client
from dev.testing.factories import create_user, fund_wallet, set_rates
from dev.testing.operators import create_operator_client
from dev.testing.partner_server import MockPartnerServer
from dev.testing.purchases import create_card
from dev.testing.threaded_server import serve_in_thread


def pytest_addoption(parser):
    group = parser.getgroup("generated tests")
    group.addoption("--seed", type=int, default=0, help="Seed of the generated input.")
    group.addoption("--step-count", type=int, default=300, help="Minimum state machine steps.")
    group.addoption("--example-count", type=int, default=2, help="Examples per fuzzing test.")


@pytest.fixture(autouse=True)
def _use_temporary_media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"


@pytest.fixture(autouse=True)
def clock(time_machine):
    """A running clock with the same start in every test. Move it with `shift` or `move_to`."""
    time_machine.move_to("2027-01-05T12:00+11:00")
    return time_machine


@pytest.fixture
def rates(db):
    """Fresh rates for every currency, with round ones for EUR, JPY and USD."""
    set_rates(EUR="0.6", JPY="100", USD="0.7")


@pytest.fixture
def user(rates):
    """A verified user with 21 empty wallets."""
    yield create_user()
    # A test's transaction never commits, so the deferred ledger trigger is run here.
    if connection.in_atomic_block and not connection.needs_rollback:
        connection.check_constraints()


@pytest.fixture
def funded_aud_wallet(user):
    fund_wallet(user, "100")


@pytest.fixture
def api(user):
    return create_api_client(user)


@pytest.fixture
def other_user(rates):
    return create_user(legal_name="Jack O'Brien-Smith")


@pytest.fixture
def other_api(other_user):
    return create_api_client(other_user)


@pytest.fixture
def anonymous_api(db):
    return APIClient()


@pytest.fixture
def card(user):
    return create_card(user)


@pytest.fixture
def operator_client(db):
    return create_operator_client()


@pytest.fixture
def partner_server(settings):
    """A mock server that every HTTP partner adapter calls, with the secret "partner-secret"."""
    with serve_in_thread(MockPartnerServer()) as server:
        endpoint = {"url": server.url, "secret": "partner-secret"}
        settings.PARTNER_ENDPOINTS = dict.fromkeys(settings.PARTNER_BACKENDS, endpoint)
        yield server


@pytest.fixture
def use_http_adapter(settings, partner_server):
    """Return a function that replaces one partner's fake with its adapter for `partner_server`."""

    def replace_backend(partner_name, class_name):
        backend = {partner_name: f"curlew.gateways.{partner_name}.{class_name}"}
        settings.PARTNER_BACKENDS = settings.PARTNER_BACKENDS | backend

    return replace_backend
