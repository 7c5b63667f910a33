"""Replaces the validation messages of DRF and Django, which are written for programmers."""

import re
from collections import defaultdict
from functools import cache

from django.contrib.auth.password_validation import (
    MinimumLengthValidator,
    get_default_password_validators,
)
from rest_framework import serializers

EMPTY_MESSAGE = "This can't be left empty."
INVALID_MESSAGE = "That doesn't look right. Check it and try again."
UNSUPPORTED_CHARACTER_MESSAGE = "That has a character we can't use. Try typing it again."

# These replace a field's default message, and can use its placeholders.
MESSAGES_BY_CODE = {
    "blank": EMPTY_MESSAGE,
    "empty": "Choose at least one.",
    "invalid_choice": "Choose one of the options.",
    "max_length": "Keep it to {max_length} characters.",
    "max_value": "Enter {max_value} or less.",
    "min_length": "Use at least {min_length} characters.",
    "min_value": "Enter {min_value} or more.",
    "null": EMPTY_MESSAGE,
    "required": EMPTY_MESSAGE,
}
LIST_MESSAGES_BY_CODE = {
    "max_length": "Choose up to {max_length}.",
    "min_length": "Choose at least {min_length}.",
}
MESSAGES_BY_FIELD_CLASS: dict[type, dict[str, str]] = {
    serializers.DateField: {"invalid": "Check the date."},
    serializers.EmailField: {"invalid": "Enter an email like name@example.com."},
    serializers.FileField: {
        "empty": "That file is empty.",
        "invalid": "We couldn't read that file. Choose it again.",
        "max_length": "That file's name is too long.",
        "required": "Choose a file.",
    },
    serializers.ListField: LIST_MESSAGES_BY_CODE,
    serializers.ListSerializer: LIST_MESSAGES_BY_CODE,
}

# Only the frameworks' validators raise these codes.
MESSAGES_BY_VALIDATOR_CODE = {
    "null_characters_not_allowed": UNSUPPORTED_CHARACTER_MESSAGE,
    "password_entirely_numeric": "Choose a password that isn't only numbers.",
    "password_too_common": "That password is too easy to guess. Choose another.",
    "surrogate_characters_not_allowed": UNSUPPORTED_CHARACTER_MESSAGE,
}


def _compile_template(template: str) -> re.Pattern[str]:
    """Return a pattern for the results of `template.format`, with a group for each placeholder."""
    return re.compile(re.sub(r"\\{(\w+)\\}", r"(?P<\1>.*)", re.escape(template)), re.DOTALL)


@cache
def _get_replacements_by_code() -> dict[str, list[tuple[re.Pattern[str], str]]]:
    """Pair the pattern of each default message of DRF's fields with its replacement."""
    replacements_by_code = defaultdict(list)
    for field_class in vars(serializers).values():
        if not (isinstance(field_class, type) and issubclass(field_class, serializers.Field)):
            continue
        messages_by_code = MESSAGES_BY_CODE | MESSAGES_BY_FIELD_CLASS.get(field_class, {})
        for code, template in vars(field_class).get("default_error_messages", {}).items():
            replacement = messages_by_code.get(code, INVALID_MESSAGE)
            replacements_by_code[code].append((_compile_template(str(template)), replacement))
    return dict(replacements_by_code)


def _get_min_password_length() -> int:
    return max(
        validator.min_length
        for validator in get_default_password_validators()
        if isinstance(validator, MinimumLengthValidator)
    )


def replace_framework_message(message: str) -> str:
    """Return the text to show for `message`, an `ErrorDetail`. A message of ours is unchanged."""
    code = getattr(message, "code", "")
    if code == "password_too_short":
        return MESSAGES_BY_CODE["min_length"].format(min_length=_get_min_password_length())
    if code in MESSAGES_BY_VALIDATOR_CODE:
        return MESSAGES_BY_VALIDATOR_CODE[code]
    for pattern, replacement in _get_replacements_by_code().get(code, []):
        if match := pattern.fullmatch(message):
            return replacement.format_map(match.groupdict())
    return str(message)
