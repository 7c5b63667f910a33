import json

from django.contrib import admin
from django.forms.utils import pretty_name
from django.http import HttpRequest
from django.utils.html import format_html, format_html_join

from curlew.core.approval_actions import APPROVE, REJECT
from curlew.core.currencies import HOME_CURRENCY
from curlew.core.models import ApprovalRequest, ApprovalRequestState
from curlew.core.money import format_money
from curlew.core.operator_admin import (
    OperatorAction,
    OperatorAdmin,
    ReasonForm,
    build_queue_ordering,
    build_record_url,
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
        url = build_record_url(approval_request.record_model, approval_request.record_id)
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
