from zoneinfo import ZoneInfo

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.db import models
from django.db.models import Q
from django.db.models.functions import Lower
from django.utils import timezone

from curlew.core.model_fields import EncryptedTextField
from curlew.core.models import BaseModel

MAX_KYC_RESUBMISSIONS = 3


class KycState(models.TextChoices):
    PENDING = "pending"
    VERIFIED = "verified"
    REJECTED = "rejected"


class KycReviewReason(models.TextChoices):
    MANUAL_CHECK = "manual_check"
    DUPLICATE_IDENTITY = "duplicate_identity"


class CardProgram(models.TextChoices):
    STANDARD = "standard"
    STUDENT = "student"
    YOUTH = "youth"


class SignUpStep(models.TextChoices):
    """The next step of sign-up. A user row exists once the e-mail code is verified."""

    PERSONAL_DETAILS = "personal_details"
    IDENTITY_DOCUMENT = "identity_document"
    COMPLETE = "complete"


class DocumentType(models.TextChoices):
    PASSPORT = "passport"
    DRIVER_LICENCE = "driver_licence"


class AustralianState(models.TextChoices):
    ACT = "ACT", "ACT"
    NSW = "NSW", "NSW"
    NT = "NT", "NT"
    QLD = "QLD", "QLD"
    SA = "SA", "SA"
    TAS = "TAS", "TAS"
    VIC = "VIC", "VIC"
    WA = "WA", "WA"


class UserManager(BaseUserManager["User"]):
    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email=(username or "").lower(), closed_at=None)


class User(BaseModel, AbstractBaseUser, PermissionsMixin):
    """A user of the app, or an operator if `is_staff`."""

    email = models.EmailField(db_index=True)
    mobile = models.CharField(max_length=16)
    mobile_confirmed_at = models.DateTimeField(null=True)

    legal_name = models.CharField(max_length=120, blank=True)
    dob = models.DateField("date of birth", null=True, db_index=True)
    # {"street", "suburb", "state", "postcode"}, as AddressSerializer validates it.
    address = models.JSONField(null=True)
    document_type = models.CharField(max_length=16, choices=DocumentType, blank=True)
    document_number = EncryptedTextField(blank=True)
    licence_state = models.CharField(max_length=3, choices=AustralianState, blank=True)
    licence_card_number = EncryptedTextField(blank=True)

    sign_up_step = models.CharField(
        max_length=20, choices=SignUpStep, default=SignUpStep.PERSONAL_DETAILS
    )
    kyc_state = models.CharField(max_length=10, choices=KycState, default=KycState.PENDING)
    # Why the latest submission went to an operator. It is kept if they reject it.
    kyc_review_reason = models.CharField(
        "review reason",
        max_length=20,
        choices=KycReviewReason,
        blank=True,
        db_default="",
        default="",
    )
    kyc_resubmission_count = models.PositiveSmallIntegerField(db_default=0, default=0)
    card_program = models.CharField(
        max_length=10, choices=CardProgram, default=CardProgram.STANDARD
    )
    # The last valid day of the approved student ID, in `student_time_zone`.
    student_until = models.DateField(null=True)
    # The IANA name that the phone of a student or an applicant last reported.
    student_time_zone_name = models.CharField(max_length=64, blank=True, db_default="", default="")
    password_reset_at = models.DateTimeField(null=True)
    # Set if the latest reset extended a restriction: the start of that restriction.
    restriction_started_at = models.DateTimeField(null=True)
    suspended_at = models.DateTimeField(null=True)
    closed_at = models.DateTimeField(null=True)
    is_staff = models.BooleanField(default=False)

    objects = UserManager()

    USERNAME_FIELD = "email"

    class Meta:
        constraints = [
            models.CheckConstraint(condition=Q(email=Lower("email")), name="user_email_lowercase"),
            # A closed account keeps its address, and a new account can use it too.
            models.UniqueConstraint(
                fields=["email"], condition=Q(closed_at=None), name="user_unique_open_email"
            ),
            models.UniqueConstraint(
                fields=["mobile"],
                condition=Q(mobile_confirmed_at__isnull=False),
                name="user_unique_confirmed_mobile",
            ),
        ]

    def __str__(self) -> str:
        return self.email

    @property
    def is_active(self) -> bool:  # type: ignore[override]
        return self.closed_at is None

    @property
    def is_suspended(self) -> bool:
        return self.suspended_at is not None

    @property
    def can_move_money(self) -> bool:
        return self.is_active and not self.is_suspended and self.kyc_state == KycState.VERIFIED

    @property
    def remaining_resubmission_count(self) -> int:
        if self.kyc_state != KycState.REJECTED:
            return 0
        return max(MAX_KYC_RESUBMISSIONS - self.kyc_resubmission_count, 0)

    @property
    def student_time_zone(self) -> ZoneInfo:
        return ZoneInfo(self.student_time_zone_name or timezone.get_default_timezone_name())

    @property
    def address_lines(self) -> list[str]:
        if self.address is None:
            return []
        return [self.address["street"], "{suburb} {state} {postcode}".format_map(self.address)]

    @property
    def is_mobile_confirmed(self) -> bool:
        return self.mobile_confirmed_at is not None

    @property
    def public_name(self) -> str:
        """The name that other users see: first name and last initial, such as "Mia T."."""
        # A name in one case, as on a passport, is not the user's own spelling.
        is_single_case = self.legal_name.isupper() or self.legal_name.islower()
        name = self.legal_name.title() if is_single_case else self.legal_name
        first_name, *other_names = name.split() or [""]
        return f"{first_name} {other_names[-1][0]}." if other_names else first_name


