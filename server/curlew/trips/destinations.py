"""The countries that a trip can visit, with their currencies and time zones."""

import csv
from collections import defaultdict
from dataclasses import dataclass
from importlib.resources import files

from django.conf import settings
from django.utils import timezone

from curlew.core.currencies import HOME_COUNTRY
from curlew.rates.currency_locales import COUNTRY_NAMES, list_country_currencies

TIME_ZONE_NAMES = frozenset((files("tzdata") / "zones").read_text("utf-8").split())


def _read_time_zones_by_country() -> dict[str, list[str]]:
    lines = (files("tzdata.zoneinfo") / "zone.tab").read_text("utf-8").splitlines()
    rows = csv.reader((line for line in lines if not line.startswith("#")), delimiter="\t")
    time_zones_by_country = defaultdict(list)
    for country, _coordinates, time_zone, *_comments in rows:
        time_zones_by_country[country].append(time_zone)
    return dict(time_zones_by_country)


TIME_ZONES_BY_COUNTRY = _read_time_zones_by_country()


@dataclass(frozen=True)
class Destination:
    country: str
    name: str
    currency: str | None
    time_zones: list[str]

    @property
    def default_time_zone(self) -> str:
        return settings.TIME_ZONE if self.country == HOME_COUNTRY else self.time_zones[0]


def get_destination(country: str) -> Destination:
    currencies = list_country_currencies(country, timezone.localdate())
    return Destination(
        country=country,
        name=COUNTRY_NAMES[country],
        currency=currencies[0] if currencies else None,
        time_zones=TIME_ZONES_BY_COUNTRY.get(country, ["UTC"]),
    )


def list_destinations() -> list[Destination]:
    return [get_destination(country) for country in sorted(COUNTRY_NAMES)]
