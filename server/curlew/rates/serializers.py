from typing import Any

from rest_framework import serializers

from curlew.core.errors import InvalidFieldError
from curlew.core.serializer_fields import RateField, WalletCurrencyField
from curlew.core.serializers import CamelCaseSerializer
from curlew.rates.selectors import RateHistory

DEFAULT_HISTORY_DAYS = 30
MAX_HISTORY_DAYS = 366


class CurrencyPairSerializer(CamelCaseSerializer):
    from_currency = WalletCurrencyField()
    to_currency = WalletCurrencyField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["from_currency"] == attrs["to_currency"]:
            raise InvalidFieldError("toCurrency", "Choose two different currencies.")
        return attrs


class RateFreshnessSerializer(CamelCaseSerializer):
    """The age of the rates behind a value. Durations start at the response, on any clock."""

    age_seconds = serializers.IntegerField()
    seconds_until_stale = serializers.IntegerField(help_text="0 if the rates cannot be traded.")
    is_market_closed = serializers.BooleanField(help_text="Whether they are closing rates.")


class CurrencyRateSerializer(CamelCaseSerializer):
    currency = serializers.CharField()
    name = serializers.CharField()
    countries = serializers.ListField(
        child=serializers.CharField(), help_text="ISO 3166 codes of the countries that use it."
    )
    units_per_aud = RateField()
    published_at = serializers.DateTimeField(source="rate_freshness.published_at")
    is_stale = serializers.BooleanField(
        source="rate_freshness.is_stale", help_text="Whether a swap cannot use the rate."
    )
    rate_freshness = RateFreshnessSerializer()
    decimal_places = serializers.IntegerField(help_text="The decimals of a merchant's price.")
    wallet_decimal_places = serializers.IntegerField(
        allow_null=True, help_text="Null for a currency with no wallet."
    )


class GetRateHistorySerializer(CurrencyPairSerializer):
    days = serializers.IntegerField(
        min_value=1, max_value=MAX_HISTORY_DAYS, default=DEFAULT_HISTORY_DAYS
    )


class RatePointSerializer(CamelCaseSerializer):
    date = serializers.DateField()
    rate = RateField()


class RateHistorySerializer(CamelCaseSerializer):
    """Rates are the units of `toCurrency` that one unit of `fromCurrency` buys."""

    from_currency = WalletCurrencyField()
    to_currency = WalletCurrencyField()
    current_rate = RateField()
    published_at = serializers.DateTimeField(source="rate_freshness.published_at")
    rate_freshness = RateFreshnessSerializer()
    points = RatePointSerializer(many=True)
    average_rate = RateField(allow_null=True)
    percent_above_average = serializers.SerializerMethodField()

    def get_percent_above_average(self, history: RateHistory) -> str | None:
        """Signed, such as "-1.2". Null while the pair has too little history."""
        percent = history.percent_above_average
        return None if percent is None else f"{percent:z.1f}"
