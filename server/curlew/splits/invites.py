"""SMS invites for participants who have no account."""

import secrets
from collections.abc import Iterable
from operator import attrgetter

from django.utils import timezone

from curlew.core.money import format_money
from curlew.core.public_urls import build_public_url
from curlew.splits.models import SplitShare
from curlew.users.sms_invites import enqueue_invite_sms, try_send_invite_sms

INVITE_TOKEN_BYTE_COUNT = 12


def _try_send_share_sms(share: SplitShare, introduction: str) -> bool:
    token = share.invite_token or secrets.token_urlsafe(INVITE_TOKEN_BYTE_COUNT)
    text = (
        f"{introduction} Your share is {format_money(share.amount, share.split.currency)}. "
        f"See it and pay: {build_public_url('share_invite', token)}"
    )
    if not try_send_invite_sms(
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
        if _try_send_share_sms(share, f"{owner_name} split a bill with you on Curlew."):
            invited_shares.append(share)
    return invited_shares


def _is_invited(share: SplitShare) -> bool:
    return share.invited_at is not None and not share.has_account


def send_amount_change_sms(share: SplitShare) -> None:
    if _is_invited(share):
        owner_name = share.split.owner.public_name
        _try_send_share_sms(share, f"The bill that {owner_name} split with you has changed.")


def send_cancellation_sms(share: SplitShare) -> None:
    # It needs no rate limit, because a share is cancelled once and its invite was limited.
    if _is_invited(share):
        enqueue_invite_sms(
            share.participant_mobile,
            f"The Curlew request from {share.split.owner.public_name} for "
            f"{format_money(share.amount, share.split.currency)} was cancelled. "
            "There's nothing to pay.",
        )
