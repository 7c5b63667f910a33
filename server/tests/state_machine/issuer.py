"""The card issuer's own record of the events that it sent. It computes no balance or hold."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from decimal import ROUND_HALF_UP, Decimal

from tests.state_machine.amounts import (
    CENT,
    ROUNDING_TOLERANCE_AUD,
    WALLET_UNITS,
    ZERO,
    Amounts,
    Rates,
)

SPENDING_REQUEST_TYPES = ("authorization", "increment", "purchase")
DECLINABLE_TYPES = (*SPENDING_REQUEST_TYPES, "balance_inquiry")
HOLD_TYPES = ("authorization", "increment", "advice")
CAPTURE_TYPES = ("capture", "purchase")
DEBIT_TYPES = (*CAPTURE_TYPES, "refund_reversal")
CREDIT_TYPES = ("refund", "capture_reversal")


@dataclass(frozen=True)
class Merchant:
    name: str
    country: str
    mcc: str
    currency: str
    price_unit: Decimal = CENT
    channel: str = "in_store"


@dataclass(frozen=True)
class CardEvent:
    id: str
    type: str
    reference: str | None
    local_amount: Decimal
    local_currency: str
    billing_amount: Decimal
    # Sent as `occurredAt` if `is_dated`. Otherwise it is the time of arrival.
    occurred_at: datetime
    is_dated: bool
    is_final: bool
    allows_partial_approval: bool
    # The request that a `decline` voids.
    request_id: str | None

    def __str__(self) -> str:
        fields = vars(self).items()
        return " ".join(
            name if value is True else str(value) for name, value in fields if value is not False
        )


@dataclass(frozen=True)
class EventTemplate:
    """A card event, relative to its PurchaseLog and to the time of its arrival."""

    type: str
    price_percent: int = 100
    # 1 or 2 for the reference of the log's first or second purchase, and None for no reference.
    purchase_number: int | None = 1
    # None omits `occurredAt`.
    delay_seconds: float | None = 0
    is_final: bool = True
    allows_partial_approval: bool = False
    # A `decline` voids the log's next request if this is set, and otherwise its latest.
    voids_next_request: bool = False
    # The merchant prices the event in AUD instead of its own currency.
    is_in_aud: bool = False
    # The network's rate for a currency that has no wallet, relative to the reference rate.
    billing_percent: int = 100


def sum_local_amounts(events: Iterable[CardEvent], *types: str) -> Decimal:
    return sum((event.local_amount for event in events if event.type in types), ZERO)


def sum_billing_amounts(events: Iterable[CardEvent], *types: str) -> Decimal:
    return sum((event.billing_amount for event in events if event.type in types), ZERO)


def _compute_rate_deviation(event: CardEvent, rates: Rates) -> Decimal:
    """Return the fraction by which the value of `event` at `rates` differs from what it billed."""
    difference_aud = event.local_amount / rates[event.local_currency] - event.billing_amount
    return difference_aud / event.billing_amount if abs(difference_aud) > CENT else ZERO


@dataclass
class PurchaseLog:
    """One user's events at one merchant: a purchase, and sometimes a second at the same price.

    No other log of the user has this merchant's name, so the name identifies its history rows.
    """

    id: str
    merchant: Merchant
    price: Decimal
    event_count: int = 0
    request_count: int = 0
    last_arrived_at: datetime | None = None
    # In the order of arrival. A partial approval has its approved amounts.
    approved_events: list[CardEvent] = field(default_factory=list)
    # What operators' decisions added to the wallets.
    excess_credits: Amounts = field(default_factory=dict)
    dispute_credits: Amounts = field(default_factory=dict)

    def is_voided(self, event: CardEvent) -> bool:
        return any(other.request_id == event.id for other in self.approved_events)

    def list_events(self) -> list[CardEvent]:
        """Return the approved events that no `decline` voids."""
        return [event for event in self.approved_events if not self.is_voided(event)]

    def list_linked_events(self, reference: str | None) -> list[CardEvent]:
        return [event for event in self.list_events() if reference and event.reference == reference]

    def has_one_purchase(self) -> bool:
        references = {event.reference for event in self.approved_events}
        return len(references) == 1 and None not in references

    def is_overtaken(self, request: CardEvent) -> bool:
        """Return whether an event that follows `request` in its purchase arrived before it."""
        others = [event for event in self.list_linked_events(request.reference) if event != request]
        opening_types = ("authorization", "purchase")
        is_first = request.type in opening_types and not sum_local_amounts(others, *opening_types)
        if is_first and not request.is_dated:
            # The contract applies the events that arrive before their authorization to it.
            return bool(others)
        return any(event.occurred_at >= request.occurred_at for event in others)

    def list_unmatched_credits(self) -> list[CardEvent]:
        """Return the credits for which the server may have found no purchase."""
        credits = [event for event in self.list_events() if event.type in CREDIT_TYPES]
        return [credit for credit in credits if not self._has_purchase(credit)]

    def compute_tolerance_aud(self, rates: Rates) -> Decimal:
        """Return how far rounding and rate changes can move the AUD value of these events."""
        types = (*HOLD_TYPES, *DEBIT_TYPES, *CREDIT_TYPES, "reversal")
        events = [event for event in self.approved_events if event.type in types]
        # Any amount can be converted at the rate of any event, or at the current one.
        deviations = [ZERO, *(_compute_rate_deviation(event, rates) for event in events)]
        rate_tolerance_aud = (max(deviations) - min(deviations)) * sum_billing_amounts(
            events, *types
        )
        return rate_tolerance_aud + len(events) * ROUNDING_TOLERANCE_AUD

    def _has_purchase(self, credit: CardEvent) -> bool:
        """Return whether `credit` names a purchase, or an earlier one must still cover it."""
        linked_events = self.list_linked_events(credit.reference)
        if sum_local_amounts(linked_events, *HOLD_TYPES, *CAPTURE_TYPES) > 0:
            return True
        events = [event for event in self.list_events() if event.occurred_at <= credit.occurred_at]
        # An announcement counts, because `credit` can settle it instead of a later purchase.
        types = (*CREDIT_TYPES, "reversal", "refund_authorization")
        returned_amount = sum_local_amounts(events, *types)
        has_one_currency = len({event.local_currency for event in self.approved_events}) == 1
        return has_one_currency and any(
            event.type in CAPTURE_TYPES
            and event.occurred_at < credit.occurred_at
            and event.local_amount >= returned_amount
            for event in events
        )


def build_event(log: PurchaseLog, template: EventTemplate, rates: Rates) -> CardEvent:
    """Return the next event of `log`. Request ids are sequential, so a `decline` can name any."""
    log.event_count += 1
    event_id = f"{log.id}_event_{log.event_count}"
    if template.type in SPENDING_REQUEST_TYPES:
        log.request_count += 1
        event_id = f"{log.id}_request_{log.request_count}"
    voided_request_id = f"{log.id}_request_{log.request_count + template.voids_next_request}"

    merchant = log.merchant
    local_amount = (log.price * template.price_percent / 100).quantize(merchant.price_unit)
    billing_percent = 100 if merchant.currency in WALLET_UNITS else template.billing_percent
    billing_amount = local_amount / rates[merchant.currency] * billing_percent / 100
    billing_amount = billing_amount.quantize(CENT, ROUND_HALF_UP)
    return CardEvent(
        id=event_id,
        type=template.type,
        reference=template.purchase_number and f"{log.id}_auth_{template.purchase_number}",
        local_amount=billing_amount if template.is_in_aud else local_amount,
        local_currency="AUD" if template.is_in_aud else merchant.currency,
        billing_amount=billing_amount,
        occurred_at=datetime.now(UTC) - timedelta(seconds=template.delay_seconds or 0),
        is_dated=template.delay_seconds is not None,
        is_final=template.is_final,
        allows_partial_approval=template.allows_partial_approval,
        request_id=voided_request_id if template.type == "decline" else None,
    )
