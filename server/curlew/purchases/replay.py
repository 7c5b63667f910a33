"""Replays a purchase's events as they occurred, so that their delivery order does not matter."""

from collections.abc import Sequence
from copy import copy
from decimal import ROUND_HALF_UP, Decimal

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import get_minor_unit
from curlew.purchases.amounts import CardAmount, get_iso_minor_unit, sum_amounts
from curlew.purchases.models import CHARGE_TYPES, HOLD_TYPES, REQUEST_TYPES, EventType, IssuerEvent
from curlew.purchases.totals import PurchaseTotals

# Keeps a conversion at an implausible rate within the amount columns.
MAX_LOCAL_AMOUNT = Decimal(10) ** 12


def list_effective_events(events: Sequence[IssuerEvent]) -> list[IssuerEvent]:
    """Return `events` in replay order, without declines and the requests that were declined."""
    voided_refs = {event.request_ref for event in events}
    effective_events = [
        event
        for event in events
        if event.is_approved
        and event.type != EventType.DECLINE
        and not (event.type in REQUEST_TYPES and event.issuer_ref in voided_refs)
    ]
    return sorted(
        effective_events,
        key=lambda event: (event.occurred_at, EventType.values.index(event.type), event.issuer_ref),
    )


def _choose_currency(events: Sequence[IssuerEvent]) -> str:
    """Return the currency of the captures and of the holds that no final capture has ended.

    If those differ, return AUD, in which every event has an exact amount.
    """
    priced_events = [event for event in events if event.amount]
    hold_currencies: set[str] = set()
    capture_currencies: set[str] = set()
    for event in priced_events:
        if event.type in HOLD_TYPES:
            hold_currencies.add(event.local_currency)
        elif event.type in CHARGE_TYPES:
            capture_currencies.add(event.local_currency)
        if event.type == EventType.CAPTURE and event.is_final:
            hold_currencies.clear()

    charge_currencies = hold_currencies | capture_currencies
    currencies = charge_currencies or {event.local_currency for event in priced_events}
    return currencies.pop() if len(currencies) == 1 else HOME_CURRENCY


def convert_event_amount(
    event: IssuerEvent, events: Sequence[IssuerEvent], local_currency: str
) -> CardAmount:
    """Return the amount of `event` in `local_currency`.

    An event in another currency, such as an AUD refund of a EUR purchase, converts through its
    billing amount at the average rate of the charges among the effective `events`.
    """
    if event.local_currency == local_currency:
        return event.amount
    if local_currency == HOME_CURRENCY:
        return CardAmount(event.billing_amount, event.billing_amount)
    charges = sum_amounts(
        other.amount
        for other in events
        if other.type in CHARGE_TYPES and other.local_currency == local_currency
    )
    charges_aud = max(charges.aud, get_minor_unit(HOME_CURRENCY))
    local = min(event.billing_amount * charges.local / charges_aud, MAX_LOCAL_AMOUNT)
    rounded_local = local.quantize(get_iso_minor_unit(local_currency), ROUND_HALF_UP)
    return CardAmount(rounded_local, event.billing_amount)


def replay_events(events: Sequence[IssuerEvent]) -> list[PurchaseTotals]:
    """Return the empty totals, and then the totals after each of the effective `events`."""
    totals = PurchaseTotals(_choose_currency(events))
    history = [copy(totals)]
    for event in events:
        totals.apply_event(event, convert_event_amount(event, events, totals.local_currency))
        history.append(copy(totals))
    return history


def compute_totals(events: Sequence[IssuerEvent]) -> PurchaseTotals:
    """Return the totals of all recorded `events` of one `authorization_ref`."""
    return replay_events(list_effective_events(events))[-1]
