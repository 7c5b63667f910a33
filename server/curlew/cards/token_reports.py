"""Applies the issuer's reports of a token's state, which can repeat and arrive out of order."""

from datetime import datetime

from django.db.transaction import atomic
from django.shortcuts import get_object_or_404
from django.utils import timezone

from curlew.cards.guards import lock_card
from curlew.cards.models import Card, CardState, CardToken, TokenDecision, TokenState
from curlew.cards.notifications import notify_token_added
from curlew.cards.tokens import request_token_state
from curlew.core.errors import NotFoundError
from curlew.notifications.models import Resource
from curlew.notifications.services import publish_account_change


def _admit_token(token: CardToken, reported_state: str) -> None:
    """Apply to the new `token` what has happened to its card since the wallet requested it."""
    card = token.card
    request = card.token_requests.filter(token_ref=token.issuer_ref).order_by("created_at").last()
    is_declined = request is not None and request.decision == TokenDecision.DECLINE
    if is_declined or card.state == CardState.CANCELLED or reported_state == TokenState.DELETED:
        token.requested_state = TokenState.DELETED
        token.device_name = ""
        return
    token.hardware_id = request.hardware_id if request else ""
    if card.state != CardState.ACTIVE:
        token.requested_state = TokenState.SUSPENDED
    notify_token_added(token)


@atomic
def record_token_state(
    *,
    token_ref: str,
    card_ref: str,
    state: str,
    occurred_at: datetime,
    wallet: str,
    device_name: str,
    device_type: str,
) -> None:
    card = get_object_or_404(Card, issuer_ref=card_ref)
    lock_card(card)
    # A report that is dated in the future would outrank every later one.
    occurred_at = min(occurred_at, timezone.now())
    token, is_created = CardToken.objects.get_or_create(
        issuer_ref=token_ref,
        defaults={
            "card": card,
            "wallet": wallet,
            "device_name": device_name,
            "device_type": device_type,
            "issuer_state_at": occurred_at,
            "created_at": occurred_at,
        },
    )
    if token.card.user_id != card.user_id:
        raise NotFoundError
    if is_created:
        _admit_token(token, state)

    if state == TokenState.DELETED:
        token.requested_state = TokenState.DELETED
    elif occurred_at < token.issuer_state_at:
        return
    token.issuer_state = state
    token.issuer_state_at = max(occurred_at, token.issuer_state_at)
    token.save()
    # The issuer has not applied a suspension or a deletion, or has undone it.
    if token.requested_state not in (TokenState.ACTIVE, state):
        request_token_state(token, TokenState(token.requested_state))
    publish_account_change(user_id=card.user_id, resources=[Resource.CARDS])
