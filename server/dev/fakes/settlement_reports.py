from dataclasses import replace
from datetime import date, timedelta
from decimal import Decimal

from curlew.core.dates import get_start_of_day
from curlew.core.money import ZERO
from curlew.gateways.settlement_reports import ReportLine, ReportPage
from curlew.reconciliation.ledger_events import iterate_ledger_events
from curlew.reconciliation.models import MismatchKind, Partner
from dev.models import PartnerRecord

# Keyed by partner and date.
PLANTED_MISMATCHES = "planted_mismatches"
PLANTED_AMOUNT = Decimal("12.34")


def plant_mismatch(*, partner: Partner, report_date: date, kind: str) -> None:
    """Make one report wrong in the way that `kind` names, or none if `kind` is empty."""
    PartnerRecord.objects.filter(collection=PLANTED_MISMATCHES).delete()
    PartnerRecord.objects.create(
        collection=PLANTED_MISMATCHES, key=f"{partner}:{report_date}", fields={"kind": kind}
    )


def _list_lines(partner_name: str, report_date: date) -> list[ReportLine]:
    period = get_start_of_day(report_date), get_start_of_day(report_date + timedelta(days=1))
    return [
        ReportLine(f"line_{event.id}", "capture", [event.id], event.amount)
        for events in iterate_ledger_events(partner_name, *period)
        for event in events
    ]


class FakeSettlementReports:
    """Lists the ledger's own events of the day, so only a planted mismatch differs."""

    def fetch_page(self, *, partner_name: str, report_date: date, cursor: str | None) -> ReportPage:
        lines = _list_lines(partner_name, report_date)
        record = PartnerRecord.objects.filter(
            collection=PLANTED_MISMATCHES, key=f"{partner_name}:{report_date}"
        ).first()
        kind = record.fields["kind"] if record else None
        if kind == MismatchKind.MISSING:
            lines = lines[1:]
        elif kind == MismatchKind.EXTRA:
            lines.append(ReportLine("line_extra", "adjustment", [], PLANTED_AMOUNT))
        elif kind == MismatchKind.UNEQUAL:
            lines[:1] = [replace(line, amount=line.amount + PLANTED_AMOUNT) for line in lines[:1]]
        net_amount = sum((line.amount for line in lines), ZERO)
        if kind == MismatchKind.NET_AMOUNT:
            net_amount += PLANTED_AMOUNT
        return ReportPage(net_amount=net_amount, is_complete=True, lines=lines)
