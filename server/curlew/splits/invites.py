"""SMS invites for participants who have no account."""

from collections.abc import Iterable
from datetime import timedelta
from operator import attrgetter

from django.db import connection
from django.db.transaction import atomic
from django.utils import timezone

from curlew.core.errors import ThrottledError
from curlew.core.money import format_money
from curlew.core.rate_limits import RateLimit
from curlew.gateways.sms import send_sms
from curlew.outbox.services import enqueue_expiring_call
from curlew.splits.models import SplitShare

INVITES_PER_OWNER_LIMIT = RateLimit("split_invite_owner", 25, timedelta(days=1))
INVITES_PER_MOBILE_LIMIT = RateLimit("split_invite_mobile", 5, timedelta(days=1))
INVITE_RETRY_PERIOD = timedelta(days=1)


def lock_mobiles(mobiles: Iterable[str]) -> None:
    """Lock numbers until the transaction ends. Call it after locking users, before splits.

    Without it, a share created while its number is being confirmed would get no participant.
    A number with no account has no row to lock, so the lock is advisory.
    """
    with connection.cursor() as cursor:
        for mobile in sorted(mobiles):
            cursor.execute("SELECT pg_advisory_xact_lock(%s)", [int(mobile)])


def _build_invite_text(share: SplitShare) -> str:
    # The title is left out: it would let a user send any text to any number in Curlew's name.
    return (
        f"{share.split.owner.public_name} split a bill with you on Curlew. "
        f"Your share is {format_money(share.amount, share.split.currency)}. "
        "To see it, get the Curlew app and confirm this number."
    )


@atomic
def _send_invite(share: SplitShare) -> None:
    INVITES_PER_OWNER_LIMIT.record_attempt(share.split.owner_id)
    INVITES_PER_MOBILE_LIMIT.record_attempt(share.participant_mobile)
    share.invited_at = timezone.now()
    share.save(update_fields=["invited_at"])
    enqueue_expiring_call(
        INVITE_RETRY_PERIOD,
        send_sms,
        mobile=share.participant_mobile,
        text=_build_invite_text(share),
    )


def send_invites(shares: Iterable[SplitShare]) -> list[SplitShare]:
    """Send an invite for each of `shares` that the rate limits allow, and return those shares.

    A throttled invite is skipped, not rejected, so that other users' invites to a number cannot
    block a split.
    """
    invited_shares = []
    # Sorting by mobile number keeps concurrent owners from deadlocking on the counters.
    for share in sorted(shares, key=attrgetter("participant_mobile")):
        try:
            _send_invite(share)
        except ThrottledError:
            continue
        invited_shares.append(share)
    return invited_shares
