"""Runs the server's reconciliation on the mock partners' reports, and then on falsified ones."""

from collections.abc import Iterator
from datetime import timedelta
from decimal import Decimal

from django.utils import timezone

from curlew.reconciliation.comparison import MAX_SETTLEMENT_DELAY
from curlew.reconciliation.models import (
    MismatchKind,
    Partner,
    ReportState,
    SettlementLine,
    SettlementMismatch,
    SettlementReport,
)
from dev.production_stack.checks import Check
from dev.production_stack.settlements import MockSettlements
from dev.production_stack.stack import ProductionStack

CENT = Decimal("0.01")
UNKNOWN_EVENT_ID = "evt_unknown"


def _run_reconciliation(stack: ProductionStack) -> list[tuple[str, ...]]:
    """Return the partner, the kind and the first event id of each mismatch."""
    # The run can have started before midnight.
    first_date = timezone.localdate() - timedelta(days=2)
    last_date = timezone.localdate() + MAX_SETTLEMENT_DELAY
    SettlementReport.objects.all().delete()
    stack.deployment.run_python(
        "manage.py",
        "reconcile_settlements",
        f"--first-date={first_date}",
        f"--last-date={last_date}",
    )
    return sorted(
        (item.report.partner, item.kind, *(item.line or item).event_ids[:1])
        for item in SettlementMismatch.objects.all()
    )


def _plant_mismatches(settlements: MockSettlements, partner: str) -> list[tuple[str, ...]]:
    events_by_id = settlements.events_by_partner[partner]
    missing_id, unequal_id, *_ = events_by_id
    del events_by_id[missing_id]
    events_by_id[unequal_id].amount += CENT
    settlements.record_event(partner, UNKNOWN_EVENT_ID, "capture", CENT)
    return [
        (partner, MismatchKind.EXTRA, UNKNOWN_EVENT_ID),
        (partner, MismatchKind.MISSING, missing_id),
        (partner, MismatchKind.UNEQUAL, unequal_id),
    ]


def check_settlements(stack: ProductionStack) -> Iterator[Check]:
    settlements = stack.partners.settlements
    yield Check("Settlement mismatches", _run_reconciliation(stack), [])
    yield Check(
        "Settlement lines, compared and reported",
        SettlementLine.objects.filter(report__state=ReportState.COMPARED).count(),
        sum(map(len, settlements.events_by_partner.values())),
    )
    planted = [
        item for partner in Partner.values for item in _plant_mismatches(settlements, partner)
    ]
    found = _run_reconciliation(stack)
    yield Check("Planted mismatches found", len(set(found) & set(planted)), len(planted))
    yield Check("Other mismatches", sorted(set(found) - set(planted)), [])
