from dataclasses import dataclass
from uuid import UUID

from django.db.transaction import atomic
from django.shortcuts import get_object_or_404

from curlew.ledger.models import TransactionKind
from curlew.sends.services import Payment, PaymentOrder, lock_sender_and_recipient, pay_user
from curlew.splits.models import ShareState, SplitShare
from curlew.splits.notifications import notify_share_paid
from curlew.splits.services import lock_requested_share, resolve_share
from curlew.users.models import User


@dataclass(frozen=True)
class SharePayment:
    share: SplitShare
    payment: Payment


@atomic
def pay_share(
    *, user: User, share_id: UUID, quote_id: UUID | None, is_stepped_up: bool
) -> SharePayment:
    """Pay a share to its split's owner."""
    share = get_object_or_404(user.split_shares.select_related("split"), id=share_id)
    payer, owner = lock_sender_and_recipient(sender_id=user.id, recipient_id=share.split.owner_id)
    share = lock_requested_share(share)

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

    share.paid_transaction = payment.debit
    share.received_transaction = payment.credit
    resolve_share(share, ShareState.PAID)
    notify_share_paid(share, payer)
    return SharePayment(share=share, payment=payment)
