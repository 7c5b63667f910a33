from uuid import UUID

from curlew.core.money import format_money
from curlew.notifications.models import NotificationCategory, Resource, SubjectType
from curlew.notifications.services import notify_user, publish_account_change
from curlew.splits.models import BillSplit, SplitShare
from curlew.users.models import User


def _format_share_amount(share: SplitShare) -> str:
    return format_money(share.amount, share.split.currency)


def _notify_about_split(user_id: UUID, split: BillSplit, *, title: str, body: str) -> None:
    notify_user(
        user_id=user_id,
        category=NotificationCategory.SPLITS,
        title=title,
        body=body,
        subject_type=SubjectType.SPLIT,
        subject_id=split.id,
    )


def _notify_participant(share: SplitShare, *, title: str, body: str) -> None:
    if share.participant_id is not None:
        _notify_about_split(share.participant_id, share.split, title=title, body=body)


def notify_share_requested(share: SplitShare) -> None:
    _notify_participant(
        share,
        title=f"{share.split.owner.public_name} split a bill with you",
        body=f"Your share of {share.split.title} is {_format_share_amount(share)}.",
    )


def notify_share_reminder(share: SplitShare) -> None:
    _notify_participant(
        share,
        title=f"Reminder from {share.split.owner.public_name}",
        body=f"Your {_format_share_amount(share)} share of {share.split.title} is still open.",
    )


def notify_share_cancelled(share: SplitShare) -> None:
    _notify_participant(
        share,
        title=f"{share.split.owner.public_name} cancelled a request",
        body=f"You no longer owe {_format_share_amount(share)} for {share.split.title}.",
    )


def notify_share_paid(share: SplitShare, participant: User) -> None:
    _notify_about_split(
        share.split.owner_id,
        share.split,
        title=f"{participant.public_name} paid their share",
        body=f"{_format_share_amount(share)} for {share.split.title} is in your wallet.",
    )


def notify_share_declined(share: SplitShare, participant: User) -> None:
    _notify_about_split(
        share.split.owner_id,
        share.split,
        title=f"{participant.public_name} declined your request",
        body=f"Their share of {share.split.title} was {_format_share_amount(share)}.",
    )


def publish_split_change(split: BillSplit) -> None:
    """Send `account_changed` to the owner and every participant of `split`."""
    participant_ids = split.shares.exclude(participant=None).values_list("participant", flat=True)
    for user_id in {split.owner_id, *participant_ids}:
        publish_account_change(user_id=user_id, resources=[Resource.SPLITS])
