from curlew.core.errors import ApiError


class RatesUnavailableError(ApiError):
    code = "rates_unavailable"
    message = "Live rates are unavailable right now. Your card still works."


class RateUnderReviewError(RatesUnavailableError):
    def __init__(self, currency: str) -> None:
        super().__init__(
            f"{currency} swaps are paused while we check an unusual rate. Your card still works."
        )
