from curlew.core.csv_cells import build_amount_cell, escape_formula
from curlew.core.currencies import HOME_CURRENCY
from curlew.statements.expenses.reports import ExpenseReport
from curlew.statements.expenses.rows import ExpenseRow
from curlew.statements.files import CsvRow, encode_csv
from curlew.statements.formatting import build_rate_cell

COLUMNS = [
    "ID", "Date", "Merchant", "Local amount", "Currency", "Rate", "AUD value", "Your cost (AUD)",
    "Category", "Note", "Work", "Trip", "Type", "Status", "Shared", "Refunded (local)",
    "Refunded (AUD)", "Deposit on hold (AUD)", "Receipts",
]  # fmt: skip


def _format_flag(value: bool) -> str:
    return "Yes" if value else "No"


def _build_row(row: ExpenseRow) -> CsvRow:
    cost = row.cost
    return {
        "ID": str(cost.id),
        "Date": cost.local_date.isoformat(),
        "Merchant": escape_formula(cost.title),
        "Local amount": build_amount_cell(cost.local_amount, cost.currency),
        "Currency": cost.currency,
        "Rate": build_rate_cell(cost.units_per_aud) if cost.units_per_aud else "",
        "AUD value": build_amount_cell(cost.price_aud, HOME_CURRENCY),
        "Your cost (AUD)": build_amount_cell(cost.cost_aud, HOME_CURRENCY),
        "Category": cost.category.capitalize(),
        "Note": escape_formula(row.note),
        "Work": _format_flag(row.is_work),
        "Trip": escape_formula(cost.trip.name) if cost.trip else "",
        "Type": row.type_label,
        "Status": row.status_label,
        "Shared": _format_flag(cost.is_shared),
        "Refunded (local)": build_amount_cell(row.refunded_amount, cost.currency),
        "Refunded (AUD)": build_amount_cell(row.refunded_aud, HOME_CURRENCY),
        "Deposit on hold (AUD)": build_amount_cell(cost.deposit_aud, HOME_CURRENCY),
        "Receipts": row.receipt_count,
    }


def render_csv(report: ExpenseReport) -> bytes:
    return encode_csv(COLUMNS, map(_build_row, report.rows))
