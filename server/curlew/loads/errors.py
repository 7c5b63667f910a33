from curlew.core.errors import ApiError

# The `decline_reason` that is stored when an operator finds no charge in the processor's records.
NOT_CHARGED_REASON = "not_charged"

DECLINE_MESSAGES = {
    "insufficient_funds": "Your bank declined this card because there isn't enough in the account.",
    "expired_card": "Your bank declined this card because it has expired. Try another card.",
    "incorrect_details": "Your bank didn't recognise those card details. Check them and try again.",
    "limit_exceeded": "Your bank declined this because it's over your card's limit.",
    NOT_CHARGED_REASON: "We couldn't reach your bank, so your card wasn't charged.",
}


class CardDeclinedError(ApiError):
    code = "card_declined"
    message = "Your bank declined this card. Try another card or contact your bank."

    def __init__(self, reason: str) -> None:
        super().__init__(DECLINE_MESSAGES.get(reason))


class CardNotSupportedError(ApiError):
    code = "card_not_supported"
    message = "Use a Visa or Mastercard debit card. We can't accept credit cards."
