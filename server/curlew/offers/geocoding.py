"""Infers the country of an offer whose catalogue row has none."""

import csv
import math
from bisect import bisect
from collections.abc import Sequence
from functools import cache
from pathlib import Path

from curlew.offers.proximity import Coordinates, convert_to_position

DATA_DIRECTORY = Path(__file__).parent / "data"
# A position that is further from every listed town, such as 0,0, is not on inhabited land.
MAX_TOWN_DISTANCE_METRES = 400_000


def _read_rows(file_name: str) -> list[dict[str, str]]:
    with (DATA_DIRECTORY / file_name).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


@cache
def get_countries_by_city_key() -> dict[str, str]:
    return {row["city_key"]: row["country"] for row in _read_rows("city_countries.csv")}


@cache
def _list_towns() -> list[tuple[list[float], str]]:
    """Return each town's position and country, in order of the position's x coordinate."""
    return sorted(
        (
            convert_to_position(Coordinates(float(row["latitude"]), float(row["longitude"]))),
            row["country"],
        )
        for row in _read_rows("town_positions.csv")
    )


def _find_nearest_country(position: Sequence[float]) -> str:
    towns = _list_towns()
    start_index = bisect(towns, position[0], key=lambda town: town[0][0])
    nearest_country, min_distance = "", float(MAX_TOWN_DISTANCE_METRES)
    for indexes in (range(start_index, len(towns)), reversed(range(start_index))):
        for index in indexes:
            town_position, country = towns[index]
            # The remaining towns in this direction are further in x alone.
            if abs(town_position[0] - position[0]) > min_distance:
                break
            if (distance := math.dist(town_position, position)) < min_distance:
                nearest_country, min_distance = country, distance
    return nearest_country


def infer_country(*, position: Sequence[float] | None, city_key: str) -> str:
    """Return the country at `position`, else that of the large city `city_key`, else ""."""
    nearest_country = _find_nearest_country(position) if position else ""
    return nearest_country or get_countries_by_city_key().get(city_key, "")
