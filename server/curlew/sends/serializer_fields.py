import re
from typing import Any

from rest_framework import serializers

# Whitespace, the ASCII hyphen, and the Unicode hyphens and dashes of pasted text.
SEPARATOR_PATTERN = r"[\s\-\u2010-\u2015]"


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


class BsbField(SeparatedDigitsField):
    digits_pattern = r"[0-9]{6}"
    default_error_messages = {"invalid": "Enter a 6-digit BSB."}


class AccountNumberField(SeparatedDigitsField):
    digits_pattern = r"[0-9]{4,9}"
    default_error_messages = {"invalid": "Enter an account number of 4 to 9 digits."}
