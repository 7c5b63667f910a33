from rest_framework import serializers

from curlew.core.serializer_fields import MoneyField, WalletCurrencyField
from curlew.core.serializers import CamelCaseSerializer
from curlew.rates.serializers import RateFreshnessSerializer


class WalletSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    currency = WalletCurrencyField()
    balance = MoneyField("currency")
    held_amount = MoneyField("currency")
    balance_aud = MoneyField()
    rate_freshness = RateFreshnessSerializer(allow_null=True)
    updated_at = serializers.DateTimeField()


class TotalBalanceSerializer(CamelCaseSerializer):
    """The indicative value of all wallets at the reference rates."""

    total_aud = MoneyField()
    rate_freshness = RateFreshnessSerializer(allow_null=True)
