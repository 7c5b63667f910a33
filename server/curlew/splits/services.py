"""Locks splits, and ends requests without a payment."""

from uuid import UUID

from django.db.models import Q, QuerySet
from django.db.transaction import atomic
from django.shortcuts import get_object_or_404

from curlew.splits.errors import ShareNotOpenError, SplitNotOpenError
from curlew.splits.models import UNPAID_SHARE_STATES, BillSplit, ShareState, SplitShare, SplitState
from curlew.splits.notifications import (
    notify_share_cancelled,
    notify_share_declined,
    notify_share_requested,
    publish_split_change,
)
from curlew.splits.selectors import get_owned_share, list_invited_shares
from curlew.users.models import User
from curlew.users.selectors import find_recipient_by_mobile
from curlew.users.sms_invites import lock_mobiles


def select_splits_for_update() -> QuerySet[BillSplit]:
    return BillSplit.objects.select_for_update(no_key=True).order_by("id")


def lock_open_split(*, owner: User, split_id: UUID) -> BillSplit:
    split = get_object_or_404(select_splits_for_update(), id=split_id, owner=owner)
    if split.state != SplitState.OPEN:
        raise SplitNotOpenError
    return split


def lock_share(share: SplitShare, *expected_states: ShareState) -> SplitShare:
    """Lock the split of `share` and return the share's current row, if in `expected_states`."""
    split = select_splits_for_update().get(id=share.split_id)
    current_share = split.shares.get(id=share.id)
    if current_share.state not in expected_states:
        raise ShareNotOpenError(current_share.state)
    return current_share


def update_split_state(split: BillSplit) -> None:
    """Open or complete the locked `split` after its shares have changed, and publish the change."""
    if split.shares.filter(state=ShareState.REQUESTED).exists():
        split.state = SplitState.OPEN
    elif split.state == SplitState.OPEN:
        split.state = SplitState.COMPLETED
    split.save(update_fields=["state"])
    publish_split_change(split)


def resolve_share(share: SplitShare, state: ShareState) -> None:
    """Save `share` in `state`, and complete its locked split if it was the last request."""
    share.state = state
    share.save()
    update_split_state(share.split)


def cancel_locked_share(share: SplitShare, *, notification_title: str | None = None) -> None:
    """Cancel `share` and tell its participant. The caller then updates the split's state."""
    share.state = ShareState.CANCELLED
    share.save(update_fields=["state"])
    title = notification_title or f"{share.split.owner.public_name} cancelled a request"
    notify_share_cancelled(share, title=title)


def _cancel_locked_split(split: BillSplit) -> None:
    for share in split.shares.filter(state=ShareState.REQUESTED):
        cancel_locked_share(share)
    split.state = SplitState.CANCELLED
    update_split_state(split)


def _decline_locked_share(share: SplitShare, participant: User) -> None:
    resolve_share(share, ShareState.DECLINED)
    notify_share_declined(share, participant)


@atomic
def decline_share(*, user: User, share_id: UUID) -> SplitShare:
    share = lock_share(get_object_or_404(user.split_shares, id=share_id), ShareState.REQUESTED)
    _decline_locked_share(share, user)
    return share


@atomic
def cancel_share(*, owner: User, share_id: UUID) -> SplitShare:
    """Cancel an unpaid share, which ends its participant's access to the split."""
    share = lock_share(get_owned_share(owner=owner, share_id=share_id), *UNPAID_SHARE_STATES)
    cancel_locked_share(share)
    update_split_state(share.split)
    return share


@atomic
def cancel_split(*, owner: User, split_id: UUID) -> None:
    """Cancel every requested share. Paid shares stay paid."""
    _cancel_locked_split(lock_open_split(owner=owner, split_id=split_id))


@atomic
def withdraw_from_open_splits(*, user: User) -> None:
    """Cancel the open splits that a closing `user` owns, and decline their requested shares."""
    requested_shares = user.split_shares.filter(state=ShareState.REQUESTED)
    split_ids = list(requested_shares.values_list("split_id", flat=True))
    for split in select_splits_for_update().filter(
        Q(owner=user) | Q(id__in=split_ids), state=SplitState.OPEN
    ):
        if split.owner_id == user.id:
            _cancel_locked_split(split)
        else:
            for share in requested_shares.filter(split=split):
                _decline_locked_share(share, user)


@atomic
def attach_invited_shares(*, user: User) -> None:
    """Give `user` the requested shares that were addressed to their mobile number.

    Does nothing unless the number is confirmed and the account is verified.
    """
    if find_recipient_by_mobile(user.mobile) != user:
        return
    lock_mobiles([user.mobile])
    invited_shares = list_invited_shares(mobile=user.mobile)
    splits = select_splits_for_update().filter(id__in=invited_shares.values("split_id"))
    # An owner who takes over a number that they invited cannot owe themselves.
    for share in invited_shares.filter(split__in=list(splits.exclude(owner=user))):
        share.participant = user
        share.save(update_fields=["participant"])
        notify_share_requested(share)
        publish_split_change(share.split)
