import calendar
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from django.utils import timezone
from django.utils.text import slugify

from curlew.core.errors import InvalidFieldError
from curlew.trips.date_range import DateRange
from curlew.trips.models import Trip, TripState
from curlew.trips.selectors import get_trip
from curlew.users.models import User


@dataclass(frozen=True)
class StatementPeriod:
    title: str
    file_stem: str
    dates: DateRange
    trip: Trip | None = None


def list_statement_months(*, user: User) -> list[date]:
    """Return the first day of each month since `user` signed up, newest first."""
    first_month = timezone.localdate(user.created_at).replace(day=1)
    months = [timezone.localdate().replace(day=1)]
    while months[-1] > first_month:
        months.append((months[-1] - timedelta(days=1)).replace(day=1))
    return months


def _build_month_period(month: date) -> StatementPeriod:
    if month > timezone.localdate():
        raise InvalidFieldError("month", "That month hasn't started yet.")
    _, day_count = calendar.monthrange(month.year, month.month)
    return StatementPeriod(
        title=f"{month:%B %Y}",
        file_stem=f"curlew-statement-{month:%Y-%m}",
        dates=DateRange(month, month.replace(day=day_count), timezone.get_default_timezone()),
    )


def _build_trip_period(trip: Trip) -> StatementPeriod:
    if trip.state == TripState.UPCOMING:
        raise InvalidFieldError("tripId", "That trip hasn't started yet.")
    return StatementPeriod(
        title=trip.name,
        file_stem=slugify(f"curlew trip {trip.name} {trip.start_date}"),
        dates=trip.dates,
        trip=trip,
    )


def get_statement_period(
    *, user: User, month: date | None = None, trip_id: UUID | None = None
) -> StatementPeriod:
    """Pass either `trip_id`, or the first day of a month as `month`."""
    if month is not None:
        return _build_month_period(month)
    if trip_id is not None:
        return _build_trip_period(get_trip(user=user, trip_id=trip_id))
    raise ValueError("month and trip_id are both None")
