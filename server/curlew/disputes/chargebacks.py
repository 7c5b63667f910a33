"""Files disputes with the card issuer, and applies what it reports."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from decimal import Decimal
from uuid import uuid4

from django.db.transaction import atomic
from django.shortcuts import get_object_or_404
from django.utils import timezone

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.errors import InvalidStateError
from curlew.core.money import ZERO
from curlew.disputes.amounts import get_credit_unit, validate_partial_amount
from curlew.disputes.decisions import credit_recovery, lock_dispute, send_update
from curlew.disputes.models import (
    OUTCOME_STATES,
    Chargeback,
    ChargebackEvent,
    ChargebackState,
    Dispute,
    DisputeState,
)
from curlew.disputes.selectors import (
    compute_fileable_amount,
    list_evidence_requests,
    list_unfiled_captures,
)
from curlew.gateways.card_issuer import get_card_issuer
from curlew.ledger.models import Account
from curlew.notifications.models import Resource
from curlew.notifications.services import publish_account_change
from curlew.outbox.services import enqueue_call
from curlew.purchases.excess_refunds import post_from_settlement
from curlew.support.models import Attachment
from curlew.support.services import set_next_update

# The issuer rarely decides sooner.
ISSUER_REVIEW_PERIOD = timedelta(days=30)

FILED_MESSAGE = "We've taken it up with the card network. That usually takes 30 to 90 days."
STATE_MESSAGES: dict[str, str] = {
    ChargebackState.EVIDENCE_REQUIRED: (
        "The card network needs more evidence. Send us any receipts, photos or messages you have."
    ),
    ChargebackState.LOST: (
        "The card network sided with the merchant. We'll review that and tell you our decision."
    ),
}


def _upload_evidence(chargeback: Chargeback, issuer_ref: str, attachment_ids: list[str]) -> None:
    # The issuer rejects evidence after a submission, so a retry must not upload it again.
    attachments = Attachment.objects.filter(id__in=attachment_ids)
    for attachment in attachments.exclude(id__in=chargeback.evidence.values("id")):
        with attachment.file.open("rb") as file:
            get_card_issuer().upload_dispute_evidence(
                dispute_ref=issuer_ref,
                evidence_id=str(attachment.id),
                content_type=attachment.content_type,
                content=file.read(),
            )
        chargeback.evidence.add(attachment)


@atomic
def _record_submission(chargeback: Chargeback) -> None:
    dispute = lock_dispute(chargeback.dispute)
    is_first_submission = not dispute.chargebacks.exclude(submitted_at=None).exists()
    chargebacks = dispute.chargebacks.filter(id=chargeback.id)
    chargebacks.filter(submitted_at=None).update(submitted_at=timezone.now())
    # A webhook can arrive before the submission's response.
    sending_chargebacks = chargebacks.filter(state=ChargebackState.SENDING)
    row_count = sending_chargebacks.update(state=ChargebackState.SUBMITTED)
    if row_count and is_first_submission and dispute.is_open:
        send_update(dispute, FILED_MESSAGE)
        if not dispute.case.disputes.filter(state=DisputeState.OPEN, chargebacks=None).exists():
            next_update_on = timezone.localdate() + ISSUER_REVIEW_PERIOD
            set_next_update(case=dispute.case, next_update_on=next_update_on)


def submit_chargeback(
    *, chargeback_id: str, submission_id: str, explanation: str, attachment_ids: list[str]
) -> None:
    """Create the issuer's dispute if it has none, upload the evidence, and submit it."""
    chargeback = Chargeback.objects.select_related("dispute", "capture").get(id=chargeback_id)
    issuer_ref = chargeback.issuer_ref or get_card_issuer().create_dispute(
        idempotency_key=chargeback_id,
        capture_ref=chargeback.capture.issuer_ref,
        reason=chargeback.dispute.reason,
        amount_aud=chargeback.amount_aud,
    )
    Chargeback.objects.filter(id=chargeback_id).update(issuer_ref=issuer_ref)
    _upload_evidence(chargeback, issuer_ref, attachment_ids)
    get_card_issuer().submit_dispute(
        idempotency_key=submission_id, dispute_ref=issuer_ref, explanation=explanation
    )
    _record_submission(chargeback)


