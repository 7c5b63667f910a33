"""Probes for a load balancer or an orchestrator."""

import logging
from http import HTTPStatus

from django.db import Error, connection
from django.http import HttpRequest, HttpResponse, JsonResponse

from curlew.core.middleware import RequestHandler

logger = logging.getLogger(__name__)

LIVENESS_PATH = "/health"
READINESS_PATH = "/ready"


def _build_readiness_response() -> JsonResponse:
    """Check PostgreSQL only, because the API works while Redis or a partner is down."""
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
    except Error:
        logger.exception("Readiness check failed")
        return JsonResponse({"status": "unavailable"}, status=HTTPStatus.SERVICE_UNAVAILABLE)
    return JsonResponse({"status": "ok"})


def handle_health_checks(get_response: RequestHandler) -> RequestHandler:
    """Respond before the host check and the HTTPS redirect: probes call an IP over HTTP."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        if request.path == LIVENESS_PATH:
            return JsonResponse({"status": "ok"})
        if request.path == READINESS_PATH:
            return _build_readiness_response()
        return get_response(request)

    return handle_request
