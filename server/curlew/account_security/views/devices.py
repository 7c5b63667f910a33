from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.account_security.devices import (
    create_sign_in_challenge,
    enrol_biometric_key,
    remove_biometric_key,
    remove_device,
    sign_in_with_signature,
)
from curlew.account_security.selectors import list_devices
from curlew.account_security.serializers import (
    CreateSignInChallengeSerializer,
    DeviceSerializer,
    EnrolBiometricKeySerializer,
    SignInWithBiometricsSerializer,
)
from curlew.core.serializers import parse_input
from curlew.core.views import PublicView
from curlew.users.authentication import AuthenticatedRequest
from curlew.users.serializers import LoginSerializer, StepUpChallengeSerializer
from curlew.users.throttles import SignInThrottle


class DevicesView(APIView):
    @extend_schema(operation_id="listDevices", responses=DeviceSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(DeviceSerializer(list_devices(login=request.auth), many=True).data)


class DeviceView(APIView):
    @extend_schema(operation_id="removeDevice", responses={204: None})
    def delete(self, request: AuthenticatedRequest, id: UUID) -> Response:
        remove_device(login=request.auth, device_id=id)
        return Response(status=HTTPStatus.NO_CONTENT)


class BiometricKeyView(APIView):
    """The biometric key of the device that makes the request."""

    @extend_schema(
        operation_id="enrolBiometricKey", request=EnrolBiometricKeySerializer, responses={204: None}
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        body = parse_input(EnrolBiometricKeySerializer, request.data)
        enrol_biometric_key(login=request.auth, **body)
        return Response(status=HTTPStatus.NO_CONTENT)

    @extend_schema(operation_id="removeBiometricKey", responses={204: None})
    def delete(self, request: AuthenticatedRequest) -> Response:
        remove_biometric_key(login=request.auth)
        return Response(status=HTTPStatus.NO_CONTENT)


class SignInChallengeView(PublicView):
    throttle_classes = [SignInThrottle]
    skips_replay_middleware = True

    @extend_schema(
        operation_id="createSignInChallenge",
        request=CreateSignInChallengeSerializer,
        responses={201: StepUpChallengeSerializer},
    )
    def post(self, request: Request) -> Response:
        body = parse_input(CreateSignInChallengeSerializer, request.data)
        challenge = create_sign_in_challenge(**body)
        return Response(StepUpChallengeSerializer(challenge).data, status=HTTPStatus.CREATED)


class BiometricSignInView(PublicView):
    throttle_classes = [SignInThrottle]
    skips_replay_middleware = True

    @extend_schema(
        operation_id="signInWithBiometrics",
        request=SignInWithBiometricsSerializer,
        responses=LoginSerializer,
    )
    def post(self, request: Request) -> Response:
        login = sign_in_with_signature(**parse_input(SignInWithBiometricsSerializer, request.data))
        return Response(LoginSerializer(login).data)
