import pytest

from curlew.swaps.tests.helpers import confirm_swap, create_quote
from dev.testing.api import create_api_client
from dev.testing.concurrency import run_concurrently
from dev.testing.factories import fund_wallet, get_balance


@pytest.fixture
def quote(api, funded_aud_wallet):
    return create_quote(api, "10")


def test_request_without_a_key_is_rejected(api, quote):
    response = api.post("/api/v1/swaps", {"quoteId": quote["id"]})

    assert (response.status_code, response.json()["code"]) == (400, "idempotency_key_required")


def test_replay_returns_the_stored_response_after_the_quote_expires(api, quote, clock):
    first_response = confirm_swap(api, quote, key="key-1")
    clock.shift(60)

    replay_response = confirm_swap(api, quote, key="key-1")

    assert (replay_response.status_code, replay_response.json()) == (201, first_response.json())


def test_key_applies_to_all_logins_of_a_user(api, user, quote):
    first_response = confirm_swap(api, quote, key="key-1")

    assert confirm_swap(create_api_client(user), quote, key="key-1").json() == first_response.json()


def test_key_is_scoped_to_its_user(api, quote, other_api, other_user):
    fund_wallet(other_user, "100")
    confirm_swap(api, quote, key="key-1")

    confirm_swap(other_api, create_quote(other_api, "20"), key="key-1")

    assert get_balance(other_user) == 80


def test_key_with_a_different_request_is_rejected(api, quote):
    confirm_swap(api, quote, key="key-1")

    response = confirm_swap(api, create_quote(api, "20"), key="key-1")

    assert (response.status_code, response.json()["code"]) == (422, "idempotency_key_reused")


def test_rejected_action_leaves_its_key_unused(api, user):
    quote = create_quote(api, "10")
    confirm_swap(api, quote, key="key-1")
    fund_wallet(user, "10")

    assert confirm_swap(api, quote, key="key-1").status_code == 201


def test_outcome_contains_the_stored_response(api, quote):
    swap = confirm_swap(api, quote, key="key-1").json()

    outcome = api.get("/api/v1/idempotency-keys/key-1").json()

    assert outcome == {"key": "key-1", "statusCode": 201, "body": swap}


def test_outcome_of_a_key_with_a_null_character_is_not_found(api):
    assert api.get("/api/v1/idempotency-keys/a%00b").status_code == 404


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_with_one_key_debit_once(api, user, quote):
    responses = run_concurrently([lambda: confirm_swap(api, quote, key="key-1")] * 10)

    assert {response.status_code for response in responses} == {201}
    assert get_balance(user) == 90
