from typing import Any

from rest_framework import serializers

from curlew.core.serializer_fields import (
    AmountField,
    MoneyField,
    RateField,
    RateInputField,
    WalletCurrencyField,
    validate_wallet_precision,
)
from curlew.core.serializers import CamelCaseSerializer
from curlew.rate_targets.models import RateTargetState
from curlew.rates.serializers import CurrencyPairSerializer


class CreateRateTargetSerializer(CurrencyPairSerializer):
    """With `sellAmount` the target swaps that amount once. Without it, it only notifies."""

    target_rate = RateInputField(help_text="Units of `toCurrency` per unit of `fromCurrency`.")
    sell_amount = AmountField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "sell_amount" in attrs:
            validate_wallet_precision("sellAmount", attrs["sell_amount"], attrs["from_currency"])
        return super().validate(attrs)


class RateTargetSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    from_currency = WalletCurrencyField()
    to_currency = WalletCurrencyField()
    target_rate = RateField()
    sell_amount = MoneyField("from_currency", allow_null=True)
    state = serializers.ChoiceField(RateTargetState.choices)
    is_cap_exceeded = serializers.BooleanField(
        help_text="Whether it is `notified` because its swap was above the daily swap cap."
    )
    reached_rate = RateField(allow_null=True)
    transaction_id = serializers.UUIDField(allow_null=True, help_text="The swap, once it is made.")
    created_at = serializers.DateTimeField()
    ended_at = serializers.DateTimeField(allow_null=True)


class RateTargetListSerializer(CamelCaseSerializer):
    active = RateTargetSerializer(many=True)
    recently_ended = RateTargetSerializer(many=True)
    max_active_count = serializers.IntegerField()
    max_percent_above_rate = serializers.IntegerField()
