import pytest
from rest_framework.test import APIClient

from curlew.gateways.identity_verifier import IdentityOutcome
from dev.fakes.identity_verifier import get_identity_outcome


@pytest.mark.django_db
def test_endpoint_sets_the_outcome_for_an_email():
    body = {"email": "mia@example.com", "outcome": "reject"}

    APIClient().post("/dev/identity-outcomes", body, format="json")

    assert get_identity_outcome("mia@example.com") == IdentityOutcome.REJECT
