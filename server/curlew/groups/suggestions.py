from collections import deque
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from curlew.groups.models import GroupMember


@dataclass(frozen=True)
class SuggestedPayment:
    from_member: GroupMember
    to_member: GroupMember
    amount_aud: Decimal


def suggest_payments(members: Sequence[GroupMember]) -> list[SuggestedPayment]:
    """Return at most `len(members) - 1` payments that bring every balance to zero.

    Debtors and creditors are matched in the order of `members`. If they were ordered by amount,
    making one payment could change the others.
    """
    remaining_aud = {member.id: abs(member.balance_aud) for member in members}
    debtors = deque(member for member in members if member.balance_aud < 0)
    creditors = deque(member for member in members if member.balance_aud > 0)
    payments = []
    while debtors and creditors:
        amount_aud = min(remaining_aud[debtors[0].id], remaining_aud[creditors[0].id])
        payments.append(SuggestedPayment(debtors[0], creditors[0], amount_aud))
        for queue in (debtors, creditors):
            remaining_aud[queue[0].id] -= amount_aud
            if remaining_aud[queue[0].id] == 0:
                queue.popleft()
    return payments
