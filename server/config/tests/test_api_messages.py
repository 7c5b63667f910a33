"""No response has a message from the translation catalogs of Django and the installed apps."""

import re
from functools import cache
from importlib import import_module

import pytest
from django.conf import settings
from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils.translation.trans_real import DjangoTranslation
from rest_framework import serializers
from rest_framework.fields import empty

from curlew.account_closure.forms import SubmitBankAccountForm
from curlew.core.error_responses import handle_api_exception
from curlew.core.errors import InvalidFieldError
from curlew.core.serializers import CamelCaseSerializer
from curlew.users.serializers import NewPasswordField

PLACEHOLDER_PATTERN = r"%\(\w+\)\w|%\w|\{[^}]*\}"
# A catalog entry with fewer words, such as "%(name)s: %(value)s", can match any message.
MIN_WORD_COUNT = 2
INVALID_VALUES = [
    *(empty, None, "", " ", "x", "x" * 20_000, "a\x00b", "a\ud800b", "12345678901", "password123"),
    *(True, -(10**30), 10**30, 1.5, "2027-13-45", "9" * 2_000),
    *([], ["x"], [{}], [None] * 1_001, {}, {"x": None}, SimpleUploadedFile("x" * 200, b"")),
]


@cache
def get_framework_pattern():
    # Any language but English has a catalog, whose keys are the English messages.
    keys = DjangoTranslation("de")._catalog.keys()
    templates = {key if isinstance(key, str) else key[0] for key in keys}
    patterns = []
    for template in templates:
        literals = re.split(PLACEHOLDER_PATTERN, template)
        if len(re.findall(r"[A-Za-z]{3,}", " ".join(literals))) >= MIN_WORD_COUNT:
            # A plural message differs from its singular key by one "s".
            escaped_literals = [re.escape(text).replace(r"\.", r"s?\.") for text in literals]
            patterns.append(".*".join(escaped_literals))
    return re.compile("|".join(patterns), re.DOTALL)


def list_framework_messages(messages):
    return [message for message in set(messages) if get_framework_pattern().fullmatch(message)]


def list_subclasses(base_class):
    return [
        found_class
        for subclass in base_class.__subclasses__()
        for found_class in (subclass, *list_subclasses(subclass))
    ]


def list_writable_fields(field):
    """Return `field` and the fields nested in it."""
    if field.read_only:
        return []
    children = field.fields.values() if isinstance(field, serializers.Serializer) else []
    if hasattr(field, "child"):
        children = [field.child]
    return [field, *(nested for child in children for nested in list_writable_fields(child))]


def list_api_fields():
    import_module(settings.ROOT_URLCONF)
    return [
        field
        for serializer_class in list_subclasses(CamelCaseSerializer)
        if not issubclass(serializer_class, serializers.ModelSerializer)
        for field in list_writable_fields(serializer_class())
    ]


def list_rejections(field, values):
    errors = []
    for value in values:
        try:
            field.run_validation(value)
        except (serializers.ValidationError, InvalidFieldError) as error:
            errors.append(error)
        except serializers.SkipField:
            continue
    return errors


def list_response_messages(error):
    field_errors = handle_api_exception(error, {}).data["fieldErrors"]
    return [message for messages in field_errors.values() for message in messages]


@pytest.mark.django_db
def test_no_serializer_field_has_a_framework_message():
    messages = [
        message
        for field in list_api_fields()
        for error in list_rejections(field, INVALID_VALUES)
        for message in list_response_messages(error)
    ]

    assert "Keep it to 128 characters." in messages
    assert list_framework_messages(messages) == []


def test_catalog_recognizes_framework_messages():
    errors = list_rejections(NewPasswordField(), [None, "x", "x" * 200, "12345678901", "a\x00b"])
    messages = {str(message) for error in errors for message in error.detail}

    assert set(list_framework_messages(messages)) == messages


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        (serializers.CharField(max_length=3), "long", "Keep it to 3 characters."),
        (serializers.ListField(max_length=1), [1, 2], "Choose up to 1."),
        (serializers.IntegerField(min_value=1), 0, "Enter 1 or more."),
        (NewPasswordField(), "kx7-qz", "Use at least 10 characters."),
        (serializers.CharField(error_messages={"blank": "Name it."}), "", "Name it."),
    ],
    ids=["text", "list", "number", "password", "own message"],
)
def test_message_states_the_rule(field, value, expected_message):
    [error] = list_rejections(field, [value])

    assert list_response_messages(error) == [expected_message]


@pytest.mark.parametrize(
    "request_options",
    [
        {"method": "POST", "data": "{", "content_type": "application/json"},
        {"method": "POST", "data": "x", "content_type": "text/plain"},
        {"method": "POST", "HTTP_ACCEPT": "text/html"},
        {"method": "GET"},
    ],
    ids=["malformed JSON", "media type", "accept header", "method"],
)
def test_unreadable_request_has_no_framework_message(api, request_options):
    response = api.generic(path="/api/v1/quotes", **request_options)

    assert response.json()["message"].startswith("Something went wrong with that request.")


@pytest.mark.parametrize("authorization", ["", "Bearer invalid"], ids=["missing", "invalid"])
def test_rejected_token_has_no_framework_message(anonymous_api, authorization):
    response = anonymous_api.get("/api/v1/me", HTTP_AUTHORIZATION=authorization)

    assert response.json()["message"] == "You've been signed out. Sign in again."


@pytest.mark.parametrize("text", ["", "x" * 500, "a\x00b"], ids=["empty", "long", "null character"])
def test_bank_details_page_has_no_framework_message(text):
    form = SubmitBankAccountForm(dict.fromkeys(SubmitBankAccountForm.base_fields, text))

    messages = [message for messages in form.errors.values() for message in messages]

    assert messages
    assert list_framework_messages(messages) == []
