from rest_framework.test import APIClient

from curlew.rates.models import RateJump
from curlew.swaps.tests.helpers import create_quote
from dev.testing.operators import fetch_listed_records


def publish_rates(published_at=None, is_market_closed=False, **units_per_aud):
    """Pass a snapshot through the ingestion code, and check the rate targets."""
    body = {"unitsPerAUD": units_per_aud, "isMarketClosed": is_market_closed}
    if published_at is not None:
        body["publishedAt"] = published_at.isoformat()
    response = APIClient().post("/dev/rates", body)
    assert response.status_code == 200, response.json()


def get_rates_by_currency(api):
    return {rate["currency"]: rate for rate in api.get("/api/v1/rates").json()}


def get_quote_outcome(api, currency):
    """Return the rate of a quote from AUD to `currency`, or the code of its error."""
    quote = create_quote(api, "10", to_currency=currency)
    return quote.get("rate") or quote["code"]


def get_history(api, from_currency="AUD", to_currency="EUR", **query):
    pair = {"fromCurrency": from_currency, "toCurrency": to_currency}
    return api.get("/api/v1/rates/history", pair | query).json()


def list_point_rates(history):
    return [point["rate"] for point in history["points"]]


def list_open_jumps():
    return fetch_listed_records(RateJump, state__exact="open")
