"""Activates physical cards and changes their PINs. A PIN goes to the issuer and is not stored."""

from datetime import timedelta

from django.db.transaction import atomic
from django.utils import timezone
from django.utils.crypto import constant_time_compare
from django.views.decorators.debug import sensitive_variables

from curlew.cards.errors import CardAlreadyActivatedError, PhysicalCardRequiredError
from curlew.cards.guards import lock_card, require_activated_card, require_uncancelled_card
from curlew.cards.models import Card, CardState, CardType
from curlew.cards.notifications import notify_card_activated, notify_pin_changed
from curlew.core.errors import InvalidFieldError
from curlew.core.rate_limits import RateLimit
from curlew.gateways.card_issuer import get_card_issuer
from curlew.users.guards import lock_signed_in_user, require_no_recent_password_reset
from curlew.users.models import DeviceLogin
from curlew.users.step_up import StepUpProof, require_step_up

ACTIVATION_ATTEMPT_LIMIT = RateLimit("card_activation", 5, timedelta(hours=24))

# Ascending digits, descending digits, and the middle column of a keypad in each direction.
PREDICTABLE_SEQUENCES = ("01234567890", "09876543210", "2580", "0852")


@sensitive_variables()
def _validate_pin_strength(*, pin: str, last4: str) -> None:
    is_repeated_pair = pin[:2] == pin[2:]
    if is_repeated_pair or any(pin in sequence for sequence in PREDICTABLE_SEQUENCES):
        raise InvalidFieldError("pin", "That PIN is too easy to guess. Avoid repeats and runs.")
    if pin == last4:
        raise InvalidFieldError("pin", "Choose a PIN that isn't printed on your card.")


def _require_physical_card(card: Card) -> None:
    if card.type != CardType.PHYSICAL:
        raise PhysicalCardRequiredError


def _require_unactivated_card(card: Card) -> None:
    require_uncancelled_card(card)
    if card.is_activated:
        raise CardAlreadyActivatedError


def _verify_last4(card: Card, last4: str) -> None:
    ACTIVATION_ATTEMPT_LIMIT.record_attempt(card.id)
    if not constant_time_compare(last4, card.last4):
        raise InvalidFieldError("last4", "Those digits don't match your card. Check and try again.")
    ACTIVATION_ATTEMPT_LIMIT.reset_attempts(card.id)


@sensitive_variables()
def activate_card(*, login: DeviceLogin, card: Card, last4: str, pin: str) -> None:
    """Activate `card` if `last4` proves possession, whichever delivery callbacks have arrived."""
    _require_physical_card(card)
    _require_unactivated_card(card)
    # Comparing `pin` with `card.last4` here would disclose it without counting an attempt.
    _validate_pin_strength(pin=pin, last4=last4)
    _verify_last4(card, last4)

    get_card_issuer().activate_card(issuer_ref=card.issuer_ref, pin=pin)

    with atomic():
        lock_signed_in_user(login)
        lock_card(card)
        _require_unactivated_card(card)
        card.state = CardState.ACTIVE
        card.activated_at = timezone.now()
        card.save(update_fields=["state", "activated_at"])
        notify_card_activated(card, login)


@sensitive_variables()
def change_pin(
    *, login: DeviceLogin, card: Card, pin: str, step_up_proof: StepUpProof | None = None
) -> None:
    _require_physical_card(card)
    require_activated_card(card)
    require_no_recent_password_reset(login.user)
    _validate_pin_strength(pin=pin, last4=card.last4)
    require_step_up(login=login, proof=step_up_proof)
    get_card_issuer().set_pin(issuer_ref=card.issuer_ref, pin=pin)
    notify_pin_changed(card, login)
