"""A stolen phone keeps sending requests while its owner revokes it."""

import secrets
from functools import partial
from threading import Event

import pytest
from django.test import Client

from curlew.account_security.tests.helpers import (
    EMERGENCY_CODE_PATH,
    NEW_PASSWORD,
    post_reset,
    post_sign_in_challenge,
    request_reset_code,
)
from curlew.cards.pins import activate_card
from curlew.cards.services import unfreeze_card
from curlew.cards.tests.helpers import PHYSICAL_LAST4, PIN, create_physical_card
from curlew.users.errors import LoginEndedError
from dev.testing.api import create_api_client
from dev.testing.concurrency import run_concurrently
from dev.testing.factories import PASSWORD, create_user
from dev.testing.purchases import create_card
from dev.testing.request_bodies import STEP_UP
from dev.testing.sign_in import is_signed_in

pytestmark = pytest.mark.django_db(transaction=True)

ROUND_COUNT = 5
THREAD_COUNT = 3


def prepare_freeze(user):
    code = create_api_client(user).post(EMERGENCY_CODE_PATH, STEP_UP).json()["code"]
    return partial(Client().post, "/freeze", {"code": code})


def prepare_reset(user):
    return partial(post_reset, *request_reset_code(user.email), documentNumber=user.document_number)


def prepare_device_removal(user):
    path = f"/api/v1/devices/{user.devices.get().id}"
    return partial(create_api_client(user).delete, path)


def prepare_password_change(user):
    body = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}
    return partial(create_api_client(user).post, "/api/v1/me/password", body)


def create_challenge(api):
    return api.post("/api/v1/step-up-challenges")


def register_push_token(api):
    return api.put("/api/v1/push-token", {"token": secrets.token_hex(32)})


def race_revocation(revoke, send_request):
    """Repeat `send_request` on several threads until `revoke` returns. A server error raises."""
    is_finished = Event()

    def repeat_request():
        while not is_finished.is_set():
            send_request()

    def revoke_once():
        try:
            revoke()
        finally:
            is_finished.set()

    run_concurrently([revoke_once, *[repeat_request] * THREAD_COUNT])


@pytest.mark.parametrize("send_request", [create_challenge, register_push_token])
@pytest.mark.parametrize(
    "prepare_revocation",
    [prepare_freeze, prepare_reset, prepare_device_removal, prepare_password_change],
)
def test_revocation_ends_a_busy_login(prepare_revocation, send_request):
    for _ in range(ROUND_COUNT):
        user = create_user()
        stolen_api = create_api_client(user)

        race_revocation(prepare_revocation(user), partial(send_request, stolen_api))

        assert not is_signed_in(stolen_api)


def test_freeze_revokes_a_device_that_requests_sign_in_challenges(user, enrolled_login):
    race_revocation(prepare_freeze(user), partial(post_sign_in_challenge, enrolled_login))

    assert not user.devices.exists()


def test_card_ends_frozen_despite_concurrent_unfreeze_requests():
    for _ in range(ROUND_COUNT):
        user = create_user()
        path = f"/api/v1/cards/{create_card(user).id}/unfreeze"

        race_revocation(prepare_freeze(user), partial(create_api_client(user).post, path))

        assert user.cards.get().state == "frozen"


def test_request_authenticated_before_the_freeze_cannot_unfreeze(api, user, card):
    prepare_freeze(user)()

    with pytest.raises(LoginEndedError):
        unfreeze_card(login=api.device_login, card=card)


def test_request_authenticated_before_the_freeze_cannot_activate_a_card(api, user):
    card = create_physical_card(api)
    prepare_freeze(user)()

    with pytest.raises(LoginEndedError):
        activate_card(login=api.device_login, card=card, last4=PHYSICAL_LAST4, pin=PIN)
