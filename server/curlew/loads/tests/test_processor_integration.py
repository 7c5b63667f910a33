"""Loads through the HTTP adapter and the signed webhook, against a mock processor."""

import json
from functools import partial

import pytest

from curlew.gateways.funding_processor import Challenge
from curlew.loads.models import OPERATOR_DECISION_DELAY, Load, ProcessorEvent
from curlew.loads.outcomes import CHALLENGE_LIFETIME, record_outcome
from curlew.loads.tasks import FIRST_RETRY_DELAY, resolve_pending_loads
from curlew.loads.tests.helpers import (
    APPROVED,
    CHALLENGED,
    DECLINED,
    cancel_load,
    create_funding_card,
    create_load,
    get_load,
    send_processor_event,
)
from dev.card_events import build_signature_headers
from dev.processor_events import (
    PROCESSOR_EVENTS_PATH,
    build_processor_event,
    deliver_processor_webhook,
)
from dev.testing.concurrency import run_concurrently
from dev.testing.factories import get_balance
from dev.testing.operators import run_operator_action


@pytest.fixture
def card(api, use_http_adapter):
    """A saved card. Every later call to the processor goes to `partner_server`."""
    card = create_funding_card(api)
    use_http_adapter("funding_processor", "HttpFundingProcessor")
    return card


@pytest.fixture
def submit_load(api, card):
    return partial(create_load, api, card, supportsChallenge=True)


@pytest.fixture
def load(user, submit_load, partner_server):
    partner_server.queue_response(CHALLENGED)
    submit_load()
    return user.loads.get()


@pytest.fixture
def unacknowledged_load(user, submit_load, clock):
    """Its charge request got a 500, and is due for a retry."""
    submit_load()
    clock.shift(FIRST_RETRY_DELAY)
    return user.loads.get()


@pytest.mark.parametrize(
    ("response", "expected_status_code"),
    [
        (APPROVED, 201),
        (CHALLENGED, 202),
        (DECLINED, 422),
        (CHALLENGED | {"redirectUrl": "javascript:alert(1)"}, 422),
        ({"status": "action_required"}, 409),
        (b"<html>", 409),
    ],
)
def test_first_response_decides_the_status_code(
    submit_load, partner_server, response, expected_status_code
):
    partner_server.queue_response(response)

    assert submit_load().status_code == expected_status_code


def test_charge_request_has_the_return_url(load, partner_server, settings):
    assert partner_server.requests[0].body["returnUrl"] == f"{settings.PUBLIC_URL}/loads/return"


@pytest.mark.parametrize(
    ("response", "expected_status"),
    [
        ({"status": "approved"}, "settled"),
        (DECLINED, "declined"),
        ({"status": "action_required"}, "action_required"),
        ({"status": "processing"}, "action_required"),
        ([], "action_required"),
    ],
)
def test_outcome_is_read_by_the_charge_reference(
    api, load, partner_server, response, expected_status
):
    partner_server.queue_response(response)

    assert get_load(api, load)["status"] == expected_status
    assert partner_server.requests[-1].path == "/charges/ch_1"


def test_hung_charge_is_repeated_unchanged_and_credited_once(
    user, submit_load, partner_server, queue_late_response, clock
):
    queue_late_response(APPROVED)
    partner_server.queue_response(APPROVED)
    submit_load()
    clock.shift(FIRST_RETRY_DELAY)

    resolve_pending_loads()

    first_request, second_request = partner_server.requests
    assert (second_request, get_balance(user)) == (first_request, 100)


def test_hung_status_request_changes_nothing(api, load, queue_late_response):
    queue_late_response(APPROVED)

    assert get_load(api, load)["status"] == "action_required"


def test_cancellation_fails_while_the_processor_fails(api, load):
    assert (cancel_load(api, load).status_code, Load.objects.get().state) == (503, "pending")


def test_challenge_does_not_expire_while_its_outcome_is_unknown(load, clock):
    clock.shift(CHALLENGE_LIFETIME)

    resolve_pending_loads()

    assert Load.objects.get().state == "pending"


def test_challenge_from_a_retry_notifies_the_user(user, unacknowledged_load, partner_server):
    partner_server.queue_response(CHALLENGED)

    resolve_pending_loads()

    assert user.notifications.get().title == "Confirm your $100.00 load"


def test_load_that_an_earlier_release_left_challenged_is_declined(api, card, partner_server, clock):
    create_load(api, card)
    clock.shift(FIRST_RETRY_DELAY)
    partner_server.queue_response(CHALLENGED)

    resolve_pending_loads()

    assert Load.objects.get().state == "declined"
    assert set(partner_server.requests[-1].body) == {"cardRef", "amount", "currency"}


@pytest.mark.parametrize(
    ("event_type", "expected_state"),
    [("charge_succeeded", "settled"), ("charge_failed", "declined")],
)
def test_webhook_that_precedes_the_response_applies_with_it(
    unacknowledged_load, partner_server, event_type, expected_state
):
    send_processor_event(event_type, "ch_1")
    partner_server.queue_response(CHALLENGED)

    resolve_pending_loads()

    assert Load.objects.get().state == expected_state


def test_early_webhook_leaves_the_queue_when_its_load_settles(submit_load, partner_server):
    send_processor_event("charge_succeeded", "ch_1")
    assert ProcessorEvent.objects.get().requires_review
    partner_server.queue_response(APPROVED)

    submit_load()

    assert not ProcessorEvent.objects.get().requires_review


@pytest.mark.django_db(transaction=True)
def test_webhook_that_races_the_response_is_applied(user, unacknowledged_load):
    challenge = Challenge("ch_1", CHALLENGED["redirectUrl"])

    run_concurrently(
        [
            partial(record_outcome, load=unacknowledged_load, outcome=challenge),
            partial(send_processor_event, "charge_succeeded", "ch_1"),
        ]
    )

    assert get_balance(user) == 100


def test_operator_credits_a_load_that_was_wrongly_recorded_as_not_charged(
    user, unacknowledged_load, clock
):
    clock.shift(OPERATOR_DECISION_DELAY)
    run_operator_action(unacknowledged_load, "record-no-charge")

    run_operator_action(unacknowledged_load, "record-charge", reason="ch_1")

    assert get_balance(user) == 100


def test_operator_cannot_credit_one_charge_twice(
    user, unacknowledged_load, submit_load, partner_server, clock
):
    partner_server.queue_response(APPROVED)
    submit_load()
    clock.shift(OPERATOR_DECISION_DELAY)

    run_operator_action(unacknowledged_load, "record-charge", reason="ch_1")

    assert get_balance(user) == 100


@pytest.mark.parametrize(
    ("setting_name", "expected_status_code"),
    [("FUNDING_PROCESSOR_WEBHOOK_SECRET", 204), ("ISSUER_WEBHOOK_SECRET", 401)],
)
def test_webhook_accepts_only_the_secret_of_the_processor(
    client, db, settings, setting_name, expected_status_code
):
    payload = json.dumps(build_processor_event("charge_succeeded", "ch_1", "100"))
    headers = build_signature_headers(payload, getattr(settings, setting_name))

    response = client.post(
        PROCESSOR_EVENTS_PATH, payload, content_type="application/json", headers=headers
    )

    assert response.status_code == expected_status_code


def test_webhook_is_rejected_while_its_secret_is_unset(db, settings):
    settings.FUNDING_PROCESSOR_WEBHOOK_SECRET = ""

    response = deliver_processor_webhook(build_processor_event("chargeback_debited", "ch_1", "100"))

    assert response.status_code == 401
