"""A catalogue of any size, varied from the sample offers. An index always gives the same offer."""

from collections.abc import Iterator
from random import Random

from curlew.offers.catalogue import UpsertResult, upsert_offers
from dev.seeds.offers import SampleRow, build_sample_offer, get_city_centres, read_data_file

OFFERS_PER_PARTNER = 5
NAME_SYLLABLES = [consonant + vowel for consonant in "bdklmnprstvz" for vowel in "aeiou"]
PARTNER_SUFFIXES_BY_CATEGORY = {
    "entertainment": ["Live", "Tickets"],
    "flights": ["Air", "Airways"],
    "food": ["Café", "Kitchen", "Canteen"],
    "shopping": ["Supply", "Market"],
    "stays": ["Hostel", "Hôtel", "Lodge"],
    "tech": ["Mobile", "Labs"],
    "tours": ["Adventures", "Guides"],
    "transport": ["Transit", "Express"],
    "wellbeing": ["Studio", "Club"],
}


def generate_brand_name(index: int) -> str:
    return "".join(Random(index // OFFERS_PER_PARTNER).choices(NAME_SYLLABLES, k=3)).title()


def generate_rows(indexes: range) -> Iterator[SampleRow]:
    # `find_flight_offer` could select a generated copy of an airfare offer.
    templates = [row for row in read_data_file("offers.csv") if not row["is_flight"]]
    cities = list(get_city_centres())
    for index in indexes:
        offer_id = f"generated-{index}"
        random = Random(offer_id)
        template = random.choice(templates)
        suffix = random.choice(PARTNER_SUFFIXES_BY_CATEGORY[template["category"]])
        yield template | {
            "offer_id": offer_id,
            "partner": f"{generate_brand_name(index)} {suffix}",
            "remaining_days": str(random.randint(-30, 365)),
            "city": random.choice(cities) if template["city"] else "",
        }


def generate_offers(indexes: range) -> UpsertResult:
    return upsert_offers(offers=enumerate(map(build_sample_offer, generate_rows(indexes))))
