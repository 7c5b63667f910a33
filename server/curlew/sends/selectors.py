from uuid import UUID

from django.db.models import QuerySet
from django.db.models.functions import Lower
from django.shortcuts import get_object_or_404

from curlew.sends.models import Payee, PayoutState
from curlew.users.models import User

RECENT_PAYEE_COUNT = 10


def get_payee(*, user: User, payee_id: UUID) -> Payee:
    return get_object_or_404(user.payees.select_related("recipient"), id=payee_id)


def find_own_account(*, user: User) -> Payee | None:
    return user.payees.filter(is_own_account=True).first()


def list_saved_payees(*, user: User) -> QuerySet[Payee]:
    return user.payees.filter(is_saved=True).select_related("recipient").order_by(Lower("name"))


def list_recent_payees(*, user: User) -> QuerySet[Payee]:
    """Return the payees that `user` paid last, saved or not, without closed accounts."""
    payees = user.payees.filter(last_paid_at__isnull=False, recipient__closed_at__isnull=True)
    return payees.select_related("recipient").order_by("-last_paid_at")[:RECENT_PAYEE_COUNT]


def has_pending_payouts(*, user: User) -> bool:
    return user.bank_payouts.filter(state__in=[PayoutState.IN_REVIEW, PayoutState.PENDING]).exists()
