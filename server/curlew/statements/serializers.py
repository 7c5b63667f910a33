import re
from datetime import date
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from curlew.core.errors import InvalidFieldError
from curlew.core.serializer_fields import MoneyField
from curlew.core.serializers import CamelCaseSerializer, require_fields
from curlew.statements.files import FILE_FORMATS
from curlew.statements.services import StatementFile

MONTH_PATTERN = r"^2[0-9]{3}-(0[1-9]|1[0-2])$"


@extend_schema_field({"type": "string", "pattern": MONTH_PATTERN})
class MonthField(serializers.Field):
    """A month: "2027-01" on the wire, and its first day in Python."""

    default_error_messages = {"invalid": "Choose a month from the list."}

    def to_internal_value(self, data: Any) -> date:
        if not re.fullmatch(MONTH_PATTERN, str(data)):
            self.fail("invalid")
        return date.fromisoformat(f"{data}-01")

    def to_representation(self, value: date) -> str:
        return f"{value:%Y-%m}"


class GetStatementSerializer(CamelCaseSerializer):
    format = serializers.ChoiceField(list(FILE_FORMATS))
    month = MonthField(required=False, help_text="Pass this, or `tripId`, or both dates.")
    trip_id = serializers.UUIDField(required=False)
    start_date = serializers.DateField(required=False)
    end_date = serializers.DateField(required=False, help_text="Inclusive.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        has_dates = "start_date" in attrs or "end_date" in attrs
        if ["month" in attrs, "trip_id" in attrs, has_dates].count(True) != 1:
            raise InvalidFieldError("month", "Choose a month, a trip or dates.")
        if has_dates:
            require_fields(
                attrs, {"start_date": "Choose the first day.", "end_date": "Choose the last day."}
            )
        return attrs


class GetExpenseExportSerializer(GetStatementSerializer):
    is_work_only = serializers.BooleanField(default=False)
    includes_receipts = serializers.BooleanField(default=True, help_text="A CSV has none.")


class StatementMonthsSerializer(CamelCaseSerializer):
    months = serializers.ListField(child=MonthField(), help_text="Newest first.")


class StatementFileSerializer(CamelCaseSerializer):
    download_path = serializers.SerializerMethodField()
    file_name = serializers.CharField()
    media_type = serializers.CharField(source="file_format.media_type")
    line_count = serializers.IntegerField()

    def get_download_path(self, file: StatementFile) -> str:
        """Relative to the API's base URL. It takes the usual Authorization header."""
        return f"/statements/download?{self.context['request'].query_params.urlencode()}"


class ExpenseExportFileSerializer(CamelCaseSerializer):
    file_name = serializers.CharField()
    media_type = serializers.CharField(source="file_format.media_type")
    row_count = serializers.IntegerField(source="report.row_count")
    total_aud = MoneyField(source="report.total_aud", help_text="The user's own cost.")
    pending_aud = MoneyField(source="report.pending_aud", help_text="Part of `totalAUD`.")
    deposit_aud = MoneyField(source="report.deposit_aud", help_text="Not in `totalAUD`.")
    receipt_count = serializers.IntegerField(help_text="The receipts inside the file.")
    receipt_byte_count = serializers.IntegerField(help_text="About what they add to its size.")
