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
