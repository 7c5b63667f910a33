import pytest

from curlew.notifications.models import Notification
from curlew.transaction_history.tests.helpers import list_rows
from dev.testing.purchases import PARIS_RESTAURANT, start_paris_purchase


@pytest.fixture
def purchase(card):
    return start_paris_purchase(card, merchant=PARIS_RESTAURANT | {"name": "SQ *SALTIE"})


def test_row_has_the_display_name_and_the_raw_text(api, purchase):
    purchase.settle_amount("40")

    row = list_rows(api)[0]

    assert (row["merchantDisplayName"], row["merchantName"]) == ("Saltie", "SQ *SALTIE")


def test_refund_has_the_display_name(api, purchase):
    purchase.settle_amount("40")
    purchase.send_event("refund", "40")

    assert list_rows(api, kind="refund")[0]["merchantDisplayName"] == "Saltie"


def test_hold_has_the_display_name(api, purchase):
    purchase.send_event("authorization", "40")

    assert api.get("/api/v1/holds").json()[0]["merchantDisplayName"] == "Saltie"


def test_cashback_entry_has_the_display_name(api, purchase):
    purchase.settle_amount("40")

    assert api.get("/api/v1/cashback").json()["results"][0]["merchantDisplayName"] == "Saltie"


def test_notification_has_the_display_name(purchase):
    purchase.send_event("authorization", "40")

    assert Notification.objects.get(category="purchases").title == "€40.00 at Saltie"
