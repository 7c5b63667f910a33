"""Phone wallets through the HTTP adapter, against an issuer that also fails and hangs."""

from datetime import timedelta

import httpx
import pytest

from curlew.cards.tests.helpers import cancel_card
from curlew.cards.tests.token_helpers import (
    APPLE_INPUT,
    create_token,
    provision_card,
    suspend_token,
)
from curlew.gateways import http_client
from curlew.outbox.tasks import deliver_overdue_messages

APPLE_PAYLOAD = {
    "activationData": "YWN0aXZhdGlvbg==",
    "encryptedPassData": "cGFzcw==",
    "ephemeralPublicKey": "a2V5",
}
CARD_RESPONSE = {"cardRef": "card_2", "last4": "7310", "expiry": "01/31"}
TIMEOUT_SECONDS = 1
HANG_SECONDS = 1.5


@pytest.fixture
def issuer(partner_server, use_http_adapter, monkeypatch):
    use_http_adapter("card_issuer", "HttpCardIssuer")
    with httpx.Client(timeout=TIMEOUT_SECONDS) as client:
        monkeypatch.setattr(http_client, "_get_client", lambda: client)
        yield partner_server


def list_calls(issuer):
    return [f"{request.method} {request.path}" for request in issuer.requests]


def test_apple_input_and_payload_are_relayed_unchanged(api, card, issuer):
    issuer.queue_response(APPLE_PAYLOAD)

    response = provision_card(api, card)

    assert list_calls(issuer) == [f"POST /cards/{card.issuer_ref}/provisioning"]
    assert issuer.requests[0].body == APPLE_INPUT | {"wallet": "apple"}
    assert response.json() == APPLE_PAYLOAD


@pytest.mark.parametrize("fault", [{"status_code": 500}, {"delay_seconds": HANG_SECONDS}])
def test_provisioning_reports_an_outage(api, card, issuer, fault):
    issuer.queue_response(APPLE_PAYLOAD, **fault)

    assert provision_card(api, card).json()["code"] == "partner_unavailable"


@pytest.mark.parametrize("fault", [{"status_code": 500}, {"delay_seconds": HANG_SECONDS}])
def test_suspension_is_repeated_until_the_issuer_accepts(api, card, issuer, clock, fault):
    issuer.queue_response({}, **fault)
    issuer.queue_response({})
    suspend_token(api, create_token(card))

    for _ in range(3):
        deliver_overdue_messages()
        clock.shift(timedelta(minutes=5))

    assert [request.body for request in issuer.requests] == [{"state": "suspended"}] * 2


def test_tokens_are_deleted_before_the_replacement_and_the_cancellation(api, card, issuer):
    for response in [{}, CARD_RESPONSE, {}, {}]:
        issuer.queue_response(response)

    cancel_card(api, card)
    deliver_overdue_messages()

    assert list_calls(issuer) == [
        f"DELETE /cards/{card.issuer_ref}/tokens",
        "POST /cards",
        f"DELETE /cards/{card.issuer_ref}/tokens",
        f"PUT /cards/{card.issuer_ref}/cancellation",
    ]


@pytest.mark.parametrize("status_code", [404, 405, 501])
def test_issuer_with_no_token_route_replaces_and_cancels_the_card(api, card, issuer, status_code):
    for response in [CARD_RESPONSE, {}]:
        issuer.queue_response({}, status_code=status_code)
        issuer.queue_response(response)

    cancel_card(api, card)
    deliver_overdue_messages()

    assert {"POST /cards", f"PUT /cards/{card.issuer_ref}/cancellation"} < set(list_calls(issuer))


def test_card_is_neither_replaced_nor_cancelled_while_the_deletion_fails(api, card, issuer):
    for _ in range(3):
        issuer.queue_response({}, status_code=503)

    cancel_card(api, card)
    deliver_overdue_messages()

    assert set(list_calls(issuer)) == {f"DELETE /cards/{card.issuer_ref}/tokens"}


def test_replacement_names_the_cardholder_and_the_replaced_card(api, user, card, issuer):
    issuer.queue_response({})
    issuer.queue_response(CARD_RESPONSE)

    cancel_card(api, card)

    assert issuer.requests[1].body == {
        "type": "virtual",
        "cardholderRef": str(user.id),
        "cardholderName": "Mia Tran",
        "billingAddress": user.address | {"country": "AU"},
        "replacesCardRef": card.issuer_ref,
    }
