import re
from decimal import ROUND_HALF_UP, Decimal
from typing import Any

from rest_framework import serializers

from curlew.core.currencies import HOME_CURRENCY, ISO_DECIMAL_PLACES
from curlew.core.errors import InvalidFieldError
from curlew.core.model_fields import LOCAL_AMOUNT
from curlew.core.money import round_half_up
from curlew.core.serializer_fields import AmountField, MoneyField, WalletCurrencyField
from curlew.core.serializers import CamelCaseSerializer
from curlew.core.text import convert_to_single_line
from curlew.ledger.models import MerchantCategory
from curlew.purchases.merchants import Merchant
from curlew.purchases.models import HOLD_REQUEST_TYPES, EventType, PaymentChannel

MAX_MERCHANT_NAME_LENGTH = 200
MAX_MERCHANT_CITY_LENGTH = 100
UNKNOWN_MERCHANT_NAME = "Unknown merchant"
LOCAL_AMOUNT_PRECISION = Decimal(1).scaleb(-LOCAL_AMOUNT["decimal_places"])


def _clean_text(value: object) -> str:
    return convert_to_single_line(str(value)) if isinstance(value, str | int) else ""


class MerchantField(serializers.Field):
    """Accepts any value, because a merchant's text must never fail a capture."""

    def run_validation(self, data: Any = None) -> Merchant:
        fields = data if isinstance(data, dict) else {}
        name = _clean_text(fields.get("name"))[:MAX_MERCHANT_NAME_LENGTH]
        country = _clean_text(fields.get("country")).upper()
        mcc = _clean_text(fields.get("mcc"))
        return Merchant(
            name=name or UNKNOWN_MERCHANT_NAME,
            city=_clean_text(fields.get("city"))[:MAX_MERCHANT_CITY_LENGTH],
            country=country if re.fullmatch("[A-Z]{2}", country) else "",
            mcc=mcc.zfill(4) if re.fullmatch("[0-9]{1,4}", mcc) else "",
        )


class ProcessCardEventSerializer(CamelCaseSerializer):
    id = serializers.CharField(max_length=200)
    type = serializers.ChoiceField(EventType.choices)
    card_ref = serializers.CharField(max_length=100)
    authorization_ref = serializers.CharField(
        max_length=200, default=None, allow_blank=True, allow_null=True
    )
    local_amount = AmountField(allow_zero=True)
    local_currency = serializers.RegexField("^[A-Z]{3}$")
    billing_amount = AmountField(allow_zero=True)
    payment_channel = serializers.ChoiceField(PaymentChannel.choices)
    is_final = serializers.BooleanField(default=False)
    merchant = MerchantField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        # A refund or capture that names no authorization is a purchase of its own.
        attrs["authorization_ref"] = attrs["authorization_ref"] or attrs["id"]
        billing_amount = round_half_up(attrs["billing_amount"], HOME_CURRENCY)
        local_amount = attrs["local_amount"].quantize(LOCAL_AMOUNT_PRECISION, ROUND_HALF_UP)
        if local_amount == 0 and billing_amount > 0:
            raise InvalidFieldError("localAmount", "localAmount is 0 but billingAmount is not.")

        if attrs["local_currency"] not in ISO_DECIMAL_PLACES:
            if attrs["type"] in HOLD_REQUEST_TYPES:
                raise InvalidFieldError("localCurrency", "localCurrency is not a known currency.")
            # The money has already moved, so a new or withdrawn currency posts as AUD.
            attrs["local_currency"], local_amount = HOME_CURRENCY, billing_amount
        return attrs | {"local_amount": local_amount, "billing_amount": billing_amount}


class ListHoldsSerializer(CamelCaseSerializer):
    wallet_id = serializers.UUIDField(required=False)


class HoldSerializer(CamelCaseSerializer):
    transaction_id = serializers.UUIDField()
    wallet_id = serializers.UUIDField(source="transaction.wallet_id")
    merchant_name = serializers.CharField(source="transaction.merchant_name")
    merchant_category = serializers.ChoiceField(
        MerchantCategory.choices, source="transaction.merchant_category"
    )
    amount = MoneyField("transaction.currency", source="held_amount")
    currency = WalletCurrencyField(source="transaction.currency")
    release_at = serializers.DateTimeField(
        source="hold_release_at", help_text="The latest time at which the hold is released."
    )
    created_at = serializers.DateTimeField()
