"""Users of the stack who move money through its public API."""

import secrets
import uuid
from dataclasses import dataclass
from decimal import Decimal
from typing import Any

from curlew.users.models import User
from curlew.users.tokens import issue_tokens
from dev.fakes.funding_processor import SampleCard
from dev.production_stack.client import StackClient
from dev.production_stack.processes import wait_until
from dev.production_stack.stack import ProductionStack
from dev.testing.factories import PASSWORD, create_login, create_user
from dev.testing.purchases import create_card
from dev.testing.request_bodies import ADDRESS

PERSONAL_DETAILS = {"legalName": "Mia Tran", "dob": "1992-07-21", "address": ADDRESS}
DEBIT_CARD = {"number": SampleCard.APPROVED, "expiry": "12/49", "cvv": "123"}


@dataclass(frozen=True)
class StackUser:
    client: StackClient
    id: str
    email: str
    mobile: str
    card_ref: str
    funding_card_id: str

    def fetch_wallets(self) -> dict[str, Any]:
        wallets = self.client.send_request("GET", "/wallets")
        return {wallet["currency"]: wallet for wallet in wallets}

    def load_money(self, amount: Decimal, key: str | None = None) -> Any:
        body = {"amount": str(amount), "fundingCardId": self.funding_card_id}
        return self.client.post_money_action("/loads", body, key)

    def swap_money(self, sell_amount: Decimal, from_currency: str, to_currency: str) -> Any:
        pair = {"fromCurrency": from_currency, "toCurrency": to_currency}
        quote = self.client.send_request("POST", "/quotes", pair | {"sellAmount": str(sell_amount)})
        return self.client.post_money_action("/swaps", {"quoteId": quote["id"]})


def generate_passport() -> dict[str, str]:
    """Return an unused passport, because a duplicate identity goes to review."""
    return {"documentType": "passport", "documentNumber": f"PB{secrets.token_hex(4)}"}


def _create_account(stack: ProductionStack, client: StackClient, email: str, mobile: str) -> None:
    credentials = {"email": email, "mobile": mobile, "password": PASSWORD}
    code_id = client.send_request("POST", "/auth/signup", credentials)["codeId"]
    code = wait_until(lambda: stack.mail.find_code(email), f"the mail to {email}")
    device = {"hardwareId": uuid.uuid4().hex, "deviceName": "Test phone"}
    login = client.send_request(
        "POST", "/auth/otp/verify", {"codeId": code_id, "code": code, **device}
    )
    client.set_access_token(login["accessToken"])


def _verify_identity(client: StackClient) -> None:
    client.send_request("PUT", "/me/personal-details", PERSONAL_DETAILS)
    client.send_request("POST", "/me/identity-document", generate_passport())
    wait_until(lambda: client.send_request("GET", "/me")["kycState"] == "verified", "verification")


def _confirm_mobile(stack: ProductionStack, client: StackClient, mobile: str) -> None:
    code_id = client.send_request("POST", "/me/mobile/code")["codeId"]
    code = wait_until(lambda: stack.partners.find_sms_code(mobile), f"the SMS to {mobile}")
    client.send_request("POST", "/me/mobile/confirm", {"codeId": code_id, "code": code})


def _prepare_user(client: StackClient, user: User) -> StackUser:
    client.send_request("PUT", "/push-token", {"token": secrets.token_hex(32)})
    return StackUser(
        client=client,
        id=str(user.id),
        email=user.email,
        mobile=user.mobile,
        # The API never shows the issuer's reference.
        card_ref=user.cards.get().issuer_ref,
        funding_card_id=client.send_request("POST", "/funding-cards", DEBIT_CARD)["id"],
    )


def sign_up_user(stack: ProductionStack, *, email: str, mobile: str) -> StackUser:
    """Create a verified user as the app does, with codes by SMTP and SMS."""
    client = StackClient(stack)
    _create_account(stack, client, email, mobile)
    _verify_identity(client)
    _confirm_mobile(stack, client, mobile)
    enrolment = {"publicKey": client.biometric_key.public_key, "password": PASSWORD}
    client.send_request("PUT", "/me/biometric-key", enrolment)
    return _prepare_user(client, User.objects.get(email=email))


def insert_user(stack: ProductionStack) -> StackUser:
    """Create a verified user in the database, which is faster than `sign_up_user`."""
    client, user = StackClient(stack), create_user()
    create_card(user)
    client.set_access_token(issue_tokens(create_login(user)).access_token)
    user.devices.update(biometric_public_key=client.biometric_key.public_key)
    return _prepare_user(client, user)
