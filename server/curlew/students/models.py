from datetime import datetime, time, timedelta

from django.db import models
from django.db.models import Q
from django.utils import timezone

from curlew.core.models import BaseModel
from curlew.users.models import User


class StudentIdState(models.TextChoices):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    EXPIRED = "expired"
    REVOKED = "revoked"


# The states that become EXPIRED after `valid_until`.
OPEN_STATES = [StudentIdState.PENDING, StudentIdState.APPROVED]


def build_upload_path(student_id: "StudentId", filename: str) -> str:
    # A path is never reused, so a repeated deletion cannot remove a later correction's file.
    return f"student_ids/{student_id.id}/{student_id.correction_count}-{filename}"


class StudentId(BaseModel):
    """One application for a student ID. A renewal is a new row beside the approved one."""

    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="student_ids")
    institution = models.CharField(max_length=120)
    id_number = models.CharField("ID number", max_length=40)
    valid_until = models.DateField()
    photo = models.FileField(upload_to=build_upload_path)
    # A small square JPEG of the photo, which responses embed so that the ID opens offline.
    portrait = models.BinaryField()
    document = models.FileField(upload_to=build_upload_path)
    state = models.CharField(max_length=10, choices=StudentIdState, default=StudentIdState.PENDING)
    rejection_reason = models.TextField(blank=True)
    reviewed_at = models.DateTimeField(null=True)
    correction_count = models.PositiveIntegerField("corrections", db_default=0, default=0)

    class Meta:
        verbose_name = "student ID"
        constraints = [
            models.UniqueConstraint(
                fields=["user", "state"],
                condition=Q(state__in=OPEN_STATES),
                name="student_id_unique_open_state",
            )
        ]
        indexes = [models.Index(fields=["state", "valid_until"], name="student_id_state_expiry")]

    def __str__(self) -> str:
        return f"{self.institution} {self.id_number}"

    @property
    def file_paths(self) -> set[str]:
        return {str(self.photo), str(self.document)}

    @property
    def expires_at(self) -> datetime:
        next_day = self.valid_until + timedelta(days=1)
        return datetime.combine(next_day, time.min, self.user.student_time_zone)

    @property
    def current_state(self) -> StudentIdState:
        """The state as of now. The stored `state` is stale until `expire_eligibility` runs."""
        if self.state in OPEN_STATES and self.expires_at <= timezone.now():
            return StudentIdState.EXPIRED
        return StudentIdState(self.state)
