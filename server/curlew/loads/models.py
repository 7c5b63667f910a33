from datetime import timedelta

from django.db import models
from django.db.models import Q
from django.utils import timezone

from curlew.core.model_fields import WALLET_AMOUNT
from curlew.core.models import BaseModel
from curlew.idempotency.models import IdempotencyRecord
from curlew.ledger.models import Transaction
from curlew.users.models import User

# The processor keeps an idempotency key for 24 hours; a later retry could charge again.
RETRY_PERIOD = timedelta(hours=20)
# Longer than RETRY_PERIOD, so that no retry is in flight when an operator decides.
OPERATOR_DECISION_DELAY = timedelta(hours=24)


class CardBrand(models.TextChoices):
    VISA = "visa"
    MASTERCARD = "mastercard"


class FundingCard(BaseModel):
    """A debit card that the processor stores. Loads reference it, so removal is a soft delete."""

    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="funding_cards")
    processor_ref = models.CharField(max_length=100)
    fingerprint = models.CharField(max_length=100)
    brand = models.CharField(max_length=16, choices=CardBrand)
    last4 = models.CharField(max_length=4)
    last_used_at = models.DateTimeField(default=timezone.now)
    removed_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["user", "fingerprint"],
                condition=Q(removed_at=None),
                name="funding_card_unique_per_user",
            )
        ]

    def __str__(self) -> str:
        return f"{self.get_brand_display()} •••• {self.last4}"


class LoadState(models.TextChoices):
    PENDING = "pending"
    SETTLED = "settled"
    DECLINED = "declined"


class Load(BaseModel):
    """An attempt to charge a funding card. It is pending until the charge's outcome is known."""

    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="loads", db_index=False)
    funding_card = models.ForeignKey(FundingCard, on_delete=models.PROTECT, related_name="+")
    idempotency_record = models.OneToOneField(
        IdempotencyRecord, on_delete=models.PROTECT, related_name="+"
    )
    amount = models.DecimalField(**WALLET_AMOUNT)
    state = models.CharField(max_length=10, choices=LoadState, default=LoadState.PENDING)
    charge_ref = models.TextField(blank=True)
    decline_reason = models.TextField(blank=True)
    # Null unless `state` is SETTLED, so pending and declined loads are not in the user's history.
    transaction = models.OneToOneField(
        Transaction, on_delete=models.PROTECT, null=True, related_name="+"
    )

    class Meta:
        indexes = [
            models.Index(fields=["user", "created_at"], name="load_by_user"),
            models.Index(
                fields=["created_at"], condition=Q(state=LoadState.PENDING), name="load_pending"
            ),
        ]
        constraints = [
            models.CheckConstraint(condition=Q(amount__gt=0), name="load_amount_positive")
        ]

    @property
    def processor_key(self) -> str:
        """The charge's idempotency key. `user_id` prefixes it because keys are unique per user."""
        return f"{self.user_id}:{self.idempotency_record.key}"

    @property
    def needs_operator(self) -> bool:
        is_overdue = timezone.now() >= self.created_at + OPERATOR_DECISION_DELAY
        return self.state == LoadState.PENDING and is_overdue
