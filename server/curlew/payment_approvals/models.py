from django.db import models
from django.db.models import Q
from django.utils import timezone

from curlew.cards.models import Card
from curlew.core.model_fields import LOCAL_AMOUNT, WALLET_AMOUNT
from curlew.core.models import BaseModel
from curlew.ledger.merchant_names import build_display_name


class Decision(models.TextChoices):
    APPROVED = "approved"
    REJECTED = "rejected"


class ApprovalState(models.TextChoices):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    EXPIRED = "expired"


class DeliveryState(models.TextChoices):
    SENDING = "sending"
    DELIVERED = "delivered"
    FAILED = "failed"


class PaymentApproval(BaseModel):
    """A 3-D Secure challenge. It moves no money: the merchant's authorization follows it."""

    card = models.ForeignKey(Card, on_delete=models.PROTECT, related_name="+", db_index=False)
    challenge_ref = models.CharField(max_length=100, unique=True)
    merchant_name = models.CharField(max_length=200)
    local_amount = models.DecimalField(**LOCAL_AMOUNT)
    local_currency = models.CharField(max_length=3)
    billing_amount_aud = models.DecimalField(**WALLET_AMOUNT)
    expires_at = models.DateTimeField()
    decision = models.CharField(max_length=10, choices=Decision, blank=True)
    decided_at = models.DateTimeField(null=True)
    # When the issuer acknowledged the decision.
    delivered_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(
                fields=["card", "expires_at"], condition=Q(decision=""), name="approval_undecided"
            )
        ]

    @property
    def merchant_display_name(self) -> str:
        return build_display_name(self.merchant_name)

    @property
    def has_expired(self) -> bool:
        return self.expires_at <= timezone.now()

    @property
    def state(self) -> ApprovalState:
        if self.decision:
            return ApprovalState(self.decision)
        return ApprovalState.EXPIRED if self.has_expired else ApprovalState.PENDING

    @property
    def delivery_state(self) -> DeliveryState | None:
        if not self.decision:
            return None
        if self.delivered_at is not None:
            return DeliveryState.DELIVERED
        return DeliveryState.FAILED if self.has_expired else DeliveryState.SENDING
