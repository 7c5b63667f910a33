"""Makes a purchase's credits equal its totals. Refunds and a dispute together credit it once."""

from dataclasses import dataclass
from decimal import Decimal
from typing import Any

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import ZERO, round_half_up
from curlew.ledger.models import Account
from curlew.ledger.selectors import get_wallet
from curlew.purchases.allocation import get_allocation
from curlew.purchases.amounts import ZERO_AMOUNT, CardAmount, get_wallet_currency
from curlew.purchases.credit_limits import (
    WalletAmounts,
    allocate_refund,
    split_by_wallet,
    sum_local_amounts,
)
from curlew.purchases.credit_rows import CreditRows
from curlew.purchases.excess_refunds import (
    post_from_settlement,
    set_open_excess,
    sum_excess_refunds,
    sum_unreported_returns,
)
from curlew.purchases.models import (
    CreditKind,
    ExcessRefund,
    ExcessRefundState,
    Purchase,
    PurchaseCredit,
)
from curlew.purchases.records import PurchaseRecords, get_merchant_details
from curlew.purchases.totals import PurchaseTotals


@dataclass(frozen=True)
class RefundPlan:
    """Where a purchase's net refunds belong."""

    wallet_currency: str
    # What each wallet has paid or, with no purchase, may get within the day's allowance.
    limits: WalletAmounts
    # The net refunds that have not been sent back, and their three parts.
    total: CardAmount
    automatic: WalletAmounts
    operator_approved: CardAmount
    excess: CardAmount


def _plan_refunds(
    records: PurchaseRecords, totals: PurchaseTotals, excess_refunds: list[ExcessRefund]
) -> RefundPlan:
    if records.purchase is None or not totals.is_purchase:
        currency = get_wallet_currency(totals.local_currency)
        limits = split_by_wallet(totals.allowed_refunds, currency)
    else:
        allocation = get_allocation(records.purchase)
        currency = allocation.currency
        limits = split_by_wallet(totals.charged, currency, allocation.fallback)

    returned = sum_unreported_returns(excess_refunds, records.events)
    total = totals.refunded - returned.limit_amount(totals.refunded)
    approved = sum_excess_refunds(excess_refunds, ExcessRefundState.CREDITED).limit_amount(total)
    automatic, excess = allocate_refund(total - approved, currency, limits)
    return RefundPlan(currency, limits, total, automatic, approved, excess)


def _post_recovery(credit: PurchaseCredit, plan: RefundPlan, debits: dict[str, Decimal]) -> None:
    """Repay the part of the dispute `credit` that the merchant has since refunded or reversed."""
    currency, credited_amount = credit.transaction.currency, credit.transaction.amount
    refunded_amount = plan.automatic.get(currency, ZERO_AMOUNT).get_wallet_amount(currency)
    # It never rises again, so a later capture does not undo what a reversal has repaid.
    credit.prior_refund_amount = min(
        credit.prior_refund_amount, debits.get(currency, ZERO) - credited_amount
    )
    recovered_amount = min(max(refunded_amount - credit.prior_refund_amount, ZERO), credited_amount)
    post_from_settlement(Account.DISPUTES, recovered_amount - credit.recovered_amount, currency)
    credit.recovered_amount = recovered_amount
    credit.save(update_fields=["prior_refund_amount", "recovered_amount"])


def _post_dispute_recoveries(
    records: PurchaseRecords, rows: CreditRows, plan: RefundPlan
) -> WalletAmounts:
    """Repay the disputes account, and return how much less each wallet is refunded for that."""
    debits = get_allocation(records.purchase).debited_by_currency if records.purchase else {}
    disputed = rows.sum_by_wallet(CreditKind.DISPUTE)
    recoveries = {}
    for credit in (credit for credit in rows.credits if credit.kind == CreditKind.DISPUTE):
        _post_recovery(credit, plan, debits)
        row, recovered_amount = credit.transaction, credit.recovered_amount
        recoveries[row.currency] = CardAmount(
            disputed[row.currency].local * recovered_amount / row.amount,
            disputed[row.currency].aud * recovered_amount / row.amount,
        )
    return recoveries


