"""An incoming issuer event."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal

from django.utils import timezone

from curlew.cards.models import Card
from curlew.core.currencies import HOME_COUNTRY, HOME_CURRENCY
from curlew.core.money import ZERO
from curlew.ledger.models import MerchantCategory
from curlew.purchases.amounts import CardAmount
from curlew.purchases.merchants import Merchant, get_merchant_category, is_cash_mcc
from curlew.purchases.models import EventType, IssuerEvent, PaymentChannel

# The events which show that a purchase's first request has been made.
OPENING_TYPES = (EventType.AUTHORIZATION, EventType.PURCHASE, EventType.ADVICE, EventType.DECLINE)


def is_dcc_payment(local_currency: str, merchant_country: str, payment_channel: str) -> bool:
    # An online shop abroad that lists its prices in AUD converts nothing.
    return (
        local_currency == HOME_CURRENCY
        and merchant_country not in ("", HOME_COUNTRY)
        and payment_channel != PaymentChannel.ONLINE
    )


@dataclass(frozen=True)
class CardEvent:
    id: str
    type: str
    card_ref: str
    authorization_ref: str
    local_amount: Decimal
    local_currency: str
    billing_amount: Decimal
    payment_channel: str
    merchant: Merchant
    is_final: bool = False
    occurred_at: datetime | None = None
    operator_fee: Decimal = ZERO
    allows_partial_approval: bool = False
    token_ref: str = ""
    # On a `decline` only.
    request_id: str = ""
    decline_reason: str = ""

    @property
    def amount(self) -> CardAmount:
        return CardAmount(self.local_amount, self.billing_amount)

    @property
    def is_cash(self) -> bool:
        return self.payment_channel == PaymentChannel.ATM or is_cash_mcc(self.merchant.mcc)

    @property
    def is_dcc(self) -> bool:
        return is_dcc_payment(self.local_currency, self.merchant.country, self.payment_channel)

    @property
    def merchant_category(self) -> MerchantCategory:
        # An ATM in a hotel can carry the hotel's code, and must not earn cash back.
        return MerchantCategory.OTHER if self.is_cash else get_merchant_category(self.merchant.mcc)

    @property
    def listed_at(self) -> datetime:
        """The date of the history rows that this event creates, which is never in the future."""
        now = timezone.now()
        return min(self.occurred_at or now, now)


def _choose_replay_time(event: CardEvent, recorded_events: Sequence[IssuerEvent]) -> datetime:
    """Return `event.occurred_at`, or a time that orders an undated `event` by its arrival.

    A purchase's first request precedes the events that were delivered ahead of it.
    """
    if event.occurred_at is not None:
        return event.occurred_at
    now = timezone.now()
    is_opened = any(other.type in OPENING_TYPES and other.amount for other in recorded_events)
    if event.type in OPENING_TYPES and not is_opened:
        return min([now, *(other.occurred_at - timedelta.resolution for other in recorded_events)])
    return max([now, *(other.occurred_at + timedelta.resolution for other in recorded_events)])


def build_issuer_event(
    event: CardEvent, card: Card, recorded_events: Sequence[IssuerEvent]
) -> IssuerEvent:
    """Return the unsaved record of `event`. `recorded_events` have its `authorization_ref`."""
    return IssuerEvent(
        issuer_ref=event.id,
        user_id=card.user_id,
        card=card,
        authorization_ref=event.authorization_ref,
        type=event.type,
        occurred_at=_choose_replay_time(event, recorded_events),
        local_amount=event.local_amount,
        local_currency=event.local_currency,
        billing_amount=event.billing_amount,
        operator_fee=min(event.operator_fee, event.local_amount),
        is_final=event.is_final,
        token_ref=event.token_ref,
        request_ref=event.request_id,
        issuer_decline_reason=event.decline_reason,
    )
