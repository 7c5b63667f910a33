"""Derives a purchase's totals from its events, so that their order does not matter."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal

from curlew.core.currencies import HOME_CURRENCY, ISO_DECIMAL_PLACES
from curlew.core.money import ZERO, get_minor_unit, round_half_up
from curlew.purchases.models import EventType, IssuerEvent
from curlew.rates.rate_table import RATE_CONTEXT

# Keeps a conversion at an implausible rate within the amount columns.
MAX_LOCAL_AMOUNT = Decimal(10) ** 12


@dataclass(frozen=True, order=True)
class CardAmount:
    """An amount in the merchant's currency, and what the card network bills for it in AUD."""

    local: Decimal
    aud: Decimal

    def __add__(self, other: "CardAmount") -> "CardAmount":
        return CardAmount(self.local + other.local, self.aud + other.aud)

    def __bool__(self) -> bool:
        return bool(self.local or self.aud)

    def deduct_amount(self, other: "CardAmount") -> "CardAmount":
        """Return the difference, with a floor of zero."""
        if other.local >= self.local:
            return ZERO_AMOUNT
        return CardAmount(self.local - other.local, max(self.aud - other.aud, ZERO))

    def compute_share(self, local: Decimal) -> "CardAmount":
        """Return the part that is worth `local` at the same rate, from zero to the whole."""
        if local >= self.local:
            return self
        if local <= 0:
            return ZERO_AMOUNT
        return CardAmount(local, round_half_up(self.aud * local / self.local, HOME_CURRENCY))

    def compute_rate(self, local_currency: str) -> Decimal | None:
        """Return AUD per local unit, or None if nothing is converted."""
        if local_currency == HOME_CURRENCY or self.local == 0:
            return None
        return RATE_CONTEXT.divide(self.aud, self.local)

    def get_wallet_amount(self, wallet_currency: str) -> Decimal:
        """Return this amount for the AUD wallet, or for the wallet of the local currency."""
        if wallet_currency == HOME_CURRENCY:
            return self.aud
        return round_half_up(self.local, wallet_currency)


ZERO_AMOUNT = CardAmount(ZERO, ZERO)


@dataclass(frozen=True)
class PurchaseTotals:
    local_currency: str
    authorized: CardAmount
    reversed: CardAmount
    captured: CardAmount
    refunded: CardAmount
    has_final_capture: bool
    has_expired: bool

    @property
    def outstanding(self) -> CardAmount:
        """The authorized amount that is neither reversed nor captured."""
        local = self.authorized.local - self.reversed.local - self.captured.local
        return self.authorized.compute_share(local)

    @property
    def held(self) -> CardAmount:
        return ZERO_AMOUNT if self.has_final_capture or self.has_expired else self.outstanding

    @property
    def charged(self) -> CardAmount:
        """What the purchase has taken from the user's balances, before refunds."""
        return self.captured + self.held


def convert_event_amount(
    event: IssuerEvent, events: Sequence[IssuerEvent], local_currency: str
) -> CardAmount:
    """Return the amount of `event` in `local_currency`.

    An event in another currency, such as an AUD refund of a EUR purchase, converts through its
    billing amount at the rate of the first of `events` in `local_currency`, which later events
    cannot change.
    """
    if event.local_currency == local_currency:
        return CardAmount(event.local_amount, event.billing_amount)
    reference = min(
        (other for other in events if other.local_currency == local_currency),
        key=lambda other: (other.local_amount == 0, other.created_at),
    )
    reference_aud = max(reference.billing_amount, get_minor_unit(HOME_CURRENCY))
    local = min(event.billing_amount * reference.local_amount / reference_aud, MAX_LOCAL_AMOUNT)
    minor_unit = Decimal(1).scaleb(-ISO_DECIMAL_PLACES[local_currency])
    return CardAmount(local.quantize(minor_unit, ROUND_HALF_UP), event.billing_amount)


def compute_totals(events: Sequence[IssuerEvent], local_currency: str) -> PurchaseTotals:
    """Sum the approved `events` of one purchase in `local_currency`."""
    amounts: dict[str, list[CardAmount]] = defaultdict(list)
    for event in events:
        amounts[event.type].append(convert_event_amount(event, events, local_currency))

    # An authorization that is sent again under a new event id must not be held twice.
    authorization = max(amounts[EventType.AUTHORIZATION], default=ZERO_AMOUNT)
    return PurchaseTotals(
        local_currency=local_currency,
        authorized=sum(amounts[EventType.INCREMENT], authorization),
        reversed=sum(amounts[EventType.REVERSAL], ZERO_AMOUNT),
        captured=sum(amounts[EventType.CAPTURE], ZERO_AMOUNT),
        refunded=sum(amounts[EventType.REFUND], ZERO_AMOUNT),
        has_final_capture=any(
            event.type == EventType.CAPTURE and event.is_final for event in events
        ),
        has_expired=any(event.type == EventType.EXPIRY for event in events),
    )
