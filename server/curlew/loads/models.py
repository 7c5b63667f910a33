from datetime import timedelta
from decimal import Decimal

from django.db import models
from django.db.models import Q
from django.utils import timezone

from curlew.core.model_fields import WALLET_AMOUNT
from curlew.core.models import BaseModel
from curlew.core.money import ZERO
from curlew.gateways.funding_processor import Consent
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
    # Whether the bank declined the card's latest load.
    is_declined = models.BooleanField(default=False)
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
    # Charged after it was declined, and above a load cap. An operator credits it.
    IN_REVIEW = "in_review"
    SETTLED = "settled"
    DECLINED = "declined"


OPEN_LOAD_STATES = [LoadState.PENDING, LoadState.IN_REVIEW]


class LoadStatus(models.TextChoices):
    """A load's state, in which a pending load with an open challenge has its own value."""

    PENDING = "pending"
    ACTION_REQUIRED = "action_required"
    IN_REVIEW = "in_review"
    SETTLED = "settled"
    DECLINED = "declined"


class AbandonReason(models.TextChoices):
    """The values of `decline_reason` that are Curlew's decision and not the bank's."""

    # An operator found no charge in the processor's records.
    NOT_CHARGED = "not_charged"
    CHALLENGE_CANCELLED = "challenge_cancelled"
    CHALLENGE_EXPIRED = "challenge_expired"
    # The user is absent, their app cannot show the bank's page, or there is no page.
    CHALLENGE_UNSUPPORTED = "challenge_unsupported"
    # Top-ups were paused or turned off before the first charge request.
    TOP_UP_STOPPED = "top_up_stopped"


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
    # Stays set on a load that was charged after it was declined.
    decline_reason = models.TextField(blank=True)
    settled_at = models.DateTimeField(null=True)

    # Whether the requesting app can show a 3-D Secure page.
    supports_challenge = models.BooleanField(default=False)
    # Blank unless the load is pending and waits for the user.
    challenge_url = models.TextField(blank=True, default="")
    challenge_expires_at = models.DateTimeField(null=True)
    # Set from a challenge until the processor has a final outcome, even if the load is abandoned.
    next_poll_at = models.DateTimeField(null=True)

    # Set for an automatic top-up, whose charge is merchant-initiated.
    consent_id = models.UUIDField(null=True)
    consented_at = models.DateTimeField(null=True)
    # Whether this is a top-up whose first charge request has yet to be sent.
    is_queued = models.BooleanField(default=False)

    # Null unless `state` is SETTLED, so pending and declined loads are not in the user's history.
    transaction = models.OneToOneField(
        Transaction, on_delete=models.PROTECT, null=True, related_name="+"
    )

    class Meta:
        indexes = [
            models.Index(fields=["user", "created_at"], name="load_by_user"),
            models.Index(
                fields=["created_at"], condition=Q(state__in=OPEN_LOAD_STATES), name="load_open"
            ),
            models.Index(fields=["charge_ref"], name="load_by_charge"),
            models.Index(fields=["settled_at"], name="load_by_settlement"),
            models.Index(fields=["user"], condition=~Q(challenge_url=""), name="load_challenged"),
            models.Index(
                fields=["next_poll_at"], condition=Q(next_poll_at__isnull=False), name="load_polled"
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
    def consent(self) -> Consent | None:
        if self.consent_id is None or self.consented_at is None:
            return None
        return Consent(id=self.consent_id, accepted_at=self.consented_at)

    @property
    def is_first(self) -> bool:
        """Whether this is the earliest of the user's loads that were credited."""
        credited_loads = Load.objects.filter(user_id=self.user_id).exclude(transaction=None)
        return self.transaction_id is not None and not (
            credited_loads.filter(created_at__lt=self.created_at).exists()
        )

    @property
    def is_top_up(self) -> bool:
        return self.consent_id is not None

    @property
    def has_open_challenge(self) -> bool:
        return self.challenge_url != ""

    @property
    def has_unfinished_charge(self) -> bool:
        return self.next_poll_at is not None

    @property
    def is_abandoned(self) -> bool:
        return self.state == LoadState.DECLINED and self.decline_reason in AbandonReason.values

    @property
    def status(self) -> LoadStatus:
        return LoadStatus.ACTION_REQUIRED if self.has_open_challenge else LoadStatus(self.state)

    @property
    def needs_operator(self) -> bool:
        is_overdue = timezone.now() >= self.created_at + OPERATOR_DECISION_DELAY
        return self.state == LoadState.PENDING and is_overdue


class ProcessorEventType(models.TextChoices):
    CHARGE_SUCCEEDED = "charge_succeeded", "Charge succeeded"
    CHARGE_FAILED = "charge_failed", "Charge failed"
    CHARGEBACK_DEBITED = "chargeback_debited", "Chargeback debited"
    CHARGEBACK_REVERSED = "chargeback_reversed", "Chargeback reversed"


CHARGEBACK_EVENT_TYPES = [
    ProcessorEventType.CHARGEBACK_DEBITED,
    ProcessorEventType.CHARGEBACK_REVERSED,
]


class ProcessorEvent(BaseModel):
    """A webhook of the funding processor. It can arrive before any load has its `charge_ref`."""

    event_ref = models.CharField(max_length=200, unique=True)
    type = models.CharField(max_length=20, choices=ProcessorEventType)
    charge_ref = models.CharField(max_length=200, db_index=True)
    # In AUD. Negative for CHARGEBACK_DEBITED, in which the processor takes money from Curlew.
    amount = models.DecimalField(**WALLET_AMOUNT)
    occurred_at = models.DateTimeField(db_index=True)
    # Set on a CHARGE_SUCCEEDED while no load has its `charge_ref` and `amount`.
    requires_review = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(
                fields=["created_at"],
                condition=Q(requires_review=True),
                name="processor_event_in_review",
            )
        ]

    def __str__(self) -> str:
        return f"{self.get_type_display()}: {self.charge_ref}"


class LoadChargebackState(models.TextChoices):
    OPEN = "open"
    CLOSED = "closed"


class LoadChargeback(BaseModel):
    """The totals of one charge's chargebacks and reversals, and their review by an operator."""

    charge_ref = models.CharField(max_length=200, unique=True)
    # Both are null until a settled load has `charge_ref`.
    load = models.ForeignKey(Load, on_delete=models.PROTECT, null=True, related_name="+")
    user = models.ForeignKey(User, on_delete=models.PROTECT, null=True, related_name="+")
    # Debits less reversals, in AUD. Negative while a reversal precedes its debit.
    amount = models.DecimalField("charged back (AUD)", **WALLET_AMOUNT, default=ZERO)
    debited_amount = models.DecimalField("taken from wallet (AUD)", **WALLET_AMOUNT, default=ZERO)
    written_off_amount = models.DecimalField("written off (AUD)", **WALLET_AMOUNT, default=ZERO)
    state = models.CharField(
        max_length=10, choices=LoadChargebackState, default=LoadChargebackState.OPEN, db_index=True
    )

    def __str__(self) -> str:
        return f"Chargeback of {self.charge_ref}"

    @property
    def unallocated_amount(self) -> Decimal:
        return self.amount - self.debited_amount - self.written_off_amount


class TopUpConsent(BaseModel):
    """The terms on which a user let Curlew charge a card. A change of terms adds a row."""

    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="top_up_consents")
    funding_card = models.ForeignKey(FundingCard, on_delete=models.PROTECT, related_name="+")
    threshold = models.DecimalField(**WALLET_AMOUNT)
    amount = models.DecimalField(**WALLET_AMOUNT)
    daily_max = models.DecimalField(**WALLET_AMOUNT)
    device_name = models.TextField()
    # False if these terms only lowered the previous ones.
    is_stepped_up = models.BooleanField()


