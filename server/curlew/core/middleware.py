import logging
import re
import time
import uuid
from collections.abc import Callable

from django.conf import settings
from django.http import HttpRequest, HttpResponse, JsonResponse

from curlew.core.error_responses import serialize_error
from curlew.core.errors import RequestTooLargeError
from curlew.core.request_ids import bind_request_id

logger = logging.getLogger(__name__)

RequestHandler = Callable[[HttpRequest], HttpResponse]

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[0-9a-f-]{16,64}")


def _choose_request_id(request: HttpRequest) -> str:
    proxy_request_id = request.headers.get(REQUEST_ID_HEADER, "")
    return proxy_request_id if REQUEST_ID_PATTERN.fullmatch(proxy_request_id) else uuid.uuid4().hex


def log_requests(get_response: RequestHandler) -> RequestHandler:
    """Log each request by its route pattern, because a path or query can contain personal data."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        request_id = _choose_request_id(request)
        start_time = time.perf_counter()
        with bind_request_id(request_id):
            response = get_response(request)
            fields = {
                "method": request.method,
                "route": request.resolver_match.route if request.resolver_match else None,
                "status_code": response.status_code,
                "duration_ms": round((time.perf_counter() - start_time) * 1000, 1),
            }
            logger.info("Request finished", extra=fields)
        response[REQUEST_ID_HEADER] = request_id
        return response

    return handle_request


def _is_body_oversized(request: HttpRequest) -> bool:
    is_upload = request.content_type == "multipart/form-data"
    if is_upload and request.user.is_staff:
        # An operator uploads whole offer catalogues.
        return False
    max_bytes = settings.MAX_UPLOAD_BODY_BYTES if is_upload else settings.MAX_BODY_BYTES
    try:
        return int(request.headers.get("Content-Length", "")) > max_bytes
    except ValueError:
        # Django and DRF treat a body with no valid Content-Length as empty.
        return False


def reject_oversized_bodies(get_response: RequestHandler) -> RequestHandler:
    """Reject an oversized Content-Length. Django's limit covers neither files nor stream reads."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        if _is_body_oversized(request):
            error = RequestTooLargeError()
            return JsonResponse(serialize_error(error), status=error.status_code)
        return get_response(request)

    return handle_request


def disable_caching_by_default(get_response: RequestHandler) -> RequestHandler:
    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        response.setdefault("Cache-Control", "no-store")
        return response

    return handle_request
