from django.views.decorators.debug import sensitive_variables
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.core.serializers import parse_input
from curlew.loads.low_balance.selectors import get_rule_status
from curlew.loads.low_balance.serializers import (
    LowBalanceRuleSerializer,
    SetAutoTopUpSerializer,
    SetLowBalanceAlertSerializer,
)
from curlew.loads.low_balance.services import (
    delete_low_balance_rule,
    set_auto_top_up,
    set_low_balance_alert,
)
from curlew.users.authentication import AuthenticatedRequest


def _build_rule_response(request: AuthenticatedRequest) -> Response:
    return Response(LowBalanceRuleSerializer(get_rule_status(user=request.user)).data)


class LowBalanceRuleView(APIView):
    @extend_schema(operation_id="getLowBalanceRule", responses=LowBalanceRuleSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return _build_rule_response(request)

    @extend_schema(operation_id="deleteLowBalanceRule", responses={200: LowBalanceRuleSerializer})
    def delete(self, request: AuthenticatedRequest) -> Response:
        delete_low_balance_rule(user=request.user)
        return _build_rule_response(request)


class AutoTopUpView(APIView):
    @extend_schema(
        operation_id="setAutoTopUp",
        request=SetAutoTopUpSerializer,
        responses=LowBalanceRuleSerializer,
    )
    @sensitive_variables()
    def put(self, request: AuthenticatedRequest) -> Response:
        """Needs step-up proof, unless top-ups are running, the card stays and no amount rises."""
        set_auto_top_up(login=request.auth, **parse_input(SetAutoTopUpSerializer, request.data))
        return _build_rule_response(request)


class LowBalanceAlertView(APIView):
    @extend_schema(
        operation_id="setLowBalanceAlert",
        request=SetLowBalanceAlertSerializer,
        responses=LowBalanceRuleSerializer,
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        """Replaces any automatic top-up."""
        body = parse_input(SetLowBalanceAlertSerializer, request.data)
        set_low_balance_alert(user=request.user, **body)
        return _build_rule_response(request)
