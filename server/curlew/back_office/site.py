from typing import Any

from django.apps import apps
from django.http import HttpRequest
from django.template.response import TemplateResponse
from django_otp.admin import OTPAdminSite

from curlew.back_office.forms import OperatorSignInForm
from curlew.back_office.queues import PARTNER_QUEUES, REVIEW_QUEUES, summarize_queues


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

    def index(
        self, request: HttpRequest, extra_context: dict[str, Any] | None = None
    ) -> TemplateResponse:
        models = filter(self.is_registered, apps.get_models())
        model_admins = [self.get_model_admin(model) for model in models]
        context = {
            **self.each_context(request),
            "title": self.index_title,
            "queues_by_heading": {
                "Waiting for a decision": summarize_queues(request, REVIEW_QUEUES),
                "Unresolved partner calls": summarize_queues(request, PARTNER_QUEUES),
            },
            "model_admins": [item for item in model_admins if item.has_view_permission(request)],
        }
        return TemplateResponse(request, self.index_template, context)
