import uuid
from typing import cast

from django.conf import settings
from django.contrib.contenttypes.models import ContentType
from django.db import models
from django.db.models import Q
from django.utils import timezone

from curlew.core.model_fields import WALLET_AMOUNT, EncryptedTextField


class BaseModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        abstract = True

    def __str__(self) -> str:
        return f"{self._meta.verbose_name} {self.id}"


class RateLimitCounter(models.Model):
    key = models.CharField(primary_key=True, max_length=64)
    attempt_count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return self.key


class ApprovalRequestState(models.TextChoices):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class ApprovalRequest(BaseModel):
    """An operator's action on a record, stored until a second operator approves or rejects it."""

    record_type = models.ForeignKey(ContentType, on_delete=models.PROTECT, related_name="+")
    record_id = models.UUIDField()
    record_label = models.TextField()
    # The user that the record belongs to, if any.
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.PROTECT, null=True, related_name="+"
    )
    action_name = models.SlugField(db_index=False)
    action_label = models.TextField("action")
    # The action's form as it was submitted. It can contain bank and contact details.
    form_data_json = EncryptedTextField()
    credit_aud = models.DecimalField("credit (AUD)", **WALLET_AMOUNT)

    state = models.CharField(
        max_length=10, choices=ApprovalRequestState, default=ApprovalRequestState.PENDING
    )
    requested_by = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.PROTECT, related_name="+"
    )
    decided_by = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.PROTECT, null=True, related_name="+"
    )
    decided_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["record_id", "action_name"],
                condition=Q(state=ApprovalRequestState.PENDING),
                name="approval_request_unique_pending",
            )
        ]

    def __str__(self) -> str:
        return f"{self.action_label}: {self.record_label}"

    @property
    def record_model(self) -> type[models.Model]:
        return cast(type[models.Model], self.record_type.model_class())
