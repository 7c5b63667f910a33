"""Makes a purchase's holds, debits and history rows equal its totals."""

from decimal import Decimal

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import ZERO
from curlew.ledger.journal import (
    build_hold_posting,
    build_system_posting,
    build_wallet_posting,
    post_entry,
)
from curlew.ledger.models import (
    Account,
    Posting,
    Transaction,
    TransactionKind,
    TransactionState,
)
from curlew.ledger.selectors import get_wallet
from curlew.purchases.allocation import Allocation, IncreaseSource, allocate_totals, get_allocation
from curlew.purchases.amounts import CardAmount, sum_amounts
from curlew.purchases.models import Purchase, is_dcc_payment
from curlew.purchases.records import get_merchant_details
from curlew.purchases.totals import PurchaseTotals


def _derive_state(*, is_held: bool, is_debited: bool) -> TransactionState:
    if is_held:
        return TransactionState.PENDING
    return TransactionState.SETTLED if is_debited else TransactionState.REVERSED


def _set_price(transaction: Transaction, price: CardAmount, local_currency: str) -> None:
    transaction.local_amount = price.local
    transaction.local_currency = local_currency
    transaction.rate = price.compute_rate(local_currency)


def _save_transaction(
    transaction: Transaction, totals: PurchaseTotals, allocation: Allocation
) -> None:
    transaction.state = _derive_state(is_held=bool(totals.held), is_debited=bool(totals.captured))
    if totals.charged:
        transaction.amount = -allocation.wallet_amount
        _set_price(transaction, totals.charged, totals.local_currency)
    elif reversed_price := totals.captures or totals.authorized:
        transaction.amount = -reversed_price.get_wallet_amount(transaction.currency)
        _set_price(transaction, reversed_price, totals.local_currency)
    transaction.save()


def _build_fallback_transaction(parent: Transaction) -> Transaction:
    return Transaction(
        user_id=parent.user_id,
        wallet=get_wallet(user_id=parent.user_id, currency=HOME_CURRENCY),
        currency=HOME_CURRENCY,
        kind=TransactionKind.CARD_PURCHASE,
        parent=parent,
        is_cash_withdrawal=parent.is_cash_withdrawal,
        **get_merchant_details(parent),
        **parent.annotation_fields,
    )


def _save_fallback_transaction(parent: Transaction, allocation: Allocation) -> Transaction:
    """Make the AUD rows under `parent` sum to the fallback, by changing the latest one."""
    rows = parent.children.order_by("created_at")
    *earlier_rows, transaction = rows or [_build_fallback_transaction(parent)]
    amount = allocation.fallback - sum_amounts(
        CardAmount(row.local_amount or ZERO, -row.amount) for row in earlier_rows
    )
    transaction.state = _derive_state(
        is_held=bool(allocation.fallback_held), is_debited=bool(amount)
    )
    if amount:
        transaction.amount = -amount.aud
        _set_price(transaction, abs(amount), allocation.currency)
    transaction.save()
    return transaction


def _build_postings(
    transaction: Transaction, *, hold_change: Decimal, debit_change: Decimal
) -> list[Posting]:
    return [
        build_wallet_posting(transaction.wallet, -hold_change - debit_change, transaction),
        build_hold_posting(transaction.wallet, hold_change, transaction),
        build_system_posting(Account.CARD_SETTLEMENT, debit_change, transaction.currency),
    ]


def _post_difference(transaction: Transaction, before: Allocation, after: Allocation) -> None:
    postings = _build_postings(
        transaction,
        hold_change=after.held - before.held,
        debit_change=after.debited - before.debited,
    )
    if before.fallback or after.fallback:
        postings += _build_postings(
            _save_fallback_transaction(transaction, after),
            hold_change=after.fallback_held.aud - before.fallback_held.aud,
            debit_change=after.fallback_debited.aud - before.fallback_debited.aud,
        )
    post_entry(postings, allow_overdraft=True)


def update_charges(purchase: Purchase, totals: PurchaseTotals, source: IncreaseSource) -> None:
    """Post the change that makes `source` pay `totals`. The caller saves `purchase`."""
    transaction, wallet = purchase.transaction, source.wallet
    previous = get_allocation(purchase)
    if wallet.currency != previous.currency:
        _post_difference(transaction, previous, Allocation(previous.currency))
        previous = Allocation(wallet.currency)
        transaction.wallet, transaction.currency = wallet, wallet.currency

    allocation = allocate_totals(totals, previous, source)
    _save_transaction(transaction, totals, allocation)
    _post_difference(transaction, previous, allocation)

    purchase.held_amount, purchase.held_amount_aud = allocation.held, totals.held.aud
    purchase.captured_local_amount = totals.captured.local
    purchase.captured_amount_aud = totals.captured.aud
    purchase.operator_fee = totals.operator_fee
    purchase.fallback_held_amount = allocation.fallback_held.local
    purchase.fallback_held_amount_aud = allocation.fallback_held.aud
    purchase.fallback_debited_amount = allocation.fallback_debited.local
    purchase.fallback_debited_amount_aud = allocation.fallback_debited.aud
    purchase.is_charge_reversed = totals.is_charge_reversed
    purchase.is_partially_approved = totals.is_partially_approved
    purchase.is_dcc = is_dcc_payment(
        transaction.local_currency, transaction.merchant_country, purchase.payment_channel
    )
