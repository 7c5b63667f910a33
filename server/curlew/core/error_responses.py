"""Renders every error, DRF's and Django's included, as `{code, message, fieldErrors?}`."""

from collections.abc import Callable
from typing import Any

from django.core.exceptions import RequestDataTooBig
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework.exceptions import ValidationError
from rest_framework.response import Response
from rest_framework.views import exception_handler

from curlew.core.errors import (
    ApiError,
    InvalidFieldError,
    NotFoundError,
    RequestTooLargeError,
    ServerError,
    ThrottledError,
)
from curlew.core.framework_messages import replace_framework_message
from curlew.core.serializers import convert_to_camel_case

MessageFormatter = Callable[[str], str]

UNREADABLE_REQUEST_MESSAGE = "Something went wrong with that request. Update Curlew and try again."
MESSAGES_BY_EXCEPTION_CODE = {
    "not_authenticated": "You've been signed out. Sign in again.",
    "not_found": NotFoundError.message,
    "permission_denied": "You don't have access to that.",
    "throttled": ThrottledError.message,
}


def serialize_error(error: ApiError) -> dict[str, Any]:
    body: dict[str, Any] = {"code": error.code, "message": error.message}
    if error.field_errors:
        body["fieldErrors"] = error.field_errors
    return body


def _flatten_field_errors(
    detail: Any, format_message: MessageFormatter, path: tuple[str, ...] = ()
) -> dict[str, list[str]]:
    """Key DRF's nested error `detail` by dotted path, such as "participants.0.mobile"."""
    if isinstance(detail, str):
        detail = [detail]
    if detail and isinstance(detail, list) and isinstance(detail[0], str):
        return {".".join(path): [format_message(message) for message in detail]}

    field_errors: dict[str, list[str]] = {}
    for key, child in detail.items() if isinstance(detail, dict) else enumerate(detail):
        field_errors |= _flatten_field_errors(
            child, format_message, (*path, convert_to_camel_case(str(key)))
        )
    return field_errors


def _convert_validation_error(
    validation_error: ValidationError, format_message: MessageFormatter
) -> ApiError:
    field_errors = _flatten_field_errors(validation_error.detail, format_message)
    first_field_name, first_messages = next(iter(field_errors.items()))
    error = InvalidFieldError(first_field_name, first_messages[0])
    error.field_errors = field_errors
    return error


def handle_api_exception(
    exception: Exception, context: dict[str, Any], *, keeps_framework_messages: bool = False
) -> Response | None:
    if isinstance(exception, ValidationError):
        format_message = str if keeps_framework_messages else replace_framework_message
        exception = _convert_validation_error(exception, format_message)
    elif isinstance(exception, Http404):
        exception = NotFoundError()
    elif isinstance(exception, RequestDataTooBig):
        exception = RequestTooLargeError()

    if isinstance(exception, ApiError):
        return Response(serialize_error(exception), status=exception.status_code)

    response = exception_handler(exception, context)
    if response is not None:
        detail = response.data["detail"]
        user_message = MESSAGES_BY_EXCEPTION_CODE.get(detail.code, UNREADABLE_REQUEST_MESSAGE)
        message = str(detail) if keeps_framework_messages else user_message
        response.data = {"code": detail.code, "message": message}
    return response


def respond_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(serialize_error(NotFoundError()), status=NotFoundError.status_code)


def respond_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse(serialize_error(ServerError()), status=ServerError.status_code)
