from functools import partial
from unittest.mock import patch

import pytest
from django.utils import timezone

from curlew.gateways.http_client import PartnerUnavailableError
from curlew.gateways.push import PushConfigurationError
from curlew.notifications.delivery import PUSH_LIFETIME
from curlew.notifications.models import (
    NotificationCategory,
    NotificationKind,
    PushToken,
    SubjectType,
)
from curlew.notifications.services import notify_user
from curlew.notifications.tests.helpers import notify_of_purchase, update_preference
from curlew.outbox.tasks import RETRY_DELAYS, deliver_overdue_messages
from dev.fakes.push import INVALID_PUSH_TOKEN, FakePushGateway
from dev.models import SentMessage
from dev.testing.api import create_api_client
from dev.testing.concurrency import run_concurrently

TOKEN = "a1" * 32
OTHER_TOKEN = "b2" * 32


def register_token(api, token=TOKEN):
    return api.put("/api/v1/push-token", {"token": token})


def deliver_pushes():
    """Run the worker's tasks, and return the token of each push message sent so far."""
    deliver_overdue_messages()
    return sorted(SentMessage.objects.filter(channel="push").values_list("recipient", flat=True))


@pytest.fixture
def _failed_push(api, user, clock):
    """A push message to TOKEN that failed once and is due for a retry."""
    register_token(api)
    notify_of_purchase(user)
    with patch.object(FakePushGateway, "send_message", side_effect=PartnerUnavailableError):
        deliver_overdue_messages()
    clock.shift(RETRY_DELAYS[0])


def test_notification_is_pushed_to_each_of_the_users_phones(api, user):
    register_token(api)
    register_token(create_api_client(user), OTHER_TOKEN)

    notify_of_purchase(user)

    assert deliver_pushes() == [TOKEN, OTHER_TOKEN]


def test_push_to_the_origin_login_is_an_own_change(api, user):
    register_token(api)
    notify_of_purchase(user, origin_login=api.device_login)

    with patch.object(FakePushGateway, "send_message") as send_message:
        deliver_overdue_messages()

    assert send_message.call_args.kwargs["message"].app_data["isOwnChange"]


@pytest.mark.parametrize(
    ("subject_type", "expected"),
    [(SubjectType.PAYMENT_APPROVAL, True), (SubjectType.SECURITY, False)],
)
def test_only_a_payment_approval_is_time_sensitive(api, user, subject_type, expected):
    register_token(api)
    notify_user(
        user_id=user.id,
        category=NotificationCategory.SECURITY,
        kind=NotificationKind.SECURITY,
        title="Title",
        body="Body",
        subject_type=subject_type,
    )

    with patch.object(FakePushGateway, "send_message") as send_message:
        deliver_overdue_messages()

    assert send_message.call_args.kwargs["message"].is_time_sensitive is expected


def test_muted_category_is_not_pushed(api, user):
    register_token(api)
    update_preference(api, "purchases", is_muted=True)

    notify_of_purchase(user)

    assert deliver_pushes() == []


def test_new_token_replaces_the_logins_old_token(api, user):
    register_token(api)
    register_token(api, OTHER_TOKEN)

    notify_of_purchase(user)

    assert deliver_pushes() == [OTHER_TOKEN]


def test_sign_out_deletes_the_token(api):
    register_token(api)

    api.post("/api/v1/auth/signout")

    assert not PushToken.objects.exists()


def test_token_that_the_gateway_reports_invalid_is_deleted(api, user):
    register_token(api, INVALID_PUSH_TOKEN)
    notify_of_purchase(user)

    deliver_pushes()

    assert not PushToken.objects.exists()


@pytest.fixture
def _misconfigured_push(api, user):
    register_token(api)
    notify_of_purchase(user)
    with patch.object(FakePushGateway, "send_message", side_effect=PushConfigurationError):
        deliver_overdue_messages()


@pytest.mark.usefixtures("_misconfigured_push")
def test_push_is_delivered_once_the_configuration_is_corrected(clock):
    clock.shift(RETRY_DELAYS[0])

    assert deliver_pushes() == [TOKEN]


@pytest.mark.usefixtures("_misconfigured_push")
def test_configuration_error_is_shown_to_operators(operator_client):
    assert "PushConfigurationError" in operator_client.get("/admin/outbox/outboxmessage/").text


def test_token_must_be_hexadecimal(api):
    assert register_token(api, "../" * 20).status_code == 400


@pytest.mark.usefixtures("_failed_push")
def test_failed_push_is_retried():
    assert deliver_pushes() == [TOKEN]


@pytest.mark.usefixtures("_failed_push")
def test_retry_does_not_reach_the_phones_next_user(other_api):
    register_token(other_api)

    assert deliver_pushes() == []


@pytest.mark.usefixtures("_failed_push")
def test_expired_push_is_not_retried(clock):
    clock.shift(PUSH_LIFETIME)

    assert deliver_pushes() == []


@pytest.mark.usefixtures("_failed_push")
def test_push_is_not_retried_after_the_users_deadline_to_act(user):
    user.notifications.update(expires_at=timezone.now())

    assert deliver_pushes() == []


@pytest.mark.django_db(transaction=True)
def test_concurrent_registrations_leave_one_token(api):
    run_concurrently([partial(register_token, api, token) for token in [TOKEN, OTHER_TOKEN] * 3])

    assert PushToken.objects.count() == 1
