"""The only writer of members' balances."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from decimal import Decimal
from uuid import UUID

from curlew.groups.changes import build_member_change
from curlew.groups.models import ChangeKind, Expense, ExpenseShare, Group, GroupMember, MemberState
from curlew.groups.notifications import describe_balance, notify_member
from curlew.notifications.models import NotificationKind


def compute_balance_changes(
    expense: Expense, shares: Iterable[ExpenseShare]
) -> dict[UUID, Decimal]:
    """Return the AUD that `expense` adds to each member id's balance, by default zero."""
    changes: dict[UUID, Decimal] = defaultdict(Decimal)
    if expense.payer_member_id is not None:
        changes[expense.payer_member_id] = expense.amount_aud
    for share in shares:
        changes[share.member_id] -= share.amount_aud
    return changes


def _restore_member(member: GroupMember) -> None:
    member.state = MemberState.INVITED if member.user_id else MemberState.GUEST
    member.inviter_name, member.is_rejoining = "", member.user_id is not None
    build_member_change(ChangeKind.MEMBER_RESTORED, member, actor=None).save()
    notify_member(
        member,
        kind=NotificationKind.GROUP,
        title="A group you left has changed",
        body=describe_balance(member),
    )


def apply_balance_changes(group: Group, changes: Mapping[UUID, Decimal]) -> list[GroupMember]:
    """Add `changes` to the balances of the locked `group`, and return the members affected.

    A removed member who is affected is restored, so that the listed balances sum to zero.
    """
    members = [member for member in group.all_members if changes.get(member.id)]
    if total := sum(changes[member.id] for member in members):
        raise ValueError(f"changes must sum to zero, not {total}")
    for member in members:
        member.balance_aud += changes[member.id]
        if member.state == MemberState.REMOVED:
            _restore_member(member)
    GroupMember.objects.bulk_update(
        members, ["balance_aud", "state", "inviter_name", "is_rejoining"]
    )
    return members
