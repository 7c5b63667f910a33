from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import serialize_amount
from curlew.core.serializers import parse_input
from curlew.gateways.issuer_webhooks import IssuerWebhookView
from curlew.purchases.errors import UnknownCardError
from curlew.purchases.events import REQUEST_TYPES
from curlew.purchases.models import IssuerEvent
from curlew.purchases.processing import process_card_event
from curlew.purchases.selectors import list_open_holds
from curlew.purchases.serializers import (
    HoldSerializer,
    ListHoldsSerializer,
    ProcessCardEventSerializer,
)
from curlew.users.authentication import AuthenticatedRequest


def _serialize_outcome(event: IssuerEvent) -> dict[str, Any]:
    body = {"approved": event.is_approved, "declineReason": event.decline_reason or None}
    if event.is_partial_approval:
        body["approvedAmount"] = serialize_amount(event.local_amount, event.local_currency)
        body["approvedBillingAmount"] = serialize_amount(event.billing_amount, HOME_CURRENCY)
    if event.available_amount is not None:
        body["availableAmount"] = serialize_amount(event.available_amount, event.wallet_currency)
        body["availableCurrency"] = event.wallet_currency
    return body


class CardEventWebhookView(IssuerWebhookView):
    @extend_schema(exclude=True)
    def post(self, request: Request) -> Response:
        body = parse_input(ProcessCardEventSerializer, request.data)
        try:
            return Response(_serialize_outcome(process_card_event(**body)))
        except UnknownCardError as error:
            # A request needs a decision. For any other event, 404 makes the issuer retry.
            if body["type"] not in REQUEST_TYPES:
                raise
            return Response({"approved": False, "declineReason": error.code})


class HoldsView(APIView):
    @extend_schema(
        operation_id="listHolds",
        parameters=[ListHoldsSerializer],
        responses=HoldSerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        query = parse_input(ListHoldsSerializer, request.query_params)
        holds = list_open_holds(user=request.user, **query)
        return Response(HoldSerializer(holds, many=True).data)
