from django.db import models
from django.db.models import Q
from django.utils import timezone

from curlew.core.model_fields import WALLET_AMOUNT
from curlew.core.models import BaseModel
from curlew.core.money import ZERO
from curlew.ledger.models import Transaction
from curlew.users.models import User


class CashbackState(models.TextChoices):
    PENDING = "pending"
    PAID = "paid"
    REVERSED = "reversed"


class CashbackEntryManager(models.Manager["CashbackEntry"]):
    def filter_due(self) -> models.QuerySet["CashbackEntry"]:
        return self.filter(state=CashbackState.PENDING, payable_on__lte=timezone.localdate())


class CashbackEntry(BaseModel):
    """The cash back of one purchase. It changes only under the user's lock."""

    user = models.ForeignKey(
        User, on_delete=models.PROTECT, related_name="cashback_entries", db_index=False
    )
    transaction = models.OneToOneField(
        Transaction, on_delete=models.PROTECT, related_name="cashback_entry"
    )
    # Net of refunds, so zero once reversed.
    amount_aud = models.DecimalField(**WALLET_AMOUNT)
    state = models.CharField(max_length=10, choices=CashbackState)
    payable_on = models.DateField()
    # Stays set if the entry is reversed after its payout.
    paid_at = models.DateTimeField(null=True)

    objects = CashbackEntryManager()

    class Meta:
        verbose_name_plural = "cashback entries"
        indexes = [
            models.Index(fields=["user", "-created_at", "-id"], name="cashback_by_user"),
            models.Index(fields=["user", "state", "-created_at", "-id"], name="cashback_by_state"),
            models.Index(
                fields=["payable_on"], condition=Q(state=CashbackState.PENDING), name="cashback_due"
            ),
        ]
        constraints = [
            models.CheckConstraint(condition=Q(amount_aud__gte=0), name="cashback_not_negative")
        ]


class MonthlyCashbackTotal(BaseModel):
    """The sums of the entries that a user earned in one month, so that totals read no entries."""

    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+", db_index=False)
    # The first day of the month.
    month = models.DateField()
    earned_aud = models.DecimalField(**WALLET_AMOUNT, default=ZERO)
    # The part of `earned_aud` that has reached the AUD wallet.
    paid_aud = models.DecimalField(**WALLET_AMOUNT, default=ZERO)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "month"], name="cashback_total_unique_month")
        ]
