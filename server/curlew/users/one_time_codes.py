"""One-time codes. A flow calls `verify_code`, then `consume_code` in its own transaction."""

from datetime import timedelta
from uuid import UUID

import pyotp
from django.db.models import Q, QuerySet
from django.db.transaction import atomic
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac
from django.views.decorators.debug import sensitive_variables

from curlew.core.errors import ThrottledError
from curlew.core.rate_limits import RateLimit
from curlew.users.code_messages import send_code_messages, send_decoy_message
from curlew.users.errors import (
    CodeAttemptsExceededError,
    CodeExpiredError,
    CodeIncorrectError,
    CodeRequestEndedError,
)
from curlew.users.models import CodePurpose, OneTimeCode, User
from curlew.users.sms_limits import try_record_code_sms

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_CODE_ATTEMPTS = 5
RESEND_DELAY = timedelta(seconds=30)
# The period in which a code can be resent with no new password or step-up check.
RESEND_WINDOW = timedelta(hours=1)
HOURLY_SEND_LIMIT = RateLimit("code_sends_hourly", 5, timedelta(hours=1))
DAILY_SEND_LIMIT = RateLimit("code_sends_daily", 15, timedelta(days=1))


@sensitive_variables()
def _hash_code(code_id: UUID, code: str) -> str:
    # Keyed with SECRET_KEY, because a plain hash of six digits is reversed by enumeration.
    return salted_hmac(f"one_time_code.{code_id}", code, algorithm="sha256").hexdigest()


def build_send_subject(purpose: str, requester: UUID | str) -> str:
    """Return the send limits' subject. `requester` is a user's id, or else an e-mail address."""
    # Counted per purpose, so that unauthenticated reset requests cannot block sign-in codes.
    return f"{purpose}:{requester}"


def record_send(one_time_code: OneTimeCode) -> None:
    requester = one_time_code.user_id or one_time_code.email
    subject = build_send_subject(one_time_code.purpose, requester)
    DAILY_SEND_LIMIT.record_attempt(subject)
    HOURLY_SEND_LIMIT.record_attempt(subject)


def _drop_throttled_mobile(one_time_code: OneTimeCode) -> None:
    if not one_time_code.mobile or try_record_code_sms(one_time_code):
        return
    if not one_time_code.email:
        raise ThrottledError("We can't send more texts to that number for now. Try again tomorrow.")
    one_time_code.mobile = ""


@sensitive_variables()
def send_new_code(one_time_code: OneTimeCode) -> None:
    _drop_throttled_mobile(one_time_code)
    code = pyotp.HOTP(pyotp.random_base32(), digits=CODE_LENGTH).at(0)
    one_time_code.code_hash = _hash_code(one_time_code.id, code)
    one_time_code.attempt_count = 0
    one_time_code.sent_at = timezone.now()
    one_time_code.save()
    if one_time_code.is_decoy:
        send_decoy_message(one_time_code=one_time_code, lifetime=CODE_LIFETIME)
    else:
        send_code_messages(one_time_code=one_time_code, code=code, lifetime=CODE_LIFETIME)


def _get_code(candidates: QuerySet[OneTimeCode], code_id: UUID) -> OneTimeCode:
    try:
        return candidates.get(id=code_id)
    except OneTimeCode.DoesNotExist as error:
        raise CodeRequestEndedError from error


@atomic
def issue_code(
    *,
    purpose: CodePurpose,
    user: User | None = None,
    email: str = "",
    mobile: str = "",
    is_decoy: bool = False,
) -> OneTimeCode:
    """Send a code that replaces the earlier one for `purpose` of `user`, or else of `email`."""
    one_time_code = OneTimeCode(
        purpose=purpose, user=user, email=email, mobile=mobile, is_decoy=is_decoy
    )
    record_send(one_time_code)
    # Anyone can request a reset code, so it must not replace the one that the owner requested.
    if purpose != CodePurpose.PASSWORD_RESET:
        same_requester = Q(user=user) if user else Q(email=email)
        OneTimeCode.objects.filter(same_requester, purpose=purpose, is_fallback=False).delete()
    send_new_code(one_time_code)
    return one_time_code


@atomic
def resend_code(*, code_id: UUID) -> OneTimeCode:
    """Send a new code under the same `code_id`. The previous code stops working."""
    candidates = OneTimeCode.objects.filter(
        created_at__gt=timezone.now() - RESEND_WINDOW, is_fallback=False
    )
    # The counters are locked before the code's row, in the same order as in `issue_code`.
    record_send(_get_code(candidates, code_id))
    one_time_code = _get_code(candidates.select_for_update(), code_id)
    if timezone.now() < one_time_code.sent_at + RESEND_DELAY:
        raise ThrottledError("We've just sent a code. Give it a moment to arrive.")
    send_new_code(one_time_code)
    return one_time_code


def require_unexpired_code(one_time_code: OneTimeCode) -> None:
    if one_time_code.sent_at + CODE_LIFETIME <= timezone.now():
        raise CodeExpiredError


@sensitive_variables()
def is_code_match(one_time_code: OneTimeCode, code: str) -> bool:
    is_equal = constant_time_compare(one_time_code.code_hash, _hash_code(one_time_code.id, code))
    return is_equal and not one_time_code.is_decoy


# durable=True raises inside a transaction, whose rollback would undo the count.
@atomic(durable=True)
def _record_code_attempt(candidates: QuerySet[OneTimeCode], code_id: UUID) -> OneTimeCode:
    one_time_code = _get_code(candidates.select_for_update(), code_id)
    require_unexpired_code(one_time_code)
    if one_time_code.attempt_count >= MAX_CODE_ATTEMPTS:
        raise CodeAttemptsExceededError
    one_time_code.attempt_count += 1
    one_time_code.save(update_fields=["attempt_count"])
    return one_time_code


@sensitive_variables()
def verify_code(*, candidates: QuerySet[OneTimeCode], code_id: UUID, code: str) -> OneTimeCode:
    """Count an attempt on the row `code_id` of `candidates`, and return it if `code` matches."""
    one_time_code = _record_code_attempt(candidates, code_id)
    if is_code_match(one_time_code, code):
        return one_time_code
    if one_time_code.attempt_count >= MAX_CODE_ATTEMPTS:
        raise CodeAttemptsExceededError
    raise CodeIncorrectError


def consume_code(one_time_code: OneTimeCode) -> None:
    """Delete a verified code. Of concurrent requests, only the one that deletes it continues."""
    deleted_count, _ = OneTimeCode.objects.filter(id=one_time_code.id).delete()
    if deleted_count == 0:
        raise CodeRequestEndedError


def revoke_codes(*, user: User) -> None:
    """Delete every unused code that could change or open the account of `user`."""
    purposes = [CodePurpose.PASSWORD_RESET, CodePurpose.SIGN_IN]
    OneTimeCode.objects.filter(Q(user=user) | Q(purpose__in=purposes, email=user.email)).delete()
