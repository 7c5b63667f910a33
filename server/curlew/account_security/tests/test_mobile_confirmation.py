from functools import partial

import pytest
from django.utils import timezone

from curlew.splits.models import SplitShare
from curlew.splits.tests.helpers import create_equal_split
from curlew.users.selectors import find_recipient_by_mobile
from dev.testing.api import create_api_client
from dev.testing.concurrency import run_concurrently
from dev.testing.factories import create_user
from dev.testing.one_time_codes import list_email_subjects, list_emails, read_sms_code
from dev.testing.request_bodies import STEP_UP
from dev.testing.sign_in import request_sign_in_code

MOBILE = "+61491570006"


@pytest.fixture
def unconfirmed_user(rates):
    return create_user(mobile=MOBILE, mobile_confirmed_at=None)


@pytest.fixture
def unconfirmed_api(unconfirmed_user):
    return create_api_client(unconfirmed_user)


def request_confirmation_code(api):
    return api.post("/api/v1/me/mobile/code").json()["codeId"], read_sms_code(MOBILE)


def post_mobile_change(api, mobile):
    return api.post("/api/v1/me/mobile/change", {"mobile": mobile} | STEP_UP)


def request_change_code(api, mobile):
    return post_mobile_change(api, mobile).json()["codeId"], read_sms_code(mobile)


def post_confirmation(api, code_id, code):
    return api.post("/api/v1/me/mobile/confirm", {"codeId": code_id, "code": code})


def confirm_mobile(api):
    return post_confirmation(api, *request_confirmation_code(api))


def test_confirmation_makes_the_user_a_recipient(unconfirmed_api, unconfirmed_user):
    confirm_mobile(unconfirmed_api)

    assert find_recipient_by_mobile(MOBILE) == unconfirmed_user


def test_confirmation_code_is_not_sent_by_email(unconfirmed_api, unconfirmed_user):
    request_confirmation_code(unconfirmed_api)

    assert list_emails(unconfirmed_user.email) == []


def test_sign_in_code_cannot_confirm_the_mobile(unconfirmed_api, unconfirmed_user):
    response = post_confirmation(unconfirmed_api, *request_sign_in_code(unconfirmed_user.email))

    assert response.json()["code"] == "code_request_ended"


def test_confirmation_code_of_another_user_is_rejected(unconfirmed_api, api):
    response = post_confirmation(api, *request_confirmation_code(unconfirmed_api))

    assert response.json()["code"] == "code_request_ended"


def test_confirmed_mobile_gets_no_further_code(api):
    assert api.post("/api/v1/me/mobile/code").json()["code"] == "invalid_state"


def test_mobile_moves_to_the_last_confirmer(unconfirmed_api, unconfirmed_user):
    create_user(mobile=MOBILE)

    confirm_mobile(unconfirmed_api)

    assert find_recipient_by_mobile(MOBILE) == unconfirmed_user


def test_former_owner_is_told_by_email(unconfirmed_api):
    former_owner = create_user(mobile=MOBILE)

    confirm_mobile(unconfirmed_api)

    subjects = list_email_subjects(former_owner.email)
    assert subjects == ["Your mobile number moved to another account"]


def test_mobile_of_a_closed_account_can_be_confirmed(unconfirmed_api):
    create_user(mobile=MOBILE, closed_at=timezone.now())

    assert confirm_mobile(unconfirmed_api).json()["isMobileConfirmed"]


def test_confirmation_attaches_invited_shares(api, unconfirmed_api, unconfirmed_user):
    create_equal_split(api, "90", [MOBILE])

    confirm_mobile(unconfirmed_api)

    assert SplitShare.objects.get(participant_mobile=MOBILE).participant == unconfirmed_user


def test_previous_mobile_stays_until_the_code(api, user):
    post_mobile_change(api, MOBILE)

    assert find_recipient_by_mobile(user.mobile) == user


def test_code_sent_to_the_new_mobile_changes_it(api):
    user = post_confirmation(api, *request_change_code(api, MOBILE)).json()

    assert (user["mobile"], user["isMobileConfirmed"]) == (MOBILE, True)


def test_mobile_change_sends_an_alert(api, user):
    post_confirmation(api, *request_change_code(api, MOBILE))

    assert list_email_subjects(user.email) == ["Your mobile number was changed"]


def test_sms_limit_covers_every_number_that_a_user_enters(api):
    for last_digits in ("156", "157", "158", "159", "110"):
        post_mobile_change(api, f"0491 570 {last_digits}")

    assert post_mobile_change(api, MOBILE).json()["code"] == "throttled"


@pytest.mark.django_db(transaction=True)
def test_concurrent_confirmations_leave_one_owner(api, other_api):
    confirmations = [
        partial(post_confirmation, client, *request_change_code(client, MOBILE))
        for client in (api, other_api)
    ]

    responses = run_concurrently(confirmations)

    assert {response.status_code for response in responses} <= {200, 409}
    assert find_recipient_by_mobile(MOBILE) is not None


@pytest.mark.django_db(transaction=True)
def test_two_users_exchange_numbers_with_no_deadlock(api, user, other_api, other_user):
    confirmations = [
        partial(post_confirmation, api, *request_change_code(api, other_user.mobile)),
        partial(post_confirmation, other_api, *request_change_code(other_api, user.mobile)),
    ]

    assert [response.status_code for response in run_concurrently(confirmations)] == [200, 200]
