import json

import pytest

from curlew.purchases.tests.helpers import APPROVAL, build_decline, get_balance_and_hold
from dev.card_events import CARD_EVENTS_PATH, build_signature_headers, deliver_issuer_webhook
from dev.testing.factories import fund_wallet
from dev.testing.purchases import PurchaseSimulator


def post_payload(client, payload, headers):
    return client.post(CARD_EVENTS_PATH, payload, content_type="application/json", headers=headers)


@pytest.fixture
def payload(purchase):
    return json.dumps(purchase.build_event("authorization", "50"))


def test_signed_event_is_accepted(client, payload):
    assert post_payload(client, payload, build_signature_headers(payload)).json() == APPROVAL


def test_unsigned_event_is_rejected(client, payload):
    assert post_payload(client, payload, {}).status_code == 401


def test_signature_of_another_body_is_rejected(client, payload):
    assert post_payload(client, payload, build_signature_headers("{}")).status_code == 401


@pytest.mark.parametrize(
    "malformed_headers",
    [
        {"webhook-signature": "v1"},
        {"webhook-signature": "v1,a"},
        {"webhook-signature": "v1,é"},
        {"webhook-timestamp": "1e400"},
    ],
)
def test_malformed_signature_header_is_rejected(client, payload, malformed_headers):
    headers = build_signature_headers(payload) | malformed_headers

    assert post_payload(client, payload, headers).status_code == 401


def test_body_that_is_not_utf_8_is_rejected(client, payload):
    assert post_payload(client, b"\xff", build_signature_headers(payload)).status_code == 401


def test_signature_older_than_300_seconds_is_rejected(client, payload, clock):
    headers = build_signature_headers(payload)
    clock.shift(301)

    assert post_payload(client, payload, headers).status_code == 401


@pytest.mark.parametrize(
    "invalid_fields",
    [
        {"localAmount": "-5"},
        {"localAmount": "NaN"},
        {"localAmount": "0"},
        {"billingAmount": "9" * 30},
        {"localCurrency": "ZZZ"},
        {"type": "chargeback"},
        {"cardRef": ""},
    ],
)
def test_invalid_authorization_is_rejected(purchase, invalid_fields):
    event = purchase.build_event("authorization", "50") | invalid_fields

    assert deliver_issuer_webhook(CARD_EVENTS_PATH, event).status_code == 400


def test_authorization_on_an_unknown_card_is_declined(purchase):
    response = purchase.send_event("authorization", "50", card_ref="card_unknown")

    assert response == build_decline("unknown_card")


def test_capture_on_an_unknown_card_is_not_acknowledged(purchase):
    event = purchase.build_event("capture", "50", card_ref="card_unknown")

    assert deliver_issuer_webhook(CARD_EVENTS_PATH, event).status_code == 404


@pytest.mark.parametrize(
    ("merchant", "expected_name"),
    [
        ({"name": "x" * 500, "city": "y" * 500, "country": "FRA", "mcc": "food"}, "x" * 200),
        ({"name": " SQ *CAFE\x00\ud800\n 42", "city": None, "mcc": 5812}, "SQ *CAFE 42"),
        ({"name": "すし 🍣"}, "すし 🍣"),
        ({"name": ["x"]}, "Unknown merchant"),
        (None, "Unknown merchant"),
    ],
)
def test_capture_is_posted_whatever_its_merchant_text(purchase, merchant, expected_name):
    event = purchase.build_event("capture", "50") | {"merchant": merchant}

    deliver_issuer_webhook(CARD_EVENTS_PATH, event)

    assert purchase.get_record().transaction.merchant_name == expected_name


def test_capture_in_an_unknown_currency_debits_the_billing_amount(card, user):
    PurchaseSimulator(card, "ZZZ", "2").send_event("capture", "10")

    assert get_balance_and_hold(user) == (180, 0)


def test_capture_in_another_currency_is_posted_whatever_the_earlier_rate(paris_purchase, user):
    paris_purchase.send_event("capture", "999999999999", rate="0", is_final=False)

    paris_purchase.send_event("capture", "150", local_currency="AUD", rate="1")

    assert get_balance_and_hold(user) == (50, 0)


def test_refund_with_no_authorization_reference_is_credited(purchase, user):
    event = purchase.build_event("refund", "50") | {"authorizationRef": None}

    deliver_issuer_webhook(CARD_EVENTS_PATH, event)

    assert get_balance_and_hold(user) == (250, 0)


def test_null_optional_fields_are_ignored(purchase):
    names = ["isFinal", "occurredAt", "operatorFee", "allowsPartialApproval", "tokenRef"]
    event = purchase.build_event("authorization", "50") | dict.fromkeys(names)

    assert deliver_issuer_webhook(CARD_EVENTS_PATH, event).data == APPROVAL


def test_first_authorization_runs_a_fixed_number_of_queries(
    user, paris_purchase, django_assert_num_queries
):
    fund_wallet(user, "100", "EUR")

    with django_assert_num_queries(19):
        paris_purchase.send_event("authorization", "40")
