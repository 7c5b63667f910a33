from http import HTTPStatus
from uuid import UUID

from django.views.decorators.debug import sensitive_variables
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.cards.models import TokenDecision
from curlew.cards.provisioning import fetch_apple_payload, fetch_google_payload, open_session
from curlew.cards.selectors import get_card, get_token, list_undeleted_tokens
from curlew.cards.token_reports import record_token_state
from curlew.cards.token_requests import deliver_token_code, record_token_request
from curlew.cards.token_serializers import (
    ApplePayloadSerializer,
    CardTokenSerializer,
    DeliverTokenCodeSerializer,
    FetchApplePayloadSerializer,
    FetchGooglePayloadSerializer,
    GooglePayloadSerializer,
    OpenProvisioningSessionSerializer,
    ProvisioningSessionSerializer,
    RecordTokenRequestSerializer,
    RecordTokenStateSerializer,
    ResumeCardTokenSerializer,
)
from curlew.cards.tokens import delete_token, resume_token, suspend_token
from curlew.core.serializers import parse_input
from curlew.gateways.issuer_webhooks import IssuerWebhookView
from curlew.users.authentication import AuthenticatedRequest


class ProvisioningSessionsView(APIView):
    # An unused session has no effect, so a retry opens another.
    skips_replay_middleware = True

    @extend_schema(
        operation_id="openProvisioningSession",
        request=OpenProvisioningSessionSerializer,
        responses={201: ProvisioningSessionSerializer},
    )
    @sensitive_variables()
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Lets this login fetch the card's payloads for a phone wallet, for 10 minutes."""
        card = get_card(user=request.user, card_id=id)
        body = parse_input(OpenProvisioningSessionSerializer, request.data)
        session = open_session(login=request.auth, card=card, **body)
        return Response(ProvisioningSessionSerializer(session).data, status=HTTPStatus.CREATED)


class ApplePayloadView(APIView):
    # A payload is never stored.
    skips_replay_middleware = True

    @extend_schema(
        operation_id="fetchApplePayload",
        request=FetchApplePayloadSerializer,
        responses=ApplePayloadSerializer,
    )
    @sensitive_variables()
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        body = parse_input(FetchApplePayloadSerializer, request.data)
        payload = fetch_apple_payload(login=request.auth, session_id=id, **body)
        return Response(ApplePayloadSerializer(payload).data)


class GooglePayloadView(APIView):
    # A payload is never stored.
    skips_replay_middleware = True

    @extend_schema(
        operation_id="fetchGooglePayload",
        request=FetchGooglePayloadSerializer,
        responses=GooglePayloadSerializer,
    )
    @sensitive_variables()
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        body = parse_input(FetchGooglePayloadSerializer, request.data)
        payload = fetch_google_payload(login=request.auth, session_id=id, **body)
        return Response(GooglePayloadSerializer(payload).data)


class CardTokensView(APIView):
    @extend_schema(operation_id="listCardTokens", responses=CardTokenSerializer(many=True))
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Lists the devices whose wallets have the card, newest first."""
        tokens = list_undeleted_tokens(card=get_card(user=request.user, card_id=id))
        return Response(CardTokenSerializer(tokens, many=True).data)


class CardTokenView(APIView):
    @extend_schema(operation_id="deleteCardToken", responses={204: None})
    def delete(self, request: AuthenticatedRequest, id: UUID) -> Response:
        delete_token(token=get_token(user=request.user, token_id=id))
        return Response(status=HTTPStatus.NO_CONTENT)


class SuspendCardTokenView(APIView):
    skips_replay_middleware = True

    @extend_schema(operation_id="suspendCardToken", request=None, responses=CardTokenSerializer)
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        token = get_token(user=request.user, token_id=id)
        suspend_token(token=token)
        return Response(CardTokenSerializer(token).data)


class ResumeCardTokenView(APIView):
    @extend_schema(
        operation_id="resumeCardToken",
        request=ResumeCardTokenSerializer,
        responses=CardTokenSerializer,
    )
    @sensitive_variables()
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        token = get_token(user=request.user, token_id=id)
        body = parse_input(ResumeCardTokenSerializer, request.data)
        resume_token(login=request.auth, token=token, **body)
        return Response(CardTokenSerializer(token).data)


class TokenStateWebhookView(IssuerWebhookView):
    @extend_schema(exclude=True)
    def post(self, request: Request) -> Response:
        record_token_state(**parse_input(RecordTokenStateSerializer, request.data))
        return Response(status=HTTPStatus.NO_CONTENT)


class TokenRequestWebhookView(IssuerWebhookView):
    @extend_schema(exclude=True)
    def post(self, request: Request) -> Response:
        body = parse_input(RecordTokenRequestSerializer, request.data)
        token_request = record_token_request(**body)
        decision = token_request.decision if token_request else TokenDecision.DECLINE
        return Response({"decision": decision})


class TokenCodeWebhookView(IssuerWebhookView):
    @extend_schema(exclude=True)
    @sensitive_variables()
    def post(self, request: Request) -> Response:
        deliver_token_code(**parse_input(DeliverTokenCodeSerializer, request.data))
        return Response(status=HTTPStatus.NO_CONTENT)
