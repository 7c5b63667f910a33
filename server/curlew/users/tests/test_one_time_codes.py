from collections import Counter
from datetime import timedelta

import pytest
from rest_framework.test import APIClient

from curlew.users.models import OneTimeCode
from dev.testing.concurrency import run_concurrently
from dev.testing.one_time_codes import (
    build_incorrect_code,
    find_code,
    list_emails,
    list_sms_texts,
    read_email_code,
)
from dev.testing.sign_in import post_code, post_sign_in, request_sign_in_code


def resend_code(code_id):
    return APIClient().post("/api/v1/auth/otp/resend", {"codeId": code_id})


def post_incorrect_codes(code_id, code, attempt_count):
    for _ in range(attempt_count):
        post_code(code_id, build_incorrect_code(code))


def test_code_is_stored_hashed(user):
    _, code = request_sign_in_code(user.email)

    assert code not in OneTimeCode.objects.values_list().get()


def test_incorrect_code_is_rejected(user):
    code_id, code = request_sign_in_code(user.email)

    assert post_code(code_id, build_incorrect_code(code)).json()["code"] == "code_incorrect"


def test_code_works_once(user):
    code_id, code = request_sign_in_code(user.email)
    post_code(code_id, code)

    assert post_code(code_id, code).json()["code"] == "code_request_ended"


def test_code_works_after_nine_minutes(user, clock):
    code_id, code = request_sign_in_code(user.email)
    clock.shift(timedelta(minutes=9))

    assert post_code(code_id, code).status_code == 200


def test_code_expires_after_ten_minutes(user, clock):
    code_id, code = request_sign_in_code(user.email)
    clock.shift(timedelta(minutes=10))

    assert post_code(code_id, code).json()["code"] == "code_expired"


def test_code_works_on_the_fifth_attempt(user):
    code_id, code = request_sign_in_code(user.email)
    post_incorrect_codes(code_id, code, attempt_count=4)

    assert post_code(code_id, code).status_code == 200


def test_code_is_rejected_on_the_sixth_attempt(user):
    code_id, code = request_sign_in_code(user.email)
    post_incorrect_codes(code_id, code, attempt_count=5)

    assert post_code(code_id, code).json()["code"] == "code_attempts_exceeded"


def test_resend_replaces_the_code(user, clock):
    code_id, first_code = request_sign_in_code(user.email)
    clock.shift(30)

    resend_code(code_id)

    assert post_code(code_id, first_code).json()["code"] == "code_incorrect"


def test_queued_mail_of_a_resent_code_is_not_sent(user, clock):
    code_id = post_sign_in(user.email).json()["codeId"]
    clock.shift(30)

    resend_code(code_id)

    [email] = list_emails(user.email)
    assert post_code(code_id, find_code(email.body)).status_code == 200


def test_queued_sms_of_a_resent_code_is_not_sent(user, clock):
    code_id = post_sign_in(user.email).json()["codeId"]
    clock.shift(30)

    resend_code(code_id)

    [text] = list_sms_texts(user.mobile)
    assert post_code(code_id, find_code(text)).status_code == 200


def test_queued_mail_of_an_earlier_request_is_not_sent(user):
    post_sign_in(user.email)

    code_id = post_sign_in(user.email).json()["codeId"]

    [email] = list_emails(user.email)
    assert post_code(code_id, find_code(email.body)).status_code == 200


def test_resend_restores_the_attempts(user, clock):
    code_id, code = request_sign_in_code(user.email)
    post_incorrect_codes(code_id, code, attempt_count=5)
    clock.shift(30)

    resend_code(code_id)

    assert post_code(code_id, read_email_code(user.email)).status_code == 200


def test_expired_code_can_be_resent(user, clock):
    code_id, _ = request_sign_in_code(user.email)
    clock.shift(timedelta(minutes=20))

    resend_code(code_id)

    assert post_code(code_id, read_email_code(user.email)).status_code == 200


def test_immediate_resend_is_throttled(user):
    code_id, _ = request_sign_in_code(user.email)

    assert resend_code(code_id).json()["code"] == "throttled"


def test_resend_is_rejected_an_hour_after_the_first_request(user, clock):
    code_id, _ = request_sign_in_code(user.email)
    clock.shift(timedelta(hours=1))

    assert resend_code(code_id).json()["code"] == "code_request_ended"


def test_sends_and_resends_count_toward_one_hourly_limit(user, clock):
    code_id, _ = request_sign_in_code(user.email)
    for _ in range(4):
        clock.shift(30)
        resend_code(code_id)

    assert post_sign_in(user.email).json()["code"] == "throttled"


def test_sends_have_a_daily_limit(user, clock):
    for _ in range(15):
        post_sign_in(user.email)
        clock.shift(timedelta(hours=1))

    assert post_sign_in(user.email).json()["code"] == "throttled"


@pytest.mark.django_db(transaction=True)
def test_concurrent_uses_of_a_code_start_one_login(user):
    code_id, code = request_sign_in_code(user.email)

    responses = run_concurrently([lambda: post_code(code_id, code)] * 4)

    assert Counter(response.status_code for response in responses) == {200: 1, 422: 3}


@pytest.mark.django_db(transaction=True)
def test_concurrent_guesses_are_limited_to_five_attempts(user):
    code_id, code = request_sign_in_code(user.email)

    responses = run_concurrently([lambda: post_code(code_id, build_incorrect_code(code))] * 10)

    error_counts = Counter(response.json()["code"] for response in responses)
    assert error_counts == {"code_incorrect": 4, "code_attempts_exceeded": 6}


def test_code_that_expired_before_delivery_is_not_sent(user, clock):
    post_sign_in(user.email)
    clock.shift(timedelta(minutes=10))

    assert (list_emails(user.email), list_sms_texts(user.mobile)) == ([], [])
