import pytest

from curlew.gateways.card_issuer import CardSecrets, HttpCardIssuer, IssuedCard
from dev.testing.request_bodies import ADDRESS

CARD_RESPONSE = {"cardRef": "card_1", "last4": "4821", "expiry": "01/31"}


def test_created_card_is_parsed(partner_server):
    partner_server.queue_response(CARD_RESPONSE)

    card = HttpCardIssuer().create_virtual_card(idempotency_key="key", cardholder_name="Mia Tran")

    assert card == IssuedCard(issuer_ref="card_1", last4="4821", expiry="01/31")


def test_physical_card_request_carries_the_address_and_key(partner_server):
    partner_server.queue_response(CARD_RESPONSE)

    HttpCardIssuer().create_physical_card(
        idempotency_key="key", cardholder_name="Mia Tran", address=ADDRESS
    )

    [request] = partner_server.requests
    assert request.body == {"type": "physical", "cardholderName": "Mia Tran", "address": ADDRESS}
    assert request.headers["Idempotency-Key"] == "key"


def test_card_secrets_are_parsed(partner_server):
    partner_server.queue_response({"number": "4000000000090193", "cvv": "739"})

    secrets = HttpCardIssuer().fetch_card_secrets(issuer_ref="card_1")

    assert secrets == CardSecrets(number="4000000000090193", cvv="739")


def test_card_secrets_are_omitted_from_their_repr():
    assert repr(CardSecrets(number="4000000000090193", cvv="739")) == "CardSecrets()"


@pytest.mark.parametrize(
    ("method_name", "body", "expected_path"),
    [
        ("activate_card", {"pin": "7391"}, "/cards/card_1/activation"),
        ("set_pin", {"pin": "7391"}, "/cards/card_1/pin"),
        ("cancel_card", {"reason": "lost"}, "/cards/card_1/cancellation"),
    ],
)
def test_card_change_is_sent_as_a_put(partner_server, method_name, body, expected_path):
    partner_server.queue_response({})

    getattr(HttpCardIssuer(), method_name)(issuer_ref="card_1", **body)

    [request] = partner_server.requests
    assert (request.method, request.path, request.body) == ("PUT", expected_path, body)


def test_challenge_decision_is_sent(partner_server):
    partner_server.queue_response({})

    HttpCardIssuer().respond_to_challenge(challenge_ref="3ds_1", is_approved=False)

    [request] = partner_server.requests
    assert (request.path, request.body) == ("/challenges/3ds_1/decision", {"approved": False})
