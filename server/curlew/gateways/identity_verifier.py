from dataclasses import dataclass, field
from datetime import date
from enum import StrEnum
from typing import Protocol

from django.views.decorators.debug import sensitive_variables

from curlew.gateways.backends import load_partner_backend
from curlew.gateways.http_client import call_partner, reject_malformed_response

PARTNER_NAME = "identity_verifier"


class IdentityOutcome(StrEnum):
    APPROVE = "approve"
    REJECT = "reject"
    MANUAL_REVIEW = "manual_review"


@dataclass(frozen=True)
class Applicant:
    email: str
    legal_name: str
    dob: date
    address: dict[str, str]
    document_type: str
    document_number: str = field(repr=False)
    # Both are empty for a passport.
    licence_state: str
    licence_card_number: str = field(repr=False)


@dataclass(frozen=True)
class IdentityResult:
    verifier_ref: str
    outcome: IdentityOutcome
    # The verifier's explanation for operators. Empty for an approval.
    reason: str


class IdentityVerifier(Protocol):
    def check_identity(self, *, idempotency_key: str, applicant: Applicant) -> IdentityResult: ...


class HttpIdentityVerifier:
    @sensitive_variables()
    @reject_malformed_response()
    def check_identity(self, *, idempotency_key: str, applicant: Applicant) -> IdentityResult:
        body = {
            "email": applicant.email,
            "legalName": applicant.legal_name,
            "dob": applicant.dob.isoformat(),
            "address": applicant.address,
            "document": {
                "type": applicant.document_type,
                "number": applicant.document_number,
                "state": applicant.licence_state or None,
                "cardNumber": applicant.licence_card_number or None,
            },
        }
        response = call_partner(
            PARTNER_NAME, "POST", "/checks", body=body, idempotency_key=idempotency_key
        )
        return IdentityResult(
            verifier_ref=response["checkRef"],
            outcome=IdentityOutcome(response["outcome"]),
            reason=response.get("reason") or "",
        )


def get_identity_verifier() -> IdentityVerifier:
    identity_verifier: IdentityVerifier = load_partner_backend(PARTNER_NAME)
    return identity_verifier
