"""A sample catalogue. Every partner in it is fictional."""

import csv
from datetime import timedelta
from functools import cache
from pathlib import Path
from random import Random

from django.conf import settings
from django.utils import timezone
from django.utils.text import slugify

from curlew.offers.catalogue import build_offer, upsert_offers
from curlew.offers.models import Offer

DATA_DIRECTORY = Path(__file__).parent / "data"
# The standard deviation of a venue's offset from its city centre: about 3 km.
VENUE_SPREAD_DEGREES = 0.03

# One row of data/offers.csv, by column name.
SampleRow = dict[str, str]


def read_data_file(file_name: str) -> list[dict[str, str]]:
    with (DATA_DIRECTORY / file_name).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


@cache
def get_city_centres() -> dict[str, tuple[float, float]]:
    rows = read_data_file("cities.csv")
    return {row["city"]: (float(row["latitude"]), float(row["longitude"])) for row in rows}


def _generate_venue_coordinates(row: SampleRow) -> dict[str, float]:
    if not row["city"]:
        return {}
    latitude, longitude = get_city_centres()[row["city"]]
    random = Random(row["partner"])
    return {
        "latitude": random.gauss(latitude, VENUE_SPREAD_DEGREES),
        "longitude": random.gauss(longitude, VENUE_SPREAD_DEGREES),
    }


def build_sample_offer(row: SampleRow) -> Offer:
    return build_offer(
        partner_offer_id=row["offer_id"],
        partner=row["partner"],
        title=row["title"],
        description=row["description"],
        category=row["category"],
        audience=row["audience"],
        expires_at=timezone.localdate() + timedelta(days=int(row["remaining_days"])),
        image_url=f"{settings.PUBLIC_URL}/dev/offer-pictures/{row['palette']}/{row['icon']}.png",
        code=row["code"],
        url=f"https://{slugify(row['partner'])}.example/curlew" if row["has_url"] else "",
        discount_pct=row["discount_pct"] or None,
        is_flight=bool(row["is_flight"]),
        is_exclusive=bool(row["is_exclusive"]),
        city=row["city"],
        **_generate_venue_coordinates(row),
    )


def seed_offers() -> None:
    """Upsert the sample offers, with expiry dates counted from today."""
    upsert_offers(offers=enumerate(map(build_sample_offer, read_data_file("offers.csv"))))
