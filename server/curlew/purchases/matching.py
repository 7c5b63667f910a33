"""Matches refunds that name no purchase to one, by merchant, currency and amount.

A match reads only the events that occurred before the refund, and is repeated when one of those
arrives late, so the order of delivery does not matter.
"""

from collections import defaultdict
from datetime import datetime
from decimal import Decimal
from typing import NamedTuple

from django.db.models import Q, QuerySet, Sum
from django.utils import timezone

from curlew.core.money import ZERO
from curlew.purchases.events import MATCHED_TYPES, get_sort_key, list_charges, list_effective_events
from curlew.purchases.models import (
    EventType,
    ExcessRefund,
    ExcessRefundState,
    IssuerEvent,
    Purchase,
    PurchaseCredit,
)
from curlew.purchases.records import PurchaseRecords
from curlew.purchases.replay import compute_totals
from curlew.purchases.selectors import list_issuer_events
from curlew.purchases.totals import PurchaseTotals

DAILY_UNMATCHED_REFUND_ALLOWANCE_AUD = Decimal(500)


class Match(NamedTuple):
    """A reference that can take an event. The greatest Match is the best."""

    is_announced: bool
    is_captured: bool
    is_exact_amount: bool
    # Otherwise the dispute would credit what the refund has credited to an equal purchase.
    is_disputed: bool
    started_at: datetime
    authorization_ref: str


def _has_charges(event: IssuerEvent, authorization_ref: str) -> bool:
    events = list_issuer_events(user_id=event.user_id, authorization_ref=authorization_ref)
    return bool(list_charges(list_effective_events(events)))


def _list_merchant_histories(event: IssuerEvent) -> list[list[IssuerEvent]]:
    """Return the effective events before `event` of each reference at its merchant."""
    user_events = IssuerEvent.objects.filter(user_id=event.user_id)
    refs = user_events.filter(merchant_key=event.merchant_key).values("authorization_ref")
    events_by_ref = defaultdict(list)
    for other in user_events.filter(authorization_ref__in=refs):
        events_by_ref[other.authorization_ref].append(other)

    sort_key = get_sort_key(event)
    histories = [
        [other for other in list_effective_events(events) if get_sort_key(other) < sort_key]
        for events in events_by_ref.values()
    ]
    return [history for history in histories if history]


def _compute_max_amount(event: IssuerEvent, totals: PurchaseTotals) -> Decimal:
    """Return the largest local amount of an event like `event` that `totals` can take."""
    if totals.local_currency != event.local_currency:
        return ZERO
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
        case EventType.CAPTURE_REVERSAL:
            return unrefunded_local
    raise ValueError(f"event.type {event.type} is not in MATCHED_TYPES")


def _find_best_match(event: IssuerEvent) -> str | None:
    disputed_refs = Purchase.objects.filter(
        user_id=event.user_id, disputed_at__lte=event.created_at
    ).values_list("authorization_ref", flat=True)
    matches = []
    for history in _list_merchant_histories(event):
        totals, ref = compute_totals(history), history[0].authorization_ref
        max_amount = _compute_max_amount(event, totals)
        if max_amount > 0 and event.local_amount <= max_amount:
            match = Match(
                is_announced=event.local_amount == totals.announced.local,
                is_captured=event.local_amount <= totals.captured.local - totals.refunded.local,
                is_exact_amount=event.local_amount == max_amount,
                is_disputed=ref in disputed_refs,
                started_at=history[0].occurred_at,
                authorization_ref=ref,
            )
            matches.append(match)
    return max(matches).authorization_ref if matches else None


def _choose_authorization_ref(event: IssuerEvent) -> str:
    if _has_charges(event, event.sent_ref):
        return event.sent_ref
    # Events that the issuer sent under one reference stay together.
    siblings = IssuerEvent.objects.filter(
        user_id=event.user_id, sent_ref=event.sent_ref, type__in=MATCHED_TYPES
    )
    first_sibling = min(siblings, key=get_sort_key)
    if first_sibling != event:
        return first_sibling.authorization_ref
    return _find_best_match(event) or event.sent_ref


def _fits_daily_allowance(refund: IssuerEvent) -> bool:
    """Use the day on which `refund` arrived, also if it has lost its match on a later day."""
    arrival_date = timezone.localdate(refund.created_at)
    refunds = IssuerEvent.objects.filter(
        user_id=refund.user_id, is_within_allowance=True, created_at__date=arrival_date
    )
    credited_aud: Decimal = refunds.aggregate(total=Sum("billing_amount", default=ZERO))["total"]
    return credited_aud + refund.billing_amount <= DAILY_UNMATCHED_REFUND_ALLOWANCE_AUD


def _move_unmatched_rows(event: IssuerEvent, previous_ref: str) -> None:
    """If `event` was the last under `previous_ref`, move its rows instead of reversing them."""
    lookups = {"user_id": event.user_id, "authorization_ref": previous_ref}
    if not IssuerEvent.objects.filter(**lookups, type__in=MATCHED_TYPES).exists():
        for model in (PurchaseCredit, ExcessRefund):
            rows = model.objects.filter(**lookups, purchase=None)
            rows.update(authorization_ref=event.authorization_ref)


def filter_dependent_events(records: PurchaseRecords) -> QuerySet[IssuerEvent]:
    """Return the saved events whose match can depend on `records.events`."""
    follows_at_merchant = Q(
        merchant_key__in={event.merchant_key for event in records.events},
        occurred_at__gte=min(event.occurred_at for event in records.events),
    )
    return IssuerEvent.objects.filter(
        follows_at_merchant | Q(sent_ref=records.authorization_ref),
        user_id=records.user_id,
        type__in=MATCHED_TYPES,
    )


def _list_events_to_match(records: PurchaseRecords) -> list[IssuerEvent]:
    # Another purchase must not be credited with a refund that an operator has sent back.
    returns = ExcessRefund.objects.filter(user_id=records.user_id, state=ExcessRefundState.RETURNED)
    events = filter_dependent_events(records).exclude(
        authorization_ref__in=returns.values("authorization_ref")
    )
    return sorted(events, key=get_sort_key)


def match_refunds(records: PurchaseRecords) -> set[str]:
    """Redo the matches that depend on the saved `records.events`; return the changed references."""
    changed_refs = set()
    for event in _list_events_to_match(records):
        previous_ref, was_within_allowance = event.authorization_ref, event.is_within_allowance
        event.authorization_ref = _choose_authorization_ref(event)
        if event.type != EventType.REFUND or _has_charges(event, event.authorization_ref):
            event.is_within_allowance = None
        elif event.is_within_allowance is None:
            event.is_within_allowance = _fits_daily_allowance(event)

        is_moved = event.authorization_ref != previous_ref
        if is_moved or event.is_within_allowance != was_within_allowance:
            event.save(update_fields=["authorization_ref", "is_within_allowance"])
            _move_unmatched_rows(event, previous_ref)
            changed_refs |= {previous_ref, event.authorization_ref}
    return changed_refs
