from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer

from curlew.notifications.models import Notification


def get_user_group_name(user_id: UUID | str) -> str:
    """Return the channel layer group that a user's WebSockets join."""
    return f"user.{user_id}"


def deliver_account_change(*, user_id: str) -> None:
    group_name = get_user_group_name(user_id)
    async_to_sync(get_channel_layer().group_send)(group_name, {"type": "account.changed"})


def deliver_notification(*, notification_id: str) -> None:
    notification = Notification.objects.get(id=notification_id)
    deliver_account_change(user_id=str(notification.user_id))
