from collections.abc import Sequence
from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from django.db.transaction import atomic

from curlew.core.rate_limits import RateLimit
from curlew.notifications.models import Resource
from curlew.notifications.services import publish_account_change
from curlew.sends.payees import resolve_mobile
from curlew.splits.allocation import ParticipantInput, allocate_custom_shares, allocate_equal_shares
from curlew.splits.invites import send_invites
from curlew.splits.models import BillSplit, ShareState, SplitMode, SplitShare
from curlew.splits.notifications import notify_share_requested
from curlew.splits.selectors import list_invited_shares
from curlew.splits.source_purchases import validate_source_purchase
from curlew.users.guards import lock_verified_user
from curlew.users.models import User
from curlew.users.selectors import find_recipient_by_mobile
from curlew.users.sms_invites import lock_mobiles

# Limits spam: each split and each added person sends its title to other users in a push message.
SPLIT_CREATION_LIMIT = RateLimit("split_creation", 100, timedelta(days=1))


def _find_participant_id(owner: User, mobile: str) -> UUID | None:
    # An open invite already reveals that `mobile` has no account, so no look-up is counted.
    has_open_invite = list_invited_shares(mobile=mobile).filter(split__owner=owner).exists()
    if has_open_invite and find_recipient_by_mobile(mobile) is None:
        return None
    payee = resolve_mobile(user=owner, mobile=mobile)
    return payee.recipient_id if payee else None


def build_share(
    split: BillSplit, *, sort_index: int, mobile: str, name: str, base_amount: Decimal
) -> SplitShare:
    """Return an unsaved share. The caller has locked the split's owner and `mobile`."""
    share = SplitShare(
        split=split,
        sort_index=sort_index,
        participant_mobile=mobile,
        base_amount=base_amount,
        amount=split.prorate_amount(base_amount),
    )
    if mobile == split.owner.mobile:
        share.participant = split.owner
        share.is_owner = True
        share.state = ShareState.PAID
    else:
        share.participant_id = _find_participant_id(split.owner, mobile)
        share.invitee_name = "" if share.has_account else name
    return share


def request_shares(shares: Sequence[SplitShare]) -> None:
    """Save the new `shares`, and send each participant a notification or an invite."""
    SplitShare.objects.bulk_create(shares)
    for share in shares:
        if not share.is_owner:
            notify_share_requested(share)
    send_invites(share for share in shares if not share.has_account)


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
        validate_source_purchase(
            owner=owner, transaction_id=source_transaction_id, total=total, currency=currency
        )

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
    names_by_mobile = {entry["mobile"]: entry.get("name", "") for entry in participants}
    request_shares(
        [
            build_share(
                split,
                sort_index=index,
                mobile=mobile,
                name=names_by_mobile[mobile],
                base_amount=amount,
            )
            for index, (mobile, amount) in enumerate(amounts_by_mobile.items())
        ]
    )
    publish_account_change(user_id=owner.id, resources=[Resource.SPLITS])
    return split
