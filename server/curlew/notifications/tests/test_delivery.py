import pytest

from curlew.notifications.delivery import BATCH_SIZE
from curlew.notifications.models import PushToken
from curlew.notifications.services import delivery_publisher
from curlew.notifications.tasks import deliver_pending_notifications
from curlew.notifications.tests.helpers import notify_of_purchase
from curlew.outbox.models import OutboxMessage
from curlew.outbox.tasks import deliver_overdue_messages
from dev.models import SentMessage
from dev.testing.concurrency import run_concurrently


@pytest.fixture(autouse=True)
def _register_phone(api):
    PushToken.objects.create(login=api.device_login, token="a1" * 32)


def count_enqueued_pushes():
    return OutboxMessage.objects.filter(task_name="deliver_push").count()


def deliver_with_redis_down(monkeypatch):
    def raise_connection_error(*args):
        raise ConnectionError

    with monkeypatch.context() as patch:
        patch.setattr("curlew.notifications.delivery.send_to_group", raise_connection_error)
        deliver_pending_notifications()


def test_delivery_is_requested_after_commit(user, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks() as callbacks:
        notify_of_purchase(user)

    assert callbacks == [delivery_publisher.request_run]


def test_backlog_larger_than_a_batch_is_delivered_in_one_run(user):
    for _ in range(BATCH_SIZE + 1):
        notify_of_purchase(user)

    deliver_pending_notifications()

    assert count_enqueued_pushes() == BATCH_SIZE + 1


def test_failed_delivery_is_retried_by_the_outbox(user, monkeypatch):
    notify_of_purchase(user)
    deliver_with_redis_down(monkeypatch)

    deliver_overdue_messages()

    assert SentMessage.objects.filter(channel="push").count() == 1


def test_failed_delivery_leaves_only_the_rest_of_its_batch_pending(user, monkeypatch):
    notify_of_purchase(user)
    notify_of_purchase(user, title="Second")

    deliver_with_redis_down(monkeypatch)

    assert user.notifications.get(is_delivery_pending=True).title == "Second"


@pytest.mark.django_db(transaction=True)
def test_concurrent_workers_deliver_a_notification_once(user):
    notify_of_purchase(user)

    run_concurrently([deliver_pending_notifications] * 6)

    assert count_enqueued_pushes() == 1
