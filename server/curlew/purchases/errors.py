from http import HTTPStatus

from curlew.core.errors import ApiError


class UnknownCardError(ApiError):
    code = "unknown_card"
    message = "No card has this cardRef."
    status_code = HTTPStatus.NOT_FOUND
