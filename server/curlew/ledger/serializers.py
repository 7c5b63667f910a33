from rest_framework import serializers

from curlew.core.serializer_fields import MoneyField, WalletCurrencyField
from curlew.core.serializers import CamelCaseSerializer


class WalletSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    currency = WalletCurrencyField()
    balance = MoneyField("currency")
    held_amount = MoneyField("currency")
    balance_aud = MoneyField()
    updated_at = serializers.DateTimeField()


class TotalBalanceSerializer(CamelCaseSerializer):
    """The indicative value of all wallets at the reference rates."""

    total_aud = MoneyField()
