from typing import Any

from rest_framework import serializers

from curlew.cards.models import (
    MAX_DEVICE_NAME_LENGTH,
    CardToken,
    PhoneWallet,
    TokenDeviceType,
    TokenState,
    TokenStatus,
)
from curlew.cards.token_requests import CodeChannel, TokenOrigin
from curlew.core.serializer_fields import TimestampField
from curlew.core.serializers import CamelCaseSerializer, OutputSerializer
from curlew.core.text import convert_to_single_line
from curlew.users.serializers import AddressSerializer, StepUpSerializer

MAX_CERTIFICATE_COUNT = 5
MAX_CERTIFICATE_LENGTH = 4096
MAX_WALLET_VALUE_LENGTH = 1024


class CardTokenSerializer(OutputSerializer):
    """`blocked` is a suspension by the wallet or the issuer, which `resumeCardToken` cannot end."""

    status = serializers.ChoiceField(TokenStatus.choices)

    class Meta:
        model = CardToken
        fields = ["id", "wallet", "device_name", "device_type", "status", "created_at"]


class ResumeCardTokenSerializer(StepUpSerializer):
    pass


class OpenProvisioningSessionSerializer(StepUpSerializer):
    pass


class ProvisioningSessionSerializer(CamelCaseSerializer):
    """The fields besides `id` fill in the wallet's sheet."""

    id = serializers.UUIDField()
    last4 = serializers.CharField(source="card.last4")
    cardholder_name = serializers.CharField(source="card.user.legal_name")
    billing_address = AddressSerializer(source="card.user.address")
    mobile = serializers.CharField(source="card.user.mobile")


class FetchApplePayloadSerializer(CamelCaseSerializer):
    """Each value is base64, and the leaf certificate is first."""

    certificates = serializers.ListField(
        child=serializers.CharField(max_length=MAX_CERTIFICATE_LENGTH),
        min_length=1,
        max_length=MAX_CERTIFICATE_COUNT,
    )
    nonce = serializers.CharField(max_length=MAX_WALLET_VALUE_LENGTH)
    nonce_signature = serializers.CharField(max_length=MAX_WALLET_VALUE_LENGTH)


class ApplePayloadSerializer(CamelCaseSerializer):
    activation_data = serializers.CharField()
    encrypted_pass_data = serializers.CharField()
    ephemeral_public_key = serializers.CharField()


class FetchGooglePayloadSerializer(CamelCaseSerializer):
    device_id = serializers.CharField(max_length=MAX_WALLET_VALUE_LENGTH)
    wallet_account_id = serializers.CharField(max_length=MAX_WALLET_VALUE_LENGTH)


class GooglePayloadSerializer(CamelCaseSerializer):
    opaque_payment_card = serializers.CharField()


class FallbackChoiceField(serializers.ChoiceField):
    """Reads a missing or unknown value as `default`, so that it cannot fail a webhook."""

    def run_validation(self, data: Any = None) -> Any:
        return data if data in list(self.choices) else self.default


class DeviceNameField(serializers.Field):
    """Accepts any value, because the text that a device's owner chose must not hide its token."""

    def run_validation(self, data: Any = None) -> str:
        name = convert_to_single_line(data) if isinstance(data, str) else ""
        return name[:MAX_DEVICE_NAME_LENGTH]


class TokenWebhookSerializer(CamelCaseSerializer):
    token_ref = serializers.CharField(max_length=200)
    card_ref = serializers.CharField(max_length=100)


class RecordTokenStateSerializer(TokenWebhookSerializer):
    state = serializers.ChoiceField(TokenState.choices)
    occurred_at = TimestampField()
    wallet = FallbackChoiceField(PhoneWallet.choices, default=PhoneWallet.OTHER)
    device_name = DeviceNameField()
    device_type = FallbackChoiceField(TokenDeviceType.choices, default=TokenDeviceType.OTHER)


class RecordTokenRequestSerializer(TokenWebhookSerializer):
    id = serializers.CharField(source="issuer_ref", max_length=200)
    wallet = FallbackChoiceField(PhoneWallet.choices, default=PhoneWallet.OTHER)
    origin = FallbackChoiceField(TokenOrigin.choices, default=TokenOrigin.MANUAL)


class DeliverTokenCodeSerializer(TokenWebhookSerializer):
    id = serializers.CharField(source="code_ref", max_length=200)
    code = serializers.RegexField(r"^[0-9A-Za-z]{4,10}$")
    channel = FallbackChoiceField(CodeChannel.choices, default=CodeChannel.SMS)
