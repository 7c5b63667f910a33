"""Rejects the requests of an app that is older than MINIMUM_APP_VERSION."""

import re

from django.conf import settings
from django.http import HttpRequest, HttpResponse, JsonResponse

from curlew.core.error_responses import serialize_error
from curlew.core.errors import AppUpdateRequiredError
from curlew.core.middleware import RequestHandler

APP_VERSION_HEADER = "App-Version"
# A suffix, such as "-beta.1", does not affect the order.
APP_VERSION_PATTERN = re.compile(r"([0-9]{1,4})\.([0-9]{1,4})\.([0-9]{1,4})(?:-[a-z0-9.]{1,20})?")


def _parse_version(text: str) -> tuple[int, ...] | None:
    match = APP_VERSION_PATTERN.fullmatch(text)
    return tuple(map(int, match.groups())) if match else None


def reject_outdated_apps(get_response: RequestHandler) -> RequestHandler:
    """A request with no valid version passes: partners and version 0.1.0 of the app send none."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        version = _parse_version(request.headers.get(APP_VERSION_HEADER, ""))
        minimum_version = _parse_version(settings.MINIMUM_APP_VERSION)
        if version and minimum_version and version < minimum_version:
            error = AppUpdateRequiredError()
            return JsonResponse(serialize_error(error), status=error.status_code)
        return get_response(request)

    return handle_request
