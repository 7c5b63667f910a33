"""When a bank payout is expected in the payee's account."""

from calendar import SATURDAY
from datetime import date, timedelta

from dateutil.easter import easter

# One day to reach the direct entry system, and one for the payee's bank to credit it.
PAYOUT_BUSINESS_DAY_COUNT = 2
# As (month, day): New Year's Day, Australia Day, Christmas Day and Boxing Day.
HOLIDAYS_WITH_SUBSTITUTE_DAY = [(1, 1), (1, 26), (12, 25), (12, 26)]
ANZAC_DAY = (4, 25)
ONE_DAY = timedelta(days=1)


def _list_national_holidays(year: int) -> set[date]:
    easter_sunday = easter(year)
    holidays = {easter_sunday - 2 * ONE_DAY, easter_sunday + ONE_DAY, date(year, *ANZAC_DAY)}
    for month_and_day in HOLIDAYS_WITH_SUBSTITUTE_DAY:
        holiday = date(year, *month_and_day)
        while holiday.weekday() >= SATURDAY or holiday in holidays:
            holiday += ONE_DAY
        holidays.add(holiday)
    return holidays


def _find_next_business_day(day: date) -> date:
    day += ONE_DAY
    while day.weekday() >= SATURDAY or day in _list_national_holidays(day.year):
        day += ONE_DAY
    return day


def compute_arrival_date(submitted_on: date) -> date:
    """Return the date PAYOUT_BUSINESS_DAY_COUNT business days after the Sydney date given."""
    arrives_on = submitted_on
    for _ in range(PAYOUT_BUSINESS_DAY_COUNT):
        arrives_on = _find_next_business_day(arrives_on)
    return arrives_on
