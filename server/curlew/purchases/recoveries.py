"""Repays dispute credits from what the merchant later refunds or reverses."""

from decimal import Decimal

from curlew.core.money import ZERO, get_iso_minor_unit
from curlew.ledger.models import Account
from curlew.purchases.amounts import ZERO_AMOUNT, CardAmount
from curlew.purchases.credit_limits import WalletAmounts
from curlew.purchases.credit_rows import sum_by_wallet
from curlew.purchases.excess_refunds import post_from_settlement
from curlew.purchases.models import CreditKind, PurchaseCredit


def find_latest_dispute_credits(credits: list[PurchaseCredit]) -> dict[str, PurchaseCredit]:
    """Return, by wallet, the last dispute credit in `credits`. It tracks the earlier ones too."""
    return {
        credit.transaction.currency: credit
        for credit in credits
        if credit.kind == CreditKind.DISPUTE
    }


def sum_credits_until_dispute(credits: list[PurchaseCredit], currency: str) -> WalletAmounts:
    """Return what each wallet had been credited once `currency` got its last dispute credit.

    A refund must cover these first. Otherwise a later AUD fallback would take the refund that
    repays that dispute credit, and the user would keep both.
    """
    dispute_credit = find_latest_dispute_credits(credits).get(currency)
    if dispute_credit is None:
        return {}
    earlier_credits = [
        credit
        for credit in credits
        if credit.created_at <= dispute_credit.created_at
        or credit.transaction.parent_id == dispute_credit.transaction_id
    ]
    return sum_by_wallet(
        earlier_credits, CreditKind.REFUND, CreditKind.RECOVERY, CreditKind.DISPUTE
    )


def sum_recoveries(credits: list[PurchaseCredit]) -> WalletAmounts:
    """Return, by wallet, the part of the dispute credits that has been repaid."""
    credited = sum_by_wallet(credits, CreditKind.DISPUTE)
    recoveries = {}
    for currency, credit in find_latest_dispute_credits(credits).items():
        total, amount = credited[currency], credit.recovered_amount
        wallet_amount = total.get_wallet_amount(currency)
        minor_unit = get_iso_minor_unit(credit.transaction.local_currency or currency)
        local_amount = (total.local * amount / wallet_amount).quantize(minor_unit)
        recoveries[currency] = CardAmount(local_amount, total.aud * amount / wallet_amount)
    return recoveries


def sum_unrecovered_credits(credits: list[PurchaseCredit]) -> WalletAmounts:
    """Return, by wallet, the part of the dispute credits that has not been repaid."""
    amounts = sum_by_wallet(credits, CreditKind.DISPUTE)
    for currency, recovery in sum_recoveries(credits).items():
        amounts[currency] -= recovery
    return amounts


def post_recoveries(
    credits: list[PurchaseCredit], refunds: WalletAmounts, debits: dict[str, Decimal]
) -> bool:
    """Repay the disputes account from the purchase's `refunds` and the fall in its `debits`.

    Return whether a repayment has risen.
    """
    credited = sum_by_wallet(credits, CreditKind.DISPUTE)
    has_risen = False
    for currency, credit in find_latest_dispute_credits(credits).items():
        credited_amount = credited[currency].get_wallet_amount(currency)
        # It never rises again, so a later capture does not undo what a reversal has repaid.
        credit.prior_refund_amount = min(
            credit.prior_refund_amount,
            debits.get(currency, ZERO) - credited_amount - credit.uncredited_amount,
        )
        refunded_amount = refunds.get(currency, ZERO_AMOUNT).get_wallet_amount(currency)
        returned_amount = max(refunded_amount - credit.prior_refund_amount, ZERO)
        change = min(returned_amount, credited_amount) - credit.recovered_amount
        post_from_settlement(Account.DISPUTES, change, currency)
        credit.recovered_amount += change
        credit.save(update_fields=["prior_refund_amount", "recovered_amount"])
        has_risen |= change > 0
    return has_risen
