"""Sign-in and reset codes for an e-mail address or IP address whose limits are exhausted.

An attacker can exhaust them, so rejecting further requests would lock the account's owner out.
Those requests are served instead, with responses that do not confirm a guess.
"""

from contextlib import suppress
from datetime import timedelta

from django.db.transaction import atomic
from django.utils import timezone
from django.views.decorators.debug import sensitive_variables

from curlew.core.errors import ThrottledError
from curlew.core.rate_limits import RateLimit
from curlew.users.errors import CodeIncorrectError
from curlew.users.guards import lock_user
from curlew.users.models import CodePurpose, OneTimeCode
from curlew.users.one_time_codes import (
    CODE_LIFETIME,
    is_code_match,
    record_send,
    require_unexpired_code,
    send_new_code,
)
from curlew.users.passwords import find_user_by_credentials
from curlew.users.selectors import find_user_by_email

# A requester therefore gets a code with at least half of its lifetime left.
FALLBACK_SEND_LIMIT = RateLimit("fallback_code_sends", 1, CODE_LIFETIME / 2)
FALLBACK_GUESS_LIMIT = RateLimit("fallback_code_guesses", 25, timedelta(days=1))


def _create_unsent_decoy(purpose: CodePurpose, email: str) -> OneTimeCode:
    return OneTimeCode.objects.create(
        purpose=purpose, email=email, is_decoy=True, is_fallback=True, sent_at=timezone.now()
    )


@sensitive_variables()
def issue_fallback_sign_in_code(*, email: str, password: str) -> OneTimeCode:
    """Mail a code if `password` is correct. Otherwise return a decoy and send nothing."""
    user = find_user_by_credentials(email=email, password=password)
    # A ThrottledError in the response would confirm `password`.
    with suppress(ThrottledError), atomic():
        # The password can have changed before the lock was taken.
        if user is not None and lock_user(user.id).password == user.password:
            one_time_code = OneTimeCode(
                purpose=CodePurpose.SIGN_IN, user=user, email=email, is_fallback=True
            )
            record_send(one_time_code)
            send_new_code(one_time_code)
            return one_time_code
    return _create_unsent_decoy(CodePurpose.SIGN_IN, email)


@atomic
def issue_fallback_reset_code(*, email: str) -> OneTimeCode:
    """Return the code that all requesters for `email` have in common, mailing it if it is new."""
    codes = OneTimeCode.objects.filter(
        purpose=CodePurpose.PASSWORD_RESET, email=email, is_fallback=True
    )
    is_new_code_due = FALLBACK_SEND_LIMIT.try_attempt(email)
    if not is_new_code_due and (latest_code := codes.order_by("sent_at").last()):
        return latest_code
    if find_user_by_email(email) is None:
        return _create_unsent_decoy(CodePurpose.PASSWORD_RESET, email)
    one_time_code = OneTimeCode(purpose=CodePurpose.PASSWORD_RESET, email=email, is_fallback=True)
    send_new_code(one_time_code)
    return one_time_code


@sensitive_variables()
def verify_fallback_reset_code(
    *, one_time_code: OneTimeCode, code: str, is_document_match: bool
) -> None:
    """Raise one error for every mismatch. Call it outside a transaction, so that guesses count."""
    require_unexpired_code(one_time_code)
    matches = [is_code_match(one_time_code, code), is_document_match]
    # A guess with neither factor is not counted, so an attacker cannot exhaust the limit.
    is_counted = any(matches) and FALLBACK_GUESS_LIMIT.try_attempt(one_time_code.email)
    if not (is_counted and all(matches)):
        raise CodeIncorrectError("That code or ID number isn't right. Check both and try again.")
