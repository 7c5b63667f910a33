import re
from datetime import timedelta

import pytest
from django.test import Client
from django.utils import timezone

from curlew.account_security.models import EmergencyCode
from curlew.account_security.tests.helpers import EMERGENCY_CODE_PATH, post_sign_in_challenge
from curlew.cards.services import issue_first_virtual_card
from curlew.cards.tests.helpers import cancel_card, post_card_action
from curlew.cards.tests.issuer_outage import simulate_issuer_outage
from curlew.cards.tests.token_helpers import create_token
from curlew.notifications.tests.helpers import run_fallbacks
from curlew.outbox.tasks import deliver_overdue_messages
from curlew.users.models import User
from curlew.users.sms_limits import ALERTS_PER_MOBILE_LIMIT
from dev.testing.api import create_api_client
from dev.testing.concurrency import run_concurrently
from dev.testing.one_time_codes import list_email_subjects, list_sms_texts
from dev.testing.request_bodies import STEP_UP
from dev.testing.sign_in import (
    create_token_client,
    is_signed_in,
    post_code,
    post_sign_in,
    request_sign_in_code,
)


def issue_code(api):
    return api.post(EMERGENCY_CODE_PATH, STEP_UP)


def submit_code(code):
    return Client(enforce_csrf_checks=True).post("/freeze", {"code": code})


@pytest.fixture
def code(api):
    return issue_code(api).json()["code"]


def test_code_has_five_groups_of_four_characters(code):
    assert re.fullmatch(r"[0-9A-Z]{4}(-[0-9A-Z]{4}){4}", code)


def test_response_contains_the_page_url(api, settings):
    settings.PUBLIC_URL = "https://curlew.example/"

    assert issue_code(api).json()["pageUrl"] == "https://curlew.example/freeze"


def test_code_is_stored_hashed(code):
    assert re.fullmatch(r"[0-9a-f]{64}", EmergencyCode.objects.get().code_hash)


def test_status_starts_as_not_issued(api):
    assert api.get(EMERGENCY_CODE_PATH).json()["state"] == "not_issued"


def test_status_is_active_after_issuing(api, code):
    assert api.get(EMERGENCY_CODE_PATH).json()["state"] == "active"


def test_new_code_replaces_the_earlier_one(api, code):
    issue_code(api)

    assert submit_code(code).status_code == 422


def test_active_code_cannot_be_replaced_after_a_password_reset(api, code):
    User.objects.update(password_reset_at=timezone.now())

    assert issue_code(api).json()["code"] == "recent_password_reset"


def test_freeze_affects_only_the_cards_of_the_owner(user, other_user, code):
    issue_first_virtual_card(user=user)
    issue_first_virtual_card(user=other_user)

    submit_code(code)

    assert (user.cards.get().state, other_user.cards.get().state) == ("frozen", "active")


def test_freeze_ends_every_login(api, enrolled_login, code):
    submit_code(code)

    assert not is_signed_in(api)
    assert not is_signed_in(create_token_client(enrolled_login))


def test_freeze_revokes_device_secrets(user, enrolled_login, code):
    submit_code(code)

    assert post_sign_in(user.email, deviceSecret=enrolled_login["deviceSecret"]).status_code == 202


def test_freeze_revokes_biometric_keys(enrolled_login, code):
    submit_code(code)

    assert post_sign_in_challenge(enrolled_login).status_code == 403


def test_freeze_revokes_a_pending_sign_in_code(user, code):
    code_id, sign_in_code = request_sign_in_code(user.email)

    submit_code(code)

    assert post_code(code_id, sign_in_code).json()["code"] == "code_request_ended"


@pytest.mark.parametrize("separator", ["", " ", " – "])
def test_case_spaces_and_dashes_are_ignored(code, separator):
    assert submit_code(code.lower().replace("-", separator)).status_code == 200


