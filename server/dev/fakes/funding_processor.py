import uuid
from decimal import Decimal
from enum import StrEnum

from django.shortcuts import get_object_or_404
from django.utils.crypto import salted_hmac
from django.views.decorators.debug import sensitive_variables

from curlew.core.public_urls import build_public_url
from curlew.gateways.funding_processor import (
    CardCredentials,
    Challenge,
    Charge,
    ChargeOutcome,
    Consent,
    Decline,
    TokenizedCard,
)
from curlew.gateways.http_client import PartnerUnavailableError
from dev.models import PartnerRecord

CARD_COLLECTION = "funding_cards"
CHARGE_COLLECTION = "funding_charges"
BRANDS_BY_FIRST_DIGIT = {"2": "mastercard", "4": "visa", "5": "mastercard"}
INCORRECT_CVV = "000"
CHARGE_REF_PREFIX = "charge_"


class SampleCard(StrEnum):
    """Numbers with a scripted outcome. Any other Visa or Mastercard behaves as APPROVED."""

    APPROVED = "4000000000090193"
    DECLINED = "4000000000000002"
    INSUFFICIENT_FUNDS = "4000000000009995"
    TIMEOUT_AFTER_CHARGE = "4000000000000119"
    CHALLENGED = "4000000000003220"
    CREDIT = "5555555555554444"


DECLINE_REASONS = {
    SampleCard.DECLINED: "do_not_honour",
    SampleCard.INSUFFICIENT_FUNDS: "insufficient_funds",
}


def get_charge_record(charge_ref: str) -> PartnerRecord:
    record_id = charge_ref.removeprefix(CHARGE_REF_PREFIX)
    return get_object_or_404(PartnerRecord, collection=CHARGE_COLLECTION, id=record_id)


def decide_challenge(charge_ref: str, *, is_approved: bool) -> bool:
    """Act as the cardholder's bank. Return whether the charge is approved: a decision is final."""
    charge = get_charge_record(charge_ref)
    if charge.fields["status"] == "action_required":
        charge.fields["status"] = "approved" if is_approved else "declined"
        charge.save()
    return bool(charge.fields["status"] == "approved")


def _build_challenge(charge_ref: str) -> Challenge:
    return Challenge(charge_ref, redirect_url=build_public_url("bank_page", charge_ref))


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
        self,
        *,
        idempotency_key: str,
        processor_ref: str,
        amount: Decimal,
        return_url: str | None = None,
        consent: Consent | None = None,
    ) -> ChargeOutcome:
        card = PartnerRecord.objects.get(collection=CARD_COLLECTION, key=processor_ref)
        sample_card = SampleCard[card.fields["sample_card_name"]]
        if sample_card in DECLINE_REASONS:
            return Decline(reason=DECLINE_REASONS[sample_card])

        is_challenged = sample_card == SampleCard.CHALLENGED
        fields = {
            "processor_ref": processor_ref,
            "amount": f"{amount:.2f}",
            "status": "action_required" if is_challenged else "approved",
            "return_url": return_url,
        }
        charge, is_first_request = PartnerRecord.objects.get_or_create(
            collection=CHARGE_COLLECTION, key=idempotency_key, defaults={"fields": fields}
        )
        if is_first_request and sample_card == SampleCard.TIMEOUT_AFTER_CHARGE:
            raise PartnerUnavailableError
        charge_ref = f"{CHARGE_REF_PREFIX}{charge.id}"
        return _build_challenge(charge_ref) if is_challenged else Charge(charge_ref=charge_ref)

    def fetch_charge(self, *, charge_ref: str) -> ChargeOutcome:
        match get_charge_record(charge_ref).fields["status"]:
            case "approved":
                return Charge(charge_ref=charge_ref)
            case "declined":
                return Decline(reason="authentication_failed")
            case _:
                return _build_challenge(charge_ref)
