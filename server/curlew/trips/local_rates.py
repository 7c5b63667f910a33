"""Shows a trip's AUD amounts in the currency of the country that the user is in."""

from dataclasses import dataclass
from decimal import ROUND_DOWN, Decimal

from curlew.core.currencies import HOME_CURRENCY, ISO_DECIMAL_PLACES, WALLET_DECIMAL_PLACES
from curlew.rates.freshness import RateFreshness
from curlew.rates.rate_table import list_accepted_rates
from curlew.trips.costs.selectors import TripCosts
from curlew.trips.destinations import find_country_currency


@dataclass(frozen=True)
class ConvertedAmount:
    amount_aud: Decimal
    local_amount: Decimal
    local_currency: str
    # None if `local_currency` is AUD.
    rate_freshness: RateFreshness | None


@dataclass(frozen=True)
class LocalRate:
    currency: str = HOME_CURRENCY
    units_per_aud: Decimal = Decimal(1)
    freshness: RateFreshness | None = None

    def convert_amount(self, amount_aud: Decimal) -> ConvertedAmount:
        """Round toward zero."""
        decimal_places = WALLET_DECIMAL_PLACES.get(self.currency, ISO_DECIMAL_PLACES[self.currency])
        minor_unit = Decimal(1).scaleb(-decimal_places)
        local_amount = (amount_aud * self.units_per_aud).quantize(minor_unit, ROUND_DOWN)
        return ConvertedAmount(amount_aud, local_amount, self.currency, self.freshness)


def _infer_current_country(trip_costs: TripCosts) -> str:
    """Return the destination of the latest in-person purchase, else the first destination."""
    countries = trip_costs.trip.countries
    visited_countries = (cost.country for cost in trip_costs.costs if cost.country in countries)
    return next(visited_countries, countries[0])


def get_local_rate(trip_costs: TripCosts) -> LocalRate:
    """Return the rate of the current country's currency, or that of AUD if it has none."""
    currency = find_country_currency(_infer_current_country(trip_costs)) or HOME_CURRENCY
    rates = list_accepted_rates([currency])
    return LocalRate(currency, rates[0].units_per_aud, rates[0].freshness) if rates else LocalRate()
