"""Validates who shares an expense, and divides it between them."""

from collections.abc import Sequence
from decimal import Decimal
from typing import NotRequired, TypedDict
from uuid import UUID

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.errors import InvalidFieldError
from curlew.core.serializer_fields import validate_price_precision
from curlew.groups.access import get_member
from curlew.groups.models import Expense, ExpenseShare, Group, GroupMember, MemberState, ShareMode
from curlew.splits.allocation import divide_by_weights

# By member id.
Weights = dict[UUID, Decimal]


class ShareInput(TypedDict):
    member_id: UUID
    weight: NotRequired[Decimal]
    amount: NotRequired[Decimal]


def get_current_member(group: Group, member_id: UUID, field_name: str) -> GroupMember:
    member = get_member(group, member_id)
    if member.state == MemberState.REMOVED:
        raise InvalidFieldError(field_name, f"{member.name} is no longer in this group.")
    return member


def infer_share_mode(shares: Sequence[ShareInput]) -> ShareMode:
    if any("amount" in share for share in shares):
        return ShareMode.AMOUNTS
    return ShareMode.WEIGHTS if any("weight" in share for share in shares) else ShareMode.EQUAL


def _parse_weight(expense: Expense, share: ShareInput, path: str) -> Decimal:
    if expense.mode == ShareMode.AMOUNTS:
        if "amount" not in share:
            raise InvalidFieldError(f"{path}.amount", "Enter this person's share.")
        validate_price_precision(f"{path}.amount", share["amount"], expense.currency)
        return share["amount"]
    if "amount" in share:
        raise InvalidFieldError("mode", "Share by amounts to set each person's amount.")
    weight = share.get("weight", Decimal(1))
    if expense.mode == ShareMode.EQUAL and weight != 1:
        raise InvalidFieldError("mode", "Share by weights to set each person's weight.")
    return weight


def parse_weights(expense: Expense, shares: Sequence[ShareInput]) -> Weights:
    """Validate `shares` for the mode of `expense`. A member whose weight is zero is omitted."""
    weights: Weights = {}
    for index, share in enumerate(shares):
        if share["member_id"] in weights:
            raise InvalidFieldError(f"shares.{index}.memberId", "This person is listed twice.")
        weights[share["member_id"]] = _parse_weight(expense, share, f"shares.{index}")
    if not any(weights.values()):
        raise InvalidFieldError("shares", "Choose at least one person to share this.")
    return {member_id: weight for member_id, weight in weights.items() if weight}


def get_stored_weights(expense: Expense) -> Weights:
    return dict(expense.shares.values_list("member_id", "weight"))


def save_shares(expense: Expense, group: Group, weights: Weights) -> None:
    """Replace the shares of `expense`. They sum exactly to both of its amounts."""
    members = [member for member in group.all_members if member.id in weights]
    ordered_weights = [weights[member.id] for member in members]
    first_index = expense.rounding_index
    amounts = divide_by_weights(expense.amount, expense.currency, ordered_weights, first_index)
    amounts_aud = divide_by_weights(expense.amount_aud, HOME_CURRENCY, ordered_weights, first_index)
    expense.shares.all().delete()
    ExpenseShare.objects.bulk_create(
        ExpenseShare(
            expense=expense,
            member=member,
            weight=weights[member.id],
            amount=amount,
            amount_aud=amount_aud,
        )
        for member, amount, amount_aud in zip(members, amounts, amounts_aud, strict=True)
    )
    # An expense that divides evenly gives nobody an odd cent, so it does not advance the index.
    if len(set(amounts_aud)) > 1:
        group.next_rounding_index = max(group.next_rounding_index, first_index + 1)
