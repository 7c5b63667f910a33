from http import HTTPStatus
from uuid import UUID

from django.views.decorators.debug import sensitive_variables
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.core.serializers import parse_input
from curlew.gateways.issuer_webhooks import IssuerWebhookView
from curlew.payment_approvals.models import Decision
from curlew.payment_approvals.selectors import get_approval, list_open_approvals
from curlew.payment_approvals.serializers import (
    ApprovePaymentSerializer,
    PaymentApprovalSerializer,
    RecordPaymentChallengeSerializer,
)
from curlew.payment_approvals.services import approve_payment, decide_approval, record_challenge
from curlew.users.authentication import AuthenticatedRequest


class PaymentApprovalsView(APIView):
    @extend_schema(
        operation_id="listPaymentApprovals", responses=PaymentApprovalSerializer(many=True)
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """Lists the pending approvals, the first to expire first."""
        approvals = list_open_approvals(user=request.user)
        return Response(PaymentApprovalSerializer(approvals, many=True).data)


class PaymentApprovalView(APIView):
    @extend_schema(operation_id="getPaymentApproval", responses=PaymentApprovalSerializer)
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        approval = get_approval(user=request.user, approval_id=id)
        return Response(PaymentApprovalSerializer(approval).data)


class ApprovePaymentView(APIView):
    @extend_schema(
        operation_id="approvePayment",
        request=ApprovePaymentSerializer,
        responses=PaymentApprovalSerializer,
    )
    @sensitive_variables()
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        approval = get_approval(user=request.user, approval_id=id)
        body = parse_input(ApprovePaymentSerializer, request.data)
        approve_payment(login=request.auth, approval=approval, **body)
        return Response(PaymentApprovalSerializer(approval).data)


class RejectPaymentView(APIView):
    @extend_schema(operation_id="rejectPayment", request=None, responses=PaymentApprovalSerializer)
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        approval = get_approval(user=request.user, approval_id=id)
        decide_approval(approval=approval, decision=Decision.REJECTED)
        return Response(PaymentApprovalSerializer(approval).data)


class PaymentChallengeWebhookView(IssuerWebhookView):
    @extend_schema(exclude=True)
    def post(self, request: Request) -> Response:
        record_challenge(**parse_input(RecordPaymentChallengeSerializer, request.data))
        return Response(status=HTTPStatus.NO_CONTENT)
