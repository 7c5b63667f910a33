"""Compares stored report lines with the ledger's events, one batch at a time."""

from collections.abc import Iterator, Sequence
from datetime import date, timedelta
from uuid import UUID

from django.db.models import QuerySet, Sum

from curlew.core.batches import BATCH_SIZE, iterate_batches
from curlew.core.dates import get_start_of_day
from curlew.core.money import ZERO
from curlew.reconciliation.ledger_events import (
    LedgerEvent,
    find_ledger_events,
    iterate_ledger_events,
)
from curlew.reconciliation.models import (
    FEE_LINE_TYPE,
    MismatchKind,
    MismatchState,
    SettledEvent,
    SettlementLine,
    SettlementMismatch,
    SettlementReport,
)

# How long after the day of an event a report can still list it. It covers Easter.
MAX_SETTLEMENT_DELAY = timedelta(days=5)
LEDGER_SIDE_FIELDS = ["kind", "expected_amount", "event_ids", "event_descriptions", "user_id"]


def _find_first_line_ids(partner: str, event_ids: list[str]) -> dict[str, int]:
    """Return, by event id, the id of the first line that lists the event."""
    settled_events = SettledEvent.objects.filter(partner=partner, event_id__in=event_ids)
    return dict(settled_events.values_list("event_id", "line_id"))


def _build_mismatch(
    report_id: UUID, line: SettlementLine | None, events: Sequence[LedgerEvent]
) -> SettlementMismatch:
    if line is None:
        kind = MismatchKind.MISSING
    else:
        kind = MismatchKind.UNEQUAL if events else MismatchKind.EXTRA
    return SettlementMismatch(
        report_id=report_id,
        kind=kind,
        line=line,
        reported_amount=line.amount if line else None,
        expected_amount=sum(event.amount for event in events) if events else None,
        event_ids=[event.id for event in events],
        event_descriptions=[event.description for event in events],
        user_id=events[0].user_id if events else None,
    )


def _compare_lines(partner: str, lines: list[SettlementLine]) -> Iterator[SettlementMismatch]:
    event_ids = [event_id for line in lines for event_id in line.event_ids]
    events_by_id = find_ledger_events(partner, event_ids)
    first_line_ids = _find_first_line_ids(partner, event_ids)
    for line in lines:
        events = [
            event
            for event_id in dict.fromkeys(line.event_ids)
            if first_line_ids[event_id] == line.id
            for event in events_by_id.get(event_id, [])
        ]
        if line.amount != sum(event.amount for event in events):
            yield _build_mismatch(line.report_id, line, events)


def _record_line_mismatches(report: SettlementReport) -> None:
    for lines in iterate_batches(report.lines.exclude(type=FEE_LINE_TYPE).order_by("id")):
        settled_events = [
            SettledEvent(partner=report.partner, event_id=event_id, line=line)
            for line in lines
            for event_id in line.event_ids
        ]
        SettledEvent.objects.bulk_create(settled_events, BATCH_SIZE, ignore_conflicts=True)
        SettlementMismatch.objects.bulk_create(_compare_lines(report.partner, lines))


def _record_missing_events(report: SettlementReport, event_date: date) -> None:
    period = get_start_of_day(event_date), get_start_of_day(event_date + timedelta(days=1))
    for events in iterate_ledger_events(report.partner, *period):
        first_line_ids = _find_first_line_ids(report.partner, [event.id for event in events])
        SettlementMismatch.objects.bulk_create(
            _build_mismatch(report.id, None, [event])
            for event in events
            if event.id not in first_line_ids
        )


def record_mismatches(report: SettlementReport) -> None:
    """Compare the stored lines of `report`, and the events for which it is the last chance."""
    line_total = report.lines.aggregate(total=Sum("amount", default=ZERO))["total"]
    if line_total != report.net_amount:
        report.mismatches.create(
            kind=MismatchKind.NET_AMOUNT,
            reported_amount=report.net_amount,
            expected_amount=line_total,
        )
    _record_line_mismatches(report)

    event_date = report.date - MAX_SETTLEMENT_DELAY
    # A partner's day can end after ours, so the previous day's report can list the event too.
    if SettlementReport.objects.filter(partner=report.partner, date__lt=event_date).exists():
        _record_missing_events(report, event_date)


def _list_open_mismatches(partner: str) -> QuerySet[SettlementMismatch]:
    return SettlementMismatch.objects.filter(report__partner=partner, state=MismatchState.OPEN)


def _mark_matched(partner: str, mismatches: list[SettlementMismatch]) -> None:
    mismatch_ids = [mismatch.id for mismatch in mismatches]
    _list_open_mismatches(partner).filter(id__in=mismatch_ids).update(state=MismatchState.MATCHED)


def _recheck_missing_events(partner: str) -> None:
    """An event is no longer missing once a line lists it, or the partner has voided it."""
    missing_events = _list_open_mismatches(partner).filter(kind=MismatchKind.MISSING)
    for mismatches in iterate_batches(missing_events):
        event_ids = [mismatch.event_ids[0] for mismatch in mismatches]
        unlisted_ids = (
            find_ledger_events(partner, event_ids).keys()
            - _find_first_line_ids(partner, event_ids).keys()
        )
        _mark_matched(
            partner, [item for item in mismatches if item.event_ids[0] not in unlisted_ids]
        )


def _recheck_lines(partner: str) -> None:
    lines = SettlementLine.objects.filter(mismatch__in=_list_open_mismatches(partner))
    for batch in iterate_batches(lines.select_related("mismatch")):
        stored_mismatches = {line.mismatch.line_id: line.mismatch for line in batch}
        for mismatch in _compare_lines(partner, batch):
            stored_mismatch = stored_mismatches.pop(mismatch.line_id)
            if mismatch.expected_amount != stored_mismatch.expected_amount:
                fields = {name: getattr(mismatch, name) for name in LEDGER_SIDE_FIELDS}
                SettlementMismatch.objects.filter(id=stored_mismatch.id).update(**fields)
        _mark_matched(partner, list(stored_mismatches.values()))


def recheck_open_mismatches(partner: str) -> None:
    """Update the open mismatches with the lines and events that have arrived since."""
    _recheck_missing_events(partner)
    _recheck_lines(partner)
