"""Returns a purchase's money, from a merchant's refund or an upheld dispute, at most once."""

from curlew.core.currencies import HOME_CURRENCY
from curlew.ledger.journal import build_system_posting, post_entry
from curlew.ledger.models import Account, Transaction, TransactionKind, Wallet
from curlew.ledger.services import create_transaction, post_transaction
from curlew.purchases.events import EventContext
from curlew.purchases.models import ExcessRefund, Purchase, PurchaseCredit
from curlew.purchases.notifications import notify_refund
from curlew.purchases.records import (
    build_event_details,
    create_related_transaction,
    save_purchase,
    update_cashback,
)
from curlew.purchases.totals import CardAmount, PurchaseTotals, compute_totals, convert_event_amount


def _allocate_credit(
    purchase: Purchase, amount: CardAmount, aud_wallet: Wallet
) -> dict[Wallet, CardAmount]:
    """Add `amount` to the purchase's credited totals, and return each wallet's part of it."""
    credited = CardAmount(purchase.credited_local_amount, purchase.credited_amount_aud)
    purchase.credited_local_amount += amount.local
    purchase.credited_amount_aud += amount.aud
    wallet = purchase.transaction.wallet
    if wallet.currency == HOME_CURRENCY:
        return {wallet: amount}

    # Rounding the totals, not each credit, returns exactly what was debited.
    credited_total = (credited + amount).get_wallet_amount(wallet.currency)
    credit = CardAmount(credited_total - credited.get_wallet_amount(wallet.currency), amount.aud)

    # The AUD shortfall is repaid first, at the rate at which it was taken.
    unpaid_shortfall = CardAmount(
        purchase.shortfall_amount - purchase.repaid_shortfall_amount,
        purchase.shortfall_amount_aud - purchase.repaid_shortfall_amount_aud,
    )
    repayment = unpaid_shortfall.compute_share(credit.local)
    purchase.repaid_shortfall_amount += repayment.local
    purchase.repaid_shortfall_amount_aud += repayment.aud
    return {wallet: credit.compute_share(credit.local - repayment.local), aud_wallet: repayment}


def credit_purchase(
    purchase: Purchase,
    totals: PurchaseTotals,
    *,
    amount: CardAmount,
    source: Account,
    aud_wallet: Wallet,
) -> list[Transaction]:
    """Credit `amount` from `source` to the wallets that paid, and return their new rows."""
    transactions: list[Transaction] = []
    for wallet, part in _allocate_credit(purchase, amount, aud_wallet).items():
        if part.get_wallet_amount(wallet.currency) == 0:
            continue
        transaction = create_related_transaction(
            purchase,
            wallet=wallet,
            kind=TransactionKind.REFUND,
            amount=part,
            parent=transactions[0] if transactions else None,
        )
        PurchaseCredit.objects.create(purchase=purchase, transaction=transaction)
        post_transaction(transaction, counter_account=source)
        transactions.append(transaction)

    save_purchase(purchase, totals)
    update_cashback(purchase, totals)
    return transactions


def _post_from_settlement(account: Account, amount: CardAmount, currency: str) -> None:
    wallet_amount = amount.get_wallet_amount(currency)
    post_entry(
        [
            build_system_posting(Account.CARD_SETTLEMENT, -wallet_amount, currency),
            build_system_posting(account, wallet_amount, currency),
        ]
    )


def _withhold_refund(purchase: Purchase, totals: PurchaseTotals, withheld: CardAmount) -> None:
    """Account for the part of a refund that would credit `purchase` twice.

    The part above the price waits for an operator. The rest repays the dispute credit.
    """
    excess = withheld.compute_share(totals.refunded.local - totals.charged.local)
    recovered = withheld.deduct_amount(excess)
    _post_from_settlement(Account.DISPUTES, recovered, purchase.transaction.currency)
    if excess.aud > 0:
        _post_from_settlement(Account.SUSPENSE, excess, HOME_CURRENCY)
        ExcessRefund.objects.create(purchase=purchase, amount_aud=excess.aud)


def _refund_known_purchase(context: EventContext, purchase: Purchase) -> list[Transaction]:
    events = context.purchase_events
    totals = compute_totals(events, context.local_currency)
    refund = convert_event_amount(events[-1], events, context.local_currency)

    # Before the first capture the price is not final, so it sets no limit.
    credit = refund
    if totals.captured:
        credit = refund.compute_share(totals.charged.local - purchase.credited_local_amount)
    _withhold_refund(purchase, totals, refund.deduct_amount(credit))
    return credit_purchase(
        purchase,
        totals,
        amount=credit,
        source=Account.CARD_SETTLEMENT,
        aud_wallet=context.aud_wallet,
    )


def _refund_unknown_purchase(context: EventContext) -> list[Transaction]:
    wallet = context.preferred_wallet
    amount = context.event.amount.get_wallet_amount(wallet.currency)
    if amount == 0:
        return []
    transaction = create_transaction(
        wallet=wallet, kind=TransactionKind.REFUND, amount=amount, **build_event_details(context)
    )
    post_transaction(transaction, counter_account=Account.CARD_SETTLEMENT)
    return [transaction]


def apply_refund(context: EventContext) -> None:
    if context.purchase is None:
        transactions = _refund_unknown_purchase(context)
    else:
        transactions = _refund_known_purchase(context, context.purchase)
    if transactions:
        notify_refund(transactions)
