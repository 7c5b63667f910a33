from curlew.notifications.models import NotificationCategory, SubjectType
from curlew.notifications.services import notify_user
from curlew.users.models import User
from curlew.users.security_alerts import send_security_alert


def alert_user(user: User, title: str, body: str) -> None:
    """Send one security alert both by e-mail and as a notification."""
    send_security_alert(email=user.email, subject=title, description=body)
    notify_user(
        user_id=user.id,
        category=NotificationCategory.SECURITY,
        title=title,
        body=body,
        subject_type=SubjectType.SECURITY,
        is_mailed=True,
    )
