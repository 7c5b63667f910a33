from dataclasses import dataclass

from curlew.core.errors import InvalidFieldError
from curlew.statements.csv_rendering import render_csv
from curlew.statements.errors import StatementTooLongError
from curlew.statements.files import DOWNLOAD_LIMIT, PDF, FileFormat
from curlew.statements.pdf_rendering import render_pdf
from curlew.statements.periods import Period
from curlew.statements.selectors import build_statement, count_balance_changes
from curlew.trips.models import TripState
from curlew.trips.spending import TripSpending, compute_trip_spending
from curlew.users.models import User


@dataclass(frozen=True)
class StatementFile:
    user: User
    period: Period
    file_format: FileFormat
    trip_spending: TripSpending | None
    # Lines of money in or out, without the costs of a trip.
    line_count: int

    @property
    def file_name(self) -> str:
        kind = "trip" if self.period.trip else "statement"
        return f"curlew-{kind}-{self.period.slug}.{self.file_format.extension}"


def prepare_statement_file(*, user: User, period: Period, file_format: FileFormat) -> StatementFile:
    """Check that the statement can be rendered in `file_format`, without rendering it."""
    if period.trip and period.trip.state == TripState.UPCOMING:
        raise InvalidFieldError("tripId", "That trip hasn't started yet.")
    spending = compute_trip_spending(period.trip) if period.trip else None
    line_count = count_balance_changes(user=user, period=period)
    total_line_count = line_count + (len(spending.costs) if spending else 0)
    if total_line_count > file_format.max_line_count:
        raise StatementTooLongError(
            f"This statement has {total_line_count:,} lines, and a {file_format.extension.upper()} "
            f"holds up to {file_format.max_line_count:,}. {file_format.too_long_advice}"
        )
    return StatementFile(user, period, file_format, spending, line_count)


def render_statement_file(file: StatementFile) -> bytes:
    DOWNLOAD_LIMIT.record_attempt(file.user.id)
    statement = build_statement(
        user=file.user, period=file.period, trip_spending=file.trip_spending
    )
    return render_pdf(statement) if file.file_format is PDF else render_csv(statement)
