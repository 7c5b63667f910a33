from datetime import date

from django.utils import timezone
from rest_framework import serializers

from curlew.core.dates import TIME_ZONE_NAMES
from curlew.core.public_urls import build_public_url
from curlew.core.serializer_fields import OptionalTextField, SingleLineField
from curlew.core.serializers import CamelCaseSerializer
from curlew.core.uploads import encode_data_uri
from curlew.students.models import StudentId, StudentIdState
from curlew.students.selectors import get_max_valid_until
from curlew.users.models import CardProgram


class CardProgramStatusSerializer(CamelCaseSerializer):
    program = serializers.ChoiceField(CardProgram.choices)
    student_until = serializers.DateField(allow_null=True)
    is_youth_eligible = serializers.BooleanField()
    youth_until = serializers.DateField(allow_null=True, help_text="The last eligible day.")
    min_youth_age = serializers.IntegerField()
    max_youth_age = serializers.IntegerField()


def validate_valid_until(valid_until: date) -> None:
    max_valid_until = get_max_valid_until()
    if valid_until < timezone.localdate():
        raise serializers.ValidationError("That date has passed. Enter when your enrolment ends.")
    if valid_until > max_valid_until:
        raise serializers.ValidationError(f"Enter a date in {max_valid_until.year} or earlier.")


class SubmitStudentIdSerializer(CamelCaseSerializer):
    institution = SingleLineField(max_length=120)
    id_number = SingleLineField(max_length=40)
    valid_until = serializers.DateField(validators=[validate_valid_until])
    photo = serializers.FileField(help_text="JPEG, PNG or HEIC.")
    document = serializers.FileField(help_text="PDF, JPEG, PNG or HEIC.")


class CorrectStudentIdSerializer(SubmitStudentIdSerializer):
    """An omitted file stays as it is."""

    photo = serializers.FileField(required=False, help_text="JPEG, PNG or HEIC.")
    document = serializers.FileField(required=False, help_text="PDF, JPEG, PNG or HEIC.")


def validate_time_zone(time_zone: str) -> None:
    if time_zone not in TIME_ZONE_NAMES:
        raise serializers.ValidationError("We don't recognise your phone's time zone.")


class StudentTimeZoneSerializer(CamelCaseSerializer):
    time_zone = serializers.CharField(
        max_length=64, validators=[validate_time_zone], help_text="An IANA name."
    )


class StudentIdSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    state = serializers.ChoiceField(StudentIdState.choices, source="current_state")
    legal_name = serializers.CharField(source="user.legal_name")
    institution = serializers.CharField()
    id_number = serializers.CharField()
    valid_until = serializers.DateField()
    expires_at = serializers.DateTimeField(
        help_text="The end of `validUntil` in the zone of `setStudentTimeZone`, else in Sydney."
    )
    qr_code_value = serializers.SerializerMethodField()
    rejection_reason = OptionalTextField()
    portrait_data_uri = serializers.SerializerMethodField()
    photo_url = serializers.SerializerMethodField()
    created_at = serializers.DateTimeField()

    def get_qr_code_value(self, student_id: StudentId) -> str | None:
        """Null unless the ID is approved."""
        return student_id.id_number if student_id.current_state == StudentIdState.APPROVED else None

    def get_portrait_data_uri(self, student_id: StudentId) -> str:
        return encode_data_uri(student_id.portrait)

    def get_photo_url(self, student_id: StudentId) -> str:
        """Takes the bearer token."""
        return build_public_url("student_id_photo", student_id.id)


class StudentIdStatusSerializer(CamelCaseSerializer):
    current = StudentIdSerializer(
        allow_null=True, help_text="The valid ID if there is one, else the latest application."
    )
    renewal = StudentIdSerializer(
        allow_null=True, help_text="An unapproved application that is newer than the valid ID."
    )
    max_valid_until = serializers.DateField()
    max_file_bytes = serializers.IntegerField()
