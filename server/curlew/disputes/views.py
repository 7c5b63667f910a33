from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.core.parsers import DepthLimitedJsonParser
from curlew.core.serializers import parse_input
from curlew.disputes.chargebacks import process_chargeback_event
from curlew.disputes.selectors import get_dispute, list_case_disputes
from curlew.disputes.serializers import (
    CreateDisputeSerializer,
    DisputeDetailSerializer,
    DisputeSerializer,
    ListDisputesSerializer,
    ProcessChargebackEventSerializer,
)
from curlew.disputes.services import open_dispute
from curlew.gateways.issuer_webhooks import IssuerWebhookView
from curlew.support.attachments import build_attachments
from curlew.users.authentication import AuthenticatedRequest


class TransactionDisputeView(APIView):
    parser_classes = [DepthLimitedJsonParser, MultiPartParser]

    @extend_schema(
        operation_id="createDispute",
        request=CreateDisputeSerializer,
        responses={201: DisputeDetailSerializer},
    )
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        body = parse_input(CreateDisputeSerializer, request.data)
        body["attachments"] = build_attachments(body.get("attachments", []))
        dispute = open_dispute(user=request.user, transaction_id=id, **body)
        return Response(DisputeDetailSerializer(dispute).data, status=HTTPStatus.CREATED)


class DisputesView(APIView):
    @extend_schema(
        operation_id="listDisputes",
        parameters=[ListDisputesSerializer],
        responses=DisputeSerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        query = parse_input(ListDisputesSerializer, request.query_params)
        disputes = list_case_disputes(user=request.user, **query)
        return Response(DisputeSerializer(disputes, many=True).data)


class DisputeView(APIView):
    @extend_schema(operation_id="getDispute", responses=DisputeDetailSerializer)
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        return Response(DisputeDetailSerializer(get_dispute(user=request.user, dispute_id=id)).data)


class DisputeWebhookView(IssuerWebhookView):
    @extend_schema(exclude=True)
    def post(self, request: Request) -> Response:
        process_chargeback_event(**parse_input(ProcessChargebackEventSerializer, request.data))
        return Response(status=HTTPStatus.NO_CONTENT)
