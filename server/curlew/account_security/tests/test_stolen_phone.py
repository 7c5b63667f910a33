"""Recovery from a stolen phone: emergency freeze, password reset, new device and new card."""

import pytest

from curlew.account_security.tests.helpers import EMERGENCY_CODE_PATH, NEW_PASSWORD, reset_password
from curlew.cards.services import issue_first_virtual_card
from dev.testing.factories import fund_wallet
from dev.testing.one_time_codes import read_email_code
from dev.testing.purchases import is_purchase_approved
from dev.testing.request_bodies import STEP_UP
from dev.testing.sign_in import create_token_client, post_code, post_sign_in


@pytest.fixture
def frozen_card(api, client, user):
    fund_wallet(user, "100")
    card = issue_first_virtual_card(user=user)
    client.post("/freeze", {"code": api.post(EMERGENCY_CODE_PATH, STEP_UP).json()["code"]})
    return card


@pytest.fixture
def new_device_api(user, frozen_card):
    reset_password(user)
    code_id = post_sign_in(user.email, password=NEW_PASSWORD).json()["codeId"]
    return create_token_client(post_code(code_id, read_email_code(user.email)).json())


def test_purchase_is_declined_after_the_freeze(frozen_card):
    assert not is_purchase_approved(frozen_card)


def test_card_stays_frozen_after_recovery(new_device_api, frozen_card):
    assert not is_purchase_approved(frozen_card)


def test_replacement_card_pays_during_the_reset_restriction(new_device_api, user, frozen_card):
    response = new_device_api.post(f"/api/v1/cards/{frozen_card.id}/cancel", {"reason": "stolen"})

    [replacement_card] = response.json()
    assert is_purchase_approved(user.cards.get(id=replacement_card["id"]))


def test_emergency_code_shows_as_used(new_device_api):
    assert new_device_api.get(EMERGENCY_CODE_PATH).json()["state"] == "used"


def test_used_code_can_be_replaced_during_the_reset_restriction(new_device_api):
    response = new_device_api.post(EMERGENCY_CODE_PATH, {"stepUpProof": {"password": NEW_PASSWORD}})

    assert response.status_code == 201
