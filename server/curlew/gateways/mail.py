import logging
from smtplib import SMTPRecipientsRefused

from django.core.mail import send_mail

logger = logging.getLogger(__name__)

# Enhanced status codes (RFC 3463) for an unknown mailbox, an unknown domain and an invalid address.
UNKNOWN_RECIPIENT_STATUSES = (b"5.1.1", b"5.1.2", b"5.1.3")


def send_email(*, email: str, subject: str, text: str) -> None:
    """Send a plain-text mail over SMTP now. Services pass this function to `enqueue_call`."""
    try:
        send_mail(subject=subject, message=text, from_email=None, recipient_list=[email])
    except SMTPRecipientsRefused as error:
        [(_, response)] = error.recipients.values()
        # Any other error, such as a relay's misconfiguration, can succeed on a retry.
        if not response.startswith(UNKNOWN_RECIPIENT_STATUSES):
            raise
        logger.warning("Mail was dropped: its recipient does not exist")
