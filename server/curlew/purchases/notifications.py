"""What the user is told about their card's activity."""

from collections.abc import Sequence
from decimal import Decimal

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import ZERO, format_money
from curlew.ledger.models import Transaction
from curlew.ledger.notifications import notify_about_transaction
from curlew.purchases.models import DeclineReason, Purchase
from curlew.swaps.pricing import SwapTerms

DECLINE_MESSAGES: dict[str, str] = {
    DeclineReason.INSUFFICIENT_FUNDS: "You don't have enough. Load {shortfall} and try again.",
    DeclineReason.CARD_FROZEN: "Your card is frozen. Unfreeze it and try again.",
    DeclineReason.CARD_INACTIVE: "This card isn't activated yet. Activate it and try again.",
    DeclineReason.CARD_CANCELLED: "This card was cancelled. Use your current card instead.",
    DeclineReason.ONLINE_DISABLED: "Online payments are off. Turn them on in Card controls.",
    DeclineReason.IN_STORE_DISABLED: "In-store payments are off. Turn them on in Card controls.",
    DeclineReason.ATM_DISABLED: "Cash withdrawals are off. Turn them on in Card controls.",
    DeclineReason.DAILY_LIMIT_EXCEEDED: "That's over your daily limit. Change it in Card controls.",
    DeclineReason.DCC_BLOCKED: (
        "They tried to charge you in AUD at their own rate. Try again in the local currency."
    ),
}
DCC_ADVICE = "They charged you in AUD at their own rate. Choose the local currency next time."


def describe_purchase(purchase: Purchase) -> str:
    """Return text such as "EUR 40.00 at Chez Margot"."""
    transaction = purchase.transaction
    price = format_money(transaction.local_amount or ZERO, transaction.local_currency)
    return f"{price} at {transaction.merchant_name}"


def describe_credits(transactions: Sequence[Transaction]) -> str:
    """Return a sentence such as "We've added EUR 40.00 to your EUR wallet."."""
    phrases = [
        f"{format_money(credit.amount, credit.currency)} to your {credit.currency} wallet"
        for credit in transactions
    ]
    return f"We've added {' and '.join(phrases)}."


def _describe_payment(purchase: Purchase) -> str:
    text = f"Paid from your {purchase.transaction.currency} wallet"
    if purchase.shortfall_amount_aud > 0:
        shortfall = format_money(purchase.shortfall_amount_aud, HOME_CURRENCY)
        text += f", with {shortfall} from your AUD wallet"
    return f"{text}. {DCC_ADVICE}" if purchase.is_dcc else f"{text}."


def notify_hold_placed(
    purchase: Purchase, *, is_increment: bool, swaps: Sequence[SwapTerms]
) -> None:
    title = describe_purchase(purchase)
    if is_increment:
        title = f"Hold raised to {title}"
    body = _describe_payment(purchase)
    if swaps:
        sold_amounts = [format_money(terms.sell_amount, terms.from_currency) for terms in swaps]
        body += f" We swapped {' and '.join(sold_amounts)} to cover it."
    notify_about_transaction(purchase.transaction, title=title, body=body)


def notify_capture(purchase: Purchase, *, overdraft_aud: Decimal = ZERO) -> None:
    body = _describe_payment(purchase)
    if overdraft_aud > 0:
        overdraft = format_money(overdraft_aud, HOME_CURRENCY)
        body += f" Your AUD wallet is now below zero. Load {overdraft} to fix it."
    notify_about_transaction(purchase.transaction, title=describe_purchase(purchase), body=body)


def notify_decline(purchase: Purchase) -> None:
    shortfall = format_money(purchase.decline_shortfall_aud or ZERO, HOME_CURRENCY)
    notify_about_transaction(
        purchase.transaction,
        title=f"Declined: {describe_purchase(purchase)}",
        body=DECLINE_MESSAGES[purchase.transaction.decline_reason].format(shortfall=shortfall),
    )


def notify_hold_released(purchase: Purchase, released_amount: Decimal) -> None:
    currency = purchase.transaction.currency
    notify_about_transaction(
        purchase.transaction,
        title=f"Hold released: {purchase.transaction.merchant_name}",
        body=f"{format_money(released_amount, currency)} is back in your {currency} wallet.",
    )


def notify_refund(transactions: Sequence[Transaction]) -> None:
    notify_about_transaction(
        transactions[0],
        title=f"Refund from {transactions[0].merchant_name}",
        body=describe_credits(transactions),
    )
