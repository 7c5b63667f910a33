"""Chooses the wallet that pays a request, and the swaps of "Use my other wallets"."""

from bisect import bisect_left
from collections.abc import Callable, Iterable, Sequence
from contextlib import suppress
from dataclasses import dataclass, replace
from decimal import Decimal

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import get_minor_unit
from curlew.ledger.models import Wallet
from curlew.rates.errors import RatesUnavailableError
from curlew.rates.rate_table import RateTable, get_indicative_rates, get_tradable_rates
from curlew.swaps.pricing import SwapTerms, price_buy_amount


@dataclass(frozen=True)
class Price:
    """What a request needs: `amount` from the wallet in `currency`, or else `amount_aud`."""

    currency: str
    amount: Decimal
    amount_aud: Decimal


@dataclass(frozen=True)
class Funding:
    wallet_currency: str
    swaps: Sequence[SwapTerms] = ()


def find_smallest_amount(
    predicate: Callable[[Decimal], bool], *, unit: Decimal, max_amount: Decimal
) -> Decimal:
    """Return the first multiple of `unit` from which `predicate` is true, by bisection.

    If it is true for none up to `max_amount`, return the next multiple.
    """
    unit_counts = range(int(max_amount / unit) + 1)
    return unit * bisect_left(unit_counts, True, key=lambda count: predicate(unit * count))


@dataclass(frozen=True)
class Funds:
    balances: dict[str, Decimal]
    # None if no wallet may be swapped.
    swap_rates: RateTable | None
    # None unless the AUD balance is negative.
    debt_rates: RateTable | None

    def plan_funding(self, price: Price) -> Funding | None:
        """Return how to pay `price`, or None if the funds are insufficient."""
        if price.amount == 0:
            return Funding(price.currency)
        if not self._is_debt_covered_after(price):
            return None
        if price.amount <= self.balances[price.currency]:
            return Funding(price.currency)
        if price.amount_aud <= self.balances[HOME_CURRENCY]:
            return Funding(HOME_CURRENCY)
        swaps = self._plan_swaps(price)
        return Funding(price.currency, swaps) if swaps else None

    def compute_shortfall_aud(self, price: Price) -> Decimal:
        """Return the smallest load after which `plan_funding` can pay `price`."""
        aud_balance = self.balances[HOME_CURRENCY]

        def is_sufficient(load_aud: Decimal) -> bool:
            funds = replace(self, balances=self.balances | {HOME_CURRENCY: aud_balance + load_aud})
            return funds.plan_funding(price) is not None

        return find_smallest_amount(
            is_sufficient,
            unit=get_minor_unit(HOME_CURRENCY),
            max_amount=price.amount_aud - aud_balance,
        )

    def _is_debt_covered_after(self, price: Price) -> bool:
        """Return whether the foreign wallets would still be worth a negative AUD balance."""
        if self.debt_rates is None or self.balances[HOME_CURRENCY] >= 0:
            return True
        balances = self.balances | {price.currency: self.balances[price.currency] - price.amount}
        total_aud = sum(
            self.debt_rates.convert_to_aud(balance, currency)
            for currency, balance in balances.items()
            if balance
        )
        return total_aud >= 0

    def _plan_swaps(self, price: Price) -> list[SwapTerms]:
        """Return swaps that buy exactly what the wallet of `price` lacks, or none if they cannot.

        AUD is sold first, then the wallets that are worth most.
        """
        rates, to_currency = self.swap_rates, price.currency
        if rates is None:
            return []

        def get_sort_key(currency: str) -> tuple[bool, Decimal, str]:
            balance_aud = rates.convert_to_aud(self.balances[currency], currency)
            return currency != HOME_CURRENCY, -balance_aud, currency

        funded_currencies = {currency for currency, balance in self.balances.items() if balance > 0}
        shortfall = price.amount - self.balances[to_currency]
        swaps = []
        for currency in sorted(funded_currencies - {to_currency}, key=get_sort_key):
            pair = {"from_currency": currency, "to_currency": to_currency}
            buy_amount = min(shortfall, rates.compute_buy_amount(self.balances[currency], **pair))
            if buy_amount > 0:
                swaps.append(price_buy_amount(rates, **pair, buy_amount=buy_amount))
                shortfall -= buy_amount
        return swaps if shortfall == 0 else []


def load_funds(wallets: Iterable[Wallet], *, price_currency: str, allows_swaps: bool) -> Funds:
    """Read the rates that a decision needs. Stale rates swap nothing, but still value a debt."""
    balances = {wallet.currency: wallet.balance for wallet in wallets}
    currencies = [price_currency, *(currency for currency, balance in balances.items() if balance)]
    swap_rates = None
    if allows_swaps:
        with suppress(RatesUnavailableError):
            swap_rates = get_tradable_rates(currencies)
    debt_rates = get_indicative_rates(currencies) if balances[HOME_CURRENCY] < 0 else None
    return Funds(balances, swap_rates, debt_rates)
