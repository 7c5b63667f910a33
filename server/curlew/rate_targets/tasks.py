from celery import shared_task

from curlew.core.batches import isolate_failure
from curlew.rate_targets.selectors import list_reached_targets
from curlew.rate_targets.services import trigger_rate_target


@shared_task
def check_rate_targets() -> None:
    for target in list_reached_targets():
        with isolate_failure(target.id):
            trigger_rate_target(user_id=target.user_id, target_id=target.id)
