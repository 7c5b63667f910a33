from django.db import models

from curlew.core.models import BaseModel
from curlew.purchases.models import Purchase
from curlew.users.models import User

MAX_NOTE_LENGTH = 1000


class DisputeReason(models.TextChoices):
    UNRECOGNIZED = "unrecognized"
    DUPLICATE_CHARGE = "duplicate_charge"
    WRONG_AMOUNT = "wrong_amount"
    NOT_RECEIVED = "not_received"
    NOT_AS_DESCRIBED = "not_as_described"
    REFUND_MISSING = "refund_missing"
    CASH_NOT_DISPENSED = "cash_not_dispensed"
    OTHER = "other"


class DisputeState(models.TextChoices):
    OPEN = "open"
    UPHELD = "upheld"
    REJECTED = "rejected"


class Dispute(BaseModel):
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="disputes")
    purchase = models.OneToOneField(Purchase, on_delete=models.PROTECT, related_name="dispute")
    reason = models.CharField(max_length=20, choices=DisputeReason)
    note = models.TextField(max_length=MAX_NOTE_LENGTH, blank=True)
    state = models.CharField(max_length=10, choices=DisputeState, default=DisputeState.OPEN)
    # The operator's explanation, which the user reads.
    resolution_note = models.TextField(blank=True)
    resolved_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [models.Index(fields=["state", "created_at"], name="dispute_queue")]
