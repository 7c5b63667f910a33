from typing import Any

from rest_framework import serializers

from curlew.cards.models import Card, CardType
from curlew.cards.serializers import CancelCardSerializer, CardSerializer, DeliveryAddressSerializer
from curlew.core.errors import InvalidFieldError
from curlew.core.serializers import CamelCaseSerializer
from curlew.support.serializers import SupportCaseSerializer
from curlew.users.serializers import StepUpSerializer

MAX_PAYMENT_COUNT = 100


class ReportCardSerializer(CancelCardSerializer, StepUpSerializer):
    transaction_ids = serializers.ListField(
        child=serializers.UUIDField(),
        max_length=MAX_PAYMENT_COUNT,
        required=False,
        error_messages={"max_length": "Choose up to {max_length}, and message us about the rest."},
    )
    address = DeliveryAddressSerializer(
        required=False,
        allow_null=True,
        help_text="Required for a physical card only. Null declines a replacement.",
    )


def validate_replacement_address(card: Card, body: dict[str, Any]) -> None:
    """Check the `address` in a ReportCardSerializer `body` against the type of `card`."""
    if card.type == CardType.PHYSICAL and "address" not in body:
        raise InvalidFieldError("address", "Tell us where to send your new card.")
    if card.type == CardType.VIRTUAL and body.get("address"):
        raise InvalidFieldError("address", "A virtual card doesn't need an address.")


class CardReportPreviewSerializer(CamelCaseSerializer):
    next_update_on = serializers.DateField(help_text="That of a case opened now.")


class CardReportSerializer(CamelCaseSerializer):
    cards = CardSerializer(many=True, help_text="What `listCards` returns.")
    support_case = SupportCaseSerializer(allow_null=True, help_text="Null if nothing is disputed.")
