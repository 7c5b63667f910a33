from unittest.mock import patch

import pytest

from curlew.notifications.models import PushToken
from curlew.notifications.tests.helpers import notify_of_purchase
from curlew.outbox.tasks import RETRY_DELAYS, deliver_overdue_messages
from dev.models import SentMessage
from dev.testing.concurrency import run_concurrently
from dev.testing.migrations import migrate_from


@pytest.fixture(autouse=True)
def _register_phone(api):
    PushToken.objects.create(login=api.device_login, token="a1" * 32)


def count_sent_pushes():
    return SentMessage.objects.filter(channel="push").count()


def test_failed_delivery_is_retried(user, clock):
    notify_of_purchase(user)
    with patch("curlew.notifications.delivery.send_to_group", side_effect=ConnectionError):
        deliver_overdue_messages()
    clock.shift(RETRY_DELAYS[0])

    deliver_overdue_messages()

    assert count_sent_pushes() == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_workers_deliver_a_notification_once(user):
    notify_of_purchase(user)

    run_concurrently([deliver_overdue_messages] * 6)

    assert count_sent_pushes() == 1


@pytest.mark.django_db(transaction=True)
def test_migration_enqueues_only_pending_notifications(user):
    with migrate_from("notifications", "0004_pending_delivery") as apps:
        for is_pending in [True, True, False]:
            apps.get_model("notifications", "Notification").objects.create(
                user_id=user.id, subject_type="card", is_delivery_pending=is_pending
            )

    deliver_overdue_messages()

    assert count_sent_pushes() == 2
