from decimal import Decimal

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import format_app_money
from curlew.groups.models import ChangeKind, Group, GroupChange, GroupMember
from curlew.notifications.models import (
    NotificationCategory,
    NotificationKind,
    Resource,
    SubjectType,
)
from curlew.notifications.services import notify_user, publish_account_change, redact_notifications

# The kind and the title of the notification about each change.
CHANGE_MESSAGES: dict[str, tuple[NotificationKind, str]] = {
    ChangeKind.MEMBER_JOINED: (NotificationKind.GROUP, "{subject} joined {group}"),
    ChangeKind.MEMBER_DECLINED: (NotificationKind.GROUP, "{subject} declined to join {group}"),
    ChangeKind.EXPENSE_ADDED: (NotificationKind.EXPENSE, "{actor} added {subject} ({amount})"),
    ChangeKind.EXPENSE_EDITED: (NotificationKind.EXPENSE, "{actor} changed {subject}"),
    ChangeKind.EXPENSE_REPRICED: (NotificationKind.EXPENSE, "{subject} now costs {amount}"),
    ChangeKind.EXPENSE_DELETED: (NotificationKind.REQUEST_CANCELLED, "{actor} deleted {subject}"),
    ChangeKind.PAYMENT_ADDED: (NotificationKind.SETTLED, "{actor} recorded a payment of {amount}"),
    ChangeKind.PAYMENT_REJECTED: (
        NotificationKind.PAYMENT_FAILED,
        "{actor} rejected a payment of {amount}",
    ),
}


def format_aud(amount: Decimal) -> str:
    """Return the magnitude of `amount`, such as "$12.50"."""
    return format_app_money(abs(amount), HOME_CURRENCY)


def describe_balance(member: GroupMember) -> str:
    if member.balance_aud == 0:
        return f"You're settled up in {member.group.name}."
    prefix = "You're owed" if member.balance_aud > 0 else "You owe"
    return f"{prefix} {format_aud(member.balance_aud)} in {member.group.name}."


def notify_member(member: GroupMember, *, kind: NotificationKind, title: str, body: str) -> None:
    """Notify the user of `member`, if it has one."""
    if member.user_id is not None:
        notify_user(
            user_id=member.user_id,
            category=NotificationCategory.SPLITS,
            kind=kind,
            title=title,
            body=body,
            subject_type=SubjectType.GROUP if member.is_active else SubjectType.GROUP_INVITATION,
            subject_id=member.group_id,
        )


def notify_of_change(member: GroupMember, change: GroupChange) -> None:
    """Notify an active `member`. The notification opens the changed expense, or else the group."""
    kind, title_template = CHANGE_MESSAGES[change.kind]
    title = title_template.format(
        actor=change.actor,
        subject=change.subject_name,
        group=change.group.name,
        amount=None if change.amount_aud is None else format_aud(change.amount_aud),
    )
    body = describe_balance(member)
    if change.expense_id is None or member.user_id is None:
        notify_member(member, kind=kind, title=title, body=body)
        return
    notify_user(
        user_id=member.user_id,
        category=NotificationCategory.SPLITS,
        kind=kind,
        title=title,
        body=body,
        subject_type=SubjectType.EXPENSE,
        subject_id=change.expense_id,
    )


def redact_invitation(member: GroupMember) -> None:
    """Remove the group's name and the balance from the inbox of an invitee."""
    if member.user_id is not None:
        redact_notifications(
            user_id=member.user_id,
            subject_type=SubjectType.GROUP_INVITATION,
            subject_id=member.group_id,
            title="Group invitation",
            body="This invitation has ended.",
        )


def publish_to_member(member: GroupMember) -> None:
    if member.user_id is not None:
        publish_account_change(user_id=member.user_id, resources=[Resource.GROUPS])


def publish_to_group(group: Group) -> None:
    for member in group.current_members:
        publish_to_member(member)
