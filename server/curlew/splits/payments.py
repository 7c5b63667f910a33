from dataclasses import dataclass
from uuid import UUID

from django.db.transaction import atomic
from django.shortcuts import get_object_or_404

from curlew.core.errors import InvalidFieldError
from curlew.ledger.journal import lock_wallets
from curlew.ledger.models import TransactionKind
from curlew.sends.services import Payment, PaymentOrder, lock_sender_and_recipient, pay_user
from curlew.splits.models import ShareState, SplitShare
from curlew.splits.notifications import notify_share_paid
from curlew.splits.services import lock_requested_share, resolve_share
from curlew.swaps.services import Swap, post_capped_swap, redeem_quote
from curlew.users.models import User


@dataclass(frozen=True)
class SharePayment:
    share: SplitShare
    payment: Payment
    # The swap that bought the share's amount, if another wallet paid.
    swap: Swap | None


def _buy_share_amount(payer: User, share: SplitShare, quote_id: UUID) -> Swap:
    split = share.split
    terms = redeem_quote(user=payer, quote_id=quote_id)
    if (terms.to_currency, terms.buy_amount) != (split.currency, share.amount):
        raise InvalidFieldError("quoteId", "That rate doesn't match your share. Refresh it.")
    # The swap and the payment are two entries, so their wallets are locked together first.
    lock_wallets(
        user_ids=[payer.id, split.owner_id], currencies=[terms.from_currency, terms.to_currency]
    )
    return post_capped_swap(user_id=payer.id, terms=terms, reference=split.title)


@atomic
def pay_share(
    *, user: User, share_id: UUID, quote_id: UUID | None, is_stepped_up: bool
) -> SharePayment:
    """Pay a share to its split's owner. With `quote_id`, first swap for exactly its amount."""
    share = get_object_or_404(user.split_shares.select_related("split"), id=share_id)
    payer, owner = lock_sender_and_recipient(sender_id=user.id, recipient_id=share.split.owner_id)
    share = lock_requested_share(share)

    swap = _buy_share_amount(payer, share, quote_id) if quote_id is not None else None
    order = PaymentOrder(
        amount=share.amount,
        currency=share.split.currency,
        reference=share.split.title,
        is_stepped_up=is_stepped_up,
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
    return SharePayment(share=share, payment=payment, swap=swap)
