"""A second operator's decision on a request. An approval performs the requested action."""

import json
from typing import cast

from django.contrib import admin
from django.core.exceptions import PermissionDenied
from django.db.models import Model
from django.db.transaction import atomic
from django.http import HttpRequest

from curlew.core.approvals import record_decision
from curlew.core.errors import ApiError, InvalidStateError
from curlew.core.models import ApprovalRequest, ApprovalRequestState
from curlew.core.operator_admin import (
    OperatorAction,
    OperatorAdmin,
    ReasonForm,
    describe_unavailable_action,
)


def _get_record_admin(approval_request: ApprovalRequest) -> OperatorAdmin:
    return cast(OperatorAdmin, admin.site.get_model_admin(approval_request.record_model))


def _revalidate_form(
    approval_request: ApprovalRequest, action: OperatorAction, record: Model
) -> ReasonForm:
    form = action.form_class(json.loads(approval_request.form_data_json), record=record)
    if not form.is_valid():
        [first_error, *_] = next(iter(form.errors.values()))
        raise InvalidStateError(f"This request is no longer valid. {first_error}")
    if action.get_credit_aud(record, **form.arguments) > approval_request.credit_aud:
        raise InvalidStateError("The credit has grown since this request. Reject it and ask again.")
    return form


def _perform_requested_action(approval_request: ApprovalRequest, request: HttpRequest) -> None:
    record_admin = _get_record_admin(approval_request)
    if not record_admin.has_action_permission(request):
        raise PermissionDenied
    action = record_admin.find_operator_action(approval_request.action_name)
    record = record_admin.get_object(request, str(approval_request.record_id))
    if action is None or record is None or not action.is_available(record):
        raise InvalidStateError(
            describe_unavailable_action(approval_request.action_label, approval_request.record_id)
        )

    form = _revalidate_form(approval_request, action, record)
    audit_message = f"{action.label} (approved): {form.format_audit_note()}"
    record_admin.perform_action(request, record, action, form)
    record_admin.log_change(request, record, audit_message)


@atomic
def _approve_request(approval_request: ApprovalRequest, request: HttpRequest) -> None:
    if approval_request.requested_by == request.user:
        raise ApiError("You made this request, so another operator has to approve it.")
    _perform_requested_action(approval_request, request)
    # Last, so that no lock spans a partner call. A concurrent decision rolls the action back.
    record_decision(
        approval_request=approval_request,
        operator=request.user,
        state=ApprovalRequestState.APPROVED,
    )


def _reject_request(approval_request: ApprovalRequest, request: HttpRequest) -> None:
    record_decision(
        approval_request=approval_request,
        operator=request.user,
        state=ApprovalRequestState.REJECTED,
    )


def _is_pending(approval_request: ApprovalRequest) -> bool:
    return approval_request.state == ApprovalRequestState.PENDING


APPROVE = OperatorAction(
    name="approve",
    label="Approve and run",
    perform=_approve_request,
    is_available=_is_pending,
    reason_help_text="Say what you checked. The action runs at once.",
)
REJECT = OperatorAction(
    name="reject", label="Reject", perform=_reject_request, is_available=_is_pending
)
