"""Simulates the issuer's side of adding a card to a phone wallet."""

import uuid
from dataclasses import dataclass, field
from typing import Any

from django.utils import timezone

from curlew.cards.models import PhoneWallet, TokenDeviceType
from dev.card_events import TOKEN_CODES_PATH, TOKEN_REQUESTS_PATH, TOKENS_PATH
from dev.card_payments import call_issuer_webhook


@dataclass(frozen=True)
class TokenSimulator:
    """Sends the webhooks of one token. Each method's `overrides` replace fields of the body."""

    card_ref: str
    wallet: str = PhoneWallet.APPLE
    device_name: str = "iPhone 16"
    device_type: str = TokenDeviceType.PHONE
    token_ref: str = field(default_factory=lambda: f"token_{uuid.uuid4().hex}")

    def build_body(self, **fields: Any) -> dict[str, Any]:
        return {
            "id": f"evt_{uuid.uuid4().hex}",
            "tokenRef": self.token_ref,
            "cardRef": self.card_ref,
            "occurredAt": timezone.now().isoformat(),
            "wallet": self.wallet,
            "deviceName": self.device_name,
            "deviceType": self.device_type,
            **fields,
        }

    def send_request(self, origin: str, **overrides: Any) -> str:
        """Return the decision."""
        body = self.build_body(origin=origin, **overrides)
        return str(call_issuer_webhook(TOKEN_REQUESTS_PATH, body)["decision"])

    def send_code(self, code: str, **overrides: Any) -> None:
        call_issuer_webhook(TOKEN_CODES_PATH, self.build_body(code=code, **overrides))

    def report_state(self, state: str, **overrides: Any) -> None:
        call_issuer_webhook(TOKENS_PATH, self.build_body(state=state, **overrides))
