import re
from datetime import date
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from curlew.core.errors import InvalidFieldError
from curlew.core.serializers import CamelCaseSerializer
from curlew.statements.services import FILE_FORMATS, StatementFile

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
    month = MonthField(required=False, help_text="Pass either this or `tripId`.")
    trip_id = serializers.UUIDField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("month" in attrs) == ("trip_id" in attrs):
            raise InvalidFieldError("month", "Choose a month or a trip.")
        return attrs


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
