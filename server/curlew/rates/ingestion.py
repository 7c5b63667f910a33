"""Decides which of the feed's rates to store. Each currency is validated alone."""

import logging
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import replace
from datetime import date, timedelta
from decimal import Decimal

from django.db.transaction import atomic
from django.utils import timezone

from curlew.core.currencies import HOME_CURRENCY, ISO_DECIMAL_PLACES
from curlew.gateways.rate_feed import RateSnapshot
from curlew.rates.jumps import alert_operators, close_jump, record_jump
from curlew.rates.models import ExchangeRate, OpeningRate, RateJump, RateJumpState
from curlew.rates.services import store_daily_rates, store_rates
from curlew.rates.validation import is_jump, is_near, is_valid_rate

MAX_CLOCK_SKEW = timedelta(minutes=1)
OPENING_RATE_RETENTION = timedelta(days=7)

logger = logging.getLogger(__name__)


def _select_valid_rates(units_per_aud: dict[str, Decimal]) -> dict[str, Decimal]:
    valid_rates = {}
    for currency, rate in units_per_aud.items():
        if currency == HOME_CURRENCY or currency not in ISO_DECIMAL_PLACES:
            continue
        if is_valid_rate(rate):
            valid_rates[currency] = rate
        else:
            logger.error("Rejected the invalid %s rate %s", currency, rate)
    return valid_rates


def _update_opening_rates(accepted_rates: Iterable[ExchangeRate]) -> dict[str, list[Decimal]]:
    """Record today's opening rates, and return those within OPENING_RATE_RETENTION by currency."""
    today = timezone.localdate()
    OpeningRate.objects.filter(date__lte=today - OPENING_RATE_RETENTION).delete()
    OpeningRate.objects.bulk_create(
        [
            OpeningRate(currency=rate.currency, date=today, units_per_aud=rate.units_per_aud)
            for rate in accepted_rates
        ],
        ignore_conflicts=True,
    )
    rates_by_currency = defaultdict(list)
    for currency, rate in OpeningRate.objects.values_list("currency", "units_per_aud"):
        rates_by_currency[currency].append(rate)
    return rates_by_currency


@atomic
def ingest_snapshot(*, snapshot: RateSnapshot) -> list[str]:
    """Store the plausible rates of `snapshot` and queue its jumps. Return the stored codes."""
    if snapshot.published_at > timezone.now() + MAX_CLOCK_SKEW:
        logger.error("Rejected a rate snapshot with future published_at %s", snapshot.published_at)
        return []
    published_at = min(snapshot.published_at, timezone.now())

    accepted_rates = ExchangeRate.objects.select_for_update().order_by("currency").in_bulk()
    opening_rates = _update_opening_rates(accepted_rates.values())
    open_jumps = {jump.currency: jump for jump in RateJump.objects.filter(state=RateJumpState.OPEN)}

    rates_to_store, new_jumps = {}, []
    for currency, rate in _select_valid_rates(snapshot.units_per_aud).items():
        accepted_rate, open_jump = accepted_rates.get(currency), open_jumps.get(currency)
        if accepted_rate is None:
            rates_to_store[currency] = rate
        elif published_at < (open_jump or accepted_rate).published_at:
            continue
        elif is_jump(
            rate,
            accepted_rate=accepted_rate.units_per_aud,
            opening_rates=opening_rates[currency],
            open_jump_rate=open_jump.latest_units_per_aud if open_jump else None,
        ):
            jump = record_jump(
                accepted_rate=accepted_rate,
                open_jump=open_jump,
                units_per_aud=rate,
                published_at=published_at,
            )
            if open_jump is None:
                new_jumps.append(jump)
        else:
            rates_to_store[currency] = rate
            if open_jump is not None:
                close_jump(open_jump, RateJumpState.RECOVERED)

    if rates_to_store:
        store_rates(
            snapshot=replace(snapshot, published_at=published_at, units_per_aud=rates_to_store)
        )
    if new_jumps:
        alert_operators(new_jumps)
    return list(rates_to_store)


def ingest_daily_rates(*, rates_by_date: dict[date, dict[str, Decimal]]) -> None:
    """Store the closing rates that precede each currency's accepted rate.

    Going back from the accepted rate, a closing rate is kept if it is near the last one kept.
    """
    accepted_rates = ExchangeRate.objects.in_bulk()
    later_rates = {currency: rate.units_per_aud for currency, rate in accepted_rates.items()}
    rates_to_store: dict[date, dict[str, Decimal]] = defaultdict(dict)
    for rate_date in sorted(rates_by_date, reverse=True):
        for currency, rate in _select_valid_rates(rates_by_date[rate_date]).items():
            if (
                currency in accepted_rates
                and rate_date < timezone.localdate(accepted_rates[currency].published_at)
                and is_near(rate, later_rates[currency])
            ):
                rates_to_store[rate_date][currency] = later_rates[currency] = rate
    store_daily_rates(rates_by_date=rates_to_store)
