import calendar
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from dateutil.relativedelta import relativedelta
from django.utils import timezone
from django.utils.text import slugify

from curlew.core.errors import InvalidFieldError
from curlew.statements.formatting import format_date
from curlew.trips.date_range import DateRange
from curlew.trips.models import Trip
from curlew.trips.selectors import get_trip
from curlew.users.models import User

MIN_START_DATE = date(2000, 1, 1)
MAX_RANGE_YEARS = 10


@dataclass(frozen=True)
class Period:
    """What a statement or an expense export covers."""

    title: str
    # The end of a file's name.
    slug: str
    dates: DateRange
    trip: Trip | None = None


def list_statement_months(*, user: User) -> list[date]:
    """Return the first day of each month since `user` signed up, newest first."""
    first_month = timezone.localdate(user.created_at).replace(day=1)
    months = [timezone.localdate().replace(day=1)]
    while months[-1] > first_month:
        months.append((months[-1] - timedelta(days=1)).replace(day=1))
    return months


def _build_month_period(month: date) -> Period:
    if month > timezone.localdate():
        raise InvalidFieldError("month", "That month hasn't started yet.")
    _, day_count = calendar.monthrange(month.year, month.month)
    return Period(
        title=f"{month:%B %Y}",
        slug=f"{month:%Y-%m}",
        dates=DateRange(month, month.replace(day=day_count), timezone.get_default_timezone()),
    )


def _validate_range(start_date: date, end_date: date) -> None:
    if start_date > timezone.localdate():
        raise InvalidFieldError("startDate", "That day hasn't started yet.")
    if start_date < MIN_START_DATE:
        raise InvalidFieldError("startDate", f"Choose a day from {MIN_START_DATE.year} on.")
    if end_date < start_date:
        raise InvalidFieldError("endDate", "The last day can't be before the first.")
    if end_date >= start_date + relativedelta(years=MAX_RANGE_YEARS):
        raise InvalidFieldError("endDate", f"Choose up to {MAX_RANGE_YEARS} years at a time.")


def _format_range_title(start_date: date, end_date: date) -> str:
    year = start_date.year
    if (start_date, end_date) == (date(year, 7, 1), date(year + 1, 6, 30)):
        return f"{year}\N{EN DASH}{end_date:%y} financial year"
    return f"{format_date(start_date)} to {format_date(end_date)}"


def _build_range_period(start_date: date, end_date: date) -> Period:
    _validate_range(start_date, end_date)
    return Period(
        title=_format_range_title(start_date, end_date),
        slug=f"{start_date}-to-{end_date}",
        dates=DateRange(start_date, end_date, timezone.get_default_timezone()),
    )


def _build_trip_period(trip: Trip) -> Period:
    return Period(trip.name, slugify(f"{trip.name} {trip.start_date}"), trip.dates, trip)


def get_period(
    *,
    user: User,
    month: date | None = None,
    trip_id: UUID | None = None,
    start_date: date | None = None,
    end_date: date | None = None,
) -> Period:
    """Pass the first day of a month as `month`, or `trip_id`, or both inclusive dates."""
    if month is not None:
        return _build_month_period(month)
    if trip_id is not None:
        return _build_trip_period(get_trip(user=user, trip_id=trip_id))
    if start_date is not None and end_date is not None:
        return _build_range_period(start_date, end_date)
    raise ValueError("month and trip_id are None, and so is start_date or end_date")
