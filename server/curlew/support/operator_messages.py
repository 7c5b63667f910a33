"""What an operator does on a case's back-office page."""

from datetime import datetime

from django.core.files import File
from django.db.transaction import atomic

from curlew.notifications.models import NotificationKind
from curlew.support.attachments import build_attachments
from curlew.support.models import CaseState, MessageAuthor, SupportCase
from curlew.support.notifications import notify_about_case
from curlew.support.services import add_operator_message, add_system_message, close_case
from curlew.users.models import User

CLOSING_TEXT = "We've closed this case. If you still need help, send a message to reopen it."


def respond_to_case(
    *,
    case: SupportCase,
    operator: User,
    text: str,
    attachment: File | None,
    thread_loaded_at: datetime,
) -> None:
    """Send a response. The case stays queued if the user wrote after `thread_loaded_at`."""
    attachments = build_attachments([attachment] if attachment else [])
    with atomic():
        add_operator_message(case=case, operator=operator, text=text, attachments=attachments)
        user_messages = case.messages.filter(author=MessageAuthor.USER)
        if user_messages.filter(created_at__gt=thread_loaded_at).exists():
            case.state = CaseState.AWAITING_RESPONSE
            case.save(update_fields=["state"])


@atomic
def close_case_with_notice(*, case: SupportCase) -> None:
    close_case(case=case)
    add_system_message(case=case, text=CLOSING_TEXT)
    notify_about_case(
        case,
        kind=NotificationKind.SUPPORT,
        title=f"Case {case.number} is closed",
        body=CLOSING_TEXT,
    )
