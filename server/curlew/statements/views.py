from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.core.serializers import parse_input
from curlew.core.views import FileView, build_download_response
from curlew.statements.expenses.services import (
    ExpenseFile,
    prepare_expense_file,
    render_expense_file,
)
from curlew.statements.files import FILE_FORMATS
from curlew.statements.periods import get_period, list_statement_months
from curlew.statements.serializers import (
    ExpenseExportFileSerializer,
    GetExpenseExportSerializer,
    GetStatementSerializer,
    StatementFileSerializer,
    StatementMonthsSerializer,
)
from curlew.statements.services import StatementFile, prepare_statement_file, render_statement_file
from curlew.users.authentication import AuthenticatedRequest

FILE_RESPONSES = {
    (200, file_format.media_type): OpenApiTypes.BINARY for file_format in FILE_FORMATS.values()
}


def _prepare_statement_file(request: AuthenticatedRequest) -> StatementFile:
    query = parse_input(GetStatementSerializer, request.query_params)
    file_format = FILE_FORMATS[query.pop("format")]
    period = get_period(user=request.user, **query)
    return prepare_statement_file(user=request.user, period=period, file_format=file_format)


def _prepare_expense_file(request: AuthenticatedRequest) -> ExpenseFile:
    query = parse_input(GetExpenseExportSerializer, request.query_params)
    file_format = FILE_FORMATS[query.pop("format")]
    options = {name: query.pop(name) for name in ("is_work_only", "includes_receipts")}
    period = get_period(user=request.user, **query)
    return prepare_expense_file(
        user=request.user, period=period, file_format=file_format, **options
    )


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
        file = _prepare_statement_file(request)
        return Response(StatementFileSerializer(file, context={"request": request}).data)


class StatementDownloadView(FileView):
    @extend_schema(
        operation_id="downloadStatement",
        parameters=[GetStatementSerializer],
        responses=FILE_RESPONSES,
    )
    def get(self, request: AuthenticatedRequest) -> HttpResponse:
        file = _prepare_statement_file(request)
        return build_download_response(
            render_statement_file(file),
            file_name=file.file_name,
            media_type=file.file_format.media_type,
        )


class ExpenseExportFileView(APIView):
    @extend_schema(
        operation_id="getExpenseExportFile",
        parameters=[GetExpenseExportSerializer],
        responses=ExpenseExportFileSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """Describes the download with the same query, or fails with the error that it would."""
        return Response(ExpenseExportFileSerializer(_prepare_expense_file(request)).data)


class ExpenseExportDownloadView(FileView):
    @extend_schema(
        operation_id="downloadExpenseExport",
        parameters=[GetExpenseExportSerializer],
        responses=FILE_RESPONSES,
    )
    def get(self, request: AuthenticatedRequest) -> HttpResponse:
        file = _prepare_expense_file(request)
        return build_download_response(
            render_expense_file(file),
            file_name=file.file_name,
            media_type=file.file_format.media_type,
        )
