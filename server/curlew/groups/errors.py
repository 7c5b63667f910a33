from http import HTTPStatus

from curlew.core.errors import ApiError
from curlew.groups.models import MAX_EXPENSE_COUNT, MAX_MEMBER_COUNT


class TooManyGroupsError(ApiError):
    code = "too_many_groups"
    message = "Your group list is full. Leave a settled group to make room."


class TooManyMembersError(ApiError):
    code = "too_many_members"
    message = f"A group can have up to {MAX_MEMBER_COUNT} people."


class TooManyExpensesError(ApiError):
    code = "too_many_expenses"
    message = f"A group holds up to {MAX_EXPENSE_COUNT:,} expenses. Start a new group to add more."


class MemberHasBalanceError(ApiError):
    code = "member_has_balance"
    status_code = HTTPStatus.CONFLICT


class MemberNotActiveError(ApiError):
    code = "member_not_active"
    status_code = HTTPStatus.CONFLICT


class ExpenseChangedError(ApiError):
    code = "expense_changed"
    message = "This expense has changed since you opened it. Check it and try again."
    status_code = HTTPStatus.CONFLICT


class ExpenseDeletedError(ApiError):
    code = "expense_deleted"
    message = "This expense has been deleted."
    status_code = HTTPStatus.CONFLICT


class PaymentExceedsDebtError(ApiError):
    code = "payment_exceeds_debt"
    status_code = HTTPStatus.CONFLICT


class DuplicatePaymentError(ApiError):
    code = "duplicate_payment"
    message = "That payment is already in the group. Check the balances."
    status_code = HTTPStatus.CONFLICT


class PaymentNotRejectableError(ApiError):
    code = "payment_not_rejectable"
    message = "Only a payment made another way can be rejected, by whoever received or recorded it."
