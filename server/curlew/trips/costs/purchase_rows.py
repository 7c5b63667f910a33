"""Reads the columns of purchases that costs need. A trip can have thousands of them."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from functools import cached_property
from uuid import UUID

from django.db.models import F, OuterRef, Q, Subquery
from django.db.models.functions import Coalesce

from curlew.cashback.models import CashbackEntry
from curlew.core.money import ZERO
from curlew.ledger.purchase_prices import PurchasePrice, round_local_price
from curlew.purchases.merchants import is_deposit_mcc
from curlew.purchases.models import PaymentChannel, Purchase


@dataclass(frozen=True)
class PurchaseRow:
    transaction_id: UUID
    user_id: UUID
    created_at: datetime
    payment_channel: str
    mcc: str
    is_cash: bool
    is_dcc: bool
    operator_fee: Decimal
    net_spent_aud: Decimal
    held_amount_aud: Decimal
    cashback_aud: Decimal
    uncredited_local_amount: Decimal
    currency: str
    title: str
    merchant_category: str
    custom_category: str
    city: str
    country: str

    @property
    def is_online(self) -> bool:
        return self.payment_channel == PaymentChannel.ONLINE

    @cached_property
    def price(self) -> PurchasePrice:
        # A reversed purchase keeps its last local amount.
        local_amount = self.uncredited_local_amount if self.net_spent_aud else ZERO
        local_amount = round_local_price(local_amount, self.currency)
        return PurchasePrice(self.transaction_id, self.currency, local_amount, self.net_spent_aud)

    @property
    def deposit_aud(self) -> Decimal:
        if self.is_cash or not self.held_amount_aud or not is_deposit_mcc(self.mcc):
            return ZERO
        return min(self.held_amount_aud, self.net_spent_aud)


def load_purchase_rows(condition: Q) -> dict[UUID, PurchaseRow]:
    """Return the approved purchases that meet `condition`, by transaction id."""
    # A subquery always uses the index, whereas a join can hash the whole table.
    cashback = CashbackEntry.objects.filter(transaction=OuterRef("transaction_id"))
    rows = Purchase.objects.filter(condition, is_declined=False).values(
        "transaction_id",
        "user_id",
        "created_at",
        "payment_channel",
        "mcc",
        "is_cash",
        "is_dcc",
        "operator_fee",
        "net_spent_aud",
        "held_amount_aud",
        cashback_aud=Coalesce(Subquery(cashback.values("amount_aud")), ZERO),
        uncredited_local_amount=F("transaction__local_amount") - F("credited_local_amount"),
        currency=F("transaction__local_currency"),
        title=F("transaction__merchant_display_name"),
        merchant_category=F("transaction__merchant_category"),
        custom_category=F("transaction__custom_category"),
        city=F("transaction__merchant_city"),
        country=F("transaction__merchant_country"),
    )
    return {row["transaction_id"]: PurchaseRow(**row) for row in rows}
