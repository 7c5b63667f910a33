from datetime import datetime

from django.conf import settings
from django.utils import dateformat, timezone

from curlew.gateways.mail import send_email
from curlew.outbox.services import enqueue_call


def build_alert_text(*, description: str, occurred_at: datetime) -> str:
    time_text = dateformat.format(timezone.localtime(occurred_at), "j F Y, H:i")
    return (
        f"{description}\n\n"
        f"When: {time_text} (Sydney time)\n\n"
        f"If you didn't expect this, call us now on {settings.SUPPORT_PHONE} or email "
        f"{settings.SUPPORT_EMAIL}. We'll never ask for your password or a code."
    )


def send_security_alert(*, email: str, subject: str, description: str) -> None:
    """After commit, mail `description` with the time of the change and how to get help."""
    text = build_alert_text(description=description, occurred_at=timezone.now())
    enqueue_call(send_email, email=email, subject=subject, text=text)
