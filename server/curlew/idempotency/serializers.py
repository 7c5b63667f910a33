from curlew.core.serializers import OutputSerializer
from curlew.idempotency.models import IdempotencyRecord


class MoneyActionOutcomeSerializer(OutputSerializer):
    """The stored response. `statusCode` and `body` are null while the action is in progress."""

    class Meta:
        model = IdempotencyRecord
        fields = ["key", "status_code", "body"]
