"""Writes to a case. `attachments` are the unsaved rows from `build_attachments`."""

from collections.abc import Sequence
from datetime import date
from typing import Any

from django.db.transaction import atomic

from curlew.notifications.models import NotificationKind, Resource
from curlew.notifications.services import publish_account_change
from curlew.support.models import (
    Attachment,
    CaseState,
    CaseTopic,
    MessageAuthor,
    SupportCase,
    SupportMessage,
)
from curlew.support.notifications import mail_operator_message, notify_about_case
from curlew.users.guards import lock_user
from curlew.users.models import User


def _update_case(case: SupportCase, **fields: Any) -> None:
    for name, value in fields.items():
        setattr(case, name, value)
    case.save(update_fields=list(fields))
    publish_account_change(user_id=case.user_id, resources=[Resource.SUPPORT])


def _create_message(
    case: SupportCase, attachments: Sequence[Attachment] = (), **fields: Any
) -> SupportMessage:
    # With the lock, messages commit in the order of `created_at`, which `read_until` relies on.
    lock_user(case.user_id)
    message = case.messages.create(**fields)
    message.attachments.add(*attachments, bulk=False)
    return message


@atomic
def open_case(
    *,
    user: User,
    topic: CaseTopic,
    subject: str,
    state: CaseState = CaseState.OPEN,
    next_update_on: date | None = None,
    text: str = "",
    attachments: Sequence[Attachment] = (),
) -> SupportCase:
    """Create a case. `text` and `attachments`, if given, are the user's first message."""
    case = user.support_cases.create(
        topic=topic, subject=subject, state=state, next_update_on=next_update_on
    )
    if text or attachments:
        _create_message(case, attachments, author=MessageAuthor.USER, text=text)
    publish_account_change(user_id=user.id, resources=[Resource.SUPPORT])
    return case


@atomic
def add_user_message(
    *, case: SupportCase, text: str, attachments: Sequence[Attachment] = ()
) -> SupportMessage:
    """Put `case` in the operators' queue, even if it was closed."""
    message = _create_message(case, attachments, author=MessageAuthor.USER, text=text)
    _update_case(case, state=CaseState.AWAITING_RESPONSE, last_message_at=message.created_at)
    return message


@atomic
def add_operator_message(
    *, case: SupportCase, operator: User, text: str, attachments: Sequence[Attachment] = ()
) -> SupportMessage:
    """Remove `case` from the operators' queue, and notify and mail the user."""
    message = _create_message(
        case, attachments, author=MessageAuthor.OPERATOR, operator=operator, text=text
    )
    _update_case(case, state=CaseState.OPEN, last_message_at=message.created_at)
    notify_about_case(
        case, kind=NotificationKind.SUPPORT, title="Curlew support replied", body=text
    )
    mail_operator_message(case, text)
    return message


@atomic
def add_system_message(*, case: SupportCase, text: str) -> SupportMessage:
    """Record an automatic update. It changes no state and sends no notification."""
    message = _create_message(case, author=MessageAuthor.SYSTEM, text=text)
    _update_case(case, last_message_at=message.created_at)
    return message


@atomic
def set_next_update(*, case: SupportCase, next_update_on: date | None) -> None:
    lock_user(case.user_id)
    _update_case(case, next_update_on=next_update_on)


@atomic
def close_case(*, case: SupportCase) -> None:
    lock_user(case.user_id)
    _update_case(case, state=CaseState.CLOSED, next_update_on=None)
