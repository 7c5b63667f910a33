"""Amounts are in AUD, and positive if the partner pays Curlew."""

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q

from curlew.core.model_fields import WALLET_AMOUNT
from curlew.core.models import BaseModel
from curlew.core.money import ZERO
from curlew.ledger.models import Posting
from curlew.users.models import User

# A partner's charge to Curlew. It moves no user's money, so the ledger has no event for it.
FEE_LINE_TYPE = "fee"


class Partner(models.TextChoices):
    """The values are keys of PARTNER_ENDPOINTS."""

    CARD_ISSUER = "card_issuer", "Card issuer"
    FUNDING_PROCESSOR = "funding_processor", "Funding processor"
    BANK_PAYOUTS = "bank_payouts", "Payouts bank"


class ReportState(models.TextChoices):
    # The partner has not completed the report, or has given no response.
    PENDING = "pending"
    COMPARED = "compared"


class SettlementReport(BaseModel):
    partner = models.CharField(max_length=20, choices=Partner)
    date = models.DateField()
    state = models.CharField(max_length=10, choices=ReportState, default=ReportState.PENDING)
    line_count = models.PositiveIntegerField("lines", default=0)
    net_amount = models.DecimalField("net amount (AUD)", **WALLET_AMOUNT, default=ZERO)
    fee_amount = models.DecimalField("of which fees (AUD)", **WALLET_AMOUNT, default=ZERO)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["partner", "date"], name="report_unique_date")
        ]

    def __str__(self) -> str:
        return f"{self.get_partner_display()}, {self.date}"


class SettlementLine(models.Model):
    report = models.ForeignKey(
        SettlementReport, on_delete=models.CASCADE, related_name="lines", db_index=False
    )
    partner_ref = models.TextField()
    type = models.TextField()
    event_ids = ArrayField(models.TextField())
    amount = models.DecimalField(**WALLET_AMOUNT)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["report", "partner_ref"], name="line_unique_ref")
        ]

    def __str__(self) -> str:
        return f"{self.type} line {self.partner_ref}"


class SettledEvent(models.Model):
    """The first line that lists an event. A later line that lists it settles nothing."""

    partner = models.CharField(max_length=20, choices=Partner)
    event_id = models.TextField()
    line = models.ForeignKey(SettlementLine, on_delete=models.CASCADE, related_name="+")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["event_id", "partner"], name="event_settles_once")
        ]

    def __str__(self) -> str:
        return self.event_id


class MismatchKind(models.TextChoices):
    MISSING = "missing", "Missing from the reports"
    EXTRA = "extra", "Not in the ledger"
    UNEQUAL = "unequal", "Unequal amounts"
    NET_AMOUNT = "net_amount", "Lines differ from the net amount"


class MismatchState(models.TextChoices):
    OPEN = "open"
    # A late line or a late event has made the two sides agree.
    MATCHED = "matched"
    CLOSED = "closed", "Closed by an operator"


class SettlementMismatch(BaseModel):
    """A difference between a partner's reports and the ledger."""

    # For a missing event, the last report that could have listed it in time.
    report = models.ForeignKey(
        SettlementReport, on_delete=models.CASCADE, related_name="mismatches"
    )
    kind = models.CharField(max_length=10, choices=MismatchKind)
    state = models.CharField(max_length=10, choices=MismatchState, default=MismatchState.OPEN)
    # The two sides. Each is null or empty if it has no record.
    line = models.OneToOneField(
        SettlementLine, on_delete=models.CASCADE, null=True, related_name="mismatch"
    )
    reported_amount = models.DecimalField("reported (AUD)", **WALLET_AMOUNT, null=True)
    # For NET_AMOUNT, the sum of the report's lines.
    expected_amount = models.DecimalField("expected (AUD)", **WALLET_AMOUNT, null=True)
    event_ids = ArrayField(models.TextField(), default=list)
    event_descriptions = ArrayField(models.TextField(), default=list)
    user = models.ForeignKey(User, on_delete=models.PROTECT, null=True, related_name="+")

    class Meta:
        verbose_name_plural = "settlement mismatches"
        indexes = [
            models.Index(
                fields=["created_at"], condition=Q(state=MismatchState.OPEN), name="mismatch_open"
            )
        ]

    def __str__(self) -> str:
        return f"{self.get_kind_display()}: {self.report}"


class LedgerBalance(Posting):
    """Gives the balance sheet a back-office page and a permission."""

    class Meta:
        proxy = True
