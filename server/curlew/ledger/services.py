from decimal import Decimal
from typing import Any

from curlew.core.currencies import WALLET_CURRENCIES
from curlew.ledger.journal import build_system_posting, build_wallet_posting, post_entry
from curlew.ledger.models import Account, Transaction, TransactionKind, TransactionState, Wallet
from curlew.users.models import User


def create_wallets(*, user: User) -> None:
    """Create the missing wallets of `user`."""
    wallets = [Wallet(user=user, currency=currency) for currency in WALLET_CURRENCIES]
    Wallet.objects.bulk_create(wallets, ignore_conflicts=True)


def create_transaction(
    *,
    wallet: Wallet,
    kind: TransactionKind,
    amount: Decimal,
    state: TransactionState = TransactionState.SETTLED,
    **details: Any,
) -> Transaction:
    """Add a row to the history of `wallet`. `details` are optional Transaction fields."""
    return Transaction.objects.create(
        user_id=wallet.user_id,
        wallet=wallet,
        currency=wallet.currency,
        kind=kind,
        amount=amount,
        state=state,
        **details,
    )


def post_transaction(
    transaction: Transaction, *, counter_account: Account, allow_overdraft: bool = False
) -> None:
    """Post the whole amount of `transaction` between its wallet and a system account."""
    post_entry(
        [
            build_wallet_posting(transaction.wallet, transaction.amount, transaction),
            build_system_posting(counter_account, -transaction.amount, transaction.currency),
        ],
        allow_overdraft=allow_overdraft,
    )


def post_system_transfer(
    amount: Decimal, currency: str, *, source: Account, destination: Account
) -> None:
    """Move the signed `amount` between two system accounts."""
    post_entry(
        [
            build_system_posting(source, -amount, currency),
            build_system_posting(destination, amount, currency),
        ]
    )
