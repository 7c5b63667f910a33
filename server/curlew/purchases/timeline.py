"""A purchase's events as the changes that the user sees."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from itertools import pairwise

from django.db import models

from curlew.core.money import ZERO
from curlew.purchases.models import IssuerEvent
from curlew.purchases.replay import replay_events
from curlew.purchases.totals import PurchaseTotals


class StepType(models.TextChoices):
    HELD = "held"
    RAISED = "raised"
    CHARGED = "charged"
    RELEASED = "released"
    CHARGE_REVERSED = "charge_reversed"
    REFUND_ANNOUNCED = "refund_announced"
    REFUND_CANCELLED = "refund_cancelled"
    REFUNDED = "refunded"
    REFUND_REVERSED = "refund_reversed"


@dataclass(frozen=True)
class TimelineStep:
    type: StepType
    occurred_at: datetime
    arrived_at: datetime
    amount: Decimal
    currency: str


def _compute_changes(before: PurchaseTotals, after: PurchaseTotals) -> dict[StepType, Decimal]:
    hold_change = after.held.local - before.held.local
    capture_change = after.captured.local - before.captured.local
    refund_change = after.refunded.local - before.refunded.local
    announced_change = after.announced.local - before.announced.local
    return {
        StepType.RAISED if before.held else StepType.HELD: hold_change,
        StepType.CHARGED: capture_change,
        StepType.RELEASED: -hold_change - max(capture_change, ZERO),
        StepType.CHARGE_REVERSED: -capture_change,
        StepType.REFUND_ANNOUNCED: announced_change,
        StepType.REFUND_CANCELLED: -announced_change - (after.refunds - before.refunds).local,
        StepType.REFUNDED: refund_change,
        StepType.REFUND_REVERSED: -refund_change,
    }


def build_timeline(events: Sequence[IssuerEvent]) -> list[TimelineStep]:
    """Return the steps of the effective `events`. A final capture can make two."""
    return [
        TimelineStep(step_type, event.listed_at, event.created_at, amount, after.local_currency)
        for event, (before, after) in zip(events, pairwise(replay_events(events)), strict=True)
        for step_type, amount in _compute_changes(before, after).items()
        if amount > 0
    ]
