"""Account-state checks that services run before they act."""

from datetime import timedelta
from uuid import UUID

from django.utils import timezone

from curlew.users.errors import (
    AccountClosedError,
    KycPendingError,
    KycRejectedError,
    RecentPasswordResetError,
)
from curlew.users.models import KycState, User

PASSWORD_RESET_RESTRICTION_PERIOD = timedelta(hours=24)


def require_verified_account(user: User) -> None:
    if user.closed_at is not None:
        raise AccountClosedError
    if user.kyc_state == KycState.PENDING:
        raise KycPendingError
    if user.kyc_state == KycState.REJECTED:
        raise KycRejectedError


def require_no_recent_password_reset(user: User) -> None:
    reset_at = user.password_reset_at
    if reset_at is not None and timezone.now() < reset_at + PASSWORD_RESET_RESTRICTION_PERIOD:
        raise RecentPasswordResetError


def lock_user(user_id: UUID) -> User:
    """Serialize the user's actions until the transaction ends, and return the current row.

    Lock order: users by id, then a feature's own rows, then wallets by id.
    """
    # no_key=True lets other transactions insert rows that reference this user.
    return User.objects.select_for_update(no_key=True).get(id=user_id)


def lock_verified_user(user_id: UUID) -> User:
    user = lock_user(user_id)
    require_verified_account(user)
    return user
