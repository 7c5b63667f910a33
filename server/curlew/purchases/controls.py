"""The card's state and controls, as reasons to decline a request."""

from decimal import Decimal

from django.contrib.postgres.aggregates import BoolOr
from django.db.models import Q, Sum
from django.utils import timezone

from curlew.cards.models import Card, CardState, CardToken, TokenState
from curlew.core.dates import get_start_of_today
from curlew.core.money import ZERO
from curlew.purchases.decline_reasons import DeclineReason
from curlew.purchases.models import IssuerEvent, PaymentChannel, Purchase
from curlew.users.guards import RESTRICTION_CAP_AUD, get_reset_restriction_start

DECLINE_REASONS_BY_CARD_STATE: dict[str, DeclineReason] = {
    CardState.FROZEN: DeclineReason.CARD_FROZEN,
    CardState.CANCELLED: DeclineReason.CARD_CANCELLED,
}


def _requires_dcc_allowance(event: IssuerEvent, purchase: Purchase | None) -> bool:
    # An open DCC hold has already passed the block.
    has_dcc_hold = purchase is not None and purchase.is_dcc and purchase.held_amount > 0
    return event.card.is_dcc_blocked and event.is_dcc and not has_dcc_hold


def _has_dcc_allowance(card: Card) -> bool:
    return card.dcc_allowed_until is not None and timezone.now() < card.dcc_allowed_until


def _exceeds_restriction_cap(
    event: IssuerEvent, purchase: Purchase | None, requested_aud: Decimal
) -> bool:
    """Return whether online spending on all of the user's cards would exceed its cap."""
    start_time = get_reset_restriction_start(event.card.user)
    channels = (event.payment_channel, purchase.payment_channel if purchase else None)
    if start_time is None or PaymentChannel.ONLINE not in channels:
        return False
    # Summed per purchase, so that releasing a hold from before `start_time` frees nothing.
    increases_aud = (
        IssuerEvent.objects.filter(user_id=event.card.user_id, created_at__gte=start_time)
        .values("authorization_ref")
        .annotate(
            change_aud=Sum("daily_spend_change_aud"),
            is_online=BoolOr(Q(payment_channel=PaymentChannel.ONLINE)),
        )
        .filter(is_online=True, change_aud__gt=0)
        .values_list("change_aud", flat=True)
    )
    spent_aud: Decimal = sum(increases_aud, ZERO)
    return spent_aud + requested_aud > RESTRICTION_CAP_AUD


def _is_inactive_token(event: IssuerEvent) -> bool:
    """Return whether the token of `event` was suspended or deleted. An unknown token was not."""
    if not event.token_ref:
        return False
    tokens = CardToken.objects.filter(issuer_ref=event.token_ref)
    return tokens.exclude(requested_state=TokenState.ACTIVE).exists()


def _is_restricted_token(event: IssuerEvent) -> bool:
    """Return whether `event` is from a phone wallet that had not paid before the restriction."""
    start_time = get_reset_restriction_start(event.card.user)
    if start_time is None or not event.token_ref:
        return False
    return not IssuerEvent.objects.filter(
        user_id=event.card.user_id, token_ref=event.token_ref, created_at__lt=start_time
    ).exists()


def find_control_violation(
    event: IssuerEvent, purchase: Purchase | None, requested_aud: Decimal
) -> DeclineReason | None:
    """Return why the card of `event` may not spend `requested_aud` more on `purchase`, or None."""
    card = event.card
    if card.user.is_suspended:
        return DeclineReason.ACCOUNT_SUSPENDED
    if card.state != CardState.ACTIVE:
        return DECLINE_REASONS_BY_CARD_STATE.get(card.state, DeclineReason.CARD_INACTIVE)
    if _is_inactive_token(event):
        return DeclineReason.TOKEN_INACTIVE
    if event.payment_channel == PaymentChannel.ONLINE and not card.is_online_enabled:
        return DeclineReason.ONLINE_DISABLED
    if event.payment_channel == PaymentChannel.IN_STORE and not card.is_in_store_enabled:
        return DeclineReason.IN_STORE_DISABLED
    if event.is_cash and not card.is_atm_enabled:
        return DeclineReason.ATM_DISABLED
    if requested_aud == 0:
        return None
    if _requires_dcc_allowance(event, purchase) and not _has_dcc_allowance(card):
        return DeclineReason.DCC_BLOCKED
    remaining_aud = card.daily_limit_remaining_aud
    if remaining_aud is not None and requested_aud > remaining_aud:
        return DeclineReason.DAILY_LIMIT_EXCEEDED
    if _is_restricted_token(event) or _exceeds_restriction_cap(event, purchase, requested_aud):
        return DeclineReason.RECENT_PASSWORD_RESET
    return None


def consume_dcc_allowance(event: IssuerEvent, purchase: Purchase | None) -> None:
    """End "Allow once" if the approved `event` needed it."""
    if _requires_dcc_allowance(event, purchase):
        event.card.dcc_allowed_until = None
        event.card.save(update_fields=["dcc_allowed_until"])


def add_daily_spend(card: Card, events: list[IssuerEvent], change_aud: Decimal) -> Decimal:
    """Count a change in a purchase's charge toward today's limit, and return the counted part.

    A decrease frees only what the purchase's `events` have counted on `card` today.
    """
    start_of_today = get_start_of_today()
    counted_changes_aud = [
        event.daily_spend_change_aud
        for event in events
        if event.card_id == card.id and event.created_at >= start_of_today
    ]
    change_aud = max(change_aud, -sum(counted_changes_aud, ZERO))
    if change_aud != 0:
        card.daily_spend_aud = card.spent_today_aud + change_aud
        card.daily_spend_date = timezone.localdate()
        card.save(update_fields=["daily_spend_aud", "daily_spend_date"])
    return change_aud
