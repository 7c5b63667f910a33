"""A card purchase's price, for the apps that share it and sit below `purchases`."""

from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from uuid import UUID

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import ZERO, get_iso_minor_unit, get_wallet_currency, round_half_up
from curlew.ledger.models import Transaction, TransactionState


@dataclass(frozen=True)
class PurchasePrice:
    """What a purchase costs after refunds and dispute credits. Zero if reversed or declined."""

    transaction_id: UUID
    local_currency: str
    local_amount: Decimal
    amount_aud: Decimal

    @property
    def currency(self) -> str:
        return get_wallet_currency(self.local_currency)

    @property
    def amount(self) -> Decimal:
        if self.currency != self.local_currency:
            return self.amount_aud
        return round_half_up(self.local_amount, self.currency)

    def find_amount(self, currency: str) -> Decimal | None:
        """Return the price in `currency`, or None if the purchase was not priced in it."""
        return {HOME_CURRENCY: self.amount_aud, self.currency: self.amount}.get(currency)


def round_local_price(amount: Decimal, currency: str) -> Decimal:
    # A price can have more decimals than its currency, as fuel does.
    return amount.quantize(get_iso_minor_unit(currency), ROUND_HALF_UP)


def get_purchase_price(transaction: Transaction) -> PurchasePrice:
    """Return the price of `transaction`, which must have a `purchase`."""
    purchase, currency = transaction.purchase, transaction.local_currency
    if transaction.state in (TransactionState.DECLINED, TransactionState.REVERSED):
        return PurchasePrice(transaction.id, currency, ZERO, ZERO)
    amount = (transaction.local_amount or ZERO) - purchase.credited_local_amount
    local_amount = round_local_price(amount, currency)
    return PurchasePrice(transaction.id, currency, local_amount, purchase.net_spent_aud)
