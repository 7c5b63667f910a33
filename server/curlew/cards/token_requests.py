"""Decides the issuer's requests to add a card to a wallet, and delivers their one-time codes."""

from datetime import timedelta

from django.db import models
from django.db.transaction import atomic
from django.shortcuts import get_object_or_404
from django.views.decorators.debug import sensitive_variables

from curlew.cards.guards import lock_card
from curlew.cards.models import Card, CardState, TokenDecision, TokenRequest
from curlew.cards.notifications import notify_token_declined, send_token_code
from curlew.cards.provisioning import list_open_sessions
from curlew.core.rate_limits import RateLimit
from curlew.users.guards import get_reset_restriction_end

TOKEN_REQUEST_LIMIT = RateLimit("token_requests", 10, timedelta(days=1))
MAX_CODE_COUNT = 3


class TokenOrigin(models.TextChoices):
    # The wallet presented a payload from `provisioning`.
    APP = "app"
    # Any other origin, such as a typed or photographed card.
    MANUAL = "manual"


class CodeChannel(models.TextChoices):
    SMS = "sms"
    EMAIL = "email"


def _describe_blocker(card: Card) -> str | None:
    """Return the text that tells the user why `card` cannot get a token now, or None."""
    if not card.user.can_move_money:
        return "your account is suspended"
    if card.state != CardState.ACTIVE:
        return "the card is frozen" if card.is_activated else "the card isn't active"
    if get_reset_restriction_end(card.user) is not None:
        return "your password was reset in the last 24 hours"
    return None


def _decide_request(request: TokenRequest, origin: str) -> TokenDecision:
    card = request.card
    # With no notification, so that someone who has the number cannot flood the user.
    if card.state == CardState.CANCELLED or not TOKEN_REQUEST_LIMIT.try_attempt(card.id):
        return TokenDecision.DECLINE
    if blocker_text := _describe_blocker(card):
        notify_token_declined(request, blocker_text)
        return TokenDecision.DECLINE
    sessions = list_open_sessions(user=card.user).filter(card=card, wallet=request.wallet)
    if origin == TokenOrigin.APP and (session := sessions.order_by("created_at").last()):
        request.hardware_id = session.hardware_id
        return TokenDecision.APPROVE
    return TokenDecision.REQUIRE_CODE


@atomic
def record_token_request(
    *, issuer_ref: str, token_ref: str, card_ref: str, wallet: str, origin: str
) -> TokenRequest | None:
    """Return None for an unknown `card_ref`. A repeated `issuer_ref` returns the first request."""
    card = Card.objects.filter(issuer_ref=card_ref).first()
    if card is None:
        return None
    lock_card(card)
    if first_request := card.token_requests.filter(issuer_ref=issuer_ref).first():
        return first_request
    request = TokenRequest(card=card, issuer_ref=issuer_ref, token_ref=token_ref, wallet=wallet)
    request.decision = _decide_request(request, origin)
    request.save()
    return request


@sensitive_variables()
@atomic
def deliver_token_code(
    *, code_ref: str, token_ref: str, card_ref: str, code: str, channel: str
) -> None:
    """Send `code` once per `code_ref`, unless the card can no longer get a token."""
    card = get_object_or_404(Card, issuer_ref=card_ref)
    lock_card(card)
    requests = card.token_requests.filter(token_ref=token_ref).order_by("-created_at")
    # The code can precede its request; the 404 makes the issuer repeat it.
    request = get_object_or_404(requests[:1])
    if (
        request.decision == TokenDecision.DECLINE
        or code_ref in request.code_refs
        or len(request.code_refs) >= MAX_CODE_COUNT
        or _describe_blocker(card)
    ):
        return
    request.code_refs.append(code_ref)
    request.save(update_fields=["code_refs"])
    send_token_code(request, code, prefers_sms=channel == CodeChannel.SMS)
