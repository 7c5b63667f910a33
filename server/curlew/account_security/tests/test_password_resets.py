from datetime import timedelta

import pytest
from django.utils import timezone

from curlew.account_security.passwords import waive_reset_document_check
from curlew.account_security.tests.helpers import (
    NEW_PASSWORD,
    post_reset,
    post_reset_request,
    post_sign_in_challenge,
    request_reset_code,
    reset_password,
)
from curlew.notifications.tests.helpers import run_fallbacks
from dev.testing.api import create_api_client
from dev.testing.factories import create_user
from dev.testing.one_time_codes import build_incorrect_code, list_email_subjects, list_sms_texts
from dev.testing.records import count_queries
from dev.testing.sign_in import is_signed_in, post_code, post_sign_in, request_sign_in_code

UNKNOWN_EMAIL = "nobody@example.com"


def fetch_restriction_end(user):
    return create_api_client(user).get("/api/v1/me").json()["restrictedUntil"]


def test_reset_sets_the_password(user):
    reset_password(user)

    assert post_sign_in(user.email, password=NEW_PASSWORD).status_code == 202


def test_own_email_address_is_rejected_as_the_new_password(user):
    response = reset_password(user, newPassword=user.email)

    assert list(response.json()["fieldErrors"]) == ["newPassword"]


def test_reset_code_is_not_sent_by_sms(user):
    post_reset_request(user.email)

    assert list_sms_texts(user.mobile) == []


@pytest.mark.parametrize("document_number", ["pa 123 4567", "PA-1234567", "PA\u20131234567"])
def test_document_number_ignores_case_and_separators(user, document_number):
    assert reset_password(user, documentNumber=document_number).status_code == 204


@pytest.mark.parametrize("document_number", ["", "PA7654321"])
def test_reset_needs_the_document_number_on_file(user, document_number):
    response = reset_password(user, documentNumber=document_number)

    assert list(response.json()["fieldErrors"]) == ["documentNumber"]


def test_reset_needs_no_document_number_before_one_is_on_file(db):
    user = create_user(document_number="")

    assert reset_password(user, documentNumber="").status_code == 204


def test_mistyped_document_number_can_be_corrected(user):
    code_id, code = request_reset_code(user.email)
    post_reset(code_id, code, documentNumber="PA7654321")

    assert post_reset(code_id, code).status_code == 204


def test_document_number_guesses_use_the_code_attempts(user):
    code_id, code = request_reset_code(user.email)
    for _ in range(5):
        post_reset(code_id, code, documentNumber="PA7654321")

    assert post_reset(code_id, code).json()["code"] == "code_attempts_exceeded"


def test_sign_in_code_cannot_reset_the_password(user):
    assert post_reset(*request_sign_in_code(user.email)).json()["code"] == "code_request_ended"


def test_reset_code_cannot_sign_in(user):
    assert post_code(*request_reset_code(user.email)).json()["code"] == "code_request_ended"


def test_unknown_email_gets_the_response_of_an_incorrect_code(user):
    code_id, code = request_reset_code(user.email)
    decoy_code_id, _ = request_reset_code(UNKNOWN_EMAIL)

    expected_body = post_reset(code_id, build_incorrect_code(code)).json()
    assert post_reset(decoy_code_id, code).json() == expected_body


def test_unknown_email_runs_as_many_queries(user):
    # The first request also creates the IP address's counter.
    post_reset_request("first@example.com")

    expected_count = count_queries(post_reset_request, email=user.email)

    assert count_queries(post_reset_request, email=UNKNOWN_EMAIL) == expected_count


@pytest.mark.parametrize("overrides", [{"is_staff": True}, {"closed_at": timezone.now()}])
def test_operator_or_closed_account_gets_no_code(db, overrides):
    _, code = request_reset_code(create_user(**overrides).email)

    assert code is None


def test_reset_requests_do_not_exhaust_the_sign_in_code_limit(user):
    for _ in range(6):
        post_reset_request(user.email)

    assert post_sign_in(user.email).status_code == 202


def test_reset_ends_every_login(api, user):
    reset_password(user)

    assert not is_signed_in(api)


def test_reset_revokes_device_secrets(user, enrolled_login):
    reset_password(user)

    response = post_sign_in(
        user.email, password=NEW_PASSWORD, deviceSecret=enrolled_login["deviceSecret"]
    )
    assert response.status_code == 202


def test_reset_revokes_biometric_keys(user, enrolled_login):
    reset_password(user)

    assert post_sign_in_challenge(enrolled_login).status_code == 403


def test_reset_revokes_a_code_obtained_with_the_old_password(user):
    code_id, code = request_sign_in_code(user.email)

    reset_password(user)

    assert post_code(code_id, code).json()["code"] == "code_request_ended"


def test_reset_clears_the_password_throttle(user):
    for _ in range(10):
        post_sign_in(user.email, password="incorrect")

    reset_password(user)

    assert not post_sign_in(user.email, password=NEW_PASSWORD).json()["isFallback"]


def test_reset_sends_an_alert(user):
    reset_password(user)

    assert list_email_subjects(user.email)[-1] == "Your password was reset"


def test_reset_is_reported_by_sms(user, clock):
    reset_password(user)

    run_fallbacks(clock)

    assert list_sms_texts(user.mobile)[-1].startswith("Curlew: Your password was reset.")


@pytest.mark.parametrize(("elapsed_hours", "is_restricted"), [(23, True), (24, False)])
def test_reset_restricts_the_account_for_24_hours(user, clock, elapsed_hours, is_restricted):
    reset_password(user)
    clock.shift(timedelta(hours=elapsed_hours))

    assert (fetch_restriction_end(user) is not None) == is_restricted


def test_waiver_allows_a_reset_with_no_document_number(user):
    waive_reset_document_check(user=user)

    assert reset_password(user, documentNumber="").status_code == 204


def test_waiver_serves_one_reset(user):
    waive_reset_document_check(user=user)
    reset_password(user, documentNumber="")

    assert reset_password(user, documentNumber="").status_code == 400


def test_waiver_expires(user, clock):
    waive_reset_document_check(user=user)
    clock.shift(timedelta(hours=24))

    assert reset_password(user, documentNumber="").status_code == 400


def test_waiver_applies_only_to_its_user(user, other_user):
    waive_reset_document_check(user=other_user)

    assert reset_password(user, documentNumber="").status_code == 400
