from uuid import UUID

from django.views.decorators.debug import sensitive_variables
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.cards.selectors import get_card, list_uncancelled_cards
from curlew.core.serializers import parse_input
from curlew.disputes.card_report_serializers import (
    CardReportPreviewSerializer,
    CardReportSerializer,
    ReportCardSerializer,
    validate_replacement_address,
)
from curlew.disputes.card_reports import report_card
from curlew.disputes.services import compute_first_update_date
from curlew.support.selectors import get_case
from curlew.users.authentication import AuthenticatedRequest


class CardReportView(APIView):
    @extend_schema(operation_id="previewCardReport", responses=CardReportPreviewSerializer)
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        get_card(user=request.user, card_id=id)
        preview = {"next_update_on": compute_first_update_date()}
        return Response(CardReportPreviewSerializer(preview).data)

    @extend_schema(
        operation_id="reportCard", request=ReportCardSerializer, responses=CardReportSerializer
    )
    @sensitive_variables()
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Cancels and replaces the card, and disputes the payments in one case. All or nothing."""
        user = request.user
        card = get_card(user=user, card_id=id)
        body = parse_input(ReportCardSerializer, request.data)
        validate_replacement_address(card, body)
        case = report_card(login=request.auth, card=card, **body)
        report = {
            "cards": list_uncancelled_cards(user=user),
            "support_case": case and get_case(user=user, case_id=case.id),
        }
        return Response(CardReportSerializer(report).data)
