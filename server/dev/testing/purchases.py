"""Simulates the card issuer's side of a purchase in tests."""

import uuid
from decimal import Decimal
from typing import Any

from curlew.cards.models import Card, CardState, CardType
from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import round_half_up
from curlew.purchases.models import Purchase
from curlew.users.models import User
from dev.card_events import CARD_EVENTS_PATH, build_card_event, deliver_issuer_webhook

PARIS_RESTAURANT = {"name": "Chez Margot", "city": "Paris", "country": "FR", "mcc": "5812"}
PARIS_HOTEL = {"name": "Hôtel du Canal", "city": "Paris", "country": "FR", "mcc": "7011"}


def create_card(user: User, **overrides: Any) -> Card:
    """Create an active virtual card, with no call to the issuer."""
    fields = {
        "type": CardType.VIRTUAL,
        "state": CardState.ACTIVE,
        "issuer_ref": f"card_{uuid.uuid4().hex}",
        "last4": "4821",
        "expiry": "01/31",
    }
    return Card.objects.create(user=user, **fields | overrides)


class PurchaseSimulator:
    """Sends the events of one purchase. `rate` is AUD per unit of `currency`."""

    def __init__(
        self, card: Card, currency: str = HOME_CURRENCY, rate: str = "1", **event_fields: Any
    ) -> None:
        self.rate = rate
        self.authorization_ref = f"auth_{uuid.uuid4().hex}"
        self.event_fields = {
            "card_ref": card.issuer_ref,
            "authorization_ref": self.authorization_ref,
            "local_currency": currency,
            **event_fields,
        }

    def build_event(
        self, event_type: str, amount: str, rate: str | None = None, **event_fields: Any
    ) -> dict[str, Any]:
        billing_amount = round_half_up(Decimal(amount) * Decimal(rate or self.rate), HOME_CURRENCY)
        return build_card_event(
            event_type=event_type,
            local_amount=amount,
            billing_amount=str(billing_amount),
            **self.event_fields | event_fields,
        )

    def send_event(self, event_type: str, amount: str, **options: Any) -> dict[str, Any]:
        """Deliver an event and return the response. `options` are those of `build_event`."""
        event = self.build_event(event_type, amount, **options)
        self.last_event_id = event["id"]
        response = deliver_issuer_webhook(CARD_EVENTS_PATH, event)
        assert response.status_code == 200, response.data
        return dict(response.data)

    def send_unlinked_event(self, event_type: str, amount: str, **options: Any) -> dict[str, Any]:
        """Deliver an event from the same merchant with no `authorizationRef`."""
        return self.send_event(event_type, amount, authorization_ref="", **options)

    def settle_amount(self, amount: str) -> None:
        self.send_event("authorization", amount)
        self.send_event("capture", amount)

    def get_record(self) -> Purchase:
        return Purchase.objects.get(authorization_ref=self.authorization_ref, is_declined=False)


def is_purchase_approved(card: Card, **event_fields: Any) -> bool:
    """Request an authorization of AUD 10, by default in a store in Australia."""
    response = PurchaseSimulator(card, **event_fields).send_event("authorization", "10")
    return bool(response["approved"])


def start_paris_purchase(card: Card, **event_fields: Any) -> PurchaseSimulator:
    """Start a purchase in EUR at 1.65 AUD, by default at a restaurant."""
    return PurchaseSimulator(card, "EUR", "1.65", **{"merchant": PARIS_RESTAURANT} | event_fields)
