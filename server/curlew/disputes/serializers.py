from typing import Any

from rest_framework import serializers

from curlew.core.errors import InvalidFieldError
from curlew.core.serializers import CamelCaseSerializer
from curlew.disputes.models import MAX_NOTE_LENGTH, DisputeReason, DisputeState


class CreateDisputeSerializer(CamelCaseSerializer):
    """`note` is required if `reason` is `other`."""

    reason = serializers.ChoiceField(
        DisputeReason.choices, error_messages={"invalid_choice": "Choose what went wrong."}
    )
    note = serializers.CharField(max_length=MAX_NOTE_LENGTH, required=False, allow_blank=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["reason"] == DisputeReason.OTHER and not attrs.get("note"):
            raise InvalidFieldError("note", "Tell us what happened.")
        return attrs


class DisputeSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    reason = serializers.ChoiceField(DisputeReason.choices)
    note = serializers.CharField()
    state = serializers.ChoiceField(DisputeState.choices)
    resolution_note = serializers.CharField()
    created_at = serializers.DateTimeField()
    resolved_at = serializers.DateTimeField(allow_null=True)
