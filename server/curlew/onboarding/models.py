from django.db import models

from curlew.core.models import BaseModel
from curlew.users.models import OneTimeCode, User


class SignUpAttempt(BaseModel):
    """The first step of a sign-up, stored until its code verifies the e-mail address."""

    one_time_code = models.OneToOneField(OneTimeCode, on_delete=models.CASCADE, related_name="+")
    mobile = models.CharField(max_length=16)
    password_hash = models.CharField(max_length=128)


class IdentityCheckState(models.TextChoices):
    PENDING = "pending", "Waiting for the verifier"
    MANUAL_REVIEW = "manual_review", "Needs review"
    APPROVED = "approved"
    REJECTED = "rejected"
    # Out of the operators' queue. For the user it is the same as REJECTED.
    DISMISSED = "dismissed", "Rejected and dismissed"


class IdentityCheck(BaseModel):
    """The check of a user's latest submission. A resubmission restarts it."""

    user = models.OneToOneField(User, on_delete=models.PROTECT, related_name="identity_check")
    state = models.CharField(
        max_length=16, choices=IdentityCheckState, default=IdentityCheckState.PENDING, db_index=True
    )
    verifier_ref = models.CharField("verifier's reference", max_length=100, blank=True)
    verifier_reason = models.TextField("verifier's reason", blank=True)
    # Set until an operator approves the check, so that the verifier cannot pass a resubmission.
    is_rejected_by_operator = models.BooleanField(
        "rejected by an operator", db_default=False, default=False
    )
    decided_at = models.DateTimeField(null=True)

    def __str__(self) -> str:
        return f"Identity check of {self.user.legal_name}"
