from curlew.core.errors import ApiError, InvalidFieldError


class TargetAlreadyMetError(InvalidFieldError):
    code = "target_already_met"

    def __init__(self, current_rate_text: str) -> None:
        super().__init__(
            "targetRate",
            f"The rate is already {current_rate_text}. Swap now, or set a higher target.",
        )


class TooManyTargetsError(ApiError):
    code = "too_many_rate_targets"

    def __init__(self, max_active_count: int) -> None:
        super().__init__(f"You can have {max_active_count} rate targets at once. Cancel one first.")
