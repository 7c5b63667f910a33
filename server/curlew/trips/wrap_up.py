"""Collects a trip's open holds, unsettled splits and groups, and remaining foreign balances."""

from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.db.models import Q, QuerySet

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import ZERO
from curlew.groups.models import GroupMember
from curlew.groups.selectors import list_unsettled_memberships
from curlew.ledger.selectors import ValuedWallet, list_valued_wallets
from curlew.purchases.models import Purchase
from curlew.purchases.selectors import Hold, list_holds
from curlew.splits.models import ShareState, SplitState
from curlew.trips.models import Trip
from curlew.trips.selectors import WRAP_UP_PERIOD, list_trip_purchases


@dataclass(frozen=True)
class UnsettledSplit:
    split_id: UUID
    title: str
    currency: str
    amount: Decimal


@dataclass(frozen=True)
class TripWrapUp:
    open_holds: list[Hold]
    splits_to_collect: list[UnsettledSplit]
    splits_to_pay: list[UnsettledSplit]
    group_balances: list[GroupMember]
    leftover_wallets: list[ValuedWallet]

    @property
    def leftover_aud(self) -> Decimal:
        return sum((wallet.balance_aud for wallet in self.leftover_wallets), ZERO)


def _build_split_period_filter(trip: Trip) -> Q:
    return Q(
        created_at__gte=trip.dates.starts_at, created_at__lt=trip.dates.ends_at + WRAP_UP_PERIOD
    )


def _list_splits_to_collect(trip: Trip, purchases: QuerySet[Purchase]) -> list[UnsettledSplit]:
    trip_transaction_ids = purchases.values("transaction_id")
    splits = trip.user.splits.filter(
        _build_split_period_filter(trip) | Q(source_transaction__in=trip_transaction_ids),
        state=SplitState.OPEN,
    )
    return [
        UnsettledSplit(split.id, split.title, split.currency, split.outstanding_amount)
        for split in splits.prefetch_related("shares").order_by("created_at")
    ]


def _list_splits_to_pay(trip: Trip) -> list[UnsettledSplit]:
    shares = trip.user.split_shares.filter(
        _build_split_period_filter(trip), state=ShareState.REQUESTED
    )
    return [
        UnsettledSplit(share.split_id, share.split.title, share.split.currency, share.amount)
        for share in shares.select_related("split").order_by("created_at")
    ]


def _list_leftover_wallets(trip: Trip, purchases: QuerySet[Purchase]) -> list[ValuedWallet]:
    """Return the foreign wallets with money that match a destination or paid for a purchase."""
    trip_currencies = {
        *(destination.currency for destination in trip.destinations),
        *purchases.values_list("transaction__currency", flat=True).distinct(),
    }
    foreign_currencies = trip_currencies - {HOME_CURRENCY}
    return [
        wallet
        for wallet in list_valued_wallets(user=trip.user)
        if wallet.currency in foreign_currencies and wallet.balance > 0
    ]


def build_trip_wrap_up(trip: Trip) -> TripWrapUp:
    purchases = list_trip_purchases(trip)
    memberships = list_unsettled_memberships(user=trip.user)
    return TripWrapUp(
        open_holds=list_holds(user=trip.user, purchases=purchases),
        splits_to_collect=_list_splits_to_collect(trip, purchases),
        splits_to_pay=_list_splits_to_pay(trip),
        group_balances=list(memberships.filter(trip_assignment__trip=trip)),
        leftover_wallets=_list_leftover_wallets(trip, purchases),
    )
