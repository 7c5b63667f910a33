from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.account_closure.outcomes import resolve_closure_outcome
from curlew.account_closure.selectors import preview_closure
from curlew.account_closure.serializers import (
    AccountClosureSerializer,
    CloseAccountSerializer,
    ClosurePreviewSerializer,
    GetClosureOutcomeSerializer,
)
from curlew.account_closure.services import close_account
from curlew.core.rate_limits import IpAddressThrottle
from curlew.core.serializers import parse_input
from curlew.core.views import PublicView
from curlew.gateways.bank_payouts import BankDetails
from curlew.idempotency.money_actions import (
    IDEMPOTENCY_KEY_PARAMETER,
    MoneyAction,
    MoneyActionView,
    respond_idempotently,
)
from curlew.users.authentication import AuthenticatedRequest


class ClosurePreviewView(APIView):
    @extend_schema(operation_id="previewAccountClosure", responses=ClosurePreviewSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(ClosurePreviewSerializer(preview_closure(user=request.user)).data)


class AccountClosureView(MoneyActionView):
    @extend_schema(
        operation_id="closeAccount",
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=CloseAccountSerializer,
        responses={201: AccountClosureSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Closing ends every login, so after a lost response call `getClosureOutcome`."""
        body = parse_input(CloseAccountSerializer, request.data)
        bank_details = BankDetails(**body["bank_details"]) if "bank_details" in body else None

        def perform_closure(action: MoneyAction) -> dict[str, Any]:
            closure = close_account(
                login=request.auth, bank_details=bank_details, is_stepped_up=action.is_stepped_up
            )
            return AccountClosureSerializer(closure).data

        return respond_idempotently(request, body, perform_closure)


class ClosureOutcomeView(PublicView):
    throttle_classes = [IpAddressThrottle]
    skips_replay_middleware = True

    @extend_schema(
        operation_id="getClosureOutcome",
        request=GetClosureOutcomeSerializer,
        responses=AccountClosureSerializer,
    )
    def post(self, request: Request) -> Response:
        """Takes the `outcomeToken` of `previewAccountClosure`. An open account gets 404.

        Pass the closure request's `idempotencyKey` to cancel it first, which makes a 404 final.
        """
        body = parse_input(GetClosureOutcomeSerializer, request.data)
        return Response(AccountClosureSerializer(resolve_closure_outcome(**body)).data)
