from curlew.core.errors import ApiError


class StatementTooLongError(ApiError):
    code = "statement_too_long"
