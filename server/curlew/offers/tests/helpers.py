import uuid
from datetime import date

from curlew.offers.catalogue import build_offer, set_derived_fields

OFFER_FIELDS = {
    "partner": "Harbour Hostels",
    "title": "20% off dorm beds",
    "category": "stays",
    "audience": "all",
    "expires_at": date(2099, 1, 1),
    "code": "DORM20",
}


def create_offer(**overrides):
    offer = build_offer(**OFFER_FIELDS | {"partner_offer_id": uuid.uuid4().hex} | overrides)
    set_derived_fields(offer)
    offer.save(force_insert=True)
    return offer


def list_offers(api, **query):
    return api.get("/api/v1/offers", query).json()["results"]


def list_titles(api, **query):
    return [offer["title"] for offer in list_offers(api, **query)]


def list_ids_of_all_pages(api, **query):
    page = api.get("/api/v1/offers", {"limit": 2, **query}).json()
    offer_ids = [uuid.UUID(offer["id"]) for offer in page["results"]]
    if page["nextCursor"] is None:
        return offer_ids
    return offer_ids + list_ids_of_all_pages(api, **query | {"cursor": page["nextCursor"]})
