from datetime import timedelta
from unittest.mock import patch

import pytest
from django.contrib.auth.hashers import get_hasher
from django.utils import timezone

from curlew.users.throttles import FALLBACK_REQUEST_LIMIT
from dev.testing.factories import create_user
from dev.testing.one_time_codes import list_emails, list_sms_texts, read_email_code, read_sms_code
from dev.testing.sign_in import (
    DEVICE_NAME,
    create_token_client,
    is_signed_in,
    post_sign_in,
    sign_in_on_new_device,
)

UNKNOWN_EMAIL = "nobody@example.com"


@pytest.fixture
def device_secret(user):
    return sign_in_on_new_device(user.email)["deviceSecret"]


def exhaust_password_attempts(email, **overrides):
    for _ in range(10):
        post_sign_in(email, password="incorrect", **overrides)


def count_password_hashes(email):
    hasher = get_hasher()
    with patch.object(hasher, "encode", wraps=hasher.encode) as encode:
        post_sign_in(email, password="incorrect")
    return encode.call_count


def test_new_device_gets_a_code_id_and_no_tokens(user):
    response = post_sign_in(user.email)

    assert response.status_code == 202
    assert "accessToken" not in response.json()


def test_same_code_goes_to_email_and_mobile(user):
    post_sign_in(user.email)

    assert read_sms_code(user.mobile) == read_email_code(user.email)


def test_code_skips_a_mobile_that_another_account_confirmed(user):
    former_owner = create_user(mobile=user.mobile, mobile_confirmed_at=None)

    post_sign_in(former_owner.email)

    assert list_sms_texts(user.mobile) == []


def test_response_says_that_the_mobile_got_the_code(user):
    assert post_sign_in(user.email).json()["isSentToMobile"]


def test_response_says_that_the_mobile_was_skipped(user):
    former_owner = create_user(mobile=user.mobile, mobile_confirmed_at=None)

    assert not post_sign_in(former_owner.email).json()["isSentToMobile"]


def test_code_starts_a_login(user):
    assert is_signed_in(create_token_client(sign_in_on_new_device(user.email)))


def test_new_device_sends_an_alert_that_names_it(user):
    sign_in_on_new_device(user.email)

    assert DEVICE_NAME in list_emails(user.email)[-1].body


def test_known_device_needs_no_code(user, device_secret):
    login = post_sign_in(user.email, deviceSecret=device_secret).json()

    assert is_signed_in(create_token_client(login))


def test_email_is_case_insensitive(user, device_secret):
    assert post_sign_in(user.email.upper(), deviceSecret=device_secret).status_code == 200


def test_known_device_still_needs_the_password(user, device_secret):
    response = post_sign_in(user.email, deviceSecret=device_secret, password="incorrect")

    assert response.json()["code"] == "invalid_credentials"


def test_hardware_id_with_an_incorrect_secret_needs_a_code(user, device_secret):
    assert post_sign_in(user.email, deviceSecret="incorrect").status_code == 202


def test_secret_on_other_hardware_needs_a_code(user, device_secret):
    response = post_sign_in(user.email, deviceSecret=device_secret, hardwareId="hardware-2")

    assert response.status_code == 202


def test_secret_of_another_account_needs_a_code(other_user, device_secret):
    assert post_sign_in(other_user.email, deviceSecret=device_secret).status_code == 202


def test_sign_in_ends_the_earlier_login_on_that_device(user):
    first_login = sign_in_on_new_device(user.email)

    post_sign_in(user.email, deviceSecret=first_login["deviceSecret"])

    assert not is_signed_in(create_token_client(first_login))


def test_new_code_on_a_known_device_replaces_its_secret(user, device_secret):
    sign_in_on_new_device(user.email)

    assert post_sign_in(user.email, deviceSecret=device_secret).status_code == 202


def test_unknown_email_gets_the_response_of_an_incorrect_password(user):
    expected_body = post_sign_in(user.email, password="incorrect").json()

    assert post_sign_in(UNKNOWN_EMAIL).json() == expected_body


def test_unknown_email_costs_as_many_password_hashes(user):
    assert count_password_hashes(UNKNOWN_EMAIL) == count_password_hashes(user.email) == 1


@pytest.mark.parametrize("overrides", [{"is_staff": True}, {"closed_at": timezone.now()}])
def test_operator_or_closed_account_cannot_sign_in(db, overrides):
    response = post_sign_in(create_user(**overrides).email)

    assert response.json()["code"] == "invalid_credentials"


def test_password_throttle_ends_after_fifteen_minutes(user, clock):
    exhaust_password_attempts(user.email)
    clock.shift(timedelta(minutes=15))

    assert not post_sign_in(user.email).json()["isFallback"]


def test_guesses_elsewhere_do_not_lock_out_a_known_device(user, device_secret):
    exhaust_password_attempts(user.email)

    assert post_sign_in(user.email, deviceSecret=device_secret).status_code == 200


def test_guesses_on_a_known_device_are_throttled(user, device_secret):
    exhaust_password_attempts(user.email, deviceSecret=device_secret)

    assert post_sign_in(user.email, deviceSecret=device_secret).json()["code"] == "throttled"


@pytest.mark.parametrize(
    "path", ["signup", "otp/resend", "biometric/challenge", "biometric/signin"]
)
def test_public_endpoint_is_throttled_by_ip_address(anonymous_api, settings, path):
    settings.ANONYMOUS_REQUESTS_PER_HOUR = 1
    anonymous_api.post(f"/api/v1/auth/{path}")

    assert anonymous_api.post(f"/api/v1/auth/{path}").json()["code"] == "throttled"


@pytest.mark.parametrize(
    "path", ["signin", "otp/verify", "password-reset", "password-reset/confirm"]
)
def test_recovery_endpoint_is_throttled_only_past_the_fallback_limit(anonymous_api, settings, path):
    settings.ANONYMOUS_REQUESTS_PER_HOUR = 1
    served_count = 1 + FALLBACK_REQUEST_LIMIT.max_attempts

    responses = [anonymous_api.post(f"/api/v1/auth/{path}") for _ in range(served_count + 1)]

    assert [response.status_code for response in responses] == [400] * served_count + [429]
