"""Calendar boundaries in Australia/Sydney, the server's TIME_ZONE."""

from datetime import date, datetime, time

from django.utils import timezone


def get_start_of_day(day: date) -> datetime:
    return timezone.make_aware(datetime.combine(day, time.min))


def get_start_of_today() -> datetime:
    return get_start_of_day(timezone.localdate())


def get_start_of_current_month() -> datetime:
    return get_start_of_day(timezone.localdate().replace(day=1))
