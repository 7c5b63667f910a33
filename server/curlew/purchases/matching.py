"""Matches refunds that name no purchase to one, by merchant, currency and amount."""

from collections import defaultdict
from datetime import datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from django.db.models import Sum

from curlew.core.dates import get_start_of_today
from curlew.core.money import ZERO
from curlew.core.search import normalize_search_text
from curlew.ledger.models import Transaction
from curlew.purchases.events import CardEvent
from curlew.purchases.models import (
    MATCHED_TYPES,
    EventType,
    ExcessRefund,
    IssuerEvent,
    Purchase,
    PurchaseCredit,
)
from curlew.purchases.records import PurchaseRecords
from curlew.purchases.replay import compute_totals
from curlew.purchases.totals import PurchaseTotals

DAILY_UNMATCHED_REFUND_ALLOWANCE_AUD = Decimal(500)


class Match(NamedTuple):
    """A reference that can take an event. The greatest Match is the best."""

    is_announced: bool
    is_exact_amount: bool
    # Otherwise the dispute would credit what the refund has credited to an equal purchase.
    is_disputed: bool
    started_at: datetime
    authorization_ref: str


def _is_same_merchant(transaction: Transaction, event: CardEvent) -> bool:
    merchant_name = normalize_search_text(event.merchant.name)
    return normalize_search_text(transaction.merchant_name) == merchant_name


def _list_merchant_purchases(user_id: UUID, event: CardEvent) -> list[Purchase]:
    purchases = Purchase.objects.filter(
        is_declined=False,
        transaction__user_id=user_id,
        transaction__local_currency=event.local_currency,
        transaction__local_amount__gte=event.local_amount,
        transaction__search_text__contains=normalize_search_text(event.merchant.name),
    ).select_related("transaction")
    return [purchase for purchase in purchases if _is_same_merchant(purchase.transaction, event)]


def _list_unmatched_refs(user_id: UUID, event: CardEvent) -> list[str]:
    credits = PurchaseCredit.objects.filter(user_id=user_id, purchase=None)
    return [
        credit.authorization_ref
        for credit in credits.select_related("transaction")
        if _is_same_merchant(credit.transaction, event)
    ]


def _group_events_by_ref(user_id: UUID, refs: list[str]) -> dict[str, list[IssuerEvent]]:
    """Return the events of each of `refs`. The earliest reference and event come first."""
    events_by_ref = defaultdict(list)
    events = IssuerEvent.objects.filter(user_id=user_id, authorization_ref__in=refs)
    for event in events.order_by("occurred_at"):
        events_by_ref[event.authorization_ref].append(event)
    return events_by_ref


def _compute_max_amount(event: CardEvent, totals: PurchaseTotals) -> Decimal:
    """Return the largest local amount of an event like `event` that `totals` can take."""
    unrefunded_local = totals.charged.local - totals.refunded.local
    match event.type:
        case EventType.REFUND:
            return max(unrefunded_local, totals.announced.local)
        case EventType.REFUND_AUTHORIZATION if event.amount:
            return unrefunded_local - totals.announced.local
        case EventType.REFUND_AUTHORIZATION:
            return totals.announced.local
        case EventType.REFUND_REVERSAL:
            return totals.refunded.local
        case _:
            return unrefunded_local


def find_matching_ref(user_id: UUID, event: CardEvent) -> str | None:
    """Return the reference of the purchase, or the unmatched refund, that `event` continues."""
    purchases = _list_merchant_purchases(user_id, event)
    disputed_refs = {purchase.authorization_ref for purchase in purchases if purchase.is_disputed}
    refs = [purchase.authorization_ref for purchase in purchases]
    refs += _list_unmatched_refs(user_id, event)

    matches = []
    for ref, events in _group_events_by_ref(user_id, refs).items():
        totals, started_at = compute_totals(events), events[0].occurred_at
        max_amount = _compute_max_amount(event, totals)
        is_fitting = max_amount > 0 and event.local_amount <= max_amount
        is_same_currency = totals.local_currency == event.local_currency
        if is_fitting and is_same_currency and started_at <= event.listed_at:
            matches.append(
                Match(
                    is_announced=totals.announced.local == event.local_amount,
                    is_exact_amount=max_amount == event.local_amount,
                    is_disputed=ref in disputed_refs,
                    started_at=started_at,
                    authorization_ref=ref,
                )
            )
    return max(matches).authorization_ref if matches else None


def is_within_daily_allowance(user_id: UUID, refund_aud: Decimal) -> bool:
    """Return whether an unmatched refund of `refund_aud` is credited without an operator."""
    refunds = IssuerEvent.objects.filter(
        user_id=user_id, is_within_allowance=True, created_at__gte=get_start_of_today()
    )
    credited_aud: Decimal = refunds.aggregate(total=Sum("billing_amount", default=ZERO))["total"]
    return credited_aud + refund_aud <= DAILY_UNMATCHED_REFUND_ALLOWANCE_AUD


def _move_events(events: list[IssuerEvent], records: PurchaseRecords) -> None:
    for event in events:
        sent_ref = event.original_ref or event.authorization_ref
        event.authorization_ref = records.authorization_ref
        event.original_ref = "" if sent_ref == records.authorization_ref else sent_ref
        event.is_within_allowance = False
        event.save()
    records.events += events


def restore_named_refunds(records: PurchaseRecords) -> set[str]:
    """Take back the events that named this purchase before it arrived and matched another.

    Return the references that they leave.
    """
    events = list(
        IssuerEvent.objects.filter(user_id=records.user_id, original_ref=records.authorization_ref)
    )
    previous_refs = {event.authorization_ref for event in events}
    _move_events(events, records)
    return previous_refs


def apply_prior_refunds(records: PurchaseRecords, charge_event: CardEvent) -> None:
    """Move to `records` the unmatched refunds that occurred after it but were delivered first."""
    user_id = records.user_id
    started_at = min(event.occurred_at for event in records.events)
    refs = _list_unmatched_refs(user_id, charge_event)
    for ref, events in _group_events_by_ref(user_id, refs).items():
        totals, refund = compute_totals(records.events), compute_totals(events)
        refund_local = refund.refunded.local + refund.announced.local
        if (
            ref != records.authorization_ref
            and refund.local_currency == totals.local_currency
            and 0 < refund_local <= totals.charged.local - totals.refunded.local
            and started_at <= events[0].occurred_at
        ):
            _move_events([event for event in events if event.type in MATCHED_TYPES], records)
            for model in (PurchaseCredit, ExcessRefund):
                rows = model.objects.filter(user_id=user_id, authorization_ref=ref)
                rows.update(authorization_ref=records.authorization_ref)
