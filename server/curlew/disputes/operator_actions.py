from decimal import Decimal

from curlew.core.operator_admin import OperatorAction
from curlew.disputes.chargebacks import file_dispute, send_evidence
from curlew.disputes.decisions import (
    close_repaid_dispute,
    postpone_decision,
    reject_dispute,
    release_disputed_hold,
    uphold_dispute,
)
from curlew.disputes.forms import EvidenceForm, FilingForm, PostponementForm, UpholdForm
from curlew.disputes.models import Dispute
from curlew.disputes.selectors import compute_fileable_amount, list_evidence_requests
from curlew.purchases.selectors import compute_dispute_credit

RESOLUTION_HELP_TEXT = "The customer reads the reason. It is kept in the history with your name."
FILING_HELP_TEXT = "The issuer reads the reason. It takes no more evidence unless it asks for some."


def _compute_total_credit_aud(dispute: Dispute, amount: Decimal) -> Decimal:
    """Count the purchase's earlier credits too, so that a split does not avoid the approval."""
    total = compute_dispute_credit(purchase=dispute.purchase) + amount
    return dispute.purchase.captured_amount.prorate_amount(total).aud


DISPUTE_ACTIONS = [
    OperatorAction(
        name="uphold",
        label="Uphold and credit",
        perform=lambda dispute, reason, amount: uphold_dispute(
            dispute=dispute, amount=amount, resolution_note=reason
        ),
        is_available=lambda dispute: dispute.is_open and dispute.charged_amount > 0,
        reason_help_text=RESOLUTION_HELP_TEXT,
        form_class=UpholdForm,
        get_credit_aud=_compute_total_credit_aud,
    ),
    OperatorAction(
        name="release-hold",
        label="Release the hold",
        perform=lambda dispute, reason: release_disputed_hold(
            dispute=dispute, resolution_note=reason
        ),
        is_available=lambda dispute: dispute.is_open and dispute.held_amount > 0,
        reason_help_text=f"A later capture is still debited. {RESOLUTION_HELP_TEXT}",
    ),
    OperatorAction(
        name="close",
        label="Close as repaid",
        perform=lambda dispute, reason: close_repaid_dispute(
            dispute=dispute, resolution_note=reason
        ),
        is_available=lambda dispute: dispute.is_open and dispute.claimed_amount == 0,
        reason_help_text=RESOLUTION_HELP_TEXT,
    ),
    OperatorAction(
        name="reject",
        label="Reject",
        perform=lambda dispute, reason: reject_dispute(dispute=dispute, resolution_note=reason),
        is_available=lambda dispute: dispute.is_open,
        reason_help_text=RESOLUTION_HELP_TEXT,
    ),
    OperatorAction(
        name="file",
        label="File with the issuer",
        perform=lambda dispute, reason, **fields: file_dispute(
            dispute=dispute, explanation=reason, **fields
        ),
        is_available=lambda dispute: compute_fileable_amount(dispute) > 0,
        reason_help_text=FILING_HELP_TEXT,
        form_class=FilingForm,
    ),
    OperatorAction(
        name="send-evidence",
        label="Send more evidence",
        perform=lambda dispute, reason, **fields: send_evidence(
            dispute=dispute, explanation=reason, **fields
        ),
        is_available=lambda dispute: list_evidence_requests(dispute).exists(),
        reason_help_text=FILING_HELP_TEXT,
        form_class=EvidenceForm,
    ),
    OperatorAction(
        name="postpone",
        label="Send an update",
        perform=lambda dispute, reason, **fields: postpone_decision(
            dispute=dispute, note=reason, **fields
        ),
        is_available=lambda dispute: dispute.is_open,
        reason_help_text=RESOLUTION_HELP_TEXT,
        form_class=PostponementForm,
    ),
]
