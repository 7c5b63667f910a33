"""Request fields that accept card details as people type them."""

import re
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from curlew.core.serializer_fields import SeparatedDigitsField

EXPIRY_PATTERN = r"(?P<month>0?[1-9]|1[0-2])\s*[/.-]?\s*(?:20)?(?P<year>[0-9]{2})"
CENTURY_START_YEAR = 2000


def _has_valid_luhn_checksum(digits: str) -> bool:
    checksum = 0
    for index, digit in enumerate(reversed(digits)):
        value = int(digit) * 2 if index % 2 else int(digit)
        checksum += value - 9 if value > 9 else value
    return checksum % 10 == 0


class CardNumberField(SeparatedDigitsField):
    digits_pattern = r"[0-9]{13,19}"
    default_error_messages = {"invalid": "Check the card number."}

    def to_internal_value(self, data: Any) -> str:
        digits = super().to_internal_value(data)
        if not _has_valid_luhn_checksum(digits):
            self.fail("invalid")
        return digits


class CardExpiryField(serializers.CharField):
    """An expiry month such as "3/29", "0329" or "03 / 2029", normalized to MM/YY."""

    default_error_messages = {
        "invalid": "Enter the expiry as MM/YY.",
        "expired": "This card has expired.",
    }

    def to_internal_value(self, data: Any) -> str:
        text = " ".join(super().to_internal_value(data).split())
        match = re.fullmatch(EXPIRY_PATTERN, text)
        if match is None:
            self.fail("invalid")
        month, short_year = int(match["month"]), int(match["year"])
        today = timezone.localdate()
        if (CENTURY_START_YEAR + short_year, month) < (today.year, today.month):
            self.fail("expired")
        return f"{month:02}/{short_year:02}"
