import re
from datetime import datetime
from decimal import Decimal
from operator import attrgetter
from typing import Any

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from curlew.core.currencies import (
    HOME_CURRENCY,
    ISO_DECIMAL_PLACES,
    WALLET_CURRENCIES,
    WALLET_DECIMAL_PLACES,
)
from curlew.core.errors import InvalidFieldError
from curlew.core.mobile_numbers import normalize_mobile
from curlew.core.money import serialize_amount
from curlew.core.text import convert_to_single_line

AMOUNT_PATTERN = r"^[0-9]{1,12}(\.[0-9]{1,6})?$"
RATE_PATTERN = r"^[0-9]{1,8}(\.[0-9]{1,20})?$"
# Whitespace, the ASCII hyphen, and the Unicode hyphens and dashes of pasted text.
SEPARATOR_PATTERN = r"[\s\-\u2010-\u2015]"


class DecimalStringField(serializers.Field):
    """A request string that matches `pattern`. A JSON number, being a binary float, is rejected."""

    pattern: str

    def to_internal_value(self, data: Any) -> Decimal:
        if not isinstance(data, str) or not re.fullmatch(self.pattern, data.strip()):
            self.fail("invalid")
        return Decimal(data)


@extend_schema_field({"type": "string", "pattern": AMOUNT_PATTERN})
class AmountField(DecimalStringField):
    """A request amount: a decimal string above zero, or at least zero with `allow_zero`."""

    pattern = AMOUNT_PATTERN
    default_error_messages = {
        "invalid": "Enter an amount like 12.50.",
        "zero": "Enter an amount above zero.",
    }

    def __init__(self, *, allow_zero: bool = False, **kwargs: Any) -> None:
        self.allow_zero = allow_zero
        super().__init__(**kwargs)

    def to_internal_value(self, data: Any) -> Decimal:
        amount = super().to_internal_value(data)
        if amount == 0 and not self.allow_zero:
            self.fail("zero")
        return amount


@extend_schema_field({"type": "string", "pattern": RATE_PATTERN})
class RateInputField(DecimalStringField):
    pattern = RATE_PATTERN
    default_error_messages = {"invalid": "Enter a rate like 0.625."}


def _validate_precision(
    field_name: str, amount: Decimal, currency: str, decimal_places: int
) -> None:
    if amount != round(amount, decimal_places):
        limit_text = f"at most {decimal_places}" if decimal_places else "no"
        raise InvalidFieldError(field_name, f"{currency} amounts have {limit_text} decimal places.")


def validate_wallet_precision(field_name: str, amount: Decimal, currency: str) -> None:
    """Reject an `amount` that has more decimals than a wallet in `currency`."""
    _validate_precision(field_name, amount, currency, WALLET_DECIMAL_PLACES[currency])


def validate_price_precision(field_name: str, amount: Decimal, currency: str) -> None:
    """Reject an `amount` that has more decimals than a merchant's price in `currency`."""
    _validate_precision(field_name, amount, currency, ISO_DECIMAL_PLACES[currency])


@extend_schema_field(OpenApiTypes.STR)
class MoneyField(serializers.Field):
    """A response amount, in the currency at the attribute path `currency_source`, else AUD."""

    def __init__(self, currency_source: str | None = None, **kwargs: Any) -> None:
        self.currency_source = currency_source
        super().__init__(read_only=True, **kwargs)

    def get_attribute(self, instance: Any) -> tuple[Decimal, str] | None:
        amount = super().get_attribute(instance)
        if amount is None:
            return None
        if self.currency_source is None:
            return amount, HOME_CURRENCY
        return amount, attrgetter(self.currency_source)(instance)

    def to_representation(self, value: tuple[Decimal, str]) -> str:
        return serialize_amount(*value)


@extend_schema_field(OpenApiTypes.STR)
class RateField(serializers.ReadOnlyField):
    """A response exchange rate, as a decimal string with no trailing zeros."""

    def to_representation(self, value: Decimal) -> str:
        return f"{value.normalize():f}"


class WalletCurrencyField(serializers.ChoiceField):
    default_error_messages = {"invalid_choice": "Choose one of your wallet currencies."}

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(choices=WALLET_CURRENCIES, **kwargs)


class MobileField(serializers.CharField):
    """A mobile number in any common notation, normalized to E.164."""

    default_error_messages = {"invalid": "Enter a valid mobile number."}

    def to_internal_value(self, data: Any) -> str:
        mobile = normalize_mobile(super().to_internal_value(data))
        if mobile is None:
            self.fail("invalid")
        return mobile


class TimestampField(serializers.DateTimeField):
    """A request timestamp. DRF's field raises OverflowError for a local time in year 1."""

    def enforce_timezone(self, value: datetime) -> datetime:
        try:
            return super().enforce_timezone(value)
        except OverflowError:
            self.fail("overflow")


class SingleLineField(serializers.CharField):
    """User text with no line breaks, control characters or bidirectional overrides."""

    def to_internal_value(self, data: Any) -> str:
        text = convert_to_single_line(super().to_internal_value(data))
        if not text and not self.allow_blank:
            self.fail("blank")
        return text


class SeparatedDigitsField(serializers.CharField):
    """Digits that match `digits_pattern` once spaces and hyphens are removed."""

    digits_pattern: str

    def to_internal_value(self, data: Any) -> str:
        # A JSON number has lost its leading zeros, and could name another account.
        if not isinstance(data, str):
            self.fail("invalid")
        digits = re.sub(SEPARATOR_PATTERN, "", data)
        if not re.fullmatch(self.digits_pattern, digits):
            self.fail("invalid")
        return digits


class OptionalTextField(serializers.CharField):
    """Response text that is null when blank."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(allow_null=True, **kwargs)

    def get_attribute(self, instance: Any) -> str | None:
        return super().get_attribute(instance) or None
