from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.db.models import Exists, OuterRef, Prefetch, Q, QuerySet, Sum
from django.shortcuts import get_object_or_404

from curlew.sends.models import Payee
from curlew.splits.models import ACTIVE_SHARE_FILTER, BillSplit, ShareState, SplitShare, SplitState
from curlew.users.models import User

SUMMARY_REQUEST_COUNT = 3
RECENT_SPLIT_COUNT = 10
RECENT_PARTICIPANT_COUNT = 20


@dataclass(frozen=True)
class OutstandingTotal:
    currency: str
    amount: Decimal


@dataclass(frozen=True)
class SplitSummary:
    open_request_count: int
    # The newest SUMMARY_REQUEST_COUNT shares that the user is asked to pay.
    open_requests: list[SplitShare]
    owed_by_me: list[OutstandingTotal]
    owed_to_me: list[OutstandingTotal]


@dataclass(frozen=True)
class RecentParticipant:
    mobile: str
    name: str | None


def _select_splits(viewer: User) -> QuerySet[BillSplit]:
    """Return all splits, with the rows that SplitSerializer reads for `viewer`."""
    paid_owner_payees = Payee.objects.filter(
        user=viewer, recipient=OuterRef("owner"), last_paid_at__isnull=False
    )
    return (
        BillSplit.objects.select_related("owner")
        .prefetch_related(Prefetch("shares", SplitShare.objects.select_related("participant")))
        .annotate(has_paid_owner=Exists(paid_owner_payees))
    )


def get_split(*, user: User, split_id: UUID) -> BillSplit:
    """Return a split that `user` owns, or has a share in that is not cancelled."""
    has_share = Exists(list_share_requests(user=user).filter(split=OuterRef("id")))
    return get_object_or_404(_select_splits(user), Q(owner=user) | Q(has_share), id=split_id)


def get_owned_share(*, owner: User, share_id: UUID) -> SplitShare:
    """Return a share in one of the splits of `owner`."""
    return get_object_or_404(SplitShare, id=share_id, split__owner=owner)


def list_owned_splits(*, user: User, state: SplitState | None = None) -> QuerySet[BillSplit]:
    splits = _select_splits(user).filter(owner=user)
    return splits.filter(state=state) if state else splits


def list_share_requests(*, user: User, state: ShareState | None = None) -> QuerySet[SplitShare]:
    """Return the shares of `user` in other users' splits. Cancelling a share ends its access."""
    shares = user.split_shares.filter(is_owner=False).exclude(state=ShareState.CANCELLED)
    shares = shares.select_related("split__owner")
    return shares.filter(state=state) if state else shares


def list_active_purchase_shares(*, transaction_id: UUID | OuterRef) -> QuerySet[SplitShare]:
    """Return the shares of a purchase that other people have been asked to pay, or have paid."""
    return SplitShare.objects.filter(
        ACTIVE_SHARE_FILTER, is_owner=False, split__source_transaction_id=transaction_id
    )


def find_active_split_id(*, transaction_id: UUID) -> UUID | None:
    shares = list_active_purchase_shares(transaction_id=transaction_id)
    return shares.order_by("-created_at").values_list("split_id", flat=True).first()


def list_invited_shares(*, mobile: str) -> QuerySet[SplitShare]:
    """Return the requested shares that are waiting for an account to confirm `mobile`."""
    return SplitShare.objects.filter(
        participant=None, participant_mobile=mobile, state=ShareState.REQUESTED
    )


def find_invited_share(*, token: str) -> SplitShare | None:
    """Return the share whose invite has `token`, while it is requested."""
    shares = SplitShare.objects.filter(invite_token=token, state=ShareState.REQUESTED)
    return shares.select_related("split__owner").first()


def _sum_by_currency(shares: QuerySet[SplitShare]) -> list[OutstandingTotal]:
    rows = shares.values_list("split__currency").annotate(Sum("amount")).order_by("split__currency")
    return [OutstandingTotal(currency, amount) for currency, amount in rows]


def get_split_summary(*, user: User) -> SplitSummary:
    payable_shares = list_share_requests(user=user, state=ShareState.REQUESTED)
    receivable_shares = SplitShare.objects.filter(
        split__owner=user, split__state=SplitState.OPEN, state=ShareState.REQUESTED
    )
    request_count = payable_shares.count()
    if request_count == 0:
        payable_shares = payable_shares.none()
    return SplitSummary(
        open_request_count=request_count,
        open_requests=list(payable_shares.order_by("-created_at", "-id")[:SUMMARY_REQUEST_COUNT]),
        owed_by_me=_sum_by_currency(payable_shares),
        owed_to_me=_sum_by_currency(receivable_shares),
    )


def _is_mobile_current(share: SplitShare) -> bool:
    """Return False if the share's account has closed or no longer owns the share's number."""
    participant = share.participant
    return participant is None or (
        participant.is_active
        and participant.is_mobile_confirmed
        and participant.mobile == share.participant_mobile
    )


def list_recent_participants(*, user: User) -> list[RecentParticipant]:
    """Return the people in the latest splits of `user`, once each, most recent first."""
    recent_splits = user.splits.order_by("-created_at", "-id")[:RECENT_SPLIT_COUNT]
    shares = (
        SplitShare.objects.filter(split__in=recent_splits, is_owner=False)
        .select_related("participant")
        .order_by("-split__created_at", "sort_index")
    )
    names_by_mobile: dict[str, str | None] = {}
    for share in filter(_is_mobile_current, shares):
        names_by_mobile.setdefault(share.participant_mobile, share.participant_name)
    participants = [RecentParticipant(mobile, name) for mobile, name in names_by_mobile.items()]
    return participants[:RECENT_PARTICIPANT_COUNT]
