from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from curlew.core.serializers import OutputSerializer
from curlew.idempotency.models import IdempotencyRecord


class MoneyActionOutcomeSerializer(OutputSerializer):
    """The stored response. `statusCode` and `body` are null while the action is in progress."""

    body = serializers.SerializerMethodField()

    class Meta:
        model = IdempotencyRecord
        fields = ["key", "status_code", "body"]

    @extend_schema_field(serializers.JSONField(allow_null=True))
    def get_body(self, record: IdempotencyRecord) -> Any:
        # Another write's response can contain a secret, so only a repeat of its request gets it.
        return record.body if record.is_money_action else None
