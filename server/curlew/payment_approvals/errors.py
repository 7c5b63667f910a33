from http import HTTPStatus

from curlew.core.errors import ApiError


class ApprovalExpiredError(ApiError):
    code = "approval_expired"
    message = "This request has expired. Go back to the checkout and try again."


class ApprovalAlreadyDecidedError(ApiError):
    code = "approval_already_decided"
    status_code = HTTPStatus.CONFLICT

    def __init__(self, decision: str) -> None:
        super().__init__(f"This payment has already been {decision}.")
