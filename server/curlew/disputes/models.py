from decimal import Decimal

from django.db import models
from django.db.models import Q

from curlew.core.model_fields import LOCAL_AMOUNT, WALLET_AMOUNT
from curlew.core.models import BaseModel
from curlew.core.money import ZERO, get_iso_minor_unit
from curlew.purchases.amounts import CardAmount
from curlew.purchases.models import IssuerEvent, Purchase
from curlew.support.models import Attachment, SupportCase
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
    HOLD_NOT_RELEASED = "hold_not_released"
    OTHER = "other"


class DisputeState(models.TextChoices):
    OPEN = "open"
    UPHELD = "upheld"
    REJECTED = "rejected"


class Dispute(BaseModel):
    """A claim to all that a purchase costs above `undisputed_amount`.

    So while it is open, a capture raises it, and a refund, a reversal or a release lowers it.
    """

    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="disputes")
    case = models.ForeignKey(SupportCase, on_delete=models.PROTECT, related_name="disputes")
    purchase = models.ForeignKey(Purchase, on_delete=models.PROTECT, related_name="disputes")
    reason = models.CharField(max_length=20, choices=DisputeReason)
    note = models.TextField(max_length=MAX_NOTE_LENGTH, blank=True)
    # What the user reported and the rest of the price, in the purchase's currency at that time.
    amount = models.DecimalField(**LOCAL_AMOUNT)
    undisputed_amount = models.DecimalField(**LOCAL_AMOUNT, default=ZERO)
    undisputed_amount_aud = models.DecimalField(**WALLET_AMOUNT, default=ZERO)
    currency = models.CharField(max_length=3)

    state = models.CharField(max_length=10, choices=DisputeState, default=DisputeState.OPEN)
    # In `local_currency`.
    credited_amount = models.DecimalField(**LOCAL_AMOUNT, default=ZERO)
    # The operator's explanation, which the user reads.
    resolution_note = models.TextField(blank=True)
    resolved_at = models.DateTimeField(null=True)

    class Meta:
        # PostgreSQL sorts null last, so an open dispute is the latest.
        get_latest_by = "resolved_at"
        constraints = [
            models.UniqueConstraint(
                fields=["purchase"], condition=Q(state="open"), name="dispute_one_open_per_purchase"
            )
        ]
        indexes = [models.Index(fields=["state", "created_at"], name="dispute_queue")]

    def __str__(self) -> str:
        return f"Dispute {self.case.number}: {self.purchase.transaction.merchant_name}"

    @property
    def is_open(self) -> bool:
        return self.state == DisputeState.OPEN

    @property
    def local_currency(self) -> str:
        """It differs from `currency` if, for example, a hold in EUR was then captured in AUD."""
        return self.purchase.transaction.local_currency

    @property
    def claimed_amount(self) -> Decimal:
        """What the user still claims, in `local_currency`."""
        return max(self.purchase.uncredited_price - self._convert_undisputed_amount(), ZERO)

    @property
    def charged_amount(self) -> Decimal:
        """The captured part of `claimed_amount`, which can be credited."""
        return max(self.purchase.uncredited_captures - self._convert_undisputed_amount(), ZERO)

    @property
    def held_amount(self) -> Decimal:
        return self.claimed_amount - self.charged_amount

    def lower_undisputed_amount(self, local_amount: Decimal) -> None:
        """Subtract `local_amount`, which is in `local_currency`."""
        if previous_amount := self._convert_undisputed_amount():
            undisputed = CardAmount(self.undisputed_amount, self.undisputed_amount_aud)
            decrease = undisputed.local * local_amount / previous_amount
            remainder = undisputed.prorate_amount(undisputed.local - decrease)
            self.undisputed_amount, self.undisputed_amount_aud = remainder.local, remainder.aud

    def _convert_undisputed_amount(self) -> Decimal:
        price = self.purchase.charged_amount
        if self.currency == self.local_currency or price.aud == 0:
            return self.undisputed_amount
        amount = self.undisputed_amount_aud * price.local / price.aud
        return amount.quantize(get_iso_minor_unit(self.local_currency))


class ChargebackState(models.TextChoices):
    SENDING = "sending"
    SUBMITTED = "submitted"
    EVIDENCE_REQUIRED = "evidence_required", "Evidence required"
    WON = "won"
    LOST = "lost"


OUTCOME_STATES = (ChargebackState.WON, ChargebackState.LOST)


class Chargeback(BaseModel):
    """The part of a dispute that is filed with the issuer against one capture."""

    dispute = models.ForeignKey(Dispute, on_delete=models.PROTECT, related_name="chargebacks")
    capture = models.ForeignKey(IssuerEvent, on_delete=models.PROTECT, related_name="chargebacks")
    local_amount = models.DecimalField(**LOCAL_AMOUNT)
    amount_aud = models.DecimalField(**WALLET_AMOUNT)
    # Null until the issuer has responded.
    issuer_ref = models.CharField(max_length=200, null=True, blank=True, unique=True)
    # The attachments that the issuer has received.
    evidence = models.ManyToManyField(Attachment, related_name="+")
    state = models.CharField(
        max_length=20,
        choices=ChargebackState,
        default=ChargebackState.SENDING,
        db_index=True,
    )
    submitted_at = models.DateTimeField(null=True)
    recovered_amount_aud = models.DecimalField(**WALLET_AMOUNT, default=ZERO)


class ChargebackEvent(BaseModel):
    """One webhook from the issuer about a chargeback."""

    issuer_ref = models.CharField(max_length=200, unique=True)
    chargeback = models.ForeignKey(Chargeback, on_delete=models.PROTECT, related_name="events")
    state = models.CharField(max_length=20, choices=ChargebackState)
    recovered_amount_aud = models.DecimalField(**WALLET_AMOUNT, default=ZERO)
    occurred_at = models.DateTimeField()
