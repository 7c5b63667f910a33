from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.core.pagination import paginate_queryset
from curlew.core.serializers import parse_input
from curlew.idempotency.money_actions import (
    IDEMPOTENCY_KEY_PARAMETER,
    MoneyAction,
    MoneyActionView,
    respond_idempotently,
)
from curlew.sends.serializers import PaymentSerializer
from curlew.splits.creation import create_split
from curlew.splits.models import (
    MAX_NAME_LENGTH,
    MAX_PARTICIPANT_COUNT,
    MAX_TITLE_LENGTH,
    MIN_PARTICIPANT_COUNT,
)
from curlew.splits.participants import add_participant, mark_share_paid, replace_participant
from curlew.splits.payments import mark_share_repaid, pay_share, repay_share
from curlew.splits.reminders import remind_participants
from curlew.splits.selectors import (
    get_split,
    get_split_summary,
    list_owned_splits,
    list_recent_participants,
    list_share_requests,
)
from curlew.splits.serializers import (
    AddParticipantSerializer,
    CreateSplitSerializer,
    ListShareRequestsSerializer,
    ListSplitsSerializer,
    PayShareSerializer,
    RecentParticipantSerializer,
    ReminderResultSerializer,
    RemindParticipantsSerializer,
    SharePaymentSerializer,
    ShareRequestPageSerializer,
    SplitLimitsSerializer,
    SplitPageSerializer,
    SplitPersonSerializer,
    SplitSerializer,
    SplitSummarySerializer,
)
from curlew.splits.services import cancel_share, cancel_split, decline_share
from curlew.users.authentication import AuthenticatedRequest
from curlew.users.models import User


def _serialize_split(viewer: User, split_id: UUID) -> dict[str, Any]:
    split = get_split(user=viewer, split_id=split_id)
    return SplitSerializer(split, context={"viewer": viewer}).data


