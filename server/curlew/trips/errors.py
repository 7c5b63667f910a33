from http import HTTPStatus

from curlew.core.errors import ApiError


class TripOverlapError(ApiError):
    code = "trip_overlap"
    status_code = HTTPStatus.CONFLICT

    def __init__(self, other_trip_name: str) -> None:
        super().__init__(
            f'Your trip "{other_trip_name}" is in the same country on some of those dates. '
            "Change the dates, or edit that trip."
        )


class NotAPurchaseError(ApiError):
    code = "not_a_purchase"
    message = "Only approved card purchases and shares that you paid can be part of a trip."


class NoCostError(ApiError):
    code = "no_cost"
    message = "This hasn't cost you anything, so it can't be part of a trip."
