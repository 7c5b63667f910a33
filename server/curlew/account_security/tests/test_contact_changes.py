import pytest
from django.utils import timezone

from curlew.account_security.tests.helpers import reset_password
from dev.testing.api import create_api_client
from dev.testing.factories import create_user
from dev.testing.one_time_codes import list_email_subjects, read_email_code
from dev.testing.request_bodies import ADDRESS, STEP_UP
from dev.testing.sign_in import post_code, request_sign_in_code

NEW_EMAIL = "mia.new@example.com"


def put_address(api, step_up=STEP_UP):
    return api.put("/api/v1/me/address", {"address": ADDRESS} | step_up)


def post_email_change(api, step_up=STEP_UP, email=NEW_EMAIL):
    return api.post("/api/v1/me/email/change", {"email": email} | step_up)


def post_mobile_change(api, step_up=STEP_UP):
    return api.post("/api/v1/me/mobile/change", {"mobile": "0491 570 156"} | step_up)


def request_email_code(api, email=NEW_EMAIL):
    return post_email_change(api, email=email).json()["codeId"], read_email_code(email)


def confirm_email(api, code_id, code):
    return api.post("/api/v1/me/email/confirm", {"codeId": code_id, "code": code})


CHANGE_REQUESTS = [put_address, post_email_change, post_mobile_change]


@pytest.mark.parametrize("request_change", CHANGE_REQUESTS)
def test_change_is_rejected_after_a_password_reset(db, request_change):
    api = create_api_client(create_user(password_reset_at=timezone.now()))

    assert request_change(api).json()["code"] == "recent_password_reset"


@pytest.mark.parametrize("request_change", CHANGE_REQUESTS)
def test_change_is_rejected_during_the_identity_check(db, request_change):
    api = create_api_client(create_user(kyc_state="pending"))

    assert request_change(api).json()["code"] == "kyc_pending"


def test_address_change_is_saved(api):
    put_address(api)

    assert api.get("/api/v1/me").json()["address"] == ADDRESS


def test_address_change_sends_an_alert(api, user):
    put_address(api)

    assert list_email_subjects(user.email) == ["Your home address was changed"]


def test_email_is_unchanged_until_the_code(api, user):
    post_email_change(api)

    assert api.get("/api/v1/me").json()["email"] == user.email


def test_code_sent_to_the_new_email_changes_it(api):
    confirm_email(api, *request_email_code(api))

    assert api.get("/api/v1/me").json()["email"] == NEW_EMAIL


def test_email_change_alerts_the_previous_address(api, user):
    confirm_email(api, *request_email_code(api))

    assert list_email_subjects(user.email) == ["Your email address was changed"]


def test_current_email_is_rejected_before_step_up(api, user):
    response = post_email_change(api, step_up={}, email=user.email.upper())

    assert list(response.json()["fieldErrors"]) == ["email"]


def test_taken_email_gets_a_code_id_but_no_code(api, other_user):
    _, code = request_email_code(api, other_user.email)

    assert code is None


def test_email_taken_after_the_code_was_sent_is_rejected(api):
    code_id, code = request_email_code(api)
    create_user(email=NEW_EMAIL)

    assert confirm_email(api, code_id, code).json()["code"] == "code_request_ended"


def test_email_change_revokes_codes_sent_to_the_previous_address(api, user):
    code_id, code = request_sign_in_code(user.email)

    confirm_email(api, *request_email_code(api))

    assert post_code(code_id, code).json()["code"] == "code_request_ended"


def test_password_reset_cancels_a_pending_email_change(api, user):
    code_id, code = request_email_code(api)

    reset_password(user)

    response = confirm_email(create_api_client(user), code_id, code)
    assert response.json()["code"] == "code_request_ended"
