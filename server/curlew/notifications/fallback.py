"""Sends a security notification by SMS and mail if no device has received it in time.

Only a confirmation counts as received: the app's acknowledgement on its WebSocket, or the
acceptance of a push message by APNs. An open socket or a stored push token proves nothing.
"""

from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.db.transaction import atomic
from django.utils import timezone

from curlew.gateways.mail import send_email
from curlew.gateways.sms import send_sms
from curlew.notifications.models import Notification, SubjectType
from curlew.outbox.services import enqueue_expiring_call
from curlew.users.security_alerts import build_alert_text
from curlew.users.sms_limits import ALERTS_PER_MOBILE_LIMIT, APPROVALS_PER_MOBILE_LIMIT

# The outbox sweep adds up to OUTBOX_SWEEP_INTERVAL.
FALLBACK_DELAY = timedelta(seconds=10)
# Applies to a notification with no `expires_at`.
FALLBACK_LIFETIME = timedelta(days=1)


def cancel_fallback(*, notification_id: UUID | str) -> None:
    Notification.objects.filter(id=notification_id, needs_fallback=True).update(
        needs_fallback=False
    )


def cancel_subject_fallbacks(*, user_id: UUID, subject_id: UUID) -> None:
    """Cancel the fallbacks about a subject that the user has acted on."""
    Notification.objects.filter(
        user_id=user_id,
        subject_id=subject_id,
        needs_fallback=True,
        created_at__gt=timezone.now() - FALLBACK_LIFETIME,
    ).update(needs_fallback=False)


def _enqueue_sms(notification: Notification, lifetime: timedelta) -> None:
    user = notification.user
    is_approval = notification.subject_type == SubjectType.PAYMENT_APPROVAL
    rate_limit = APPROVALS_PER_MOBILE_LIMIT if is_approval else ALERTS_PER_MOBILE_LIMIT
    if user.mobile_confirmed_at is not None and rate_limit.try_attempt(user.mobile):
        # `body` is omitted: it can contain a merchant's or a device's name, and so a link.
        text = (
            f"Curlew: {notification.title}. Open the app to check it. "
            f"Not expected? Call {settings.SUPPORT_PHONE}."
        )
        enqueue_expiring_call(lifetime, send_sms, mobile=user.mobile, text=text)


def _enqueue_email(notification: Notification, body: str, lifetime: timedelta) -> None:
    description = f"{body} Open the Curlew app to check it."
    enqueue_expiring_call(
        lifetime,
        send_email,
        email=notification.user.email,
        subject=notification.title,
        text=build_alert_text(description=description, occurred_at=notification.created_at),
    )


@atomic
def deliver_fallback(
    *, notification_id: str, is_mailed: bool, mail_body: str | None = None
) -> None:
    """Runs from the outbox. `is_mailed` means that the same alert has its own mail."""
    pending_notifications = Notification.objects.filter(id=notification_id, needs_fallback=True)
    if not pending_notifications.update(needs_fallback=False):
        return
    notification = Notification.objects.select_related("user").get(id=notification_id)
    expires_at = notification.expires_at or notification.created_at + FALLBACK_LIFETIME
    lifetime = expires_at - timezone.now()
    if lifetime <= timedelta(0) or notification.read_at or not notification.user.is_active:
        return
    _enqueue_sms(notification, lifetime)
    if not is_mailed:
        _enqueue_email(notification, mail_body or notification.body, lifetime)
