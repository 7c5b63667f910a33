from http import HTTPStatus


class ApiError(Exception):
    """An error that the API sends as `{code, message}`. The app shows `message` as is."""

    code = "refused"
    message = "We couldn't do that."
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY

    def __init__(self, message: str | None = None) -> None:
        self.message = message or self.message
        self.field_errors: dict[str, list[str]] = {}
        super().__init__(self.message)


class InvalidFieldError(ApiError):
    """An error in one request field. `field_name` is camelCase, as on the wire."""

    code = "validation_failed"
    status_code = HTTPStatus.BAD_REQUEST

    def __init__(self, field_name: str, message: str) -> None:
        super().__init__(message)
        self.field_errors = {field_name: [message]}


class InvalidStateError(ApiError):
    code = "invalid_state"
    message = "That has already changed. Refresh and try again."
    status_code = HTTPStatus.CONFLICT


class CapExceededError(ApiError):
    code = "cap_exceeded"
    message = "That's over your daily limit."


class NotFoundError(ApiError):
    code = "not_found"
    message = "We couldn't find that."
    status_code = HTTPStatus.NOT_FOUND


class RequestTooLargeError(ApiError):
    code = "request_too_large"
    message = "That's too large to send."
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class AppUpdateRequiredError(ApiError):
    code = "app_update_required"
    message = "Update Curlew to carry on."
    status_code = HTTPStatus.UPGRADE_REQUIRED


class ThrottledError(ApiError):
    code = "throttled"
    message = "Too many attempts. Try again later."
    status_code = HTTPStatus.TOO_MANY_REQUESTS


class ServerError(ApiError):
    code = "server_error"
    message = "Something went wrong on our side. Try again shortly."
    status_code = HTTPStatus.INTERNAL_SERVER_ERROR


class ServerBusyError(ApiError):
    code = "server_busy"
    message = "We're busy right now. Try again in a few seconds."
    status_code = HTTPStatus.SERVICE_UNAVAILABLE


class RecordRevisedError(InvalidStateError):
    message = "The customer has changed this since you opened it. Review it again."
