from datetime import datetime, timedelta
from decimal import Decimal

from django.db.transaction import atomic
from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.views.decorators.debug import sensitive_variables

from curlew.cards.guards import require_activated_card
from curlew.cards.models import Card
from curlew.core.money import format_app_money, format_money
from curlew.gateways.card_issuer import get_card_issuer
from curlew.notifications.fallback import cancel_subject_fallbacks
from curlew.notifications.models import (
    NotificationCategory,
    NotificationKind,
    Resource,
    SubjectType,
)
from curlew.notifications.services import notify_user, publish_account_change
from curlew.outbox.services import enqueue_call
from curlew.payment_approvals.errors import ApprovalAlreadyDecidedError, ApprovalExpiredError
from curlew.payment_approvals.models import ApprovalState, Decision, PaymentApproval
from curlew.users.guards import lock_user
from curlew.users.models import DeviceLogin
from curlew.users.step_up import StepUpProof, require_step_up

# The issuer fails a challenge that gets no decision, so expiry sends it nothing.
APPROVAL_LIFETIME = timedelta(minutes=5)


def _notify_cardholder(
    approval: PaymentApproval, *, title: str, advice: str, expires_at: datetime | None = None
) -> None:
    price = (approval.local_amount, approval.local_currency)
    details = f"at {approval.merchant_display_name}. {advice}"
    notify_user(
        user_id=approval.card.user_id,
        category=NotificationCategory.SECURITY,
        kind=NotificationKind.PAYMENT_APPROVAL,
        title=title,
        body=f"{format_app_money(*price)} {details}",
        mail_body=f"{format_money(*price)} {details}",
        subject_type=SubjectType.PAYMENT_APPROVAL,
        subject_id=approval.id,
        expires_at=expires_at,
    )


def _publish_change(approval: PaymentApproval) -> None:
    publish_account_change(user_id=approval.card.user_id, resources=[Resource.PAYMENT_APPROVALS])


@atomic
def _record_delivery(approval: PaymentApproval) -> None:
    approval.delivered_at = timezone.now()
    approval.save(update_fields=["delivered_at"])
    _publish_change(approval)


def send_decision(*, approval_id: str) -> None:
    approval = PaymentApproval.objects.select_related("card").get(id=approval_id)
    is_approved = approval.decision == Decision.APPROVED
    # The issuer rejects a late decision, which the outbox would otherwise retry indefinitely.
    if not approval.has_expired:
        get_card_issuer().respond_to_challenge(
            challenge_ref=approval.challenge_ref, is_approved=is_approved
        )
        _record_delivery(approval)
    elif is_approved and approval.delivered_at is None:
        _notify_cardholder(
            approval,
            title="Your approval didn't get through",
            advice="If the checkout failed, pay again.",
        )


def _record_decision(approval: PaymentApproval, decision: Decision) -> None:
    approval.decision = decision
    approval.decided_at = timezone.now()
    approval.save(update_fields=["decision", "decided_at"])
    enqueue_call(send_decision, approval_id=str(approval.id))


@atomic
def record_challenge(
    *,
    challenge_ref: str,
    card_ref: str,
    merchant_name: str,
    local_amount: Decimal,
    local_currency: str,
    billing_amount: Decimal,
) -> None:
    """Ask the cardholder to decide a challenge. A repeated `challenge_ref` does nothing."""
    card = get_object_or_404(Card, issuer_ref=card_ref)
    approval, is_created = PaymentApproval.objects.get_or_create(
        challenge_ref=challenge_ref,
        defaults={
            "card": card,
            "merchant_name": merchant_name,
            "local_amount": local_amount,
            "local_currency": local_currency,
            "billing_amount_aud": billing_amount,
            "expires_at": timezone.now() + APPROVAL_LIFETIME,
        },
    )
    if not is_created:
        return
    # A frozen card still gets the prompt: its authorization is then declined with a reason.
    if card.is_activated:
        _notify_cardholder(
            approval,
            title="Approve your online payment",
            advice="If this isn't you, reject it.",
            expires_at=approval.expires_at,
        )
    else:
        _record_decision(approval, Decision.REJECTED)


def _validate_decision(approval: PaymentApproval, decision: Decision) -> None:
    if approval.decision not in ("", decision):
        raise ApprovalAlreadyDecidedError(approval.decision)
    if approval.state == ApprovalState.EXPIRED:
        raise ApprovalExpiredError
    if decision == Decision.APPROVED:
        require_activated_card(approval.card)


@atomic
def decide_approval(*, approval: PaymentApproval, decision: Decision) -> None:
    """Record the first decision on `approval`. Repeating that decision does nothing."""
    lock_user(approval.card.user_id)
    approval.refresh_from_db()
    if approval.decision == decision:
        return
    _validate_decision(approval, decision)
    _record_decision(approval, decision)
    cancel_subject_fallbacks(user_id=approval.card.user_id, subject_id=approval.id)
    _publish_change(approval)


@sensitive_variables()
def approve_payment(
    *, login: DeviceLogin, approval: PaymentApproval, step_up_proof: StepUpProof | None = None
) -> None:
    # A retry skips step-up, because the first request consumed the proof's challenge.
    if approval.decision != Decision.APPROVED:
        _validate_decision(approval, Decision.APPROVED)
        require_step_up(login=login, proof=step_up_proof)
        decide_approval(approval=approval, decision=Decision.APPROVED)
