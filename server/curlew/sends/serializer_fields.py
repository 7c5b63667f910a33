from curlew.core.serializer_fields import SeparatedDigitsField


class BsbField(SeparatedDigitsField):
    digits_pattern = r"[0-9]{6}"
    default_error_messages = {"invalid": "Enter a 6-digit BSB."}


class AccountNumberField(SeparatedDigitsField):
    digits_pattern = r"[0-9]{4,9}"
    default_error_messages = {"invalid": "Enter an account number of 4 to 9 digits."}
