"""The owner's changes to who pays an existing split, and how."""

from decimal import Decimal
from uuid import UUID

from django.db.transaction import atomic
from django.shortcuts import get_object_or_404

from curlew.core.errors import InvalidFieldError
from curlew.core.money import ZERO, format_app_money, round_up
from curlew.core.serializer_fields import validate_wallet_precision
from curlew.splits.allocation import PARTICIPANT_COUNT_MESSAGE, divide_equally
from curlew.splits.creation import SPLIT_CREATION_LIMIT, build_share, request_shares
from curlew.splits.errors import NoAmountLeftError
from curlew.splits.models import (
    ACTIVE_SHARE_STATES,
    MAX_PARTICIPANT_COUNT,
    UNPAID_SHARE_STATES,
    BillSplit,
    ShareState,
    SplitMode,
    SplitShare,
)
from curlew.splits.notifications import notify_share_marked_paid
from curlew.splits.recalculation import get_current_amounts, recalculate_shares
from curlew.splits.selectors import get_owned_share
from curlew.splits.services import (
    cancel_locked_share,
    lock_share,
    resolve_share,
    select_splits_for_update,
    update_split_state,
)
from curlew.splits.source_purchases import require_unshared_purchase
from curlew.users.guards import lock_verified_user
from curlew.users.models import User
from curlew.users.sms_invites import lock_mobiles


def _validate_assignment(split: BillSplit, mobile: str, base_amount: Decimal) -> None:
    """Raise unless `mobile` can take `base_amount` of what no one in `split` is paying."""
    if split.source_transaction_id is not None:
        require_unshared_purchase(transaction_id=split.source_transaction_id, split_id=split.id)
    if mobile == split.owner.mobile:
        raise InvalidFieldError("mobile", "That's your own number.")
    shares = split.shares.filter(state__in=ACTIVE_SHARE_STATES)
    if shares.filter(participant_mobile=mobile).exists():
        raise InvalidFieldError("mobile", "This person is already in the split.")
    if shares.count() >= MAX_PARTICIPANT_COUNT:
        raise InvalidFieldError("mobile", PARTICIPANT_COUNT_MESSAGE)
    if base_amount > split.unassigned_base_amount or split.prorate_amount(base_amount) == 0:
        raise NoAmountLeftError


def _request_share(split: BillSplit, mobile: str, name: str, base_amount: Decimal) -> None:
    _validate_assignment(split, mobile, base_amount)
    SPLIT_CREATION_LIMIT.record_attempt(split.owner_id)
    share = build_share(
        split, sort_index=split.shares.count(), mobile=mobile, name=name, base_amount=base_amount
    )
    request_shares([share])


def _free_equal_amount(split: BillSplit) -> Decimal:
    """Return the base amount of a vacated share, or else divide `split` among one more person."""
    if unassigned_amount := split.unassigned_base_amount:
        smallest_amount = min(share.base_amount for share in split.shares.all())
        vacancy_count = max(round(unassigned_amount / smallest_amount), 1)
        return divide_equally(unassigned_amount, split.currency, vacancy_count)[0]

    shares = split.assigned_shares
    *amounts, freed_amount = divide_equally(split.base_total, split.currency, len(shares) + 1)
    for share, amount in zip(shares, amounts, strict=True):
        share.base_amount = amount
    SplitShare.objects.bulk_update(shares, ["base_amount"])
    return freed_amount


def _free_custom_amount(split: BillSplit, amount: Decimal) -> Decimal:
    """Return the base amount of `amount`. The owner's share gives up what is not unassigned."""
    validate_wallet_precision("amount", amount, split.currency)
    owner_share = split.shares.filter(is_owner=True).first()
    available_base = split.unassigned_base_amount + (
        owner_share.base_amount if owner_share else ZERO
    )
    max_amount = split.prorate_amount(available_base)
    if amount > max_amount:
        amount_text = format_app_money(max_amount, split.currency)
        raise InvalidFieldError("amount", f"Only {amount_text} of this bill is left to share.")

    base_amount = round_up(amount * split.base_total / split.total, split.currency)
    if owner_share:
        owner_share.base_amount = min(owner_share.base_amount, available_base - base_amount)
        owner_share.save(update_fields=["base_amount"])
    split.mode = SplitMode.CUSTOM
    split.save(update_fields=["mode"])
    return base_amount


@atomic
def add_participant(
    *, owner: User, split_id: UUID, mobile: str, name: str = "", amount: Decimal | None = None
) -> None:
    """Request a share within the split's total. AddParticipantSerializer documents `amount`."""
    lock_verified_user(owner.id)
    lock_mobiles([mobile])
    split = get_object_or_404(select_splits_for_update(), id=split_id, owner=owner)
    previous_amounts = get_current_amounts(split)
    if amount is not None:
        base_amount = _free_custom_amount(split, amount)
    elif split.mode == SplitMode.EQUAL:
        base_amount = _free_equal_amount(split)
    else:
        raise InvalidFieldError("amount", "Enter this person's share.")
    _request_share(split, mobile, name, base_amount)
    title = f"{owner.public_name} added someone to {split.title}"
    recalculate_shares(split, previous_amounts=previous_amounts, notification_title=title)


@atomic
def replace_participant(*, owner: User, share_id: UUID, mobile: str, name: str = "") -> SplitShare:
    """Cancel and return an unpaid share, and request its amount from `mobile`."""
    lock_verified_user(owner.id)
    lock_mobiles([mobile])
    share = lock_share(get_owned_share(owner=owner, share_id=share_id), *UNPAID_SHARE_STATES)
    cancel_locked_share(share)
    _request_share(share.split, mobile, name, share.base_amount)
    update_split_state(share.split)
    return share


@atomic
def mark_share_paid(*, owner: User, share_id: UUID) -> SplitShare:
    """Record that an unpaid share was paid outside Curlew."""
    lock_verified_user(owner.id)
    share = lock_share(get_owned_share(owner=owner, share_id=share_id), *UNPAID_SHARE_STATES)
    if share.state == ShareState.DECLINED:
        _validate_assignment(share.split, share.participant_mobile, share.base_amount)
        share.amount = share.current_amount
    resolve_share(share, ShareState.PAID)
    notify_share_marked_paid(share)
    return share
