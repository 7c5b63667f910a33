"""Builds a statement from the journal.

A statement follows each wallet's spendable balance, as the app does. Each line is one journal
entry, so the amounts of a past period never change: a hold is a line when it is placed, and
whatever is later released or added is a line of its own.
"""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from typing import Any

from django.db.models import F, FilteredRelation, Min, Q, QuerySet, Sum
from django.db.models.functions import Coalesce
from django.utils import timezone

from curlew.core.currencies import HOME_CURRENCY, WALLET_CURRENCIES
from curlew.core.money import ZERO
from curlew.ledger.models import Account, Posting, Transaction
from curlew.statements.lines import StatementLine
from curlew.statements.periods import Period
from curlew.trips.date_range import DateRange
from curlew.trips.spending import TripSpending
from curlew.users.models import User


@dataclass(frozen=True)
class WalletStatement:
    currency: str
    opening_balance: Decimal
    # Already deducted from `closing_balance`.
    closing_held_amount: Decimal
    lines: list[StatementLine]

    @property
    def money_in(self) -> Decimal:
        return sum((line.amount for line in self.lines if line.amount > 0), ZERO)

    @property
    def money_out(self) -> Decimal:
        return sum((-line.amount for line in self.lines if line.amount < 0), ZERO)

    @property
    def closing_balance(self) -> Decimal:
        return self.opening_balance + self.money_in - self.money_out

    @property
    def is_used(self) -> bool:
        return bool(self.lines or self.opening_balance or self.closing_held_amount)


@dataclass(frozen=True)
class Statement:
    user: User
    period: Period
    issued_at: datetime
    wallets: list[WalletStatement]
    # None unless `period` is a trip.
    trip_spending: TripSpending | None

    @property
    def is_interim(self) -> bool:
        return self.issued_at < self.period.dates.ends_at

    @property
    def closing_date(self) -> date:
        return min(self.period.dates.end_date, self.issued_at.date())


def _list_balance_changes(user: User, dates: DateRange) -> QuerySet[Posting, Any]:
    """Return each entry's net change to a wallet's balance, in journal order."""
    return (
        Posting.objects.filter(
            wallet__user=user,
            created_at__gte=dates.starts_at,
            created_at__lt=dates.ends_at,
        )
        .values("entry_id", "created_at", "currency", "transaction_id")
        .annotate(
            net_amount=Sum("amount", filter=Q(account=Account.AVAILABLE), default=ZERO),
            held_change=Sum("amount", filter=Q(account=Account.HELD), default=ZERO),
            first_posting_id=Min("id"),
        )
        .exclude(net_amount=0)
        .order_by("first_posting_id")
    )


def _list_opening_balances(user: User, dates: DateRange) -> list[Any]:
    # Subtracting from the stored amounts avoids reading the postings before the period.
    later_postings = FilteredRelation(
        "postings", condition=Q(postings__created_at__gte=dates.starts_at)
    )
    is_available = Q(later_postings__account=Account.AVAILABLE)
    is_held_later = Q(
        later_postings__account=Account.HELD, later_postings__created_at__gte=dates.ends_at
    )
    rows = (
        user.wallets.annotate(later_postings=later_postings)
        .values("currency")
        .annotate(
            opening_balance=F("balance")
            - Sum("later_postings__amount", filter=is_available, default=ZERO),
            closing_held_amount=(
                F("held_amount") - Sum("later_postings__amount", filter=is_held_later, default=ZERO)
            ),
        )
    )
    return sorted(rows, key=lambda row: WALLET_CURRENCIES.index(row["currency"]))


def _group_lines_by_currency(
    user: User, dates: DateRange, opening_balances: dict[str, Decimal]
) -> dict[str, list[StatementLine]]:
    changes = list(_list_balance_changes(user, dates))
    transactions = Transaction.objects.annotate(
        is_bank_withdrawal=Coalesce("bank_payout__is_withdrawal", False)
    ).defer("search_text", "search_keys")
    transactions_by_id = transactions.in_bulk({change["transaction_id"] for change in changes})

    balances = dict(opening_balances)
    lines_by_currency = defaultdict(list)
    listed_keys = set()
    for change in changes:
        currency, transaction = change["currency"], transactions_by_id[change["transaction_id"]]
        balances[currency] += change["net_amount"]
        lines_by_currency[currency].append(
            StatementLine(
                transaction=transaction,
                is_bank_withdrawal=transaction.is_bank_withdrawal,
                is_first=(transaction.id, currency) not in listed_keys,
                held_change=change["held_change"],
                posted_at=change["created_at"].astimezone(dates.time_zone),
                currency=currency,
                amount=change["net_amount"],
                balance=balances[currency],
            )
        )
        listed_keys.add((transaction.id, currency))
    return lines_by_currency


def count_balance_changes(*, user: User, period: Period) -> int:
    return _list_balance_changes(user, period.dates).count()


def build_statement(*, user: User, period: Period, trip_spending: TripSpending | None) -> Statement:
    """Include the AUD wallet, and each other wallet with a balance or a posting in `period`."""
    rows = _list_opening_balances(user, period.dates)
    opening_balances = {row["currency"]: row["opening_balance"] for row in rows}
    lines_by_currency = _group_lines_by_currency(user, period.dates, opening_balances)
    wallets = [WalletStatement(**row, lines=lines_by_currency[row["currency"]]) for row in rows]
    return Statement(
        user=user,
        period=period,
        issued_at=timezone.localtime(timezone=period.dates.time_zone),
        wallets=[
            wallet for wallet in wallets if wallet.is_used or wallet.currency == HOME_CURRENCY
        ],
        trip_spending=trip_spending,
    )
