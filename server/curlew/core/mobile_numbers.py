import phonenumbers
from phonenumbers import PhoneNumberFormat, PhoneNumberType

from curlew.core.currencies import HOME_COUNTRY

MOBILE_NUMBER_TYPES = {PhoneNumberType.MOBILE, PhoneNumberType.FIXED_LINE_OR_MOBILE}
UNMASKED_DIGIT_COUNT = 3


def normalize_mobile(text: str) -> str | None:
    """Return `text` in E.164, with Australia as the default region, or None if not a mobile."""
    try:
        number = phonenumbers.parse(text, HOME_COUNTRY)
    except phonenumbers.NumberParseException:
        return None
    if phonenumbers.number_type(number) not in MOBILE_NUMBER_TYPES:
        return None
    return phonenumbers.format_number(number, PhoneNumberFormat.E164)


def get_last_digits(mobile: str) -> str:
    """Return the part of `mobile` that is shown when the number is masked."""
    return mobile[-UNMASKED_DIGIT_COUNT:]
