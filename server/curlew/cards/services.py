"""Issues, freezes and cancels cards, and changes their controls."""

from contextlib import suppress
from datetime import timedelta
from typing import Any

from django.db.transaction import atomic
from django.utils import timezone

from curlew.cards.guards import lock_card, require_activated_card, require_uncancelled_card
from curlew.cards.issuer_requests import build_cardholder, issue_ordered_card, send_cancellation
from curlew.cards.models import (
    CancellationReason,
    Card,
    CardState,
    CardToken,
    CardType,
    ProvisioningSession,
    TokenRequest,
    TokenState,
)
from curlew.cards.notifications import notify_card_cancelled, notify_token_suspended
from curlew.cards.orders import create_ordered_card
from curlew.cards.selectors import list_uncancelled_cards
from curlew.cards.tokens import suspend_user_tokens
from curlew.core.rate_limits import RateLimit
from curlew.gateways.card_issuer import get_card_issuer
from curlew.gateways.http_client import PartnerUnavailableError
from curlew.loads.low_balance.pauses import pause_top_ups
from curlew.loads.models import PauseReason
from curlew.notifications.models import Resource
from curlew.notifications.services import publish_account_change
from curlew.outbox.services import enqueue_call
from curlew.users.guards import lock_signed_in_user, lock_user
from curlew.users.models import DeviceLogin, User

DCC_ALLOWANCE_PERIOD = timedelta(minutes=10)
# Each replacement is a new card at the issuer. Freezing has no limit.
VIRTUAL_REPLACEMENT_LIMIT = RateLimit("virtual_card_replacement", 10, timedelta(days=1))
FRAUD_REASONS = [CancellationReason.STOLEN, CancellationReason.FRAUD, CancellationReason.SKIMMED]


def issue_first_virtual_card(*, user: User) -> Card:
    """Create the card of a newly approved `user`. Calls the issuer, and is idempotent."""
    issued_card = get_card_issuer().create_virtual_card(
        idempotency_key=f"first-card:{user.id}", cardholder=build_cardholder(user)
    )
    card, _ = Card.objects.get_or_create(
        issuer_ref=issued_card.issuer_ref,
        defaults={
            "user": user,
            "type": CardType.VIRTUAL,
            "state": CardState.ACTIVE,
            "last4": issued_card.last4,
            "expiry": issued_card.expiry,
        },
    )
    return card


def _update_card(card: Card, **changes: Any) -> None:
    for field_name, value in changes.items():
        setattr(card, field_name, value)
    card.save(update_fields=changes.keys())
    publish_account_change(user_id=card.user_id, resources=[Resource.CARDS])


@atomic
def freeze_card(*, card: Card) -> None:
    lock_card(card)
    require_activated_card(card)
    _update_card(card, state=CardState.FROZEN)


@atomic
def unfreeze_card(*, login: DeviceLogin, card: Card) -> None:
    lock_signed_in_user(login)
    lock_card(card)
    require_activated_card(card)
    _update_card(card, state=CardState.ACTIVE)


@atomic
def freeze_all_cards(*, user: User) -> None:
    """Also suspend every token, so that unfreezing a card does not let a stolen phone pay."""
    lock_user(user.id)
    suspend_user_tokens(user=user)
    user.cards.filter(state=CardState.ACTIVE).update(state=CardState.FROZEN)
    user.cards.filter(state=CardState.ORDERED, type=CardType.VIRTUAL).update(starts_frozen=True)
    publish_account_change(user_id=user.id, resources=[Resource.CARDS])


@atomic
def update_card_controls(*, card: Card, controls: dict[str, Any]) -> None:
    """Apply `controls`, whose keys are any of CONTROL_FIELD_NAMES."""
    lock_card(card)
    require_uncancelled_card(card)
    _update_card(card, **controls)


@atomic
def allow_dcc_once(*, card: Card) -> None:
    """Allow one DCC authorization on `card` within DCC_ALLOWANCE_PERIOD."""
    lock_card(card)
    require_activated_card(card)
    _update_card(card, dcc_allowed_until=timezone.now() + DCC_ALLOWANCE_PERIOD)


def mark_card_cancelled(*, card: Card, reason: str) -> None:
    """Cancel `card` and its tokens, now and later at the issuer. The caller locks the user."""
    card.tokens.update(requested_state=TokenState.DELETED)
    _update_card(
        card, state=CardState.CANCELLED, cancelled_at=timezone.now(), cancellation_reason=reason
    )
    # A cancelled card's approvals are no longer listed.
    publish_account_change(user_id=card.user_id, resources=[Resource.PAYMENT_APPROVALS])
    # With no `issuer_ref` the order is pending, and `issue_ordered_card` enqueues the cancellation.
    if card.issuer_ref:
        enqueue_call(send_cancellation, issuer_ref=card.issuer_ref, reason=reason)


@atomic
def record_cancellation(*, login: DeviceLogin, card: Card, reason: str) -> Card | None:
    """Cancel `card`, and return the replacement of a virtual one. A repeated call does nothing."""
    lock_signed_in_user(login)
    lock_card(card)
    if card.state == CardState.CANCELLED:
        return None
    mark_card_cancelled(card=card, reason=reason)
    notify_card_cancelled(card, login)
    if reason in FRAUD_REASONS:
        pause_top_ups(user_id=card.user_id, reason=PauseReason.FRAUD_REPORT)
    if card.type == CardType.PHYSICAL:
        return None
    if reason == CancellationReason.LOST:
        # A virtual card is lost with a phone, whose wallet can also have the physical card.
        for token in suspend_user_tokens(user=card.user):
            notify_token_suspended(token)
    VIRTUAL_REPLACEMENT_LIMIT.record_attempt(card.user_id)
    return create_ordered_card(user=card.user, card_type=CardType.VIRTUAL)


def try_issue_replacement(*, login: DeviceLogin, card: Card) -> None:
    """Call the issuer now, so that the response has the card. The outbox retries a failure."""
    with suppress(PartnerUnavailableError):
        issue_ordered_card(card, origin_login=login)


def cancel_card(*, login: DeviceLogin, card: Card, reason: str) -> None:
    if replacement := record_cancellation(login=login, card=card, reason=reason):
        try_issue_replacement(login=login, card=replacement)


@atomic
def cancel_all_cards(*, user: User) -> None:
    """Cancel every card of a closing account, with no replacement, and anonymize its tokens."""
    lock_user(user.id)
    for card in list_uncancelled_cards(user=user):
        mark_card_cancelled(card=card, reason=CancellationReason.ACCOUNT_CLOSED)
    CardToken.objects.filter(card__user=user).update(device_name="", hardware_id="")
    TokenRequest.objects.filter(card__user=user).update(hardware_id="")
    ProvisioningSession.objects.filter(card__user=user).delete()
