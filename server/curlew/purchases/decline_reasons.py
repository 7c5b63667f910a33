from django.db import models


class DeclineReason(models.TextChoices):
    INSUFFICIENT_FUNDS = "insufficient_funds"
    ACCOUNT_SUSPENDED = "account_suspended"
    CARD_FROZEN = "card_frozen"
    CARD_INACTIVE = "card_inactive"
    CARD_CANCELLED = "card_cancelled"
    TOKEN_INACTIVE = "token_inactive", "Phone wallet suspended or removed"
    ONLINE_DISABLED = "online_disabled"
    IN_STORE_DISABLED = "in_store_disabled"
    ATM_DISABLED = "atm_disabled", "ATM disabled"
    DAILY_LIMIT_EXCEEDED = "daily_limit_exceeded"
    RECENT_PASSWORD_RESET = "recent_password_reset"
    DCC_BLOCKED = "dcc_blocked", "DCC blocked"
    # The values of ISSUER_DECLINE_REASONS.
    INCORRECT_PIN = "incorrect_pin", "Incorrect PIN"
    PIN_BLOCKED = "pin_blocked", "PIN blocked"
    INCORRECT_CVV = "incorrect_cvv", "Incorrect CVV"
    INCORRECT_EXPIRY = "incorrect_expiry"
    CARD_EXPIRED = "card_expired"
    SUSPECTED_FRAUD = "suspected_fraud"
    TIMEOUT = "timeout"
    OTHER = "other"


# The reasons that a `decline` event reports. Curlew cannot check whether they still apply.
ISSUER_DECLINE_REASONS = (
    DeclineReason.INCORRECT_PIN,
    DeclineReason.PIN_BLOCKED,
    DeclineReason.INCORRECT_CVV,
    DeclineReason.INCORRECT_EXPIRY,
    DeclineReason.CARD_EXPIRED,
    DeclineReason.SUSPECTED_FRAUD,
    DeclineReason.TIMEOUT,
    DeclineReason.OTHER,
)
