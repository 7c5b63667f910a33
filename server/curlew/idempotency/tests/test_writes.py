from functools import partial
from unittest.mock import patch

import pytest

from curlew.cards.tests.helpers import PHYSICAL_LAST4, PIN, create_physical_card
from curlew.cards.tests.issuer_outage import simulate_issuer_outage
from curlew.idempotency.models import IdempotencyRecord
from curlew.idempotency.responses import WRITE_RETENTION
from curlew.idempotency.tests.helpers import post_cancellation, post_with_key
from curlew.idempotency.writes import MAX_REQUEST_DURATION
from dev.testing.concurrency import run_concurrently
from dev.testing.one_time_codes import list_email_subjects
from dev.testing.request_bodies import STEP_UP

PATH = "/me/emergency-code"


@pytest.fixture
def send_write(api):
    return partial(post_with_key, api, PATH, STEP_UP)


@pytest.fixture
def unfinished_write(send_write):
    """A write whose process ended before it stored the response."""
    process_exit = patch("curlew.idempotency.writes.store_response", side_effect=SystemExit)
    with process_exit, pytest.raises(SystemExit):
        send_write()


def count_writes(user):
    return list_email_subjects(user.email).count("You have a new emergency code")


def test_repeated_key_writes_once(user, send_write):
    send_write()
    send_write()

    assert count_writes(user) == 1


def test_identical_request_with_a_new_key_writes_again(user, send_write):
    send_write(key="key-1")
    send_write(key="key-2")

    assert count_writes(user) == 2


def test_request_without_a_key_succeeds_and_is_not_stored(api):
    assert api.post(f"/api/v1{PATH}", STEP_UP).status_code == 201
    assert not IdempotencyRecord.objects.exists()


def test_invalid_key_is_rejected(send_write):
    assert send_write(key="a" * 256).json()["code"] == "idempotency_key_required"


def test_invalid_json_is_rejected(api):
    response = post_with_key(api, PATH, "{", content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, "parse_error")


def test_rejection_leaves_the_key_unused(api, send_write):
    post_with_key(api, PATH, {})

    assert send_write().status_code == 201


def test_partner_outage_leaves_the_key_unused(api):
    path = f"/cards/{create_physical_card(api).id}/activate"
    body = {"last4": PHYSICAL_LAST4, "pin": PIN}
    with simulate_issuer_outage():
        post_with_key(api, path, body)

    assert post_with_key(api, path, body).status_code == 200


def test_cancelled_key_writes_nothing(api, send_write):
    post_cancellation(api, "key-1")

    assert send_write().json()["code"] == "idempotency_key_cancelled"


def test_expired_response_is_not_replayed(send_write, clock):
    first_code = send_write().json()["code"]
    clock.shift(WRITE_RETENTION)

    assert send_write().json()["code"] != first_code


def test_retry_of_a_running_write_is_told_to_wait(send_write, unfinished_write):
    assert send_write().json()["code"] == "action_in_progress"


def test_retry_after_a_process_exit_reports_an_unknown_outcome(send_write, unfinished_write, clock):
    clock.shift(MAX_REQUEST_DURATION)

    assert send_write().json()["code"] == "outcome_unknown"


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_with_one_key_write_once(user, send_write):
    responses = run_concurrently([send_write] * 6)

    assert {response.status_code for response in responses} <= {201, 409}
    assert count_writes(user) == 1
