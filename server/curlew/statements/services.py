from collections.abc import Callable
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from curlew.core.rate_limits import RateLimit
from curlew.statements.csv_rendering import render_csv
from curlew.statements.errors import StatementTooLongError
from curlew.statements.pdf_rendering import render_pdf
from curlew.statements.periods import StatementPeriod, get_statement_period
from curlew.statements.selectors import Statement, build_statement, count_statement_lines
from curlew.users.models import User

# A file is rendered inside its request, so these limits bound a worker's time and memory.
MAX_PDF_LINES = 2_000
MAX_CSV_LINES = 20_000
DOWNLOAD_LIMIT = RateLimit("statement_download", max_attempts=60, window=timedelta(hours=1))


@dataclass(frozen=True)
class FileFormat:
    media_type: str
    render: Callable[[Statement], bytes]
    max_line_count: int
    too_long_advice: str


FILE_FORMATS = {
    "pdf": FileFormat("application/pdf", render_pdf, MAX_PDF_LINES, "Choose CSV instead."),
    "csv": FileFormat("text/csv", render_csv, MAX_CSV_LINES, "Contact support for a copy."),
}


@dataclass(frozen=True)
class StatementFile:
    user: User
    period: StatementPeriod
    file_format: FileFormat
    file_name: str
    line_count: int


def prepare_statement_file(
    *, user: User, format: str, month: date | None = None, trip_id: UUID | None = None
) -> StatementFile:
    """Check that the statement can be rendered in `format`, without rendering it."""
    period = get_statement_period(user=user, month=month, trip_id=trip_id)
    file_format = FILE_FORMATS[format]
    line_count = count_statement_lines(user=user, period=period)
    if line_count > file_format.max_line_count:
        raise StatementTooLongError(
            f"This statement has {line_count:,} lines, and a {format.upper()} holds up to "
            f"{file_format.max_line_count:,}. {file_format.too_long_advice}"
        )
    return StatementFile(user, period, file_format, f"{period.file_stem}.{format}", line_count)


def render_statement_file(file: StatementFile) -> bytes:
    DOWNLOAD_LIMIT.record_attempt(file.user.id)
    return file.file_format.render(build_statement(user=file.user, period=file.period))
