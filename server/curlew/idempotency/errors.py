from http import HTTPStatus

from curlew.core.errors import ApiError


class InvalidIdempotencyKeyError(ApiError):
    code = "idempotency_key_required"
    message = "The Idempotency-Key header must have 1 to 255 letters, digits, or any of - _ . :"
    status_code = HTTPStatus.BAD_REQUEST


class IdempotencyKeyReusedError(ApiError):
    code = "idempotency_key_reused"
    message = "This Idempotency-Key was already used with a different request."


class IdempotencyKeyCancelledError(ApiError):
    code = "idempotency_key_cancelled"
    message = "This request was cancelled, so no money has moved."


class ActionInProgressError(ApiError):
    code = "action_in_progress"
    message = "We're still checking whether this went through."
    status_code = HTTPStatus.CONFLICT
