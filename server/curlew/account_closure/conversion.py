"""Converts the balance of every foreign wallet to AUD."""

from decimal import Decimal
from uuid import UUID

from curlew.core.currencies import HOME_CURRENCY, WALLET_CURRENCIES
from curlew.core.money import ZERO
from curlew.ledger.journal import (
    lock_wallets,
)
from curlew.ledger.models import Account, TransactionKind, Wallet
from curlew.ledger.services import create_transaction, post_transaction
from curlew.rates.rate_table import RateTable, get_tradable_rates
from curlew.swaps.pricing import price_buy_amount
from curlew.swaps.services import post_swap


def _post_remainder(wallet: Wallet, remainder: Decimal) -> None:
    transaction = create_transaction(
        wallet=wallet,
        kind=TransactionKind.SWAP,
        amount=-remainder,
        local_amount=ZERO,
        local_currency=HOME_CURRENCY,
        reference="Account closure: remainder below one cent",
    )
    post_transaction(transaction, counter_account=Account.ROUNDING)


def _convert_wallet(wallet: Wallet, rates: RateTable) -> Decimal:
    """Swap `wallet` to AUD, post any remainder to Account.ROUNDING, and return the AUD bought."""
    terms = price_buy_amount(
        rates,
        from_currency=wallet.currency,
        to_currency=HOME_CURRENCY,
        buy_amount=rates.convert_to_aud(wallet.balance, wallet.currency),
    )
    if terms.buy_amount > 0:
        post_swap(user_id=wallet.user_id, terms=terms, reference="Account closure")
    if remainder := wallet.balance - terms.sell_amount:
        _post_remainder(wallet, remainder)
    return terms.buy_amount


def convert_balances_to_aud(*, user_id: UUID) -> Decimal:
    """Return the new AUD balance. The caller locks the user."""
    all_wallets = lock_wallets(user_ids=[user_id], currencies=WALLET_CURRENCIES)
    wallets = [wallet for wallet in all_wallets if wallet.balance != 0]
    rates = get_tradable_rates(wallet.currency for wallet in wallets)

    balance_aud = ZERO
    for wallet in wallets:
        is_foreign = wallet.currency != HOME_CURRENCY
        balance_aud += _convert_wallet(wallet, rates) if is_foreign else wallet.balance
    return balance_aud
