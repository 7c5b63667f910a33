from http import HTTPStatus

from curlew.core.errors import ApiError


class InvalidIdempotencyKeyError(ApiError):
    code = "idempotency_key_required"
    message = "The Idempotency-Key header must have 1 to 255 letters, digits, or any of - _ . :"
    status_code = HTTPStatus.BAD_REQUEST


class IdempotencyKeyReusedError(ApiError):
    code = "idempotency_key_reused"
    message = (
        "Your earlier attempt went through with what you entered then, "
        "so these changes weren't saved."
    )


class IdempotencyKeyCancelledError(ApiError):
    code = "idempotency_key_cancelled"
    message = "This request was cancelled, so no money has moved."


class ActionInProgressError(ApiError):
    code = "action_in_progress"
    message = "We're still checking whether this went through."
    status_code = HTTPStatus.CONFLICT


class OutcomeUnknownError(ApiError):
    code = "outcome_unknown"
    message = "We can't tell whether your earlier attempt went through. Check before you try again."
    status_code = HTTPStatus.CONFLICT


class ResponseExpiredError(ApiError):
    code = "response_expired"
    message = "This has already gone through. You can find it in your transactions."
    status_code = HTTPStatus.GONE
