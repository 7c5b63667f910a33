from http import HTTPStatus

from curlew.core.errors import ApiError


class QuoteExpiredError(ApiError):
    code = "quote_expired"
    message = "That rate has expired. Refresh it to continue."


class QuoteUsedError(ApiError):
    code = "quote_used"
    message = "That rate has already been used. Refresh it to swap again."
    status_code = HTTPStatus.CONFLICT
