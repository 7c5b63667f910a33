"""The double-entry journal: the only code that changes a wallet's amounts."""

import uuid
from collections import defaultdict
from collections.abc import Iterable, Sequence
from decimal import Decimal

from django.db.models import F
from django.db.transaction import atomic
from django.utils import timezone

from curlew.core.errors import ApiError
from curlew.core.money import ZERO, has_wallet_precision
from curlew.ledger.models import Account, Posting, Transaction, Wallet


class InsufficientFundsError(ApiError):
    code = "insufficient_funds"

    def __init__(self, currency: str) -> None:
        super().__init__(f"You don't have enough in your {currency} wallet.")


def build_wallet_posting(
    wallet: Wallet, amount: Decimal, transaction: Transaction | None
) -> Posting:
    """Add the signed `amount` to the wallet's balance, as part of `transaction`."""
    return Posting(
        account=Account.AVAILABLE,
        wallet_id=wallet.id,
        transaction_id=transaction.id if transaction else None,
        currency=wallet.currency,
        amount=amount,
    )


def build_hold_posting(wallet: Wallet, amount: Decimal, transaction: Transaction) -> Posting:
    """Add the signed `amount` to the wallet's held amount, as part of `transaction`."""
    posting = build_wallet_posting(wallet, amount, transaction)
    posting.account = Account.HELD
    return posting


def build_system_posting(account: Account, amount: Decimal, currency: str) -> Posting:
    return Posting(account=account, currency=currency, amount=amount)


def _sum_account(postings: list[Posting], account: Account) -> Decimal:
    return sum((posting.amount for posting in postings if posting.account == account), ZERO)


def _update_wallet(wallet_id: uuid.UUID, postings: list[Posting], allow_overdraft: bool) -> None:
    balance_change = _sum_account(postings, Account.AVAILABLE)
    wallets = Wallet.objects.filter(id=wallet_id)
    if balance_change < 0 and not allow_overdraft:
        wallets = wallets.filter(balance__gte=-balance_change)
    updated_row_count = wallets.update(
        balance=F("balance") + balance_change,
        held_amount=F("held_amount") + _sum_account(postings, Account.HELD),
        updated_at=timezone.now(),
    )
    if updated_row_count == 0:
        raise InsufficientFundsError(postings[0].currency)


def post_entry(postings: Sequence[Posting], *, allow_overdraft: bool = False) -> None:
    """Append one journal entry and apply it to its wallets, or do nothing and raise.

    `postings` must sum to zero in each currency, which the database checks at commit. Zero
    postings are dropped. The Wallet instances in `postings` are not refreshed.
    """
    postings = [posting for posting in postings if posting.amount != 0]
    entry_id = uuid.uuid4()
    posted_at = timezone.now()

    postings_by_wallet_id: dict[uuid.UUID, list[Posting]] = defaultdict(list)
    for posting in postings:
        if not has_wallet_precision(posting.amount, posting.currency):
            raise ValueError(
                f"amount {posting.amount} has too many decimals for {posting.currency}"
            )
        posting.entry_id = entry_id
        posting.created_at = posted_at
        if posting.wallet_id is not None:
            postings_by_wallet_id[posting.wallet_id].append(posting)

    # With no savepoint, InsufficientFundsError also aborts the caller's transaction.
    with atomic(savepoint=False):
        # Updating in id order keeps concurrent entries from deadlocking.
        for wallet_id in sorted(postings_by_wallet_id):
            _update_wallet(wallet_id, postings_by_wallet_id[wallet_id], allow_overdraft)
        Posting.objects.bulk_create(postings)


def lock_wallets(*, user_ids: Iterable[uuid.UUID], currencies: Iterable[str]) -> list[Wallet]:
    """Lock the users' wallets in `currencies`, in id order, and return their current rows.

    Call it once, before `post_entry`, in a transaction that reads a balance or posts twice.
    """
    wallets = Wallet.objects.filter(user_id__in=user_ids, currency__in=currencies)
    return list(wallets.order_by("id").select_for_update(no_key=True))
