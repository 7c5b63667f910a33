"""Records card orders. The row commits first, so an order survives an issuer outage."""

from datetime import timedelta

from django.db.transaction import atomic
from django.utils import timezone
from django.views.decorators.debug import sensitive_variables

from curlew.cards.errors import PhysicalCardExistsError
from curlew.cards.issuer_requests import send_order
from curlew.cards.models import CONTROL_FIELD_NAMES, Card, CardState, CardType
from curlew.cards.notifications import notify_card_ordered
from curlew.core.errors import CapExceededError
from curlew.outbox.services import enqueue_call
from curlew.users.guards import (
    lock_signed_in_user,
    require_no_recent_password_reset,
    require_verified_account,
)
from curlew.users.models import DeviceLogin, User
from curlew.users.step_up import StepUpProof, require_step_up

MAX_PHYSICAL_ORDER_COUNT = 3
PHYSICAL_ORDER_WINDOW = timedelta(days=30)


def create_ordered_card(
    *, user: User, card_type: CardType, address: dict[str, str] | None = None
) -> Card:
    """Order a card with the controls of its predecessor. The caller locks the user."""
    previous_cards = user.cards.filter(type=card_type).order_by("-created_at")
    controls = previous_cards.values(*CONTROL_FIELD_NAMES).first() or {}
    card = Card.objects.create(
        user=user, type=card_type, state=CardState.ORDERED, delivery_address=address, **controls
    )
    enqueue_call(send_order, card_id=str(card.id))
    return card


def _find_unshipped_card(user: User, address: dict[str, str]) -> Card | None:
    """Return the card that an earlier order to `address` created, if it has not shipped."""
    return user.cards.filter(state=CardState.ORDERED, delivery_address=address).first()


def _require_physical_order_allowed(user: User, address: dict[str, str]) -> None:
    require_verified_account(user)
    if address != user.address:
        require_no_recent_password_reset(user)
    # The card of a duplicate order to `address` does not count against that order.
    other_cards = user.cards.filter(type=CardType.PHYSICAL).exclude(
        state=CardState.ORDERED, delivery_address=address
    )
    if other_cards.exclude(state=CardState.CANCELLED).exists():
        raise PhysicalCardExistsError
    recent_cards = other_cards.filter(created_at__gt=timezone.now() - PHYSICAL_ORDER_WINDOW)
    if recent_cards.count() >= MAX_PHYSICAL_ORDER_COUNT:
        raise CapExceededError(
            f"You can order {MAX_PHYSICAL_ORDER_COUNT} physical cards in"
            f" {PHYSICAL_ORDER_WINDOW.days} days. Use your virtual card for now."
        )


@sensitive_variables()
def order_physical_card(
    *, login: DeviceLogin, address: dict[str, str], step_up_proof: StepUpProof | None = None
) -> Card:
    """Order a card to `address`, or return the unshipped card of an earlier order to `address`."""
    # A retry skips step-up, because the first request consumed the proof's challenge.
    if unshipped_card := _find_unshipped_card(login.user, address):
        return unshipped_card
    _require_physical_order_allowed(login.user, address)
    require_step_up(login=login, proof=step_up_proof)

    with atomic():
        # A concurrent order can have committed since the checks above.
        user = lock_signed_in_user(login)
        if unshipped_card := _find_unshipped_card(user, address):
            return unshipped_card
        _require_physical_order_allowed(user, address)
        card = create_ordered_card(user=user, card_type=CardType.PHYSICAL, address=address)
        notify_card_ordered(card, address, login)
    return card
