from datetime import date

from curlew.gateways.identity_verifier import (
    Applicant,
    HttpIdentityVerifier,
    IdentityOutcome,
    IdentityResult,
)
from dev.testing.request_bodies import ADDRESS

APPLICANT = Applicant(
    email="mia@example.com",
    legal_name="Mia Tran",
    dob=date(2000, 3, 1),
    address=ADDRESS,
    document_type="passport",
    document_number="PA1234567",
    licence_state="",
    licence_card_number="",
)


def check_identity():
    return HttpIdentityVerifier().check_identity(idempotency_key="check-1", applicant=APPLICANT)


def test_request_contains_the_applicant_and_the_idempotency_key(partner_server):
    partner_server.queue_response({"checkRef": "ref-1", "outcome": "approve"})

    check_identity()

    [request] = partner_server.requests
    assert request.headers["Idempotency-Key"] == "check-1"
    assert request.body == {
        "email": "mia@example.com",
        "legalName": "Mia Tran",
        "dob": "2000-03-01",
        "address": ADDRESS,
        "document": {"type": "passport", "number": "PA1234567", "state": None, "cardNumber": None},
    }


def test_response_is_parsed(partner_server):
    partner_server.queue_response({"checkRef": "ref-1", "outcome": "reject", "reason": "Expired"})

    assert check_identity() == IdentityResult("ref-1", IdentityOutcome.REJECT, "Expired")
