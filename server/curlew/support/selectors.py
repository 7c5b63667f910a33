from typing import Any
from uuid import UUID

from django.conf import settings
from django.db.models import Count, F, OuterRef, Q, QuerySet, Subquery
from django.shortcuts import get_object_or_404

from curlew.core.uploads import MAX_FILE_BYTES
from curlew.support.models import (
    MAX_ATTACHMENT_COUNT,
    Attachment,
    MessageAuthor,
    SupportCase,
    SupportMessage,
)
from curlew.users.models import User


def get_support_contact() -> dict[str, Any]:
    return {
        "email": settings.SUPPORT_EMAIL,
        "phone": settings.SUPPORT_PHONE,
        "message_limits": {
            "max_attachment_count": MAX_ATTACHMENT_COUNT,
            "max_file_bytes": MAX_FILE_BYTES,
        },
    }


def list_cases(*, user: User) -> QuerySet[SupportCase]:
    """Return the cases of `user`, each with `unread_count` and `last_message_text`."""
    is_unread = Q(
        messages__created_at__gt=F("read_until"),
        messages__author__in=[MessageAuthor.OPERATOR, MessageAuthor.SYSTEM],
    )
    latest_messages = SupportMessage.objects.filter(case=OuterRef("id")).order_by("-created_at")
    return user.support_cases.annotate(
        unread_count=Count("messages", filter=is_unread),
        last_message_text=Subquery(latest_messages.values("text")[:1]),
    )


def get_case(*, user: User, case_id: UUID) -> SupportCase:
    return get_object_or_404(list_cases(user=user), id=case_id)


def list_messages(*, case: SupportCase) -> QuerySet[SupportMessage]:
    return case.messages.prefetch_related("attachments")


def get_attachment(*, user: User, attachment_id: UUID) -> Attachment:
    return get_object_or_404(Attachment, id=attachment_id, message__case__user=user)
