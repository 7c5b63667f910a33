"""Rate limits on the SMS that a number's owner may not have requested: codes, invites, alerts."""

from datetime import timedelta

from curlew.core.rate_limits import RateLimit
from curlew.users.models import CodePurpose, OneTimeCode
from curlew.users.selectors import find_mobile_owner

SMS_PER_MOBILE_LIMIT = RateLimit("texts_per_mobile", 5, timedelta(days=1))
# Separate, so that invites and unverified accounts' sign-ins cannot keep a number unconfirmed.
CONFIRMATIONS_PER_MOBILE_LIMIT = RateLimit("confirmations_per_mobile", 5, timedelta(days=1))
# Separate, so that neither another account's requests nor a merchant's can suppress an alert.
ALERTS_PER_MOBILE_LIMIT = RateLimit("alerts_per_mobile", 5, timedelta(days=1))
APPROVALS_PER_MOBILE_LIMIT = RateLimit("approvals_per_mobile", 5, timedelta(days=1))


def try_record_code_sms(one_time_code: OneTimeCode) -> bool:
    """Count an SMS to `one_time_code.mobile`, and return whether it may be sent."""
    owner = find_mobile_owner(one_time_code.mobile)
    if owner is not None and owner.id == one_time_code.user_id:
        return True
    if one_time_code.purpose == CodePurpose.MOBILE_CONFIRMATION:
        return CONFIRMATIONS_PER_MOBILE_LIMIT.try_attempt(one_time_code.mobile)
    return SMS_PER_MOBILE_LIMIT.try_attempt(one_time_code.mobile)
