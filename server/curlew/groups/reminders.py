from uuid import UUID

from django.db.transaction import atomic
from django.utils import timezone

from curlew.core.errors import InvalidStateError
from curlew.groups.access import lock_actor_and_member
from curlew.groups.errors import MemberNotActiveError
from curlew.groups.invitations import INVITEE_NOTIFICATION_LIMIT
from curlew.groups.models import GroupMember
from curlew.groups.notifications import describe_balance, notify_member, publish_to_group
from curlew.notifications.models import NotificationKind
from curlew.splits.errors import ReminderTooSoonError
from curlew.users.guards import lock_verified_user
from curlew.users.models import User


@atomic
def remind_member(*, user: User, member_id: UUID) -> GroupMember:
    """Notify a member who owes money, and return the user's membership."""
    lock_verified_user(user.id)
    actor, member = lock_actor_and_member(user=user, member_id=member_id)
    if member.user_id is None:
        raise MemberNotActiveError(f"{member.name} is a guest. Share their link instead.")
    if member.balance_aud >= 0:
        raise InvalidStateError(f"{member.name} doesn't owe anything now.")
    if member.next_reminder_at is not None:
        raise ReminderTooSoonError
    if not member.is_active:
        INVITEE_NOTIFICATION_LIMIT.record_attempt((user.id, member.user_id))
    member.reminded_at = timezone.now()
    member.save(update_fields=["reminded_at"])
    notify_member(
        member,
        kind=NotificationKind.REMINDER,
        title=f"Reminder from {actor.name}",
        body=describe_balance(member),
    )
    publish_to_group(actor.group)
    return actor
