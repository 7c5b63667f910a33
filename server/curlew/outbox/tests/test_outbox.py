from contextlib import suppress
from datetime import timedelta
from smtplib import SMTPException
from unittest.mock import ANY, Mock, patch

import pytest
from celery.exceptions import SoftTimeLimitExceeded
from cryptography.fernet import Fernet
from django.db import connection, transaction

from curlew.gateways.mail import send_email
from curlew.gateways.sms import send_sms
from curlew.outbox.models import OutboxMessage
from curlew.outbox.services import enqueue_call, enqueue_delayed_call, enqueue_expiring_call
from curlew.outbox.tasks import (
    MAX_SWEEP_DURATION,
    RETRY_DELAYS,
    deliver_message,
    deliver_overdue_messages,
)

pytestmark = pytest.mark.django_db


def enqueue_email():
    enqueue_call(send_email, email="mia@example.com", subject="Code", text="Your code is 123456")


def get_last_error_type():
    return OutboxMessage.objects.values_list("last_error_type", flat=True).get()


def test_message_is_delivered_once(mailoutbox):
    enqueue_email()

    deliver_overdue_messages()
    deliver_overdue_messages()

    assert len(mailoutbox) == 1


def test_rolled_back_message_is_not_delivered(mailoutbox):
    with suppress(RuntimeError), transaction.atomic():
        enqueue_email()
        raise RuntimeError

    deliver_overdue_messages()

    assert mailoutbox == []


def test_failed_message_is_retried_after_its_delay(mailoutbox, clock):
    enqueue_email()
    with patch("curlew.gateways.mail.send_mail", side_effect=SMTPException):
        deliver_overdue_messages()
    clock.shift(RETRY_DELAYS[0])

    deliver_overdue_messages()

    assert len(mailoutbox) == 1


def test_undecryptable_message_does_not_stop_the_sweep(mailoutbox, settings):
    enqueue_email()
    settings.FIELD_ENCRYPTION_KEYS = [Fernet.generate_key()]
    enqueue_email()

    deliver_overdue_messages()

    assert (len(mailoutbox), get_last_error_type()) == (1, "InvalidToken")


def test_unknown_task_name_does_not_stop_the_sweep(mailoutbox):
    OutboxMessage.objects.create(task_name="unknown_task")
    enqueue_email()

    deliver_overdue_messages()

    assert (len(mailoutbox), get_last_error_type()) == (1, "KeyError")


def test_message_is_kept_when_the_broker_is_down(monkeypatch, django_capture_on_commit_callbacks):
    monkeypatch.setattr(deliver_message, "apply_async", Mock(side_effect=ConnectionError))

    with django_capture_on_commit_callbacks(execute=True):
        enqueue_email()

    assert OutboxMessage.objects.count() == 1


def test_message_is_published_to_its_partners_queue_with_time_limits(
    django_capture_on_commit_callbacks,
):
    with (
        patch.object(deliver_message, "apply_async") as apply_async,
        django_capture_on_commit_callbacks(execute=True),
    ):
        enqueue_email()

    apply_async.assert_called_once_with(args=ANY, queue="mail", soft_time_limit=45, time_limit=55)


def test_sweep_of_one_queue_leaves_the_other_queues_messages():
    enqueue_email()
    enqueue_call(send_sms, mobile="+61491570006", text="Hi")

    deliver_overdue_messages(queue_name="sms")

    assert OutboxMessage.objects.values_list("task_name", "attempt_count").get() == (
        "send_email",
        0,
    )


def test_sweep_ends_at_its_deadline_while_a_partner_times_out(clock):
    def time_out_mail(**arguments):
        clock.shift(MAX_SWEEP_DURATION)
        raise TimeoutError

    enqueue_email()
    enqueue_email()

    with patch("curlew.gateways.mail.send_mail", side_effect=time_out_mail) as send_mail:
        deliver_overdue_messages()

    assert send_mail.call_count == 1


def test_message_that_exceeds_its_time_limit_is_kept_as_failing():
    enqueue_email()

    with patch("curlew.gateways.mail.send_mail", side_effect=SoftTimeLimitExceeded):
        deliver_overdue_messages()

    assert get_last_error_type() == "SoftTimeLimitExceeded"


def test_arguments_are_encrypted_at_rest():
    enqueue_email()

    with connection.cursor() as cursor:
        cursor.execute("SELECT arguments_json FROM outbox_outboxmessage")
        assert "123456" not in cursor.fetchone()[0]


def test_failing_message_is_deleted_after_its_lifetime(monkeypatch, clock):
    monkeypatch.setattr("curlew.gateways.mail.send_mail", Mock(side_effect=SMTPException))
    lifetime = timedelta(minutes=10)
    enqueue_expiring_call(lifetime, send_email, email="mia@example.com", subject="Hi", text="Hi")
    deliver_overdue_messages()

    clock.shift(lifetime)
    deliver_overdue_messages()

    assert not OutboxMessage.objects.exists()


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(0, 0), (60, 1)])
def test_delayed_call_waits_for_its_delay(mailoutbox, clock, elapsed_seconds, expected_count):
    delay = timedelta(seconds=60)
    enqueue_delayed_call(delay, send_email, email="mia@example.com", subject="Alert", text="Text")
    clock.shift(elapsed_seconds)

    deliver_overdue_messages()

    assert len(mailoutbox) == expected_count
