import pytest
from django.db import OperationalError, connection

pytestmark = pytest.mark.django_db


def raise_operational_error(*args):
    raise OperationalError


def test_liveness_does_not_depend_on_the_database(client):
    with connection.execute_wrapper(raise_operational_error):
        assert client.get("/health").status_code == 200


def test_readiness_fails_without_the_database(client):
    with connection.execute_wrapper(raise_operational_error):
        assert client.get("/ready").status_code == 503


@pytest.mark.parametrize("path", ["/health", "/ready"])
def test_probe_needs_neither_https_nor_an_allowed_host(client, settings, path):
    settings.SECURE_SSL_REDIRECT = True

    assert client.get(path, headers={"Host": "192.0.2.7:8000"}).status_code == 200
