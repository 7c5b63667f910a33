"""Opens disputes."""

from collections.abc import Sequence
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from django.db.transaction import atomic
from django.shortcuts import get_object_or_404
from django.utils import timezone

from curlew.disputes.amounts import (
    compute_reportable_amount,
    is_disputable,
    validate_partial_amount,
)
from curlew.disputes.errors import AlreadyDisputedError, NoHoldError, NotDisputableError
from curlew.disputes.models import Dispute, DisputeReason, DisputeState
from curlew.loads.low_balance.pauses import pause_top_ups
from curlew.loads.models import PauseReason
from curlew.notifications.models import Resource
from curlew.notifications.services import publish_account_change
from curlew.purchases.messages import describe_purchase
from curlew.purchases.models import Purchase
from curlew.purchases.services import record_dispute_state
from curlew.support.models import Attachment, CaseTopic, SupportCase
from curlew.support.services import open_case
from curlew.users.guards import lock_user, require_verified_identity
from curlew.users.models import User

REVIEW_PERIOD = timedelta(days=21)
HOLD_REVIEW_PERIOD = timedelta(days=2)


def compute_first_update_date(reason: str = DisputeReason.UNRECOGNIZED) -> date:
    period = HOLD_REVIEW_PERIOD if reason == DisputeReason.HOLD_NOT_RELEASED else REVIEW_PERIOD
    return timezone.localdate() + period


def _build_dispute(purchase: Purchase, reason: str, amount: Decimal | None = None) -> Dispute:
    """Return an unsaved dispute of `amount`, by default of all that can be reported."""
    currency = purchase.transaction.local_currency
    held_amount = purchase.uncredited_price - purchase.uncredited_captures
    is_hold_release = reason == DisputeReason.HOLD_NOT_RELEASED
    max_amount = held_amount if is_hold_release else compute_reportable_amount(purchase)
    if max_amount == 0:
        raise NoHoldError
    amount = amount or max_amount
    validate_partial_amount(amount, max_amount, currency)

    # An amount that fits in the captures refers to them, so releasing the hold does not lower it.
    is_captured = amount <= max_amount - held_amount
    price = purchase.uncredited_captures if is_captured else purchase.uncredited_price
    undisputed = purchase.charged_amount.prorate_amount(price - amount)
    return Dispute(
        user_id=purchase.user_id,
        purchase=purchase,
        reason=reason,
        amount=amount,
        undisputed_amount=undisputed.local,
        undisputed_amount_aud=undisputed.aud,
        currency=currency,
    )


def _save_disputes(case: SupportCase, disputes: list[Dispute]) -> None:
    case.disputes.add(*disputes, bulk=False)
    for dispute in disputes:
        record_dispute_state(purchase=dispute.purchase, state=DisputeState.OPEN)
    if any(dispute.reason == DisputeReason.UNRECOGNIZED for dispute in disputes):
        pause_top_ups(user_id=case.user_id, reason=PauseReason.FRAUD_REPORT)
    publish_account_change(user_id=case.user_id, resources=[Resource.LEDGER])


@atomic
def open_dispute(
    *,
    user: User,
    transaction_id: UUID,
    reason: str,
    note: str = "",
    amount: Decimal | None = None,
    attachments: Sequence[Attachment] = (),
) -> Dispute:
    """Open a dispute in a new case, whose first message has `note` and `attachments`."""
    require_verified_identity(lock_user(user.id))
    transaction = get_object_or_404(user.transactions, id=transaction_id)
    purchase = Purchase.objects.filter(transaction=transaction).first()
    if purchase is None or not is_disputable(purchase):
        raise AlreadyDisputedError if purchase and purchase.dispute_state else NotDisputableError

    dispute = _build_dispute(purchase, reason, amount)
    dispute.note = note
    case = open_case(
        user=user,
        topic=CaseTopic.DISPUTE,
        subject=describe_purchase(purchase),
        next_update_on=compute_first_update_date(reason),
        text=note,
        attachments=attachments,
    )
    _save_disputes(case, [dispute])
    return dispute


@atomic
def open_fraud_case(*, user: User, subject: str, purchases: Sequence[Purchase]) -> SupportCase:
    """Dispute each of the disputable `purchases` in full, in one case. The caller locks `user`."""
    case = open_case(
        user=user,
        topic=CaseTopic.FRAUD,
        subject=subject,
        next_update_on=compute_first_update_date(),
    )
    disputes = [_build_dispute(purchase, DisputeReason.UNRECOGNIZED) for purchase in purchases]
    _save_disputes(case, disputes)
    return case
