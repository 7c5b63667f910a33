from datetime import datetime
from uuid import UUID

from django.db.transaction import atomic
from django.shortcuts import get_object_or_404
from django.utils import timezone

from curlew.core.errors import InvalidFieldError
from curlew.notifications.delivery import deliver_account_change, deliver_notification
from curlew.notifications.fallback import FALLBACK_DELAY, deliver_fallback
from curlew.notifications.models import (
    MANDATORY_CATEGORIES,
    Notification,
    NotificationCategory,
    NotificationKind,
    PushToken,
    Resource,
    SubjectType,
)
from curlew.outbox.services import enqueue_call, enqueue_delayed_call
from curlew.users.errors import LoginEndedError
from curlew.users.models import DeviceLogin, User


def notify_user(
    *,
    user_id: UUID,
    category: NotificationCategory,
    kind: NotificationKind,
    title: str,
    body: str,
    subject_type: SubjectType,
    subject_id: UUID | None = None,
    origin_login: DeviceLogin | None = None,
    expires_at: datetime | None = None,
    is_mailed: bool = False,
    mail_body: str | None = None,
) -> None:
    """Create a Notification, and after commit send it as a live event and a push message.

    A security notification that no device receives is also sent by SMS, and by mail unless the
    caller sends its own and passes `is_mailed`. The SMS quotes `title`, so that must contain no
    user's or merchant's text. `mail_body` replaces `body` in the mail, where an amount needs its
    currency code.
    """
    notification = Notification.objects.create(
        user_id=user_id,
        category=category,
        kind=kind,
        title=title,
        body=body,
        subject_type=subject_type,
        subject_id=subject_id,
        origin_login_id=origin_login.id if origin_login else None,
        expires_at=expires_at,
        needs_fallback=category == NotificationCategory.SECURITY,
    )
    notification_id = str(notification.id)
    enqueue_call(deliver_notification, notification_id=notification_id)
    if notification.needs_fallback:
        enqueue_delayed_call(
            FALLBACK_DELAY,
            deliver_fallback,
            notification_id=notification_id,
            is_mailed=is_mailed,
            mail_body=mail_body,
        )


def publish_account_change(*, user_id: UUID, resources: list[Resource]) -> None:
    """After commit, tell each login of `user_id` that `resources` have changed."""
    enqueue_call(deliver_account_change, user_id=str(user_id), resources=resources)


def redact_notifications(
    *, user_id: UUID, subject_type: SubjectType, subject_id: UUID, title: str, body: str
) -> None:
    """Replace the text and the link of the notifications about a subject that the user has lost."""
    notifications = Notification.objects.filter(
        user_id=user_id, subject_type=subject_type, subject_id=subject_id
    )
    if notifications.update(title=title, body=body, subject_id=None):
        publish_account_change(user_id=user_id, resources=[Resource.NOTIFICATIONS])


@atomic
def mark_notification_read(*, user: User, notification_id: UUID) -> None:
    notification = get_object_or_404(user.notifications, id=notification_id)
    if notification.read_at is None:
        notification.read_at = timezone.now()
        notification.save(update_fields=["read_at"])
        publish_account_change(user_id=user.id, resources=[Resource.NOTIFICATIONS])


@atomic
def mark_all_notifications_read(*, user: User) -> None:
    if user.notifications.filter(read_at=None).update(read_at=timezone.now()):
        publish_account_change(user_id=user.id, resources=[Resource.NOTIFICATIONS])


@atomic
def set_category_muted(*, user: User, category: NotificationCategory, is_muted: bool) -> None:
    if not is_muted:
        user.muted_categories.filter(category=category).delete()
    elif category in MANDATORY_CATEGORIES:
        raise InvalidFieldError("category", "Security alerts stay on to protect your account.")
    else:
        user.muted_categories.get_or_create(category=category)
    publish_account_change(user_id=user.id, resources=[Resource.NOTIFICATIONS])


@atomic
def register_push_token(*, login: DeviceLogin, token: str) -> None:
    """Replace the push token of `login` with `token`, and detach `token` from any other login."""
    if not DeviceLogin.objects.select_for_update().filter(id=login.id).exists():
        raise LoginEndedError
    PushToken.objects.filter(login=login).exclude(token=token).delete()
    PushToken.objects.update_or_create(token=token, defaults={"login": login})
