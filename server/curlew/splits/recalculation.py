"""Recalculates a split's shares after its total or its participants change."""

from decimal import Decimal
from operator import attrgetter
from uuid import UUID

from curlew.splits.models import BillSplit, ShareState, SplitShare
from curlew.splits.notifications import notify_share_amount_changed
from curlew.splits.services import cancel_locked_share, update_split_state


def get_current_amounts(split: BillSplit) -> dict[UUID, Decimal]:
    """Return the `current_amount` of each active share but the owner's, by share id."""
    return {share.id: share.current_amount for share in split.assigned_shares if not share.is_owner}


def _update_share(share: SplitShare, notification_title: str) -> None:
    if share.state == ShareState.REQUESTED and share.current_amount == 0:
        cancel_locked_share(share, notification_title=notification_title)
        return
    # A paid share keeps its `amount`, and the difference becomes its `repayment_due`.
    if share.state == ShareState.REQUESTED:
        share.amount = share.current_amount
        share.save(update_fields=["amount"])
    notify_share_amount_changed(share, title=notification_title)


def recalculate_shares(
    split: BillSplit, *, previous_amounts: dict[UUID, Decimal], notification_title: str
) -> None:
    """Update the shares of the locked `split` that differ from `previous_amounts`."""
    shares = split.shares.filter(id__in=previous_amounts)
    for share in sorted(shares, key=attrgetter("participant_mobile")):
        if share.current_amount != previous_amounts[share.id]:
            _update_share(share, notification_title)
    # The owner's share takes the minor units that rounding the others down leaves.
    owner_amount = split.total - split.unassigned_amount - sum(get_current_amounts(split).values())
    split.shares.filter(is_owner=True).update(amount=owner_amount)
    update_split_state(split)
