from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.core.serializers import parse_input
from curlew.gateways.issuer_webhooks import IssuerWebhookView
from curlew.purchases.errors import UnknownCardError
from curlew.purchases.events import CardEvent
from curlew.purchases.models import HOLD_REQUEST_TYPES
from curlew.purchases.selectors import list_open_holds
from curlew.purchases.serializers import (
    HoldSerializer,
    ListHoldsSerializer,
    ProcessCardEventSerializer,
)
from curlew.purchases.services import process_card_event
from curlew.users.authentication import AuthenticatedRequest


class CardEventWebhookView(IssuerWebhookView):
    @extend_schema(exclude=True)
    def post(self, request: Request) -> Response:
        event = CardEvent(**parse_input(ProcessCardEventSerializer, request.data))
        try:
            decline_reason = process_card_event(event=event).decline_reason
        except UnknownCardError as error:
            # A hold request needs a decision. For any other event, 404 makes the issuer retry.
            if event.type not in HOLD_REQUEST_TYPES:
                raise
            decline_reason = error.code
        return Response({"approved": not decline_reason, "declineReason": decline_reason or None})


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
