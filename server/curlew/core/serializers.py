"""Base serializers. Fields are declared in snake_case and serialized in camelCase."""

from functools import cache
from typing import Any

from rest_framework import serializers

from curlew.core.framework_messages import EMPTY_MESSAGE


@cache
def convert_to_camel_case(name: str) -> str:
    """Convert "held_amount" to "heldAmount", and "amount_aud" to "amountAUD"."""
    first_word, *other_words = name.split("_")
    return first_word + "".join("AUD" if word == "aud" else word.title() for word in other_words)


class CamelCaseSerializer(serializers.Serializer):
    def get_fields(self) -> dict[str, serializers.Field]:
        renamed_fields = {}
        for name, field in super().get_fields().items():
            wire_name = convert_to_camel_case(name)
            if isinstance(field, serializers.SerializerMethodField):
                field.method_name = field.method_name or f"get_{name}"
            elif wire_name != name:
                field.source = field.source or name
            renamed_fields[wire_name] = field
        return renamed_fields


class OutputSerializer(CamelCaseSerializer, serializers.ModelSerializer):
    """Serializes a model for a response. The OpenAPI file marks every field as required."""

    def get_fields(self) -> dict[str, serializers.Field]:
        fields = super().get_fields()
        for field in fields.values():
            field.read_only = True
        return fields


class ErrorSerializer(CamelCaseSerializer):
    code = serializers.CharField()
    message = serializers.CharField()
    field_errors = serializers.DictField(
        child=serializers.ListField(child=serializers.CharField()), required=False
    )


def require_fields(attrs: dict[str, Any], messages_by_field_name: dict[str, str]) -> None:
    """Reject each of the named fields that `attrs` lacks, with its message."""
    errors = {name: text for name, text in messages_by_field_name.items() if name not in attrs}
    if errors:
        raise serializers.ValidationError(errors)


def parse_input(serializer_class: type[CamelCaseSerializer], data: Any) -> dict[str, Any]:
    """Validate a request body or query string, and return it with snake_case keys."""
    if data is None:
        raise serializers.ValidationError({"non_field_errors": EMPTY_MESSAGE})
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
