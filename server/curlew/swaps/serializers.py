from typing import Any

from rest_framework import serializers

from curlew.core.errors import InvalidFieldError
from curlew.core.serializer_fields import (
    AmountField,
    MoneyField,
    RateField,
    WalletCurrencyField,
    validate_wallet_precision,
)
from curlew.core.serializers import CamelCaseSerializer
from curlew.rates.serializers import CurrencyPairSerializer
from curlew.swaps.models import Quote


class CreateQuoteSerializer(CurrencyPairSerializer):
    """Takes exactly one of `sellAmount` and `buyAmount`."""

    sell_amount = AmountField(required=False)
    buy_amount = AmountField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        super().validate(attrs)
        if ("sell_amount" in attrs) == ("buy_amount" in attrs):
            raise InvalidFieldError("sellAmount", "Enter the amount on one side of the swap.")
        if "sell_amount" in attrs:
            validate_wallet_precision("sellAmount", attrs["sell_amount"], attrs["from_currency"])
        else:
            validate_wallet_precision("buyAmount", attrs["buy_amount"], attrs["to_currency"])
        return attrs


class QuoteSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    from_currency = WalletCurrencyField()
    to_currency = WalletCurrencyField()
    rate = RateField()
    sell_amount = MoneyField("from_currency")
    buy_amount = MoneyField("to_currency")
    expires_at = serializers.DateTimeField()
    lifetime_seconds = serializers.SerializerMethodField()

    def get_lifetime_seconds(self, quote: Quote) -> int:
        """Lets the app count down without trusting the phone's clock."""
        return round((quote.expires_at - quote.created_at).total_seconds())


class CreateSwapSerializer(CamelCaseSerializer):
    quote_id = serializers.UUIDField()


class SwapSerializer(CamelCaseSerializer):
    transaction_id = serializers.UUIDField(source="transaction.id")
    receipt_number = serializers.CharField(source="transaction.receipt_number")
    from_currency = WalletCurrencyField(source="terms.from_currency")
    to_currency = WalletCurrencyField(source="terms.to_currency")
    rate = RateField(source="terms.rate")
    sell_amount = MoneyField("terms.from_currency", source="terms.sell_amount")
    buy_amount = MoneyField("terms.to_currency", source="terms.buy_amount")
    created_at = serializers.DateTimeField(source="transaction.created_at")
