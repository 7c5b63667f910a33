import pytest
from django.utils import timezone

from curlew.cards.tests.helpers import PHYSICAL_LAST4, count_notifications, post_card_action
from curlew.cards.tests.token_helpers import open_session, provision_card
from curlew.cards.token_requests import MAX_CODE_COUNT, TOKEN_REQUEST_LIMIT
from curlew.core.errors import ApiError
from curlew.users.devices import end_all_logins
from dev.card_tokens import TokenSimulator
from dev.testing.one_time_codes import list_sms_texts, read_email_code, read_sms_code
from dev.testing.records import update_record

CODE = "482913"


@pytest.fixture
def token(card):
    return TokenSimulator(card.issuer_ref)


def test_typed_card_requires_a_code(token):
    assert token.send_request("manual") == "require_code"


def test_card_from_the_app_is_approved(api, card, token):
    provision_card(api, card)

    assert token.send_request("app") == "approve"


def test_typed_card_requires_a_code_during_a_session(api, card, token):
    provision_card(api, card)

    assert token.send_request("manual") == "require_code"


def test_session_with_no_payload_approves_nothing(api, card, token):
    open_session(api, card)

    assert token.send_request("app") == "require_code"


def test_session_of_an_ended_login_approves_nothing(api, user, card, token):
    provision_card(api, card)
    end_all_logins(user=user)

    assert token.send_request("app") == "require_code"


@pytest.mark.parametrize("state", ["frozen", "inactive", "cancelled"])
def test_card_that_is_not_active_is_declined(card, token, state):
    update_record(card, state=state)

    assert token.send_request("manual") == "decline"


@pytest.mark.parametrize("field_name", ["password_reset_at", "suspended_at"])
def test_restricted_account_is_declined(user, token, field_name):
    update_record(user, **{field_name: timezone.now()})

    assert token.send_request("manual") == "decline"


def test_unknown_card_is_declined(db):
    assert TokenSimulator("card_unknown").send_request("manual") == "decline"


def test_repeated_request_gets_the_first_decision(api, card, token):
    post_card_action(api, card, "freeze")
    token.send_request("manual", id="evt_1")
    post_card_action(api, card, "unfreeze")

    assert token.send_request("manual", id="evt_1") == "decline"


def test_declines_notify_the_user_up_to_the_daily_limit(api, card, token):
    post_card_action(api, card, "freeze")

    for _ in range(TOKEN_REQUEST_LIMIT.max_attempts + 1):
        token.send_request("manual")

    assert count_notifications("Card not added") == TOKEN_REQUEST_LIMIT.max_attempts


def test_decline_does_not_disclose_the_digits_of_an_unactivated_card(user, ordered_card):
    TokenSimulator(ordered_card.issuer_ref).send_request("manual")

    assert PHYSICAL_LAST4 not in user.notifications.get(title="Card not added").body


def test_code_is_sent_by_sms(user, token):
    token.send_request("manual")

    token.send_code(CODE)

    assert read_sms_code(user.mobile) == CODE


def test_code_is_mailed_on_request(user, token):
    token.send_request("manual")

    token.send_code(CODE, channel="email")

    assert read_email_code(user.email) == CODE


def test_code_is_mailed_if_the_mobile_is_unconfirmed(user, token):
    update_record(user, mobile_confirmed_at=None)
    token.send_request("manual")

    token.send_code(CODE)

    assert (read_email_code(user.email), list_sms_texts(user.mobile)) == (CODE, [])


def test_repeated_code_is_sent_once(user, token):
    token.send_request("manual")

    for code_ref in ["evt_1", "evt_2", "evt_1"]:
        token.send_code(CODE, id=code_ref)

    assert len(list_sms_texts(user.mobile)) == 2


def test_codes_of_one_request_are_limited(user, token):
    token.send_request("manual")

    for _ in range(MAX_CODE_COUNT + 1):
        token.send_code(CODE)

    assert len(list_sms_texts(user.mobile)) == MAX_CODE_COUNT


def test_code_is_withheld_once_the_card_is_frozen(api, user, card, token):
    token.send_request("manual")
    post_card_action(api, card, "freeze")

    token.send_code(CODE)

    assert list_sms_texts(user.mobile) == []


def test_code_before_its_request_is_rejected_for_a_retry(token):
    with pytest.raises(ApiError, match="find"):
        token.send_code(CODE)
