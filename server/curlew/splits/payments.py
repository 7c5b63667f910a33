"""A participant's payment of their share, and the owner's repayment when that share falls."""

from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.db.transaction import atomic
from django.shortcuts import get_object_or_404

from curlew.ledger.models import TransactionKind
from curlew.notifications.models import Resource
from curlew.notifications.services import publish_account_change
from curlew.sends.errors import RecipientUnavailableError
from curlew.sends.services import (
    Payment,
    PaymentOrder,
    lock_sender_and_recipient,
    pay_user,
    publish_payment,
)
from curlew.splits.errors import NoRepaymentDueError, ShareAmountChangedError
from curlew.splits.models import ShareState, SplitShare
from curlew.splits.notifications import (
    notify_share_marked_repaid,
    notify_share_paid,
    publish_split_change,
)
from curlew.splits.selectors import get_owned_share
from curlew.splits.services import lock_share, resolve_share
from curlew.users.models import User


@dataclass(frozen=True)
class SharePayment:
    share: SplitShare
    payment: Payment


def _require_expected_amount(amount: Decimal, expected_amount: Decimal | None) -> None:
    if expected_amount not in (None, amount):
        raise ShareAmountChangedError


@atomic
def pay_share(
    *,
    user: User,
    share_id: UUID,
    quote_id: UUID | None,
    is_stepped_up: bool,
    expected_amount: Decimal | None = None,
) -> SharePayment:
    """Pay a share to its split's owner."""
    share = get_object_or_404(user.split_shares.select_related("split"), id=share_id)
    payer, owner = lock_sender_and_recipient(sender_id=user.id, recipient_id=share.split.owner_id)
    share = lock_share(share, ShareState.REQUESTED)
    _require_expected_amount(share.amount, expected_amount)

    order = PaymentOrder(
        amount=share.amount,
        currency=share.split.currency,
        reference=share.split.title,
        is_stepped_up=is_stepped_up,
        quote_id=quote_id,
    )
    payment = pay_user(
        sender=payer,
        recipient=owner,
        order=order,
        debit_kind=TransactionKind.SPLIT_PAYMENT,
        credit_kind=TransactionKind.SPLIT_PAYMENT,
    )

    if (purchase := share.split.source_transaction) is not None:
        payment.debit.merchant_category = purchase.merchant_category
        payment.debit.save(update_fields=["merchant_category"])
    share.paid_transaction = payment.debit
    share.received_transaction = payment.credit
    resolve_share(share, ShareState.PAID)
    publish_account_change(user_id=payer.id, resources=[Resource.LEDGER, Resource.PAYEES])
    publish_account_change(user_id=owner.id, resources=[Resource.LEDGER])
    notify_share_paid(share, payer)
    return SharePayment(share=share, payment=payment)


def _lock_overpaid_share(share: SplitShare) -> SplitShare:
    share = lock_share(share, ShareState.PAID)
    if not share.repayment_due:
        raise NoRepaymentDueError
    return share


def _record_repayment(share: SplitShare) -> None:
    share.repaid_amount += share.repayment_due
    share.save(update_fields=["repaid_amount"])
    publish_split_change(share.split)


@atomic
def repay_share(
    *,
    owner: User,
    share_id: UUID,
    quote_id: UUID | None,
    is_stepped_up: bool,
    expected_amount: Decimal | None = None,
) -> Payment:
    """Send a share's `repayment_due` to its participant."""
    share = get_owned_share(owner=owner, share_id=share_id)
    if share.participant_id is None:
        raise RecipientUnavailableError("They don't have a Curlew account. Pay them another way.")
    sender, recipient = lock_sender_and_recipient(
        sender_id=owner.id, recipient_id=share.participant_id
    )
    share = _lock_overpaid_share(share)
    _require_expected_amount(share.repayment_due, expected_amount)

    order = PaymentOrder(
        amount=share.repayment_due,
        currency=share.split.currency,
        reference=f"Paid back for {share.split.title}",
        is_stepped_up=is_stepped_up,
        quote_id=quote_id,
    )
    payment = pay_user(sender=sender, recipient=recipient, order=order)
    _record_repayment(share)
    publish_payment(payment)
    return payment


@atomic
def mark_share_repaid(*, owner: User, share_id: UUID) -> SplitShare:
    """Record that a share's `repayment_due` was returned outside Curlew."""
    share = _lock_overpaid_share(get_owned_share(owner=owner, share_id=share_id))
    notify_share_marked_repaid(share)
    _record_repayment(share)
    return share
