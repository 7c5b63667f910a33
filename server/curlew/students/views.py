from http import HTTPStatus
from uuid import UUID

from django.db.models.fields.files import FieldFile
from django.http import FileResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.core.errors import RequestTooLargeError
from curlew.core.serializers import parse_input
from curlew.students.selectors import get_card_program_status, get_student_id_status
from curlew.students.serializers import (
    CardProgramStatusSerializer,
    StudentIdSerializer,
    StudentIdStatusSerializer,
    SubmitStudentIdSerializer,
)
from curlew.students.services import choose_youth_card, submit_student_id
from curlew.students.uploads import MAX_FILE_BYTES, MAX_FILE_MEGABYTES
from curlew.users.authentication import AuthenticatedRequest

# Two files, and a margin for the text fields and multipart headers.
MAX_REQUEST_BYTES = 2 * MAX_FILE_BYTES + 64 * 1024


def build_private_file_response(file: FieldFile) -> FileResponse:
    return FileResponse(file.open("rb"), headers={"Cache-Control": "private, no-store"})


class CardProgramView(APIView):
    @extend_schema(operation_id="getCardProgramStatus", responses=CardProgramStatusSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        status = get_card_program_status(user=request.user)
        return Response(CardProgramStatusSerializer(status).data)


class YouthCardView(APIView):
    @extend_schema(
        operation_id="chooseYouthCard", request=None, responses=CardProgramStatusSerializer
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        user = choose_youth_card(user=request.user)
        return Response(CardProgramStatusSerializer(get_card_program_status(user=user)).data)


class StudentIdView(APIView):
    parser_classes = [MultiPartParser]

    @extend_schema(operation_id="getStudentIdStatus", responses=StudentIdStatusSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(StudentIdStatusSerializer(get_student_id_status(user=request.user)).data)

    @extend_schema(
        operation_id="submitStudentId",
        request=SubmitStudentIdSerializer,
        responses={201: StudentIdSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        # Django has no size limit for files: reading `request.data` spools them to disk.
        if int(request.headers.get("Content-Length") or 0) > MAX_REQUEST_BYTES:
            raise RequestTooLargeError(f"Each file can be up to {MAX_FILE_MEGABYTES} MB.")
        body = parse_input(SubmitStudentIdSerializer, request.data)
        student_id = submit_student_id(user=request.user, **body)
        return Response(StudentIdSerializer(student_id).data, status=HTTPStatus.CREATED)


class FileView(APIView):
    def perform_content_negotiation(
        self, request: Request, force: bool = False
    ) -> tuple[BaseRenderer, str]:
        # An image loader sends `Accept: image/*`, which the JSON renderer would answer with 406.
        return super().perform_content_negotiation(request, force=True)


class StudentIdPhotoView(FileView):
    @extend_schema(
        operation_id="getStudentIdPhoto", responses={(200, "image/jpeg"): OpenApiTypes.BINARY}
    )
    def get(self, request: AuthenticatedRequest, id: UUID) -> FileResponse:
        student_id = get_object_or_404(request.user.student_ids, id=id)
        return build_private_file_response(student_id.photo)


class StudentIdDocumentView(FileView):
    @extend_schema(
        operation_id="getStudentIdDocument",
        responses={
            (200, "application/pdf"): OpenApiTypes.BINARY,
            (200, "image/jpeg"): OpenApiTypes.BINARY,
        },
    )
    def get(self, request: AuthenticatedRequest, id: UUID) -> FileResponse:
        student_id = get_object_or_404(request.user.student_ids, id=id)
        return build_private_file_response(student_id.document)
