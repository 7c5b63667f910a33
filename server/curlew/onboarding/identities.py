"""Finds the accounts with the same identity: a document number and a date of birth."""

from django.views.decorators.debug import sensitive_variables

from curlew.core.advisory_locks import acquire_transaction_lock
from curlew.onboarding.models import IdentityCheck, IdentityCheckState
from curlew.users.models import User


def lock_identity(user: User) -> None:
    """Serialize decisions on `user.dob` until the transaction ends. Call `lock_user` first."""
    acquire_transaction_lock(f"identity:{user.dob}")


@sensitive_variables()
def _list_matching_users(user: User) -> list[User]:
    if user.dob is None or not user.document_number:
        return []
    # A pending check is compared at its own decision, so one of two concurrent sign-ups passes.
    candidates = (
        User.objects.filter(dob=user.dob)
        .exclude(id=user.id)
        .exclude(identity_check__state=IdentityCheckState.PENDING)
        .order_by("created_at")
    )
    # The encryption is not deterministic, so SQL cannot compare the numbers.
    return [other for other in candidates if other.document_number == user.document_number]


def list_duplicate_accounts(user: User) -> list[User]:
    """Return the other open accounts that have the identity of `user`."""
    return [other for other in _list_matching_users(user) if other.is_active]


def has_operator_rejection(user: User) -> bool:
    """Includes closed accounts, so that signing up again does not undo the rejection."""
    users = [user, *_list_matching_users(user)]
    return IdentityCheck.objects.filter(user__in=users, is_rejected_by_operator=True).exists()
