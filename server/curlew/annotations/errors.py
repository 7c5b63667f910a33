from curlew.annotations.models import MAX_RECEIPT_COUNT
from curlew.core.errors import ApiError


class NotSpendingError(ApiError):
    code = "not_spending"
    message = "Only a purchase or a share you paid can have a receipt, a category or a Work tag."


class TooManyReceiptsError(ApiError):
    code = "too_many_receipts"
    message = f"You can add up to {MAX_RECEIPT_COUNT} receipts. Delete one first."
