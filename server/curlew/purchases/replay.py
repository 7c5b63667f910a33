"""Replays a purchase's events as they occurred, so that their delivery order does not matter."""

from collections import defaultdict
from collections.abc import Sequence
from copy import copy
from decimal import Decimal

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import get_minor_unit
from curlew.ledger.purchase_prices import round_local_price
from curlew.purchases.amounts import CardAmount, sum_amounts
from curlew.purchases.events import HOLD_TYPES, MATCHED_TYPES, list_charges, list_effective_events
from curlew.purchases.models import EventType, IssuerEvent
from curlew.purchases.totals import PurchaseTotals

# Keeps a conversion at an implausible rate within the amount columns.
MAX_LOCAL_AMOUNT = Decimal(10) ** 12
# A currency with less of the billed total has too coarse a rate to convert the rest.
MIN_CURRENCY_FRACTION = Decimal("0.1")


def _list_current_charges(events: Sequence[IssuerEvent]) -> list[IssuerEvent]:
    """Return the captures, and the holds that no final capture has replaced."""
    charges: list[IssuerEvent] = []
    for event in list_charges(events):
        if event.type == EventType.CAPTURE and event.is_final:
            charges = [charge for charge in charges if charge.type not in HOLD_TYPES]
        charges.append(event)
    return charges


def _list_credits(events: Sequence[IssuerEvent]) -> list[IssuerEvent]:
    return [event for event in events if event.type in MATCHED_TYPES]


def _choose_local_currency(events: Sequence[IssuerEvent]) -> str:
    """Return the foreign currency in which most is charged, else AUD."""
    billed_aud: dict[str, Decimal] = defaultdict(Decimal)
    for event in _list_current_charges(events) or _list_credits(events):
        billed_aud[event.local_currency] += event.billing_amount
    min_aud = MIN_CURRENCY_FRACTION * sum(billed_aud.values())
    candidates = [
        (amount_aud, currency)
        for currency, amount_aud in billed_aud.items()
        if currency != HOME_CURRENCY and amount_aud >= min_aud
    ]
    return max(candidates)[1] if candidates else HOME_CURRENCY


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
        for other in list_charges(events) or _list_credits(events)
        if other.local_currency == local_currency
    )
    charges_aud = max(charges.aud, get_minor_unit(HOME_CURRENCY))
    local = min(event.billing_amount * charges.local / charges_aud, MAX_LOCAL_AMOUNT)
    return CardAmount(round_local_price(local, local_currency), event.billing_amount)


def replay_events(events: Sequence[IssuerEvent]) -> list[PurchaseTotals]:
    """Return the empty totals, and then the totals after each of the effective `events`."""
    totals = PurchaseTotals(_choose_local_currency(events))
    history = [copy(totals)]
    for event in events:
        totals.apply_event(event, convert_event_amount(event, events, totals.local_currency))
        history.append(copy(totals))
    return history


def compute_totals(events: Sequence[IssuerEvent]) -> PurchaseTotals:
    """Return the totals of all recorded `events` of one `authorization_ref`."""
    return replay_events(list_effective_events(events))[-1]
