from config import celery_app
from config.settings.schedule import PERIODIC_TASKS


def test_every_scheduled_task_is_registered_in_a_worker():
    celery_app.autodiscover_tasks(force=True)

    assert set(PERIODIC_TASKS) - set(celery_app.tasks) == set()
