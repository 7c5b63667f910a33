"""The operators' queue of refunds that are not credited automatically."""

from collections.abc import Sequence
from decimal import Decimal

from django.utils import timezone

from curlew.core.currencies import HOME_CURRENCY
from curlew.ledger.models import Account
from curlew.ledger.services import post_system_transfer
from curlew.purchases.amounts import ZERO_AMOUNT, CardAmount, sum_amounts
from curlew.purchases.models import EventType, ExcessRefund, ExcessRefundState, IssuerEvent
from curlew.purchases.records import PurchaseRecords


def post_from_settlement(account: Account, amount: Decimal, currency: str) -> None:
    post_system_transfer(amount, currency, source=Account.CARD_SETTLEMENT, destination=account)


def sum_excess_refunds(refunds: Sequence[ExcessRefund], state: ExcessRefundState) -> CardAmount:
    return sum_amounts(refund.amount for refund in refunds if refund.state == state)


def sum_unreported_returns(
    refunds: Sequence[ExcessRefund], events: Sequence[IssuerEvent]
) -> CardAmount:
    """Return what operators have sent back that no later `refund_reversal` has reported."""
    return_times = [
        refund.closed_at
        for refund in refunds
        if refund.state == ExcessRefundState.RETURNED and refund.closed_at
    ]
    if not return_times:
        return ZERO_AMOUNT
    returned = sum_excess_refunds(refunds, ExcessRefundState.RETURNED)
    reported = sum_amounts(
        event.amount
        for event in events
        if event.type == EventType.REFUND_REVERSAL and event.created_at >= min(return_times)
    )
    return returned - reported.limit_amount(returned)


def close_excess_refund(refund: ExcessRefund, state: ExcessRefundState) -> None:
    refund.state = state
    refund.closed_at = timezone.now()
    refund.save(update_fields=["state", "closed_at"])
    post_from_settlement(Account.SUSPENSE, -refund.amount_aud, HOME_CURRENCY)


def set_open_excess(
    records: PurchaseRecords, refunds: Sequence[ExcessRefund], excess: CardAmount
) -> None:
    """Make `excess` the amount that waits for an operator.

    Another amount gets another record, so that an operator decides only the amount that they saw.
    """
    if excess.aud == sum_excess_refunds(refunds, ExcessRefundState.OPEN).aud:
        return
    for refund in refunds:
        if refund.state == ExcessRefundState.OPEN:
            close_excess_refund(refund, ExcessRefundState.SUPERSEDED)
    if excess.aud > 0:
        ExcessRefund.objects.create(
            **records.lookups,
            purchase=records.purchase,
            local_amount=excess.local,
            amount_aud=excess.aud,
        )
        post_from_settlement(Account.SUSPENSE, excess.aud, HOME_CURRENCY)
