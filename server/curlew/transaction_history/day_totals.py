"""What was spent on each day that a page of the history shows."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, time, timedelta
from decimal import Decimal
from zoneinfo import ZoneInfo

from django.db.models import QuerySet

from curlew.core.dates import TIME_ZONE_NAMES
from curlew.core.money import ZERO
from curlew.ledger.models import Transaction, TransactionKind, TransactionState
from curlew.purchases.merchants import is_deposit_mcc
from curlew.purchases.models import Purchase


@dataclass(frozen=True)
class DayTotal:
    starts_at: datetime
    spent_aud: Decimal


def _get_day_start(instant: datetime, time_zone: ZoneInfo) -> datetime:
    return datetime.combine(instant.astimezone(time_zone).date(), time.min, time_zone)


def get_deposit_aud(transaction: Transaction) -> Decimal:
    """Return the part of `transaction` that is on hold for a stay or a vehicle."""
    if transaction.state != TransactionState.PENDING:
        return ZERO
    purchase: Purchase | None = getattr(transaction.parent or transaction, "purchase", None)
    # An ATM in a hotel can carry the hotel's code.
    if purchase is None or purchase.is_cash or not is_deposit_mcc(purchase.mcc):
        return ZERO
    return purchase.fallback_held_amount_aud if transaction.parent else purchase.held_amount_aud


def _compute_spent_aud(transaction: Transaction, *, is_one_wallet: bool) -> Decimal:
    deposit_aud = get_deposit_aud(transaction)
    spent_aud = (transaction.value_aud or ZERO) - deposit_aud
    if is_one_wallet and (purchase := getattr(transaction, "purchase", None)):
        # The part that AUD paid has a row in that wallet. `deposit_aud` includes its hold.
        spent_aud -= purchase.fallback_debited_amount_aud
        spent_aud -= ZERO if deposit_aud else purchase.fallback_held_amount_aud
    return spent_aud


def list_day_totals(
    transactions: QuerySet[Transaction],
    page_rows: Sequence[Transaction],
    time_zone_name: str,
    *,
    is_one_wallet: bool,
) -> list[DayTotal]:
    """Sum the card payments and cash withdrawals among `transactions`, less deposits on hold.

    The result covers each whole day of `page_rows`, which are newest first, except the days with
    no spending. A refund is a row of its own, so that each total equals the rows below it.
    """
    # A phone can report a zone that the server's database lacks, and must still get its rows.
    if not page_rows or time_zone_name not in TIME_ZONE_NAMES:
        return []
    time_zone = ZoneInfo(time_zone_name)
    purchases = transactions.filter(
        kind=TransactionKind.CARD_PURCHASE,
        state__in=[TransactionState.PENDING, TransactionState.SETTLED],
        created_at__gte=_get_day_start(page_rows[-1].created_at, time_zone),
        created_at__lt=_get_day_start(page_rows[0].created_at, time_zone) + timedelta(days=1),
    )

    spent_by_day_start: dict[datetime, Decimal] = defaultdict(Decimal)
    for row in purchases:
        spent_aud = _compute_spent_aud(row, is_one_wallet=is_one_wallet)
        spent_by_day_start[_get_day_start(row.created_at, time_zone)] += spent_aud
    return [
        DayTotal(starts_at, spent_aud)
        for starts_at, spent_aud in sorted(spent_by_day_start.items(), reverse=True)
        if spent_aud > 0
    ]
