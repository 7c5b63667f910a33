from http import HTTPStatus
from uuid import UUID

from django.http import FileResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.annotations.selectors import get_expense_record, get_receipt_file
from curlew.annotations.serializers import (
    AddReceiptFileSerializer,
    AnnotationSerializer,
    UpdateExpenseAnnotationSerializer,
    UpdateTransactionAnnotationSerializer,
)
from curlew.annotations.services import (
    add_expense_receipt,
    add_transaction_receipt,
    delete_receipt_file,
    update_expense_annotation,
    update_transaction_annotation,
)
from curlew.core.serializers import parse_input
from curlew.core.uploads import build_upload_response
from curlew.core.views import FileView
from curlew.groups.selectors import get_expense
from curlew.users.authentication import AuthenticatedRequest


class TransactionAnnotationView(APIView):
    @extend_schema(
        operation_id="updateTransactionAnnotation",
        request=UpdateTransactionAnnotationSerializer,
        responses=AnnotationSerializer,
    )
    def patch(self, request: AuthenticatedRequest, id: UUID) -> Response:
        body = parse_input(UpdateTransactionAnnotationSerializer, request.data)
        record = update_transaction_annotation(user=request.user, transaction_id=id, **body)
        return Response(AnnotationSerializer(record).data)


class ExpenseAnnotationView(APIView):
    @extend_schema(operation_id="getExpenseAnnotation", responses=AnnotationSerializer)
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """For the owner of a shared purchase, this is the purchase's annotation."""
        expense = get_expense(user=request.user, expense_id=id)
        record = get_expense_record(user=request.user, expense=expense)
        return Response(AnnotationSerializer(record).data)

    @extend_schema(
        operation_id="updateExpenseAnnotation",
        request=UpdateExpenseAnnotationSerializer,
        responses=AnnotationSerializer,
    )
    def patch(self, request: AuthenticatedRequest, id: UUID) -> Response:
        body = parse_input(UpdateExpenseAnnotationSerializer, request.data)
        record = update_expense_annotation(user=request.user, expense_id=id, **body)
        return Response(AnnotationSerializer(record).data)


class ReceiptUploadView(APIView):
    parser_classes = [MultiPartParser]
    # A repeat is recognised by its content, also after a restart of the app has lost the key.
    skips_replay_middleware = True


class TransactionReceiptFilesView(ReceiptUploadView):
    @extend_schema(
        operation_id="addTransactionReceipt",
        request=AddReceiptFileSerializer,
        responses={201: AnnotationSerializer},
    )
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """A file that the transaction already has is not added again."""
        body = parse_input(AddReceiptFileSerializer, request.data)
        record = add_transaction_receipt(user=request.user, transaction_id=id, **body)
        return Response(AnnotationSerializer(record).data, status=HTTPStatus.CREATED)


class ExpenseReceiptFilesView(ReceiptUploadView):
    @extend_schema(
        operation_id="addExpenseReceipt",
        request=AddReceiptFileSerializer,
        responses={201: AnnotationSerializer},
    )
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """A file that the expense already has is not added again."""
        body = parse_input(AddReceiptFileSerializer, request.data)
        record = add_expense_receipt(user=request.user, expense_id=id, **body)
        return Response(AnnotationSerializer(record).data, status=HTTPStatus.CREATED)


class ReceiptFileView(FileView):
    @extend_schema(
        operation_id="getReceiptFile",
        responses={
            (200, "application/pdf"): OpenApiTypes.BINARY,
            (200, "image/jpeg"): OpenApiTypes.BINARY,
        },
    )
    def get(self, request: AuthenticatedRequest, id: UUID) -> FileResponse:
        receipt_file = get_receipt_file(user=request.user, receipt_file_id=id)
        return build_upload_response(receipt_file.file, receipt_file.file_name)

    @extend_schema(operation_id="deleteReceiptFile", responses={204: None})
    def delete(self, request: AuthenticatedRequest, id: UUID) -> Response:
        delete_receipt_file(user=request.user, receipt_file_id=id)
        return Response(status=HTTPStatus.NO_CONTENT)
