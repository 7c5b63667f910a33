"""The card's state and controls, as reasons to decline an authorization or increment."""

from decimal import Decimal

from django.utils import timezone

from curlew.cards.models import CardState
from curlew.purchases.events import EventContext
from curlew.purchases.models import DeclineReason, PaymentChannel
from curlew.purchases.selectors import compute_daily_spend_aud

DECLINE_REASONS_BY_CARD_STATE: dict[str, DeclineReason] = {
    CardState.FROZEN: DeclineReason.CARD_FROZEN,
    CardState.CANCELLED: DeclineReason.CARD_CANCELLED,
}


def _requires_dcc_allowance(context: EventContext) -> bool:
    # A card check converts nothing, and an existing purchase has already passed the block.
    is_new_purchase = context.purchase is None and context.event.local_amount > 0
    return context.card.is_dcc_blocked and context.event.is_dcc and is_new_purchase


def _has_dcc_allowance(context: EventContext) -> bool:
    allowed_until = context.card.dcc_allowed_until
    return allowed_until is not None and timezone.now() < allowed_until


def _exceeds_daily_limit(context: EventContext, requested_aud: Decimal) -> bool:
    limit_aud = context.card.daily_limit_aud
    if limit_aud is None or requested_aud <= 0:
        return False
    return compute_daily_spend_aud(card=context.card) + requested_aud > limit_aud


def find_control_violation(context: EventContext, requested_aud: Decimal) -> DeclineReason | None:
    """Return why the card may not spend `requested_aud` more on this purchase, or None."""
    card, event = context.card, context.event
    if card.state != CardState.ACTIVE:
        return DECLINE_REASONS_BY_CARD_STATE.get(card.state, DeclineReason.CARD_INACTIVE)
    if event.payment_channel == PaymentChannel.ONLINE and not card.is_online_enabled:
        return DeclineReason.ONLINE_DISABLED
    if event.payment_channel == PaymentChannel.IN_STORE and not card.is_in_store_enabled:
        return DeclineReason.IN_STORE_DISABLED
    if event.is_cash and not card.is_atm_enabled:
        return DeclineReason.ATM_DISABLED
    if _requires_dcc_allowance(context) and not _has_dcc_allowance(context):
        return DeclineReason.DCC_BLOCKED
    if _exceeds_daily_limit(context, requested_aud):
        return DeclineReason.DAILY_LIMIT_EXCEEDED
    return None


def consume_dcc_allowance(context: EventContext) -> None:
    """End "Allow once" if the approved event needed it."""
    if _requires_dcc_allowance(context):
        context.card.dcc_allowed_until = None
        context.card.save(update_fields=["dcc_allowed_until"])
