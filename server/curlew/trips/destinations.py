"""The countries that a trip can visit, with their currencies and time zones."""

import csv
from collections import defaultdict
from dataclasses import dataclass
from importlib.resources import files

from django.utils import timezone

from curlew.rates.currency_locales import COUNTRY_NAMES, list_country_currencies

# The zone that most visitors from Australia are in, where zone.tab lists another first or none.
DEFAULT_TIME_ZONES = {
    "AU": "Australia/Sydney",
    "BR": "America/Sao_Paulo",
    "CA": "America/Vancouver",
    "FM": "Pacific/Pohnpei",
    "ID": "Asia/Makassar",
    "PS": "Asia/Hebron",
    "RU": "Europe/Moscow",
    "UA": "Europe/Kyiv",
    "US": "America/Los_Angeles",
    "UZ": "Asia/Tashkent",
    "XK": "Europe/Belgrade",
}


def _read_time_zones_by_country() -> dict[str, list[str]]:
    lines = (files("tzdata.zoneinfo") / "zone.tab").read_text("utf-8").splitlines()
    rows = csv.reader((line for line in lines if not line.startswith("#")), delimiter="\t")
    time_zones_by_country = defaultdict(list)
    for country, _coordinates, time_zone, *_comments in rows:
        time_zones_by_country[country].append(time_zone)
    for country, default in DEFAULT_TIME_ZONES.items():
        time_zones = [default, *time_zones_by_country[country]]
        time_zones_by_country[country] = list(dict.fromkeys(time_zones))
    return dict(time_zones_by_country)


TIME_ZONES_BY_COUNTRY = _read_time_zones_by_country()
# By a country and a lowercase city, such as ("US", "new_york").
TIME_ZONES_BY_CITY = {
    (country, zone.rpartition("/")[2].lower()): zone
    for country, zones in TIME_ZONES_BY_COUNTRY.items()
    for zone in zones
}


def list_time_zones(*countries: str) -> list[str]:
    """Return the zones of `countries` in order, each country's default first."""
    return [zone for country in countries for zone in TIME_ZONES_BY_COUNTRY.get(country, ["UTC"])]


def find_city_time_zone(country: str, city: str) -> str | None:
    """Return the zone of `country` that is named after `city`, such as "Pacific/Honolulu"."""
    return TIME_ZONES_BY_CITY.get((country, city.lower().replace(" ", "_")))


@dataclass(frozen=True)
class Destination:
    country: str
    name: str
    currency: str | None
    time_zones: list[str]

    @property
    def default_time_zone(self) -> str:
        return self.time_zones[0]


def find_country_currency(country: str) -> str | None:
    return next(iter(list_country_currencies(country, timezone.localdate())), None)


def get_destination(country: str) -> Destination:
    return Destination(
        country=country,
        name=COUNTRY_NAMES[country],
        currency=find_country_currency(country),
        time_zones=list_time_zones(country),
    )


def list_destinations() -> list[Destination]:
    return [get_destination(country) for country in sorted(COUNTRY_NAMES)]
