"""Imports each partner's reports in date order, and has each compared once."""

import logging
from collections.abc import Iterator
from datetime import date, timedelta

from django.db.models import Sum
from django.db.transaction import atomic

from curlew.core.advisory_locks import release_session_lock, try_acquire_session_lock
from curlew.core.batches import BATCH_SIZE, iterate_batches
from curlew.core.errors import InvalidStateError
from curlew.core.money import ZERO
from curlew.gateways.http_client import PartnerUnavailableError
from curlew.gateways.settlement_reports import ReportPage, get_settlement_reports
from curlew.reconciliation.comparison import recheck_open_mismatches, record_mismatches
from curlew.reconciliation.models import (
    FEE_LINE_TYPE,
    MismatchState,
    ReportState,
    SettlementLine,
    SettlementMismatch,
    SettlementReport,
)

logger = logging.getLogger(__name__)


class ReportUnavailableError(Exception):
    """The partner has not given the whole of a report."""


def _fetch_pages(report: SettlementReport) -> Iterator[ReportPage]:
    cursor: str | None = None
    used_cursors: set[str | None] = set()
    while cursor not in used_cursors:
        used_cursors.add(cursor)
        try:
            page = get_settlement_reports().fetch_page(
                partner_name=report.partner, report_date=report.date, cursor=cursor
            )
        except PartnerUnavailableError as error:
            raise ReportUnavailableError("the partner gave no usable response") from error
        if not page.is_complete:
            raise ReportUnavailableError("the report is incomplete")
        yield page
        cursor = page.next_cursor
        if cursor is None:
            return
    raise ReportUnavailableError("the partner repeated a cursor")


def _import_lines(report: SettlementReport) -> None:
    """Replace the lines of an interrupted attempt. A repeated line is stored once."""
    for lines in iterate_batches(report.lines.only("id")):
        SettlementLine.objects.filter(id__in=[line.id for line in lines]).delete()
    for page in _fetch_pages(report):
        report.net_amount = page.net_amount
        SettlementLine.objects.bulk_create(
            (
                SettlementLine(
                    report=report,
                    partner_ref=line.id,
                    type=line.type,
                    event_ids=line.event_ids,
                    amount=line.amount,
                )
                for line in page.lines
            ),
            batch_size=BATCH_SIZE,
            ignore_conflicts=True,
        )


@atomic
def _compare_report(report: SettlementReport) -> None:
    record_mismatches(report)
    fee_lines = report.lines.filter(type=FEE_LINE_TYPE)
    report.fee_amount = fee_lines.aggregate(total=Sum("amount", default=ZERO))["total"]
    report.line_count = report.lines.count()
    report.state = ReportState.COMPARED
    report.save()


def _list_due_dates(partner: str, first_date: date, last_date: date) -> list[date]:
    latest_report = SettlementReport.objects.filter(partner=partner).order_by("date").last()
    if latest_report is not None:
        is_compared = latest_report.state == ReportState.COMPARED
        first_date = latest_report.date + timedelta(days=1 if is_compared else 0)
    return [
        first_date + timedelta(days=index) for index in range((last_date - first_date).days + 1)
    ]


def _compare_due_reports(partner: str, first_date: date, last_date: date) -> None:
    for report_date in _list_due_dates(partner, first_date, last_date):
        report, _ = SettlementReport.objects.get_or_create(partner=partner, date=report_date)
        try:
            _import_lines(report)
        except ReportUnavailableError as error:
            # Comparing a later report would list this one's events as missing.
            logger.warning("Report of %s for %s stays pending: %s", partner, report_date, error)
            return
        _compare_report(report)


def reconcile_partner(partner: str, *, first_date: date, last_date: date) -> None:
    """Compare the reports up to `last_date`, unless another process is doing so.

    It continues after the last compared report, so `first_date` applies only to the first run.
    """
    lock_name = f"reconciliation:{partner}"
    if not try_acquire_session_lock(lock_name):
        return
    try:
        _compare_due_reports(partner, first_date, last_date)
        recheck_open_mismatches(partner)
    finally:
        release_session_lock(lock_name)


def close_mismatch(*, mismatch: SettlementMismatch) -> None:
    open_mismatches = SettlementMismatch.objects.filter(id=mismatch.id, state=MismatchState.OPEN)
    if not open_mismatches.update(state=MismatchState.CLOSED):
        raise InvalidStateError("This mismatch is no longer open.")
