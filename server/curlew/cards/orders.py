"""Records card orders. The row commits first, so an order survives an issuer outage."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from django.db.models import QuerySet
from django.db.transaction import atomic
from django.utils import timezone
from django.views.decorators.debug import sensitive_variables

from curlew.cards.delivery_dates import compute_expected_date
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


@dataclass(frozen=True)
class OrderOptions:
    domestic_expected_on: date
    overseas_expected_on: date
    next_order_at: datetime | None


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


def _find_order_cap_end(physical_cards: QuerySet[Card]) -> datetime | None:
    """Return when `physical_cards` allow another order, or None if they do now."""
    recent_cards = physical_cards.filter(created_at__gt=timezone.now() - PHYSICAL_ORDER_WINDOW)
    limiting_card = recent_cards.order_by("-created_at")[MAX_PHYSICAL_ORDER_COUNT - 1 :].first()
    return limiting_card.created_at + PHYSICAL_ORDER_WINDOW if limiting_card else None


def get_order_options(*, user: User) -> OrderOptions:
    today = timezone.localdate()
    return OrderOptions(
        domestic_expected_on=compute_expected_date(ordered_on=today, is_overseas=False),
        overseas_expected_on=compute_expected_date(ordered_on=today, is_overseas=True),
        next_order_at=_find_order_cap_end(user.cards.filter(type=CardType.PHYSICAL)),
    )


def _find_unshipped_card(user: User, address: dict[str, str]) -> Card | None:
    """Return the card that an earlier order to `address` created, if it has not shipped."""
    return user.cards.filter(state=CardState.ORDERED, delivery_address=address).first()


def _require_physical_order_allowed(
    user: User, address: dict[str, str], replaced_card_id: UUID | None = None
) -> None:
    require_verified_account(user)
    if address != user.address:
        require_no_recent_password_reset(user)
    physical_cards = user.cards.filter(type=CardType.PHYSICAL)
    current_card = physical_cards.exclude(state=CardState.CANCELLED).first()
    if current_card is not None and current_card.id != replaced_card_id:
        raise PhysicalCardExistsError
    if _find_order_cap_end(physical_cards) is not None:
        raise CapExceededError(
            f"You can order {MAX_PHYSICAL_ORDER_COUNT} physical cards in"
            f" {PHYSICAL_ORDER_WINDOW.days} days. Use your virtual card for now."
        )


@sensitive_variables()
def authorize_physical_order(
    *,
    login: DeviceLogin,
    address: dict[str, str],
    step_up_proof: StepUpProof | None,
    replaced_card_id: UUID | None = None,
) -> None:
    """Check the order, then its proof. Call it outside a transaction, so that failures count."""
    with atomic():
        # The lock keeps a concurrent duplicate order from committing between the two checks.
        user = lock_signed_in_user(login)
        unshipped_card = _find_unshipped_card(user, address)
        # A retry skips step-up, because the first request consumed the proof's challenge.
        if unshipped_card is not None and unshipped_card.id != replaced_card_id:
            return
        _require_physical_order_allowed(user, address, replaced_card_id)
    require_step_up(login=login, proof=step_up_proof)


@atomic
def place_physical_order(*, login: DeviceLogin, address: dict[str, str]) -> Card:
    """Order a card to `address`, or return the unshipped card of an earlier order to `address`."""
    user = lock_signed_in_user(login)
    if unshipped_card := _find_unshipped_card(user, address):
        return unshipped_card
    # Another order can have committed since `authorize_physical_order`.
    _require_physical_order_allowed(user, address)
    card = create_ordered_card(user=user, card_type=CardType.PHYSICAL, address=address)
    notify_card_ordered(card, address, login)
    return card


@sensitive_variables()
def order_physical_card(
    *, login: DeviceLogin, address: dict[str, str], step_up_proof: StepUpProof | None = None
) -> Card:
    authorize_physical_order(login=login, address=address, step_up_proof=step_up_proof)
    return place_physical_order(login=login, address=address)
