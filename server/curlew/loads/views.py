from http import HTTPStatus
from uuid import UUID

from django.views.decorators.debug import sensitive_variables
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.core.serializers import parse_input
from curlew.gateways.funding_processor import CardCredentials
from curlew.gateways.webhooks import SignedWebhookView
from curlew.idempotency.money_actions import (
    IDEMPOTENCY_KEY_PARAMETER,
    MoneyAction,
    MoneyActionView,
    run_idempotent_action,
)
from curlew.idempotency.responses import build_stored_response
from curlew.loads.funding_cards import add_funding_card, remove_funding_card
from curlew.loads.limits import get_load_limits
from curlew.loads.models import Load
from curlew.loads.processor_events import process_processor_event
from curlew.loads.selectors import get_load, list_funding_cards
from curlew.loads.serializers import (
    AddFundingCardSerializer,
    CreateLoadSerializer,
    FundingCardSerializer,
    LoadLimitsSerializer,
    LoadSerializer,
    LoadStatusSerializer,
    ProcessProcessorEventSerializer,
)
from curlew.loads.services import cancel_load, charge_load, create_pending_load, refresh_load
from curlew.users.authentication import AuthenticatedRequest


class FundingCardsView(APIView):
    @extend_schema(operation_id="listFundingCards", responses=FundingCardSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        funding_cards = list_funding_cards(user=request.user)
        return Response(FundingCardSerializer(funding_cards, many=True).data)

    @extend_schema(
        operation_id="addFundingCard",
        request=AddFundingCardSerializer,
        responses={201: FundingCardSerializer},
    )
    @sensitive_variables()
    def post(self, request: AuthenticatedRequest) -> Response:
        credentials = CardCredentials(**parse_input(AddFundingCardSerializer, request.data))
        funding_card = add_funding_card(user=request.user, credentials=credentials)
        return Response(FundingCardSerializer(funding_card).data, status=HTTPStatus.CREATED)


class FundingCardView(APIView):
    @extend_schema(operation_id="removeFundingCard", responses={204: None})
    def delete(self, request: AuthenticatedRequest, id: UUID) -> Response:
        remove_funding_card(user=request.user, funding_card_id=id)
        return Response(status=HTTPStatus.NO_CONTENT)


class LoadLimitsView(APIView):
    @extend_schema(operation_id="getLoadLimits", responses=LoadLimitsSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(LoadLimitsSerializer(get_load_limits(user=request.user)).data)


class LoadsView(MoneyActionView):
    @extend_schema(
        operation_id="createLoad",
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=CreateLoadSerializer,
        responses={201: LoadSerializer, 202: LoadStatusSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Rejected with `action_in_progress` for as long as the charge's outcome is unknown.

        202 means that the bank requires 3-D Secure. Its outcome replaces the key's stored response.
        """
        body = parse_input(CreateLoadSerializer, request.data)

        def record_load(action: MoneyAction) -> None:
            create_pending_load(user=request.user, idempotency_record=action.record, **body)

        record, is_first_request = run_idempotent_action(request, body, record_load)
        if is_first_request:
            charge_load(load=Load.objects.get(idempotency_record=record))
            record.refresh_from_db()
        return build_stored_response(record)


class LoadView(APIView):
    @extend_schema(operation_id="getLoad", responses=LoadStatusSerializer)
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Asks the processor for the outcome of a challenged load, unless it is already known."""
        load = get_load(user=request.user, load_id=id)
        refresh_load(load=load)
        return Response(LoadStatusSerializer(load).data)


class CancelLoadView(APIView):
    # A replay could report a load as declined after its late charge.
    skips_replay_middleware = True

    @extend_schema(operation_id="cancelLoad", request=None, responses=LoadStatusSerializer)
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Abandons an open challenge. The load is `settled` if the bank has already approved it."""
        load = get_load(user=request.user, load_id=id)
        cancel_load(load=load)
        return Response(LoadStatusSerializer(load).data)


class ProcessorWebhookView(SignedWebhookView):
    secret_setting_name = "FUNDING_PROCESSOR_WEBHOOK_SECRET"

    @extend_schema(exclude=True)
    def post(self, request: Request) -> Response:
        process_processor_event(**parse_input(ProcessProcessorEventSerializer, request.data))
        return Response(status=HTTPStatus.NO_CONTENT)
