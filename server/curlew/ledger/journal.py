"""The double-entry journal: the only code that changes a wallet's amounts."""

import uuid
from collections import defaultdict
from collections.abc import Iterable, Sequence
from decimal import Decimal
from typing import Any

from django.db.models import DecimalField, F, UUIDField
from django.db.models.expressions import Combinable
from django.db.transaction import atomic
from django.utils import timezone

from curlew.core.errors import ApiError
from curlew.core.expressions import Constant
from curlew.core.money import ZERO, has_wallet_precision
from curlew.ledger.models import Account, Posting, Transaction, Wallet

AMOUNT_OUTPUT_FIELD: DecimalField = DecimalField()
ID_OUTPUT_FIELD: UUIDField = UUIDField()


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


def _build_increment(field_name: str, amount: Decimal) -> Combinable:
    return F(field_name) + Constant(amount, AMOUNT_OUTPUT_FIELD)


def _update_wallet(wallet_id: uuid.UUID, postings: list[Posting], allow_overdraft: bool) -> None:
    balance_change = _sum_account(postings, Account.AVAILABLE)
    held_change = _sum_account(postings, Account.HELD)

    changes = {"balance": _build_increment("balance", balance_change), "updated_at": timezone.now()}
    if held_change:
        changes["held_amount"] = _build_increment("held_amount", held_change)

    conditions: dict[str, Any] = {"id": wallet_id}
    if balance_change < 0 and not allow_overdraft:
        conditions["balance__gte"] = -balance_change
    if Wallet.objects.filter(**conditions).update(**changes) == 0:
        raise InsufficientFundsError(postings[0].currency)


def post_entry(postings: Sequence[Posting], *, allow_overdraft: bool = False) -> None:
    """Append one journal entry and apply it to its wallets, or do nothing and raise.

    `postings` must sum to zero in each currency, which the database checks at commit. Zero
    postings are dropped. The Wallet instances in `postings` are not refreshed.
    """
    postings = [posting for posting in postings if posting.amount != 0]
    # With an expression in each row, `bulk_create` inserts through VALUES. Its default, UNNEST
    # over one array per column, makes a short entry about 15% slower.
    entry_id = Constant(uuid.uuid4(), ID_OUTPUT_FIELD)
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

    A transaction calls this once, first, if it decides by a balance or posts several entries.
    """
    wallets = Wallet.objects.filter(user_id__in=user_ids, currency__in=currencies)
    return list(wallets.order_by("id").select_for_update(no_key=True))
