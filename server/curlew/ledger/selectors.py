from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from curlew.core.currencies import WALLET_CURRENCIES
from curlew.core.money import ZERO
from curlew.ledger.models import Wallet
from curlew.rates.freshness import RateFreshness, combine_freshness
from curlew.rates.rate_table import get_indicative_rates
from curlew.users.models import User


@dataclass(frozen=True)
class ValuedWallet:
    """A wallet with the indicative AUD value of its balance."""

    id: UUID
    currency: str
    balance: Decimal
    held_amount: Decimal
    balance_aud: Decimal
    # None if `balance_aud` needed no rate.
    rate_freshness: RateFreshness | None
    updated_at: datetime


@dataclass(frozen=True)
class TotalBalance:
    total_aud: Decimal
    rate_freshness: RateFreshness | None


def get_wallet(*, user_id: UUID, currency: str) -> Wallet:
    return Wallet.objects.get(user_id=user_id, currency=currency)


def list_valued_wallets(*, user: User) -> list[ValuedWallet]:
    """Return the wallets of `user` in the order of WALLET_CURRENCIES."""
    wallets = sorted(
        user.wallets.all(), key=lambda wallet: WALLET_CURRENCIES.index(wallet.currency)
    )
    rates = get_indicative_rates(wallet.currency for wallet in wallets if wallet.balance)
    return [
        ValuedWallet(
            id=wallet.id,
            currency=wallet.currency,
            balance=wallet.balance,
            held_amount=wallet.held_amount,
            balance_aud=(
                rates.convert_to_aud(wallet.balance, wallet.currency) if wallet.balance else ZERO
            ),
            rate_freshness=rates.freshness_by_currency.get(wallet.currency),
            updated_at=wallet.updated_at,
        )
        for wallet in wallets
    ]


def sum_wallets(wallets: list[ValuedWallet]) -> TotalBalance:
    return TotalBalance(
        total_aud=sum((wallet.balance_aud for wallet in wallets), ZERO),
        rate_freshness=combine_freshness(
            [wallet.rate_freshness for wallet in wallets if wallet.rate_freshness]
        ),
    )


def compute_total_balance(*, user: User) -> TotalBalance:
    return sum_wallets(list_valued_wallets(user=user))
