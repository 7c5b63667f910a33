from django.utils import timezone

from curlew.account_security.tests.helpers import EMERGENCY_CODE_PATH
from dev.testing.records import update_record
from dev.testing.request_bodies import STEP_UP
from dev.testing.sign_in import is_signed_in


def issue_code(api):
    return api.post(EMERGENCY_CODE_PATH, STEP_UP | {"requiresConfirmation": True}).json()["code"]


def confirm_code(api, code):
    return api.post(f"{EMERGENCY_CODE_PATH}/confirm", {"code": code})


def get_state(api):
    return api.get(EMERGENCY_CODE_PATH).json()["state"]


def test_code_whose_response_was_lost_is_not_reported_as_active(api):
    issue_code(api)

    assert get_state(api) == "unconfirmed"


def test_confirmed_code_is_active(api):
    confirm_code(api, issue_code(api))

    assert get_state(api) == "active"


def test_unconfirmed_code_works(api, client):
    client.post("/freeze", {"code": issue_code(api)})

    assert not is_signed_in(api)


def test_replaced_code_cannot_be_confirmed(api):
    replaced_code = issue_code(api)
    issue_code(api)

    assert confirm_code(api, replaced_code).json()["code"] == "invalid_state"


def test_code_of_another_user_cannot_be_confirmed(api, other_api):
    confirm_code(other_api, issue_code(api))

    assert get_state(api) == "unconfirmed"


def test_unconfirmed_code_from_after_a_reset_can_be_replaced(api, user):
    update_record(user, password_reset_at=timezone.now())
    issue_code(api)

    assert api.post(EMERGENCY_CODE_PATH, STEP_UP).status_code == 201


def test_unconfirmed_code_from_before_a_reset_cannot_be_replaced(api, user):
    issue_code(api)
    update_record(user, password_reset_at=timezone.now())

    assert api.post(EMERGENCY_CODE_PATH, STEP_UP).json()["code"] == "recent_password_reset"
