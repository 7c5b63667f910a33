"""An operator's decision on a refund above the purchase's price."""

from django.db.transaction import atomic

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.errors import InvalidStateError
from curlew.ledger.journal import build_system_posting, post_entry
from curlew.ledger.models import Account, TransactionKind
from curlew.ledger.selectors import get_wallet
from curlew.ledger.services import create_transaction, post_transaction
from curlew.purchases.models import ExcessRefund, ExcessRefundState, PurchaseCredit
from curlew.purchases.notifications import notify_refund
from curlew.purchases.records import get_merchant_details
from curlew.users.guards import lock_user


def _close_excess_refund(excess_refund: ExcessRefund, state: ExcessRefundState) -> None:
    lock_user(excess_refund.purchase.user_id)
    open_refunds = ExcessRefund.objects.filter(id=excess_refund.id, state=ExcessRefundState.OPEN)
    if open_refunds.update(state=state) == 0:
        raise InvalidStateError


@atomic
def credit_excess_refund(*, excess_refund: ExcessRefund) -> None:
    _close_excess_refund(excess_refund, ExcessRefundState.CREDITED)
    purchase = excess_refund.purchase
    transaction = create_transaction(
        wallet=get_wallet(user_id=purchase.user_id, currency=HOME_CURRENCY),
        kind=TransactionKind.REFUND,
        amount=excess_refund.amount_aud,
        **get_merchant_details(purchase),
    )
    PurchaseCredit.objects.create(purchase=purchase, transaction=transaction)
    post_transaction(transaction, counter_account=Account.SUSPENSE)
    notify_refund([transaction])


@atomic
def mark_excess_refund_returned(*, excess_refund: ExcessRefund) -> None:
    """Record that the issuer has sent the money back to the merchant."""
    _close_excess_refund(excess_refund, ExcessRefundState.RETURNED)
    post_entry(
        [
            build_system_posting(Account.SUSPENSE, -excess_refund.amount_aud, HOME_CURRENCY),
            build_system_posting(Account.CARD_SETTLEMENT, excess_refund.amount_aud, HOME_CURRENCY),
        ]
    )
