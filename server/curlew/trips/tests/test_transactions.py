from curlew.trips.tests.helpers import settle_tokyo_purchase
from dev.testing.purchases import start_paris_purchase


def get_page(api, trip, **query):
    return api.get(f"/api/v1/trips/{trip['id']}/transactions", query).json()


def list_amounts(page):
    return [transaction["amount"] for transaction in page["results"]]


def test_list_has_only_the_purchases_of_the_trip_and_their_refunds(api, card, trip):
    settle_tokyo_purchase(card, "1000").send_event("refund", "400")
    start_paris_purchase(card).settle_amount("40")

    assert list_amounts(get_page(api, trip)) == ["4.00", "-10.00"]


def test_cursor_leads_to_the_older_transactions(api, card, trip):
    for amount in ["1000", "2000", "3000"]:
        settle_tokyo_purchase(card, amount)

    cursor = get_page(api, trip, limit=2)["nextCursor"]

    assert list_amounts(get_page(api, trip, cursor=cursor)) == ["-10.00"]


def test_list_runs_a_fixed_number_of_queries(api, card, trip, django_assert_num_queries):
    for _ in range(3):
        settle_tokyo_purchase(card, "1000").send_event("refund", "400")

    with django_assert_num_queries(13):
        get_page(api, trip)
