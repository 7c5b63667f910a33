import uuid

from curlew.gateways.identity_verifier import Applicant, IdentityOutcome, IdentityResult
from dev.models import PartnerRecord

OUTCOME_COLLECTION = "identity_outcomes"
CHECK_COLLECTION = "identity_checks"

OUTCOME_REASONS = {
    IdentityOutcome.APPROVE: "",
    IdentityOutcome.REJECT: "The document number does not match the issuer's record.",
    IdentityOutcome.MANUAL_REVIEW: "The name is a partial match for the issuer's record.",
}


def set_identity_outcome(email: str, outcome: IdentityOutcome | str) -> None:
    """Choose the outcome of later checks of `email`, which need not have an account yet."""
    PartnerRecord.objects.update_or_create(
        collection=OUTCOME_COLLECTION,
        key=email.lower(),
        defaults={"fields": {"outcome": IdentityOutcome(outcome)}},
    )


def get_identity_outcome(email: str) -> IdentityOutcome:
    record = PartnerRecord.objects.filter(collection=OUTCOME_COLLECTION, key=email.lower()).first()
    return IdentityOutcome(record.fields["outcome"]) if record else IdentityOutcome.APPROVE


class FakeIdentityVerifier:
    """Approves every applicant, unless `set_identity_outcome` chose otherwise."""

    def check_identity(self, *, idempotency_key: str, applicant: Applicant) -> IdentityResult:
        new_check_fields = {
            "verifier_ref": f"check_{uuid.uuid4().hex}",
            "outcome": get_identity_outcome(applicant.email),
        }
        record, _ = PartnerRecord.objects.get_or_create(
            collection=CHECK_COLLECTION, key=idempotency_key, defaults={"fields": new_check_fields}
        )
        outcome = IdentityOutcome(record.fields["outcome"])
        return IdentityResult(
            verifier_ref=record.fields["verifier_ref"],
            outcome=outcome,
            reason=OUTCOME_REASONS[outcome],
        )
