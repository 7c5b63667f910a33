"""The web page that takes an emergency code. It needs no JavaScript and no cookie."""

from datetime import timedelta

from django.http import HttpRequest, HttpResponse
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.debug import sensitive_post_parameters, sensitive_variables
from django.views.decorators.http import require_http_methods

from curlew.account_security.emergency_freeze import freeze_account
from curlew.core.errors import ApiError
from curlew.core.public_pages import render_public_page
from curlew.core.rate_limits import RateLimit, get_client_ip_address

FREEZE_ATTEMPT_LIMIT = RateLimit("emergency_freeze", 10, timedelta(minutes=10))
FORM_TEMPLATE = "account_security/freeze_form.html"


# CSRF protection is unnecessary: the code is the only credential, and no cookie is read.
@csrf_exempt
@require_http_methods(["GET", "HEAD", "POST"])
@sensitive_post_parameters()
@sensitive_variables()
def serve_freeze_page(request: HttpRequest) -> HttpResponse:
    if request.method != "POST":
        return render_public_page(request, FORM_TEMPLATE)
    code = request.POST.get("code", "")
    try:
        FREEZE_ATTEMPT_LIMIT.record_attempt(get_client_ip_address(request))
        freeze_account(code=code)
    except ApiError as error:
        return render_public_page(
            request, FORM_TEMPLATE, error.status_code, code=code, error_message=error.message
        )
    return render_public_page(request, "account_security/freeze_done.html")
