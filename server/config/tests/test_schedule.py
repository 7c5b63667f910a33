from django.conf import settings

from config import celery_app
from config.settings.schedule import PERIODIC_TASK_QUEUES, PERIODIC_TASKS
from config.settings.task_queues import TaskQueue
from curlew.outbox.tasks import deliver_overdue_messages


def test_every_scheduled_task_is_registered_in_a_worker():
    celery_app.autodiscover_tasks(force=True)

    task_names = {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()}

    assert task_names - set(celery_app.tasks) == set()


def test_every_task_with_a_queue_is_scheduled():
    assert PERIODIC_TASK_QUEUES.keys() <= PERIODIC_TASKS.keys()


def test_every_outbox_queue_is_swept_by_its_own_worker():
    swept_queues_by_queue = {
        entry["options"]["queue"]: entry["kwargs"]["queue_name"]
        for entry in settings.CELERY_BEAT_SCHEDULE.values()
        if entry["task"] == deliver_overdue_messages.name
    }

    assert swept_queues_by_queue == {
        options["queue"]: options["queue"] for options in settings.OUTBOX_TASK_OPTIONS.values()
    }


def test_worker_with_no_queue_option_reads_every_queue():
    assert set(celery_app.amqp.queues.consume_from) == set(TaskQueue)
