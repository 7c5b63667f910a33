from collections.abc import Callable, Iterable
from typing import Any

from curlew.cards.selectors import list_uncancelled_cards
from curlew.cashback.selectors import get_cashback_summary
from curlew.ledger.selectors import compute_total_balance, list_valued_wallets
from curlew.loads.selectors import list_challenged_loads
from curlew.notifications.selectors import count_unread_notifications
from curlew.notifications.versions import get_resource_versions
from curlew.payment_approvals.selectors import list_open_approvals
from curlew.purchases.selectors import list_open_holds
from curlew.splits.selectors import get_split_summary
from curlew.transaction_history.selectors import join_row_details
from curlew.trips.costs.selectors import get_trip_costs
from curlew.trips.selectors import find_next_trip
from curlew.trips.spending import compute_current_trip_spending
from curlew.users.models import User

RECENT_TRANSACTION_COUNT = 30


def _get_current_user(*, user: User) -> User:
    return user


def _get_recent_transactions(*, user: User) -> dict[str, Any]:
    transactions = join_row_details(user.transactions.order_by("-created_at", "-id"))
    rows = list(transactions[: RECENT_TRANSACTION_COUNT + 1])
    return {
        "results": rows[:RECENT_TRANSACTION_COUNT],
        "has_older_rows": len(rows) > RECENT_TRANSACTION_COUNT,
    }


def _get_current_trip(*, user: User) -> dict[str, Any]:
    return {"trip": compute_current_trip_spending(user=user)}


def _get_next_trip(*, user: User) -> dict[str, Any]:
    trip = find_next_trip(user=user)
    return {
        "trip": get_trip_costs(trip) if trip else None,
        "has_trips": trip is not None or user.trips.exists(),
    }


def _get_unread_count(*, user: User) -> dict[str, int]:
    return {"unread_count": count_unread_notifications(user=user)}


SECTION_SELECTORS: dict[str, Callable[..., object]] = {
    "current_user": _get_current_user,
    "wallets": list_valued_wallets,
    "total_balance": compute_total_balance,
    "holds": list_open_holds,
    "recent_transactions": _get_recent_transactions,
    "cashback_summary": get_cashback_summary,
    "cards": list_uncancelled_cards,
    "open_payment_approvals": list_open_approvals,
    "challenged_loads": list_challenged_loads,
    "split_summary": get_split_summary,
    "current_trip": _get_current_trip,
    "next_trip": _get_next_trip,
    "unread_count": _get_unread_count,
}


def get_home(*, user: User, sections: Iterable[str] = SECTION_SELECTORS) -> dict[str, object]:
    # The versions are read first, so `sections` include every change that they identify.
    return {
        "resource_versions": get_resource_versions(user_id=user.id),
        **{section: SECTION_SELECTORS[section](user=user) for section in sections},
    }
