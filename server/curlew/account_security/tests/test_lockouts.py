"""An attacker can exhaust the rate limits of an e-mail address, and its owner still signs in."""

import re
from datetime import timedelta

import pytest
from rest_framework.test import APIClient

from curlew.account_security.passwords import waive_reset_document_check
from curlew.account_security.tests.helpers import (
    EMERGENCY_CODE_PATH,
    NEW_PASSWORD,
    build_device_credentials,
    post_reset,
    post_reset_request,
    post_sign_in_challenge,
    request_reset_code,
    reset_password,
)
from curlew.users.fallback_codes import FALLBACK_GUESS_LIMIT, FALLBACK_SEND_LIMIT
from curlew.users.lockouts import clear_lockout, is_locked_out
from curlew.users.one_time_codes import CODE_LIFETIME, HOURLY_SEND_LIMIT, MAX_CODE_ATTEMPTS
from curlew.users.passwords import SIGN_IN_ATTEMPT_LIMIT
from curlew.users.throttles import FALLBACK_REQUEST_LIMIT
from dev.testing.concurrency import run_concurrently
from dev.testing.one_time_codes import build_incorrect_code, list_emails
from dev.testing.rate_limits import consume_attempts
from dev.testing.request_bodies import STEP_UP
from dev.testing.sign_in import post_code, post_sign_in, request_sign_in_code

OWNER_IP_ADDRESS = "127.0.0.1"
INCORRECT_DOCUMENT_NUMBER = "PA7654321"
UNKNOWN_EMAIL = "nobody@example.com"
HOUR_COUNT = 49


def exhaust_limits(email, ip_address="203.0.113.1"):
    """Send more incorrect passwords, reset requests and reset codes than each limit allows."""
    client = APIClient(REMOTE_ADDR=ip_address)
    credentials = {"email": email, "password": "incorrect", "hardwareId": "other-hardware"}
    for _ in range(SIGN_IN_ATTEMPT_LIMIT.max_attempts + 1):
        client.post("/api/v1/auth/signin", credentials)
    for _ in range(HOURLY_SEND_LIMIT.max_attempts + 1):
        code_id = client.post("/api/v1/auth/password-reset", {"email": email}).json()["codeId"]
    guess = {"codeId": code_id, "code": "000000", "newPassword": NEW_PASSWORD}
    for _ in range(MAX_CODE_ATTEMPTS + 1):
        client.post("/api/v1/auth/password-reset/confirm", guess)


def omit_code_id(response):
    return response.status_code, response.json() | {"codeId": None}


@pytest.fixture(autouse=True)
def _use_production_ip_address_limit(settings):
    settings.ANONYMOUS_REQUESTS_PER_HOUR = 120


@pytest.fixture
def frozen_user(api, client, user):
    client.post("/freeze", {"code": api.post(EMERGENCY_CODE_PATH, STEP_UP).json()["code"]})
    return user


@pytest.fixture
def throttled_user(user):
    exhaust_limits(user.email)
    return user


@pytest.fixture
def exhausted_ip_address(enrolled_login, settings):
    # `enrolled_login` has already made more requests from this address.
    settings.ANONYMOUS_REQUESTS_PER_HOUR = 2


@pytest.mark.parametrize(
    "attacker_ip_addresses",
    [[OWNER_IP_ADDRESS] * HOUR_COUNT, [f"203.0.113.{index}" for index in range(HOUR_COUNT)]],
    ids=["same_address", "other_addresses"],
)
def test_owner_recovers_after_49_hours_of_guesses(frozen_user, clock, attacker_ip_addresses):
    for ip_address in attacker_ip_addresses:
        clock.shift(timedelta(hours=1))
        exhaust_limits(frozen_user.email, ip_address)
    reset_code = request_reset_code(frozen_user.email)

    assert post_code(*request_sign_in_code(frozen_user.email)).status_code == 200
    assert post_reset(*reset_code).status_code == 204


def test_owner_signs_in_past_the_limit(throttled_user):
    assert post_code(*request_sign_in_code(throttled_user.email)).status_code == 200


def test_owner_resets_the_password_past_the_limit(throttled_user):
    assert reset_password(throttled_user).status_code == 204


def test_known_device_signs_in_from_an_exhausted_address(
    user, enrolled_login, exhausted_ip_address
):
    assert post_sign_in(user.email, deviceSecret=enrolled_login["deviceSecret"]).status_code == 200


def test_biometrics_sign_in_from_an_exhausted_address(enrolled_login, key, exhausted_ip_address):
    signature = key.sign_challenge(post_sign_in_challenge(enrolled_login).json())

    body = build_device_credentials(enrolled_login) | signature
    assert APIClient().post("/api/v1/auth/biometric/signin", body).status_code == 200


def test_device_of_another_account_counts_toward_its_address(
    other_user, enrolled_login, exhausted_ip_address
):
    response = post_sign_in(other_user.email, deviceSecret=enrolled_login["deviceSecret"])

    assert response.json()["isFallback"]


def test_new_device_signs_in_from_an_exhausted_address(user, exhausted_ip_address):
    assert post_code(*request_sign_in_code(user.email)).status_code == 200


def test_owner_resets_the_password_from_an_exhausted_address(user, exhausted_ip_address):
    assert reset_password(user).status_code == 204


def test_exhausted_address_cannot_confirm_a_password(user, exhausted_ip_address):
    expected_response = omit_code_id(post_sign_in(user.email, password="incorrect"))

    assert omit_code_id(post_sign_in(user.email)) == expected_response


def test_flood_blocks_an_address(user, exhausted_ip_address):
    consume_attempts(FALLBACK_REQUEST_LIMIT, OWNER_IP_ADDRESS)

    assert "another Wi-Fi network" in post_sign_in(user.email).json()["message"]


