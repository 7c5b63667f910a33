"""The rate limits that can keep a user from signing in or recovering their account."""

from curlew.core.rate_limits import RateLimit
from curlew.users.fallback_codes import FALLBACK_GUESS_LIMIT
from curlew.users.models import CodePurpose, User
from curlew.users.one_time_codes import (
    DAILY_SEND_LIMIT,
    HOURLY_SEND_LIMIT,
    build_send_subject,
)
from curlew.users.passwords import SIGN_IN_ATTEMPT_LIMIT
from curlew.users.step_up import PASSWORD_ATTEMPT_LIMIT


def _list_counters(user: User) -> list[tuple[RateLimit, object]]:
    """Return each limit with the subject that it counts for `user`."""
    sign_in_subject = build_send_subject(CodePurpose.SIGN_IN, user.id)
    reset_subject = build_send_subject(CodePurpose.PASSWORD_RESET, user.email)
    return [
        (SIGN_IN_ATTEMPT_LIMIT, user.email),
        *((SIGN_IN_ATTEMPT_LIMIT, device.id) for device in user.devices.all()),
        (PASSWORD_ATTEMPT_LIMIT, user.id),
        (DAILY_SEND_LIMIT, sign_in_subject),
        (HOURLY_SEND_LIMIT, sign_in_subject),
        (DAILY_SEND_LIMIT, reset_subject),
        (HOURLY_SEND_LIMIT, reset_subject),
        (FALLBACK_GUESS_LIMIT, user.email),
    ]


def is_locked_out(user: User) -> bool:
    return any(limit.is_exhausted(subject) for limit, subject in _list_counters(user))


def clear_lockout(*, user: User) -> None:
    for limit, subject in _list_counters(user):
        limit.reset_attempts(subject)
