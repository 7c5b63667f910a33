from rest_framework import serializers

from curlew.account_security.selectors import EmergencyCodeState
from curlew.core.serializer_fields import MobileField
from curlew.core.serializers import CamelCaseSerializer, OutputSerializer
from curlew.users.models import Device
from curlew.users.serializers import (
    AddressSerializer,
    DeviceCredentialsSerializer,
    DocumentNumberField,
    LowercaseEmailField,
    NewPasswordField,
    PasswordField,
    StepUpSerializer,
    SubmitCodeSerializer,
)
from curlew.users.step_up import parse_public_key

MIN_KEY_SIZE_BITS = 2048


def validate_public_key(encoded_key: str) -> None:
    public_key = parse_public_key(encoded_key)
    if public_key is None or public_key.key_size < MIN_KEY_SIZE_BITS:
        raise serializers.ValidationError("We couldn't set up biometrics on this device.")


class ChangeAddressSerializer(StepUpSerializer):
    address = AddressSerializer()


class RequestEmailChangeSerializer(StepUpSerializer):
    email = LowercaseEmailField()


class RequestMobileChangeSerializer(StepUpSerializer):
    mobile = MobileField()


class ChangePasswordSerializer(CamelCaseSerializer):
    current_password = PasswordField()
    new_password = NewPasswordField()


class VerifyPasswordSerializer(CamelCaseSerializer):
    password = PasswordField()


class RequestPasswordResetSerializer(CamelCaseSerializer):
    email = LowercaseEmailField()


class ResetPasswordSerializer(SubmitCodeSerializer):
    """`documentNumber` is needed once an ID is on file, unless an operator has waived it."""

    new_password = NewPasswordField()
    document_number = DocumentNumberField(required=False, allow_blank=True)


class EnrolBiometricKeySerializer(CamelCaseSerializer):
    """`publicKey` is an RSA key as base64 DER SubjectPublicKeyInfo."""

    public_key = serializers.CharField(max_length=1000, validators=[validate_public_key])
    password = PasswordField()


class CreateSignInChallengeSerializer(DeviceCredentialsSerializer):
    pass


class SignInWithBiometricsSerializer(DeviceCredentialsSerializer):
    """`signature` is base64 RSASSA-PKCS1-v1_5 with SHA-256 over the challenge's `payload`."""

    challenge_id = serializers.UUIDField()
    signature = serializers.CharField(max_length=1000)


class DeviceSerializer(OutputSerializer):
    """A known device. `lastActiveAt` is null while it is signed out."""

    is_current = serializers.BooleanField()
    has_biometric_key = serializers.BooleanField()
    last_active_at = serializers.DateTimeField(allow_null=True)

    class Meta:
        model = Device
        fields = ["id", "name", "is_current", "has_biometric_key", "last_active_at", "created_at"]


class EmergencyCodeStatusSerializer(CamelCaseSerializer):
    state = serializers.ChoiceField(EmergencyCodeState.choices)
    page_url = serializers.URLField()
    issued_at = serializers.DateTimeField(allow_null=True)
    used_at = serializers.DateTimeField(allow_null=True)


class IssueEmergencyCodeSerializer(StepUpSerializer):
    """With `requiresConfirmation`, the state is `unconfirmed` until `confirmEmergencyCode`."""

    requires_confirmation = serializers.BooleanField(required=False)


class ConfirmEmergencyCodeSerializer(CamelCaseSerializer):
    code = serializers.CharField(max_length=40)


class EmergencyCodeSerializer(CamelCaseSerializer):
    """The only response that contains `code`."""

    code = serializers.CharField()
    page_url = serializers.URLField()
