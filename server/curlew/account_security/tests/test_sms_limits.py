import pytest

from curlew.splits.tests.helpers import create_equal_split
from curlew.users.sms_limits import SMS_PER_MOBILE_LIMIT
from dev.testing.api import create_api_client
from dev.testing.factories import create_user
from dev.testing.one_time_codes import list_sms_texts, read_sms_code
from dev.testing.rate_limits import consume_attempts
from dev.testing.sign_in import post_code, post_sign_in, request_sign_in_code

MOBILE = "+61491570006"
CODE_PATH = "/api/v1/me/mobile/code"


def create_unconfirmed_user():
    return create_user(mobile=MOBILE, mobile_confirmed_at=None)


@pytest.fixture
def exhausted_limit(db):
    consume_attempts(SMS_PER_MOBILE_LIMIT, MOBILE)


def test_four_accounts_together_send_five_confirmation_codes(db):
    clients = [create_api_client(create_unconfirmed_user()) for _ in range(4)]

    status_codes = [client.post(CODE_PATH).status_code for client in clients * 5]

    assert status_codes == [202] * 5 + [429] * 15


def test_sign_in_codes_and_invites_count_toward_one_limit(api):
    for _ in range(SMS_PER_MOBILE_LIMIT.max_attempts):
        post_sign_in(create_unconfirmed_user().email)

    split = create_equal_split(api, "90", [MOBILE]).json()

    assert split["shares"][1]["invitedAt"] is None


def test_owner_can_confirm_the_number_past_the_limit(exhausted_limit):
    api = create_api_client(create_unconfirmed_user())
    body = {"codeId": api.post(CODE_PATH).json()["codeId"], "code": read_sms_code(MOBILE)}

    assert api.post("/api/v1/me/mobile/confirm", body).json()["isMobileConfirmed"]


def test_confirmed_owner_gets_a_sign_in_sms_past_the_limit(exhausted_limit):
    post_sign_in(create_user(mobile=MOBILE).email)

    assert len(list_sms_texts(MOBILE)) == 1


def test_sign_in_skips_an_unconfirmed_number_past_the_limit(exhausted_limit):
    response = post_sign_in(create_unconfirmed_user().email)

    assert (response.json()["isSentToMobile"], list_sms_texts(MOBILE)) == (False, [])


def test_sign_in_code_is_still_mailed_past_the_limit(exhausted_limit):
    assert post_code(*request_sign_in_code(create_unconfirmed_user().email)).status_code == 200