def test_letters_that_resemble_digits_are_accepted(api, monkeypatch):
    monkeypatch.setattr(
        "curlew.account_security.emergency_freeze.get_random_string", lambda *_: "011A" * 5
    )
    issue_code(api)

    assert submit_code("OIlA" * 5).status_code == 200


@pytest.mark.parametrize("incorrect_code", ["", "AAAA-AAAA-AAAA-AAAA-AAAA", "\x00é"])
def test_incorrect_code_changes_nothing(api, code, incorrect_code):
    assert submit_code(incorrect_code).status_code == 422
    assert is_signed_in(api)


def test_rejected_input_is_kept_as_text(db):
    assert 'value="&quot;&lt;b&gt;x"' in submit_code('"<b>x').text


def test_double_submit_succeeds(code):
    submit_code(code)

    assert submit_code(code).status_code == 200


def test_double_submit_sends_one_alert(user, code):
    submit_code(code)
    submit_code(code)

    assert list_email_subjects(user.email).count("Your cards are frozen") == 1


def test_used_code_does_not_freeze_a_recovered_card(user, card, code):
    submit_code(code)
    post_card_action(create_api_client(user), card, "unfreeze")

    submit_code(code)

    assert user.cards.get().state == "active"


def test_used_code_does_not_end_a_new_login(user, code):
    submit_code(code)
    new_device_api = create_api_client(user)

    submit_code(code)

    assert is_signed_in(new_device_api)


def test_page_says_that_a_used_code_changed_nothing(code):
    submit_code(code)

    assert "changed nothing" in submit_code(code).text


def test_replacement_that_was_being_issued_starts_frozen(api, user, code):
    card = issue_first_virtual_card(user=user)
    with simulate_issuer_outage():
        cancel_card(api, card)

    submit_code(code)
    deliver_overdue_messages()

    assert user.cards.exclude(id=card.id).get().state == "frozen"


def test_freeze_is_listed_in_the_inbox(user, code):
    submit_code(code)

    assert user.notifications.get().title == "Your cards were frozen"


def test_used_code_stops_working_after_the_retry_window(code, clock):
    submit_code(code)
    clock.shift(timedelta(minutes=10))

    assert submit_code(code).status_code == 422


def test_code_of_a_closed_account_is_rejected(code):
    User.objects.update(closed_at=timezone.now())

    assert submit_code(code).status_code == 422


def test_page_is_the_same_for_every_account(code, other_api):
    other_code = issue_code(other_api).json()["code"]

    assert submit_code(code).text == submit_code(other_code).text


def test_unknown_codes_are_throttled(db):
    for _ in range(10):
        submit_code("incorrect")

    assert submit_code("incorrect").status_code == 429


def test_valid_code_works_from_a_throttled_ip_address(api, code):
    for _ in range(11):
        submit_code("incorrect")

    submit_code(code)

    assert not is_signed_in(api)


def test_page_is_not_cached(client):
    assert "no-store" in client.get("/freeze")["Cache-Control"]


def test_page_opens_with_a_trailing_slash(client):
    assert client.get("/freeze/").status_code == 200


@pytest.mark.django_db(transaction=True)
def test_sign_in_that_races_the_freeze_leaves_no_login(user, enrolled_login, code):
    def sign_in():
        return post_sign_in(user.email, deviceSecret=enrolled_login["deviceSecret"])

    run_concurrently([sign_in, sign_in, sign_in, lambda: submit_code(code)])

    assert not user.logins.exists()


def test_freeze_with_many_phone_wallets_sends_one_sms(user, card, code, clock):
    for _ in range(ALERTS_PER_MOBILE_LIMIT.max_attempts):
        create_token(card)
    run_fallbacks(clock)
    previous_count = len(list_sms_texts(user.mobile))

    submit_code(code)
    run_fallbacks(clock)

    [text] = list_sms_texts(user.mobile)[previous_count:]
    assert "Your cards were frozen" in text
