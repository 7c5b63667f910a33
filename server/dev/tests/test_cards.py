import pytest
from rest_framework.test import APIClient

from curlew.cards.models import Card
from curlew.payment_approvals.models import PaymentApproval
from curlew.payment_approvals.tests.helpers import build_challenge
from dev.testing.factories import create_user


@pytest.fixture
def ordered_card(db):
    return Card.objects.create(
        user=create_user(), type="physical", state="ordered", issuer_ref="c1", last4="7310"
    )


def test_issued_card_discloses_last4_before_activation(ordered_card):
    response = APIClient().get(f"/dev/cards/{ordered_card.id}")

    assert response.json() == {"cardRef": "c1", "last4": "7310"}


def test_delivery_reaches_its_webhook(ordered_card):
    body = {"cardRef": "c1", "status": "shipped", "occurredAt": "2027-01-06T00:00:00Z"}

    APIClient().post("/dev/card-deliveries", body, format="json")

    assert Card.objects.get(id=ordered_card.id).state == "shipped"


def test_challenge_reaches_its_webhook(ordered_card):
    APIClient().post("/dev/card-challenges", build_challenge(ordered_card), format="json")

    assert PaymentApproval.objects.get().card == ordered_card
