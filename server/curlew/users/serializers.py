from typing import Any

from rest_framework import serializers

from curlew.core.currencies import HOME_COUNTRY
from curlew.core.serializer_fields import SingleLineField
from curlew.core.serializers import CamelCaseSerializer, OutputSerializer
from curlew.users.models import AustralianState, StepUpChallenge, User


class PasswordField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=128, trim_whitespace=False, **kwargs)


class AddressSerializer(CamelCaseSerializer):
    street = SingleLineField(max_length=120)
    suburb = SingleLineField(max_length=60)
    state = serializers.ChoiceField(AustralianState.choices)
    postcode = serializers.RegexField(
        r"^[0-9]{4}$", error_messages={"invalid": "Enter all 4 digits"}
    )


class UserSerializer(OutputSerializer):
    address = AddressSerializer(allow_null=True)
    is_mobile_confirmed = serializers.BooleanField()
    residency_country = serializers.SerializerMethodField()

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
            "card_program",
            "created_at",
        ]

    def get_residency_country(self, user: User) -> str:
        return HOME_COUNTRY


class RefreshTokensSerializer(CamelCaseSerializer):
    refresh_token = serializers.CharField(max_length=1000)


class TokenPairSerializer(CamelCaseSerializer):
    access_token = serializers.CharField()
    refresh_token = serializers.CharField()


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
