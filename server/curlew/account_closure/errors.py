from http import HTTPStatus

from curlew.core.errors import ApiError


class ClosureBlockedError(ApiError):
    code = "closure_blocked"
    status_code = HTTPStatus.CONFLICT
