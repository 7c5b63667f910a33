import pytest
from rest_framework.test import APIClient

from curlew.account_security.tests.helpers import (
    build_device_credentials,
    enrol_key,
    post_sign_in_challenge,
)
from dev.testing.biometrics import BiometricKey
from dev.testing.factories import create_login
from dev.testing.one_time_codes import list_email_subjects
from dev.testing.sign_in import DEVICE_NAME, create_token_client, is_signed_in, post_sign_in


def list_devices(api):
    return api.get("/api/v1/devices").json()


def remove_other_device(api):
    return api.delete(f"/api/v1/devices/{list_devices(api)[1]['id']}")


def sign_new_challenge(login, key):
    return key.sign_challenge(post_sign_in_challenge(login).json())


def post_signature(login, proof):
    body = build_device_credentials(login) | proof
    return APIClient().post("/api/v1/auth/biometric/signin", body)


def test_list_starts_with_the_current_device(api, enrolled_login):
    rows = [(row["name"], row["isCurrent"], row["hasBiometricKey"]) for row in list_devices(api)]

    assert rows == [("Test phone", True, False), (DEVICE_NAME, False, True)]


def test_list_omits_the_devices_of_other_users(api, other_api):
    assert len(list_devices(api)) == 1


def test_signed_out_device_is_listed_with_no_activity(api, enrolled_login):
    create_token_client(enrolled_login).post("/api/v1/auth/signout")

    assert [row["lastActiveAt"] is None for row in list_devices(api)] == [False, True]


def test_list_runs_a_fixed_number_of_queries(api, user, django_assert_num_queries):
    for _ in range(5):
        create_login(user)

    with django_assert_num_queries(2):
        list_devices(api)


def test_removal_ends_only_the_login_of_that_device(api, enrolled_login):
    remove_other_device(api)

    assert is_signed_in(api)
    assert not is_signed_in(create_token_client(enrolled_login))


def test_removed_device_needs_a_code(api, user, enrolled_login):
    remove_other_device(api)

    assert post_sign_in(user.email, deviceSecret=enrolled_login["deviceSecret"]).status_code == 202


def test_removed_device_cannot_finish_a_biometric_sign_in(api, enrolled_login, key):
    proof = sign_new_challenge(enrolled_login, key)

    remove_other_device(api)

    assert post_signature(enrolled_login, proof).json()["code"] == "biometric_sign_in_unavailable"


def test_device_of_another_user_cannot_be_removed(api, other_api):
    response = api.delete(f"/api/v1/devices/{other_api.device_login.device_id}")

    assert response.status_code == 404
    assert is_signed_in(other_api)


def test_enrolment_needs_the_password(api, key):
    assert enrol_key(api, key.public_key, password="incorrect").json()["code"] == "step_up_failed"


@pytest.mark.parametrize("public_key", ["abc", "AAAA", "é"])
def test_malformed_key_is_rejected(api, public_key):
    assert list(enrol_key(api, public_key).json()["fieldErrors"]) == ["publicKey"]


def test_key_below_2048_bits_is_rejected(api):
    assert enrol_key(api, BiometricKey(key_size=1024).public_key).status_code == 400


def test_enrolment_sends_an_alert(api, user, key):
    enrol_key(api, key.public_key)

    assert list_email_subjects(user.email) == ["Biometric sign-in was turned on"]


def test_signature_signs_in_after_sign_out(enrolled_login, key):
    create_token_client(enrolled_login).post("/api/v1/auth/signout")

    login = post_signature(enrolled_login, sign_new_challenge(enrolled_login, key)).json()

    assert is_signed_in(create_token_client(login))


def test_signature_by_another_key_does_not_sign_in(enrolled_login):
    proof = sign_new_challenge(enrolled_login, BiometricKey())

    assert post_signature(enrolled_login, proof).json()["code"] == "step_up_failed"


def test_signature_signs_in_once(enrolled_login, key):
    proof = sign_new_challenge(enrolled_login, key)
    post_signature(enrolled_login, proof)

    assert post_signature(enrolled_login, proof).json()["code"] == "step_up_failed"


def test_challenge_needs_the_device_secret(enrolled_login):
    response = post_sign_in_challenge({"deviceSecret": "incorrect"})

    assert response.json()["code"] == "biometric_sign_in_unavailable"


def test_key_removal_turns_biometric_sign_in_off(enrolled_login):
    create_token_client(enrolled_login).delete("/api/v1/me/biometric-key")

    assert post_sign_in_challenge(enrolled_login).json()["code"] == "biometric_sign_in_unavailable"


def test_challenge_of_another_user_does_not_sign_in(enrolled_login, other_api, key):
    proof = key.sign_challenge(other_api.post("/api/v1/step-up-challenges").json())

    assert post_signature(enrolled_login, proof).json()["code"] == "step_up_failed"
