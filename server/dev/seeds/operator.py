"""The back-office logins for development."""

import base64

import pyotp

from curlew.back_office.operators import create_operator, sync_operator_group
from curlew.users.models import User

# Two, because some actions need a second operator.
OPERATOR_EMAILS = ["operator@curlew.example", "approver@curlew.example"]
OPERATOR_PASSWORD = "banksia-lookout-17"
# Base 32, as authenticator apps take it.
OPERATOR_TOTP_KEY = "MN2XE3DFO4WWIZLWFVXXAZLSMF2G64RB"


def generate_operator_code() -> str:
    """Return the authenticator code that is valid now."""
    return pyotp.TOTP(OPERATOR_TOTP_KEY).now()


def create_dev_operator(*, email: str) -> None:
    """Create an operator with `OPERATOR_PASSWORD` and an authenticator of `OPERATOR_TOTP_KEY`."""
    authenticator = create_operator(email=email, password=OPERATOR_PASSWORD)
    authenticator.encrypted_key = base64.b32decode(OPERATOR_TOTP_KEY).hex()
    authenticator.save(update_fields=["encrypted_key"])


def seed_operators() -> None:
    sync_operator_group()
    for email in OPERATOR_EMAILS:
        if not User.objects.filter(email=email).exists():
            create_dev_operator(email=email)
