"""Base classes for back-office pages: records are read-only and change only through services."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Any

from django import forms
from django.contrib import admin, messages
from django.core.exceptions import PermissionDenied
from django.db.models import Case, Model, OrderBy, When
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.response import TemplateResponse
from django.urls import URLPattern, path, reverse
from django.utils.text import capfirst

from curlew.core.errors import ApiError


def build_list_url(model: type[Model], **filters: Any) -> str:
    """Return the URL of the back-office list of `model`, narrowed by the lookups in `filters`."""
    options = model._meta
    return reverse(f"admin:{options.app_label}_{options.model_name}_changelist", query=filters)


def build_queue_ordering(open_state: str) -> tuple[OrderBy, str]:
    """List the records in `open_state` first, oldest first. The others follow, newest first."""
    open_since = Case(When(state=open_state, then="created_at"))
    return open_since.asc(nulls_last=True), "-created_at"


class ReasonForm(forms.Form):
    reason = forms.CharField(max_length=300, widget=forms.Textarea(attrs={"rows": 3, "cols": 70}))


@dataclass(frozen=True)
class OperatorAction:
    """A button on a record's page.

    `perform` receives the record, the operator's reason, and any other fields of `form_class` as
    keyword arguments.
    """

    name: str
    label: str
    perform: Callable[..., object]
    is_available: Callable[[Any], bool]
    reason_help_text: str = "Kept in the record's history with your name."
    form_class: type[ReasonForm] = ReasonForm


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

    def list_available_actions(self, request: HttpRequest, record: Model) -> list[OperatorAction]:
        # The model's change permission grants its actions, not editing.
        if not super().has_change_permission(request):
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
        )
        return super().render_change_form(request, context, *args, **kwargs)

    def get_urls(self) -> list[URLPattern]:
        action_url = path(
            "<str:object_id>/actions/<slug:action_name>/",
            self.admin_site.admin_view(self.run_operator_action),
            name=f"{self.opts.app_label}_{self.opts.model_name}_action",
        )
        return [action_url, *super().get_urls()]

    def run_operator_action(
        self, request: HttpRequest, object_id: str, action_name: str
    ) -> HttpResponse:
        record = self.get_object(request, object_id)
        if record is None:
            raise Http404
        actions = {action.name: action for action in self.list_available_actions(request, record)}
        if action_name not in actions:
            raise PermissionDenied
        action = actions[action_name]

        form = action.form_class(request.POST if request.method == "POST" else None)
        if form.is_valid():
            reason = form.cleaned_data.pop("reason")
            try:
                action.perform(record, reason, **form.cleaned_data)
            except ApiError as error:
                form.add_error(None, error.message)
            else:
                self.log_change(request, record, f"{action.label}: {reason}")
                messages.success(request, f"{action.label}: done.")
                return redirect(build_list_url(self.model))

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
