"""Records and applies the funding processor's webhooks. Nothing here calls a partner."""

from datetime import datetime
from decimal import Decimal

from django.db.transaction import atomic
from django.utils import timezone

from curlew.loads.chargebacks import apply_chargeback, record_chargeback_event
from curlew.loads.models import (
    CHARGEBACK_EVENT_TYPES,
    Load,
    LoadState,
    ProcessorEvent,
    ProcessorEventType,
)
from curlew.loads.outcomes import find_reported_outcome, lock_charge, resolve_load
from curlew.users.guards import lock_user


def _process_charge_event(event: ProcessorEvent, load: Load | None) -> None:
    is_matched = load is not None and load.amount == event.amount
    if event.type == ProcessorEventType.CHARGE_SUCCEEDED and not is_matched:
        event.requires_review = True
        event.save(update_fields=["requires_review"])
    if load and (outcome := find_reported_outcome(charge_ref=event.charge_ref, load=load)):
        resolve_load(load=load, outcome=outcome)


def _process_chargeback_event(event: ProcessorEvent, load: Load | None) -> None:
    record_chargeback_event(event=event)
    if load and load.state == LoadState.SETTLED:
        apply_chargeback(load=load)


@atomic
def process_processor_event(
    *, event_ref: str, type: str, charge_ref: str, amount: Decimal, occurred_at: datetime
) -> None:
    """Apply a webhook once. One for an unknown charge applies when a load learns `charge_ref`."""
    lock_charge(charge_ref)
    event, is_created = ProcessorEvent.objects.get_or_create(
        event_ref=event_ref,
        defaults={
            "type": type,
            "charge_ref": charge_ref,
            "amount": -amount if type == ProcessorEventType.CHARGEBACK_DEBITED else amount,
            "occurred_at": min(occurred_at, timezone.now()),
        },
    )
    if not is_created:
        return
    load = Load.objects.filter(charge_ref=charge_ref).order_by("created_at").first()
    if load is not None:
        lock_user(load.user_id)
    if event.type in CHARGEBACK_EVENT_TYPES:
        _process_chargeback_event(event, load)
    else:
        _process_charge_event(event, load)


def mark_event_reviewed(*, event: ProcessorEvent) -> None:
    event.requires_review = False
    event.save(update_fields=["requires_review"])
