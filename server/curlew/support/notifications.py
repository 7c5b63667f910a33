from django.utils.text import Truncator

from curlew.core.text import convert_to_single_line
from curlew.gateways.mail import send_email
from curlew.notifications.models import NotificationCategory, NotificationKind, SubjectType
from curlew.notifications.services import notify_user
from curlew.outbox.services import enqueue_call
from curlew.support.models import SupportCase

PREVIEW_LENGTH = 140


def build_preview(text: str) -> str:
    return Truncator(convert_to_single_line(text)).chars(PREVIEW_LENGTH)


def notify_about_case(case: SupportCase, *, kind: NotificationKind, title: str, body: str) -> None:
    """Send a notification that opens the thread of `case`."""
    notify_user(
        user_id=case.user_id,
        category=NotificationCategory.ACCOUNT,
        kind=kind,
        title=title,
        body=build_preview(body),
        subject_type=SubjectType.SUPPORT_CASE,
        subject_id=case.id,
    )


def mail_operator_message(case: SupportCase, text: str) -> None:
    """Include `text` only for a closed account, which cannot sign in: mail is less private."""
    body = "Open Messages in the Curlew app to read it." if case.user.is_active else text
    enqueue_call(
        send_email,
        email=case.user.email,
        subject=f"We've replied about case {case.number}",
        text=f"You have a new message from Curlew support.\n\n{body}",
    )
