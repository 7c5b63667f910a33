from http import HTTPStatus

from curlew.core.errors import ApiError, ThrottledError


class QuoteExpiredError(ApiError):
    code = "quote_expired"
    message = "That rate has expired. Refresh it to continue."


class QuoteSupersededError(QuoteExpiredError):
    message = "That rate expired when your account made another swap. Refresh it to continue."


class QuotesThrottledError(ThrottledError):
    message = "You've asked for a lot of rates at once. Wait a few seconds, then refresh."


class QuoteUsedError(ApiError):
    code = "quote_used"
    message = "That rate has already been used. Refresh it to swap again."
    status_code = HTTPStatus.CONFLICT
