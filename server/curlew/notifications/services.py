from uuid import UUID

from curlew.notifications.delivery import deliver_account_change, deliver_notification
from curlew.notifications.models import Notification, NotificationCategory, SubjectType
from curlew.outbox.services import enqueue_call


def notify_user(
    *,
    user_id: UUID,
    category: NotificationCategory,
    title: str,
    body: str,
    subject_type: SubjectType,
    subject_id: UUID | None = None,
) -> None:
    """Add an inbox item, and after commit tell the user's devices, which then refetch."""
    notification = Notification.objects.create(
        user_id=user_id,
        category=category,
        title=title,
        body=body,
        subject_type=subject_type,
        subject_id=subject_id,
    )
    enqueue_call(deliver_notification, notification_id=str(notification.id))


def publish_account_change(*, user_id: UUID) -> None:
    """After commit, make the user's devices refetch, with no inbox item."""
    enqueue_call(deliver_account_change, user_id=str(user_id))
