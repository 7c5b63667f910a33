"""What one purchase, split or expense cost a user."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from django.db import models

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import ZERO, round_half_up
from curlew.ledger.models import MerchantCategory
from curlew.rates.rate_table import RATE_CONTEXT
from curlew.trips.models import Trip

CASH_CATEGORY = "cash"
SPENDING_CATEGORIES = [*MerchantCategory.values, CASH_CATEGORY]


class CostSource(models.TextChoices):
    """The record whose id is the cost's `id`."""

    # The transaction of the user's own card purchase or withdrawal, even if they shared it.
    PURCHASE = "purchase"
    # A split whose share the user paid, or their own split of a bill that is not a purchase.
    SPLIT = "split"
    # A personal expense, or a group expense that the user shares or paid.
    EXPENSE = "expense"
    # A count that found less cash than expected.
    CASH_COUNT = "cash_count"


@dataclass(frozen=True)
class CashFlow:
    """Cash that the user withdrew or handed over."""

    currency: str
    amount: Decimal
    value_aud: Decimal
    is_withdrawal: bool = False


@dataclass(frozen=True, kw_only=True)
class Cost:
    id: UUID
    source: CostSource
    trip: Trip | None
    local_date: date
    created_at: datetime
    title: str
    # One of SPENDING_CATEGORIES.
    category: str

    # The whole bill, net of refunds, whoever shares it.
    local_amount: Decimal
    currency: str
    price_aud: Decimal
    # The user's own part of `price_aud`: what they have spent, and what is only a deposit on hold.
    # A withdrawal's `cost_aud` excludes the cash that other costs account for.
    cost_aud: Decimal
    deposit_aud: Decimal = ZERO
    cashback_aud: Decimal = ZERO
    is_shared: bool = False
    is_flight: bool = False

    # The user's own history row: the purchase, or the payment of their share from a wallet.
    transaction_id: UUID | None = None
    # Null for an expense of a group that the user has left.
    expense_id: UUID | None = None
    group_id: UUID | None = None
    # Set if the user's card paid in person.
    country: str = ""
    cash_flow: CashFlow | None = None

    @property
    def is_deposit(self) -> bool:
        return self.deposit_aud > 0

    @property
    def units_per_aud(self) -> Decimal | None:
        """The rate of the price, or None if it is in AUD or zero."""
        if self.currency == HOME_CURRENCY or self.price_aud == 0:
            return None
        return RATE_CONTEXT.divide(self.local_amount, self.price_aud)

    @property
    def sort_key(self) -> str:
        """Unique, and in the order of `local_date` and then `created_at`."""
        return f"{self.local_date}_{self.created_at.timestamp():017.6f}_{self.id}"


def sum_costs(costs: Iterable[Cost]) -> Decimal:
    return sum((cost.cost_aud for cost in costs), ZERO)


def prorate_aud(amount_aud: Decimal, part: Decimal, whole: Decimal) -> Decimal:
    """Return the fraction `part` / `whole` of `amount_aud`, or zero if `whole` is zero."""
    return round_half_up(amount_aud * part / whole, HOME_CURRENCY) if whole else ZERO
