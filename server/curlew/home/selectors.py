from collections.abc import Callable, Iterable
from dataclasses import dataclass
from functools import cached_property
from typing import Any

from curlew.cards.selectors import list_uncancelled_cards
from curlew.cashback.selectors import get_cashback_summary
from curlew.home.recent_expenses import list_recent_expenses
from curlew.ledger.selectors import TotalBalance, ValuedWallet, list_valued_wallets, sum_wallets
from curlew.loads.selectors import list_challenged_loads
from curlew.notifications.selectors import count_unread_notifications
from curlew.notifications.versions import get_resource_versions
from curlew.payment_approvals.selectors import list_open_approvals
from curlew.purchases.selectors import list_open_holds
from curlew.splits.selectors import get_split_summary
from curlew.transaction_history.selectors import join_row_details
from curlew.trips.costs.selectors import get_trip_costs
from curlew.trips.selectors import find_current_trip, find_next_trip
from curlew.trips.spending import compute_trip_spending
from curlew.users.models import User

RECENT_TRANSACTION_COUNT = 30


@dataclass
class HomeContext:
    """What the sections of one response share."""

    user: User

    @cached_property
    def wallets(self) -> list[ValuedWallet]:
        return list_valued_wallets(user=self.user)

    @property
    def total_balance(self) -> TotalBalance:
        return sum_wallets(self.wallets)


def _get_recent_transactions(user: User) -> dict[str, Any]:
    transactions = join_row_details(user.transactions.order_by("-created_at", "-id"))
    rows = list(transactions[: RECENT_TRANSACTION_COUNT + 1])
    return {
        "results": rows[:RECENT_TRANSACTION_COUNT],
        "has_older_rows": len(rows) > RECENT_TRANSACTION_COUNT,
    }


def _get_current_trip(context: HomeContext) -> dict[str, Any]:
    trip = find_current_trip(user=context.user)
    return {"trip": compute_trip_spending(trip, context.total_balance) if trip else None}


def _get_next_trip(user: User) -> dict[str, Any]:
    trip = find_next_trip(user=user)
    return {
        "trip": get_trip_costs(trip) if trip else None,
        "has_trips": trip is not None or user.trips.exists(),
    }


SECTION_SELECTORS: dict[str, Callable[[HomeContext], object]] = {
    "current_user": lambda context: context.user,
    "wallets": lambda context: context.wallets,
    "total_balance": lambda context: context.total_balance,
    "holds": lambda context: list_open_holds(user=context.user),
    "recent_transactions": lambda context: _get_recent_transactions(context.user),
    "recent_expenses": lambda context: list_recent_expenses(user=context.user),
    "cashback_summary": lambda context: get_cashback_summary(user=context.user),
    "cards": lambda context: list_uncancelled_cards(user=context.user),
    "open_payment_approvals": lambda context: list_open_approvals(user=context.user),
    "challenged_loads": lambda context: list_challenged_loads(user=context.user),
    "split_summary": lambda context: get_split_summary(user=context.user),
    "current_trip": _get_current_trip,
    "next_trip": lambda context: _get_next_trip(context.user),
    "unread_count": lambda context: {"unread_count": count_unread_notifications(user=context.user)},
}


def get_home(*, user: User, sections: Iterable[str] = SECTION_SELECTORS) -> dict[str, object]:
    context = HomeContext(user)
    # The versions are read first, so `sections` include every change that they identify.
    return {
        "resource_versions": get_resource_versions(user_id=user.id),
        **{section: SECTION_SELECTORS[section](context) for section in sections},
    }
