"""Reads the mail and SMS that a test's requests sent. Each function first runs the outbox."""

import re

from django.core import mail
from django.core.mail import EmailMessage

from curlew.outbox.tasks import deliver_overdue_messages
from dev.models import SentMessage

CODE_PATTERN = re.compile(r"\b[0-9]{6}\b")


def list_emails(email: str) -> list[EmailMessage]:
    deliver_overdue_messages()
    return [message for message in mail.outbox if message.to == [email]]


def list_email_subjects(email: str) -> list[str]:
    return [str(message.subject) for message in list_emails(email)]


def list_sms_texts(mobile: str) -> list[str]:
    deliver_overdue_messages()
    messages = SentMessage.objects.filter(channel="sms", recipient=mobile).order_by("id")
    return [message.body for message in messages]


def find_code(text: str) -> str | None:
    match = CODE_PATTERN.search(text)
    return match.group() if match else None


def read_email_code(email: str) -> str | None:
    """Return the code in the latest mail to `email`, or None if that mail has none."""
    return find_code(str(list_emails(email)[-1].body))


def read_sms_code(mobile: str) -> str | None:
    return find_code(list_sms_texts(mobile)[-1])


def build_incorrect_code(code: str) -> str:
    return "000000" if code != "000000" else "111111"