class SplitsView(MoneyActionView):
    @extend_schema(
        operation_id="listSplits", parameters=[ListSplitsSerializer], responses=SplitPageSerializer
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """The splits that the user owns: what they are owed."""
        query = parse_input(ListSplitsSerializer, request.query_params)
        splits = list_owned_splits(user=request.user, state=query.get("state"))
        page = paginate_queryset(request, splits)
        return Response(SplitPageSerializer(page, context={"viewer": request.user}).data)

    @extend_schema(
        operation_id="createSplit",
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=CreateSplitSerializer,
        responses={201: SplitSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        body = parse_input(CreateSplitSerializer, request.data)

        def perform_creation(action: MoneyAction) -> dict[str, Any]:
            split = create_split(owner=request.user, **body)
            return _serialize_split(request.user, split.id)

        return respond_idempotently(request, body, perform_creation)


class SplitView(APIView):
    @extend_schema(operation_id="getSplit", responses=SplitSerializer)
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        return Response(_serialize_split(request.user, id))


class SplitSummaryView(APIView):
    @extend_schema(operation_id="getSplitSummary", responses=SplitSummarySerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(SplitSummarySerializer(get_split_summary(user=request.user)).data)


class SplitLimitsView(APIView):
    @extend_schema(operation_id="getSplitLimits", responses=SplitLimitsSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        limits = {
            "min_participant_count": MIN_PARTICIPANT_COUNT,
            "max_participant_count": MAX_PARTICIPANT_COUNT,
            "max_title_length": MAX_TITLE_LENGTH,
            "max_name_length": MAX_NAME_LENGTH,
        }
        return Response(SplitLimitsSerializer(limits).data)


class RecentParticipantsView(APIView):
    @extend_schema(
        operation_id="listRecentParticipants", responses=RecentParticipantSerializer(many=True)
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        participants = list_recent_participants(user=request.user)
        return Response(RecentParticipantSerializer(participants, many=True).data)


class RemindParticipantsView(APIView):
    @extend_schema(
        operation_id="remindParticipants",
        request=RemindParticipantsSerializer,
        responses=ReminderResultSerializer,
    )
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        body = parse_input(RemindParticipantsSerializer, request.data)
        share_ids = remind_participants(owner=request.user, split_id=id, **body)
        split = get_split(user=request.user, split_id=id)
        result = {"reminded_share_ids": share_ids, "split": split}
        return Response(ReminderResultSerializer(result, context={"viewer": request.user}).data)


class CancelSplitView(APIView):
    @extend_schema(operation_id="cancelSplit", request=None, responses=SplitSerializer)
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        cancel_split(owner=request.user, split_id=id)
        return Response(_serialize_split(request.user, id))


class ShareRequestsView(APIView):
    @extend_schema(
        operation_id="listShareRequests",
        parameters=[ListShareRequestsSerializer],
        responses=ShareRequestPageSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """The user's shares in other users' splits: what they owe."""
        query = parse_input(ListShareRequestsSerializer, request.query_params)
        shares = list_share_requests(user=request.user, state=query.get("state"))
        return Response(ShareRequestPageSerializer(paginate_queryset(request, shares)).data)


class PayShareView(MoneyActionView):
    @extend_schema(
        operation_id="payShare",
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=PayShareSerializer,
        responses={201: SharePaymentSerializer},
    )
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        body = parse_input(PayShareSerializer, request.data)

        def perform_payment(action: MoneyAction) -> dict[str, Any]:
            share_payment = pay_share(
                user=request.user,
                share_id=id,
                quote_id=body.get("quote_id"),
                is_stepped_up=action.is_stepped_up,
                expected_amount=body.get("expected_amount"),
            )
            return SharePaymentSerializer(share_payment).data

        return respond_idempotently(request, body, perform_payment)


class DeclineShareView(APIView):
    @extend_schema(operation_id="declineShare", request=None, responses=SplitSerializer)
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        share = decline_share(user=request.user, share_id=id)
        return Response(_serialize_split(request.user, share.split_id))


class CancelShareView(APIView):
    @extend_schema(operation_id="cancelShare", request=None, responses=SplitSerializer)
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        share = cancel_share(owner=request.user, share_id=id)
        return Response(_serialize_split(request.user, share.split_id))


class AddParticipantView(APIView):
    @extend_schema(
        operation_id="addParticipant", request=AddParticipantSerializer, responses=SplitSerializer
    )
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        body = parse_input(AddParticipantSerializer, request.data)
        add_participant(owner=request.user, split_id=id, **body)
        return Response(_serialize_split(request.user, id))


class ReplaceParticipantView(APIView):
    @extend_schema(
        operation_id="replaceParticipant", request=SplitPersonSerializer, responses=SplitSerializer
    )
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Cancels a requested or declined share, and requests its amount from another person."""
        body = parse_input(SplitPersonSerializer, request.data)
        share = replace_participant(owner=request.user, share_id=id, **body)
        return Response(_serialize_split(request.user, share.split_id))


class MarkSharePaidView(APIView):
    @extend_schema(operation_id="markSharePaid", request=None, responses=SplitSerializer)
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        share = mark_share_paid(owner=request.user, share_id=id)
        return Response(_serialize_split(request.user, share.split_id))


class RepayShareView(MoneyActionView):
    @extend_schema(
        operation_id="repayShare",
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=PayShareSerializer,
        responses={201: PaymentSerializer},
    )
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Sends a share's `repaymentDue` from the split's owner to its participant."""
        body = parse_input(PayShareSerializer, request.data)

        def perform_repayment(action: MoneyAction) -> dict[str, Any]:
            payment = repay_share(
                owner=request.user,
                share_id=id,
                quote_id=body.get("quote_id"),
                is_stepped_up=action.is_stepped_up,
                expected_amount=body.get("expected_amount"),
            )
            return PaymentSerializer(payment).data

        return respond_idempotently(request, body, perform_repayment)


class MarkShareRepaidView(APIView):
    @extend_schema(operation_id="markShareRepaid", request=None, responses=SplitSerializer)
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        share = mark_share_repaid(owner=request.user, share_id=id)
        return Response(_serialize_split(request.user, share.split_id))
