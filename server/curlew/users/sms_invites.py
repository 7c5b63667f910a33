"""Invites by SMS to a mobile number that has no account."""

from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from django.db.transaction import atomic

from curlew.core.advisory_locks import acquire_transaction_lock
from curlew.core.errors import ThrottledError
from curlew.core.rate_limits import RateLimit
from curlew.gateways.sms import send_sms
from curlew.outbox.services import enqueue_expiring_call
from curlew.users.sms_limits import SMS_PER_MOBILE_LIMIT

INVITES_PER_SENDER_LIMIT = RateLimit("split_invite_owner", 25, timedelta(days=1))
INVITE_RETRY_PERIOD = timedelta(days=1)


def lock_mobiles(mobiles: Iterable[str]) -> None:
    """Lock numbers until the transaction ends. Call it after locking users, before other rows.

    Without it, an invite created while its number is being confirmed would not reach the account.
    A number with no account has no row to lock, so the lock is advisory.
    """
    for mobile in sorted(mobiles):
        acquire_transaction_lock(f"mobile:{mobile}")


def enqueue_invite_sms(mobile: str, text: str) -> None:
    enqueue_expiring_call(INVITE_RETRY_PERIOD, send_sms, mobile=mobile, text=text)


def try_send_invite_sms(*, sender_id: UUID, mobile: str, text: str) -> bool:
    """Send `text` unless an invite rate limit is reached, and return whether it was sent.

    `text` must contain nothing that the sender typed: they could send any text to any number in
    Curlew's name. Call it in order of `mobile`, so that concurrent senders do not deadlock.
    """
    try:
        with atomic():
            INVITES_PER_SENDER_LIMIT.record_attempt(sender_id)
            SMS_PER_MOBILE_LIMIT.record_attempt(mobile)
    except ThrottledError:
        return False
    enqueue_invite_sms(mobile, text)
    return True
