from datetime import datetime, timedelta
from decimal import Decimal

from django.db import models
from django.db.models import Q
from django.utils import timezone

from curlew.core.model_fields import WALLET_AMOUNT
from curlew.core.models import BaseModel
from curlew.core.money import ZERO
from curlew.ledger.models import Transaction
from curlew.users.models import User

MIN_PARTICIPANT_COUNT = 2
MAX_PARTICIPANT_COUNT = 20
MAX_TITLE_LENGTH = 80
REMINDER_INTERVAL = timedelta(hours=24)


class SplitMode(models.TextChoices):
    EQUAL = "equal"
    CUSTOM = "custom"


class SplitState(models.TextChoices):
    # At least one share is requested.
    OPEN = "open"
    # Every share was paid, declined or cancelled individually.
    COMPLETED = "completed"
    CANCELLED = "cancelled"


class ShareState(models.TextChoices):
    REQUESTED = "requested"
    PAID = "paid"
    DECLINED = "declined"
    CANCELLED = "cancelled"


class BillSplit(BaseModel):
    """A bill that `owner` paid. A transaction locks this row before it changes a share."""

    owner = models.ForeignKey(User, on_delete=models.PROTECT, related_name="splits", db_index=False)
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    total = models.DecimalField(**WALLET_AMOUNT)
    currency = models.CharField(max_length=3)
    mode = models.CharField(max_length=10, choices=SplitMode)
    state = models.CharField(max_length=10, choices=SplitState, default=SplitState.OPEN)
    source_transaction = models.ForeignKey(
        Transaction, on_delete=models.PROTECT, null=True, related_name="splits"
    )

    class Meta:
        indexes = [
            models.Index(fields=["owner", "-created_at", "-id"], name="split_by_owner"),
            models.Index(
                fields=["owner", "-created_at", "-id"],
                condition=Q(state=SplitState.OPEN),
                name="split_open_by_owner",
            ),
        ]

    @property
    def paid_amount(self) -> Decimal:
        return self._sum_shares(ShareState.PAID)

    @property
    def outstanding_amount(self) -> Decimal:
        return self._sum_shares(ShareState.REQUESTED)

    def _sum_shares(self, state: ShareState) -> Decimal:
        return sum((share.amount for share in self.shares.all() if share.state == state), ZERO)


class SplitShare(BaseModel):
    split = models.ForeignKey(
        BillSplit, on_delete=models.PROTECT, related_name="shares", db_index=False
    )
    sort_index = models.PositiveSmallIntegerField()
    participant_mobile = models.CharField(max_length=16)
    # Null until a verified account confirms `participant_mobile`.
    participant = models.ForeignKey(
        User, on_delete=models.PROTECT, null=True, related_name="split_shares", db_index=False
    )
    # The owner's share starts as paid, and has no transactions.
    is_owner = models.BooleanField(default=False)
    amount = models.DecimalField(**WALLET_AMOUNT)
    state = models.CharField(max_length=10, choices=ShareState, default=ShareState.REQUESTED)
    paid_transaction = models.OneToOneField(
        Transaction, on_delete=models.PROTECT, null=True, related_name="paid_share"
    )
    received_transaction = models.OneToOneField(
        Transaction, on_delete=models.PROTECT, null=True, related_name="received_share"
    )
    invited_at = models.DateTimeField(null=True)
    reminded_at = models.DateTimeField(null=True)

    class Meta:
        ordering = ["sort_index"]
        indexes = [
            models.Index(
                fields=["participant", "-created_at", "-id"],
                condition=Q(is_owner=False),
                name="share_by_participant",
            ),
            models.Index(
                fields=["participant", "-created_at", "-id"],
                condition=Q(state=ShareState.REQUESTED),
                name="share_open_by_participant",
            ),
            models.Index(
                fields=["participant_mobile"],
                condition=Q(state=ShareState.REQUESTED, participant__isnull=True),
                name="share_invited_by_mobile",
            ),
        ]
        constraints = [
            models.UniqueConstraint(
                fields=["split", "participant_mobile"], name="share_unique_mobile"
            ),
            models.CheckConstraint(condition=Q(amount__gt=0), name="share_amount_positive"),
            models.CheckConstraint(
                condition=Q(state=ShareState.PAID, is_owner=False)
                ^ Q(paid_transaction__isnull=True),
                name="share_transaction_matches_state",
            ),
        ]

    @property
    def participant_name(self) -> str | None:
        return self.participant.public_name if self.participant else None

    @property
    def next_reminder_at(self) -> datetime | None:
        """When a requested share's current REMINDER_INTERVAL ends, or None."""
        if self.state != ShareState.REQUESTED or self.reminded_at is None:
            return None
        next_reminder_at = self.reminded_at + REMINDER_INTERVAL
        return next_reminder_at if next_reminder_at > timezone.now() else None

    @property
    def can_remind(self) -> bool:
        return self.state == ShareState.REQUESTED and self.next_reminder_at is None
