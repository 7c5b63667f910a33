import re

from drf_spectacular.utils import extend_schema
from rest_framework.generics import get_object_or_404
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.core.errors import NotFoundError
from curlew.idempotency.models import IdempotencyRecord
from curlew.idempotency.money_actions import KEY_PATTERN
from curlew.idempotency.serializers import MoneyActionOutcomeSerializer
from curlew.users.authentication import AuthenticatedRequest


class MoneyActionOutcomeView(APIView):
    @extend_schema(operation_id="getMoneyActionOutcome", responses=MoneyActionOutcomeSerializer)
    def get(self, request: AuthenticatedRequest, key: str) -> Response:
        if not re.fullmatch(KEY_PATTERN, key):
            raise NotFoundError
        record = get_object_or_404(IdempotencyRecord, user=request.user, key=key)
        return Response(MoneyActionOutcomeSerializer(record).data)
