import re
from datetime import datetime
from typing import Any

from django.contrib.auth.password_validation import validate_password
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from curlew.core.currencies import HOME_COUNTRY
from curlew.core.dates import compute_seconds_until
from curlew.core.serializer_fields import SEPARATOR_PATTERN, MoneyField, SingleLineField
from curlew.core.serializers import CamelCaseSerializer, OutputSerializer
from curlew.users.card_programs import get_current_program
from curlew.users.guards import RESTRICTION_CAP_AUD, get_reset_restriction_end
from curlew.users.models import (
    AustralianState,
    CardProgram,
    KycReviewReason,
    OneTimeCode,
    StepUpChallenge,
    User,
)
from curlew.users.one_time_codes import CODE_LENGTH, CODE_LIFETIME, RESEND_DELAY

MIN_AUSTRALIAN_POSTCODE = "0200"


class PasswordField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=128, trim_whitespace=False, **kwargs)


class NewPasswordField(PasswordField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validators=[validate_password], **kwargs)

    def to_internal_value(self, data: Any) -> str:
        password = super().to_internal_value(data)
        if password.isspace():
            raise serializers.ValidationError("Choose a password that isn't only spaces.")
        return password


class LowercaseEmailField(serializers.EmailField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class DocumentNumberField(serializers.CharField):
    """An ID number in upper case, without spaces or dashes. Formats differ by state."""

    default_error_messages = {"invalid": "Enter the number as it's shown on your ID."}

    def to_internal_value(self, data: Any) -> str:
        number = re.sub(SEPARATOR_PATTERN, "", super().to_internal_value(data)).upper()
        if not re.fullmatch(r"[A-Z0-9]{4,20}", number):
            self.fail("invalid")
        return number


class AddressSerializer(CamelCaseSerializer):
    street = SingleLineField(max_length=120)
    suburb = SingleLineField(max_length=60)
    state = serializers.ChoiceField(AustralianState.choices)
    postcode = serializers.RegexField(
        r"^[0-9]{4}$", error_messages={"invalid": "Enter all 4 digits"}
    )

    def validate_postcode(self, postcode: str) -> str:
        if postcode < MIN_AUSTRALIAN_POSTCODE:
            raise serializers.ValidationError("Check the postcode")
        return postcode


class ViewerSerializer(CamelCaseSerializer):
    # The base of outputs that depend on who reads them. It takes `context={"viewer": user}`.

    @property
    def viewer(self) -> User:
        viewer: User = self.context["viewer"]
        return viewer


class UserSerializer(OutputSerializer):
    address = AddressSerializer(allow_null=True)
    is_mobile_confirmed = serializers.BooleanField()
    kyc_review_reason = serializers.SerializerMethodField()
    remaining_resubmission_count = serializers.IntegerField(
        help_text="How many more times a rejected user can submit their details. Otherwise 0."
    )
    is_suspended = serializers.BooleanField()
    residency_country = serializers.SerializerMethodField()
    card_program = serializers.SerializerMethodField()
    restricted_until = serializers.SerializerMethodField()
    restriction_cap_aud = MoneyField(
        default=RESTRICTION_CAP_AUD,
        help_text="Until `restrictedUntil`, the cap on loads and the cap on online spending.",
    )

    class Meta:
        model = User
        fields = [
            "id",
            "email",
            "mobile",
            "is_mobile_confirmed",
            "legal_name",
            "dob",
            "address",
            "residency_country",
            "sign_up_step",
            "kyc_state",
            "kyc_review_reason",
            "remaining_resubmission_count",
            "is_suspended",
            "card_program",
            "restricted_until",
            "restriction_cap_aud",
            "created_at",
        ]

    def get_residency_country(self, user: User) -> str:
        return HOME_COUNTRY

    @extend_schema_field(serializers.ChoiceField(KycReviewReason.choices, allow_null=True))
    def get_kyc_review_reason(self, user: User) -> str | None:
        return user.kyc_review_reason or None

    @extend_schema_field(serializers.ChoiceField(CardProgram.choices))
    def get_card_program(self, user: User) -> CardProgram:
        return get_current_program(user)

    def get_restricted_until(self, user: User) -> datetime | None:
        """When the restriction after a password reset ends. Null if none applies."""
        return get_reset_restriction_end(user)


class DeviceCredentialsSerializer(CamelCaseSerializer):
    hardware_id = serializers.CharField(max_length=100)
    device_secret = serializers.CharField(max_length=100)


class RefreshTokensSerializer(CamelCaseSerializer):
    refresh_token = serializers.CharField(max_length=1000)


class TokenPairSerializer(CamelCaseSerializer):
    access_token = serializers.CharField()
    refresh_token = serializers.CharField()


class LoginSerializer(CamelCaseSerializer):
    """`deviceSecret` is null when the device keeps the secret that it already has."""

    access_token = serializers.CharField(source="tokens.access_token")
    refresh_token = serializers.CharField(source="tokens.refresh_token")
    device_secret = serializers.CharField(allow_null=True)
    user = UserSerializer()


class OneTimeCodeSerializer(CamelCaseSerializer):
    """Identifies a code that was sent. It never contains the code.

    `isFallback` means that the limits of the account or the IP address are exhausted. A sign-in
    code was then sent only if the password was correct, and a reset code may be one that was
    mailed minutes ago. Such a code cannot be resent: repeat the request that returned it.
    """

    code_id = serializers.UUIDField(source="id")
    is_sent_to_mobile = serializers.SerializerMethodField()
    is_fallback = serializers.BooleanField()
    lifetime_seconds = serializers.SerializerMethodField()
    resend_delay_seconds = serializers.SerializerMethodField()

    def get_is_sent_to_mobile(self, one_time_code: OneTimeCode) -> bool:
        return bool(one_time_code.mobile)

    def get_lifetime_seconds(self, one_time_code: OneTimeCode) -> int:
        return compute_seconds_until(one_time_code.sent_at + CODE_LIFETIME)

    def get_resend_delay_seconds(self, one_time_code: OneTimeCode) -> int:
        return int(RESEND_DELAY.total_seconds())


class SubmitCodeSerializer(CamelCaseSerializer):
    code_id = serializers.UUIDField()
    code = serializers.RegexField(
        rf"^[0-9]{{{CODE_LENGTH}}}$", error_messages={"invalid": f"Enter all {CODE_LENGTH} digits"}
    )


class StepUpChallengeSerializer(OutputSerializer):
    class Meta:
        model = StepUpChallenge
        fields = ["id", "payload"]


class StepUpProofSerializer(CamelCaseSerializer):
    """Either `password`, or `challengeId` with `signature`."""

    password = PasswordField(required=False)
    challenge_id = serializers.UUIDField(required=False)
    signature = serializers.CharField(required=False, max_length=1000)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if set(attrs) not in ({"password"}, {"challenge_id", "signature"}):
            raise serializers.ValidationError("Send password, or challengeId with signature.")
        return attrs


class StepUpSerializer(CamelCaseSerializer):
    # The base of every request that step-up proof can guard.
    step_up_proof = StepUpProofSerializer(required=False)
