import pytest
from django.contrib.admin.models import LogEntry
from django.utils import timezone

from curlew.users.lockouts import is_locked_out
from curlew.users.passwords import SIGN_IN_ATTEMPT_LIMIT
from dev.testing.one_time_codes import list_email_subjects
from dev.testing.operators import run_operator_action
from dev.testing.purchases import is_purchase_approved
from dev.testing.rate_limits import consume_attempts
from dev.testing.records import list_notification_titles, update_record
from dev.testing.sign_in import is_signed_in

FIELDS_BY_ACTION_NAME = {
    "freeze-cards": {},
    "end-logins": {},
    "suspend": {},
    "clear-lockout": {},
    "lift-restriction": {},
    "correct-name": {"legal_name": "Mia Trần"},
    "correct-dob": {"dob": "1991-03-14"},
    "correct-document": {"document_type": "passport", "document_number": "PB7654321"},
}


@pytest.fixture(autouse=True)
def _enable_every_action(user, api, card):
    update_record(user, password_reset_at=timezone.now())
    consume_attempts(SIGN_IN_ATTEMPT_LIMIT, user.email)


@pytest.mark.parametrize("action_name", FIELDS_BY_ACTION_NAME)
def test_action_is_audited(user, action_name):
    run_operator_action(user, action_name, "Video call", **FIELDS_BY_ACTION_NAME[action_name])

    assert "Video call" in LogEntry.objects.get(object_id=user.id).change_message


@pytest.mark.parametrize("action_name", FIELDS_BY_ACTION_NAME)
def test_user_is_told_by_email_and_in_the_app(user, action_name):
    run_operator_action(user, action_name, **FIELDS_BY_ACTION_NAME[action_name])

    [title] = list_notification_titles(user)
    assert list_email_subjects(user.email) == [title]


def test_frozen_card_declines(user, card):
    run_operator_action(user, "freeze-cards")

    assert not is_purchase_approved(card)


def test_ended_login_is_rejected(user, api):
    run_operator_action(user, "end-logins")

    assert not is_signed_in(api)


def test_lockout_is_cleared(user):
    run_operator_action(user, "clear-lockout")

    assert not is_locked_out(user)


def test_reset_restriction_is_lifted(user, api):
    run_operator_action(user, "lift-restriction")

    assert api.get("/api/v1/me").json()["restrictedUntil"] is None


def test_action_returns_to_the_user_page(user):
    assert run_operator_action(user, "suspend").url == f"/admin/users/user/{user.id}/change/"
