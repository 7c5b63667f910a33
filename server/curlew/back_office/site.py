from typing import Any

from django.apps import apps
from django.http import HttpRequest
from django.template.response import TemplateResponse
from django_otp.admin import OTPAdminSite

from curlew.back_office.forms import OperatorSignInForm
from curlew.back_office.queues import PARTNER_QUEUES, REVIEW_QUEUES, summarize_queues
from curlew.core.operator_admin import OperatorAdmin


class BackOfficeSite(OTPAdminSite):  # type: ignore[misc]
    site_header = site_title = "Curlew back office"
    index_title = "Queues"
    site_url = None
    enable_nav_sidebar = False
    login_form = OperatorSignInForm
    login_template = "admin/operator_sign_in.html"
    index_template = "admin/queues.html"

    def __init__(self) -> None:
        super().__init__(name="admin")

    def list_viewable_admins(self, request: HttpRequest) -> list[OperatorAdmin]:
        models = [model for model in apps.get_models() if self.is_registered(model)]
        model_admins = sorted(map(self.get_model_admin, models), key=OperatorAdmin.get_list_title)
        return [item for item in model_admins if item.has_view_permission(request)]

    def index(
        self, request: HttpRequest, extra_context: dict[str, Any] | None = None
    ) -> TemplateResponse:
        context = {
            **self.each_context(request),
            "title": self.index_title,
            "queues_by_heading": {
                "Waiting for a decision": summarize_queues(request, REVIEW_QUEUES),
                "Unresolved partner calls": summarize_queues(request, PARTNER_QUEUES),
            },
            "model_admins": self.list_viewable_admins(request),
        }
        return TemplateResponse(request, self.index_template, context)
