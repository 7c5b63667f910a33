from uuid import UUID

from django.db.transaction import atomic
from django.shortcuts import get_object_or_404
from django.utils import timezone

from curlew.core.errors import ThrottledError
from curlew.splits.errors import ReminderTooSoonError
from curlew.splits.invites import send_invites
from curlew.splits.models import ShareState
from curlew.splits.notifications import notify_share_reminder, publish_split_change
from curlew.splits.services import lock_open_split, lock_share
from curlew.users.guards import lock_verified_user
from curlew.users.models import User


@atomic
def remind_participants(*, owner: User, split_id: UUID, share_id: UUID | None = None) -> list[UUID]:
    """Remind the participant of `share_id`, or all who can be, and return their share ids.

    A participant with no account gets their SMS invite again.
    """
    lock_verified_user(owner.id)
    split = lock_open_split(owner=owner, split_id=split_id)
    if share_id is None:
        shares = list(split.shares.all())
    else:
        shares = [lock_share(get_object_or_404(split.shares, id=share_id), ShareState.REQUESTED)]
    due_shares = [share for share in shares if share.can_remind]
    if not due_shares:
        raise ReminderTooSoonError

    attached_shares = [share for share in due_shares if share.participant_id is not None]
    for share in attached_shares:
        notify_share_reminder(share)
    invited_shares = send_invites(share for share in due_shares if share.participant_id is None)

    reminded_share_ids = [share.id for share in attached_shares + invited_shares]
    if not reminded_share_ids:
        raise ThrottledError("We can't send any more texts for now. Try again tomorrow.")
    split.shares.filter(id__in=reminded_share_ids).update(reminded_at=timezone.now())
    publish_split_change(split)
    return reminded_share_ids
