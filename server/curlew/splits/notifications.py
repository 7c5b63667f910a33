from uuid import UUID

from curlew.core.money import ZERO, format_app_money
from curlew.notifications.models import (
    NotificationCategory,
    NotificationKind,
    Resource,
    SubjectType,
)
from curlew.notifications.services import notify_user, publish_account_change, redact_notifications
from curlew.splits.invites import send_amount_change_sms, send_cancellation_sms
from curlew.splits.models import BillSplit, ShareState, SplitShare
from curlew.users.models import User


def _format_share_amount(share: SplitShare) -> str:
    return format_app_money(share.amount, share.split.currency)


def _notify_about_split(
    user_id: UUID, split_id: UUID | None, *, kind: NotificationKind, title: str, body: str
) -> None:
    notify_user(
        user_id=user_id,
        category=NotificationCategory.SPLITS,
        kind=kind,
        title=title,
        body=body,
        subject_type=SubjectType.SPLIT,
        subject_id=split_id,
    )


def _notify_participant(
    share: SplitShare, *, kind: NotificationKind, title: str, body: str
) -> None:
    if share.participant_id is not None:
        _notify_about_split(share.participant_id, share.split_id, kind=kind, title=title, body=body)


def notify_share_requested(share: SplitShare) -> None:
    _notify_participant(
        share,
        kind=NotificationKind.SPLIT,
        title=f"{share.split.owner.public_name} split a bill with you",
        body=f"Your share of {share.split.title} is {_format_share_amount(share)}.",
    )


def notify_share_reminder(share: SplitShare) -> None:
    _notify_participant(
        share,
        kind=NotificationKind.REMINDER,
        title=f"Reminder from {share.split.owner.public_name}",
        body=f"Your {_format_share_amount(share)} share of {share.split.title} is still open.",
    )


def notify_share_cancelled(share: SplitShare, *, title: str) -> None:
    """Tell the participant, and remove the split's details from their inbox."""
    send_cancellation_sms(share)
    if share.participant_id is None:
        return
    redact_notifications(
        user_id=share.participant_id,
        subject_type=SubjectType.SPLIT,
        subject_id=share.split_id,
        title=f"{share.split.owner.public_name} split a bill with you",
        body="This request was cancelled.",
    )
    body = f"You no longer owe {share.split.owner.public_name} {_format_share_amount(share)}."
    _notify_about_split(
        share.participant_id, None, kind=NotificationKind.REQUEST_CANCELLED, title=title, body=body
    )


def notify_share_amount_changed(share: SplitShare, *, title: str) -> None:
    split = share.split
    body = f"Your share is now {format_app_money(share.current_amount, split.currency)}."
    if share.repayment_due:
        amount_text = format_app_money(share.repayment_due, split.currency)
        body += f" We've asked {split.owner.public_name} to pay you back {amount_text}."
    if share.underpaid_amount:
        amount_text = format_app_money(share.underpaid_amount, split.currency)
        body += f" You can send {split.owner.public_name} the {amount_text} that's left."
    _notify_participant(share, kind=NotificationKind.SPLIT, title=title, body=body)
    if share.state == ShareState.REQUESTED:
        send_amount_change_sms(share)


def notify_total_changed(split: BillSplit, *, title: str) -> None:
    body = f"The bill that you split is now {format_app_money(split.total, split.currency)}."
    if split.repayment_due:
        amount_text = format_app_money(split.repayment_due, split.currency)
        body += f" Pay back {amount_text} to those who already paid."
    if underpaid_amount := sum((share.underpaid_amount for share in split.assigned_shares), ZERO):
        amount_text = format_app_money(underpaid_amount, split.currency)
        body += f" We've told those who already paid that {amount_text} is left."
    if split.unassigned_amount:
        amount_text = format_app_money(split.unassigned_amount, split.currency)
        body += f" No one is being asked for {amount_text}."
    _notify_about_split(
        split.owner_id, split.id, kind=NotificationKind.SPLIT, title=title, body=body
    )


def notify_share_marked_paid(share: SplitShare) -> None:
    _notify_participant(
        share,
        kind=NotificationKind.SETTLED,
        title=f"{share.split.owner.public_name} marked your share as paid",
        body=f"You no longer owe {_format_share_amount(share)} for {share.split.title}.",
    )


def notify_share_marked_repaid(share: SplitShare) -> None:
    amount_text = format_app_money(share.repayment_due, share.split.currency)
    _notify_participant(
        share,
        kind=NotificationKind.SETTLED,
        title=f"{share.split.owner.public_name} says they paid you back",
        body=f"{amount_text} for {share.split.title}, outside Curlew.",
    )


def notify_share_paid(share: SplitShare, participant: User) -> None:
    _notify_about_split(
        share.split.owner_id,
        share.split_id,
        kind=NotificationKind.MONEY_RECEIVED,
        title=f"{participant.public_name} paid their share",
        body=f"{_format_share_amount(share)} for {share.split.title} is in your wallet.",
    )


def notify_share_declined(share: SplitShare, participant: User) -> None:
    _notify_about_split(
        share.split.owner_id,
        share.split_id,
        kind=NotificationKind.REQUEST_CANCELLED,
        title=f"{participant.public_name} declined your request",
        body=f"Their share of {share.split.title} was {_format_share_amount(share)}.",
    )


def publish_split_change(split: BillSplit) -> None:
    """Send `account_changed` to the owner and every participant of `split`."""
    participant_ids = split.shares.exclude(participant=None).values_list("participant", flat=True)
    for user_id in {split.owner_id, *participant_ids}:
        publish_account_change(user_id=user_id, resources=[Resource.SPLITS])
