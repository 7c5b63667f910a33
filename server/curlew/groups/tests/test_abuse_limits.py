import pytest
from django.utils import timezone

from curlew.groups.invitations import INVITEE_NOTIFICATION_LIMIT
from curlew.groups.tests.helpers import (
    JACK,
    MIA,
    get_overview,
    post_expense,
    post_group,
    record_payment,
    remind_member,
    send_payment,
)
from curlew.sends.limits import SMALL_SEND_LIMIT
from dev.testing.factories import fund_wallet
from dev.testing.rate_limits import consume_attempts
from dev.testing.records import list_notification_titles, update_record


@pytest.fixture
def throttled_group(api, user, other_user):
    """Mia invites Jack after she has reached INVITEE_NOTIFICATION_LIMIT for him."""
    consume_attempts(INVITEE_NOTIFICATION_LIMIT, (user.id, other_user.id))
    return post_group(api, [{"name": JACK, "mobile": other_user.mobile}]).json()


def test_invitation_past_the_limit_is_not_notified(throttled_group, other_user):
    assert list_notification_titles(other_user) == []


def test_invitation_past_the_limit_is_still_listed(throttled_group, other_api):
    assert get_overview(other_api)["invitations"][0]["groupId"] == throttled_group["id"]


def test_reminder_to_an_invitee_counts_toward_the_limit(throttled_group, api):
    post_expense(api, throttled_group)

    assert remind_member(api, throttled_group, JACK).status_code == 429


def test_small_send_counts_toward_the_limit_of_ordinary_sends(
    other_api, user, other_user, group, expense
):
    fund_wallet(other_user, "1")
    consume_attempts(SMALL_SEND_LIMIT, (other_user.id, user.id))

    assert send_payment(other_api, group, MIA, "0.01").status_code == 429


def test_suspended_user_cannot_record_a_payment(other_api, other_user, group, expense):
    update_record(other_user, suspended_at=timezone.now())

    assert record_payment(other_api, group, JACK, MIA, "30").json()["code"] == "account_suspended"


def test_suspended_user_cannot_send_a_reminder(api, user, group, expense):
    update_record(user, suspended_at=timezone.now())

    assert remind_member(api, group, JACK).json()["code"] == "account_suspended"
