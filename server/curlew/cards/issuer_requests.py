"""Issuer calls that the outbox repeats until they succeed."""

from typing import cast

from django.db.transaction import atomic
from django.utils import timezone

from curlew.cards.guards import lock_card, lock_token
from curlew.cards.models import Card, CardState, CardToken, CardType
from curlew.cards.notifications import notify_replacement_ready
from curlew.cards.selectors import find_replaced_card
from curlew.gateways.card_issuer import Cardholder, IssuedCard, get_card_issuer
from curlew.notifications.models import Resource
from curlew.notifications.services import publish_account_change
from curlew.outbox.services import enqueue_call
from curlew.users.models import DeviceLogin, User


def build_cardholder(user: User) -> Cardholder:
    # Sign-up stores the address before the identity check that leads to a card.
    address = cast(dict[str, str], user.address)
    return Cardholder(ref=str(user.id), name=user.legal_name, billing_address=address)


def send_cancellation(*, issuer_ref: str, reason: str) -> None:
    # At some issuers, tokens outlive a cancelled card.
    get_card_issuer().delete_card_tokens(issuer_ref=issuer_ref)
    get_card_issuer().cancel_card(issuer_ref=issuer_ref, reason=reason)


def _create_card_at_issuer(card: Card) -> IssuedCard:
    issuer = get_card_issuer()
    replaced_card = find_replaced_card(card=card)
    replaced_ref = replaced_card.issuer_ref if replaced_card else None
    if replaced_ref:
        # Tokens can move to a replacement, and `send_cancellation` may not have run yet.
        issuer.delete_card_tokens(issuer_ref=replaced_ref)

    idempotency_key, cardholder = f"card:{card.id}", build_cardholder(card.user)
    if card.delivery_address is None:
        return issuer.create_virtual_card(
            idempotency_key=idempotency_key, cardholder=cardholder, replaced_ref=replaced_ref
        )
    return issuer.create_physical_card(
        idempotency_key=idempotency_key,
        cardholder=cardholder,
        address=card.delivery_address,
        replaced_ref=replaced_ref,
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


def send_token_state(*, token_id: str) -> None:
    """Send the current requested state, so that the order of the queued calls does not matter."""
    token = CardToken.objects.get(id=token_id)
    sent_state, sent_at = token.requested_state, timezone.now()
    get_card_issuer().set_token_state(token_ref=token.issuer_ref, state=sent_state)
    with atomic():
        lock_token(token)
        if token.requested_state != sent_state:
            # This call can have reached the issuer after that of the later change.
            enqueue_call(send_token_state, token_id=token_id)
            return
        token.is_sync_pending = False
        if sent_at >= token.issuer_state_at:
            token.issuer_state, token.issuer_state_at = sent_state, sent_at
        token.save(update_fields=["is_sync_pending", "issuer_state", "issuer_state_at"])
        publish_account_change(user_id=token.card.user_id, resources=[Resource.CARDS])