class PauseReason(models.TextChoices):
    DECLINED = "declined"
    CHALLENGED = "challenged"
    CARD_RENEWED = "card_renewed"
    CHARGEBACK = "chargeback"
    EMERGENCY_FREEZE = "emergency_freeze"
    FRAUD_REPORT = "fraud_report"
    PASSWORD_RESET = "password_reset"
    SUSPENSION = "suspension"
    WITHDRAWAL = "withdrawal"


class LowBalanceRule(BaseModel):
    """What happens when AUD falls below `threshold`: an automatic top-up, or else an alert.

    Every write to it takes the user's lock.
    """

    user = models.OneToOneField(User, on_delete=models.CASCADE, related_name="low_balance_rule")
    threshold = models.DecimalField(**WALLET_AMOUNT)
    # Null for a rule that only alerts.
    consent = models.OneToOneField(
        TopUpConsent, on_delete=models.PROTECT, null=True, related_name="+"
    )
    pause_reason = models.CharField(max_length=20, choices=PauseReason, blank=True)

    # Set by a debit that leaves the balance below `threshold`, until a worker processes it.
    due_at = models.DateTimeField(null=True)
    # Whether the latest such debit can start a top-up, and whether any crossed `threshold`.
    allows_top_up = models.BooleanField(default=False)
    has_crossed = models.BooleanField(default=False)
    # The last day on which the user was told that a cap stopped a top-up.
    capped_on = models.DateField(null=True)

    class Meta:
        indexes = [
            models.Index(
                fields=["due_at"], condition=Q(due_at__isnull=False), name="low_balance_rule_due"
            )
        ]

    @property
    def is_paused(self) -> bool:
        return self.pause_reason != ""

    @property
    def active_consent(self) -> TopUpConsent | None:
        return None if self.is_paused else self.consent
