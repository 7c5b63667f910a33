import pytest

from curlew.account_security.tests.helpers import NEW_PASSWORD, post_sign_in_challenge
from dev.testing.factories import PASSWORD
from dev.testing.one_time_codes import list_email_subjects
from dev.testing.sign_in import (
    create_token_client,
    is_signed_in,
    post_code,
    post_sign_in,
    request_sign_in_code,
)


def change_password(api, **overrides):
    body = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}
    return api.post("/api/v1/me/password", body | overrides)


def verify_password(api, password):
    return api.post("/api/v1/me/password/verify", {"password": password})


def test_change_replaces_the_password(api, user):
    change_password(api)

    assert post_sign_in(user.email, password=PASSWORD).status_code == 403
    assert post_sign_in(user.email, password=NEW_PASSWORD).status_code == 202


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("currentPassword", "incorrect"),
        ("newPassword", "short"),
        ("newPassword", " " * 12),
        ("newPassword", PASSWORD),
    ],
)
def test_invalid_field_is_rejected(api, field_name, value):
    assert list(change_password(api, **{field_name: value}).json()["fieldErrors"]) == [field_name]


def test_own_email_address_is_rejected_as_the_new_password(api, user):
    assert list(change_password(api, newPassword=user.email).json()["fieldErrors"]) == [
        "newPassword"
    ]


@pytest.mark.parametrize(
    ("password", "expected_status_code"), [(PASSWORD, 204), ("incorrect", 403)]
)
def test_password_can_be_verified(api, password, expected_status_code):
    assert verify_password(api, password).status_code == expected_status_code


def test_password_verification_is_throttled(api):
    for _ in range(5):
        verify_password(api, "incorrect")

    assert verify_password(api, PASSWORD).json()["code"] == "throttled"


def test_change_ends_only_the_other_logins(api, enrolled_login):
    change_password(api)

    assert is_signed_in(api)
    assert not is_signed_in(create_token_client(enrolled_login))


def test_change_revokes_the_biometric_keys_of_other_devices(api, enrolled_login):
    change_password(api)

    assert post_sign_in_challenge(enrolled_login).status_code == 403


def test_change_keeps_the_biometric_key_of_its_own_device(enrolled_login):
    change_password(create_token_client(enrolled_login))

    assert post_sign_in_challenge(enrolled_login).status_code == 201


def test_change_revokes_a_code_obtained_with_the_old_password(api, user):
    code_id, code = request_sign_in_code(user.email)

    change_password(api)

    assert post_code(code_id, code).json()["code"] == "code_request_ended"


def test_change_sends_an_alert(api, user):
    change_password(api)

    assert list_email_subjects(user.email) == ["Your password was changed"]
