import re
from datetime import datetime, timedelta
from decimal import ROUND_HALF_UP, Decimal
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from curlew.core.currencies import HOME_CURRENCY, ISO_DECIMAL_PLACES
from curlew.core.errors import InvalidFieldError
from curlew.core.model_fields import LOCAL_AMOUNT
from curlew.core.money import ZERO, round_half_up
from curlew.core.serializer_fields import (
    AmountField,
    MoneyField,
    TimestampField,
    WalletCurrencyField,
)
from curlew.core.serializers import CamelCaseSerializer
from curlew.core.text import convert_to_single_line
from curlew.ledger.merchant_names import MAX_MERCHANT_NAME_LENGTH
from curlew.ledger.models import MerchantCategory
from curlew.purchases.decline_reasons import ISSUER_DECLINE_REASONS, DeclineReason
from curlew.purchases.events import REQUEST_TYPES
from curlew.purchases.models import EventType, PaymentChannel

MAX_MERCHANT_CITY_LENGTH = 100
UNKNOWN_MERCHANT_NAME = "Unknown merchant"
LOCAL_AMOUNT_PRECISION = Decimal(1).scaleb(-LOCAL_AMOUNT["decimal_places"])
# MAX_CLOCK_SKEW equals the tolerance of a webhook's signature.
MAX_CLOCK_SKEW = timedelta(minutes=5)
MAX_EVENT_AGE = timedelta(days=365)


def _clean_text(value: object) -> str:
    return convert_to_single_line(str(value)) if isinstance(value, str | int) else ""


class MerchantField(serializers.Field):
    """Accepts any value, because a merchant's text must never fail a capture."""

    def run_validation(self, data: Any = None) -> dict[str, str]:
        fields = data if isinstance(data, dict) else {}
        name = _clean_text(fields.get("name"))[:MAX_MERCHANT_NAME_LENGTH]
        country = _clean_text(fields.get("country")).upper()
        mcc = _clean_text(fields.get("mcc"))
        return {
            "merchant_name": name or UNKNOWN_MERCHANT_NAME,
            "merchant_city": _clean_text(fields.get("city"))[:MAX_MERCHANT_CITY_LENGTH],
            "merchant_country": country if re.fullmatch("[A-Z]{2}", country) else "",
            "mcc": mcc.zfill(4) if re.fullmatch("[0-9]{1,4}", mcc) else "",
        }


def _build_optional_text_field(source: str | None = None) -> serializers.CharField:
    return serializers.CharField(
        source=source, max_length=200, required=False, allow_blank=True, allow_null=True
    )


class ProcessCardEventSerializer(CamelCaseSerializer):
    """Its validated data are the arguments of `process_card_event`."""

    id = serializers.CharField(source="issuer_ref", max_length=200)
    type = serializers.ChoiceField(EventType.choices)
    card_ref = serializers.CharField(max_length=100)
    authorization_ref = _build_optional_text_field("sent_ref")
    local_amount = AmountField(allow_zero=True)
    local_currency = serializers.RegexField("^[A-Z]{3}$")
    billing_amount = AmountField(allow_zero=True)
    payment_channel = serializers.ChoiceField(PaymentChannel.choices)
    merchant = MerchantField(source="*")
    is_final = serializers.BooleanField(required=False, allow_null=True)
    occurred_at = TimestampField(required=False, allow_null=True)
    operator_fee = AmountField(allow_zero=True, required=False, allow_null=True)
    allows_partial_approval = serializers.BooleanField(required=False, allow_null=True)
    token_ref = _build_optional_text_field()
    request_id = _build_optional_text_field("request_ref")
    decline_reason = _build_optional_text_field("issuer_decline_reason")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        attrs["occurred_at"] = _discard_implausible_time(attrs.get("occurred_at"))
        attrs = {name: value for name, value in attrs.items() if value not in (None, "")}
        # An event that names no authorization starts a reference of its own.
        attrs.setdefault("sent_ref", attrs["issuer_ref"])
        return attrs | _normalize_amounts(attrs) | _normalize_decline(attrs)


def _discard_implausible_time(occurred_at: datetime | None) -> datetime | None:
    """Return None for a time outside MAX_EVENT_AGE and MAX_CLOCK_SKEW.

    An expiry that is dated in the future would release every hold that follows it.
    """
    now = timezone.now()
    if occurred_at is not None and now - MAX_EVENT_AGE <= occurred_at <= now + MAX_CLOCK_SKEW:
        return occurred_at
    return None


def _normalize_amounts(attrs: dict[str, Any]) -> dict[str, Any]:
    currency = attrs["local_currency"]
    billing_amount = round_half_up(attrs["billing_amount"], HOME_CURRENCY)
    local_amount = attrs["local_amount"].quantize(LOCAL_AMOUNT_PRECISION, ROUND_HALF_UP)
    if attrs["type"] == EventType.BALANCE_INQUIRY:
        local_amount = billing_amount = ZERO
    if local_amount == 0 and billing_amount > 0:
        raise InvalidFieldError("localAmount", "localAmount is 0 but billingAmount is not.")

    if currency not in ISO_DECIMAL_PLACES:
        if attrs["type"] in REQUEST_TYPES:
            raise InvalidFieldError("localCurrency", "localCurrency is not a known currency.")
        # The money has already moved, so a new or withdrawn currency posts as AUD.
        currency, local_amount = HOME_CURRENCY, billing_amount
    return {
        "local_currency": currency,
        "local_amount": local_amount,
        "billing_amount": billing_amount,
    }


def _normalize_decline(attrs: dict[str, Any]) -> dict[str, Any]:
    if attrs["type"] != EventType.DECLINE:
        return {"request_ref": "", "issuer_decline_reason": ""}
    # An unknown reason must not keep the request's hold in place.
    is_known = attrs.get("issuer_decline_reason") in ISSUER_DECLINE_REASONS
    return {} if is_known else {"issuer_decline_reason": DeclineReason.OTHER}


class ListHoldsSerializer(CamelCaseSerializer):
    wallet_id = serializers.UUIDField(required=False)


class HoldSerializer(CamelCaseSerializer):
    """What a purchase holds in one wallet. An increment can add a hold in the AUD wallet."""

    transaction_id = serializers.UUIDField(source="purchase.transaction_id")
    wallet_id = serializers.UUIDField(source="wallet.id")
    merchant_name = serializers.CharField(source="purchase.transaction.merchant_name")
    merchant_display_name = serializers.CharField(
        source="purchase.transaction.merchant_display_name"
    )
    merchant_category = serializers.ChoiceField(
        MerchantCategory.choices, source="purchase.transaction.merchant_category"
    )
    amount = MoneyField("wallet.currency")
    currency = WalletCurrencyField(source="wallet.currency")
    release_at = serializers.DateTimeField(
        source="purchase.hold_release_at",
        help_text="The latest time at which the hold is released.",
    )
    created_at = serializers.DateTimeField(source="purchase.created_at")
