"""Applies the issuer's delivery callbacks, which can repeat and arrive out of order."""

from datetime import datetime

from django.db import models
from django.db.transaction import atomic
from django.shortcuts import get_object_or_404

from curlew.cards.guards import lock_card
from curlew.cards.models import CancellationReason, Card, CardState, CardType
from curlew.cards.notifications import (
    notify_card_delivered,
    notify_card_returned,
    notify_card_shipped,
)
from curlew.cards.services import mark_card_cancelled
from curlew.notifications.models import Resource
from curlew.notifications.services import publish_account_change


class DeliveryStatus(models.TextChoices):
    SHIPPED = "shipped"
    DELIVERED = "delivered"
    RETURNED = "returned"


def _record_shipment(card: Card, shipped_at: datetime) -> None:
    card.shipped_at = shipped_at
    if card.state == CardState.ORDERED:
        card.state = CardState.SHIPPED
        notify_card_shipped(card)


def _record_delivery(card: Card, delivered_at: datetime) -> None:
    card.delivered_at = delivered_at
    if card.state in (CardState.ORDERED, CardState.SHIPPED):
        card.state = CardState.INACTIVE
        notify_card_delivered(card)


def _record_return(card: Card) -> None:
    if card.state in (CardState.ORDERED, CardState.SHIPPED, CardState.INACTIVE):
        mark_card_cancelled(card=card, reason=CancellationReason.RETURNED_TO_SENDER)
        notify_card_returned(card)


@atomic
def record_delivery_status(
    *, card_ref: str, status: str, occurred_at: datetime, tracking_number: str | None = None
) -> None:
    # A callback can precede the commit of `issuer_ref`; the 404 makes the issuer repeat it.
    card = get_object_or_404(Card, issuer_ref=card_ref, type=CardType.PHYSICAL)
    lock_card(card)
    match status:
        case DeliveryStatus.SHIPPED:
            _record_shipment(card, occurred_at)
        case DeliveryStatus.DELIVERED:
            _record_delivery(card, occurred_at)
        case DeliveryStatus.RETURNED:
            _record_return(card)
    card.tracking_number = tracking_number or card.tracking_number
    card.save(update_fields=["state", "shipped_at", "delivered_at", "tracking_number"])
    # A late or repeated callback sends no notification, but can bring the tracking number.
    publish_account_change(user_id=card.user_id, resources=[Resource.CARDS])
