"""Users of the stack who sign up and move money through its public API."""

import secrets
import uuid
from dataclasses import dataclass
from decimal import Decimal
from typing import Any

from curlew.cards.models import Card
from dev.fakes.funding_processor import SampleCard
from dev.models import FIRST_ALLOCATED_MOBILE
from dev.production_stack.client import StackClient
from dev.production_stack.processes import wait_until
from dev.production_stack.stack import ProductionStack
from dev.testing.factories import PASSWORD

PERSONAL_DETAILS = {
    "legalName": "Mia Tran",
    "dob": "1990-03-14",
    "address": {
        "street": "12 Wattle St",
        "suburb": "Brunswick",
        "state": "VIC",
        "postcode": "3056",
    },
}
PASSPORT = {"documentType": "passport", "documentNumber": "PA1234567"}
DEBIT_CARD = {"number": SampleCard.APPROVED, "expiry": "12/49", "cvv": "123"}


@dataclass(frozen=True)
class Traveller:
    client: StackClient
    id: str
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


def _create_account(stack: ProductionStack, client: StackClient, email: str, mobile: str) -> str:
    """Sign `client` in to a new account, and return the user's id."""
    credentials = {"email": email, "mobile": mobile, "password": PASSWORD}
    code_id = client.send_request("POST", "/auth/signup", credentials)["codeId"]
    code = wait_until(lambda: stack.mail.find_code(email), f"the mail to {email}")
    device = {"hardwareId": uuid.uuid4().hex, "deviceName": "Test phone"}
    login = client.send_request(
        "POST", "/auth/otp/verify", {"codeId": code_id, "code": code, **device}
    )
    client.set_access_token(login["accessToken"])
    return str(login["user"]["id"])


def _verify_identity(client: StackClient) -> None:
    client.send_request("PUT", "/me/personal-details", PERSONAL_DETAILS)
    client.send_request("POST", "/me/identity-document", PASSPORT)
    wait_until(lambda: client.send_request("GET", "/me")["kycState"] == "verified", "verification")


def _confirm_mobile(stack: ProductionStack, client: StackClient, mobile: str) -> None:
    code_id = client.send_request("POST", "/me/mobile/code")["codeId"]
    code = wait_until(lambda: stack.partners.find_sms_code(mobile), f"the SMS to {mobile}")
    client.send_request("POST", "/me/mobile/confirm", {"codeId": code_id, "code": code})


def sign_up_traveller(stack: ProductionStack, index: int = 0) -> Traveller:
    """Create a verified user with a push token and a debit card. `index` must be unique."""
    client = StackClient(stack)
    mobile = f"+{FIRST_ALLOCATED_MOBILE + index}"
    user_id = _create_account(stack, client, f"traveller-{index}@example.com", mobile)
    client.send_request("PUT", "/push-token", {"token": secrets.token_hex(32)})
    _verify_identity(client)
    _confirm_mobile(stack, client, mobile)
    return Traveller(
        client=client,
        id=user_id,
        mobile=mobile,
        # The API never shows the issuer's reference.
        card_ref=Card.objects.get(user_id=user_id).issuer_ref,
        funding_card_id=client.send_request("POST", "/funding-cards", DEBIT_CARD)["id"],
    )
