from http import HTTPStatus
from typing import Any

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
from curlew.swaps.serializers import (
    CreateQuoteSerializer,
    CreateSwapSerializer,
    QuoteSerializer,
    SwapSerializer,
)
from curlew.swaps.services import create_quote, execute_quote
from curlew.users.authentication import AuthenticatedRequest


class QuotesView(APIView):
    skips_replay_middleware = True

    @extend_schema(
        operation_id="createQuote", request=CreateQuoteSerializer, responses={201: QuoteSerializer}
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        quote = create_quote(user=request.user, **parse_input(CreateQuoteSerializer, request.data))
        return Response(QuoteSerializer(quote).data, status=HTTPStatus.CREATED)


class SwapsView(MoneyActionView):
    @extend_schema(
        operation_id="createSwap",
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=CreateSwapSerializer,
        responses={201: SwapSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        body = parse_input(CreateSwapSerializer, request.data)

        def perform_swap(action: MoneyAction) -> dict[str, Any]:
            return SwapSerializer(execute_quote(user=request.user, **body)).data

        return respond_idempotently(request, body, perform_swap)
