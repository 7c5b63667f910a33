import pytest

from curlew.cards.tests.helpers import cancel_card, count_notifications, fetch_card, list_cards
from dev.card_events import DELIVERIES_PATH, deliver_issuer_webhook

OCCURRED_AT = "2027-01-06T09:00:00+11:00"


def build_callback(card_ref, status):
    return {"cardRef": card_ref, "status": status, "occurredAt": OCCURRED_AT}


def report_status(card, status, **fields):
    return deliver_issuer_webhook(DELIVERIES_PATH, build_callback(card.issuer_ref, status) | fields)


@pytest.mark.parametrize(
    ("statuses", "expected_state"),
    [
        (["shipped"], "shipped"),
        (["delivered"], "inactive"),
        (["shipped", "delivered"], "inactive"),
        (["delivered", "shipped"], "inactive"),
        (["shipped", "delivered", "shipped"], "inactive"),
    ],
)
def test_state_follows_the_latest_delivery_stage(api, ordered_card, statuses, expected_state):
    for status in statuses:
        report_status(ordered_card, status)

    assert fetch_card(api, ordered_card)["state"] == expected_state


def test_late_shipment_callback_still_records_its_time(api, ordered_card):
    report_status(ordered_card, "delivered")

    report_status(ordered_card, "shipped")

    assert fetch_card(api, ordered_card)["shippedAt"] == OCCURRED_AT


def test_null_tracking_number_is_accepted(api, ordered_card):
    report_status(ordered_card, "shipped", trackingNumber=None)

    assert fetch_card(api, ordered_card)["state"] == "shipped"


def test_tracking_number_is_kept_by_a_callback_without_one(api, ordered_card):
    report_status(ordered_card, "shipped", trackingNumber="AP123456789")

    report_status(ordered_card, "delivered")

    assert fetch_card(api, ordered_card)["trackingNumber"] == "AP123456789"


@pytest.mark.parametrize(
    ("status", "title"),
    [
        ("shipped", "Your card is on its way"),
        ("delivered", "Your card has arrived"),
        ("returned", "We couldn't deliver your card"),
    ],
)
def test_repeated_callback_notifies_once(ordered_card, status, title):
    report_status(ordered_card, status)
    report_status(ordered_card, status)

    assert count_notifications(title) == 1


@pytest.mark.parametrize("status", ["shipped", "delivered", "returned"])
def test_callback_after_activation_keeps_the_card_active(api, physical_card, status):
    report_status(physical_card, status)

    assert fetch_card(api, physical_card)["state"] == "active"


def test_callback_does_not_restore_a_cancelled_card(api, ordered_card):
    cancel_card(api, ordered_card, "not_received")

    report_status(ordered_card, "delivered")

    assert list_cards(api) == []


def test_returned_card_is_cancelled(api, ordered_card):
    report_status(ordered_card, "returned")

    assert list_cards(api) == []


def test_callback_for_a_virtual_card_is_not_found(virtual_card):
    assert report_status(virtual_card, "shipped").status_code == 404


def test_unsigned_callback_is_rejected(anonymous_api, ordered_card):
    callback = build_callback(ordered_card.issuer_ref, "shipped")

    assert anonymous_api.post(DELIVERIES_PATH, callback).json()["code"] == "invalid_signature"


def test_invalid_callback_is_told_the_expected_format(ordered_card):
    response = report_status(ordered_card, "shipped", occurredAt="yesterday")

    assert "YYYY-MM-DDThh:mm" in response.data["fieldErrors"]["occurredAt"][0]
