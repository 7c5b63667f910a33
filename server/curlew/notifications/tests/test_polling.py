from datetime import timedelta

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from curlew.notifications.delivery import PUSH_LIFETIME
from curlew.notifications.polling import MAX_POLL_SIZE, POLL_OVERLAP
from curlew.notifications.tests.helpers import (
    list_notifications,
    notify_of_purchase,
    update_preference,
)
from curlew.users.devices import end_all_logins, revoke_devices, start_known_device_login
from curlew.users.tokens import issue_tokens
from dev.testing.records import update_record

LOGIN_ENDINGS = {
    "sign-out": lambda api: api.post("/api/v1/auth/signout"),
    "password reset": lambda api: end_all_logins(user=api.device_login.user),
    "remote sign-out": lambda api: revoke_devices(api.device_login.user.devices.all()),
    "closure": lambda api: update_record(api.device_login.user, closed_at=timezone.now()),
    "new sign-in": lambda api: start_known_device_login(device=api.device_login.device),
}


class Poller:
    """Polls as the app does, with the cursor of the previous response."""

    def __init__(self, api):
        body = api.post("/api/v1/poll-token").json()
        self.token, self.cursor = body["token"], body["cursor"]

    def send_poll(self):
        headers = {"Authorization": f"Bearer {self.token}"}
        query = {"cursor": self.cursor}
        return APIClient().get("/api/v1/notifications/poll", query, headers=headers)

    def poll_titles(self):
        body = self.send_poll().json()
        self.cursor = body["cursor"]
        return [notification["title"] for notification in body["notifications"]]


@pytest.fixture
def poller(api):
    return Poller(api)


def test_new_notification_is_returned_as_the_inbox_lists_it(api, user, poller):
    notify_of_purchase(user)

    assert poller.send_poll().json()["notifications"] == list_notifications(api)


def test_notification_from_before_the_token_is_never_returned(api, user):
    notify_of_purchase(user)
    poller = Poller(api)

    assert [poller.poll_titles(), poller.poll_titles()] == [[], []]


def test_cursor_passes_a_returned_notification(user, poller, clock):
    notify_of_purchase(user, "Lunch")
    clock.shift(POLL_OVERLAP)

    assert [poller.poll_titles(), poller.poll_titles()] == [["Lunch"], []]


def test_notification_that_commits_after_a_later_poll_is_returned(user, poller, clock):
    clock.shift(timedelta(minutes=15))
    poller.poll_titles()
    notify_of_purchase(user, "Lunch")
    user.notifications.update(created_at=timezone.now() - POLL_OVERLAP / 2)

    assert poller.poll_titles() == ["Lunch"]


def test_read_notification_is_omitted(api, user, poller):
    notify_of_purchase(user)
    api.post("/api/v1/notifications/read")

    assert poller.poll_titles() == []


def test_muted_category_is_omitted(api, user, poller):
    update_preference(api, "purchases", is_muted=True)
    notify_of_purchase(user)

    assert poller.poll_titles() == []


def test_own_change_is_omitted(api, user, poller):
    notify_of_purchase(user, origin_login=api.device_login)

    assert poller.poll_titles() == []


@pytest.mark.parametrize(("remaining_seconds", "expected_titles"), [(60, ["Approve"]), (0, [])])
def test_notification_is_returned_until_it_expires(
    user, poller, remaining_seconds, expected_titles
):
    notify_of_purchase(user, "Approve")
    user.notifications.update(expires_at=timezone.now() + timedelta(seconds=remaining_seconds))

    assert poller.poll_titles() == expected_titles


def test_notification_older_than_a_day_is_omitted(user, poller, clock):
    notify_of_purchase(user)
    clock.shift(PUSH_LIFETIME)

    assert poller.poll_titles() == []


def test_another_users_notification_is_omitted(other_user, poller):
    notify_of_purchase(other_user)

    assert poller.poll_titles() == []


def test_poll_returns_only_the_newest_notifications(user, poller):
    for index in range(MAX_POLL_SIZE + 1):
        notify_of_purchase(user, str(index))

    assert poller.poll_titles() == [str(index) for index in range(MAX_POLL_SIZE, 0, -1)]


def test_poll_takes_two_statements(poller, django_assert_num_queries):
    with django_assert_num_queries(2):
        poller.send_poll()


@pytest.mark.parametrize("ending", LOGIN_ENDINGS)
def test_token_ends_with_its_login(api, poller, ending):
    LOGIN_ENDINGS[ending](api)

    assert poller.send_poll().status_code == 401


def test_token_outlasts_a_refresh(api, anonymous_api, poller):
    refresh_token = issue_tokens(api.device_login).refresh_token
    anonymous_api.post("/api/v1/auth/refresh", {"refreshToken": refresh_token})

    assert poller.send_poll().status_code == 200


def test_token_is_not_a_refresh_token(anonymous_api, poller):
    response = anonymous_api.post("/api/v1/auth/refresh", {"refreshToken": poller.token})

    assert response.status_code == 401


def test_token_with_another_logins_id_is_rejected(api, other_api, poller):
    poller.token = poller.token.replace(str(api.device_login.id), str(other_api.device_login.id))

    assert poller.send_poll().status_code == 401


def test_token_outlasts_a_rotation_of_the_secret_key(api, settings):
    settings.SIMPLE_JWT = settings.SIMPLE_JWT | {"SIGNING_KEY": settings.SECRET_KEY}
    poller = Poller(api)

    settings.SECRET_KEY = "rotated-secret-key-0123456789abcdef"

    assert poller.send_poll().status_code == 200


def test_token_ends_with_a_rotation_of_the_signing_key(poller, settings):
    settings.SIMPLE_JWT = settings.SIMPLE_JWT | {"SIGNING_KEY": "rotated-key-0123456789abcdef"}

    assert poller.send_poll().status_code == 401
