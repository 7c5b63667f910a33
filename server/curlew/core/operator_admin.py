"""Base classes for back-office pages: records are read-only and change only through services."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Any

from django import forms
from django.contrib import admin, messages
from django.core.exceptions import PermissionDenied
from django.db.models import Model
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.response import TemplateResponse
from django.urls import URLPattern, path

from curlew.core.errors import ApiError


@dataclass(frozen=True)
class OperatorAction:
    """A button on a record's page. `perform` receives the record and the operator's reason."""

    name: str
    label: str
    perform: Callable[[Any, str], object]
    is_available: Callable[[Any], bool]
    reason_help_text: str = "Kept in the record's history with your name."


class ReasonForm(forms.Form):
    reason = forms.CharField(max_length=300, widget=forms.Textarea(attrs={"rows": 3, "cols": 70}))


class OperatorAdmin(admin.ModelAdmin):
    """A read-only admin whose `operator_actions` record who ran them and why."""

    operator_actions: Sequence[OperatorAction] = ()
    change_form_template = "admin/operator_record.html"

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

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any
    ) -> HttpResponse:
        context["operator_actions"] = self.list_available_actions(request, context["original"])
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

        form = ReasonForm(request.POST if request.method == "POST" else None)
        if form.is_valid():
            reason = form.cleaned_data["reason"]
            try:
                action.perform(record, reason)
            except ApiError as error:
                form.add_error(None, error.message)
            else:
                self.log_change(request, record, f"{action.label}: {reason}")
                messages.success(request, f"{action.label}: done.")
                url_name = f"admin:{self.opts.app_label}_{self.opts.model_name}_changelist"
                return redirect(url_name)

        context = {
            **self.admin_site.each_context(request),
            "title": f"{action.label}: {record}",
            "action": action,
            "form": form,
        }
        return TemplateResponse(request, "admin/operator_action.html", context)
