from datetime import timedelta

from rest_framework.test import APIClient

from curlew.account_closure.outcomes import OUTCOME_TOKEN_LIFETIME
from curlew.account_closure.tests.helpers import CLOSURE_PATH, close_account, get_preview
from dev.testing.factories import fund_wallet


def request_outcome(outcome_token):
    body = {"outcomeToken": outcome_token}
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
