"""The web page that takes an emergency code. It needs no JavaScript and no cookie."""

from datetime import timedelta
from http import HTTPStatus

from django.http import HttpRequest, HttpResponse
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.debug import sensitive_post_parameters, sensitive_variables
from django.views.decorators.http import require_http_methods

from curlew.account_security.emergency_freeze import freeze_account
from curlew.account_security.errors import UnknownEmergencyCodeError
from curlew.core.public_pages import render_public_page
from curlew.core.rate_limits import RateLimit, get_client_ip_address

# Only unknown codes count, so that no client at the same IP address can block a valid one.
UNKNOWN_CODE_LIMIT = RateLimit("emergency_freeze", 10, timedelta(minutes=10))
FORM_TEMPLATE_NAME = "account_security/freeze_form.html"


# CSRF protection is unnecessary: the code is the only credential, and no cookie is read.
@csrf_exempt
@require_http_methods(["GET", "HEAD", "POST"])
@sensitive_post_parameters()
@sensitive_variables()
def serve_freeze_page(request: HttpRequest) -> HttpResponse:
    if request.method != "POST":
        return render_public_page(request, FORM_TEMPLATE_NAME)
    code = request.POST.get("code", "")
    try:
        is_first_use = freeze_account(code=code)
    except UnknownEmergencyCodeError as error:
        is_within_limit = UNKNOWN_CODE_LIMIT.try_attempt(get_client_ip_address(request))
        status = error.status_code if is_within_limit else HTTPStatus.TOO_MANY_REQUESTS
        return render_public_page(
            request, FORM_TEMPLATE_NAME, status, code=code, error_message=error.message
        )
    return render_public_page(
        request, "account_security/freeze_done.html", is_first_use=is_first_use
    )
