from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.core.rate_limits import IpAddressThrottle
from curlew.core.serializers import parse_input
from curlew.core.views import PublicView
from curlew.onboarding.serializers import (
    ResendCodeSerializer,
    SavePersonalDetailsSerializer,
    SignInSerializer,
    SignUpSerializer,
    SubmitIdentityDocumentSerializer,
    VerifyCodeSerializer,
)
from curlew.onboarding.sign_in import sign_in_with_code, sign_in_with_password
from curlew.onboarding.sign_up import save_personal_details, start_sign_up, submit_identity_document
from curlew.users.authentication import AuthenticatedRequest
from curlew.users.models import OneTimeCode
from curlew.users.one_time_codes import resend_code
from curlew.users.serializers import LoginSerializer, OneTimeCodeSerializer, UserSerializer
from curlew.users.throttles import record_recovery_request


class SignUpView(PublicView):
    throttle_classes = [IpAddressThrottle]

    @extend_schema(
        operation_id="signUp", request=SignUpSerializer, responses={202: OneTimeCodeSerializer}
    )
    def post(self, request: Request) -> Response:
        one_time_code = start_sign_up(**parse_input(SignUpSerializer, request.data))
        return Response(OneTimeCodeSerializer(one_time_code).data, status=HTTPStatus.ACCEPTED)


class SignInView(PublicView):
    skips_replay_middleware = True

    @extend_schema(
        operation_id="signIn",
        request=SignInSerializer,
        responses={200: LoginSerializer, 202: OneTimeCodeSerializer},
    )
    def post(self, request: Request) -> Response:
        """Returns 200 on a known device. Any other device gets 202 and needs `verifyCode`."""
        is_within_limit = record_recovery_request(request)
        body = parse_input(SignInSerializer, request.data)
        result = sign_in_with_password(**body, is_within_request_limit=is_within_limit)
        if isinstance(result, OneTimeCode):
            return Response(OneTimeCodeSerializer(result).data, status=HTTPStatus.ACCEPTED)
        return Response(LoginSerializer(result).data)


class VerifyCodeView(PublicView):
    @extend_schema(
        operation_id="verifyCode", request=VerifyCodeSerializer, responses=LoginSerializer
    )
    def post(self, request: Request) -> Response:
        """Takes the code of `signUp` or `signIn`."""
        record_recovery_request(request)
        login = sign_in_with_code(**parse_input(VerifyCodeSerializer, request.data))
        return Response(LoginSerializer(login).data)


class ResendCodeView(PublicView):
    throttle_classes = [IpAddressThrottle]
    skips_replay_middleware = True

    @extend_schema(
        operation_id="resendCode",
        request=ResendCodeSerializer,
        responses={202: OneTimeCodeSerializer},
    )
    def post(self, request: Request) -> Response:
        """Takes the `codeId` of any operation. The new code has the same `codeId`."""
        one_time_code = resend_code(**parse_input(ResendCodeSerializer, request.data))
        return Response(OneTimeCodeSerializer(one_time_code).data, status=HTTPStatus.ACCEPTED)


class PersonalDetailsView(APIView):
    @extend_schema(
        operation_id="savePersonalDetails",
        request=SavePersonalDetailsSerializer,
        responses=UserSerializer,
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        """Can be repeated until `submitIdentityDocument` succeeds, and before a resubmission."""
        body = parse_input(SavePersonalDetailsSerializer, request.data)
        return Response(UserSerializer(save_personal_details(user=request.user, **body)).data)


class IdentityDocumentView(APIView):
    @extend_schema(
        operation_id="submitIdentityDocument",
        request=SubmitIdentityDocumentSerializer,
        responses=UserSerializer,
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """A rejected user can repeat it while `remainingResubmissionCount` is above 0."""
        body = parse_input(SubmitIdentityDocumentSerializer, request.data)
        return Response(UserSerializer(submit_identity_document(user=request.user, **body)).data)
