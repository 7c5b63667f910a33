"""Stores the requests that wait for a second operator, and their decisions."""

import json
from decimal import Decimal
from typing import Any
from uuid import UUID

from django.contrib.auth import get_user_model
from django.contrib.contenttypes.models import ContentType
from django.db.models import Model, QuerySet
from django.utils import timezone

from curlew.core.errors import InvalidStateError
from curlew.core.models import ApprovalRequest, ApprovalRequestState

MAX_UNAPPROVED_CREDIT_AUD = Decimal(500)


def list_pending_requests(*, record: Model) -> QuerySet[ApprovalRequest]:
    return ApprovalRequest.objects.filter(record_id=record.pk, state=ApprovalRequestState.PENDING)


def _find_user_id(record: Model) -> UUID | None:
    return record.pk if isinstance(record, get_user_model()) else getattr(record, "user_id", None)


def create_approval_request(
    *,
    operator: Any,
    record: Model,
    action_name: str,
    action_label: str,
    form_data: dict[str, Any],
    credit_aud: Decimal,
) -> None:
    approval_request, is_created = ApprovalRequest.objects.get_or_create(
        record_id=record.pk,
        action_name=action_name,
        state=ApprovalRequestState.PENDING,
        defaults={
            "record_type": ContentType.objects.get_for_model(record, for_concrete_model=False),
            "record_label": str(record),
            "user_id": _find_user_id(record),
            "action_label": action_label,
            "form_data_json": json.dumps(form_data),
            "credit_aud": credit_aud,
            "requested_by": operator,
        },
    )
    if not is_created:
        raise InvalidStateError(
            f"{approval_request.requested_by} has already requested this. "
            "It's waiting for a second operator."
        )


def record_decision(
    *, approval_request: ApprovalRequest, operator: Any, state: ApprovalRequestState
) -> None:
    """Move `approval_request` to `state`, or raise if it is no longer pending."""
    row_count = ApprovalRequest.objects.filter(
        id=approval_request.id, state=ApprovalRequestState.PENDING
    ).update(state=state, decided_by=operator, decided_at=timezone.now())
    if row_count == 0:
        raise InvalidStateError("Another operator has already decided this request.")
