from django.db import models

from curlew.core.models import BaseModel
from curlew.users.models import User


class NotificationCategory(models.TextChoices):
    PURCHASES = "purchases"
    PAYMENTS = "payments"
    SPLITS = "splits"
    CASHBACK = "cashback"
    RATES = "rates"
    ACCOUNT = "account"
    SECURITY = "security"


class SubjectType(models.TextChoices):
    """What a notification opens in the app."""

    TRANSACTION = "transaction"
    LOAD = "load"
    CARD = "card"
    SPLIT = "split"
    CASHBACK = "cashback"
    STUDENT_ID = "student_id"
    CARD_PROGRAM = "card_program"
    RATE_TARGET = "rate_target"
    PAYMENT_APPROVAL = "payment_approval"
    SECURITY = "security"


class Notification(BaseModel):
    user = models.ForeignKey(
        User, on_delete=models.CASCADE, related_name="notifications", db_index=False
    )
    category = models.CharField(max_length=16, choices=NotificationCategory)
    title = models.TextField()
    body = models.TextField()
    subject_type = models.CharField(max_length=20, choices=SubjectType)
    subject_id = models.UUIDField(null=True)
    read_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [models.Index(fields=["user", "-created_at", "-id"], name="notification_inbox")]
