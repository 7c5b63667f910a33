"""What the user is told about their card's activity."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import ZERO, format_app_money
from curlew.ledger.models import Transaction, TransactionState
from curlew.notifications.models import NotificationKind
from curlew.purchases.allocation import Allocation, get_allocation
from curlew.purchases.decline_reasons import DeclineReason
from curlew.purchases.models import CreditKind, Purchase, PurchaseCredit
from curlew.users.guards import RESTRICTION_CAP_AUD

DECLINE_MESSAGES: dict[str, str] = {
    DeclineReason.INSUFFICIENT_FUNDS: "You don't have enough. Load {shortfall} and try again.",
    DeclineReason.ACCOUNT_SUSPENDED: "Your account is suspended. Message us to sort it out.",
    DeclineReason.CARD_FROZEN: "Your card is frozen. Unfreeze it and try again.",
    DeclineReason.CARD_INACTIVE: "This card isn't activated yet. Activate it and try again.",
    DeclineReason.CARD_CANCELLED: "This card was cancelled. Use your current card instead.",
    DeclineReason.TOKEN_INACTIVE: (
        "Your card is suspended or removed on that device. Check it in Phone wallets."
    ),
    DeclineReason.ONLINE_DISABLED: "Online payments are off. Turn them on in Card controls.",
    DeclineReason.IN_STORE_DISABLED: "In-store payments are off. Turn them on in Card controls.",
    DeclineReason.ATM_DISABLED: "Cash withdrawals are off. Turn them on in Card controls.",
    DeclineReason.DAILY_LIMIT_EXCEEDED: "That's over your daily limit. Change it in Card controls.",
    DeclineReason.RECENT_PASSWORD_RESET: (
        "For 24 hours after a password reset, a new phone wallet can't pay and online spending is "
        f"limited to {format_app_money(RESTRICTION_CAP_AUD, HOME_CURRENCY)}. "
        "Contact us if it can't wait."
    ),
    DeclineReason.DCC_BLOCKED: (
        "They tried to charge you in AUD at their own rate. Try again in the local currency."
    ),
    DeclineReason.INCORRECT_PIN: "The PIN was wrong. Try again, or set a new one in the app.",
    DeclineReason.PIN_BLOCKED: "Too many wrong PINs were entered. Set a new one in the app.",
    DeclineReason.INCORRECT_CVV: "The security code was wrong. Check it and try again.",
    DeclineReason.INCORRECT_EXPIRY: "The expiry date was wrong. Check it and try again.",
    DeclineReason.CARD_EXPIRED: "This card has expired. Replace it in the app.",
    DeclineReason.SUSPECTED_FRAUD: "It looked unusual. If it wasn't you, freeze your card.",
    DeclineReason.TIMEOUT: "It took too long to go through. You weren't charged, so try again.",
    DeclineReason.OTHER: "It didn't go through. Try again, or contact us if it keeps happening.",
}
PARTIAL_APPROVAL_ADVICE = "Your card covered only part of what they asked for."
DCC_ADVICE = "They charged you in AUD at their own rate. Choose the local currency next time."


@dataclass(frozen=True)
class Message:
    transaction: Transaction
    kind: NotificationKind
    title: str
    body: str
    # Whether it reports a debit of the AUD wallet, which can have overdrawn it.
    is_aud_debit: bool = False


def describe_purchase(purchase: Purchase) -> str:
    """Return text such as "€40.00 at Chez Margot"."""
    transaction = purchase.transaction
    price = format_app_money(transaction.local_amount or ZERO, transaction.local_currency)
    return f"{price} at {transaction.merchant_display_name}"


def _describe_wallet_amounts(amounts: dict[str, Decimal], preposition: str) -> str:
    """Return text such as "€40.00 from your EUR wallet and $5.00 from your AUD wallet"."""
    return " and ".join(
        f"{format_app_money(abs(amount), currency)} {preposition} your {currency} wallet"
        for currency, amount in amounts.items()
    )


def _describe_rows(transactions: Sequence[Transaction], preposition: str) -> str:
    return _describe_wallet_amounts({row.currency: row.amount for row in transactions}, preposition)


def describe_credits(transactions: Sequence[Transaction]) -> str:
    return f"We've added {_describe_rows(transactions, 'to')}."


def describe_decline(purchase: Purchase) -> Message:
    shortfall = format_app_money(purchase.decline_shortfall_aud or ZERO, HOME_CURRENCY)
    body = DECLINE_MESSAGES[purchase.transaction.decline_reason].format(shortfall=shortfall)
    return Message(
        purchase.transaction,
        NotificationKind.PURCHASE_DECLINED,
        f"Declined: {describe_purchase(purchase)}",
        body,
    )


def _describe_debit(purchase: Purchase, before: Allocation, title: str, sentence: str) -> Message:
    sentences = [sentence]
    swaps = purchase.funding_swaps.order_by("created_at")
    swap_debits = swaps.values_list("transaction__amount", "transaction__currency")
    if sales := [format_app_money(-amount, currency) for amount, currency in swap_debits]:
        sentences.append(f"We swapped {' and '.join(sales)} to cover it.")
    if purchase.is_partially_approved and not before.charged_by_currency:
        sentences.append(PARTIAL_APPROVAL_ADVICE)
    if purchase.is_dcc:
        sentences.append(DCC_ADVICE)
    is_aud_debit = HOME_CURRENCY in get_allocation(purchase).charged_by_currency
    return Message(
        purchase.transaction, NotificationKind.PURCHASE, title, " ".join(sentences), is_aud_debit
    )


def _list_increases(before: dict[str, Decimal], after: dict[str, Decimal]) -> dict[str, Decimal]:
    changes = {currency: amount - before.get(currency, ZERO) for currency, amount in after.items()}
    return {currency: change for currency, change in changes.items() if change > 0}


def describe_charge_change(purchase: Purchase, before: Allocation) -> list[Message]:
    """Return a message if `purchase` now takes another amount from a wallet than `before`."""
    after, transaction = get_allocation(purchase), purchase.transaction
    if after.charged_by_currency == before.charged_by_currency:
        return []

    summary = describe_purchase(purchase)
    if _list_increases(before.debited_by_currency, after.debited_by_currency):
        payment = f"Paid {_describe_wallet_amounts(after.debited_by_currency, 'from')}."
        if not before.held_by_currency or after.held_by_currency:
            return [_describe_debit(purchase, before, summary, payment)]
        hold = _describe_wallet_amounts(before.charged_by_currency, "in")
        body = f"{payment} The hold was {hold}."
        return [_describe_debit(purchase, before, f"Final charge: {summary}", body)]

    if _list_increases(before.charged_by_currency, after.charged_by_currency):
        hold = _describe_wallet_amounts(after.held_by_currency, "is on hold in")
        title = (
            f"Hold raised: {transaction.merchant_display_name}"
            if before.held_by_currency
            else summary
        )
        return [_describe_debit(purchase, before, title, f"{hold}.")]

    returned = _list_increases(after.charged_by_currency, before.charged_by_currency)
    is_reversal = after.debited_by_currency != before.debited_by_currency
    change = "Charge reversed" if is_reversal else "Hold released"
    title = f"{change}: {transaction.merchant_display_name}"
    return [
        Message(
            transaction,
            NotificationKind.REFUND,
            title,
            f"{_describe_wallet_amounts(returned, 'is back in')}.",
        )
    ]


def _describe_unsettled_credit(credit: PurchaseCredit) -> Message:
    row = credit.transaction
    amount = format_app_money(row.amount, row.currency)
    is_cancelled = row.state == TransactionState.REVERSED
    kind = NotificationKind.PAYMENT_FAILED if is_cancelled else NotificationKind.PENDING
    if is_cancelled:
        title, body = "Refund cancelled", f"The pending refund of {amount} won't arrive."
    elif credit.kind == CreditKind.ANNOUNCED:
        title, body = "Refund on its way", f"You can spend the {amount} once it arrives."
    else:
        title, body = "Checking a refund", f"We need to check {amount} before we can add it."
    return Message(row, kind, f"{title}: {row.merchant_display_name}", body)


def _list_rows(credits: Sequence[PurchaseCredit], kind: CreditKind) -> list[Transaction]:
    return [credit.transaction for credit in credits if credit.kind == kind]


def _has_aud_row(transactions: Sequence[Transaction]) -> bool:
    return any(row.currency == HOME_CURRENCY for row in transactions)


def describe_credit_changes(credits: Sequence[PurchaseCredit]) -> list[Message]:
    rows = _list_rows(credits, CreditKind.REFUND)
    messages = []
    if debits := [row for row in rows if row.amount < 0]:
        title = f"Refund reversed: {debits[0].merchant_display_name}"
        body = f"We've taken {_describe_rows(debits, 'back from')}."
        messages.append(
            Message(
                debits[0],
                NotificationKind.MONEY_TAKEN,
                title,
                body,
                is_aud_debit=_has_aud_row(debits),
            )
        )
    if refunds := [row for row in rows if row.amount > 0]:
        title = f"Refund from {refunds[0].merchant_display_name}"
        messages.append(
            Message(refunds[0], NotificationKind.REFUND, title, describe_credits(refunds))
        )
    if recoveries := _list_rows(credits, CreditKind.RECOVERY):
        title = f"Dispute credit reversed: {recoveries[0].merchant_display_name}"
        body = (
            f"They reversed the charge, so we've taken {_describe_rows(recoveries, 'back from')}."
        )
        messages.append(
            Message(
                recoveries[0],
                NotificationKind.MONEY_TAKEN,
                title,
                body,
                is_aud_debit=_has_aud_row(recoveries),
            )
        )
    return messages + [
        _describe_unsettled_credit(credit)
        for credit in credits
        if credit.transaction.state != TransactionState.SETTLED
    ]
