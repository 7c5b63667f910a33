from django.db.transaction import atomic
from django.utils import timezone

from curlew.cards.models import CancellationReason, Card, CardState, CardType
from curlew.gateways.card_issuer import get_card_issuer
from curlew.notifications.services import publish_account_change
from curlew.outbox.services import enqueue_call
from curlew.users.guards import lock_user
from curlew.users.models import User


def issue_first_virtual_card(*, user: User) -> Card:
    """Create the card of a newly approved `user`. Calls the issuer, and is safe to run twice."""
    issued_card = get_card_issuer().create_virtual_card(
        idempotency_key=f"first-card:{user.id}", cardholder_name=user.legal_name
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


@atomic
def freeze_all_cards(*, user: User) -> None:
    lock_user(user.id)
    user.cards.filter(state=CardState.ACTIVE).update(state=CardState.FROZEN)
    publish_account_change(user_id=user.id)


def send_cancellation(*, issuer_ref: str, reason: str) -> None:
    get_card_issuer().cancel_card(issuer_ref=issuer_ref, reason=reason)


def mark_card_cancelled(*, card: Card, reason: str) -> None:
    """Cancel `card` now and tell the issuer after commit. The caller holds the user's lock."""
    card.state = CardState.CANCELLED
    card.cancelled_at = timezone.now()
    card.cancellation_reason = reason
    card.save(update_fields=["state", "cancelled_at", "cancellation_reason"])
    if card.issuer_ref:
        enqueue_call(send_cancellation, issuer_ref=card.issuer_ref, reason=reason)


@atomic
def cancel_all_cards(*, user: User) -> None:
    """Cancel every card of a closing account, with no replacement."""
    lock_user(user.id)
    for card in user.cards.exclude(state=CardState.CANCELLED):
        mark_card_cancelled(card=card, reason=CancellationReason.ACCOUNT_CLOSED)
