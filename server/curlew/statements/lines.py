from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal

from curlew.ledger.models import Transaction, TransactionKind
from curlew.loads.chargebacks import REVERSAL_REFERENCE
from curlew.rates.rate_table import RATE_CONTEXT

CREDIT_LABELS: dict[str, str] = {
    TransactionKind.LOAD: "Load",
    TransactionKind.SWAP: "Swap",
    TransactionKind.SEND: "Payment returned",
    TransactionKind.RECEIVE: "Money received",
    TransactionKind.CARD_PURCHASE: "Charge reversed",
    TransactionKind.REFUND: "Refund",
    TransactionKind.DISPUTE_CREDIT: "Dispute credit",
    TransactionKind.CASHBACK: "Cash back",
    TransactionKind.SPLIT_PAYMENT: "Split payment",
}
DEBIT_LABELS = CREDIT_LABELS | {
    TransactionKind.LOAD: "Chargeback",
    TransactionKind.SEND: "Money sent",
    TransactionKind.CARD_PURCHASE: "Card purchase",
    TransactionKind.REFUND: "Refund reversed",
    TransactionKind.DISPUTE_CREDIT: "Dispute credit reversed",
    TransactionKind.CASHBACK: "Cash back reversed",
}


@dataclass(frozen=True)
class Conversion:
    """A whole transaction in two currencies, as it stands now."""

    foreign_amount: Decimal
    foreign_currency: str
    # In the wallet's currency. It differs from a hold that settled at another amount.
    wallet_amount: Decimal

    @property
    def rate(self) -> Decimal:
        """Foreign units per unit of the wallet's currency."""
        return RATE_CONTEXT.divide(self.foreign_amount, self.wallet_amount)


@dataclass(frozen=True)
class StatementLine:
    """One change to a wallet's balance. A transaction can have several, such as a tip."""

    transaction: Transaction
    is_bank_withdrawal: bool
    # Whether this is the statement's first line for `transaction` in this wallet.
    is_first: bool
    held_change: Decimal
    posted_at: datetime
    currency: str
    amount: Decimal
    balance: Decimal

    @property
    def type_label(self) -> str:
        return self._get_credit_label() if self.amount > 0 else self._get_debit_label()

    def _get_credit_label(self) -> str:
        kind = self.transaction.kind
        if self.held_change:
            return "Hold released"
        if self.is_bank_withdrawal:
            return "Withdrawal returned"
        if kind == TransactionKind.LOAD and self.transaction.reference == REVERSAL_REFERENCE:
            return REVERSAL_REFERENCE
        return CREDIT_LABELS[kind]

    def _get_debit_label(self) -> str:
        kind = self.transaction.kind
        if self.held_change < 0:
            return "Charged above hold"
        if self.is_bank_withdrawal:
            return "Withdrawal"
        if kind == TransactionKind.CARD_PURCHASE and self.transaction.is_cash_withdrawal:
            return "Cash withdrawal"
        return DEBIT_LABELS[kind]

    @property
    def description(self) -> str:
        transaction = self.transaction
        if transaction.kind == TransactionKind.SWAP and transaction.local_currency:
            direction = "From" if self.amount > 0 else "To"
            return f"{direction} {transaction.local_currency} wallet"
        return transaction.merchant_display_name or transaction.counterparty_name or self.type_label

    @property
    def conversion(self) -> Conversion | None:
        """Only a transaction's first line has it, so a statement counts each price once."""
        transaction = self.transaction
        is_converted = transaction.currency == self.currency != transaction.local_currency
        if not (self.is_first and is_converted and transaction.local_amount and transaction.amount):
            return None
        return Conversion(
            transaction.local_amount, transaction.local_currency, abs(transaction.amount)
        )
