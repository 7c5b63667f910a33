from curlew.core.errors import ApiError
from curlew.loads.models import AbandonReason

LATE_CHARGE_TEXT = "If your bank still charges your card, we'll add the money."
DECLINE_MESSAGES = {
    "insufficient_funds": "Your bank declined this card because there isn't enough in the account.",
    "expired_card": "Your bank declined this card because it has expired. Try another card.",
    "incorrect_details": "Your bank didn't recognise those card details. Check them and try again.",
    "limit_exceeded": "Your bank declined this because it's over your card's limit.",
    "authentication_failed": "Your bank couldn't confirm it was you, so your card wasn't charged.",
    AbandonReason.NOT_CHARGED: "We couldn't reach your bank, so your card wasn't charged.",
    AbandonReason.CHALLENGE_CANCELLED: f"You cancelled this load. {LATE_CHARGE_TEXT}",
    AbandonReason.CHALLENGE_EXPIRED: f"Your bank's check ran out of time. {LATE_CHARGE_TEXT}",
    AbandonReason.TOP_UP_STOPPED: "Auto top-up had stopped, so your card wasn't charged.",
    AbandonReason.CHALLENGE_UNSUPPORTED: (
        "Your bank wants to check that it's you. "
        "Try again in the latest version of Curlew, or use another card."
    ),
}


class CardDeclinedError(ApiError):
    code = "card_declined"
    message = "Your bank declined this card. Try another card or contact your bank."

    def __init__(self, reason: str) -> None:
        super().__init__(DECLINE_MESSAGES.get(reason))


class CardNotSupportedError(ApiError):
    code = "card_not_supported"
    message = "Use a Visa or Mastercard debit card. We can't accept credit cards."
