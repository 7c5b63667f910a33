"""Makes a purchase's credits equal its totals. Refunds and disputes together credit it once."""

from dataclasses import dataclass
from decimal import Decimal
from typing import Any

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import ZERO, get_wallet_currency, round_half_up
from curlew.ledger.selectors import get_wallet
from curlew.purchases.allocation import get_allocation
from curlew.purchases.amounts import ZERO_AMOUNT, CardAmount, sum_amounts
from curlew.purchases.credit_limits import (
    WalletAmounts,
    allocate_refund,
    split_by_wallet,
)
from curlew.purchases.credit_rows import CreditRows, sum_by_wallet
from curlew.purchases.excess_refunds import (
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
from curlew.purchases.recoveries import (
    post_recoveries,
    sum_credits_until_dispute,
    sum_recoveries,
    sum_unrecovered_credits,
)
from curlew.purchases.totals import PurchaseTotals


@dataclass(frozen=True)
class RefundPlan:
    """Where a purchase's net refunds belong."""

    wallet_currency: str
    # What each wallet has paid or, with no purchase, may get within the day's allowance.
    limits: WalletAmounts
    # The part of `limits` that refunds cover first.
    prior_credits: WalletAmounts
    # The net refunds that have not been sent back, and their three parts.
    total: CardAmount
    automatic: WalletAmounts
    operator_approved: CardAmount
    excess: CardAmount


def _plan_refunds(
    records: PurchaseRecords,
    totals: PurchaseTotals,
    rows: CreditRows,
    excess_refunds: list[ExcessRefund],
) -> RefundPlan:
    if records.purchase is None or not totals.is_purchase:
        currency = get_wallet_currency(totals.local_currency)
        limits = split_by_wallet(totals.allowed_refunds, currency)
    else:
        allocation = get_allocation(records.purchase)
        currency, charged = allocation.currency, totals.charged
        if currency != HOME_CURRENCY:
            charged = CardAmount(totals.get_charged_amount(currency), charged.aud)
        limits = split_by_wallet(charged, currency, allocation.fallback)

    returned = sum_unreported_returns(excess_refunds, records.events)
    total = totals.refunded - returned.limit_amount(totals.refunded)
    approved = sum_excess_refunds(excess_refunds, ExcessRefundState.CREDITED).limit_amount(total)
    prior_credits = sum_credits_until_dispute(rows.credits, currency)
    automatic, excess = allocate_refund(total - approved, currency, limits, prior_credits)
    return RefundPlan(currency, limits, prior_credits, total, automatic, approved, excess)


def _compute_changes(
    records: PurchaseRecords, rows: CreditRows, targets: WalletAmounts
) -> WalletAmounts:
    """Return what brings each wallet's refunds to `targets`.

    If a foreign wallet has spent what it must give back, AUD covers it.
    """
    credited = sum_by_wallet(rows.credits, CreditKind.REFUND, CreditKind.RECOVERY)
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


def _post_refunds(records: PurchaseRecords, rows: CreditRows, plan: RefundPlan) -> None:
    """Credit the refunds of `plan`, less the part that repays dispute credits."""
    debits = get_allocation(records.purchase).debited_by_currency if records.purchase else {}
    has_recovered = post_recoveries(rows.credits, plan.automatic, debits)
    targets = dict(plan.automatic)
    targets[HOME_CURRENCY] += plan.operator_approved
    for currency, recovery in sum_recoveries(rows.credits).items():
        targets[currency] = targets.get(currency, ZERO_AMOUNT) - recovery
    rows.post_credits(
        CreditKind.REFUND,
        _compute_changes(records, rows, targets),
        debit_kind=CreditKind.RECOVERY if has_recovered else CreditKind.REFUND,
    )


def update_credits(
    records: PurchaseRecords, totals: PurchaseTotals, details: dict[str, Any]
) -> list[PurchaseCredit]:
    """Post and list the change in refunds, and return the changed rows.

    New rows get the Transaction fields `details`. The caller saves `records.purchase`.
    """
    credits = PurchaseCredit.objects.filter(**records.lookups)
    if not (totals.refunded or totals.announced or credits.exists()):
        return []
    rows = CreditRows(records, totals, details)
    excess_refunds = list(ExcessRefund.objects.filter(**records.lookups))
    plan = _plan_refunds(records, totals, rows, excess_refunds)

    set_open_excess(records, excess_refunds, plan.excess)
    rows.set_pending_amount(CreditKind.ANNOUNCED, plan.wallet_currency, totals.announced)
    rows.set_pending_amount(CreditKind.IN_REVIEW, HOME_CURRENCY, plan.excess)
    _post_refunds(records, rows, plan)

    if purchase := records.purchase:
        dispute_credits = sum_amounts(sum_unrecovered_credits(rows.credits).values())
        credited = (plan.total + dispute_credits).limit_amount(totals.charged)
        purchase.credited_local_amount, purchase.credited_amount_aud = credited.local, credited.aud
        for model in (PurchaseCredit, ExcessRefund):
            model.objects.filter(**records.lookups, purchase=None).update(purchase=purchase)
    return rows.changed_credits


def post_dispute_credits(
    records: PurchaseRecords, purchase: Purchase, totals: PurchaseTotals, local_amount: Decimal
) -> list[PurchaseCredit]:
    """Credit up to `local_amount` of the uncredited captures, AUD first; return the new rows."""
    allocation = get_allocation(purchase)
    debits = split_by_wallet(totals.captured, allocation.currency, allocation.fallback_debited)
    rows = CreditRows(records, totals, get_merchant_details(purchase.transaction))
    plan = _plan_refunds(
        records, totals, rows, list(ExcessRefund.objects.filter(**records.lookups))
    )
    refunds, _ = allocate_refund(plan.total, allocation.currency, debits, plan.prior_credits)
    unrecovered, recoveries = sum_unrecovered_credits(rows.credits), sum_recoveries(rows.credits)
    uncredited = {
        currency: debit.subtract_or_zero(refunds[currency] + unrecovered[currency])
        for currency, debit in debits.items()
    }
    amount = sum_amounts(uncredited.values()).prorate_amount(local_amount)
    amounts, _ = allocate_refund(amount, allocation.currency, uncredited)
    rows.post_credits(CreditKind.DISPUTE, amounts)

    # `post_recoveries` compares automatic refunds, so an operator's credits are left out here too.
    automatic, _ = allocate_refund(
        plan.total - plan.operator_approved, allocation.currency, debits, plan.prior_credits
    )
    for credit in rows.changed_credits:
        currency = credit.transaction.currency
        credit.recovered_amount = recoveries.get(currency, ZERO_AMOUNT).get_wallet_amount(currency)
        refunded_amount = automatic[currency].get_wallet_amount(currency)
        credit.prior_refund_amount = refunded_amount - credit.recovered_amount
        creditable_amount = uncredited[currency].get_wallet_amount(currency)
        credit.uncredited_amount = creditable_amount - credit.transaction.amount
        credit.save()
    return rows.changed_credits
