from curlew.core.errors import ApiError


class RatesUnavailableError(ApiError):
    code = "rates_unavailable"
    message = "Live rates are unavailable right now. Your card still works."
