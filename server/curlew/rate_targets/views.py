from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.core.serializers import parse_input
from curlew.idempotency.money_actions import (
    IDEMPOTENCY_KEY_PARAMETER,
    MoneyAction,
    MoneyActionView,
    respond_idempotently,
)
from curlew.rate_targets.selectors import list_active_targets, list_recently_ended_targets
from curlew.rate_targets.serializers import (
    CreateRateTargetSerializer,
    RateTargetListSerializer,
    RateTargetSerializer,
)
from curlew.rate_targets.services import (
    MAX_ACTIVE_TARGET_COUNT,
    MAX_PERCENT_ABOVE_RATE,
    cancel_rate_target,
    create_rate_target,
)
from curlew.users.authentication import AuthenticatedRequest


class RateTargetsView(MoneyActionView):
    @extend_schema(operation_id="listRateTargets", responses=RateTargetListSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        target_list = {
            "active": list_active_targets(user=request.user),
            "recently_ended": list_recently_ended_targets(user=request.user),
            "max_active_count": MAX_ACTIVE_TARGET_COUNT,
            "max_percent_above_rate": MAX_PERCENT_ABOVE_RATE,
        }
        return Response(RateTargetListSerializer(target_list).data)

    @extend_schema(
        operation_id="createRateTarget",
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=CreateRateTargetSerializer,
        responses={201: RateTargetSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        body = parse_input(CreateRateTargetSerializer, request.data)

        def perform_creation(action: MoneyAction) -> dict[str, Any]:
            return RateTargetSerializer(create_rate_target(user=request.user, **body)).data

        return respond_idempotently(request, body, perform_creation)


class CancelRateTargetView(APIView):
    @extend_schema(operation_id="cancelRateTarget", request=None, responses=RateTargetSerializer)
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        target = cancel_rate_target(user=request.user, target_id=id)
        return Response(RateTargetSerializer(target).data)