def _compute_changes(
    records: PurchaseRecords, rows: CreditRows, targets: WalletAmounts
) -> WalletAmounts:
    """Return what brings each wallet's refunds to `targets`.

    If a foreign wallet has spent what it must give back, AUD covers it.
    """
    credited = rows.sum_by_wallet(CreditKind.REFUND)
    changes: WalletAmounts = {}
    aud_change = targets[HOME_CURRENCY] - credited[HOME_CURRENCY]
    for currency in sorted({*targets, *credited} - {HOME_CURRENCY}):
        change = (targets.get(currency, ZERO_AMOUNT) - credited[currency]).local
        balance = get_wallet(user_id=records.user_id, currency=currency).balance
        if (missing_amount := -change - balance) > 0:
            missing_aud = round_half_up(
                missing_amount * rows.get_credit_rate(currency), HOME_CURRENCY
            )
            aud_change -= CardAmount(missing_amount, missing_aud)
        changes[currency] = CardAmount(max(change, -balance), ZERO)
    return changes | {HOME_CURRENCY: aud_change}


def update_credits(
    records: PurchaseRecords, totals: PurchaseTotals, details: dict[str, Any]
) -> list[PurchaseCredit]:
    """Post and list the change in refunds, and return the changed rows.

    New rows get the Transaction fields `details`. The caller saves `records.purchase`.
    """
    rows = CreditRows(records, totals, details)
    if not (rows.credits or totals.refunded or totals.announced):
        return []
    excess_refunds = list(ExcessRefund.objects.filter(**records.lookups))
    plan = _plan_refunds(records, totals, excess_refunds)

    set_open_excess(records, excess_refunds, plan.excess)
    rows.set_pending_amount(CreditKind.ANNOUNCED, plan.wallet_currency, totals.announced)
    rows.set_pending_amount(CreditKind.IN_REVIEW, HOME_CURRENCY, plan.excess)

    targets = dict(plan.automatic)
    targets[HOME_CURRENCY] += plan.operator_approved
    for currency, recovery in _post_dispute_recoveries(records, rows, plan).items():
        targets[currency] = targets.get(currency, ZERO_AMOUNT) - recovery
    rows.post_credits(CreditKind.REFUND, _compute_changes(records, rows, targets))

    if purchase := records.purchase:
        disputed_local = sum_local_amounts(rows.sum_by_wallet(CreditKind.DISPUTE))
        credited = (plan.total + CardAmount(disputed_local, ZERO)).limit_amount(totals.charged)
        purchase.credited_local_amount, purchase.credited_amount_aud = credited.local, credited.aud
        for model in (PurchaseCredit, ExcessRefund):
            model.objects.filter(**records.lookups, purchase=None).update(purchase=purchase)
    return rows.changed_credits


def post_dispute_credits(
    records: PurchaseRecords, purchase: Purchase, totals: PurchaseTotals
) -> list[PurchaseCredit]:
    """Credit each wallet the captures that the merchant has not refunded; return the new rows."""
    if purchase.captured_local_amount <= purchase.credited_local_amount:
        return []
    allocation = get_allocation(purchase)
    debits = split_by_wallet(totals.captured, allocation.currency, allocation.fallback_debited)
    refunds, _ = allocate_refund(purchase.credited_amount, allocation.currency, debits)

    rows = CreditRows(records, totals, get_merchant_details(purchase.transaction))
    rows.post_credits(
        CreditKind.DISPUTE, {currency: debits[currency] - refunds[currency] for currency in debits}
    )

    # `_post_recovery` compares automatic refunds, so an operator's credits are left out here too.
    plan = _plan_refunds(records, totals, list(ExcessRefund.objects.filter(**records.lookups)))
    automatic, _ = allocate_refund(plan.total - plan.operator_approved, allocation.currency, debits)
    for credit in rows.changed_credits:
        currency = credit.transaction.currency
        credit.prior_refund_amount = automatic[currency].get_wallet_amount(currency)
        credit.save(update_fields=["prior_refund_amount"])
    return rows.changed_credits
