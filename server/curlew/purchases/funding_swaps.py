"""The "Use my other wallets" control: swaps that cover a purchase's shortfall."""

from collections.abc import Iterable, Mapping
from decimal import Decimal

from curlew.core.currencies import HOME_CURRENCY
from curlew.ledger.models import Wallet
from curlew.rates.errors import RatesUnavailableError
from curlew.rates.rate_table import get_tradable_rates
from curlew.swaps.pricing import SwapTerms, price_buy_amount


def _get_sellable_balances(wallets: Iterable[Wallet], to_currency: str) -> dict[str, Decimal]:
    return {
        wallet.currency: wallet.balance
        for wallet in wallets
        if wallet.balance > 0 and wallet.currency != to_currency
    }


def plan_funding_swaps(
    *, wallets: Iterable[Wallet], to_currency: str, shortfall: Decimal
) -> list[SwapTerms]:
    """Return swaps from `wallets` that buy exactly `shortfall`, or none if they cannot.

    AUD is sold first, then the wallets that are worth most. Stale rates buy nothing, as in any
    other swap.
    """
    balances = _get_sellable_balances(wallets, to_currency)
    try:
        rates = get_tradable_rates([to_currency, *balances])
    except RatesUnavailableError:
        return []

    def get_sort_key(currency: str) -> tuple[bool, Decimal, str]:
        balance_aud = rates.convert_to_aud(balances[currency], currency)
        return currency != HOME_CURRENCY, -balance_aud, currency

    swaps = []
    for currency in sorted(balances, key=get_sort_key):
        max_buy_amount = rates.compute_buy_amount(balances[currency], currency, to_currency)
        buy_amount = min(shortfall, max_buy_amount)
        if buy_amount > 0:
            swaps.append(
                price_buy_amount(
                    rates, from_currency=currency, to_currency=to_currency, buy_amount=buy_amount
                )
            )
            shortfall -= buy_amount
    return swaps if shortfall == 0 else []


def compute_missing_aud(
    *, wallets_by_currency: Mapping[str, Wallet], to_currency: str, shortfall: Decimal
) -> Decimal | None:
    """Return the smallest load after which `plan_funding_swaps` can buy `shortfall`.

    Return None if the rates are stale, because then no load lets it.
    """
    balances = _get_sellable_balances(wallets_by_currency.values(), to_currency)
    try:
        rates = get_tradable_rates([to_currency, *balances])
    except RatesUnavailableError:
        return None

    remaining_shortfall = shortfall - sum(
        rates.compute_buy_amount(balance, currency, to_currency)
        for currency, balance in balances.items()
        if currency != HOME_CURRENCY
    )
    if to_currency == HOME_CURRENCY:
        return remaining_shortfall
    required_aud = rates.compute_sell_amount(remaining_shortfall, HOME_CURRENCY, to_currency)
    return required_aud - wallets_by_currency[HOME_CURRENCY].balance
