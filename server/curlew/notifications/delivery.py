"""Delivers events to a user's signed-in devices. These functions run from the outbox."""

from collections.abc import Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

from django.utils import timezone

from curlew.core.channel_groups import send_to_group
from curlew.gateways.push import InvalidPushTokenError, PushMessage, get_push_gateway
from curlew.notifications.fallback import cancel_fallback
from curlew.notifications.models import (
    MutedCategory,
    Notification,
    PushToken,
    Resource,
    SubjectType,
)
from curlew.notifications.serializers import NotificationSerializer
from curlew.notifications.versions import set_version
from curlew.outbox.services import enqueue_call
from curlew.users.logins import get_login_group_name
from curlew.users.models import DeviceLogin

PUSH_LIFETIME = timedelta(days=1)


def _send_live_event(login_id: UUID, event: dict[str, Any]) -> None:
    # The group is per login, so that an ended login's open socket receives nothing.
    send_to_group(get_login_group_name(login_id), {"type": "live.event", "event": event})


def deliver_account_change(*, user_id: str, resources: Sequence[str] = Resource.values) -> None:
    version = uuid4()
    set_version(user_id=UUID(user_id), resources=resources, version=version)
    event = {"type": "account_changed", "resources": resources, "version": str(version)}
    for login_id in DeviceLogin.objects.filter(user_id=user_id).values_list("id", flat=True):
        _send_live_event(login_id, event)


def deliver_notification(*, notification_id: str) -> None:
    notification = Notification.objects.get(id=notification_id)
    user_id, category = notification.user_id, notification.category
    is_muted = MutedCategory.objects.filter(user_id=user_id, category=category).exists()
    logins = DeviceLogin.objects.filter(user_id=user_id)
    token_ids_by_login_id = dict(logins.values_list("id", "push_token"))

    set_version(user_id=user_id, resources=notification.resources, version=notification.id)
    event = {
        "type": "notification",
        "notification": NotificationSerializer(notification).data,
        "isMuted": is_muted,
    }
    for login_id in token_ids_by_login_id:
        is_own_change = login_id == notification.origin_login_id
        _send_live_event(login_id, event | {"isOwnChange": is_own_change})
    if is_muted:
        return
    # One outbox message per token, so that a retry resends only the failed push.
    for token_id in token_ids_by_login_id.values():
        if token_id is not None:
            enqueue_call(deliver_push, notification_id=str(notification.id), token_id=str(token_id))


def deliver_push(*, notification_id: str, token_id: str) -> None:
    notification = Notification.objects.get(id=notification_id)
    # The user filter skips a token that has since passed to another user of the same phone.
    push_token = PushToken.objects.filter(id=token_id, login__user_id=notification.user_id).first()
    expires_at = notification.expires_at or notification.created_at + PUSH_LIFETIME
    if push_token is None or expires_at <= timezone.now():
        return

    message = PushMessage(
        id=notification.id,
        title=notification.title,
        body=notification.body,
        thread_name=notification.category,
        expires_at=expires_at,
        app_data={
            "notification": NotificationSerializer(notification).data,
            "isOwnChange": push_token.login_id == notification.origin_login_id,
        },
        is_time_sensitive=notification.subject_type == SubjectType.PAYMENT_APPROVAL,
    )
    try:
        get_push_gateway().send_message(push_token=push_token.token, message=message)
    except InvalidPushTokenError:
        push_token.delete()
        return
    if notification.needs_fallback:
        cancel_fallback(notification_id=notification.id)
