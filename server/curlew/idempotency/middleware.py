"""Makes every API write that carries an Idempotency-Key safe to retry.

A view that must run for every request sets `skips_replay_middleware = True`. That includes a write
that is safe to repeat and whose effect can end, such as a freeze: its replay could be untrue.
"""

from typing import Any

from django.http import HttpRequest, HttpResponse, JsonResponse, QueryDict
from django.urls import is_valid_path
from django.views.decorators.debug import sensitive_variables
from rest_framework.exceptions import APIException, NotAuthenticated
from rest_framework.permissions import SAFE_METHODS
from rest_framework.request import Request
from rest_framework.views import APIView

from curlew.core.error_responses import handle_api_exception
from curlew.core.errors import ApiError
from curlew.core.middleware import RequestHandler
from curlew.idempotency.responses import KEY_HEADER, parse_key
from curlew.idempotency.writes import Write, run_write_once


def _find_write_view(request: HttpRequest) -> APIView | None:
    """Return the view of `request`, or None if this middleware does not store its response."""
    if request.method in SAFE_METHODS or KEY_HEADER not in request.headers:
        return None
    match = is_valid_path(request.path_info)
    view_class: type[APIView] | None = getattr(match.func, "cls", None) if match else None
    if view_class is None or getattr(view_class, "skips_replay_middleware", False):
        return None
    return view_class()


@sensitive_variables()
def _parse_body(request: Request) -> Any:
    if not request.content_type.startswith("multipart/"):
        # Buffers the stream, so that the view can parse it again. DRF keeps a parsed upload.
        _ = request.body
    return dict(request.data.lists()) if isinstance(request.data, QueryDict) else request.data


def _parse_write(request: Request) -> Write:
    login: Any = request.auth
    if request.authenticators and login is None:
        raise NotAuthenticated
    return Write(
        user_id=login and login.user_id,
        key=parse_key(request),
        target=f"{login and login.id} {request.method} {request.get_full_path()}",
        body=_parse_body(request),
    )


def replay_repeated_writes(get_response: RequestHandler) -> RequestHandler:
    def handle_request(request: HttpRequest) -> HttpResponse:
        view = _find_write_view(request)
        if view is None:
            return get_response(request)
        try:
            write = _parse_write(view.initialize_request(request))
            return run_write_once(write, lambda: get_response(request))
        except (ApiError, APIException) as error:
            error_response: Any = handle_api_exception(error, {})
            return JsonResponse(error_response.data, status=error_response.status_code)

    return handle_request
