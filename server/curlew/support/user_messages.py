"""What a user does in the app. No function checks the account's state: anyone can ask for help."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from django.core.files import File
from django.db.transaction import atomic
from django.shortcuts import get_object_or_404
from django.utils import timezone

from curlew.core.rate_limits import RateLimit
from curlew.notifications.models import Resource
from curlew.notifications.services import publish_account_change
from curlew.support.attachments import build_attachments
from curlew.support.models import CaseState, CaseTopic, SupportCase, SupportMessage
from curlew.support.services import add_user_message, open_case
from curlew.users.guards import lock_user
from curlew.users.models import User

CASE_LIMIT = RateLimit("support_case", 10, timedelta(hours=1))
MESSAGE_LIMIT = RateLimit("support_message", 60, timedelta(hours=1))


def submit_case(
    *, user: User, topic: str, text: str, attachments: Sequence[File] = ()
) -> SupportCase:
    CASE_LIMIT.record_attempt(user.id)
    return open_case(
        user=user,
        topic=CaseTopic(topic),
        subject=CaseTopic(topic).label,
        state=CaseState.AWAITING_RESPONSE,
        text=text,
        attachments=build_attachments(attachments),
    )


def submit_message(
    *, case: SupportCase, text: str = "", attachments: Sequence[File] = ()
) -> SupportMessage:
    MESSAGE_LIMIT.record_attempt(case.user_id)
    return add_user_message(case=case, text=text, attachments=build_attachments(attachments))


@atomic
def mark_message_read(*, user: User, message_id: UUID) -> None:
    """Mark as read the message, the earlier messages of its case, and the case's notifications."""
    lock_user(user.id)
    message = get_object_or_404(SupportMessage, id=message_id, case__user=user)
    cases = SupportCase.objects.filter(id=message.case_id, read_until__lt=message.created_at)
    if cases.update(read_until=message.created_at):
        notifications = user.notifications.filter(subject_id=message.case_id, read_at=None)
        notifications.update(read_at=timezone.now())
        publish_account_change(
            user_id=user.id, resources=[Resource.NOTIFICATIONS, Resource.SUPPORT]
        )