class Device(BaseModel):
    """A phone on which the user has entered a one-time code."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="devices")
    hardware_id = models.CharField(max_length=100)
    name = models.CharField(max_length=100)
    secret_hash = models.CharField(max_length=64, db_index=True)
    # Base64 DER SubjectPublicKeyInfo of the RSA key that the phone's biometrics unlock.
    biometric_public_key = models.TextField(blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "hardware_id"], name="device_unique_per_user")
        ]


class DeviceLogin(BaseModel):
    """One sign-in on a device. Its tokens are valid only while this row exists."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="logins")
    device = models.ForeignKey(Device, on_delete=models.CASCADE, related_name="logins")
    refresh_generation = models.PositiveIntegerField(default=0)
    last_refreshed_at = models.DateTimeField(default=timezone.now)


class StepUpChallenge(BaseModel):
    """A single-use value for a device's biometric key to sign."""

    device = models.ForeignKey(Device, on_delete=models.CASCADE, related_name="+")
    payload = models.CharField(max_length=64)
    expires_at = models.DateTimeField(db_index=True)
    # The action that used the challenge. Blank while it is unused.
    action_id = models.TextField(blank=True)


class CodePurpose(models.TextChoices):
    SIGN_UP = "sign_up"
    SIGN_IN = "sign_in"
    PASSWORD_RESET = "password_reset"
    EMAIL_CHANGE = "email_change"
    MOBILE_CONFIRMATION = "mobile_confirmation"


class OneTimeCode(BaseModel):
    """A code sent to `email`, `mobile` or both. Using the code deletes its row."""

    purpose = models.CharField(max_length=20, choices=CodePurpose)
    # None for an unauthenticated request: sign-up and password reset.
    user = models.ForeignKey(
        User, on_delete=models.CASCADE, null=True, related_name="one_time_codes"
    )
    email = models.EmailField(blank=True, db_index=True)
    mobile = models.CharField(max_length=16, blank=True)
    # A decoy hides whether an account uses `email`. The API treats it as any other code, but its
    # mail contains an explanation instead of the code, and no input matches it.
    is_decoy = models.BooleanField(default=False)
    # Issued past a limit that anyone can exhaust; see `fallback_codes`. It cannot be resent.
    is_fallback = models.BooleanField(db_default=False, default=False)
    code_hash = models.CharField(max_length=64)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    sent_at = models.DateTimeField(db_index=True)
