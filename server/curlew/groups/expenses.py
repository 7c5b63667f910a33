"""Creates, edits and deletes group and personal expenses."""

import datetime
from decimal import Decimal
from typing import TypedDict, Unpack
from uuid import UUID

from django.db.transaction import atomic
from django.shortcuts import get_object_or_404
from django.utils import timezone

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.errors import InvalidFieldError
from curlew.core.money import format_app_money, round_half_up
from curlew.core.rate_limits import RateLimit
from curlew.core.serializer_fields import validate_price_precision
from curlew.core.serializers import convert_to_camel_case
from curlew.groups.access import lock_membership
from curlew.groups.errors import ExpenseChangedError, ExpenseDeletedError, TooManyExpensesError
from curlew.groups.models import (
    MAX_EXPENSE_COUNT,
    ChangeKind,
    Expense,
    Group,
    GroupMember,
    RateSource,
    ShareMode,
)
from curlew.groups.notifications import format_aud
from curlew.groups.revisions import ExpenseSnapshot, record_revision, take_snapshot
from curlew.groups.selectors import list_visible_expenses
from curlew.groups.shared_purchases import attach_purchase
from curlew.groups.shares import (
    ShareInput,
    Weights,
    get_current_member,
    get_stored_weights,
    infer_share_mode,
    parse_weights,
    save_shares,
)
from curlew.rates.selectors import get_daily_units_per_aud
from curlew.users.guards import lock_verified_user
from curlew.users.models import User

MAX_EXPENSE_AUD = Decimal(1_000_000)
# Bounds personal and deleted expenses, which MAX_EXPENSE_COUNT does not count.
EXPENSE_CREATION_LIMIT = RateLimit("expense_creation", 10_000, datetime.timedelta(days=1))
# A Unix time in milliseconds fits in this many bits until 2109.
TIMESTAMP_BIT_COUNT = 42

GROUP_FIELD_NAMES = {"payer_member_id", "shares"}
PURCHASE_FIELD_NAMES = {"amount", "currency", "units_per_aud", "payer_member_id", "payment_method"}


class ExpenseFields(TypedDict, total=False):
    """An omitted field keeps its value. CreateExpenseSerializer documents them."""

    title: str
    category: str
    date: datetime.date
    payment_method: str
    amount: Decimal
    currency: str
    units_per_aud: Decimal
    payer_member_id: UUID
    mode: str
    shares: list[ShareInput]


def _require_editable_fields(expense: Expense, fields: ExpenseFields) -> None:
    for name, value in fields.items():
        wire_name = convert_to_camel_case(name)
        if expense.group is None and name in GROUP_FIELD_NAMES:
            raise InvalidFieldError(wire_name, "Choose a group to share this expense.")
        is_fixed = expense.source_transaction_id is not None and name in PURCHASE_FIELD_NAMES
        if is_fixed and value != getattr(expense, name):
            price_text = format_app_money(expense.amount, expense.currency)
            message = f"This is a card purchase of {price_text}. Its price and payer can't change."
            raise InvalidFieldError(wire_name, message)


def _set_rate(expense: Expense, editor: User, currency: str, custom_rate: Decimal | None) -> None:
    """Set the currency, and keep the stored rate unless the currency or `custom_rate` differs."""
    is_new_currency = currency != expense.currency
    if custom_rate is not None and (is_new_currency or custom_rate != expense.units_per_aud):
        if editor.id != expense.author_id:
            raise InvalidFieldError("unitsPerAUD", "Only whoever added this can set its rate.")
        if currency == HOME_CURRENCY and custom_rate != 1:
            raise InvalidFieldError("unitsPerAUD", "An expense in AUD doesn't need a rate.")
        expense.units_per_aud, expense.rate_source = custom_rate, RateSource.CUSTOM
    elif is_new_currency:
        expense.units_per_aud = get_daily_units_per_aud(currency=currency, day=expense.date)
        expense.rate_source = RateSource.DAILY
    expense.currency = currency


def _set_amount(expense: Expense, amount: Decimal) -> None:
    validate_price_precision("amount", amount, expense.currency)
    amount_aud = amount / expense.units_per_aud
    if amount_aud > MAX_EXPENSE_AUD:
        raise InvalidFieldError("amount", f"An expense can be up to {format_aud(MAX_EXPENSE_AUD)}.")
    expense.amount, expense.amount_aud = amount, round_half_up(amount_aud, HOME_CURRENCY)


def _choose_payer(expense: Expense, member_id: UUID | None) -> GroupMember | None:
    if expense.group is None or member_id is None or member_id == expense.payer_member_id:
        return expense.payer_member
    return get_current_member(expense.group, member_id, "payerMemberId")


