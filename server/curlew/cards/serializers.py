from typing import Any

from rest_framework import serializers

from curlew.cards.deliveries import DeliveryStatus
from curlew.cards.models import CONTROL_FIELD_NAMES, CancellationReason, Card
from curlew.core.currencies import HOME_COUNTRY, HOME_CURRENCY
from curlew.core.dates import compute_seconds_until, get_start_of_tomorrow
from curlew.core.serializer_fields import (
    AmountField,
    MoneyField,
    SingleLineField,
    TimestampField,
    validate_wallet_precision,
)
from curlew.core.serializers import CamelCaseSerializer, OutputSerializer, parse_input
from curlew.rates.currency_locales import COUNTRY_NAMES
from curlew.users.serializers import AddressSerializer, StepUpSerializer

REPORTABLE_REASONS = [
    CancellationReason.LOST.value,
    CancellationReason.STOLEN.value,
    CancellationReason.FRAUD.value,
    CancellationReason.SKIMMED.value,
    CancellationReason.KEPT_BY_ATM.value,
    CancellationReason.DAMAGED.value,
    CancellationReason.NOT_RECEIVED.value,
]
# Countries under broad sanctions, and territories with no courier service.
UNDELIVERABLE_COUNTRIES = {"BY", "CU", "IR", "KP", "RU", "SY", "AQ", "BV", "GS", "HM", "TF", "UM"}


class FourDigitField(serializers.RegexField):
    default_error_messages = {"invalid": "Enter 4 digits.", "blank": "Enter 4 digits."}

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(r"^[0-9]{4}$", **kwargs)


class DeliveryAddressSerializer(CamelCaseSerializer):
    """With no `country` it is in Australia, where `state` and `postcode` are those of Address."""

    country = serializers.CharField(required=False, help_text="ISO 3166-1 alpha-2.")
    hotel = SingleLineField(max_length=80, required=False, allow_blank=True)
    street = SingleLineField(max_length=120)
    suburb = SingleLineField(max_length=60)
    state = SingleLineField(max_length=60, required=False, allow_blank=True)
    postcode = SingleLineField(max_length=12, required=False, allow_blank=True)

    def validate_country(self, country: str) -> str:
        if country not in COUNTRY_NAMES or country in UNDELIVERABLE_COUNTRIES:
            raise serializers.ValidationError("We can't send a card to that country.")
        return country

    def validate(self, attrs: dict[str, str]) -> dict[str, str]:
        # Omitting blanks and the home country makes the home address equal `User.address`.
        address = {name: value for name, value in attrs.items() if value}
        if address.get("country", HOME_COUNTRY) == HOME_COUNTRY:
            address.pop("country", None)
            parse_input(AddressSerializer, attrs)
        return address


class OrderOptionsSerializer(CamelCaseSerializer):
    domestic_expected_on = serializers.DateField()
    overseas_expected_on = serializers.DateField()
    next_order_at = serializers.DateTimeField(
        allow_null=True, help_text="When the order cap ends. Null if it is not reached."
    )


class CardControlsSerializer(OutputSerializer):
    daily_limit_aud = MoneyField(allow_null=True)

    class Meta:
        model = Card
        fields = CONTROL_FIELD_NAMES


class CardSerializer(OutputSerializer):
    """The app caches this, so `expiry` comes only from `revealCard`, with the number and CVV."""

    last4 = serializers.CharField(
        source="visible_last4", allow_null=True, help_text="Null until the card is activated."
    )
    controls = CardControlsSerializer(source="*")
    daily_limit_remaining_aud = MoneyField(allow_null=True, help_text="Null with no daily limit.")
    daily_limit_reset_seconds = serializers.SerializerMethodField()
    dcc_allowance_seconds = serializers.SerializerMethodField()
    delivery_address = DeliveryAddressSerializer(allow_null=True)
    expected_on = serializers.DateField(allow_null=True, help_text="Null for a virtual card.")

    class Meta:
        model = Card
        fields = [
            "id",
            "type",
            "state",
            "last4",
            "controls",
            "daily_limit_remaining_aud",
            "daily_limit_reset_seconds",
            "dcc_allowance_seconds",
            "delivery_address",
            "expected_on",
            "tracking_number",
            "shipped_at",
            "delivered_at",
            "created_at",
        ]

    def get_daily_limit_reset_seconds(self, card: Card) -> int:
        """The seconds until `dailyLimitRemainingAUD` resets, or 0 with no daily limit."""
        return compute_seconds_until(get_start_of_tomorrow()) if card.daily_limit_aud else 0

    def get_dcc_allowance_seconds(self, card: Card) -> int:
        """The seconds until the allowance of `allowDccOnce` expires, or 0."""
        return compute_seconds_until(card.dcc_allowed_until) if card.dcc_allowed_until else 0


class CardSummarySerializer(OutputSerializer):
    """Identifies a card in any state. Unlike Card, it describes a cancellation."""

    last4 = serializers.CharField(
        source="visible_last4", allow_null=True, help_text="Null if it was never activated."
    )
    cancellation_reason = serializers.ChoiceField(CancellationReason.choices, allow_blank=True)

    class Meta:
        model = Card
        fields = ["id", "type", "state", "last4", "cancelled_at", "cancellation_reason"]


class UpdateCardControlsSerializer(CamelCaseSerializer):
    """An omitted control keeps its value. A null `dailyLimitAUD` removes the limit."""

    is_online_enabled = serializers.BooleanField(required=False)
    is_in_store_enabled = serializers.BooleanField(required=False)
    is_atm_enabled = serializers.BooleanField(required=False)
    daily_limit_aud = AmountField(required=False, allow_null=True)
    is_dcc_blocked = serializers.BooleanField(required=False)
    uses_other_wallets = serializers.BooleanField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if daily_limit_aud := attrs.get("daily_limit_aud"):
            validate_wallet_precision("dailyLimitAUD", daily_limit_aud, HOME_CURRENCY)
        return attrs


class RevealCardSerializer(StepUpSerializer):
    pass


class RevealedCardSerializer(CamelCaseSerializer):
    number = serializers.CharField(source="secrets.number")
    cvv = serializers.CharField(source="secrets.cvv")
    expiry = serializers.CharField(source="card.expiry", help_text="MM/YY")
    cardholder_name = serializers.CharField(source="card.user.legal_name")
    display_seconds = serializers.IntegerField()


class CancelCardSerializer(CamelCaseSerializer):
    reason = serializers.ChoiceField(REPORTABLE_REASONS)


class OrderPhysicalCardSerializer(StepUpSerializer):
    address = DeliveryAddressSerializer()


class ActivateCardSerializer(CamelCaseSerializer):
    last4 = FourDigitField()
    pin = FourDigitField()


class ChangePinSerializer(StepUpSerializer):
    pin = FourDigitField()


class RecordCardDeliverySerializer(CamelCaseSerializer):
    card_ref = serializers.CharField(max_length=100)
    status = serializers.ChoiceField(DeliveryStatus.choices)
    occurred_at = TimestampField()
    tracking_number = serializers.CharField(
        max_length=100, required=False, allow_blank=True, allow_null=True
    )
