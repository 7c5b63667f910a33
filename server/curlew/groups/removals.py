"""Removes members from a group. Any active member can."""

from datetime import timedelta
from uuid import UUID

from django.db.transaction import atomic
from django.utils import timezone

from curlew.core.errors import InvalidStateError
from curlew.groups.access import (
    find_user_member,
    lock_actor_and_member,
    lock_group,
)
from curlew.groups.changes import build_member_change, record_change
from curlew.groups.errors import MemberHasBalanceError
from curlew.groups.invitations import convert_to_guest
from curlew.groups.models import ChangeKind, Group, GroupMember, MemberState
from curlew.groups.notifications import (
    describe_balance,
    format_aud,
    notify_member,
    publish_to_member,
)
from curlew.notifications.models import NotificationKind
from curlew.users.models import User

PAYMENT_REVIEW_PERIOD = timedelta(days=7)


def _require_zero_balance(member: GroupMember, actor: GroupMember) -> None:
    if member.balance_aud == 0:
        return
    if member == actor:
        raise MemberHasBalanceError(f"{describe_balance(member)} Settle up before you leave.")
    verb = "is owed" if member.balance_aud > 0 else "owes"
    raise MemberHasBalanceError(
        f"{member.name} {verb} {format_aud(member.balance_aud)}. Settle up before you remove them."
    )


def _require_no_payment_to_review(member: GroupMember) -> None:
    """Stop a debtor from recording a false payment and removing the member who can reject it."""
    payments = member.group.payments.exclude(author=member).filter(
        to_member=member,
        transaction=None,
        rejected_at=None,
        created_at__gt=timezone.now() - PAYMENT_REVIEW_PERIOD,
    )
    if payments.exists():
        raise InvalidStateError(
            f"{member.name} has {PAYMENT_REVIEW_PERIOD.days} days to check a payment that was "
            "recorded for them. Until then, only they can choose to leave."
        )


def _end_access_if_abandoned(group: Group) -> None:
    """End the links and invitations of a group that has no active member left to revoke them."""
    if not any(member.is_active for member in group.current_members):
        for member in group.current_members:
            convert_to_guest(member)


@atomic
def remove_member(*, user: User, member_id: UUID) -> None:
    """Remove a member, who can be the user. A second removal has no effect."""
    actor, member = lock_actor_and_member(user=user, member_id=member_id)
    if member.state == MemberState.REMOVED:
        return
    _require_zero_balance(member, actor)
    if not member.is_active:
        convert_to_guest(member)
    elif member != actor:
        _require_no_payment_to_review(member)
    member.state = MemberState.REMOVED
    member.save(update_fields=["state"])

    if member == actor:
        publish_to_member(member)
        record_change(build_member_change(ChangeKind.MEMBER_LEFT, member, actor))
    else:
        title = f"{actor.name} removed you from {member.group.name}"
        notify_member(
            member, kind=NotificationKind.GROUP, title=title, body="You had nothing left to settle."
        )
        record_change(build_member_change(ChangeKind.MEMBER_REMOVED, member, actor))
    _end_access_if_abandoned(actor.group)


@atomic
def withdraw_from_groups(*, user: User) -> None:
    """Turn a closing `user` into a guest in each group, so that their balances stay listed."""
    members = user.group_members.order_by("group_id")
    for group_id in members.values_list("group_id", flat=True):
        group = lock_group(group_id)
        member = find_user_member(group, user.id)
        if member is not None and member in group.current_members:
            convert_to_guest(member)
            record_change(build_member_change(ChangeKind.MEMBER_LEFT, member, actor=member))
            _end_access_if_abandoned(group)
    members.update(user=None)
