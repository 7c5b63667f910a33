from datetime import timedelta

import pytest

from curlew.users.tokens import issue_tokens
from dev.testing.concurrency import run_concurrently


@pytest.fixture
def tokens(api):
    return issue_tokens(api.device_login)


def refresh_tokens(client, refresh_token):
    return client.post("/api/v1/auth/refresh", {"refreshToken": refresh_token})


def fetch_user(client, access_token):
    return client.get("/api/v1/me", headers={"Authorization": f"Bearer {access_token}"})


def test_access_token_expires(anonymous_api, tokens, clock):
    clock.shift(timedelta(minutes=16))

    assert fetch_user(anonymous_api, tokens.access_token).status_code == 401


def test_refresh_token_is_not_an_access_token(anonymous_api, tokens):
    assert fetch_user(anonymous_api, tokens.refresh_token).status_code == 401


def test_refresh_returns_a_working_access_token(anonymous_api, tokens, user):
    access_token = refresh_tokens(anonymous_api, tokens.refresh_token).json()["accessToken"]

    assert fetch_user(anonymous_api, access_token).json()["email"] == user.email


def test_refresh_can_be_retried_after_a_lost_response(anonymous_api, tokens):
    refresh_tokens(anonymous_api, tokens.refresh_token)

    assert refresh_tokens(anonymous_api, tokens.refresh_token).status_code == 200


def test_reuse_of_a_superseded_refresh_token_ends_the_login(anonymous_api, tokens):
    second_tokens = refresh_tokens(anonymous_api, tokens.refresh_token).json()
    third_tokens = refresh_tokens(anonymous_api, second_tokens["refreshToken"]).json()

    assert refresh_tokens(anonymous_api, tokens.refresh_token).status_code == 401
    assert fetch_user(anonymous_api, third_tokens["accessToken"]).status_code == 401


def test_sign_out_revokes_both_tokens(api, anonymous_api, tokens):
    api.post("/api/v1/auth/signout")

    assert fetch_user(anonymous_api, tokens.access_token).status_code == 401
    assert refresh_tokens(anonymous_api, tokens.refresh_token).status_code == 401


@pytest.mark.django_db(transaction=True)
def test_concurrent_refreshes_advance_one_generation(api, anonymous_api, tokens):
    run_concurrently([lambda: refresh_tokens(anonymous_api, tokens.refresh_token)] * 8)

    api.device_login.refresh_from_db()
    assert api.device_login.refresh_generation == 1
