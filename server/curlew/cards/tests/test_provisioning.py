from datetime import timedelta

import pytest
from django.utils import timezone

from curlew.cards.provisioning import PAYLOAD_LIMIT
from curlew.cards.tests.helpers import cancel_card, post_card_action
from curlew.cards.tests.token_helpers import (
    APPLE_INPUT,
    GOOGLE_INPUT,
    fetch_apple_payload,
    open_session,
)
from dev.fakes.card_issuer import encode_card_ref
from dev.testing.api import create_api_client
from dev.testing.records import update_record


@pytest.fixture
def session_id(api, card):
    return open_session(api, card).json()["id"]


def test_session_has_what_the_wallet_shows(api, user, card):
    session = open_session(api, card).json()

    assert session == {
        "id": session["id"],
        "last4": "4821",
        "cardholderName": "Mia Tran",
        "billingAddress": user.address,
        "mobile": user.mobile,
    }


def test_frozen_card_is_rejected_before_step_up(api, card):
    post_card_action(api, card, "freeze")

    assert open_session(api, card, step_up={}).json()["code"] == "card_frozen"


def test_unactivated_card_is_rejected(api, ordered_card):
    assert open_session(api, ordered_card).json()["code"] == "card_not_activated"


def test_session_is_rejected_after_a_password_reset(api, user, card):
    update_record(user, password_reset_at=timezone.now())

    assert open_session(api, card).json()["code"] == "recent_password_reset"


def test_google_payload_is_relayed(api, card, session_id):
    response = api.post(f"/api/v1/provisioning-sessions/{session_id}/google-payload", GOOGLE_INPUT)

    assert response.json() == {"opaquePaymentCard": encode_card_ref(card.issuer_ref)}


def test_payload_can_be_fetched_again_after_a_lost_response(api, session_id):
    fetch_apple_payload(api, session_id)

    assert fetch_apple_payload(api, session_id).status_code == 200


def test_payload_forbids_caching(api, session_id):
    assert fetch_apple_payload(api, session_id).headers["Cache-Control"] == "no-store"


def test_expired_session_is_rejected(api, session_id, clock):
    clock.shift(timedelta(minutes=10, seconds=1))

    assert fetch_apple_payload(api, session_id).json()["code"] == "provisioning_expired"


def test_session_of_another_login_is_rejected(user, session_id):
    assert fetch_apple_payload(create_api_client(user), session_id).status_code == 404


def test_card_that_was_cancelled_during_the_session_is_rejected(api, card, session_id):
    cancel_card(api, card)

    assert fetch_apple_payload(api, session_id).json()["code"] == "card_cancelled"


def test_payloads_are_rate_limited(api, session_id):
    for _ in range(PAYLOAD_LIMIT.max_attempts):
        fetch_apple_payload(api, session_id)

    assert fetch_apple_payload(api, session_id).status_code == 429


def test_long_certificate_chain_is_rejected(api, session_id):
    body = APPLE_INPUT | {"certificates": ["bGVhZg=="] * 6}

    response = api.post(f"/api/v1/provisioning-sessions/{session_id}/apple-payload", body)

    assert list(response.json()["fieldErrors"]) == ["certificates"]
