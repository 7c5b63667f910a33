from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from curlew.annotations.models import MAX_RECEIPT_COUNT, ReceiptFile
from curlew.annotations.selectors import AnnotatedRecord, is_spending, list_receipt_files
from curlew.core.serializer_fields import SingleLineField
from curlew.core.serializers import CamelCaseSerializer
from curlew.core.uploads import MAX_FILE_BYTES, encode_data_uri
from curlew.ledger.models import MAX_NOTE_LENGTH, MerchantCategory

LIMITS = {
    "max_note_length": MAX_NOTE_LENGTH,
    "max_receipt_count": MAX_RECEIPT_COUNT,
    "max_file_bytes": MAX_FILE_BYTES,
}


class UpdateExpenseAnnotationSerializer(CamelCaseSerializer):
    """An omitted field keeps its value."""

    note = SingleLineField(
        required=False,
        allow_blank=True,
        max_length=MAX_NOTE_LENGTH,
        error_messages={"max_length": "Keep it to {max_length} characters."},
        help_text="Stored as one line. An empty one removes the note.",
    )
    is_work = serializers.BooleanField(required=False)


class UpdateTransactionAnnotationSerializer(UpdateExpenseAnnotationSerializer):
    """An omitted field keeps its value."""

    category = serializers.ChoiceField(
        MerchantCategory.choices,
        source="custom_category",
        required=False,
        help_text="It never changes cash back.",
    )


class AddReceiptFileSerializer(CamelCaseSerializer):
    file = serializers.FileField(
        error_messages={"empty": "That file is empty."}, help_text="PDF, JPEG, PNG or HEIC."
    )


class ReceiptFileSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    file_name = serializers.CharField()
    content_type = serializers.CharField()
    byte_count = serializers.IntegerField()
    thumbnail_data_uri = serializers.SerializerMethodField()
    created_at = serializers.DateTimeField()

    def get_thumbnail_data_uri(self, receipt_file: ReceiptFile) -> str | None:
        """Null for a PDF."""
        return None if receipt_file.thumbnail is None else encode_data_uri(receipt_file.thumbnail)


class AnnotationLimitsSerializer(CamelCaseSerializer):
    max_note_length = serializers.IntegerField()
    max_receipt_count = serializers.IntegerField()
    max_file_bytes = serializers.IntegerField()


class AnnotationSerializer(CamelCaseSerializer):
    """What the reader has added to a transaction or an expense. Nobody else can read it."""

    note = serializers.CharField(allow_blank=True)
    is_work = serializers.BooleanField()
    is_spending = serializers.SerializerMethodField()
    receipt_files = serializers.SerializerMethodField()
    limits = serializers.SerializerMethodField()

    def get_is_spending(self, record: AnnotatedRecord) -> bool:
        """Whether it takes a Work tag and receipts."""
        return is_spending(record)

    @extend_schema_field(ReceiptFileSerializer(many=True))
    def get_receipt_files(self, record: AnnotatedRecord) -> Any:
        return ReceiptFileSerializer(list_receipt_files(record), many=True).data

    @extend_schema_field(AnnotationLimitsSerializer)
    def get_limits(self, record: AnnotatedRecord) -> Any:
        return AnnotationLimitsSerializer(LIMITS).data
