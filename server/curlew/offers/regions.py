"""The parts of countries that users search for, which a catalogue row does not name."""

from curlew.offers.words import build_city_key

# Each key is one word of a search.
CITIES_BY_REGION = {
    "bali": (
        "Amed, Canggu, Denpasar, Jimbaran, Kuta, Legian, Lovina, Nusa Dua, Nusa Lembongan, "
        "Nusa Penida, Sanur, Seminyak, Ubud, Uluwatu"
    ),
    "california": "Anaheim, Los Angeles, San Diego, San Francisco, Santa Monica",
    "dubai": "Dubai",
    "england": "Bath, Birmingham, Brighton, Bristol, Liverpool, London, Manchester, Oxford, York",
    "hawaii": "Hilo, Honolulu, Kailua, Kihei, Lahaina, Waikiki",
    "hokkaido": "Furano, Hakodate, Niseko, Otaru, Sapporo",
    "nyc": "Brooklyn, Manhattan, New York, New York City",
    "queensland": "Airlie Beach, Brisbane, Cairns, Gold Coast, Noosa, Sunshine Coast, Townsville",
    "saigon": "Ho Chi Minh City",
    "scotland": "Aberdeen, Dundee, Edinburgh, Glasgow, Inverness, Stirling",
    "tasmania": "Devonport, Hobart, Launceston",
    "wales": "Bangor, Cardiff, Swansea",
}


def list_region_city_keys(word: str) -> list[str]:
    """Return the city keys of the region `word`, or [] if it is not a region."""
    cities = CITIES_BY_REGION.get(word)
    return [build_city_key(city) for city in cities.split(", ")] if cities else []
