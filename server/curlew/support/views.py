from http import HTTPStatus
from uuid import UUID

from django.http import FileResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.core.pagination import PageQuerySerializer, paginate_queryset
from curlew.core.parsers import DepthLimitedJsonParser
from curlew.core.serializers import parse_input
from curlew.core.uploads import build_upload_response
from curlew.core.views import FileView, PublicView
from curlew.support.selectors import (
    get_attachment,
    get_case,
    get_support_contact,
    list_cases,
    list_messages,
)
from curlew.support.serializers import (
    CreateSupportCaseSerializer,
    CreateSupportMessageSerializer,
    SupportCasePageSerializer,
    SupportCaseSerializer,
    SupportContactSerializer,
    SupportMessagePageSerializer,
    SupportMessageSerializer,
)
from curlew.support.user_messages import mark_message_read, submit_case, submit_message
from curlew.users.authentication import AuthenticatedRequest


class SupportContactView(PublicView):
    @extend_schema(operation_id="getSupportContact", responses=SupportContactSerializer)
    def get(self, request: Request) -> Response:
        return Response(SupportContactSerializer(get_support_contact()).data)


class SupportCasesView(APIView):
    parser_classes = [MultiPartParser, DepthLimitedJsonParser]

    @extend_schema(
        operation_id="listSupportCases",
        parameters=[PageQuerySerializer],
        responses=SupportCasePageSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """Lists the cases by their latest message, newest first."""
        cases = list_cases(user=request.user)
        page = paginate_queryset(request, cases, ordering=["-last_message_at", "-id"])
        return Response(SupportCasePageSerializer(page).data)

    @extend_schema(
        operation_id="createSupportCase",
        request=CreateSupportCaseSerializer,
        responses={201: SupportCaseSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        body = parse_input(CreateSupportCaseSerializer, request.data)
        case_id = submit_case(user=request.user, **body).id
        case = get_case(user=request.user, case_id=case_id)
        return Response(SupportCaseSerializer(case).data, status=HTTPStatus.CREATED)


class SupportMessagesView(APIView):
    parser_classes = [MultiPartParser, DepthLimitedJsonParser]

    @extend_schema(
        operation_id="listSupportMessages",
        parameters=[PageQuerySerializer],
        responses=SupportMessagePageSerializer,
    )
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Lists the messages newest first, with their case."""
        case = get_case(user=request.user, case_id=id)
        page = paginate_queryset(request, list_messages(case=case))
        return Response(SupportMessagePageSerializer({"support_case": case, **vars(page)}).data)

    @extend_schema(
        operation_id="createSupportMessage",
        request=CreateSupportMessageSerializer,
        responses={201: SupportMessageSerializer},
    )
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """A message reopens a closed case."""
        case = get_case(user=request.user, case_id=id)
        body = parse_input(CreateSupportMessageSerializer, request.data)
        message = submit_message(case=case, **body)
        return Response(SupportMessageSerializer(message).data, status=HTTPStatus.CREATED)


class MarkMessageReadView(APIView):
    @extend_schema(operation_id="markSupportMessageRead", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Marks the message and the earlier ones of its case as read."""
        mark_message_read(user=request.user, message_id=id)
        return Response(status=HTTPStatus.NO_CONTENT)


class AttachmentView(FileView):
    @extend_schema(
        operation_id="getSupportAttachment",
        responses={
            (200, "application/pdf"): OpenApiTypes.BINARY,
            (200, "image/jpeg"): OpenApiTypes.BINARY,
        },
    )
    def get(self, request: AuthenticatedRequest, id: UUID) -> FileResponse:
        attachment = get_attachment(user=request.user, attachment_id=id)
        return build_upload_response(attachment.file, attachment.file_name)
