"""The limit on texts that a number's holder may not have asked for: codes and invites."""

from datetime import timedelta

from curlew.core.rate_limits import RateLimit
from curlew.users.models import CodePurpose, OneTimeCode
from curlew.users.selectors import find_mobile_owner

TEXTS_PER_MOBILE_LIMIT = RateLimit("texts_per_mobile", 5, timedelta(days=1))
# Counted per verified account, so that other users' texts cannot keep a number unconfirmed.
RESERVED_CONFIRMATION_LIMIT = RateLimit("reserved_confirmation_text", 1, timedelta(days=1))


def try_code_text(one_time_code: OneTimeCode) -> bool:
    """Count a text to `one_time_code.mobile`, and return whether it may be sent."""
    mobile, user_id = one_time_code.mobile, one_time_code.user_id
    owner = find_mobile_owner(mobile)
    if (owner is not None and owner.id == user_id) or TEXTS_PER_MOBILE_LIMIT.try_attempt(mobile):
        return True
    is_confirmation = one_time_code.purpose == CodePurpose.MOBILE_CONFIRMATION
    return is_confirmation and RESERVED_CONFIRMATION_LIMIT.try_attempt(user_id)
