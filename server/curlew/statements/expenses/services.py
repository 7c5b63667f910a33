from dataclasses import dataclass
from datetime import timedelta
from itertools import islice

from curlew.core.rate_limits import RateLimit
from curlew.statements.errors import StatementTooLongError
from curlew.statements.expenses.csv_rendering import render_csv
from curlew.statements.expenses.pdf_rendering import format_rows, render_pdf
from curlew.statements.expenses.reports import ExpenseReport, RowReceipt, list_receipts
from curlew.statements.expenses.rows import iterate_expense_rows
from curlew.statements.files import CSV, DOWNLOAD_LIMIT, PDF, FileFormat
from curlew.statements.periods import Period
from curlew.statements.receipt_limits import MAX_PHOTO_BYTES
from curlew.statements.typesetting import check_character_count
from curlew.users.models import User

# An expense row takes more of the typesetter's memory than a statement's line.
MAX_ROW_COUNTS = {PDF: 1_000, CSV: CSV.max_line_count}
# Every purchase of the period is read, even if only a few are Work.
MAX_PURCHASE_COUNT = CSV.max_line_count
MAX_RECEIPT_COUNT = 100
MAX_RECEIPT_MEGABYTES = 25
RECEIPT_ADVICE = "Choose a shorter period, or leave the receipts out."
# Describing an export reads all of its rows.
PREPARATION_LIMIT = RateLimit("expense_export", max_attempts=600, window=timedelta(hours=1))


@dataclass(frozen=True)
class ExpenseFile:
    report: ExpenseReport
    file_format: FileFormat
    receipts: list[RowReceipt]

    @property
    def file_name(self) -> str:
        kind = "work-expenses" if self.report.is_work_only else "expenses"
        return f"curlew-{kind}-{self.report.period.slug}.{self.file_format.extension}"

    @property
    def receipt_count(self) -> int:
        return len(self.receipts)

    @property
    def receipt_byte_count(self) -> int:
        files = (receipt.file for receipt in self.receipts)
        return sum(
            file.byte_count if file.is_pdf else min(file.byte_count, MAX_PHOTO_BYTES)
            for file in files
        )


def _check_purchase_count(user: User, period: Period) -> None:
    purchases = user.purchases.filter(
        created_at__gte=period.dates.starts_at, created_at__lt=period.dates.ends_at
    )
    if purchases[MAX_PURCHASE_COUNT:].exists():
        raise StatementTooLongError(
            f"An export covers up to {MAX_PURCHASE_COUNT:,} purchases. {CSV.too_long_advice}"
        )


def _build_report(
    user: User, period: Period, file_format: FileFormat, is_work_only: bool
) -> ExpenseReport:
    max_row_count = MAX_ROW_COUNTS[file_format]
    rows = iterate_expense_rows(user=user, period=period, is_work_only=is_work_only)
    report = ExpenseReport(user, period, is_work_only, list(islice(rows, max_row_count + 1)))
    if report.row_count > max_row_count:
        raise StatementTooLongError(
            f"A {file_format.extension.upper()} holds up to {max_row_count:,} expenses. "
            f"{file_format.too_long_advice}"
        )
    return report


def _check_receipts(file: ExpenseFile) -> None:
    if file.receipt_count > MAX_RECEIPT_COUNT:
        raise StatementTooLongError(
            f"These expenses have {file.receipt_count:,} receipts, and a PDF holds up to "
            f"{MAX_RECEIPT_COUNT}. {RECEIPT_ADVICE}"
        )
    if file.receipt_byte_count > MAX_RECEIPT_MEGABYTES * 1024 * 1024:
        raise StatementTooLongError(
            f"A PDF holds up to {MAX_RECEIPT_MEGABYTES} MB of receipts. {RECEIPT_ADVICE}"
        )


def prepare_expense_file(
    *,
    user: User,
    period: Period,
    file_format: FileFormat,
    is_work_only: bool,
    includes_receipts: bool,
) -> ExpenseFile:
    """Read the export's rows and check every limit, without rendering it or opening a receipt."""
    PREPARATION_LIMIT.record_attempt(user.id)
    _check_purchase_count(user, period)
    report = _build_report(user, period, file_format, is_work_only)
    if file_format is not PDF:
        return ExpenseFile(report, file_format, receipts=[])
    check_character_count(format_rows(report))
    file = ExpenseFile(report, file_format, list_receipts(report) if includes_receipts else [])
    _check_receipts(file)
    return file


def render_expense_file(file: ExpenseFile) -> bytes:
    DOWNLOAD_LIMIT.record_attempt(file.report.user.id)
    if file.file_format is PDF:
        return render_pdf(file.report, file.receipts)
    return render_csv(file.report)
