"""A card purchase's price, for the apps that share it and sit below `purchases`."""

from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from curlew.core.currencies import HOME_CURRENCY, WALLET_CURRENCIES
from curlew.core.money import ZERO, round_half_up
from curlew.ledger.models import Transaction, TransactionState


@dataclass(frozen=True)
class PurchasePrice:
    """What a purchase costs after refunds and dispute credits. Zero if reversed or declined."""

    transaction_id: UUID
    # The merchant's currency if it has a wallet, else AUD.
    currency: str
    amount: Decimal
    amount_aud: Decimal

    def find_amount(self, currency: str) -> Decimal | None:
        """Return the price in `currency`, or None if the purchase was not priced in it."""
        return {HOME_CURRENCY: self.amount_aud, self.currency: self.amount}.get(currency)


def get_purchase_price(transaction: Transaction) -> PurchasePrice:
    """Return the price of `transaction`, which must have a `purchase`."""
    purchase, currency = transaction.purchase, transaction.local_currency
    amount_aud = purchase.net_spent_aud
    if currency not in WALLET_CURRENCIES:
        return PurchasePrice(transaction.id, HOME_CURRENCY, amount_aud, amount_aud)
    if transaction.state in (TransactionState.DECLINED, TransactionState.REVERSED):
        return PurchasePrice(transaction.id, currency, ZERO, ZERO)
    amount = (transaction.local_amount or ZERO) - purchase.credited_local_amount
    return PurchasePrice(transaction.id, currency, round_half_up(amount, currency), amount_aud)
