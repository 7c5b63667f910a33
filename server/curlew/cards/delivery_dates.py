from calendar import SATURDAY
from datetime import date, timedelta

DOMESTIC_DELIVERY_PERIOD = timedelta(days=7)
OVERSEAS_DELIVERY_PERIOD = timedelta(days=10)


def compute_expected_date(*, ordered_on: date, is_overseas: bool) -> date:
    """Return the first weekday at or after the end of the delivery period."""
    period = OVERSEAS_DELIVERY_PERIOD if is_overseas else DOMESTIC_DELIVERY_PERIOD
    expected_on = ordered_on + period
    while expected_on.weekday() >= SATURDAY:
        expected_on += timedelta(days=1)
    return expected_on
