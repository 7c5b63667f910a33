"""Issuer calls that the outbox repeats until they succeed."""

from django.db.transaction import atomic

from curlew.cards.guards import lock_card
from curlew.cards.models import Card, CardState, CardType
from curlew.cards.notifications import notify_replacement_ready
from curlew.gateways.card_issuer import IssuedCard, get_card_issuer
from curlew.outbox.services import enqueue_call
from curlew.users.models import DeviceLogin


def send_cancellation(*, issuer_ref: str, reason: str) -> None:
    get_card_issuer().cancel_card(issuer_ref=issuer_ref, reason=reason)


def _create_card_at_issuer(card: Card) -> IssuedCard:
    idempotency_key = f"card:{card.id}"
    cardholder_name = card.user.legal_name
    if card.delivery_address is None:
        return get_card_issuer().create_virtual_card(
            idempotency_key=idempotency_key, cardholder_name=cardholder_name
        )
    return get_card_issuer().create_physical_card(
        idempotency_key=idempotency_key,
        cardholder_name=cardholder_name,
        address=card.delivery_address,
    )


def issue_ordered_card(card: Card, origin_login: DeviceLogin | None = None) -> None:
    issued_card = _create_card_at_issuer(card)
    with atomic():
        lock_card(card)
        if card.issuer_ref:
            return
        card.issuer_ref = issued_card.issuer_ref
        card.last4 = issued_card.last4
        card.expiry = issued_card.expiry
        if card.state == CardState.CANCELLED:
            reason = card.cancellation_reason
            enqueue_call(send_cancellation, issuer_ref=card.issuer_ref, reason=reason)
        elif card.type == CardType.VIRTUAL:
            card.state = CardState.FROZEN if card.starts_frozen else CardState.ACTIVE
            notify_replacement_ready(card, origin_login)
        card.save(update_fields=["issuer_ref", "last4", "expiry", "state"])


def send_order(*, card_id: str) -> None:
    card = Card.objects.select_related("user").get(id=card_id)
    if not card.issuer_ref:
        issue_ordered_card(card)
