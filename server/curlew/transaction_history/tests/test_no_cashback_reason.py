import pytest

from curlew.transaction_history.tests.helpers import get_latest_detail
from dev.testing.purchases import PARIS_RESTAURANT, start_paris_purchase


def get_reason(api):
    return get_latest_detail(api, kind="card_purchase")["purchase"]["noCashbackReason"]


@pytest.mark.parametrize(
    ("merchant_fields", "expected_reason"),
    [
        ({}, None),
        ({"country": "AU"}, "in_australia"),
        ({"country": ""}, "unknown_country"),
        ({"mcc": "5661"}, "category"),
        ({"mcc": "6011"}, "cash_withdrawal"),
    ],
)
def test_reason_follows_the_merchant(api, card, merchant_fields, expected_reason):
    start_paris_purchase(card, merchant=PARIS_RESTAURANT | merchant_fields).settle_amount("40")

    assert get_reason(api) == expected_reason


@pytest.mark.parametrize(
    ("events", "expected_reason"),
    [
        ([("authorization", "5000")], "declined"),
        ([("authorization", "40")], "pending"),
        ([("authorization", "40"), ("reversal", "40")], "not_charged"),
        ([("authorization", "0.29")], "too_small"),
        ([("capture", "0.29")], "too_small"),
        ([("capture", "0.31")], None),
        ([("capture", "40"), ("refund", "40")], "refunded"),
        ([("refund", "40"), ("capture", "40")], "refunded"),
        ([("capture", "40"), ("refund", "10")], None),
    ],
)
def test_reason_follows_the_events(api, purchase, events, expected_reason):
    for event_type, amount in events:
        purchase.send_event(event_type, amount)

    assert get_reason(api) == expected_reason
