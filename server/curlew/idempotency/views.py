import re

from drf_spectacular.utils import extend_schema
from rest_framework.generics import get_object_or_404
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.core.errors import NotFoundError
from curlew.idempotency.cancellations import cancel_key
from curlew.idempotency.models import IdempotencyRecord
from curlew.idempotency.responses import KEY_PATTERN
from curlew.idempotency.serializers import MoneyActionOutcomeSerializer
from curlew.users.authentication import AuthenticatedRequest


def _require_valid_key(key: str) -> None:
    if not re.fullmatch(KEY_PATTERN, key):
        raise NotFoundError


class MoneyActionOutcomeView(APIView):
    @extend_schema(operation_id="getMoneyActionOutcome", responses=MoneyActionOutcomeSerializer)
    def get(self, request: AuthenticatedRequest, key: str) -> Response:
        _require_valid_key(key)
        record = get_object_or_404(IdempotencyRecord, user=request.user, key=key)
        return Response(MoneyActionOutcomeSerializer(record).data)


class CancelIdempotencyKeyView(APIView):
    skips_replay_middleware = True

    @extend_schema(
        operation_id="cancelIdempotencyKey", request=None, responses=MoneyActionOutcomeSerializer
    )
    def post(self, request: AuthenticatedRequest, key: str) -> Response:
        """Cancels `key` if no action has used it, and returns its outcome either way.

        A cancelled key's outcome, and its response to any later request, is 422
        `idempotency_key_cancelled`.
        """
        _require_valid_key(key)
        record = cancel_key(user_id=request.user.id, key=key)
        return Response(MoneyActionOutcomeSerializer(record).data)
