"""SMS invites for participants who have no account."""

import secrets
from collections.abc import Iterable
from datetime import timedelta
from operator import attrgetter
from uuid import UUID

from django.db import connection
from django.db.transaction import atomic
from django.utils import timezone

from curlew.core.errors import ThrottledError
from curlew.core.money import format_money
from curlew.core.public_urls import build_public_url
from curlew.core.rate_limits import RateLimit
from curlew.gateways.sms import send_sms
from curlew.outbox.services import enqueue_expiring_call
from curlew.splits.models import SplitShare
from curlew.users.text_limits import TEXTS_PER_MOBILE_LIMIT

INVITES_PER_OWNER_LIMIT = RateLimit("split_invite_owner", 25, timedelta(days=1))
INVITE_RETRY_PERIOD = timedelta(days=1)
INVITE_TOKEN_BYTE_COUNT = 12


def lock_mobiles(mobiles: Iterable[str]) -> None:
    """Lock numbers until the transaction ends. Call it after locking users, before splits.

    Without it, a share created while its number is being confirmed would get no participant.
    A number with no account has no row to lock, so the lock is advisory.
    """
    with connection.cursor() as cursor:
        for mobile in sorted(mobiles):
            cursor.execute("SELECT pg_advisory_xact_lock(%s)", [int(mobile)])


def _enqueue_text(mobile: str, text: str) -> None:
    enqueue_expiring_call(INVITE_RETRY_PERIOD, send_sms, mobile=mobile, text=text)


def send_limited_text(*, sender_id: UUID, mobile: str, text: str) -> bool:
    """Send `text` unless an invite rate limit is reached, and return whether it was sent.

    `text` must contain nothing that the sender typed: they could send any text to any number in
    Curlew's name. Call it in order of `mobile`, so that concurrent senders do not deadlock.
    """
    try:
        with atomic():
            INVITES_PER_OWNER_LIMIT.record_attempt(sender_id)
            TEXTS_PER_MOBILE_LIMIT.record_attempt(mobile)
    except ThrottledError:
        return False
    _enqueue_text(mobile, text)
    return True


def _send_share_text(share: SplitShare, introduction: str) -> bool:
    token = share.invite_token or secrets.token_urlsafe(INVITE_TOKEN_BYTE_COUNT)
    text = (
        f"{introduction} Your share is {format_money(share.amount, share.split.currency)}. "
        f"See it and pay: {build_public_url('share_invite', token)}"
    )
    if not send_limited_text(
        sender_id=share.split.owner_id, mobile=share.participant_mobile, text=text
    ):
        return False
    share.invite_token, share.invited_at = token, timezone.now()
    share.save(update_fields=["invite_token", "invited_at"])
    return True


def send_invites(shares: Iterable[SplitShare]) -> list[SplitShare]:
    """Send an invite for each of `shares` that the rate limits allow, and return those shares.

    A throttled invite is skipped, not rejected, so that other users' invites to a number cannot
    block a split.
    """
    invited_shares = []
    for share in sorted(shares, key=attrgetter("participant_mobile")):
        owner_name = share.split.owner.public_name
        if _send_share_text(share, f"{owner_name} split a bill with you on Curlew."):
            invited_shares.append(share)
    return invited_shares


def _is_invited(share: SplitShare) -> bool:
    return share.invited_at is not None and not share.has_account


def send_amount_change_text(share: SplitShare) -> None:
    if _is_invited(share):
        owner_name = share.split.owner.public_name
        _send_share_text(share, f"The bill that {owner_name} split with you has changed.")


def send_cancellation_text(share: SplitShare) -> None:
    # It needs no rate limit, because a share is cancelled once and its invite was limited.
    if _is_invited(share):
        _enqueue_text(
            share.participant_mobile,
            f"The Curlew request from {share.split.owner.public_name} for "
            f"{format_money(share.amount, share.split.currency)} was cancelled. "
            "There's nothing to pay.",
        )
