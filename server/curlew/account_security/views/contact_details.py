from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.account_security.contact_details import (
    change_address,
    confirm_email_change,
    confirm_mobile,
    request_email_change,
    request_mobile_change,
    request_mobile_confirmation,
)
from curlew.account_security.serializers import (
    ChangeAddressSerializer,
    RequestEmailChangeSerializer,
    RequestMobileChangeSerializer,
)
from curlew.core.serializers import parse_input
from curlew.users.authentication import AuthenticatedRequest
from curlew.users.serializers import OneTimeCodeSerializer, SubmitCodeSerializer, UserSerializer


class AddressView(APIView):
    @extend_schema(
        operation_id="changeAddress", request=ChangeAddressSerializer, responses=UserSerializer
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        body = parse_input(ChangeAddressSerializer, request.data)
        return Response(UserSerializer(change_address(login=request.auth, **body)).data)


class RequestEmailChangeView(APIView):
    @extend_schema(
        operation_id="requestEmailChange",
        request=RequestEmailChangeSerializer,
        responses={202: OneTimeCodeSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        body = parse_input(RequestEmailChangeSerializer, request.data)
        one_time_code = request_email_change(login=request.auth, **body)
        return Response(OneTimeCodeSerializer(one_time_code).data, status=HTTPStatus.ACCEPTED)


class ConfirmEmailChangeView(APIView):
    @extend_schema(
        operation_id="confirmEmailChange", request=SubmitCodeSerializer, responses=UserSerializer
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        body = parse_input(SubmitCodeSerializer, request.data)
        return Response(UserSerializer(confirm_email_change(user=request.user, **body)).data)


class RequestMobileConfirmationView(APIView):
    @extend_schema(
        operation_id="requestMobileConfirmation",
        request=None,
        responses={202: OneTimeCodeSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        one_time_code = request_mobile_confirmation(user=request.user)
        return Response(OneTimeCodeSerializer(one_time_code).data, status=HTTPStatus.ACCEPTED)


class RequestMobileChangeView(APIView):
    @extend_schema(
        operation_id="requestMobileChange",
        request=RequestMobileChangeSerializer,
        responses={202: OneTimeCodeSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        body = parse_input(RequestMobileChangeSerializer, request.data)
        one_time_code = request_mobile_change(login=request.auth, **body)
        return Response(OneTimeCodeSerializer(one_time_code).data, status=HTTPStatus.ACCEPTED)


class ConfirmMobileView(APIView):
    @extend_schema(
        operation_id="confirmMobile", request=SubmitCodeSerializer, responses=UserSerializer
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Takes the code of `requestMobileConfirmation` or `requestMobileChange`."""
        body = parse_input(SubmitCodeSerializer, request.data)
        return Response(UserSerializer(confirm_mobile(user=request.user, **body)).data)
