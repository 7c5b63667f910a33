from http import HTTPStatus

from curlew.core.errors import ApiError


class UpgradeRequiredError(ApiError):
    code = "upgrade_required"
    message = "Offers come with the student and youth cards."
    status_code = HTTPStatus.FORBIDDEN


class SavedOfferLimitError(ApiError):
    code = "saved_offer_limit"
    status_code = HTTPStatus.CONFLICT

    def __init__(self, max_count: int) -> None:
        super().__init__(f"You can save up to {max_count} offers. Remove one to save this one.")


def describe_row(row_number: int, offer_id: str) -> str:
    return f"Row {row_number} (offer_id {offer_id[:80]!r})" if offer_id else f"Row {row_number}"


class InvalidCatalogueError(Exception):
    """A CSV file that cannot be imported. The message lists each error for the operator."""

    def __init__(self, *errors: str) -> None:
        super().__init__("\n".join(["No offers were changed.", *errors]))
