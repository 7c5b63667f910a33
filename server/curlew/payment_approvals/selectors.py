from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from curlew.cards.models import ACTIVATED_STATES
from curlew.payment_approvals.models import PaymentApproval
from curlew.users.models import User


def _filter_user_approvals(user: User) -> QuerySet[PaymentApproval]:
    return PaymentApproval.objects.filter(card__user=user).select_related("card")


def list_open_approvals(*, user: User) -> QuerySet[PaymentApproval]:
    """Return the approvals that `user` can still approve, the first to expire first."""
    return (
        _filter_user_approvals(user)
        .filter(decision="", expires_at__gt=timezone.now(), card__state__in=ACTIVATED_STATES)
        .order_by("expires_at")
    )


def get_approval(*, user: User, approval_id: UUID) -> PaymentApproval:
    return get_object_or_404(_filter_user_approvals(user), id=approval_id)
