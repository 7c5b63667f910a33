from dataclasses import dataclass

from curlew.notifications.models import MANDATORY_CATEGORIES, NotificationCategory
from curlew.users.models import User

# Bounds the number of rows that `count_unread_notifications` reads.
MAX_UNREAD_COUNT = 100


@dataclass(frozen=True)
class NotificationPreference:
    category: NotificationCategory
    is_muted: bool
    can_mute: bool


def count_unread_notifications(*, user: User) -> int:
    return user.notifications.filter(read_at=None)[:MAX_UNREAD_COUNT].count()


def list_preferences(*, user: User) -> list[NotificationPreference]:
    muted_categories = set(user.muted_categories.values_list("category", flat=True))
    return [
        NotificationPreference(
            category=category,
            is_muted=category in muted_categories,
            can_mute=category not in MANDATORY_CATEGORIES,
        )
        for category in NotificationCategory
    ]
