from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.account_security.passwords import (
    change_password,
    request_password_reset,
    reset_password,
)
from curlew.account_security.serializers import (
    ChangePasswordSerializer,
    RequestPasswordResetSerializer,
    ResetPasswordSerializer,
    VerifyPasswordSerializer,
)
from curlew.core.serializers import parse_input
from curlew.core.views import PublicView
from curlew.users.authentication import AuthenticatedRequest
from curlew.users.serializers import OneTimeCodeSerializer
from curlew.users.step_up import verify_password
from curlew.users.throttles import record_recovery_request


class ChangePasswordView(APIView):
    @extend_schema(
        operation_id="changePassword", request=ChangePasswordSerializer, responses={204: None}
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        change_password(login=request.auth, **parse_input(ChangePasswordSerializer, request.data))
        return Response(status=HTTPStatus.NO_CONTENT)


class VerifyPasswordView(APIView):
    skips_replay_middleware = True

    @extend_schema(
        operation_id="verifyPassword", request=VerifyPasswordSerializer, responses={204: None}
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Opens the app lock on a phone with no biometric key. It counts as a step-up attempt."""
        verify_password(user=request.user, **parse_input(VerifyPasswordSerializer, request.data))
        return Response(status=HTTPStatus.NO_CONTENT)


class RequestPasswordResetView(PublicView):
    @extend_schema(
        operation_id="requestPasswordReset",
        request=RequestPasswordResetSerializer,
        responses={202: OneTimeCodeSerializer},
    )
    def post(self, request: Request) -> Response:
        is_within_limit = record_recovery_request(request)
        body = parse_input(RequestPasswordResetSerializer, request.data)
        one_time_code = request_password_reset(**body, is_within_request_limit=is_within_limit)
        return Response(OneTimeCodeSerializer(one_time_code).data, status=HTTPStatus.ACCEPTED)


class ResetPasswordView(PublicView):
    @extend_schema(
        operation_id="resetPassword", request=ResetPasswordSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        record_recovery_request(request)
        reset_password(**parse_input(ResetPasswordSerializer, request.data))
        return Response(status=HTTPStatus.NO_CONTENT)
