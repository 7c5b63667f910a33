"""Reads and writes the history rows of one purchase's refunds and dispute credits."""

from collections import defaultdict
from datetime import datetime, timedelta
from decimal import Decimal
from operator import attrgetter
from typing import Any

from django.utils import timezone

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import ZERO
from curlew.ledger.models import Account, Transaction, TransactionKind, TransactionState
from curlew.ledger.services import post_transaction
from curlew.purchases.amounts import ZERO_AMOUNT, CardAmount
from curlew.purchases.credit_limits import WalletAmounts
from curlew.purchases.models import CreditKind, PurchaseCredit
from curlew.purchases.records import PurchaseRecords
from curlew.purchases.totals import PurchaseTotals

SOURCE_ACCOUNTS = {CreditKind.REFUND: Account.CARD_SETTLEMENT, CreditKind.DISPUTE: Account.DISPUTES}


def sum_by_wallet(credits: list[PurchaseCredit], *kinds: CreditKind) -> WalletAmounts:
    """Return the signed sums of the `credits` of `kinds`. A wallet with no row has zero."""
    amounts: WalletAmounts = defaultdict(lambda: ZERO_AMOUNT)
    for row in (credit.transaction for credit in credits if credit.kind in kinds):
        if row.currency == HOME_CURRENCY:
            local_amount = (row.local_amount or ZERO).copy_sign(row.amount)
            amounts[row.currency] += CardAmount(local_amount, row.amount)
        else:
            amounts[row.currency] += CardAmount(row.amount, ZERO)
    return amounts


class CreditRows:
    """The rows under the reference of `records`. New ones get the Transaction fields `details`."""

    def __init__(
        self, records: PurchaseRecords, totals: PurchaseTotals, details: dict[str, Any]
    ) -> None:
        self._records = records
        self._totals = totals
        self._details = details
        credits = PurchaseCredit.objects.filter(**records.lookups).select_related("transaction")
        self.credits = list(credits.order_by("created_at"))
        self.changed_credits: list[PurchaseCredit] = []

    def get_credit_rate(self, currency: str) -> Decimal:
        """Return the AUD per unit at which the foreign wallet in `currency` was last credited."""
        rows = (credit.transaction for credit in reversed(self.credits))
        return next(row.rate or ZERO for row in rows if row.currency == currency and row.amount > 0)

    def set_pending_amount(self, kind: CreditKind, currency: str, amount: CardAmount) -> None:
        """Make the pending row of `kind` show `amount`, or reverse it if `amount` is zero."""
        pending_credits = [
            credit
            for credit in self.credits
            if credit.kind == kind and credit.transaction.state == TransactionState.PENDING
        ]
        wallet_amount = amount.get_wallet_amount(currency)
        if wallet_amount > 0:
            credit = pending_credits.pop() if pending_credits else self._reuse_or_build_credit(kind)
            if credit.transaction.amount != wallet_amount or credit in self.changed_credits:
                self._set_amount(credit.transaction, currency, amount)
                self._save_credit(credit, TransactionState.PENDING)
        for credit in pending_credits:
            self._save_credit(credit, TransactionState.REVERSED)

    def post_credits(
        self, kind: CreditKind, amounts: WalletAmounts, debit_kind: CreditKind = CreditKind.REFUND
    ) -> None:
        """Post each of `amounts` as a settled row of `kind`, or of `debit_kind` if negative."""
        first_credit_row = None
        for currency, amount in amounts.items():
            if amount.get_wallet_amount(currency) == 0:
                continue
            if amount.get_wallet_amount(currency) < 0:
                credit = self._build_credit(debit_kind)
            else:
                credit = self._reuse_or_build_credit(kind)
                credit.transaction.parent = first_credit_row
                first_credit_row = first_credit_row or credit.transaction
            self._set_amount(credit.transaction, currency, amount)
            self._save_credit(credit, TransactionState.SETTLED)
            post_transaction(
                credit.transaction, counter_account=SOURCE_ACCOUNTS[kind], allow_overdraft=True
            )

    def _reuse_or_build_credit(self, kind: CreditKind) -> PurchaseCredit:
        """Prefer a pending row that was just reversed, so that one refund stays one row."""
        for credit in self.changed_credits:
            if credit.transaction.state == TransactionState.REVERSED:
                # It must follow the dispute credits that were posted while it was pending.
                credit.kind, credit.created_at = kind, self._compute_next_time()
                self.credits.sort(key=attrgetter("created_at"))
                return credit
        return self._build_credit(kind)

    def _compute_next_time(self) -> datetime:
        """`created_at` orders the credits, so it must rise even if the clock does not."""
        next_times = [credit.created_at + timedelta.resolution for credit in self.credits]
        return max([timezone.now(), *next_times])

    def _build_credit(self, kind: CreditKind) -> PurchaseCredit:
        records = self._records
        is_dispute_row = kind in (CreditKind.DISPUTE, CreditKind.RECOVERY)
        transaction = Transaction(
            user_id=records.user_id,
            kind=TransactionKind.DISPUTE_CREDIT if is_dispute_row else TransactionKind.REFUND,
            amount=ZERO,
            **self._details,
        )
        return PurchaseCredit(
            **records.lookups,
            created_at=self._compute_next_time(),
            purchase=records.purchase,
            transaction=transaction,
            kind=kind,
        )

    def _set_amount(self, transaction: Transaction, currency: str, amount: CardAmount) -> None:
        totals = self._totals
        transaction.wallet, transaction.currency = self._records.wallets[currency], currency
        transaction.amount = amount.get_wallet_amount(currency)
        transaction.local_amount = abs(amount.local) or None
        if currency == HOME_CURRENCY:
            transaction.local_currency = totals.local_currency if amount.local else ""
            transaction.rate = abs(amount).compute_rate(totals.local_currency)
        else:
            rate_source = totals.refunded or totals.announced or totals.charged
            transaction.local_currency = currency
            transaction.rate = rate_source.compute_rate(totals.local_currency)

    def _save_credit(self, credit: PurchaseCredit, state: TransactionState) -> None:
        credit.transaction.state = state
        credit.transaction.save()
        credit.save()
        for credits in (self.credits, self.changed_credits):
            if credit not in credits:
                credits.append(credit)
