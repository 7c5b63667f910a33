import json
from typing import cast

from django.contrib import admin
from django.core.exceptions import PermissionDenied
from django.db.models import Model
from django.db.transaction import atomic
from django.forms.utils import pretty_name
from django.http import HttpRequest
from django.urls import reverse
from django.utils.html import format_html, format_html_join

from curlew.core.approvals import record_decision
from curlew.core.currencies import HOME_CURRENCY
from curlew.core.errors import ApiError, InvalidStateError
from curlew.core.models import ApprovalRequest, ApprovalRequestState
from curlew.core.money import format_money
from curlew.core.operator_admin import (
    OperatorAction,
    OperatorAdmin,
    ReasonForm,
    build_queue_ordering,
    describe_unavailable_action,
)


def _get_record_admin(approval_request: ApprovalRequest) -> OperatorAdmin:
    model = cast(type[Model], approval_request.record_type.model_class())
    return cast(OperatorAdmin, admin.site.get_model_admin(model))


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


@admin.register(ApprovalRequest)
class ApprovalRequestAdmin(OperatorAdmin):
    list_display = ["action_label", "user", "format_credit", "requested_by", "state", "created_at"]
    list_filter = ["state"]
    list_select_related = ["user", "requested_by"]
    ordering = build_queue_ordering(ApprovalRequestState.PENDING)
    search_fields = ["user__email", "requested_by__email"]
    fields = readonly_fields = (
        "state",
        "action_label",
        "render_record_link",
        "user",
        "format_credit",
        "render_form_data",
        "get_requester",
        "created_at",
        "get_decider",
        "decided_at",
    )
    operator_actions = [APPROVE, REJECT]

    def list_available_actions(
        self, request: HttpRequest, record: ApprovalRequest
    ) -> list[OperatorAction]:
        actions = super().list_available_actions(request, record)
        is_requester = record.requested_by == request.user
        return [action for action in actions if not (is_requester and action is APPROVE)]

    def perform_action(
        self,
        request: HttpRequest,
        record: ApprovalRequest,
        action: OperatorAction,
        form: ReasonForm,
    ) -> None:
        # A decision depends on the operator, not on their reason.
        action.perform(record, request)

    @admin.display(description="Record")
    def render_record_link(self, approval_request: ApprovalRequest) -> str:
        record_type = approval_request.record_type
        url_name = f"admin:{record_type.app_label}_{record_type.model}_change"
        url = reverse(url_name, args=[approval_request.record_id])
        return format_html('<a href="{}">{}</a>', url, approval_request.record_label)

    @admin.display(description="Credit")
    def format_credit(self, approval_request: ApprovalRequest) -> str:
        if approval_request.credit_aud == 0:
            return self.get_empty_value_display()
        return format_money(approval_request.credit_aud, HOME_CURRENCY)

    @admin.display(description="Details")
    def render_form_data(self, approval_request: ApprovalRequest) -> str:
        form_data = json.loads(approval_request.form_data_json)
        rows = [(pretty_name(name), value) for name, value in form_data.items() if value]
        return format_html_join("", "<div>{}: <strong>{}</strong></div>", rows)

    # An operator has no page for the admin's default link to open.
    @admin.display(description="Requested by")
    def get_requester(self, approval_request: ApprovalRequest) -> str:
        return str(approval_request.requested_by)

    @admin.display(description="Decided by")
    def get_decider(self, approval_request: ApprovalRequest) -> str:
        return str(approval_request.decided_by or self.get_empty_value_display())
