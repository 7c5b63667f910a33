"""Approves or declines an authorization or increment."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from django.utils import timezone

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import ZERO, round_up
from curlew.ledger.models import TransactionState, Wallet
from curlew.notifications.services import publish_account_change
from curlew.purchases.controls import consume_dcc_allowance, find_control_violation
from curlew.purchases.events import EventContext
from curlew.purchases.funding_swaps import compute_missing_aud, plan_funding_swaps
from curlew.purchases.holds import assign_wallet, update_hold
from curlew.purchases.merchants import get_hold_lifetime
from curlew.purchases.models import DeclineReason, EventType, FundingSwap
from curlew.purchases.notifications import notify_decline, notify_hold_placed
from curlew.purchases.records import adopt_earlier_refunds, build_purchase
from curlew.purchases.totals import ZERO_AMOUNT, CardAmount, PurchaseTotals, compute_totals
from curlew.swaps.pricing import SwapTerms
from curlew.swaps.services import post_swap


@dataclass(frozen=True)
class Approval:
    wallet: Wallet
    funding_swaps: Sequence[SwapTerms] = ()


@dataclass(frozen=True)
class Decline:
    reason: DeclineReason
    shortfall_aud: Decimal | None = None


def _get_required_amount(context: EventContext, totals: PurchaseTotals) -> CardAmount:
    """Return what a wallet must cover, the purchase's current hold included."""
    event = context.event
    if context.purchase is None:
        # A reversal that arrived early must not change which wallet pays.
        return event.amount
    is_already_paid = event.type == EventType.AUTHORIZATION and totals.has_final_capture
    return ZERO_AMOUNT if is_already_paid or not event.amount else totals.outstanding


def _list_candidate_wallets(context: EventContext) -> list[Wallet]:
    """Return the wallets that may pay, in order of preference."""
    if context.purchase is None:
        return [context.preferred_wallet, context.aud_wallet]
    current_wallet = context.wallets[context.purchase.transaction.currency]
    if context.purchase.captured_local_amount > 0:
        return [current_wallet]
    # If a foreign wallet cannot cover an increment, the whole hold moves to AUD.
    return [current_wallet, context.aud_wallet]


def _compute_shortfall(context: EventContext, wallet: Wallet, required: CardAmount) -> Decimal:
    """Return what `wallet` lacks to hold `required`, in its own currency."""
    hold_increase = required.get_wallet_amount(wallet.currency)
    if context.purchase is not None and context.purchase.transaction.wallet_id == wallet.id:
        hold_increase -= context.purchase.held_amount
    return max(hold_increase - wallet.balance, ZERO) if hold_increase > 0 else ZERO


def _compute_shortfall_aud(context: EventContext, wallet: Wallet, required: CardAmount) -> Decimal:
    shortfall = _compute_shortfall(context, wallet, required)
    if wallet.currency == HOME_CURRENCY:
        return shortfall
    return round_up(shortfall * required.aud / required.local, HOME_CURRENCY)


def _decide_with_other_wallets(
    context: EventContext, wallet: Wallet, required: CardAmount, fallback_shortfall_aud: Decimal
) -> Approval | Decline:
    """Approve with swaps into `wallet`, or decline with the smallest load that would be enough."""
    shortfall = _compute_shortfall(context, wallet, required)
    funding_swaps = plan_funding_swaps(
        wallets=context.wallets.values(), to_currency=wallet.currency, shortfall=shortfall
    )
    if funding_swaps:
        return Approval(wallet, funding_swaps)

    missing_aud = compute_missing_aud(
        wallets_by_currency=context.wallets, to_currency=wallet.currency, shortfall=shortfall
    )
    # The network's rate can be better than the swap rate, so paying from AUD can need less.
    if missing_aud is None or fallback_shortfall_aud < missing_aud:
        return Decline(DeclineReason.INSUFFICIENT_FUNDS, fallback_shortfall_aud)
    return Decline(DeclineReason.INSUFFICIENT_FUNDS, missing_aud)


def _decide_request(context: EventContext, totals: PurchaseTotals) -> Approval | Decline:
    required = _get_required_amount(context, totals)
    held_aud = context.purchase.held_amount_aud if context.purchase else ZERO
    if reason := find_control_violation(context, required.aud - held_aud):
        return Decline(reason)

    wallets = _list_candidate_wallets(context)
    for wallet in wallets:
        if _compute_shortfall(context, wallet, required) == 0:
            return Approval(wallet)

    preferred_wallet, fallback_wallet = wallets[0], wallets[-1]
    shortfall_aud = _compute_shortfall_aud(context, fallback_wallet, required)
    if context.card.uses_other_wallets and totals.held:
        return _decide_with_other_wallets(context, preferred_wallet, required, shortfall_aud)
    return Decline(DeclineReason.INSUFFICIENT_FUNDS, shortfall_aud)


def _record_decline(context: EventContext, decline: Decline) -> None:
    purchase = build_purchase(context, context.preferred_wallet)
    purchase.transaction.state = TransactionState.DECLINED
    purchase.transaction.decline_reason = decline.reason
    purchase.transaction.save()
    purchase.is_declined = True
    purchase.decline_shortfall_aud = decline.shortfall_aud
    purchase.save()
    notify_decline(purchase)


def _place_hold(context: EventContext, totals: PurchaseTotals, approval: Approval) -> None:
    user_id = context.card.user_id
    swaps = [post_swap(user_id=user_id, terms=terms) for terms in approval.funding_swaps]

    purchase = context.purchase
    if purchase is None:
        purchase = build_purchase(context, approval.wallet)
        adopt_earlier_refunds(purchase, totals)
    assign_wallet(purchase, approval.wallet)
    purchase.hold_release_at = timezone.now() + get_hold_lifetime(purchase.mcc)
    hold_increase = update_hold(purchase, totals)
    FundingSwap.objects.bulk_create(
        FundingSwap(purchase=purchase, transaction=swap.transaction) for swap in swaps
    )

    if hold_increase > 0:
        notify_hold_placed(
            purchase, is_increment=context.purchase is not None, swaps=approval.funding_swaps
        )
    else:
        publish_account_change(user_id=user_id)


def apply_hold_request(context: EventContext) -> DeclineReason | None:
    """Hold the funds and return None, or list the decline and return its reason."""
    totals = compute_totals(context.purchase_events, context.local_currency)
    decision = _decide_request(context, totals)
    if isinstance(decision, Decline):
        _record_decline(context, decision)
        return decision.reason

    # A request for zero only checks the card.
    if context.event.amount:
        consume_dcc_allowance(context)
        _place_hold(context, totals, decision)
    return None
