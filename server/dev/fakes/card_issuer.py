import hashlib
import uuid
from base64 import b64encode
from decimal import Decimal

from django.utils import timezone

from curlew.gateways.card_issuer import (
    ApplePayload,
    Cardholder,
    CardSecrets,
    GooglePayload,
    IssuedCard,
)
from dev.models import PartnerRecord

CARD_VALIDITY_YEARS = 4
CARD_NUMBER_PREFIX = "400000"

ISSUED_CARDS = "issued_cards"
# Keyed by card reference.
CANCELLED_CARDS = "cancelled_cards"
# Keyed by token reference.
TOKEN_STATES = "token_states"
# Keyed by challenge reference.
CHALLENGE_DECISIONS = "challenge_decisions"


def _derive_digits(seed: str, digit_count: int) -> str:
    digest = int(hashlib.sha256(seed.encode()).hexdigest(), 16)
    return str(digest)[-digit_count:]


def _compute_luhn_check_digit(digits: str) -> int:
    checksum = 0
    for index, digit in enumerate(reversed(digits)):
        weighted_digit = int(digit) * (2 if index % 2 == 0 else 1)
        checksum += weighted_digit // 10 + weighted_digit % 10
    return -checksum % 10


def derive_card_secrets(issuer_ref: str) -> CardSecrets:
    """Compute the number and CVV from `issuer_ref`, so that the fake stores neither."""
    digits = CARD_NUMBER_PREFIX + _derive_digits(f"number:{issuer_ref}", 9)
    return CardSecrets(
        number=f"{digits}{_compute_luhn_check_digit(digits)}",
        cvv=_derive_digits(f"cvv:{issuer_ref}", 3),
    )


def _create_card(idempotency_key: str) -> IssuedCard:
    today = timezone.localdate()
    issuer_ref = f"card_{uuid.uuid4().hex}"
    new_card_fields = {
        "issuer_ref": issuer_ref,
        "last4": derive_card_secrets(issuer_ref).number[-4:],
        "expiry": f"{today.month:02}/{(today.year + CARD_VALIDITY_YEARS) % 100:02}",
    }
    record, _ = PartnerRecord.objects.get_or_create(
        collection=ISSUED_CARDS, key=idempotency_key, defaults={"fields": new_card_fields}
    )
    return IssuedCard(**record.fields)


def encode_card_ref(issuer_ref: str) -> str:
    """Return the content of a provisioning payload, which the preview's wallet decodes."""
    return b64encode(issuer_ref.encode()).decode()


class FakeCardIssuer:
    def create_virtual_card(
        self, *, idempotency_key: str, cardholder: Cardholder, replaced_ref: str | None = None
    ) -> IssuedCard:
        return _create_card(idempotency_key)

    def create_physical_card(
        self,
        *,
        idempotency_key: str,
        cardholder: Cardholder,
        address: dict[str, str],
        replaced_ref: str | None = None,
    ) -> IssuedCard:
        return _create_card(idempotency_key)

    def fetch_card_secrets(self, *, issuer_ref: str) -> CardSecrets:
        return derive_card_secrets(issuer_ref)

    def activate_card(self, *, issuer_ref: str, pin: str) -> None:
        """Accept and discard `pin`."""

    def set_pin(self, *, issuer_ref: str, pin: str) -> None:
        """Accept and discard `pin`."""

    def cancel_card(self, *, issuer_ref: str, reason: str) -> None:
        PartnerRecord.objects.get_or_create(
            collection=CANCELLED_CARDS, key=issuer_ref, defaults={"fields": {"reason": reason}}
        )

    def fetch_apple_payload(
        self, *, issuer_ref: str, certificates: list[str], nonce: str, nonce_signature: str
    ) -> ApplePayload:
        content = encode_card_ref(issuer_ref)
        return ApplePayload(content, content, content)

    def fetch_google_payload(
        self, *, issuer_ref: str, device_id: str, wallet_account_id: str
    ) -> GooglePayload:
        return GooglePayload(encode_card_ref(issuer_ref))

    def set_token_state(self, *, token_ref: str, state: str) -> None:
        PartnerRecord.objects.update_or_create(
            collection=TOKEN_STATES, key=token_ref, defaults={"fields": {"state": state}}
        )

    def delete_card_tokens(self, *, issuer_ref: str) -> None:
        """Accept the deletion. The fake does not record which card a token belongs to."""

    def respond_to_challenge(self, *, challenge_ref: str, is_approved: bool) -> None:
        PartnerRecord.objects.get_or_create(
            collection=CHALLENGE_DECISIONS,
            key=challenge_ref,
            defaults={"fields": {"is_approved": is_approved}},
        )

    def create_dispute(
        self, *, idempotency_key: str, capture_ref: str, reason: str, amount_aud: Decimal
    ) -> str:
        return f"dispute_{idempotency_key}"

    def upload_dispute_evidence(
        self, *, dispute_ref: str, evidence_id: str, content_type: str, content: bytes
    ) -> None:
        """Accept and discard `content`."""

    def submit_dispute(self, *, idempotency_key: str, dispute_ref: str, explanation: str) -> None:
        """Accept the dispute. The dev console reports its outcome."""
