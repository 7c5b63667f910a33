"""Base classes for back-office pages: records are read-only and change only through services."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import Any

from django import forms
from django.contrib import admin, messages
from django.contrib.admin.models import LogEntry
from django.core.exceptions import PermissionDenied
from django.db.models import Case, Model, OrderBy, When
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.response import TemplateResponse
from django.urls import URLPattern, path, reverse
from django.utils import timezone
from django.utils.text import capfirst

from curlew.core.approvals import (
    MAX_UNAPPROVED_CREDIT_AUD,
    create_approval_request,
    list_pending_requests,
)
from curlew.core.errors import ApiError, RecordRevisedError
from curlew.core.money import ZERO


def build_list_url(model: type[Model], **filters: Any) -> str:
    """Return the URL of the back-office list of `model`, narrowed by the lookups in `filters`."""
    options = model._meta
    return reverse(f"admin:{options.app_label}_{options.model_name}_changelist", query=filters)


def build_record_url(model: type[Model], record_id: object) -> str:
    options = model._meta
    return reverse(f"admin:{options.app_label}_{options.model_name}_change", args=[record_id])


def format_timestamp(instant: datetime) -> str:
    return f"{timezone.localtime(instant):%Y-%m-%d %H:%M}"


def build_queue_ordering(*open_states: str) -> tuple[OrderBy, str]:
    """List the records in `open_states` first, oldest first. The others follow, newest first."""
    open_since = Case(When(state__in=open_states, then="created_at"))
    return open_since.asc(nulls_last=True), "-created_at"


def describe_unavailable_action(action_label: str, record_id: object) -> str:
    """Return a message that names the latest action on the record, and the operator who ran it."""
    message = f"“{action_label}” doesn't apply to this record now."
    entry = LogEntry.objects.filter(object_id=str(record_id)).order_by("action_time").last()
    if entry is None:
        return message
    time_text = f"{timezone.localtime(entry.action_time):%-d %B at %H:%M}"
    return f"{message} {entry.user} has already acted on it, on {time_text}. {entry.change_message}"


class ReasonForm(forms.Form):
    """The form of an action on `record`."""

    reason = forms.CharField(max_length=300, widget=forms.Textarea(attrs={"rows": 3, "cols": 70}))

    def __init__(self, *args: Any, record: Any = None, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.record = record
        self.order_fields([name for name in self.fields if name != "reason"])

    @property
    def arguments(self) -> dict[str, Any]:
        return {name: value for name, value in self.cleaned_data.items() if name != "reason"}

    def format_audit_note(self) -> str:
        """Return the text for the audit log, which is not encrypted."""
        return str(self.cleaned_data["reason"])


@dataclass(frozen=True)
class OperatorAction:
    """A button on a record's page.

    `perform` receives the record, the operator's reason, and any other fields of `form_class` as
    keyword arguments. `get_credit_aud` receives the same, without the reason.
    """

    name: str
    label: str
    perform: Callable[..., object]
    is_available: Callable[[Any], bool]
    reason_help_text: str = "Kept in the record's history with your name."
    form_class: type[ReasonForm] = ReasonForm
    # Whether the action always waits for a second operator.
    requires_approval: bool = False
    # What the action adds to a user's wallets. Above MAX_UNAPPROVED_CREDIT_AUD, it waits too.
    get_credit_aud: Callable[..., Decimal] = lambda record, **arguments: ZERO


class OperatorAdmin(admin.ModelAdmin):
    """A read-only admin whose `operator_actions` record who ran them and why."""

    operator_actions: Sequence[OperatorAction] = ()
    change_form_template = "admin/operator_record.html"
    # Defaults to the model's plural name.
    list_title = ""

    def get_list_title(self) -> str:
        return self.list_title or capfirst(str(self.opts.verbose_name_plural))

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Model | None = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Model | None = None) -> bool:
        return False

    def has_action_permission(self, request: HttpRequest) -> bool:
        # The model's change permission grants its actions, not editing.
        return super().has_change_permission(request)

    def get_revision(self, record: Any) -> int:
        """Count the user's edits of `record`. An action runs only on the revision in its URL."""
        return 0

    def find_operator_action(self, action_name: str) -> OperatorAction | None:
        return next((item for item in self.operator_actions if item.name == action_name), None)

    def list_available_actions(self, request: HttpRequest, record: Any) -> list[OperatorAction]:
        if not self.has_action_permission(request):
            return []
        return [action for action in self.operator_actions if action.is_available(record)]

    def changelist_view(
        self, request: HttpRequest, extra_context: dict[str, Any] | None = None
    ) -> HttpResponse:
        context = {"title": self.get_list_title(), **(extra_context or {})}
        return super().changelist_view(request, context)

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any
    ) -> HttpResponse:
        record = context["original"]
        context.update(
            title=str(record),
            subtitle=None,
            list_title=self.get_list_title(),
            operator_actions=self.list_available_actions(request, record),
            revision=self.get_revision(record),
            pending_requests=list_pending_requests(record=record),
        )
        return super().render_change_form(request, context, *args, **kwargs)

    def get_urls(self) -> list[URLPattern]:
        action_url = path(
            "<str:object_id>/actions/<slug:action_name>/",
            self.admin_site.admin_view(self.run_operator_action),
            name=f"{self.opts.app_label}_{self.opts.model_name}_action",
        )
        return [action_url, *super().get_urls()]

    def get_success_url(self, record: Any) -> str:
        return build_list_url(self.model)

    def perform_action(
        self, request: HttpRequest, record: Any, action: OperatorAction, form: ReasonForm
    ) -> None:
        action.perform(record, form.cleaned_data["reason"], **form.arguments)

    def _submit_action(
        self, request: HttpRequest, record: Model, action: OperatorAction, form: ReasonForm
    ) -> None:
        """Perform `action`, or store it for a second operator, and write the audit log."""
        audit_note = form.format_audit_note()
        credit_aud = action.get_credit_aud(record, **form.arguments)
        if action.requires_approval or credit_aud > MAX_UNAPPROVED_CREDIT_AUD:
            create_approval_request(
                operator=request.user,
                record=record,
                action_name=action.name,
                action_label=action.label,
                form_data={field.name: field.data for field in form},
                credit_aud=credit_aud,
            )
            self.log_change(request, record, f"{action.label} (requested): {audit_note}")
            messages.warning(request, f"{action.label}: waiting for a second operator.")
        else:
            self.perform_action(request, record, action, form)
            self.log_change(request, record, f"{action.label}: {audit_note}")
            messages.success(request, f"{action.label}: done.")

    def run_operator_action(
        self, request: HttpRequest, object_id: str, action_name: str
    ) -> HttpResponse:
        if not self.has_action_permission(request):
            raise PermissionDenied
        action = self.find_operator_action(action_name)
        if action is None:
            raise Http404
        # A queue's admin no longer finds a record that has left the queue.
        record = self.get_object(request, object_id)
        if record is None or not action.is_available(record):
            messages.warning(request, describe_unavailable_action(action.label, object_id))
            return redirect(self.get_success_url(record) if record else build_list_url(self.model))
        if request.GET.get("revision", "0") != str(self.get_revision(record)):
            messages.warning(request, RecordRevisedError.message)
            return redirect(build_record_url(self.model, record.pk))

        submitted_data = (request.POST, request.FILES) if request.method == "POST" else ()
        form = action.form_class(*submitted_data, record=record)
        if form.is_valid():
            try:
                self._submit_action(request, record, action, form)
            except ApiError as error:
                form.add_error(None, error.message)
            else:
                return redirect(self.get_success_url(record))

        context = {
            **self.admin_site.each_context(request),
            "title": action.label,
            "subtitle": str(record),
            "opts": self.opts,
            "list_title": self.get_list_title(),
            "action": action,
            "form": form,
        }
        return TemplateResponse(request, "admin/operator_action.html", context)


class UserRecordAdmin(OperatorAdmin):
    """The admin of a model that has a `user`."""

    @admin.display(description="Legal name")
    def get_legal_name(self, record: Any) -> str:
        return str(record.user.legal_name)
