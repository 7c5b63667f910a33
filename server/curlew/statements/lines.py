from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal

from curlew.ledger.models import Transaction, TransactionKind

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
class StatementLine:
    """One change to a wallet's balance. A transaction can have several, such as a tip."""

    transaction: Transaction
    is_cash: bool
    is_hold_change: bool
    posted_at: datetime
    currency: str
    amount: Decimal
    balance: Decimal

    @property
    def type_label(self) -> str:
        if self.amount > 0:
            return "Hold released" if self.is_hold_change else CREDIT_LABELS[self.transaction.kind]
        return "Cash withdrawal" if self.is_cash else DEBIT_LABELS[self.transaction.kind]

    @property
    def description(self) -> str:
        transaction = self.transaction
        if transaction.kind == TransactionKind.SWAP and transaction.local_currency:
            direction = "From" if self.amount > 0 else "To"
            return f"{direction} {transaction.local_currency} wallet"
        return transaction.merchant_name or transaction.counterparty_name or self.type_label

    @property
    def foreign_amount(self) -> Decimal | None:
        """The amount in `transaction.local_currency`, if the line posts a whole conversion."""
        transaction = self.transaction
        is_whole = (self.amount, self.currency) == (transaction.amount, transaction.currency)
        is_conversion = transaction.local_currency != self.currency
        return transaction.local_amount if is_whole and is_conversion else None
