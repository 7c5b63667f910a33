"""Changes to a purchase that no issuer event causes. Each runs under its user's lock."""

from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from django.db.transaction import atomic
from django.utils import timezone

from curlew.core.errors import InvalidStateError
from curlew.core.money import ZERO
from curlew.ledger.models import Transaction
from curlew.purchases.credits import post_dispute_credits
from curlew.purchases.excess_refunds import close_excess_refund
from curlew.purchases.matching import match_refunds
from curlew.purchases.models import (
    HOLD_TIMEOUT_PREFIX,
    EventType,
    ExcessRefund,
    ExcessRefundState,
    IssuerEvent,
    Purchase,
)
from curlew.purchases.records import PurchaseRecords, lock_records
from curlew.purchases.replay import compute_totals
from curlew.purchases.updates import update_purchase, update_references
from curlew.users.guards import lock_user


def _lock_user_records(user_id: UUID, authorization_ref: str) -> PurchaseRecords:
    lock_user(user_id)
    return lock_records(user_id, authorization_ref)


def _record_expiry(records: PurchaseRecords, purchase: Purchase) -> None:
    expiry = IssuerEvent.objects.create(
        **records.lookups,
        issuer_ref=f"{HOLD_TIMEOUT_PREFIX}{purchase.id}:{len(records.events)}",
        card_id=purchase.card_id,
        type=EventType.EXPIRY,
        # Dated now, it would also free a request that has occurred and not yet arrived.
        occurred_at=max(event.occurred_at for event in records.events) + timedelta.resolution,
        local_amount=ZERO,
        local_currency=purchase.transaction.local_currency,
        billing_amount=ZERO,
    )
    records.events.append(expiry)
    update_purchase(records)


@atomic
def release_expired_hold(*, purchase: Purchase) -> None:
    """Record the expiry that the issuer never sent, if the hold is still overdue."""
    records = _lock_user_records(purchase.user_id, purchase.authorization_ref)
    release_at = records.purchase.hold_release_at if records.purchase else None
    if release_at is not None and release_at <= timezone.now():
        _record_expiry(records, purchase)


@atomic
def release_hold(*, purchase: Purchase) -> None:
    """Release the hold before its expiry. A later capture is still debited."""
    _record_expiry(_lock_user_records(purchase.user_id, purchase.authorization_ref), purchase)


def lock_purchase(purchase: Purchase) -> Purchase:
    """Lock and reload `purchase`, with every refund that matches it applied."""
    records = _lock_user_records(purchase.user_id, purchase.authorization_ref)
    update_references(purchase.user_id, match_refunds(records))
    return Purchase.objects.select_related("transaction").get(id=purchase.id)


def record_dispute_state(*, purchase: Purchase, state: str) -> None:
    """Store the `state` of the locked purchase's latest dispute."""
    purchase.dispute_state = state
    purchase.disputed_at = purchase.disputed_at or timezone.now()
    purchase.save(update_fields=["dispute_state", "disputed_at"])


def add_rejected_amount(*, purchase: Purchase, local_amount: Decimal) -> None:
    """A negative `local_amount` overturns a rejection."""
    purchase.rejected_local_amount = max(purchase.rejected_local_amount + local_amount, ZERO)
    purchase.limit_rejected_amount()
    purchase.save(update_fields=["rejected_local_amount"])


def credit_disputed_purchase(*, purchase: Purchase, local_amount: Decimal) -> list[Transaction]:
    """Credit up to `local_amount` of the locked `purchase`, and return the new history rows."""
    records = lock_records(purchase.user_id, purchase.authorization_ref)
    credits = post_dispute_credits(records, purchase, compute_totals(records.events), local_amount)
    update_purchase(records)
    purchase.refresh_from_db()
    return [credit.transaction for credit in credits]


@atomic
def decide_excess_refund(*, excess_refund: ExcessRefund, state: ExcessRefundState) -> None:
    """Credit `excess_refund` to the AUD wallet, or record that it went back to the merchant."""
    records = _lock_user_records(excess_refund.user_id, excess_refund.authorization_ref)
    open_refunds = ExcessRefund.objects.filter(**records.lookups, state=ExcessRefundState.OPEN)
    if not open_refunds.contains(excess_refund):
        raise InvalidStateError
    close_excess_refund(excess_refund, state)
    update_purchase(records)
