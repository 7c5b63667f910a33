from http import HTTPStatus

from curlew.core.errors import ApiError


class ShareNotOpenError(ApiError):
    code = "share_not_open"
    status_code = HTTPStatus.CONFLICT

    def __init__(self, state: str) -> None:
        super().__init__(f"That share has already been {state}.")


class SplitNotOpenError(ApiError):
    code = "split_not_open"
    message = "This split has no open requests left."
    status_code = HTTPStatus.CONFLICT


class ReminderTooSoonError(ApiError):
    code = "reminder_too_soon"
    message = "You can remind each person once every 24 hours."
    status_code = HTTPStatus.TOO_MANY_REQUESTS
