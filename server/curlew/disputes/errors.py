from http import HTTPStatus

from curlew.core.errors import ApiError


class AlreadyDisputedError(ApiError):
    code = "already_disputed"
    message = "You've already reported this payment."
    status_code = HTTPStatus.CONFLICT


class NotDisputableError(ApiError):
    code = "not_disputable"
    message = "You can only report a card payment whose money hasn't come back."


class NoHoldError(ApiError):
    code = "no_hold"
    message = "Nothing is on hold for this payment any more."
