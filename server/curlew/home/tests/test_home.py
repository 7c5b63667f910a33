import gzip
import json
from datetime import timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from curlew.notifications.tests.helpers import notify_of_purchase
from curlew.outbox.tasks import deliver_overdue_messages
from curlew.swaps.tests.helpers import request_quote
from dev.testing.factories import fund_wallet
from dev.testing.records import count_queries

PATHS_BY_SECTION = {
    "currentUser": "me",
    "wallets": "wallets",
    "totalBalance": "wallets/total",
    "holds": "holds",
    "cards": "cards",
    "openPaymentApprovals": "payment-approvals",
    "splitSummary": "splits/summary",
    "currentTrip": "trips/current",
    "unreadCount": "notifications/unread-count",
}


def get_home(api, *sections):
    return api.get("/api/v1/home", {"sections": sections}).json()


def create_trip(api, country, days_until_start):
    day = (timezone.localdate() + timedelta(days=days_until_start)).isoformat()
    api.post("/api/v1/trips", {"countries": [country], "startDate": day, "endDate": day})


def swap_100_aud(api, **headers):
    quote_id = request_quote(api, sellAmount="100").json()["id"]
    headers |= {"Idempotency-Key": "swap"}
    return api.post("/api/v1/swaps", {"quoteId": quote_id}, headers=headers).json()


@pytest.mark.parametrize(("section", "path"), PATHS_BY_SECTION.items())
def test_section_equals_its_own_endpoint(api, user, section, path):
    fund_wallet(user, "100")
    notify_of_purchase(user)

    assert get_home(api)[section] == api.get(f"/api/v1/{path}").json()


def test_response_has_only_the_requested_sections(api):
    assert set(get_home(api, "totalBalance")) == {"resourceVersions", "totalBalance"}


def test_unknown_section_is_rejected(api):
    assert api.get("/api/v1/home?sections=payees").status_code == 400


@pytest.mark.parametrize(("row_count", "has_older_rows"), [(30, False), (31, True)])
def test_recent_transactions_stop_at_30(api, user, row_count, has_older_rows):
    for _ in range(row_count):
        fund_wallet(user, "1")

    recent = get_home(api)["recentTransactions"]

    assert (len(recent["results"]), recent["hasOlderRows"]) == (30, has_older_rows)


def test_recent_transactions_have_both_sides_of_a_swap(api, user):
    fund_wallet(user, "100")
    swap_100_aud(api)

    rows = get_home(api)["recentTransactions"]["results"]

    assert len({row["currency"] for row in rows if row["kind"] == "swap"}) == 2


def test_next_trip_is_the_upcoming_one_that_starts_first(api):
    for country, days_until_start in [("NZ", -30), ("FR", 60), ("JP", 10)]:
        create_trip(api, country, days_until_start)

    assert get_home(api)["nextTrip"]["trip"]["name"] == "Japan"


def test_query_count_does_not_grow_with_history(api, user):
    fund_wallet(user, "1")
    expected_count = count_queries(get_home, api=api)

    for _ in range(10):
        fund_wallet(user, "1")

    assert count_queries(get_home, api=api) == expected_count


def test_sections_share_one_read_of_the_wallets(api):
    create_trip(api, "AU", days_until_start=0)

    with CaptureQueriesContext(connection) as queries:
        get_home(api, "wallets", "totalBalance", "currentTrip")

    assert sum('FROM "ledger_wallet"' in query["sql"] for query in queries) == 1


def test_only_a_changed_resource_gets_a_new_version(api, user):
    notify_of_purchase(user)
    deliver_overdue_messages()
    earlier_versions = get_home(api)["resourceVersions"]

    api.post("/api/v1/notifications/read")
    deliver_overdue_messages()

    changes = get_home(api)["resourceVersions"].items() - earlier_versions.items()
    assert list(dict(changes)) == ["notifications"]


def test_response_is_compressed_for_a_client_that_accepts_gzip(api):
    response = api.get("/api/v1/home", headers={"Accept-Encoding": "gzip"})

    assert json.loads(gzip.decompress(response.content)) == get_home(api)


def test_receipt_includes_the_new_balances_on_request(api, user):
    fund_wallet(user, "150")

    receipt = swap_100_aud(api, Prefer="include-balances")

    assert receipt["home"]["wallets"][0]["balance"] == "50.00"


def test_receipt_omits_the_balances_by_default(api, user):
    fund_wallet(user, "150")

    assert {"receiptNumber", "home"} & set(swap_100_aud(api)) == {"receiptNumber"}
