from typing import Any, cast
from uuid import UUID

from django import forms
from django.contrib import admin
from django.core.exceptions import PermissionDenied
from django.http import FileResponse, HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404
from django.urls import URLPattern, path
from django.utils import timezone

from curlew.core.operator_admin import (
    OperatorAction,
    ReasonForm,
    UserRecordAdmin,
    build_queue_ordering,
    build_record_url,
)
from curlew.core.uploads import build_upload_response
from curlew.support.models import MAX_MESSAGE_LENGTH, Attachment, CaseState, SupportCase
from curlew.support.notifications import build_preview
from curlew.support.operator_messages import close_case_with_notice, respond_to_case
from curlew.support.selectors import list_messages
from curlew.users.models import User


class ResponseForm(ReasonForm):
    reason = forms.CharField(
        label="Reply", max_length=MAX_MESSAGE_LENGTH, widget=forms.Textarea(attrs={"rows": 5})
    )
    attachment = forms.FileField(label="Photo or PDF (optional)", required=False)
    thread_loaded_at = forms.DateTimeField(
        label="", widget=forms.HiddenInput, initial=lambda: timezone.now().isoformat()
    )

    def format_audit_note(self) -> str:
        return build_preview(self.cleaned_data["reason"])


def _can_close(case: SupportCase) -> bool:
    # A case with a promised update has an open dispute, whose resolution closes it.
    return case.state != CaseState.CLOSED and case.next_update_on is None


@admin.register(SupportCase)
class SupportCaseAdmin(UserRecordAdmin):
    list_title = "Messages"
    change_form_template = "admin/support_case.html"
    list_display = ["number", "subject", "user", "state", "last_message_at", "next_update_on"]
    list_display_links = ["number", "subject"]
    list_filter = ["state", "topic"]
    list_select_related = ["user"]
    search_fields = ["number", "user__email", "user__legal_name"]
    ordering = build_queue_ordering(CaseState.AWAITING_RESPONSE)
    fields = ["state", "user", "get_legal_name", "topic", "next_update_on"]
    readonly_fields = ["get_legal_name"]
    operator_actions = [
        OperatorAction(
            name="respond",
            label="Send reply",
            perform=lambda case, text, **fields: respond_to_case(case=case, text=text, **fields),
            is_available=lambda case: True,
            reason_help_text="The customer reads this in the app.",
            form_class=ResponseForm,
        ),
        OperatorAction(
            name="close",
            label="Close case",
            perform=lambda case, reason, operator: close_case_with_notice(case=case),
            is_available=_can_close,
        ),
    ]

    def perform_action(
        self, request: HttpRequest, record: SupportCase, action: OperatorAction, form: ReasonForm
    ) -> None:
        operator = cast(User, request.user)
        action.perform(record, form.cleaned_data["reason"], operator=operator, **form.arguments)

    def list_available_actions(self, request: HttpRequest, record: Any) -> list[OperatorAction]:
        # The response form is below the thread, so it needs no button.
        actions = super().list_available_actions(request, record)
        return [action for action in actions if action.form_class is not ResponseForm]

    def get_success_url(self, record: SupportCase) -> str:
        return build_record_url(SupportCase, record.id)

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any
    ) -> HttpResponse:
        messages = list_messages(case=context["original"])
        context["thread"] = messages.select_related("operator").order_by("created_at")
        context["response_form"] = ResponseForm() if self.has_action_permission(request) else None
        return super().render_change_form(request, context, *args, **kwargs)

    def get_urls(self) -> list[URLPattern]:
        attachment_url = path(
            "attachments/<uuid:id>/",
            self.admin_site.admin_view(self.serve_attachment),
            name="support_attachment",
        )
        return [attachment_url, *super().get_urls()]

    def serve_attachment(self, request: HttpRequest, id: UUID) -> FileResponse:
        if not self.has_view_permission(request):
            raise PermissionDenied
        attachment = get_object_or_404(Attachment, id=id)
        return build_upload_response(attachment.file, attachment.file_name)
