import uuid
from decimal import Decimal
from enum import StrEnum

from django.utils.crypto import salted_hmac
from django.views.decorators.debug import sensitive_variables

from curlew.gateways.funding_processor import CardCredentials, Charge, Decline, TokenizedCard
from curlew.gateways.http_client import PartnerUnavailableError
from dev.models import PartnerRecord

CARD_COLLECTION = "funding_cards"
CHARGE_COLLECTION = "funding_charges"
BRANDS_BY_FIRST_DIGIT = {"2": "mastercard", "4": "visa", "5": "mastercard"}
INCORRECT_CVV = "000"


class SampleCard(StrEnum):
    """Numbers with a scripted outcome. Any other Visa or Mastercard behaves as APPROVED."""

    APPROVED = "4000000000090193"
    DECLINED = "4000000000000002"
    INSUFFICIENT_FUNDS = "4000000000009995"
    TIMEOUT_AFTER_CHARGE = "4000000000000119"
    CREDIT = "5555555555554444"


DECLINE_REASONS = {
    SampleCard.DECLINED: "do_not_honour",
    SampleCard.INSUFFICIENT_FUNDS: "insufficient_funds",
}


class FakeFundingProcessor:
    @sensitive_variables()
    def tokenize_card(
        self, *, credentials: CardCredentials, cardholder_name: str
    ) -> TokenizedCard | Decline:
        if credentials.cvv == INCORRECT_CVV:
            return Decline(reason="incorrect_details")
        number = credentials.number
        sample_card = next((card for card in SampleCard if card == number), SampleCard.APPROVED)
        record = PartnerRecord.objects.create(
            collection=CARD_COLLECTION,
            key=f"funding_{uuid.uuid4().hex}",
            fields={"sample_card_name": sample_card.name, "is_deleted": False},
        )
        return TokenizedCard(
            processor_ref=record.key,
            fingerprint=salted_hmac(CARD_COLLECTION, number, algorithm="sha256").hexdigest(),
            brand=BRANDS_BY_FIRST_DIGIT.get(number[0], "unknown"),
            last4=number[-4:],
            is_debit=sample_card != SampleCard.CREDIT,
        )

    def delete_card(self, *, processor_ref: str) -> None:
        card = PartnerRecord.objects.get(collection=CARD_COLLECTION, key=processor_ref)
        card.fields["is_deleted"] = True
        card.save()

    def charge_card(
        self, *, idempotency_key: str, processor_ref: str, amount: Decimal
    ) -> Charge | Decline:
        card = PartnerRecord.objects.get(collection=CARD_COLLECTION, key=processor_ref)
        sample_card = SampleCard[card.fields["sample_card_name"]]
        if sample_card in DECLINE_REASONS:
            return Decline(reason=DECLINE_REASONS[sample_card])

        charge, is_first_request = PartnerRecord.objects.get_or_create(
            collection=CHARGE_COLLECTION,
            key=idempotency_key,
            defaults={"fields": {"processor_ref": processor_ref, "amount": str(amount)}},
        )
        if is_first_request and sample_card == SampleCard.TIMEOUT_AFTER_CHARGE:
            raise PartnerUnavailableError
        return Charge(charge_ref=f"charge_{charge.id}")
