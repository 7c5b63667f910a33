"""Web pages that take no sign-in. Their templates extend core/public_page.html."""

from collections.abc import Callable
from functools import wraps
from http import HTTPStatus

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render

CONTENT_SECURITY_POLICY = "default-src 'self'; script-src 'none'; form-action 'self'"


def render_public_page(
    request: HttpRequest, template_name: str, status: int = HTTPStatus.OK, **context: object
) -> HttpResponse:
    context |= {"support_phone": settings.SUPPORT_PHONE, "support_email": settings.SUPPORT_EMAIL}
    response = render(request, template_name, context, status=status)
    response["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    return response


def protect_url(view: Callable[..., HttpResponse]) -> Callable[..., HttpResponse]:
    """Keep the URL of `view`, which is private, out of search indexes and Referer headers."""

    @wraps(view)
    def serve_page(request: HttpRequest, **path_parameters: str) -> HttpResponse:
        response = view(request, **path_parameters)
        response["Referrer-Policy"] = "no-referrer"
        response["X-Robots-Tag"] = "noindex"
        return response

    return serve_page
