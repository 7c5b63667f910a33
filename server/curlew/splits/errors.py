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


class ShareAmountChangedError(ApiError):
    code = "share_amount_changed"
    message = "That amount has changed, so nothing was paid. Go back to see the new one."
    status_code = HTTPStatus.CONFLICT


class NoRepaymentDueError(ApiError):
    code = "no_repayment_due"
    message = "There's nothing to pay back on that share."
    status_code = HTTPStatus.CONFLICT


class PurchaseAlreadySplitError(ApiError):
    code = "purchase_already_split"
    message = "You've already split this purchase. Open that split to add or replace someone."
    status_code = HTTPStatus.CONFLICT


class NoAmountLeftError(ApiError):
    code = "no_amount_left"
    message = "There isn't enough of this bill left for that share."
    status_code = HTTPStatus.CONFLICT
