from dataclasses import dataclass
from typing import Protocol

from curlew.gateways.backends import load_partner_backend
from curlew.gateways.http_client import call_partner

PARTNER_NAME = "card_issuer"


@dataclass(frozen=True)
class IssuedCard:
    issuer_ref: str
    last4: str
    expiry: str


class CardIssuer(Protocol):
    def create_virtual_card(self, *, idempotency_key: str, cardholder_name: str) -> IssuedCard: ...


class HttpCardIssuer:
    def create_virtual_card(self, *, idempotency_key: str, cardholder_name: str) -> IssuedCard:
        reply = call_partner(
            PARTNER_NAME,
            "POST",
            "/cards",
            body={"type": "virtual", "cardholderName": cardholder_name},
            idempotency_key=idempotency_key,
        )
        return IssuedCard(issuer_ref=reply["cardRef"], last4=reply["last4"], expiry=reply["expiry"])


def get_card_issuer() -> CardIssuer:
    card_issuer: CardIssuer = load_partner_backend(PARTNER_NAME)
    return card_issuer
