from curlew.notifications.fallback import FALLBACK_DELAY
from curlew.notifications.models import NotificationCategory, NotificationKind, SubjectType
from curlew.notifications.services import notify_user
from curlew.outbox.tasks import deliver_overdue_messages
from dev.models import SentMessage


def notify_of_purchase(user, title="€40.00 at Chez Margot", origin_login=None):
    notify_user(
        user_id=user.id,
        category=NotificationCategory.PURCHASES,
        kind=NotificationKind.PURCHASE,
        title=title,
        body="Paid from your EUR wallet.",
        subject_type=SubjectType.TRANSACTION,
        origin_login=origin_login,
    )


def notify_of_pin_change(user):
    notify_user(
        user_id=user.id,
        category=NotificationCategory.SECURITY,
        kind=NotificationKind.SECURITY,
        title="PIN changed",
        body="Your card has a new PIN.",
        subject_type=SubjectType.CARD,
    )


def list_sms_texts():
    return list(SentMessage.objects.filter(channel="sms").values_list("body", flat=True))


def run_fallbacks(clock):
    """Deliver what is due now, and then what is due after FALLBACK_DELAY."""
    deliver_overdue_messages()
    clock.shift(FALLBACK_DELAY)
    deliver_overdue_messages()


def list_notifications(api):
    return api.get("/api/v1/notifications").json()["results"]


def update_preference(api, category, *, is_muted):
    return api.post("/api/v1/notification-preferences", {"category": category, "isMuted": is_muted})
