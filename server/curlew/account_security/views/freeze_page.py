"""The web page that takes an emergency code. It needs no JavaScript and no cookie."""

from datetime import timedelta
from http import HTTPStatus

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.debug import sensitive_post_parameters, sensitive_variables
from django.views.decorators.http import require_http_methods

from curlew.account_security.emergency_freeze import freeze_account
from curlew.core.errors import ApiError
from curlew.core.rate_limits import RateLimit, get_client_ip_address

FREEZE_ATTEMPT_LIMIT = RateLimit("emergency_freeze", 10, timedelta(minutes=10))
CONTENT_SECURITY_POLICY = "default-src 'self'; script-src 'none'; form-action 'self'"


def _render_page(
    request: HttpRequest, template_name: str, status: int = HTTPStatus.OK, **context: str
) -> HttpResponse:
    context |= {"support_phone": settings.SUPPORT_PHONE, "support_email": settings.SUPPORT_EMAIL}
    response = render(request, f"account_security/{template_name}", context, status=status)
    response["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    return response


# CSRF protection is unnecessary: the code is the only credential, and no cookie is read.
@csrf_exempt
@require_http_methods(["GET", "HEAD", "POST"])
@sensitive_post_parameters()
@sensitive_variables()
def serve_freeze_page(request: HttpRequest) -> HttpResponse:
    if request.method != "POST":
        return _render_page(request, "freeze_form.html")
    code = request.POST.get("code", "")
    try:
        FREEZE_ATTEMPT_LIMIT.record_attempt(get_client_ip_address(request))
        freeze_account(code=code)
    except ApiError as error:
        return _render_page(
            request, "freeze_form.html", error.status_code, code=code, error_message=error.message
        )
    return _render_page(request, "freeze_done.html")
