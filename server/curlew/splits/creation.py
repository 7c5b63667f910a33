from collections.abc import Sequence
from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from django.db.transaction import atomic
from django.shortcuts import get_object_or_404

from curlew.core.errors import InvalidFieldError
from curlew.core.rate_limits import RateLimit
from curlew.ledger.models import TransactionKind, TransactionState
from curlew.notifications.models import Resource
from curlew.notifications.services import publish_account_change
from curlew.sends.payees import resolve_mobile
from curlew.splits.allocation import ParticipantInput, allocate_custom_shares, allocate_equal_shares
from curlew.splits.invites import lock_mobiles, send_invites
from curlew.splits.models import BillSplit, ShareState, SplitMode, SplitShare
from curlew.splits.notifications import notify_share_requested
from curlew.splits.selectors import list_invited_shares
from curlew.users.guards import lock_verified_user
from curlew.users.models import User
from curlew.users.selectors import find_recipient_by_mobile

# Limits spam: each split sends its title to other users in a push message.
SPLIT_CREATION_LIMIT = RateLimit("split_creation", 100, timedelta(days=1))


def _validate_source_transaction(owner: User, transaction_id: UUID) -> None:
    transaction = get_object_or_404(owner.transactions, id=transaction_id)
    is_charged = transaction.state in (TransactionState.PENDING, TransactionState.SETTLED)
    if transaction.kind != TransactionKind.CARD_PURCHASE or not is_charged:
        raise InvalidFieldError(
            "sourceTransactionId", "You can only split a card purchase that went through."
        )


def _find_participant_id(owner: User, mobile: str) -> UUID | None:
    # An open invite already reveals that `mobile` has no account, so no look-up is counted.
    has_open_invite = list_invited_shares(mobile=mobile).filter(split__owner=owner).exists()
    if has_open_invite and find_recipient_by_mobile(mobile) is None:
        return None
    payee = resolve_mobile(user=owner, mobile=mobile)
    return payee.recipient_id if payee else None


def _build_share(split: BillSplit, sort_index: int, mobile: str, amount: Decimal) -> SplitShare:
    share = SplitShare(split=split, sort_index=sort_index, participant_mobile=mobile, amount=amount)
    if mobile == split.owner.mobile:
        share.participant = split.owner
        share.is_owner = True
        share.state = ShareState.PAID
    else:
        share.participant_id = _find_participant_id(split.owner, mobile)
    return share


@atomic
def create_split(
    *,
    owner: User,
    title: str,
    total: Decimal,
    currency: str,
    mode: SplitMode,
    participants: Sequence[ParticipantInput],
    source_transaction_id: UUID | None = None,
) -> BillSplit:
    """Create a split and request its shares. CreateSplitSerializer documents the arguments."""
    owner = lock_verified_user(owner.id)
    SPLIT_CREATION_LIMIT.record_attempt(owner.id)
    if source_transaction_id is not None:
        _validate_source_transaction(owner, source_transaction_id)

    if mode == SplitMode.CUSTOM:
        amounts_by_mobile = allocate_custom_shares(
            total=total, currency=currency, participants=participants
        )
    else:
        mobiles = [participant["mobile"] for participant in participants]
        amounts_by_mobile = allocate_equal_shares(total=total, currency=currency, mobiles=mobiles)

    lock_mobiles(amounts_by_mobile)
    split = BillSplit.objects.create(
        owner=owner,
        title=title,
        total=total,
        currency=currency,
        mode=mode,
        source_transaction_id=source_transaction_id,
    )
    shares = SplitShare.objects.bulk_create(
        _build_share(split, index, mobile, amount)
        for index, (mobile, amount) in enumerate(amounts_by_mobile.items())
    )
    for share in shares:
        if not share.is_owner:
            notify_share_requested(share)
    send_invites(share for share in shares if share.participant_id is None)
    publish_account_change(user_id=owner.id, resources=[Resource.SPLITS])
    return split
