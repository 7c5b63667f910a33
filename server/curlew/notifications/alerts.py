from curlew.notifications.models import NotificationCategory, NotificationKind, SubjectType
from curlew.notifications.services import notify_user
from curlew.users.models import User
from curlew.users.security_alerts import send_security_alert


def alert_user(
    user: User,
    title: str,
    body: str,
    *,
    kind: NotificationKind = NotificationKind.SECURITY,
    subject_type: SubjectType = SubjectType.SECURITY,
    mail_body: str | None = None,
) -> None:
    """Send one security alert both by e-mail and as a notification, as `notify_user` describes."""
    send_security_alert(email=user.email, subject=title, description=mail_body or body)
    notify_user(
        user_id=user.id,
        category=NotificationCategory.SECURITY,
        kind=kind,
        title=title,
        body=body,
        subject_type=subject_type,
        is_mailed=True,
    )
