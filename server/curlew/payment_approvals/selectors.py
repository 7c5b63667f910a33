from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from curlew.cards.models import ACTIVATED_STATES
from curlew.payment_approvals.models import ApprovalState, PaymentApproval
from curlew.purchases.controls import find_control_violation
from curlew.purchases.decline_reasons import DeclineReason
from curlew.purchases.models import IssuerEvent, PaymentChannel
from curlew.users.models import User


def _filter_user_approvals(user: User) -> QuerySet[PaymentApproval]:
    return PaymentApproval.objects.filter(card__user=user).select_related("card__user")


def list_open_approvals(*, user: User) -> QuerySet[PaymentApproval]:
    """Return the approvals that `user` can still approve, the first to expire first."""
    return (
        _filter_user_approvals(user)
        .filter(decision="", expires_at__gt=timezone.now(), card__state__in=ACTIVATED_STATES)
        .order_by("expires_at")
    )


def get_approval(*, user: User, approval_id: UUID) -> PaymentApproval:
    return get_object_or_404(_filter_user_approvals(user), id=approval_id)


def predict_decline_reason(approval: PaymentApproval) -> DeclineReason | None:
    """Return the card control that would decline the payment of a pending `approval`, or None."""
    if approval.state != ApprovalState.PENDING:
        return None
    event = IssuerEvent(card=approval.card, payment_channel=PaymentChannel.ONLINE)
    return find_control_violation(event, None, approval.billing_amount_aud)
