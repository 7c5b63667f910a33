from datetime import timedelta

from rest_framework.test import APIClient

from curlew.account_closure.outcomes import CLOSURE_CANCELLATION_LIMIT, OUTCOME_TOKEN_LIFETIME
from curlew.account_closure.tests.helpers import CLOSURE_PATH, close_account, get_preview
from curlew.idempotency.tests.helpers import post_cancellation
from dev.testing.factories import fund_wallet


def request_outcome(outcome_token, **fields):
    body = {"outcomeToken": outcome_token, **fields}
    return APIClient().post(f"{CLOSURE_PATH}/outcome", body, format="json")


def test_outcome_repeats_the_closure_response_without_a_login(api, user):
    fund_wallet(user, "100")
    outcome_token = get_preview(api)["outcomeToken"]

    closure = close_account(api).json()

    assert request_outcome(outcome_token).json() == closure


def test_open_account_has_no_outcome(api):
    outcome_token = get_preview(api)["outcomeToken"]

    assert request_outcome(outcome_token).status_code == 404


def test_altered_token_is_rejected(api):
    outcome_token = get_preview(api)["outcomeToken"]
    close_account(api)

    assert request_outcome(f"{outcome_token}x").status_code == 404


def test_expired_token_is_rejected(api, clock):
    outcome_token = get_preview(api)["outcomeToken"]
    close_account(api)

    clock.shift(OUTCOME_TOKEN_LIFETIME + timedelta(seconds=2))

    assert request_outcome(outcome_token).status_code == 404


def test_late_closure_is_rejected_once_its_outcome_was_not_found(api):
    outcome_response = request_outcome(get_preview(api)["outcomeToken"], idempotencyKey="key-1")

    closure_response = close_account(api, "key-1")

    assert outcome_response.status_code == 404
    assert closure_response.json()["code"] == "idempotency_key_cancelled"


def test_outcome_with_the_key_of_a_finished_closure_is_that_closure(api):
    outcome_token = get_preview(api)["outcomeToken"]

    closure = close_account(api, "key-1").json()

    assert request_outcome(outcome_token, idempotencyKey="key-1").json() == closure


def test_cancellations_with_a_token_have_their_own_limit(api):
    outcome_token = get_preview(api)["outcomeToken"]

    for index in range(CLOSURE_CANCELLATION_LIMIT.max_attempts):
        request_outcome(outcome_token, idempotencyKey=f"key-{index}")

    assert request_outcome(outcome_token, idempotencyKey="new-key").status_code == 429
    assert post_cancellation(api, "new-key").status_code == 200
