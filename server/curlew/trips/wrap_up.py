"""Collects a trip's open holds, unsettled splits and groups, and remaining foreign balances."""

from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.db.models import Q, QuerySet

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.mobile_numbers import get_last_digits
from curlew.core.money import ZERO
from curlew.groups.models import GroupMember
from curlew.groups.selectors import list_unsettled_memberships
from curlew.groups.suggestions import suggest_payments
from curlew.ledger.selectors import ValuedWallet, list_valued_wallets
from curlew.purchases.models import Purchase
from curlew.purchases.selectors import Hold, list_holds
from curlew.splits.models import BillSplit, ShareState, SplitShare, SplitState
from curlew.splits.selectors import list_owned_splits, list_share_requests
from curlew.trips.costs.matching import TripMatch
from curlew.trips.costs.purchase_rows import load_purchase_rows
from curlew.trips.costs.records import CostRecords
from curlew.trips.costs.selectors import build_matcher, get_trip_costs
from curlew.trips.models import Trip
from curlew.trips.selectors import list_trip_purchases


@dataclass(frozen=True)
class UnsettledSplit:
    split_id: UUID
    title: str
    currency: str
    amount: Decimal
    # Who owes `amount`, or whom it is owed to.
    names: list[str]


@dataclass(frozen=True)
class UnsettledGroup:
    member: GroupMember

    @property
    def names(self) -> list[str]:
        """The other party of each suggested payment of `member`."""
        member = self.member
        return [
            (payment.to_member if payment.from_member == member else payment.from_member).name
            for payment in suggest_payments(member.group.current_members)
            if member in (payment.from_member, payment.to_member)
        ]


@dataclass(frozen=True)
class TripWrapUp:
    open_holds: list[Hold]
    splits_to_collect: list[UnsettledSplit]
    splits_to_pay: list[UnsettledSplit]
    group_balances: list[UnsettledGroup]
    leftover_wallets: list[ValuedWallet]

    @property
    def leftover_aud(self) -> Decimal:
        return sum((wallet.balance_aud for wallet in self.leftover_wallets), ZERO)


def _filter_trip_splits(trip: Trip, splits: list[BillSplit]) -> set[BillSplit]:
    """Return the splits whose cost to the user is in `trip`, or will be once they pay."""
    source_ids = [split.source_transaction_id for split in splits if split.source_transaction_id]
    purchases = load_purchase_rows(Q(transaction__in=source_ids))
    matcher = build_matcher(CostRecords(trip.user, purchases, splits, expenses=[], members={}))

    def match_split(split: BillSplit) -> TripMatch:
        source_id = split.source_transaction_id
        if source_id is None:
            return matcher.match_split(split.id, split.created_at, split.currency)
        cost_id = source_id if split.owner_id == trip.user_id else split.id
        return matcher.match_purchase(cost_id, purchases[source_id])

    return {split for split in splits if match_split(split).trip == trip}


def _describe_split_to_collect(split: BillSplit) -> UnsettledSplit:
    names = [
        share.participant_name or f"Mobile ending {get_last_digits(share.participant_mobile)}"
        for share in split.shares.all()
        if share.state == ShareState.REQUESTED
    ]
    return UnsettledSplit(split.id, split.title, split.currency, split.outstanding_amount, names)


def _describe_split_to_pay(share: SplitShare) -> UnsettledSplit:
    split = share.split
    names = [split.owner.public_name]
    return UnsettledSplit(split.id, split.title, split.currency, share.amount, names)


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
    user, trip_costs = trip.user, get_trip_costs(trip)
    purchases = list_trip_purchases(trip_costs)
    own_splits = list_owned_splits(user=user, state=SplitState.OPEN).order_by("created_at")
    shares = list_share_requests(user=user, state=ShareState.REQUESTED).order_by("created_at")
    trip_splits = _filter_trip_splits(trip, [*own_splits, *(share.split for share in shares)])
    group_ids = {cost.group_id for cost in trip_costs.costs if cost.group_id}
    memberships = list_unsettled_memberships(user=user).filter(
        Q(trip_assignment__trip=trip) | Q(group__in=group_ids)
    )
    return TripWrapUp(
        open_holds=list_holds(user=user, purchases=purchases),
        splits_to_collect=[
            _describe_split_to_collect(split) for split in own_splits if split in trip_splits
        ],
        splits_to_pay=[
            _describe_split_to_pay(share) for share in shares if share.split in trip_splits
        ],
        group_balances=[
            UnsettledGroup(member) for member in memberships.prefetch_related("group__members")
        ],
        leftover_wallets=_list_leftover_wallets(trip, purchases),
    )
