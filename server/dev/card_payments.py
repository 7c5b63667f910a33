"""Simulates a merchant's payment, as the issuer events of one authorization reference."""

import uuid
from dataclasses import dataclass, field
from decimal import Decimal
from typing import Any

from rest_framework.status import is_success

from curlew.cards.models import Card
from curlew.core.currencies import HOME_CURRENCY
from curlew.core.errors import ApiError
from curlew.core.money import round_half_up
from curlew.purchases.models import EventType, Purchase
from curlew.rates.rate_table import get_indicative_rates
from dev.card_events import CARD_EVENTS_PATH, build_card_event, deliver_issuer_webhook
from dev.merchants import Merchant


class PaymentDeclinedError(ApiError):
    def __init__(self, reason: str) -> None:
        super().__init__(f"Declined: {reason.replace('_', ' ')}.")


def call_issuer_webhook(path: str, body: dict[str, Any]) -> Any:
    """Return the body of the webhook's response, or raise its error as an ApiError."""
    response = deliver_issuer_webhook(path, body)
    if not is_success(response.status_code):
        raise ApiError(response.data["message"])
    return response.data


def compute_billing_amount(amount: Decimal, currency: str) -> Decimal:
    """Return `amount` in AUD, with the reference rate as the card network's rate."""
    units_per_aud = get_indicative_rates([currency]).units_per_aud[currency]
    return round_half_up(amount / units_per_aud, HOME_CURRENCY)


@dataclass(frozen=True)
class CardPayment:
    card: Card
    merchant: Merchant
    # Empty for events that name no purchase.
    authorization_ref: str = field(default_factory=lambda: f"auth_{uuid.uuid4().hex}")

    @classmethod
    def from_purchase(cls, purchase: Purchase) -> "CardPayment":
        merchant = Merchant(
            name=purchase.transaction.merchant_name,
            city=purchase.transaction.merchant_city,
            country=purchase.transaction.merchant_country,
            mcc=purchase.mcc,
            currency=purchase.transaction.local_currency,
            payment_channel=purchase.payment_channel,
        )
        return cls(purchase.card, merchant, purchase.authorization_ref)

    def send_event(self, event_type: str, amount: Decimal, **event_fields: Any) -> dict[str, Any]:
        """Deliver an event for `amount` in the merchant's currency, and return the response.

        `event_fields` are those of `build_card_event`. Raises PaymentDeclinedError on a decline.
        """
        merchant = self.merchant
        event = build_card_event(
            card_ref=self.card.issuer_ref,
            event_type=event_type,
            authorization_ref=self.authorization_ref,
            local_amount=f"{amount:f}",
            local_currency=merchant.currency,
            billing_amount=str(compute_billing_amount(amount, merchant.currency)),
            payment_channel=merchant.payment_channel,
            merchant={
                "name": merchant.name,
                "city": merchant.city,
                "country": merchant.country,
                "mcc": merchant.mcc,
            },
            **event_fields,
        )
        response: dict[str, Any] = call_issuer_webhook(CARD_EVENTS_PATH, event)
        if response["declineReason"]:
            raise PaymentDeclinedError(response["declineReason"])
        return response

    def authorize_and_capture(self, amount: Decimal) -> None:
        self.send_event(EventType.AUTHORIZATION, amount)
        self.send_event(EventType.CAPTURE, amount)
