"""Formats an expense export's text for pdf_assets/expenses.typ, which lays it out."""

from typing import Any

from django.utils import timezone
from django.utils.translation import ngettext

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import format_money
from curlew.statements.expenses.reports import ExpenseReport, RowReceipt
from curlew.statements.expenses.rows import ExpenseRow
from curlew.statements.formatting import format_amount, format_date, format_rate, join_details
from curlew.statements.typesetting import typeset_pdf
from curlew.trips.costs.items import Cost


def _format_id(cost: Cost) -> str:
    return f"ID\N{NO-BREAK SPACE}{cost.id.hex[:8]}"


def _format_details(report: ExpenseReport, row: ExpenseRow) -> str:
    cost = row.cost
    refund_text = f"{format_money(row.refunded_amount, cost.currency)} returned"
    receipt_text = ngettext("%d receipt", "%d receipts", row.receipt_count) % row.receipt_count
    details = [
        row.type_label if row.is_withdrawal else cost.category.capitalize(),
        "Work" if row.is_work and not report.is_work_only else "",
        cost.trip.name if cost.trip and not report.period.trip else "",
        "Shared" if cost.is_shared else "",
        row.status_label,
        refund_text if row.refunded_amount else "",
        receipt_text if row.receipt_count else "",
        _format_id(cost),
    ]
    return join_details(details)


def _format_row(report: ExpenseReport, row: ExpenseRow, number: int) -> dict[str, Any]:
    cost = row.cost
    return {
        "number": number,
        "date": format_date(cost.local_date),
        "description": cost.title,
        # A row cannot break across pages, so a note's own line breaks are dropped.
        "note": " ".join(row.note.split()),
        "details": _format_details(report, row),
        "price": format_money(cost.local_amount, cost.currency),
        "rate": format_rate(cost.units_per_aud) if cost.units_per_aud else None,
        "value": format_amount(cost.price_aud, HOME_CURRENCY),
        "cost": format_amount(cost.cost_aud, HOME_CURRENCY),
    }


def format_rows(report: ExpenseReport) -> list[dict[str, Any]]:
    return [_format_row(report, row, number) for number, row in enumerate(report.rows, 1)]


def _format_receipt(receipt: RowReceipt) -> dict[str, Any]:
    cost = receipt.row.cost
    details = [
        format_date(cost.local_date),
        format_money(cost.local_amount, cost.currency),
        _format_id(cost),
        f"Receipt {receipt.receipt_number} of {receipt.row.receipt_count}",
    ]
    return {
        "row_number": receipt.row_number,
        "description": cost.title,
        "details": join_details(details),
        "file_name": f"row-{receipt.row_number}-receipt-{receipt.receipt_number}.pdf",
        "source_path": receipt.file.file.path,
        "is_pdf": receipt.file.is_pdf,
    }


def _format_totals(report: ExpenseReport) -> dict[str, str]:
    totals = {"Your total cost": report.total_aud}
    if report.pending_aud:
        totals["Pending, in the total"] = report.pending_aud
    if report.deposit_aud:
        totals["Deposits on hold, not in the total"] = report.deposit_aud
    return {label: format_money(amount, HOME_CURRENCY) for label, amount in totals.items()}


def render_pdf(report: ExpenseReport, receipts: list[RowReceipt]) -> bytes:
    dates = report.period.dates
    content = {
        "title": report.period.title,
        "opening_date": format_date(dates.start_date),
        "closing_date": format_date(dates.end_date),
        "issue_date": format_date(timezone.localdate()),
        "is_interim": timezone.now() < dates.ends_at,
        "is_work_only": report.is_work_only,
        "has_cash": any(row.is_withdrawal for row in report.rows),
        "total": format_amount(report.total_aud, HOME_CURRENCY),
        "totals": _format_totals(report),
        "category_totals": {
            category.capitalize(): format_amount(total, HOME_CURRENCY)
            for category, total in report.category_totals
        },
        "rows": format_rows(report),
        "receipts": [_format_receipt(receipt) for receipt in receipts],
    }
    return typeset_pdf("expenses.typ", report.user, content)
