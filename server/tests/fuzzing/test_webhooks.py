"""The partners' webhooks, which are outside openapi.yaml, never return a 500."""

import json
from decimal import Decimal

import pytest
from django.conf import settings
from django.utils import timezone
from hypothesis import strategies as st

from curlew.back_office.ledger_verification import find_ledger_violations
from curlew.cards.models import CardState
from curlew.purchases.models import EventType
from dev.card_events import (
    CARD_EVENTS_PATH,
    CHALLENGES_PATH,
    DELIVERIES_PATH,
    DISPUTES_PATH,
    TOKEN_CODES_PATH,
    TOKEN_REQUESTS_PATH,
    TOKENS_PATH,
    build_card_event,
    build_signature_headers,
)
from dev.card_tokens import TokenSimulator
from dev.processor_events import PROCESSOR_EVENTS_PATH, build_processor_event
from dev.testing.disputes import create_chargeback
from dev.testing.purchases import PARIS_RESTAURANT, start_paris_purchase
from tests.fuzzing.invalid_values import (
    INVALID_JSON_VALUES,
    INVALID_TEXTS,
    MALFORMED_BODIES,
    list_variants,
)
from tests.fuzzing.isolation import roll_back_on_exit

TOKEN_PATHS = [TOKENS_PATH, TOKEN_REQUESTS_PATH, TOKEN_CODES_PATH]
WEBHOOK_PATHS = [
    PROCESSOR_EVENTS_PATH,
    CARD_EVENTS_PATH,
    CHALLENGES_PATH,
    DELIVERIES_PATH,
    DISPUTES_PATH,
    *TOKEN_PATHS,
]

amounts = st.one_of(
    st.sampled_from(["0", "0.001", "0.01", "40", "66", "999999999999.99"]),
    st.decimals(Decimal("0.01"), 200, places=2).map(str),
)
event_fields = st.fixed_dictionaries(
    {
        "event_type": st.sampled_from(EventType.values),
        "local_amount": amounts,
        "local_currency": st.sampled_from(["EUR", "AUD", "JPY", "KWD", "XYZ"]),
        "billing_amount": amounts,
        "is_final": st.booleans(),
    }
)


def post_payload(client, path, payload, header_overrides=None):
    secret = settings.FUNDING_PROCESSOR_WEBHOOK_SECRET if path == PROCESSOR_EVENTS_PATH else None
    headers = build_signature_headers(payload, secret) | (header_overrides or {})
    return client.post(path, payload, content_type="application/json", headers=headers)


@pytest.fixture
def check_invalid_values(client, account, sample_variants):
    """A function that checks that each variant gets no 500, and leaves `list_path` readable."""

    def check_variants(path, valid_body, list_path):
        # Otherwise every variant could be rejected for the same unrelated reason.
        with roll_back_on_exit():
            assert post_payload(client, path, json.dumps(valid_body)).status_code in (200, 204)
        for body in sample_variants(list_variants(valid_body, INVALID_JSON_VALUES)):
            with roll_back_on_exit():
                response = post_payload(client, path, json.dumps(body))
                assert response.status_code in (200, 204, 400, 404)
                assert account.api.get(list_path).status_code == 200

    return check_variants


@pytest.mark.parametrize("event_type", ["authorization", "capture", "decline"])
def test_invalid_value_in_a_card_event_is_handled(check_invalid_values, account, event_type):
    event = start_paris_purchase(account.card).build_event(
        event_type,
        "40",
        occurred_at=timezone.now(),
        operator_fee="3",
        allows_partial_approval=True,
        decline_reason="timeout",
        request_id="evt_1",
        token_ref="token_1",
    )

    check_invalid_values(CARD_EVENTS_PATH, event, "/api/v1/transactions?limit=1")


def test_invalid_value_in_a_challenge_is_handled(check_invalid_values, account):
    challenge = account.build_payment_challenge()

    check_invalid_values(CHALLENGES_PATH, challenge, "/api/v1/payment-approvals")


def test_invalid_value_in_a_delivery_is_handled(check_invalid_values, account):
    delivery = {
        "cardRef": account.create_physical_card(CardState.ORDERED).issuer_ref,
        "status": "shipped",
        "occurredAt": "2027-01-08T00:00:00Z",
        "trackingNumber": "AP123",
    }

    check_invalid_values(DELIVERIES_PATH, delivery, "/api/v1/cards")


def test_invalid_value_in_a_dispute_event_is_handled(check_invalid_values, account):
    dispute = account.create_dispute()
    event = {
        "id": "evt_1",
        "disputeRef": create_chargeback(dispute).issuer_ref,
        "type": "won",
        "recoveredAmount": "1.00",
        "occurredAt": "2027-01-08T00:00:00Z",
    }

    check_invalid_values(DISPUTES_PATH, event, f"/api/v1/disputes/{dispute.id}")


@pytest.mark.parametrize("event_type", ["charge_succeeded", "chargeback_debited"])
def test_invalid_value_in_a_processor_event_is_handled(check_invalid_values, account, event_type):
    event = build_processor_event(event_type, account.user.loads.first().charge_ref, "10")

    check_invalid_values(PROCESSOR_EVENTS_PATH, event, "/api/v1/transactions?limit=1")


@pytest.mark.parametrize("path", TOKEN_PATHS)
def test_invalid_value_in_a_token_webhook_is_handled(check_invalid_values, account, path):
    token = TokenSimulator(account.card.issuer_ref)
    token.send_request("manual")
    body = token.build_body(state="active", origin="manual", code="482913", channel="sms")

    check_invalid_values(path, body, f"/api/v1/cards/{account.card.id}/tokens")


@pytest.mark.parametrize("path", WEBHOOK_PATHS)
def test_malformed_body_is_rejected(client, account, path):
    for payload in MALFORMED_BODIES:
        assert post_payload(client, path, payload).status_code == 400


@pytest.mark.parametrize("header_name", ["webhook-id", "webhook-timestamp", "webhook-signature"])
def test_invalid_signature_header_is_rejected(client, account, header_name):
    for text in INVALID_TEXTS:
        assert post_payload(client, CARD_EVENTS_PATH, "{}", {header_name: text}).status_code == 401


@pytest.mark.parametrize("uses_other_wallets", [False, True])
def test_inconsistent_events_of_one_purchase_keep_the_ledger_consistent(
    client, account, run_examples, uses_other_wallets
):
    account.user.cards.update(uses_other_wallets=uses_other_wallets)
    purchase_fields = {
        "card_ref": account.card.issuer_ref,
        "authorization_ref": "auth_1",
        "merchant": PARIS_RESTAURANT,
    }

    @roll_back_on_exit()
    def send_events(fields_by_event):
        for fields in fields_by_event:
            payload = json.dumps(build_card_event(**purchase_fields, **fields))
            assert post_payload(client, CARD_EVENTS_PATH, payload).status_code in (200, 400)
        assert find_ledger_violations() == []

    run_examples(st.lists(event_fields, min_size=2, max_size=6), send_events)
