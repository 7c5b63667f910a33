from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.account_security.emergency_freeze import confirm_emergency_code, issue_emergency_code
from curlew.account_security.selectors import get_emergency_code_status, get_freeze_page_url
from curlew.account_security.serializers import (
    ConfirmEmergencyCodeSerializer,
    EmergencyCodeSerializer,
    EmergencyCodeStatusSerializer,
    IssueEmergencyCodeSerializer,
)
from curlew.core.serializers import parse_input
from curlew.users.authentication import AuthenticatedRequest


class EmergencyCodeView(APIView):
    @extend_schema(operation_id="getEmergencyCodeStatus", responses=EmergencyCodeStatusSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        code_status = get_emergency_code_status(user=request.user)
        return Response(EmergencyCodeStatusSerializer(code_status).data)

    @extend_schema(
        operation_id="issueEmergencyCode",
        request=IssueEmergencyCodeSerializer,
        responses={201: EmergencyCodeSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        body = parse_input(IssueEmergencyCodeSerializer, request.data)
        code = issue_emergency_code(login=request.auth, **body)
        serializer = EmergencyCodeSerializer({"code": code, "page_url": get_freeze_page_url()})
        return Response(serializer.data, status=HTTPStatus.CREATED)


class ConfirmEmergencyCodeView(APIView):
    @extend_schema(
        operation_id="confirmEmergencyCode",
        request=ConfirmEmergencyCodeSerializer,
        responses={204: None},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Records that `code` has reached the user. A code works whether or not it is confirmed."""
        body = parse_input(ConfirmEmergencyCodeSerializer, request.data)
        confirm_emergency_code(user=request.user, **body)
        return Response(status=HTTPStatus.NO_CONTENT)
