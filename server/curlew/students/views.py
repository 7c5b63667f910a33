from http import HTTPStatus
from uuid import UUID

from django.http import FileResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.core.serializers import parse_input
from curlew.core.uploads import build_upload_response
from curlew.core.views import FileView
from curlew.students.selectors import get_card_program_status, get_student_id_status
from curlew.students.serializers import (
    CardProgramStatusSerializer,
    CorrectStudentIdSerializer,
    StudentIdSerializer,
    StudentIdStatusSerializer,
    StudentTimeZoneSerializer,
    SubmitStudentIdSerializer,
)
from curlew.students.services import (
    choose_youth_card,
    correct_student_id,
    record_student_time_zone,
    submit_student_id,
)
from curlew.users.authentication import AuthenticatedRequest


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
        body = parse_input(SubmitStudentIdSerializer, request.data)
        student_id = submit_student_id(user=request.user, **body)
        return Response(StudentIdSerializer(student_id).data, status=HTTPStatus.CREATED)


class StudentIdCorrectionView(APIView):
    parser_classes = [MultiPartParser]

    @extend_schema(
        operation_id="correctStudentId",
        request=CorrectStudentIdSerializer,
        responses=StudentIdSerializer,
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Changes the pending application."""
        body = parse_input(CorrectStudentIdSerializer, request.data)
        return Response(StudentIdSerializer(correct_student_id(user=request.user, **body)).data)


class StudentTimeZoneView(APIView):
    @extend_schema(
        operation_id="setStudentTimeZone", request=StudentTimeZoneSerializer, responses={204: None}
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        """A student ID is valid through its last day in this time zone."""
        body = parse_input(StudentTimeZoneSerializer, request.data)
        record_student_time_zone(user=request.user, **body)
        return Response(status=HTTPStatus.NO_CONTENT)


class StudentIdPhotoView(FileView):
    @extend_schema(
        operation_id="getStudentIdPhoto", responses={(200, "image/jpeg"): OpenApiTypes.BINARY}
    )
    def get(self, request: AuthenticatedRequest, id: UUID) -> FileResponse:
        student_id = get_object_or_404(request.user.student_ids, id=id)
        return build_upload_response(student_id.photo)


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
        return build_upload_response(student_id.document)
