from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.core.serializers import parse_input
from curlew.core.views import FileView, build_download_response
from curlew.statements.periods import list_statement_months
from curlew.statements.serializers import (
    GetStatementSerializer,
    StatementFileSerializer,
    StatementMonthsSerializer,
)
from curlew.statements.services import FILE_FORMATS, prepare_statement_file, render_statement_file
from curlew.users.authentication import AuthenticatedRequest


class StatementMonthsView(APIView):
    @extend_schema(operation_id="listStatementMonths", responses=StatementMonthsSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        months = list_statement_months(user=request.user)
        return Response(StatementMonthsSerializer({"months": months}).data)


class StatementFileView(APIView):
    @extend_schema(
        operation_id="getStatementFile",
        parameters=[GetStatementSerializer],
        responses=StatementFileSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """Call this before a download: a native downloader would save an error as the file."""
        query = parse_input(GetStatementSerializer, request.query_params)
        file = prepare_statement_file(user=request.user, **query)
        return Response(StatementFileSerializer(file, context={"request": request}).data)


class StatementDownloadView(FileView):
    @extend_schema(
        operation_id="downloadStatement",
        parameters=[GetStatementSerializer],
        responses={
            (200, file_format.media_type): OpenApiTypes.BINARY
            for file_format in FILE_FORMATS.values()
        },
    )
    def get(self, request: AuthenticatedRequest) -> HttpResponse:
        query = parse_input(GetStatementSerializer, request.query_params)
        file = prepare_statement_file(user=request.user, **query)
        return build_download_response(
            render_statement_file(file),
            file_name=file.file_name,
            media_type=file.file_format.media_type,
        )
