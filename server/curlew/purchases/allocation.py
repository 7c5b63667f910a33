"""Divides a purchase's hold and captures between its wallet and the AUD fallback."""

from dataclasses import dataclass
from decimal import Decimal

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import ZERO
from curlew.ledger.models import Wallet
from curlew.purchases.amounts import ZERO_AMOUNT, CardAmount
from curlew.purchases.models import Purchase
from curlew.purchases.totals import PurchaseTotals


@dataclass(frozen=True)
class Allocation:
    """What a purchase has taken from the wallet in `currency`, and what AUD covers instead."""

    currency: str
    held: Decimal = ZERO
    debited: Decimal = ZERO
    # `local` is in `currency`. Both stay zero if `currency` is AUD.
    fallback_held: CardAmount = ZERO_AMOUNT
    fallback_debited: CardAmount = ZERO_AMOUNT

    @property
    def wallet_amount(self) -> Decimal:
        return self.held + self.debited

    @property
    def fallback(self) -> CardAmount:
        return self.fallback_held + self.fallback_debited

    @property
    def total_amount(self) -> Decimal:
        """The hold and the captures in `currency`, whichever wallet covers them."""
        return self.wallet_amount + self.fallback.local

    @property
    def held_by_currency(self) -> dict[str, Decimal]:
        return self._group_by_currency(self.held, self.fallback_held)

    @property
    def debited_by_currency(self) -> dict[str, Decimal]:
        return self._group_by_currency(self.debited, self.fallback_debited)

    @property
    def charged_by_currency(self) -> dict[str, Decimal]:
        return self._group_by_currency(self.wallet_amount, self.fallback)

    def _group_by_currency(self, amount: Decimal, fallback: CardAmount) -> dict[str, Decimal]:
        parts = [(self.currency, amount), (HOME_CURRENCY, fallback.aud)]
        return {currency: part for currency, part in parts if part}


@dataclass(frozen=True)
class IncreaseSource:
    """Where an increase of a purchase comes from."""

    wallet: Wallet
    # Whether AUD covers the whole increase, whatever `wallet` has.
    is_from_aud: bool
    # Its rate prices the part that AUD covers.
    event_amount: CardAmount


def get_allocation(purchase: Purchase) -> Allocation:
    currency = purchase.transaction.currency
    captured = purchase.captured_amount
    return Allocation(
        currency,
        held=purchase.held_amount,
        debited=captured.get_wallet_amount(currency) - purchase.fallback_debited_amount,
        fallback_held=CardAmount(purchase.fallback_held_amount, purchase.fallback_held_amount_aud),
        fallback_debited=CardAmount(
            purchase.fallback_debited_amount, purchase.fallback_debited_amount_aud
        ),
    )


def find_paying_currency(purchase: Purchase | None, totals: PurchaseTotals) -> str | None:
    """Return the currency of the wallet that `purchase` keeps, or None if it must choose one.

    It chooses again once it holds and debits nothing, or if a foreign wallet no longer has its
    currency, as when a hotel holds EUR and then charges in AUD.
    """
    if purchase is None or get_allocation(purchase).total_amount == 0:
        return None
    currency = purchase.transaction.currency
    return currency if currency in (HOME_CURRENCY, totals.local_currency) else None


def _resize_fallback(fallback: CardAmount, local: Decimal, rate_source: CardAmount) -> CardAmount:
    """Shrink `fallback` to `local` at its own rate, or grow it at the rate of `rate_source`."""
    return fallback.prorate_amount(local) + rate_source.convert_at_rate(local - fallback.local)


def allocate_totals(
    totals: PurchaseTotals, previous: Allocation, source: IncreaseSource
) -> Allocation:
    """Return the allocation of `totals` that follows `previous`.

    An increase takes what a foreign wallet has, and the rest from AUD. A decrease goes back to
    AUD first.
    """
    wallet = source.wallet
    total_held = totals.held.get_wallet_amount(wallet.currency)
    total_debited = totals.captured.get_wallet_amount(wallet.currency)
    if wallet.currency == HOME_CURRENCY:
        return Allocation(HOME_CURRENCY, total_held, total_debited)

    held, debited = previous.held, previous.debited
    if not source.is_from_aud:
        debit_increase = max(total_debited - debited - previous.fallback_debited.local, ZERO)
        debited += debit_increase
        held = max(held - debit_increase, total_held - previous.fallback_held.local, ZERO)

    funds = wallet.balance + previous.wallet_amount
    debited = min(debited, total_debited, funds)
    held = min(held, total_held, funds - debited)
    return Allocation(
        wallet.currency,
        held,
        debited,
        _resize_fallback(previous.fallback_held, total_held - held, source.event_amount),
        _resize_fallback(previous.fallback_debited, total_debited - debited, source.event_amount),
    )
