import unicodedata
from datetime import date
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from curlew.core.serializer_fields import MobileField, SingleLineField
from curlew.core.serializers import CamelCaseSerializer, require_fields
from curlew.users.card_programs import add_years
from curlew.users.models import AustralianState, DocumentType
from curlew.users.serializers import (
    AddressSerializer,
    DocumentNumberField,
    LowercaseEmailField,
    NewPasswordField,
    PasswordField,
    SubmitCodeSerializer,
)

MIN_AGE_YEARS = 16
MAX_AGE_YEARS = 120
# Unicode general categories: letters, combining marks, punctuation and spaces.
NAME_CHARACTER_CATEGORIES = ("L", "M", "P", "Zs")
MISSING_LICENCE_FIELD_MESSAGES = {
    "licence_state": "Choose the state that issued your licence.",
    "licence_card_number": "Enter the card number shown on your licence.",
}


class LegalNameField(serializers.CharField):
    """Rejects, instead of removing, a character that no identity document has."""

    default_error_messages = {"invalid": "Enter your name as it's shown on your ID."}

    def to_internal_value(self, data: Any) -> str:
        legal_name = " ".join(super().to_internal_value(data).split())
        has_letter = any(character.isalpha() for character in legal_name)
        has_only_name_characters = all(
            unicodedata.category(character).startswith(NAME_CHARACTER_CATEGORIES)
            for character in legal_name
        )
        if not (has_letter and has_only_name_characters):
            self.fail("invalid")
        return legal_name


def validate_dob(dob: date) -> None:
    today = timezone.localdate()
    if not add_years(today, -MAX_AGE_YEARS) <= dob <= today:
        raise serializers.ValidationError("Check your date of birth.")
    if today < add_years(dob, MIN_AGE_YEARS):
        raise serializers.ValidationError(f"You need to be {MIN_AGE_YEARS} or older to use Curlew.")


class SignUpSerializer(CamelCaseSerializer):
    email = LowercaseEmailField()
    mobile = MobileField()
    password = NewPasswordField()


class SignInSerializer(CamelCaseSerializer):
    """`deviceSecret` is the one that this account's last code on this device returned."""

    email = LowercaseEmailField()
    password = PasswordField()
    hardware_id = serializers.CharField(max_length=100)
    device_secret = serializers.CharField(max_length=100, required=False)


class VerifyCodeSerializer(SubmitCodeSerializer):
    hardware_id = serializers.CharField(max_length=100)
    device_name = SingleLineField(max_length=100)


class ResendCodeSerializer(CamelCaseSerializer):
    code_id = serializers.UUIDField()


class SavePersonalDetailsSerializer(CamelCaseSerializer):
    legal_name = LegalNameField(max_length=120)
    dob = serializers.DateField(validators=[validate_dob])
    address = AddressSerializer()


class SubmitIdentityDocumentSerializer(CamelCaseSerializer):
    """A driver licence also takes `licenceState` and `licenceCardNumber`."""

    document_type = serializers.ChoiceField(DocumentType.choices)
    document_number = DocumentNumberField()
    licence_state = serializers.ChoiceField(AustralianState.choices, required=False)
    licence_card_number = DocumentNumberField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["document_type"] == DocumentType.PASSPORT:
            return {name: attrs[name] for name in ("document_type", "document_number")}
        require_fields(attrs, MISSING_LICENCE_FIELD_MESSAGES)
        return attrs
