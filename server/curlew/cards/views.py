from http import HTTPStatus
from uuid import UUID

from django.views.decorators.debug import sensitive_variables
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.cards.deliveries import record_delivery_status
from curlew.cards.orders import get_order_options, order_physical_card
from curlew.cards.pins import activate_card, change_pin
from curlew.cards.reveal import reveal_card
from curlew.cards.selectors import get_card, list_uncancelled_cards
from curlew.cards.serializers import (
    ActivateCardSerializer,
    CancelCardSerializer,
    CardSerializer,
    CardSummarySerializer,
    ChangePinSerializer,
    OrderOptionsSerializer,
    OrderPhysicalCardSerializer,
    RecordCardDeliverySerializer,
    RevealCardSerializer,
    RevealedCardSerializer,
    UpdateCardControlsSerializer,
)
from curlew.cards.services import (
    allow_dcc_once,
    cancel_card,
    freeze_card,
    unfreeze_card,
    update_card_controls,
)
from curlew.core.serializers import parse_input
from curlew.gateways.issuer_webhooks import IssuerWebhookView
from curlew.users.authentication import AuthenticatedRequest


class CardsView(APIView):
    @extend_schema(operation_id="listCards", responses=CardSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        """Lists the cards that are not cancelled: at most one of each type, virtual first."""
        return Response(CardSerializer(list_uncancelled_cards(user=request.user), many=True).data)


class CardView(APIView):
    @extend_schema(operation_id="getCard", responses=CardSummarySerializer)
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        return Response(CardSummarySerializer(get_card(user=request.user, card_id=id)).data)


class FreezeCardView(APIView):
    skips_replay_middleware = True

    @extend_schema(operation_id="freezeCard", request=None, responses=CardSerializer)
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        card = get_card(user=request.user, card_id=id)
        freeze_card(card=card)
        return Response(CardSerializer(card).data)


# Unlike a freeze, a repeated key is replayed, so that it cannot undo a later freeze.
class UnfreezeCardView(APIView):
    @extend_schema(operation_id="unfreezeCard", request=None, responses=CardSerializer)
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        card = get_card(user=request.user, card_id=id)
        unfreeze_card(login=request.auth, card=card)
        return Response(CardSerializer(card).data)


class CardControlsView(APIView):
    @extend_schema(
        operation_id="updateCardControls",
        request=UpdateCardControlsSerializer,
        responses=CardSerializer,
    )
    def patch(self, request: AuthenticatedRequest, id: UUID) -> Response:
        card = get_card(user=request.user, card_id=id)
        controls = parse_input(UpdateCardControlsSerializer, request.data)
        update_card_controls(card=card, controls=controls)
        return Response(CardSerializer(card).data)


class AllowDccOnceView(APIView):
    skips_replay_middleware = True

    @extend_schema(operation_id="allowDccOnce", request=None, responses=CardSerializer)
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        card = get_card(user=request.user, card_id=id)
        allow_dcc_once(card=card)
        return Response(CardSerializer(card).data)


class RevealCardView(APIView):
    # A card's number and CVV are never stored.
    skips_replay_middleware = True

    @extend_schema(
        operation_id="revealCard", request=RevealCardSerializer, responses=RevealedCardSerializer
    )
    @sensitive_variables()
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        card = get_card(user=request.user, card_id=id)
        body = parse_input(RevealCardSerializer, request.data)
        revealed_card = reveal_card(login=request.auth, card=card, **body)
        return Response(RevealedCardSerializer(revealed_card).data)


class CancelCardView(APIView):
    @extend_schema(
        operation_id="cancelCard", request=CancelCardSerializer, responses=CardSerializer(many=True)
    )
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Cancels the card, replaces it if it is virtual, and returns what `listCards` returns."""
        card = get_card(user=request.user, card_id=id)
        body = parse_input(CancelCardSerializer, request.data)
        cancel_card(login=request.auth, card=card, **body)
        return Response(CardSerializer(list_uncancelled_cards(user=request.user), many=True).data)


class OrderOptionsView(APIView):
    @extend_schema(operation_id="getCardOrderOptions", responses=OrderOptionsSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        """Describes a physical card order that is placed now."""
        return Response(OrderOptionsSerializer(get_order_options(user=request.user)).data)


class PhysicalCardView(APIView):
    @extend_schema(
        operation_id="orderPhysicalCard",
        request=OrderPhysicalCardSerializer,
        responses={201: CardSerializer},
    )
    @sensitive_variables()
    def post(self, request: AuthenticatedRequest) -> Response:
        """Until the card ships, a repeated order to the same address returns the same card."""
        body = parse_input(OrderPhysicalCardSerializer, request.data)
        card = order_physical_card(login=request.auth, **body)
        return Response(CardSerializer(card).data, status=HTTPStatus.CREATED)


class ActivateCardView(APIView):
    @extend_schema(
        operation_id="activateCard", request=ActivateCardSerializer, responses=CardSerializer
    )
    @sensitive_variables()
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        card = get_card(user=request.user, card_id=id)
        body = parse_input(ActivateCardSerializer, request.data)
        activate_card(login=request.auth, card=card, **body)
        return Response(CardSerializer(card).data)


class CardPinView(APIView):
    @extend_schema(operation_id="changeCardPin", request=ChangePinSerializer, responses={204: None})
    @sensitive_variables()
    def put(self, request: AuthenticatedRequest, id: UUID) -> Response:
        card = get_card(user=request.user, card_id=id)
        change_pin(login=request.auth, card=card, **parse_input(ChangePinSerializer, request.data))
        return Response(status=HTTPStatus.NO_CONTENT)


class CardDeliveryWebhookView(IssuerWebhookView):
    @extend_schema(exclude=True)
    def post(self, request: Request) -> Response:
        record_delivery_status(**parse_input(RecordCardDeliverySerializer, request.data))
        return Response(status=HTTPStatus.NO_CONTENT)