def _choose_weights(expense: Expense, group: Group, fields: ExpenseFields) -> Weights:
    """Set the mode of `expense`, and return the weights in `fields` or else the stored ones."""
    stored_weights, stored_mode = get_stored_weights(expense), expense.mode
    shares = fields.get("shares")
    expense.mode = fields.get("mode", infer_share_mode(shares) if shares else stored_mode)
    if shares is None:
        if stored_weights and expense.mode == stored_mode:
            return stored_weights
        member_ids = list(stored_weights) or [member.id for member in group.current_members]
        shares = [{"member_id": member_id} for member_id in member_ids]
    weights = parse_weights(expense, shares)
    for member_id in weights.keys() - stored_weights.keys():
        get_current_member(group, member_id, "shares")
    return weights


def _save_expense(expense: Expense, editor: User, fields: ExpenseFields) -> None:
    payer = _choose_payer(expense, fields.get("payer_member_id"))
    _require_editable_fields(expense, fields)
    is_new_amount = fields.get("amount", expense.amount) != expense.amount
    expense.title = fields.get("title", expense.title)
    expense.category = fields.get("category", expense.category)
    expense.payment_method = fields.get("payment_method", expense.payment_method)
    expense.date = fields.get("date", expense.date)
    created_at_ms = int(expense.created_at.timestamp() * 1000)
    expense.sort_key = (expense.date.toordinal() << TIMESTAMP_BIT_COUNT) + created_at_ms
    if expense.source_transaction_id is None:
        currency = fields.get("currency", expense.currency)
        _set_rate(expense, editor, currency, fields.get("units_per_aud"))
        _set_amount(expense, fields.get("amount", expense.amount))

    group = expense.group
    if group is None:
        expense.save()
        return
    expense.payer_member = payer
    weights = _choose_weights(expense, group, fields)
    # After a refund, the stored amounts are only proportions of the new price.
    has_exact_amounts = expense.mode == ShareMode.AMOUNTS and (is_new_amount or "shares" in fields)
    if has_exact_amounts and sum(weights.values()) != expense.amount:
        raise InvalidFieldError("shares", "Shares must equal total")
    expense.save()
    save_shares(expense, group, weights)


@atomic
def create_expense(
    *,
    user: User,
    id: UUID,
    group_id: UUID | None = None,
    source_transaction_id: UUID | None = None,
    **fields: Unpack[ExpenseFields],
) -> Expense:
    """Create an expense. If the user has used `id` before, return that expense as it is now."""
    lock_verified_user(user.id)
    if Expense.objects.filter(id=id).exists():
        return get_object_or_404(list_visible_expenses(user=user), id=id, author=user)
    EXPENSE_CREATION_LIMIT.record_attempt(user.id)

    expense = Expense(id=id, author=user)
    actor = lock_membership(user=user, group_id=group_id) if group_id else None
    if actor is not None:
        if actor.group.expense_count >= MAX_EXPENSE_COUNT:
            raise TooManyExpensesError
        expense.group, expense.payer_member = actor.group, actor
        expense.rounding_index = actor.group.next_rounding_index
    if source_transaction_id is not None:
        attach_purchase(expense, source_transaction_id)
    _save_expense(expense, user, fields)
    record_revision(expense, ExpenseSnapshot(), ChangeKind.EXPENSE_ADDED, actor)
    return expense


def _lock_expense(user: User, expense_id: UUID) -> tuple[Expense, GroupMember | None]:
    """Return the current row of an expense, and the user's membership if it has a group."""
    lock_verified_user(user.id)
    expense = get_object_or_404(list_visible_expenses(user=user), id=expense_id)
    if expense.group_id is None:
        return expense, None
    actor = lock_membership(user=user, group_id=expense.group_id)
    return actor.group.expenses.get(id=expense_id), actor


@atomic
def update_expense(
    *, user: User, expense_id: UUID, version: int, **fields: Unpack[ExpenseFields]
) -> Expense:
    expense, actor = _lock_expense(user, expense_id)
    if expense.is_deleted:
        raise ExpenseDeletedError
    if version != expense.version:
        raise ExpenseChangedError
    before = take_snapshot(expense)
    _save_expense(expense, user, fields)
    record_revision(expense, before, ChangeKind.EXPENSE_EDITED, actor)
    return expense


@atomic
def delete_expense(*, user: User, expense_id: UUID, version: int | None = None) -> None:
    """Delete an expense unless `version` is stale. A second deletion has no effect."""
    expense, actor = _lock_expense(user, expense_id)
    if expense.is_deleted:
        return
    if version not in (None, expense.version):
        raise ExpenseChangedError
    before = take_snapshot(expense)
    expense.deleted_at = timezone.now()
    expense.save(update_fields=["deleted_at"])
    record_revision(expense, before, ChangeKind.EXPENSE_DELETED, actor)
