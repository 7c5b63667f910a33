"""What has happened to a dispute, from its report to its decision."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from itertools import groupby
from operator import attrgetter

from django.db import models
from django.utils import timezone

from curlew.disputes.models import ChargebackEvent, Dispute
from curlew.purchases.selectors import list_timeline_steps


class DisputeStepType(models.TextChoices):
    """A dispute's timeline also has the purchase's steps, of `StepType`."""

    REPORTED = "reported"
    FILED = "filed"
    EVIDENCE_REQUIRED = "evidence_required"
    WON = "won"
    LOST = "lost"
    UPHELD = "upheld"
    REJECTED = "rejected"


@dataclass(frozen=True)
class DisputeStep:
    type: str
    occurred_at: datetime
    currency: str
    amount: Decimal | None = None


def _list_issuer_steps(dispute: Dispute) -> list[DisputeStep]:
    currency = dispute.local_currency
    steps = [
        DisputeStep(DisputeStepType.FILED, chargeback.created_at, currency)
        for chargeback in dispute.chargebacks.exclude(submitted_at=None)
    ]
    steps += [
        DisputeStep(event.state, event.occurred_at, currency)
        for event in ChargebackEvent.objects.filter(chargeback__dispute=dispute)
    ]
    steps.sort(key=attrgetter("occurred_at"))
    # A dispute of several captures has the same step once for each.
    return [next(equal_steps) for _, equal_steps in groupby(steps, key=attrgetter("type"))]


def build_timeline(dispute: Dispute) -> list[DisputeStep]:
    purchase_steps = [
        DisputeStep(step.type, step.arrived_at, step.currency, step.amount)
        for step in list_timeline_steps(purchase=dispute.purchase)
    ]
    ended_at = dispute.resolved_at or timezone.now()
    steps = [
        DisputeStep(DisputeStepType.REPORTED, dispute.created_at, dispute.currency, dispute.amount)
    ]
    steps += [
        step
        for step in purchase_steps + _list_issuer_steps(dispute)
        if dispute.created_at < step.occurred_at <= ended_at
    ]
    if not dispute.is_open:
        amount = dispute.credited_amount or None
        steps.append(DisputeStep(dispute.state, ended_at, dispute.local_currency, amount))
    return sorted(steps, key=attrgetter("occurred_at"))
