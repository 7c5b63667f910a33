"""Checks of a single rate from the feed, in units per AUD."""

from collections.abc import Iterable
from decimal import Decimal

# Within these bounds, the cross rate of any two currencies also fits an EXCHANGE_RATE column.
MIN_UNITS_PER_AUD = Decimal("1e-6")
MAX_UNITS_PER_AUD = Decimal("1e9")

MAX_RELATIVE_CHANGE = Decimal("0.1")
# A currency at parity with AUD passes through 1 and its own inverse in steps up to this size.
MAX_PARITY_STEP = Decimal("0.0025")
# Allows for the market's movement between an accepted rate and the inverted rate after it.
INVERSION_TOLERANCE = Decimal("0.001")


def is_valid_rate(rate: Decimal) -> bool:
    return rate.is_finite() and MIN_UNITS_PER_AUD <= rate <= MAX_UNITS_PER_AUD


def is_near(
    rate: Decimal, reference_rate: Decimal, tolerance: Decimal = MAX_RELATIVE_CHANGE
) -> bool:
    return abs(rate - reference_rate) <= reference_rate * tolerance


def _is_one_or_inverted(rate: Decimal, accepted_rate: Decimal) -> bool:
    """Near parity, as for CAD, these feed errors are smaller than MAX_RELATIVE_CHANGE."""
    if is_near(rate, accepted_rate, MAX_PARITY_STEP):
        return False
    return rate == 1 or is_near(rate, 1 / accepted_rate, INVERSION_TOLERANCE)


def is_jump(
    rate: Decimal,
    *,
    accepted_rate: Decimal,
    opening_rates: Iterable[Decimal],
    open_jump_rate: Decimal | None,
) -> bool:
    """Return whether `rate` needs an operator's acceptance.

    `opening_rates` limit the sum of repeated small steps. An open jump continues until the feed
    is closer to `accepted_rate` than to `open_jump_rate`.
    """
    if open_jump_rate is not None and abs(rate - open_jump_rate) < abs(rate - accepted_rate):
        return True
    if _is_one_or_inverted(rate, accepted_rate):
        return True
    return not all(is_near(rate, reference) for reference in [accepted_rate, *opening_rates])
