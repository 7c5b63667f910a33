from django.db import models
from django.db.models import Q

from curlew.core.model_fields import EXCHANGE_RATE, WALLET_AMOUNT
from curlew.core.models import BaseModel
from curlew.ledger.models import Transaction
from curlew.users.models import User


class RateTargetState(models.TextChoices):
    ACTIVE = "active"
    NOTIFIED = "notified"
    SWAPPED = "swapped"
    INSUFFICIENT_FUNDS = "insufficient_funds"
    ACCOUNT_UNAVAILABLE = "account_unavailable"
    CANCELLED = "cancelled"


class RateTarget(BaseModel):
    """Triggers once, when one `from_currency` buys at least `target_rate` of `to_currency`."""

    user = models.ForeignKey(
        User, on_delete=models.PROTECT, related_name="rate_targets", db_index=False
    )
    from_currency = models.CharField(max_length=3)
    to_currency = models.CharField(max_length=3)
    target_rate = models.DecimalField(**EXCHANGE_RATE)
    # Null for a target that only notifies. The amount is not reserved.
    sell_amount = models.DecimalField(**WALLET_AMOUNT, null=True)

    state = models.CharField(max_length=20, choices=RateTargetState, default=RateTargetState.ACTIVE)
    reached_rate = models.DecimalField(**EXCHANGE_RATE, null=True)
    transaction = models.OneToOneField(
        Transaction, on_delete=models.PROTECT, null=True, related_name="+"
    )
    ended_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["user", "-ended_at"], name="rate_target_by_user"),
            models.Index(
                fields=["from_currency", "to_currency", "target_rate"],
                condition=Q(state=RateTargetState.ACTIVE),
                name="rate_target_active_by_pair",
            ),
        ]

    @property
    def is_cap_exceeded(self) -> bool:
        """Whether the target only notified because its swap was above the daily swap cap."""
        return self.state == RateTargetState.NOTIFIED and self.sell_amount is not None