def _enqueue_submission(
    chargeback: Chargeback, explanation: str, attachments: Iterable[Attachment]
) -> None:
    enqueue_call(
        submit_chargeback,
        chargeback_id=str(chargeback.id),
        submission_id=str(uuid4()),
        explanation=explanation,
        attachment_ids=[str(attachment.id) for attachment in attachments],
    )


@atomic
def file_dispute(
    *, dispute: Dispute, amount: Decimal, explanation: str, attachments: Iterable[Attachment] = ()
) -> None:
    """File the local `amount` as one chargeback for each capture that it spans."""
    dispute = lock_dispute(dispute)
    validate_partial_amount(amount, compute_fileable_amount(dispute), dispute.local_currency)
    remaining_amount = amount
    for capture, unfiled in list_unfiled_captures(dispute).items():
        part = unfiled.prorate_amount(remaining_amount)
        remaining_amount -= part.local
        if part.aud > 0:
            chargeback = dispute.chargebacks.create(
                capture=capture, local_amount=part.local, amount_aud=part.aud
            )
            _enqueue_submission(chargeback, explanation, attachments)


@atomic
def send_evidence(*, dispute: Dispute, explanation: str, attachments: Iterable[Attachment]) -> None:
    """Submit again each chargeback for which the issuer requires evidence."""
    dispute = lock_dispute(dispute)
    chargebacks = list_evidence_requests(dispute)
    if not chargebacks:
        raise InvalidStateError
    for chargeback in chargebacks:
        _enqueue_submission(chargeback, explanation, attachments)
    chargebacks.update(state=ChargebackState.SENDING)
    if dispute.is_open:
        send_update(dispute, "We're sending the card network more evidence.")


def _convert_recovery(chargeback: Chargeback) -> Decimal:
    """Return the part of `chargeback.local_amount` that the issuer has recovered."""
    if chargeback.recovered_amount_aud >= chargeback.amount_aud:
        return chargeback.local_amount
    amount = chargeback.local_amount * chargeback.recovered_amount_aud / chargeback.amount_aud
    return amount.quantize(get_credit_unit(chargeback.dispute.local_currency))


def _is_superseded(event: ChargebackEvent) -> bool:
    """An outcome ends a request for evidence, and only a later outcome replaces it."""
    outcomes = event.chargeback.events.filter(state__in=OUTCOME_STATES)
    if event.state in OUTCOME_STATES:
        outcomes = outcomes.filter(occurred_at__gt=event.occurred_at)
    return outcomes.exists()


@atomic
def process_chargeback_event(
    *,
    issuer_ref: str,
    dispute_ref: str,
    state: str,
    recovered_amount_aud: Decimal = ZERO,
    occurred_at: datetime | None = None,
) -> None:
    """Apply a webhook once. A lost chargeback takes back no credit from the user."""
    chargeback = get_object_or_404(Chargeback, issuer_ref=dispute_ref)
    dispute = lock_dispute(chargeback.dispute)
    chargeback.refresh_from_db()
    event, is_created = ChargebackEvent.objects.get_or_create(
        issuer_ref=issuer_ref,
        defaults={
            "chargeback": chargeback,
            "state": state,
            "recovered_amount_aud": recovered_amount_aud,
            "occurred_at": min(occurred_at or timezone.now(), timezone.now()),
        },
    )
    # The dispute's timeline lists every event, even one that sends the user no update.
    publish_account_change(user_id=dispute.user_id, resources=[Resource.SUPPORT])
    if not is_created or _is_superseded(event):
        return

    change_aud = recovered_amount_aud - chargeback.recovered_amount_aud
    post_from_settlement(Account.DISPUTES, change_aud, HOME_CURRENCY)
    if dispute.is_open and state != chargeback.state and state in STATE_MESSAGES:
        send_update(dispute, STATE_MESSAGES[state])
    chargeback.state, chargeback.recovered_amount_aud = state, recovered_amount_aud
    chargeback.save(update_fields=["state", "recovered_amount_aud"])
    if change_aud > 0:
        credit_recovery(dispute, sum(map(_convert_recovery, dispute.chargebacks.all()), ZERO))
