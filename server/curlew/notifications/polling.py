"""What a phone with no push channel reads in the background."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from django.utils import timezone

from curlew.notifications.delivery import PUSH_LIFETIME
from curlew.notifications.models import Notification
from curlew.users.models import DeviceLogin

MAX_POLL_SIZE = 20
# A row can commit after a poll that started later than its `created_at`, so polls overlap.
POLL_OVERLAP = timedelta(minutes=1)


@dataclass(frozen=True)
class NotificationPoll:
    notifications: list[Notification]
    cursor: datetime


def poll_notifications(*, login: DeviceLogin, cursor: datetime) -> NotificationPoll:
    """Return the newest notifications after `cursor` that `login` should alert its user to."""
    now = timezone.now()
    notifications = (
        login.user.notifications.filter(
            created_at__gt=max(cursor, now - PUSH_LIFETIME), read_at=None
        )
        .exclude(category__in=login.user.muted_categories.values("category"))
        .exclude(origin_login_id=login.id)
        .exclude(expires_at__lte=now)
        .order_by("-created_at", "-id")
    )
    return NotificationPoll(
        notifications=list(notifications[:MAX_POLL_SIZE]), cursor=max(cursor, now - POLL_OVERLAP)
    )
