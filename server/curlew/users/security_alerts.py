from django.conf import settings
from django.utils import dateformat, timezone

from curlew.gateways.mail import send_email
from curlew.outbox.services import enqueue_call


def send_security_alert(*, email: str, subject: str, description: str) -> None:
    """After commit, mail `description` with the time of the change and how to get help."""
    time_text = dateformat.format(timezone.localtime(), "j F Y, H:i")
    text = (
        f"{description}\n\n"
        f"When: {time_text} (Sydney time)\n\n"
        f"If you didn't expect this, call us now on {settings.SUPPORT_PHONE} or email "
        f"{settings.SUPPORT_EMAIL}. We'll never ask for your password or a code."
    )
    enqueue_call(send_email, email=email, subject=subject, text=text)
