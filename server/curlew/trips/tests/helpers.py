from curlew.groups.tests.helpers import post_expense
from curlew.splits.tests.helpers import split_purchase
from dev.testing.purchases import PurchaseSimulator

JAPAN_TRIP = {
    "countries": ["JP"],
    "startDate": "2027-01-02",
    "endDate": "2027-01-15",
    "budgetAUD": "2000",
}
TOKYO_RESTAURANT = {"name": "一蘭 渋谷店", "city": "Tokyo", "country": "JP", "mcc": "5812"}
TOKYO_HOTEL = {"name": "Hotel Niwa", "city": "Tokyo", "country": "JP", "mcc": "7011"}


def create_trip(api, **overrides):
    return api.post("/api/v1/trips", JAPAN_TRIP | overrides).json()


def get_trip(api, trip):
    return api.get(f"/api/v1/trips/{trip['id']}").json()


def start_tokyo_purchase(card, **event_fields):
    """Start a purchase in JPY at 100 per AUD, by default at a restaurant."""
    return PurchaseSimulator(card, "JPY", "0.01", **{"merchant": TOKYO_RESTAURANT} | event_fields)


def settle_tokyo_purchase(card, amount, **event_fields):
    purchase = start_tokyo_purchase(card, **event_fields)
    purchase.settle_amount(amount)
    return purchase


def assign_trip(api, purchase, trip):
    path = f"/api/v1/transactions/{purchase.get_record().transaction_id}/trip"
    return api.put(path, {"tripId": trip["id"] if trip else None})


def get_total(api, trip):
    return get_trip(api, trip)["spentAUD"]


def get_nonzero_days(api, trip):
    days = get_trip(api, trip)["days"]
    return {day["date"]: day["spentAUD"] for day in days if day["spentAUD"] != "0.00"}


def get_category_totals(api, trip):
    return {row["category"]: row["spentAUD"] for row in get_trip(api, trip)["categories"]}


def list_costs(api, trip, **query):
    return api.get(f"/api/v1/trips/{trip['id']}/costs", query).json()["results"]


def assign_cost(api, record_id, trip):
    return api.put(f"/api/v1/costs/{record_id}/trip", {"tripId": trip["id"] if trip else None})


def report_time_zone(api, trip, time_zone):
    return api.put(f"/api/v1/trips/{trip['id']}/phone-time-zone", {"timeZone": time_zone})


def withdraw_yen(card, amount, **event_fields):
    return settle_tokyo_purchase(card, amount, payment_channel="atm", **event_fields)


def add_yen_expense(api, amount, group=None, **fields):
    """Add food that the user paid in cash on 8 January 2027."""
    fields = {"amount": amount, "currency": "JPY", "date": "2027-01-08"} | fields
    return post_expense(api, group, **fields).json()


def count_yen(api, trip, amount, **fields):
    body = {"currency": "JPY", "amount": amount} | fields
    return api.post(f"/api/v1/trips/{trip['id']}/cash-counts", body)


def split_yen_purchase(api, purchase, amount, *mobiles):
    return split_purchase(api, purchase, amount, mobiles, currency="JPY").json()
