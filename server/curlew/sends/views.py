from http import HTTPStatus
from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.core.serializers import parse_input
from curlew.gateways.bank_payouts import BankDetails
from curlew.idempotency.money_actions import (
    IDEMPOTENCY_KEY_PARAMETER,
    MoneyAction,
    MoneyActionView,
    find_stored_response,
    respond_idempotently,
)
from curlew.sends.limits import get_send_limits
from curlew.sends.models import PayeeKind
from curlew.sends.payees import (
    add_app_payee,
    add_bank_payee,
    look_up_recipient,
    remove_payee,
    set_own_account,
)
from curlew.sends.selectors import (
    find_own_account,
    get_payee,
    list_recent_payees,
    list_saved_payees,
)
from curlew.sends.serializers import (
    CreatePayeeSerializer,
    CreateSendSerializer,
    LookUpRecipientSerializer,
    OwnAccountSerializer,
    PayeeSerializer,
    PaymentSerializer,
    SendLimitsSerializer,
    SetOwnAccountSerializer,
)
from curlew.sends.services import PaymentOrder, send_money
from curlew.sends.withdrawal_quotes import quote_withdrawal
from curlew.sends.withdrawal_serializers import (
    CreateWithdrawalQuoteSerializer,
    CreateWithdrawalSerializer,
    WithdrawalQuoteSerializer,
    WithdrawalSerializer,
)
from curlew.sends.withdrawals import withdraw_money
from curlew.users.authentication import AuthenticatedRequest


class RecipientLookupsView(APIView):
    skips_replay_middleware = True

    @extend_schema(
        operation_id="lookUpRecipient", request=LookUpRecipientSerializer, responses=PayeeSerializer
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Pass the response's `id` as a send's `payeeId`, to pay the account that was reviewed."""
        body = parse_input(LookUpRecipientSerializer, request.data)
        return Response(PayeeSerializer(look_up_recipient(user=request.user, **body)).data)


class PayeesView(APIView):
    @extend_schema(operation_id="listPayees", responses=PayeeSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(PayeeSerializer(list_saved_payees(user=request.user), many=True).data)

    @extend_schema(
        operation_id="createPayee", request=CreatePayeeSerializer, responses={201: PayeeSerializer}
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        body = parse_input(CreatePayeeSerializer, request.data)
        if body["kind"] == PayeeKind.BANK:
            bank_details = BankDetails(body["name"], body["bsb"], body["account_number"])
            payee = add_bank_payee(
                user=request.user,
                bank_details=bank_details,
                allows_rename=body.get("allows_rename", False),
            )
        else:
            payee = add_app_payee(user=request.user, mobile=body["mobile"])
        return Response(PayeeSerializer(payee).data, status=HTTPStatus.CREATED)


class RecentPayeesView(APIView):
    @extend_schema(operation_id="listRecentPayees", responses=PayeeSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(PayeeSerializer(list_recent_payees(user=request.user), many=True).data)


class OwnAccountView(APIView):
    @extend_schema(operation_id="getOwnAccount", responses=OwnAccountSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(OwnAccountSerializer({"payee": find_own_account(user=request.user)}).data)

    @extend_schema(
        operation_id="setOwnAccount",
        request=SetOwnAccountSerializer,
        responses=OwnAccountSerializer,
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        body = parse_input(SetOwnAccountSerializer, request.data)
        payee = set_own_account(user=request.user, **body)
        return Response(OwnAccountSerializer({"payee": payee}).data)


class PayeeView(APIView):
    @extend_schema(operation_id="deletePayee", responses={204: None})
    def delete(self, request: AuthenticatedRequest, id: UUID) -> Response:
        remove_payee(user=request.user, payee_id=id)
        return Response(status=HTTPStatus.NO_CONTENT)


class SendLimitsView(APIView):
    @extend_schema(operation_id="getSendLimits", responses=SendLimitsSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(SendLimitsSerializer(get_send_limits(user=request.user)).data)


class SendsView(MoneyActionView):
    @extend_schema(
        operation_id="createSend",
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=CreateSendSerializer,
        responses={201: PaymentSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        body = parse_input(CreateSendSerializer, request.data)
        if stored_response := find_stored_response(request, body):
            return stored_response

        # The look-up commits first, so that it counts even if the send is then rejected.
        if "mobile" in body:
            payee = look_up_recipient(user=request.user, mobile=body["mobile"])
        else:
            payee = get_payee(user=request.user, payee_id=body["payee_id"])

        def perform_send(action: MoneyAction) -> dict[str, Any]:
            order = PaymentOrder(
                amount=body["amount"],
                currency=body["currency"],
                reference=body.get("reference", ""),
                is_stepped_up=action.is_stepped_up,
                quote_id=body.get("quote_id"),
            )
            return PaymentSerializer(send_money(payee=payee, order=order)).data

        return respond_idempotently(request, body, perform_send)


class WithdrawalQuotesView(APIView):
    skips_replay_middleware = True

    @extend_schema(
        operation_id="createWithdrawalQuote",
        request=CreateWithdrawalQuoteSerializer,
        responses={201: WithdrawalQuoteSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        body = parse_input(CreateWithdrawalQuoteSerializer, request.data)
        quote = quote_withdrawal(user=request.user, **body)
        return Response(WithdrawalQuoteSerializer(quote).data, status=HTTPStatus.CREATED)


class WithdrawalsView(MoneyActionView):
    @extend_schema(
        operation_id="createWithdrawal",
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=CreateWithdrawalSerializer,
        responses={201: WithdrawalSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        body = parse_input(CreateWithdrawalSerializer, request.data)

        def perform_withdrawal(action: MoneyAction) -> dict[str, Any]:
            withdrawal = withdraw_money(
                user=request.user,
                payee_id=body["payee_id"],
                amount=body["amount"],
                quote_ids=body["quote_ids"],
                is_stepped_up=action.is_stepped_up,
            )
            return WithdrawalSerializer(withdrawal).data

        return respond_idempotently(request, body, perform_withdrawal)
