from decimal import Decimal
from http import HTTPStatus

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.errors import ApiError
from curlew.core.money import format_app_money


class RecipientNotFoundError(ApiError):
    code = "recipient_not_found"
    message = (
        "We couldn't find a Curlew account for that number. "
        "Check it, or ask them to confirm their mobile in the app."
    )
    status_code = HTTPStatus.NOT_FOUND


class RecipientIsSelfError(ApiError):
    code = "recipient_is_self"
    message = "That's your own number. To move money between your wallets, use Swap."


class RecipientUnavailableError(ApiError):
    code = "recipient_unavailable"
    message = "This person's account can't receive money."


class TooManyPayeesError(ApiError):
    code = "too_many_payees"
    message = "Your payee list is full. Remove a payee to add another."


class PayeeNameConflictError(ApiError):
    code = "payee_name_conflict"
    status_code = HTTPStatus.CONFLICT

    def __init__(self, saved_name: str) -> None:
        super().__init__(f"You've already saved this account as “{saved_name}”.")


class PayoutNotCancelledError(ApiError):
    code = "payout_not_cancelled"
    message = "The partner has paid this payout or is paying it, so the wallet was not credited."
    status_code = HTTPStatus.CONFLICT


class NegativeAudBalanceError(ApiError):
    code = "negative_aud_balance"

    def __init__(self, shortfall: Decimal) -> None:
        super().__init__(
            "Your AUD wallet is below zero. "
            f"Load or swap {format_app_money(shortfall, HOME_CURRENCY)} into it, then try again."
        )


class BalanceChangedError(ApiError):
    code = "balance_changed"
    message = "Your balance has changed, so nothing was sent. Refresh the total to continue."
