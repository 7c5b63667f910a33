from datetime import datetime, timedelta
from decimal import Decimal

from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from curlew.core.model_fields import WALLET_AMOUNT
from curlew.core.models import BaseModel
from curlew.core.money import ZERO, round_down
from curlew.ledger.models import Transaction
from curlew.users.models import User

MIN_PARTICIPANT_COUNT = 2
MAX_PARTICIPANT_COUNT = 20
MAX_TITLE_LENGTH = 80
MAX_NAME_LENGTH = 60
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


ACTIVE_SHARE_STATES = (ShareState.REQUESTED, ShareState.PAID)
UNPAID_SHARE_STATES = (ShareState.REQUESTED, ShareState.DECLINED)
# Selects the shares whose `is_active` is true.
ACTIVE_SHARE_FILTER = Q(state__in=ACTIVE_SHARE_STATES, amount__gt=F("repaid_amount"))


def get_reminder_interval_end(reminded_at: datetime | None) -> datetime | None:
    """Return when the REMINDER_INTERVAL from `reminded_at` ends, or None if none applies now."""
    if reminded_at is None:
        return None
    ends_at = reminded_at + REMINDER_INTERVAL
    return ends_at if timezone.now() < ends_at else None


class BillSplit(BaseModel):
    """A bill that `owner` paid. A transaction locks this row before it changes a share."""

    owner = models.ForeignKey(User, on_delete=models.PROTECT, related_name="splits", db_index=False)
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    total = models.DecimalField(**WALLET_AMOUNT)
    # How far `total` has fallen with the price of `source_transaction`.
    refunded_amount = models.DecimalField(**WALLET_AMOUNT, default=ZERO)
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
    def base_total(self) -> Decimal:
        """The total that the split was created with."""
        return self.total + self.refunded_amount

    @property
    def paid_amount(self) -> Decimal:
        shares = self._list_shares(ShareState.PAID)
        kept_amount = sum((share.amount - share.repaid_amount for share in shares), ZERO)
        return kept_amount - self.repayment_due

    @property
    def outstanding_amount(self) -> Decimal:
        return sum((share.amount for share in self._list_shares(ShareState.REQUESTED)), ZERO)

    @property
    def repayment_due(self) -> Decimal:
        return sum((share.repayment_due for share in self.shares.all()), ZERO)

    @property
    def assigned_shares(self) -> list["SplitShare"]:
        return [share for share in self.shares.all() if share.is_owner or share.is_active]

    @property
    def unassigned_base_amount(self) -> Decimal:
        """The part of `base_total` that declined, cancelled and repaid shares have left."""
        return self.base_total - sum(share.base_amount for share in self.assigned_shares)

    @property
    def unassigned_amount(self) -> Decimal:
        return self.prorate_amount(self.unassigned_base_amount)

    def prorate_amount(self, base_amount: Decimal) -> Decimal:
        """Scale a part of `base_total` to `total`. Rounding down keeps the parts within it."""
        return round_down(base_amount * self.total / self.base_total, self.currency)

    def _list_shares(self, state: ShareState) -> list["SplitShare"]:
        return [share for share in self.shares.all() if share.state == state]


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
    # What the owner calls a participant who has no account.
    invitee_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    # The owner's share starts as paid. Like a share that was paid in cash, it has no transactions.
    is_owner = models.BooleanField(default=False)
    # The participant's part of the split's `base_total`.
    base_amount = models.DecimalField(**WALLET_AMOUNT)
    # What is requested, or what was paid.
    amount = models.DecimalField(**WALLET_AMOUNT)
    # The part of a paid `amount` that the owner has returned.
    repaid_amount = models.DecimalField(**WALLET_AMOUNT, default=ZERO)
    state = models.CharField(max_length=10, choices=ShareState, default=ShareState.REQUESTED)
    paid_transaction = models.OneToOneField(
        Transaction, on_delete=models.PROTECT, null=True, related_name="paid_share"
    )
    received_transaction = models.OneToOneField(
        Transaction, on_delete=models.PROTECT, null=True, related_name="received_share"
    )
    invite_token = models.CharField(max_length=16, null=True, blank=True, unique=True)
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
                fields=["split", "participant_mobile"],
                condition=Q(state__in=[ShareState.REQUESTED, ShareState.PAID]),
                name="share_unique_mobile",
            ),
            models.CheckConstraint(
                condition=Q(amount__gt=0) | Q(is_owner=True, amount=0), name="share_amount_positive"
            ),
            models.CheckConstraint(
                condition=Q(state=ShareState.PAID, is_owner=False)
                | Q(paid_transaction__isnull=True),
                name="share_transaction_matches_state",
            ),
        ]

    @property
    def participant_name(self) -> str | None:
        return self.participant.public_name if self.participant else self.invitee_name or None

    @property
    def has_account(self) -> bool:
        return self.participant_id is not None

    @property
    def is_active(self) -> bool:
        """Whether the share is requested, or is paid and has not been repaid in full."""
        return self.state in ACTIVE_SHARE_STATES and self.amount > self.repaid_amount

    @property
    def is_paid_in_cash(self) -> bool:
        return self.state == ShareState.PAID and not (self.is_owner or self.paid_transaction_id)

    @property
    def current_amount(self) -> Decimal:
        """The participant's part of the split's current `total`."""
        return self.split.prorate_amount(self.base_amount)

    @property
    def repayment_due(self) -> Decimal:
        """What the participant has paid above `current_amount` and has not got back."""
        if self.state != ShareState.PAID or self.is_owner:
            return ZERO
        return max(self.amount - self.repaid_amount - self.current_amount, ZERO)

    @property
    def underpaid_amount(self) -> Decimal:
        """How far `current_amount` has risen above what the owner kept of a paid share."""
        if self.state != ShareState.PAID or self.is_owner:
            return ZERO
        return max(self.current_amount - (self.amount - self.repaid_amount), ZERO)

    @property
    def next_reminder_at(self) -> datetime | None:
        """When a requested share's current REMINDER_INTERVAL ends, or None."""
        if self.state != ShareState.REQUESTED:
            return None
        return get_reminder_interval_end(self.reminded_at)

    @property
    def can_remind(self) -> bool:
        return self.state == ShareState.REQUESTED and self.next_reminder_at is None
