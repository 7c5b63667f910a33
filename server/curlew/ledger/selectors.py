from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from curlew.core.currencies import WALLET_CURRENCIES
from curlew.core.money import ZERO
from curlew.ledger.models import Wallet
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
    updated_at: datetime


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
            updated_at=wallet.updated_at,
        )
        for wallet in wallets
    ]


def compute_total_balance_aud(*, user: User) -> Decimal:
    return sum((wallet.balance_aud for wallet in list_valued_wallets(user=user)), ZERO)
