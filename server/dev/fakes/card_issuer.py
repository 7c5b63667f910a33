import secrets
import uuid

from django.utils import timezone

from curlew.gateways.card_issuer import IssuedCard
from dev.models import PartnerRecord

CARD_VALIDITY_YEARS = 4


class FakeCardIssuer:
    def create_virtual_card(self, *, idempotency_key: str, cardholder_name: str) -> IssuedCard:
        today = timezone.localdate()
        new_card_fields = {
            "issuer_ref": f"card_{uuid.uuid4().hex}",
            "last4": f"{secrets.randbelow(10_000):04}",
            "expiry": f"{today.month:02}/{(today.year + CARD_VALIDITY_YEARS) % 100:02}",
        }
        record, _ = PartnerRecord.objects.get_or_create(
            collection="issued_cards", key=idempotency_key, defaults={"fields": new_card_fields}
        )
        return IssuedCard(**record.fields)
