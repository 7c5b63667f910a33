"""Countdowns, time zone names, and calendar boundaries in TIME_ZONE (Australia/Sydney)."""

import math
from datetime import date, datetime, time, timedelta
from importlib.resources import files

from django.utils import timezone

TIME_ZONE_NAMES = frozenset((files("tzdata") / "zones").read_text("utf-8").split())


def get_start_of_day(day: date) -> datetime:
    return timezone.make_aware(datetime.combine(day, time.min))


def get_start_of_today() -> datetime:
    return get_start_of_day(timezone.localdate())


def get_start_of_tomorrow() -> datetime:
    return get_start_of_day(timezone.localdate() + timedelta(days=1))


def compute_seconds_until(deadline: datetime) -> int:
    """Return the seconds left, rounded up, so the app counts down without the phone's clock."""
    return max(0, math.ceil((deadline - timezone.now()).total_seconds()))
