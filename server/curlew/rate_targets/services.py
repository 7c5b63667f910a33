from decimal import ROUND_DOWN, Context, Decimal
from uuid import UUID

from django.db.transaction import atomic
from django.shortcuts import get_object_or_404
from django.utils import timezone

from curlew.core.errors import CapExceededError, InvalidFieldError, InvalidStateError
from curlew.core.money import format_app_money, round_down
from curlew.ledger.journal import InsufficientFundsError
from curlew.notifications.models import (
    NotificationCategory,
    NotificationKind,
    Resource,
    SubjectType,
)
from curlew.notifications.services import notify_user, publish_account_change
from curlew.rate_targets.errors import TargetAlreadyMetError, TooManyTargetsError
from curlew.rate_targets.models import RateTarget, RateTargetState
from curlew.rate_targets.selectors import list_active_targets
from curlew.rates.rate_table import RateTable, get_tradable_rates
from curlew.swaps.limits import DAILY_SWAP_CAP_AUD, OVER_CAP_MESSAGE, compute_cap_amount
from curlew.swaps.pricing import SwapTerms, price_sell_amount
from curlew.swaps.services import post_capped_swap
from curlew.users.guards import lock_user, lock_verified_user
from curlew.users.models import User

MAX_ACTIVE_TARGET_COUNT = 10
# A higher target is most likely a misplaced decimal point or an inverted rate.
MAX_PERCENT_ABOVE_RATE = 50
DISPLAY_RATE_CONTEXT = Context(prec=6, rounding=ROUND_DOWN)


def _format_rate(target: RateTarget, rate: Decimal) -> str:
    """Return `rate` as messages show it, such as "1 AUD = 0.60606 EUR"."""
    display_rate = rate.normalize(DISPLAY_RATE_CONTEXT)
    return f"1 {target.from_currency} = {display_rate:,f} {target.to_currency}"


def _validate_target_rate(target: RateTarget) -> None:
    rates = get_tradable_rates([target.from_currency, target.to_currency])
    current_rate = rates.get_rate(target.from_currency, target.to_currency)
    rate_text = _format_rate(target, current_rate)
    if target.target_rate <= current_rate:
        raise TargetAlreadyMetError(rate_text)
    if target.target_rate > current_rate * (100 + MAX_PERCENT_ABOVE_RATE) / 100:
        raise InvalidFieldError("targetRate", f"That's too far from today's rate of {rate_text}.")


def _validate_sell_amount(target: RateTarget, sell_amount: Decimal) -> None:
    buy_amount = round_down(sell_amount * target.target_rate, target.to_currency)
    if buy_amount == 0:
        raise InvalidFieldError("sellAmount", f"That's too small to buy any {target.to_currency}.")
    terms = SwapTerms(
        target.from_currency, target.to_currency, target.target_rate, sell_amount, buy_amount
    )
    if compute_cap_amount(terms) > DAILY_SWAP_CAP_AUD:
        raise InvalidFieldError("sellAmount", OVER_CAP_MESSAGE)


@atomic
def create_rate_target(
    *,
    user: User,
    from_currency: str,
    to_currency: str,
    target_rate: Decimal,
    sell_amount: Decimal | None = None,
) -> RateTarget:
    """Create a target that swaps `sell_amount`, or that only notifies if it is None."""
    lock_verified_user(user.id)
    if list_active_targets(user=user).count() >= MAX_ACTIVE_TARGET_COUNT:
        raise TooManyTargetsError(MAX_ACTIVE_TARGET_COUNT)
    target = RateTarget(
        user=user,
        from_currency=from_currency,
        to_currency=to_currency,
        target_rate=target_rate,
        sell_amount=sell_amount,
    )
    _validate_target_rate(target)
    if sell_amount is not None:
        _validate_sell_amount(target, sell_amount)
    target.save()
    publish_account_change(user_id=user.id, resources=[Resource.RATE_TARGETS])
    return target


def _end_target(target: RateTarget, state: RateTargetState) -> None:
    target.state = state
    target.ended_at = timezone.now()
    target.save()


@atomic
def cancel_rate_target(*, user: User, target_id: UUID) -> RateTarget:
    target = get_object_or_404(user.rate_targets.select_for_update(), id=target_id)
    if target.state == RateTargetState.CANCELLED:
        return target
    if target.state != RateTargetState.ACTIVE:
        raise InvalidStateError("That target has already been reached, so it can't be cancelled.")
    _end_target(target, RateTargetState.CANCELLED)
    publish_account_change(user_id=user.id, resources=[Resource.RATE_TARGETS])
    return target


def _attempt_swap(
    target: RateTarget, sell_amount: Decimal, rates: RateTable
) -> tuple[RateTargetState, str]:
    """Swap `sell_amount` if the wallet and the cap allow. Return the final state and its text."""
    pair = {"from_currency": target.from_currency, "to_currency": target.to_currency}
    terms = price_sell_amount(rates, **pair, sell_amount=sell_amount)
    sell_text = format_app_money(sell_amount, target.from_currency)
    try:
        swap = post_capped_swap(user_id=target.user_id, terms=terms, reference="Rate target")
    except InsufficientFundsError:
        outcome_text = f"You had less than {sell_text}, so we didn't swap anything."
        return RateTargetState.INSUFFICIENT_FUNDS, outcome_text
    except CapExceededError:
        outcome_text = f"{sell_text} would pass your daily swap limit, so we didn't swap anything."
        return RateTargetState.NOTIFIED, outcome_text

    publish_account_change(user_id=target.user_id, resources=[Resource.LEDGER])
    target.transaction = swap.transaction
    buy_text = format_app_money(terms.buy_amount, target.to_currency)
    return RateTargetState.SWAPPED, f"We swapped {sell_text} for {buy_text}."


@atomic
def trigger_rate_target(*, user_id: UUID, target_id: UUID) -> None:
    """End the target and notify its user, if it is still active and a fresh rate still meets it."""
    user = lock_user(user_id)
    target = user.rate_targets.select_for_update().get(id=target_id)
    rates = get_tradable_rates([target.from_currency, target.to_currency])
    rate = rates.get_rate(target.from_currency, target.to_currency)
    if target.state != RateTargetState.ACTIVE or rate < target.target_rate or user.is_suspended:
        return

    if not user.can_move_money:
        state = RateTargetState.ACCOUNT_UNAVAILABLE
        outcome_text = "Your account is no longer active, so we didn't swap anything."
    elif target.sell_amount is None:
        state, outcome_text = RateTargetState.NOTIFIED, "Swap now if it suits you."
    else:
        state, outcome_text = _attempt_swap(target, target.sell_amount, rates)

    target.reached_rate = rate
    _end_target(target, state)
    notify_user(
        user_id=user_id,
        category=NotificationCategory.RATES,
        kind=NotificationKind.SWAP
        if state == RateTargetState.SWAPPED
        else NotificationKind.RATE_TARGET,
        title=f"{target.from_currency} to {target.to_currency} reached your target",
        body=f"{_format_rate(target, rate)}. {outcome_text}",
        subject_type=SubjectType.RATE_TARGET,
        subject_id=target.id,
    )
