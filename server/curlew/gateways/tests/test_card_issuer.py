import pytest

from curlew.gateways.card_issuer import (
    ApplePayload,
    Cardholder,
    CardSecrets,
    GooglePayload,
    HttpCardIssuer,
    IssuedCard,
)
from curlew.gateways.http_client import PartnerUnavailableError
from dev.testing.request_bodies import ADDRESS

CARD_RESPONSE = {"cardRef": "card_1", "last4": "4821", "expiry": "01/31"}
CARDHOLDER = Cardholder(ref="user_1", name="Mia Tran", billing_address=ADDRESS)


def test_created_card_is_parsed(partner_server):
    partner_server.queue_response(CARD_RESPONSE)

    card = HttpCardIssuer().create_virtual_card(idempotency_key="key", cardholder=CARDHOLDER)

    assert card == IssuedCard(issuer_ref="card_1", last4="4821", expiry="01/31")


def test_physical_card_request_carries_the_address_and_key(partner_server):
    partner_server.queue_response(CARD_RESPONSE)

    HttpCardIssuer().create_physical_card(
        idempotency_key="key", cardholder=CARDHOLDER, address=ADDRESS
    )

    [request] = partner_server.requests
    assert request.body == {
        "type": "physical",
        "cardholderRef": "user_1",
        "cardholderName": "Mia Tran",
        "billingAddress": ADDRESS | {"country": "AU"},
        "address": ADDRESS,
    }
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


def fetch_google_payload():
    return HttpCardIssuer().fetch_google_payload(
        issuer_ref="card_1", device_id="device_1", wallet_account_id="account_1"
    )


def test_google_payload_request_carries_the_ids_of_the_wallet(partner_server):
    partner_server.queue_response({"opaquePaymentCard": "opaque"})

    assert fetch_google_payload() == GooglePayload("opaque")
    assert partner_server.requests[0].body == {
        "wallet": "google",
        "deviceId": "device_1",
        "walletAccountId": "account_1",
    }


@pytest.mark.parametrize("response", [b"", {}, {"opaquePaymentCard": ""}, {"opaquePaymentCard": 7}])
def test_malformed_payload_is_an_outage(partner_server, response):
    partner_server.queue_response(response)

    with pytest.raises(PartnerUnavailableError):
        fetch_google_payload()


def test_payload_is_omitted_from_its_repr():
    assert "secret" not in repr(ApplePayload("secret", "secret", "secret"))


def test_token_reference_stays_one_path_segment(partner_server):
    partner_server.queue_response({})

    HttpCardIssuer().set_token_state(token_ref="DNITHE/1?", state="suspended")

    assert partner_server.requests[0].path == "/tokens/DNITHE%2F1%3F/state"


def test_challenge_reference_stays_one_path_segment(partner_server):
    partner_server.queue_response({})

    HttpCardIssuer().respond_to_challenge(challenge_ref="a/b?c", is_approved=True)

    assert partner_server.requests[0].path == "/challenges/a%2Fb%3Fc/decision"
