from collections import Counter

import pytest

from curlew.onboarding.tests.helpers import EMAIL, post_sign_up, request_sign_up_code
from curlew.users.models import User
from dev.testing.concurrency import run_concurrently
from dev.testing.factories import create_user
from dev.testing.one_time_codes import list_emails, list_sms_texts, read_email_code
from dev.testing.records import count_queries
from dev.testing.sign_in import post_code, post_sign_in

pytestmark = pytest.mark.django_db


def test_no_account_exists_before_the_code():
    post_sign_up()

    assert not User.objects.exists()


def test_code_creates_an_account_at_the_personal_details_step():
    user = post_code(*request_sign_up_code()).json()["user"]

    assert (user["signUpStep"], user["kycState"]) == ("personal_details", "pending")


def test_mobile_is_normalized_and_unconfirmed():
    user = post_code(*request_sign_up_code()).json()["user"]

    assert (user["mobile"], user["isMobileConfirmed"]) == ("+61491570006", False)


def test_email_is_stored_in_lower_case():
    login = post_code(*request_sign_up_code(email="Mia@Example.COM")).json()

    assert login["user"]["email"] == EMAIL


def test_sign_up_sends_no_sms():
    post_sign_up()

    assert list_sms_texts("+61491570006") == []


def test_sign_up_device_is_known_afterwards():
    login = post_code(*request_sign_up_code()).json()

    assert post_sign_in(EMAIL, deviceSecret=login["deviceSecret"]).status_code == 200


def test_second_sign_up_ends_the_first():
    first_code_id, first_code = request_sign_up_code()

    post_sign_up()

    assert post_code(first_code_id, first_code).json()["code"] == "code_request_ended"


def test_second_sign_up_sets_its_own_password():
    post_sign_up()

    post_code(*request_sign_up_code(password="banksia-ferry-77"))

    assert User.objects.get().check_password("banksia-ferry-77")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("email", "mia"),
        ("mobile", "12"),
        ("password", "short"),
        ("password", "qwertyuiop"),
        ("password", "83920174655"),
        ("password", " " * 12),
        ("password", "Mia@Example.com"),
    ],
)
def test_invalid_field_is_rejected(field_name, value):
    assert list(post_sign_up(**{field_name: value}).json()["fieldErrors"]) == [field_name]


def test_taken_email_gets_the_same_response(user):
    new_response, taken_response = post_sign_up(), post_sign_up(email=user.email)

    assert taken_response.status_code == new_response.status_code
    assert taken_response.json() | {"codeId": ""} == new_response.json() | {"codeId": ""}


def test_taken_email_runs_as_many_queries(user):
    # The first request also creates the IP address's counter.
    post_sign_up(email="first@example.com")

    assert count_queries(post_sign_up, email=user.email) == count_queries(post_sign_up, email=EMAIL)


def test_taken_email_is_told_to_sign_in(user):
    post_sign_up(email=user.email)

    assert "sign in instead" in list_emails(user.email)[-1].body
    assert read_email_code(user.email) is None


def test_no_code_matches_a_sign_up_for_a_taken_email(user, monkeypatch):
    monkeypatch.setattr("pyotp.HOTP.at", lambda self, count: "123456")
    code_id = post_sign_up(email=user.email).json()["codeId"]

    assert post_code(code_id, "123456").json()["code"] == "code_incorrect"


def test_code_does_not_open_an_account_that_took_the_email_later():
    code_id, code = request_sign_up_code()
    create_user(email=EMAIL)

    assert post_code(code_id, code).json()["code"] == "code_request_ended"


@pytest.mark.django_db(transaction=True)
def test_concurrent_uses_of_the_code_create_one_account():
    code_id, code = request_sign_up_code()

    responses = run_concurrently([lambda: post_code(code_id, code)] * 4)

    assert Counter(response.status_code for response in responses) == {200: 1, 422: 3}
