"""Account-state checks that services run before they act."""

from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID

from django.utils import timezone

from curlew.users.errors import (
    AccountClosedError,
    AccountSuspendedError,
    KycPendingError,
    KycRejectedError,
    LoginEndedError,
    RecentPasswordResetError,
)
from curlew.users.models import DeviceLogin, KycState, User

PASSWORD_RESET_RESTRICTION_PERIOD = timedelta(hours=24)
# Loads and online spending each have this cap for the whole period.
RESTRICTION_CAP_AUD = Decimal(500)


def require_verified_identity(user: User) -> None:
    """Guard what a suspended user can still do, such as reporting a payment."""
    if user.closed_at is not None:
        raise AccountClosedError
    if user.kyc_state == KycState.PENDING:
        raise KycPendingError
    if user.kyc_state == KycState.REJECTED:
        raise KycRejectedError


def require_verified_account(user: User) -> None:
    require_verified_identity(user)
    if user.is_suspended:
        raise AccountSuspendedError


def get_reset_restriction_end(user: User) -> datetime | None:
    """Return when the restriction after a password reset ends, or None if none applies now."""
    if user.password_reset_at is None:
        return None
    ends_at = user.password_reset_at + PASSWORD_RESET_RESTRICTION_PERIOD
    return ends_at if timezone.now() < ends_at else None


def get_reset_restriction_start(user: User) -> datetime | None:
    """Return when the current restriction began, or None if none applies now."""
    if get_reset_restriction_end(user) is None:
        return None
    return user.restriction_started_at or user.password_reset_at


def require_no_recent_password_reset(user: User) -> None:
    if get_reset_restriction_end(user) is not None:
        raise RecentPasswordResetError


def lock_user(user_id: UUID) -> User:
    """Serialize the user's actions until the transaction ends, and return the current row.

    Lock order: users by id, then a feature's own rows, then wallets by id.
    """
    # no_key=True lets other transactions insert rows that reference this user.
    return User.objects.select_for_update(no_key=True).get(id=user_id)


def lock_users(*user_ids: UUID) -> dict[UUID, User]:
    """Lock the users in id order, and return their current rows by id."""
    return {user_id: lock_user(user_id) for user_id in sorted(set(user_ids))}


def lock_open_user(user_id: UUID) -> User:
    user = lock_user(user_id)
    if not user.is_active:
        raise AccountClosedError
    return user


def lock_verified_user(user_id: UUID) -> User:
    user = lock_user(user_id)
    require_verified_account(user)
    return user


def lock_signed_in_user(login: DeviceLogin) -> User:
    """Lock the user of `login`, and raise if the login ended after it was authenticated."""
    user = lock_user(login.user_id)
    if not DeviceLogin.objects.filter(id=login.id).exists():
        raise LoginEndedError
    return user
