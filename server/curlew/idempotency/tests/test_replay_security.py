from functools import partial

import pytest

from curlew.cards.services import freeze_card, issue_first_virtual_card
from curlew.cards.tests.helpers import fetch_card
from curlew.idempotency.models import IdempotencyRecord
from curlew.idempotency.tests.helpers import post_with_key
from curlew.idempotency.writes import MISMATCH_LIMIT
from dev.testing.api import create_api_client
from dev.testing.request_bodies import STEP_UP
from dev.testing.sign_in import create_token_client, request_sign_in_code

issue_emergency_code = partial(post_with_key, path="/me/emergency-code", body=STEP_UP)


@pytest.fixture
def send_sign_in_code(anonymous_api, user):
    code_id, code = request_sign_in_code(user.email)
    body = {"codeId": code_id, "code": code, "hardwareId": "phone-2", "deviceName": "Phone"}
    return lambda **overrides: post_with_key(anonymous_api, "/auth/otp/verify", body | overrides)


def test_replay_needs_a_token(api, anonymous_api):
    issue_emergency_code(api)

    assert issue_emergency_code(anonymous_api).status_code == 401


def test_ended_login_gets_no_replay(api):
    issue_emergency_code(api)
    api.post("/api/v1/auth/signout")

    assert issue_emergency_code(api).status_code == 401


def test_another_login_of_the_user_gets_no_replay(api, user):
    issue_emergency_code(api)

    assert issue_emergency_code(create_api_client(user)).status_code == 422


def test_another_user_with_the_same_key_gets_their_own_response(api, other_api):
    code = issue_emergency_code(api).json()["code"]

    other_response = issue_emergency_code(other_api)

    assert other_response.status_code == 201
    assert other_response.json()["code"] != code


def test_outcome_endpoint_omits_the_response(api):
    issue_emergency_code(api)

    outcome = api.get("/api/v1/idempotency-keys/key-1").json()

    assert outcome == {"key": "key-1", "statusCode": 201, "body": None}


def test_tokens_are_not_replayed_after_their_login_ends(send_sign_in_code):
    create_token_client(send_sign_in_code().json()).post("/api/v1/auth/signout")

    assert send_sign_in_code().json()["code"] == "code_request_ended"


def test_tokens_are_not_replayed_after_their_rotation(anonymous_api, send_sign_in_code):
    refresh_token = send_sign_in_code().json()["refreshToken"]
    anonymous_api.post("/api/v1/auth/refresh", {"refreshToken": refresh_token})

    assert send_sign_in_code().json()["code"] == "code_request_ended"


def test_guesses_at_a_stored_request_are_limited(send_sign_in_code):
    send_sign_in_code()
    for index in range(MISMATCH_LIMIT.max_attempts):
        send_sign_in_code(code=f"guess-{index}")

    assert send_sign_in_code().status_code == 429


def test_retried_unfreeze_does_not_undo_a_later_freeze(api, card):
    freeze_card(card=card)
    post_with_key(api, f"/cards/{card.id}/unfreeze")
    freeze_card(card=card)

    post_with_key(api, f"/cards/{card.id}/unfreeze")

    assert fetch_card(api, card)["state"] == "frozen"


def test_card_number_is_not_stored(api, user):
    card = issue_first_virtual_card(user=user)

    assert post_with_key(api, f"/cards/{card.id}/reveal", STEP_UP).status_code == 200
    assert not IdempotencyRecord.objects.exists()
