"""Settles balances, by a send or by recording a payment that was made outside Curlew."""

from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from django.db.transaction import atomic
from django.shortcuts import get_object_or_404
from django.utils import timezone

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.errors import InvalidFieldError, InvalidStateError
from curlew.core.money import ZERO
from curlew.groups.access import get_member, get_membership, lock_actor_and_member, lock_membership
from curlew.groups.balances import apply_balance_changes
from curlew.groups.changes import record_change
from curlew.groups.errors import (
    DuplicatePaymentError,
    MemberNotActiveError,
    PaymentExceedsDebtError,
    PaymentNotRejectableError,
)
from curlew.groups.models import ChangeKind, GroupChange, GroupMember, GroupPayment
from curlew.groups.notifications import (
    format_aud,
)
from curlew.groups.suggestions import suggest_payments
from curlew.sends.limits import record_send_to_user
from curlew.sends.services import (
    Payment,
    PaymentOrder,
    lock_sender_and_recipient,
    pay_user,
    publish_payment,
)
from curlew.users.guards import lock_verified_user
from curlew.users.models import User

DUPLICATE_PAYMENT_PERIOD = timedelta(days=1)


def _post_payment(payment: GroupPayment, actor: GroupMember) -> None:
    """Save a new `payment` and apply it to the balances, or save a rejected one and reverse it."""
    payment.save()
    is_rejected = payment.rejected_at is not None
    amount_aud = -payment.amount_aud if is_rejected else payment.amount_aud
    change = GroupChange(
        group=actor.group,
        kind=ChangeKind.PAYMENT_REJECTED if is_rejected else ChangeKind.PAYMENT_ADDED,
        actor=actor,
        subject_name=payment.from_member.name,
        payment=payment,
        amount_aud=payment.amount_aud,
    )
    members = apply_balance_changes(
        actor.group, {payment.from_member_id: amount_aud, payment.to_member_id: -amount_aud}
    )
    # A send has its own notification.
    record_change(change, notified_members=[] if payment.is_from_wallet else members)


def _require_amount_within(amount_aud: Decimal, max_amount_aud: Decimal) -> None:
    if max_amount_aud <= 0:
        raise PaymentExceedsDebtError("There's nothing left to pay here. Check the balances.")
    if amount_aud > max_amount_aud:
        raise PaymentExceedsDebtError(f"Only {format_aud(max_amount_aud)} is left to pay.")


def _get_suggested_amount(from_member: GroupMember, to_member: GroupMember) -> Decimal:
    for suggestion in suggest_payments(from_member.group.current_members):
        if (suggestion.from_member, suggestion.to_member) == (from_member, to_member):
            return suggestion.amount_aud
    return ZERO


def _get_recipient_id(member: GroupMember) -> UUID:
    # An invitee can be the owner of a mistyped number.
    if member.user_id is None or not member.is_active:
        raise MemberNotActiveError(
            f"{member.name} hasn't joined this group. Pay them another way, then record it here."
        )
    return member.user_id


@atomic
def send_payment(
    *,
    user: User,
    group_id: UUID,
    to_member_id: UUID,
    amount_aud: Decimal,
    quote_id: UUID | None,
    is_stepped_up: bool,
) -> Payment:
    """Send up to a suggested amount, so that a repeat from a stale screen is rejected."""
    unlocked_group = get_membership(user=user, group_id=group_id).group
    recipient_id = _get_recipient_id(get_member(unlocked_group, to_member_id))
    sender, recipient = lock_sender_and_recipient(sender_id=user.id, recipient_id=recipient_id)
    actor, to_member = lock_actor_and_member(user=sender, member_id=to_member_id)
    if _get_recipient_id(to_member) != recipient_id:
        raise InvalidStateError
    _require_amount_within(amount_aud, _get_suggested_amount(actor, to_member))
    record_send_to_user(sender, recipient, amount_aud)

    order = PaymentOrder(
        amount=amount_aud,
        currency=HOME_CURRENCY,
        reference=actor.group.name,
        is_stepped_up=is_stepped_up,
        quote_id=quote_id,
    )
    payment = pay_user(sender=sender, recipient=recipient, order=order)
    publish_payment(payment)
    group_payment = GroupPayment(
        group=actor.group,
        author=actor,
        from_member=actor,
        to_member=to_member,
        amount_aud=amount_aud,
        transaction=payment.debit,
    )
    _post_payment(group_payment, actor)
    return payment


def _require_no_duplicate(payment: GroupPayment) -> None:
    """Reject a repeat of a recent payment, unless that payment is still suggested.

    The balances alone allow a repeat if both members also settle with someone else.
    """
    if payment.amount_aud <= _get_suggested_amount(payment.from_member, payment.to_member):
        return
    duplicates = payment.group.payments.filter(
        from_member=payment.from_member,
        to_member=payment.to_member,
        amount_aud=payment.amount_aud,
        rejected_at=None,
        created_at__gt=timezone.now() - DUPLICATE_PAYMENT_PERIOD,
    )
    if duplicates.exists():
        raise DuplicatePaymentError


@atomic
def record_payment(
    *, user: User, group_id: UUID, from_member_id: UUID, to_member_id: UUID, amount_aud: Decimal
) -> GroupPayment:
    """Record a payment from any debtor to any creditor that takes neither balance past zero."""
    lock_verified_user(user.id)
    actor = lock_membership(user=user, group_id=group_id)
    from_member = get_member(actor.group, from_member_id)
    to_member = get_member(actor.group, to_member_id)
    if from_member == to_member:
        raise InvalidFieldError("toMemberId", "Choose two different people.")
    _require_amount_within(amount_aud, min(-from_member.balance_aud, to_member.balance_aud))
    payment = GroupPayment(
        group=actor.group,
        author=actor,
        from_member=from_member,
        to_member=to_member,
        amount_aud=amount_aud,
    )
    _require_no_duplicate(payment)
    _post_payment(payment, actor)
    return payment


@atomic
def reject_payment(*, user: User, payment_id: UUID) -> GroupMember:
    """Reverse a recorded payment, and return the user's membership. A repeat has no effect."""
    group_id = get_object_or_404(GroupPayment, id=payment_id).group_id
    actor = lock_membership(user=user, group_id=group_id)
    payment = actor.group.payments.get(id=payment_id)
    if payment.rejected_at is None:
        if not payment.is_rejectable_by(actor):
            raise PaymentNotRejectableError
        payment.rejected_at = timezone.now()
        _post_payment(payment, actor)
    return actor
