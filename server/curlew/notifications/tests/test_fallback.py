from unittest.mock import patch

import pytest
from django.utils import timezone

from curlew.gateways.http_client import PartnerUnavailableError
from curlew.notifications.alerts import alert_user
from curlew.notifications.fallback import FALLBACK_DELAY, deliver_fallback
from curlew.notifications.models import PushToken
from curlew.notifications.tests.helpers import (
    list_sms_texts,
    notify_of_pin_change,
    notify_of_purchase,
    run_fallbacks,
)
from curlew.outbox.tasks import deliver_overdue_messages
from curlew.users.sms_limits import ALERTS_PER_MOBILE_LIMIT, SMS_PER_MOBILE_LIMIT
from dev.fakes.push import INVALID_PUSH_TOKEN, FakePushGateway
from dev.models import SentMessage
from dev.testing.records import update_record


@pytest.fixture
def push_token(api):
    return PushToken.objects.create(login=api.device_login, token="a1" * 32)


def test_alert_that_no_device_receives_is_sent_by_sms(user, clock, settings):
    notify_of_pin_change(user)

    run_fallbacks(clock)

    assert SentMessage.objects.values_list("recipient", "body").get() == (
        user.mobile,
        "Curlew: PIN changed. Open the app to check it. "
        f"Not expected? Call {settings.SUPPORT_PHONE}.",
    )


def test_alert_that_no_device_receives_is_mailed(user, clock, mailoutbox):
    notify_of_pin_change(user)

    run_fallbacks(clock)

    assert [(mail.to, mail.subject) for mail in mailoutbox] == [([user.email], "PIN changed")]


def test_alert_with_its_own_mail_gets_only_an_sms(user, clock, mailoutbox):
    alert_user(user, "New device signed in", "A device signed in.")

    run_fallbacks(clock)

    assert (len(list_sms_texts()), len(mailoutbox)) == (1, 1)


def test_purchase_has_no_fallback(user, clock, mailoutbox):
    notify_of_purchase(user)

    run_fallbacks(clock)

    assert (list_sms_texts(), mailoutbox) == ([], [])


def test_push_that_apns_accepts_cancels_the_fallback(user, push_token, clock, mailoutbox):
    notify_of_pin_change(user)

    run_fallbacks(clock)

    assert (list_sms_texts(), mailoutbox) == ([], [])


def test_rejected_push_token_gets_the_fallback(user, push_token, clock):
    update_record(push_token, token=INVALID_PUSH_TOKEN)
    notify_of_pin_change(user)

    run_fallbacks(clock)

    assert len(list_sms_texts()) == 1


def test_fallback_is_sent_while_apns_fails(user, push_token, clock):
    notify_of_pin_change(user)

    with patch.object(FakePushGateway, "send_message", side_effect=PartnerUnavailableError):
        run_fallbacks(clock)

    assert len(list_sms_texts()) == 1


def test_fallback_does_not_wait_for_a_hung_push_queue(user, push_token, clock):
    notify_of_pin_change(user)
    clock.shift(FALLBACK_DELAY)

    deliver_overdue_messages("live")
    deliver_overdue_messages("sms")

    assert len(list_sms_texts()) == 1


def test_fallback_is_sent_while_the_channel_layer_fails(api, user, clock):
    notify_of_pin_change(user)

    with patch("curlew.notifications.delivery.send_to_group", side_effect=ConnectionError):
        run_fallbacks(clock)

    assert len(list_sms_texts()) == 1


def test_repeated_task_sends_nothing_more(user, clock, mailoutbox):
    notify_of_pin_change(user)
    run_fallbacks(clock)

    deliver_fallback(notification_id=str(user.notifications.get().id), is_mailed=False)
    deliver_overdue_messages()

    assert (len(list_sms_texts()), len(mailoutbox)) == (1, 1)


def test_read_alert_has_no_fallback(api, user, clock):
    notify_of_pin_change(user)
    api.post("/api/v1/notifications/read")

    run_fallbacks(clock)

    assert list_sms_texts() == []


def test_closed_account_gets_no_fallback(user, clock, mailoutbox):
    notify_of_pin_change(user)
    update_record(user, closed_at=timezone.now())

    run_fallbacks(clock)

    assert (list_sms_texts(), mailoutbox) == ([], [])


def test_unconfirmed_mobile_gets_only_the_mail(user, clock, mailoutbox):
    update_record(user, mobile_confirmed_at=None)
    notify_of_pin_change(user)

    run_fallbacks(clock)

    assert (list_sms_texts(), len(mailoutbox)) == ([], 1)


def test_alert_past_the_sms_limit_is_only_mailed(user, clock, mailoutbox):
    for _ in range(ALERTS_PER_MOBILE_LIMIT.max_attempts):
        ALERTS_PER_MOBILE_LIMIT.record_attempt(user.mobile)
    notify_of_pin_change(user)

    run_fallbacks(clock)

    assert (list_sms_texts(), len(mailoutbox)) == ([], 1)


def test_codes_that_another_account_requests_do_not_suppress_an_alert(user, clock):
    for _ in range(SMS_PER_MOBILE_LIMIT.max_attempts):
        SMS_PER_MOBILE_LIMIT.record_attempt(user.mobile)
    notify_of_pin_change(user)

    run_fallbacks(clock)

    assert len(list_sms_texts()) == 1
