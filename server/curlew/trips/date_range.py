from dataclasses import dataclass
from datetime import date, datetime, time, timedelta, tzinfo

# Calendar dates in two time zones differ by at most this much.
MAX_DATE_DIFFERENCE = timedelta(days=2)
# After a trip ends, Home offers its wrap-up and new splits count toward it for this long.
WRAP_UP_PERIOD = timedelta(days=7)


@dataclass(frozen=True)
class DateRange:
    """Whole days in `time_zone`, from `start_date` through `end_date`."""

    start_date: date
    end_date: date
    time_zone: tzinfo

    @property
    def starts_at(self) -> datetime:
        return datetime.combine(self.start_date, time.min, self.time_zone)

    @property
    def ends_at(self) -> datetime:
        """The first instant after the range."""
        return datetime.combine(self.end_date + timedelta(days=1), time.min, self.time_zone)