def test_block_after_a_flood_ends_in_one_minute(user, exhausted_ip_address, clock):
    consume_attempts(FALLBACK_REQUEST_LIMIT, OWNER_IP_ADDRESS)
    post_sign_in(user.email)

    clock.shift(timedelta(minutes=1))

    assert post_sign_in(user.email).status_code == 202


def test_reset_request_past_the_limit_sends_no_mail_to_an_unknown_email(exhausted_ip_address):
    post_reset_request(UNKNOWN_EMAIL)

    assert list_emails(UNKNOWN_EMAIL) == []


def test_response_past_the_limit_does_not_confirm_a_password(throttled_user):
    expected_response = omit_code_id(post_sign_in(throttled_user.email, password="incorrect"))

    # More requests than the send limit, which only a correct password reaches.
    for _ in range(HOURLY_SEND_LIMIT.max_attempts + 1):
        assert omit_code_id(post_sign_in(throttled_user.email)) == expected_response


def test_code_past_the_limit_does_not_confirm_a_password(throttled_user):
    decoy_id = post_sign_in(throttled_user.email, password="incorrect").json()["codeId"]
    code_id, code = request_sign_in_code(throttled_user.email)
    post_sign_in(throttled_user.email)

    assert post_code(code_id, build_incorrect_code(code)).json() == post_code(decoy_id, code).json()


def test_response_past_the_limit_does_not_reveal_an_account(throttled_user):
    consume_attempts(SIGN_IN_ATTEMPT_LIMIT, UNKNOWN_EMAIL)

    expected_response = omit_code_id(post_sign_in(throttled_user.email))
    assert omit_code_id(post_sign_in(UNKNOWN_EMAIL)) == expected_response


def test_incorrect_password_past_the_limit_sends_no_mail(user):
    consume_attempts(SIGN_IN_ATTEMPT_LIMIT, user.email)

    post_sign_in(user.email, password="incorrect")

    assert list_emails(user.email) == []


def test_reset_request_does_not_replace_an_earlier_code(user):
    code_id, code = request_reset_code(user.email)

    exhaust_limits(user.email)

    assert post_reset(code_id, code).status_code == 204


def test_fallback_code_cannot_be_resent(anonymous_api, throttled_user, clock):
    code_id, _ = request_reset_code(throttled_user.email)
    clock.shift(timedelta(minutes=1))

    response = anonymous_api.post("/api/v1/auth/otp/resend", {"codeId": code_id})

    assert response.json()["code"] == "code_request_ended"


def test_fallback_code_expires(throttled_user, clock):
    code_id, code = request_reset_code(throttled_user.email)
    clock.shift(CODE_LIFETIME)

    assert post_reset(code_id, code).json()["code"] == "code_expired"


@pytest.mark.django_db(transaction=True)
def test_concurrent_reset_requests_past_the_limit_send_one_mail(throttled_user, clock):
    previous_count = len(list_emails(throttled_user.email))
    clock.shift(FALLBACK_SEND_LIMIT.window)

    run_concurrently([lambda: post_reset_request(throttled_user.email)] * 5)

    assert len(list_emails(throttled_user.email)) == previous_count + 1


def test_guesses_with_neither_factor_leave_the_fallback_code_usable(throttled_user):
    code_id, code = request_reset_code(throttled_user.email)
    for _ in range(FALLBACK_GUESS_LIMIT.max_attempts):
        post_reset(code_id, build_incorrect_code(code), documentNumber=INCORRECT_DOCUMENT_NUMBER)

    assert post_reset(code_id, code).status_code == 204


def test_guesses_do_not_block_a_reset_with_the_number_of_a_waiver(throttled_user, clock):
    waive_reset_document_check(user=throttled_user)
    [temporary_number] = re.findall("[0-9A-F]{12}", list_emails(throttled_user.email)[-1].body)
    clock.shift(FALLBACK_SEND_LIMIT.window)
    code_id, code = request_reset_code(throttled_user.email)
    for _ in range(FALLBACK_GUESS_LIMIT.max_attempts):
        post_reset(code_id, build_incorrect_code(code), documentNumber=INCORRECT_DOCUMENT_NUMBER)

    assert post_reset(code_id, code, documentNumber=temporary_number).status_code == 204


def test_guesses_of_the_fallback_code_are_limited(throttled_user):
    code_id, code = request_reset_code(throttled_user.email)
    for _ in range(FALLBACK_GUESS_LIMIT.max_attempts):
        post_reset(code_id, build_incorrect_code(code))

    assert post_reset(code_id, code).json()["code"] == "code_incorrect"


def test_guesses_of_the_document_number_are_limited(throttled_user):
    code_id, code = request_reset_code(throttled_user.email)
    for _ in range(FALLBACK_GUESS_LIMIT.max_attempts):
        post_reset(code_id, code, documentNumber=INCORRECT_DOCUMENT_NUMBER)

    assert post_reset(code_id, code).json()["code"] == "code_incorrect"


def test_error_does_not_say_which_factor_was_correct(throttled_user):
    code_id, code = request_reset_code(throttled_user.email)

    expected_body = post_reset(code_id, build_incorrect_code(code)).json()
    response = post_reset(code_id, code, documentNumber=INCORRECT_DOCUMENT_NUMBER)
    assert response.json() == expected_body


def test_exhausted_limits_are_reported_as_a_lockout(throttled_user):
    assert is_locked_out(throttled_user)


def test_lockout_can_be_cleared(throttled_user):
    clear_lockout(user=throttled_user)

    assert not is_locked_out(throttled_user)
