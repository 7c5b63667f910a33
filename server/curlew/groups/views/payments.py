from http import HTTPStatus
from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.core.pagination import PageQuerySerializer, paginate_queryset
from curlew.core.serializers import parse_input
from curlew.groups.access import get_membership
from curlew.groups.payments import record_payment, reject_payment, send_payment
from curlew.groups.selectors import list_payments
from curlew.groups.serializers.groups import GroupSerializer
from curlew.groups.serializers.payments import (
    GroupPaymentPageSerializer,
    GroupPaymentSerializer,
    RecordGroupPaymentSerializer,
    SendGroupPaymentSerializer,
)
from curlew.groups.views.groups import respond_with_group
from curlew.idempotency.money_actions import (
    IDEMPOTENCY_KEY_PARAMETER,
    MoneyAction,
    MoneyActionView,
    respond_idempotently,
)
from curlew.sends.serializers import PaymentSerializer
from curlew.users.authentication import AuthenticatedRequest


class GroupPaymentsView(APIView):
    @extend_schema(
        operation_id="listGroupPayments",
        parameters=[PageQuerySerializer],
        responses=GroupPaymentPageSerializer,
    )
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        viewer = get_membership(user=request.user, group_id=id)
        page = paginate_queryset(request, list_payments(viewer.group))
        return Response(GroupPaymentPageSerializer(page, context={"membership": viewer}).data)

    @extend_schema(
        operation_id="recordGroupPayment",
        request=RecordGroupPaymentSerializer,
        responses={201: GroupPaymentSerializer},
    )
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Records a payment that was made outside Curlew. No money moves."""
        body = parse_input(RecordGroupPaymentSerializer, request.data)
        payment = record_payment(user=request.user, group_id=id, **body)
        serializer = GroupPaymentSerializer(payment, context={"membership": payment.author})
        return Response(serializer.data, status=HTTPStatus.CREATED)


class GroupSendsView(MoneyActionView):
    @extend_schema(
        operation_id="sendGroupPayment",
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=SendGroupPaymentSerializer,
        responses={201: PaymentSerializer},
    )
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        body = parse_input(SendGroupPaymentSerializer, request.data)

        def perform_payment(action: MoneyAction) -> dict[str, Any]:
            payment = send_payment(
                user=request.user,
                group_id=id,
                to_member_id=body["to_member_id"],
                amount_aud=body["amount_aud"],
                quote_id=body.get("quote_id"),
                is_stepped_up=action.is_stepped_up,
            )
            return PaymentSerializer(payment).data

        return respond_idempotently(request, body, perform_payment)


class RejectPaymentView(APIView):
    @extend_schema(operation_id="rejectGroupPayment", request=None, responses=GroupSerializer)
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        return respond_with_group(reject_payment(user=request.user, payment_id=id))
