"""Refunds and dispute credits."""

from django.db import models

from curlew.core.model_fields import LOCAL_AMOUNT, WALLET_AMOUNT
from curlew.core.models import BaseModel
from curlew.core.money import ZERO
from curlew.ledger.models import Transaction
from curlew.purchases.amounts import CardAmount
from curlew.purchases.models.purchases import Purchase
from curlew.users.models import User


class CreditKind(models.TextChoices):
    # Settled. A REFUND row is negative if it takes a refund back.
    REFUND = "refund"
    DISPUTE = "dispute"
    # Settled and negative: it takes a dispute credit back, because the charge was reversed.
    RECOVERY = "recovery"
    # Pending, or reversed if the money never came. These rows have no postings.
    ANNOUNCED = "announced"
    IN_REVIEW = "in_review"


class PurchaseCredit(BaseModel):
    """Links the history row of a refund or a dispute credit to its issuer events."""

    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+", db_index=False)
    authorization_ref = models.CharField(max_length=200)
    # Null while the refund matches no purchase.
    purchase = models.ForeignKey(
        Purchase, on_delete=models.PROTECT, null=True, related_name="credits"
    )
    transaction = models.OneToOneField(
        Transaction, on_delete=models.PROTECT, related_name="purchase_credit"
    )
    kind = models.CharField(max_length=10, choices=CreditKind)
    # On a dispute credit, in the row's currency: the automatic refunds before it, minus the
    # disputed captures that were reversed after it. Refunds above that are `recovered_amount`.
    prior_refund_amount = models.DecimalField(**WALLET_AMOUNT, default=ZERO)
    recovered_amount = models.DecimalField(**WALLET_AMOUNT, default=ZERO)
    # On a dispute credit: the part of the wallet's debit that it left the user to pay.
    uncredited_amount = models.DecimalField(**WALLET_AMOUNT, default=ZERO)

    class Meta:
        indexes = [models.Index(fields=["user", "authorization_ref"], name="credit_by_purchase")]


class ExcessRefundState(models.TextChoices):
    OPEN = "open"
    CREDITED = "credited"
    RETURNED = "returned"
    # A later event raised the price or reversed the refund.
    SUPERSEDED = "superseded"


class ExcessRefund(BaseModel):
    """A part of a merchant's refunds that is not credited automatically."""

    user = models.ForeignKey(
        User, on_delete=models.PROTECT, related_name="excess_refunds", db_index=False
    )
    authorization_ref = models.CharField(max_length=200)
    # Null while the refund matches no purchase.
    purchase = models.ForeignKey(
        Purchase, on_delete=models.PROTECT, null=True, related_name="excess_refunds"
    )
    local_amount = models.DecimalField(**LOCAL_AMOUNT, default=ZERO)
    amount_aud = models.DecimalField("amount (AUD)", **WALLET_AMOUNT)
    state = models.CharField(
        max_length=10, choices=ExcessRefundState, default=ExcessRefundState.OPEN
    )
    closed_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["user", "authorization_ref"], name="excess_refund_by_purchase")
        ]

    @property
    def amount(self) -> CardAmount:
        return CardAmount(self.local_amount, self.amount_aud)
