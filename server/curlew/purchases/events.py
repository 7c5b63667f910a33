"""Orders a purchase's issuer events by when they occurred."""

from collections.abc import Iterable, Sequence
from datetime import datetime, timedelta
from decimal import Decimal

from django.utils import timezone

from curlew.purchases.models import EventType, IssuerEvent

# The events that ask for a decision. The others report what has already happened.
REQUEST_TYPES = (
    EventType.AUTHORIZATION,
    EventType.PURCHASE,
    EventType.INCREMENT,
    EventType.BALANCE_INQUIRY,
)
HOLD_TYPES = (EventType.AUTHORIZATION, EventType.INCREMENT, EventType.ADVICE)
CHARGE_TYPES = (*HOLD_TYPES, EventType.PURCHASE, EventType.CAPTURE)
# The events that are matched to a purchase if they do not name one.
MATCHED_TYPES = (
    EventType.CAPTURE_REVERSAL,
    EventType.REFUND_AUTHORIZATION,
    EventType.REFUND,
    EventType.REFUND_REVERSAL,
)
# Among events with the same `occurred_at`, a release precedes a request, so that it frees no
# hold that it may not have seen.
TIE_RANKS = {event_type: rank for rank, event_type in enumerate(EventType.values)}
# The events which show that a purchase's first request has been made.
OPENING_TYPES = (EventType.AUTHORIZATION, EventType.PURCHASE, EventType.ADVICE, EventType.DECLINE)


def infer_occurred_at(event_type: str, recorded_events: Sequence[IssuerEvent]) -> datetime:
    """Return a time that places an undated event after the `recorded_events` of its reference.

    A purchase's first request is placed before them, because they overtook it.
    """
    now, tick = timezone.now(), timedelta.resolution
    # Events with no amount count only on their own, as a card check and its release.
    counted_events = [event for event in recorded_events if event.amount] or recorded_events
    is_opened = any(event.type in OPENING_TYPES for event in counted_events)
    if event_type in OPENING_TYPES and not is_opened:
        return min([now, *(event.occurred_at - tick for event in recorded_events)])
    return max([now, *(event.occurred_at + tick for event in recorded_events)])


def get_sort_key(event: IssuerEvent) -> tuple[datetime, int, Decimal, str]:
    return event.occurred_at, TIE_RANKS[event.type], event.billing_amount, event.issuer_ref


def list_effective_events(events: Sequence[IssuerEvent]) -> list[IssuerEvent]:
    """Return `events` in replay order, without declines and the requests that were declined."""
    voided_refs = {event.request_ref for event in events}
    effective_events = [
        event
        for event in sorted(events, key=get_sort_key)
        if event.is_approved
        and event.type != EventType.DECLINE
        and not (event.type in REQUEST_TYPES and event.issuer_ref in voided_refs)
    ]
    # The first authorization wins every tie, because the other events presuppose it.
    first_authorization = next(
        (
            event
            for event in list_charges(effective_events)
            if event.type == EventType.AUTHORIZATION
        ),
        None,
    )
    return sorted(
        effective_events, key=lambda event: (event.occurred_at, event is not first_authorization)
    )


def list_charges(events: Iterable[IssuerEvent]) -> list[IssuerEvent]:
    """Return those of `events` that hold or debit an amount."""
    return [event for event in events if event.type in CHARGE_TYPES and event.amount]
