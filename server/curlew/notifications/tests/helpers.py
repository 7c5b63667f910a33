from curlew.notifications.models import NotificationCategory, SubjectType
from curlew.notifications.services import notify_user


def notify_of_purchase(user, title="EUR 40.00 at Chez Margot", origin_login=None):
    notify_user(
        user_id=user.id,
        category=NotificationCategory.PURCHASES,
        title=title,
        body="Paid from your EUR wallet.",
        subject_type=SubjectType.TRANSACTION,
        origin_login=origin_login,
    )


def list_notifications(api):
    return api.get("/api/v1/notifications").json()["results"]


def update_preference(api, category, *, is_muted):
    return api.post("/api/v1/notification-preferences", {"category": category, "isMuted": is_muted})
