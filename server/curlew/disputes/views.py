from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.core.serializers import parse_input
from curlew.disputes.serializers import CreateDisputeSerializer, DisputeSerializer
from curlew.disputes.services import open_dispute
from curlew.users.authentication import AuthenticatedRequest


class TransactionDisputeView(APIView):
    @extend_schema(
        operation_id="createDispute",
        request=CreateDisputeSerializer,
        responses={201: DisputeSerializer},
    )
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        body = parse_input(CreateDisputeSerializer, request.data)
        dispute = open_dispute(user=request.user, transaction_id=id, **body)
        return Response(DisputeSerializer(dispute).data, status=HTTPStatus.CREATED)
