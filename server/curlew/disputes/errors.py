from http import HTTPStatus

from curlew.core.errors import ApiError


class AlreadyDisputedError(ApiError):
    code = "already_disputed"
    message = "You've already reported this payment."
    status_code = HTTPStatus.CONFLICT


class NotDisputableError(ApiError):
    code = "not_disputable"
    message = "You can report a card payment once it has settled, unless it was fully refunded."
