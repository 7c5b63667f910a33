"""Prices a withdrawal: what each chosen wallet pays today, and what stays in it."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from django.db import models
from django.utils import timezone

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.dates import get_start_of_tomorrow
from curlew.core.money import ZERO
from curlew.ledger.journal import InsufficientFundsError
from curlew.ledger.models import Wallet
from curlew.ledger.selectors import get_wallet
from curlew.rates.errors import RatesUnavailableError
from curlew.rates.rate_table import get_tradable_rates
from curlew.sends.arrival_dates import compute_arrival_date
from curlew.sends.errors import NegativeAudBalanceError
from curlew.sends.limits import DAILY_SEND_CAP_AUD, compute_remaining_cap
from curlew.sends.review_rules import get_review_reason
from curlew.swaps.limits import compute_remaining_swap_cap
from curlew.swaps.pricing import SwapTerms, price_buy_amount, price_sell_amount
from curlew.swaps.services import QUOTE_LIFETIME, record_quote_request, store_quote
from curlew.users.models import User


class RemainderReason(models.TextChoices):
    """Why part of the amount that the user chose stays in its wallet."""

    SEND_CAP = "send_cap"
    SWAP_CAP = "swap_cap"
    RATE_UNAVAILABLE = "rate_unavailable"
    BELOW_ONE_CENT = "below_one_cent"


@dataclass(frozen=True)
class WithdrawalLine:
    """One wallet's part of a withdrawal. Only `amount_aud` is not in the wallet's currency."""

    wallet: Wallet
    amount: Decimal = ZERO
    amount_aud: Decimal = ZERO
    # None for AUD, and if `amount` is zero.
    terms: SwapTerms | None = None
    remainder: Decimal = ZERO
    remainder_reason: RemainderReason | None = None


@dataclass(frozen=True)
class WithdrawalQuote:
    amount: Decimal
    lines: list[WithdrawalLine]
    # The negative AUD balance that the lines repay before `amount` is paid out.
    debt_aud: Decimal
    quote_ids: list[UUID]
    review_reason: str
    # None if the payout would wait for an operator.
    arrives_on: date | None
    cap_resets_at: datetime
    daily_cap_aud: Decimal = DAILY_SEND_CAP_AUD

    @property
    def lifetime_seconds(self) -> int | None:
        return int(QUOTE_LIFETIME.total_seconds()) if self.quote_ids else None


def _price_foreign_wallet(
    wallet: Wallet, limit_aud: Decimal, limit_reason: RemainderReason
) -> WithdrawalLine:
    """Sell the whole balance of `wallet`, or the part of it that buys `limit_aud`."""

    def build_unsold_line(reason: RemainderReason) -> WithdrawalLine:
        return WithdrawalLine(wallet, remainder=wallet.balance, remainder_reason=reason)

    if wallet.balance == 0:
        return WithdrawalLine(wallet)
    try:
        rates = get_tradable_rates([wallet.currency])
    except RatesUnavailableError:
        return build_unsold_line(RemainderReason.RATE_UNAVAILABLE)

    pair = {"from_currency": wallet.currency, "to_currency": HOME_CURRENCY}
    terms = price_sell_amount(rates, **pair, sell_amount=wallet.balance)
    if terms.buy_amount == 0:
        return build_unsold_line(RemainderReason.BELOW_ONE_CENT)
    if limit_aud == 0:
        return build_unsold_line(limit_reason)
    if terms.buy_amount > limit_aud:
        terms = price_buy_amount(rates, **pair, buy_amount=limit_aud)
    remainder = wallet.balance - terms.sell_amount
    reason = limit_reason if remainder else None
    return WithdrawalLine(wallet, terms.sell_amount, terms.buy_amount, terms, remainder, reason)


def _price_foreign_wallets(
    user: User, currencies: Collection[str], send_limit_aud: Decimal
) -> list[WithdrawalLine]:
    limit_aud, limit_reason = min(
        (send_limit_aud, RemainderReason.SEND_CAP),
        (compute_remaining_swap_cap(user.id), RemainderReason.SWAP_CAP),
    )
    wallets = user.wallets.filter(currency__in=currencies).exclude(currency=HOME_CURRENCY)
    lines = []
    for wallet in wallets.exclude(balance=0, held_amount=0).order_by("currency"):
        lines.append(_price_foreign_wallet(wallet, limit_aud, limit_reason))
        limit_aud -= lines[-1].amount_aud
    return lines


def _price_aud_wallet(
    wallet: Wallet, aud_amount: Decimal | None, limit_aud: Decimal
) -> WithdrawalLine:
    available_amount = max(wallet.balance, ZERO)
    requested_amount = available_amount if aud_amount is None else aud_amount
    if requested_amount > available_amount:
        raise InsufficientFundsError(HOME_CURRENCY)
    amount = min(requested_amount, limit_aud)
    remainder = requested_amount - amount
    reason = RemainderReason.SEND_CAP if remainder else None
    return WithdrawalLine(wallet, amount, amount, remainder=remainder, remainder_reason=reason)


def quote_withdrawal(
    *, user: User, currencies: Collection[str], aud_amount: Decimal | None = None
) -> WithdrawalQuote:
    """Price the wallets in `currencies` within today's caps, and fix the rate of each swap.

    `aud_amount` replaces the AUD balance. Foreign wallets take the cap first, so that what stays
    is AUD, whose value does not move.
    """
    record_quote_request(user)
    aud_wallet = get_wallet(user_id=user.id, currency=HOME_CURRENCY)
    debt_aud = max(-aud_wallet.balance, ZERO)
    send_limit_aud = compute_remaining_cap(user) + debt_aud

    lines = _price_foreign_wallets(user, currencies, send_limit_aud)
    bought_aud = sum((line.amount_aud for line in lines), ZERO)
    if debt_aud > 0 and bought_aud <= debt_aud:
        raise NegativeAudBalanceError(debt_aud)
    if HOME_CURRENCY in currencies:
        lines.append(_price_aud_wallet(aud_wallet, aud_amount, send_limit_aud - bought_aud))

    amount = sum((line.amount_aud for line in lines), ZERO) - debt_aud
    review_reason = get_review_reason(
        user=user, amount=amount, balance_aud=aud_wallet.balance + bought_aud
    )
    return WithdrawalQuote(
        amount=amount,
        lines=lines,
        debt_aud=debt_aud,
        quote_ids=[store_quote(user, line.terms).id for line in lines if line.terms],
        review_reason=review_reason,
        arrives_on=None if review_reason else compute_arrival_date(timezone.localdate()),
        cap_resets_at=get_start_of_tomorrow(),
    )
