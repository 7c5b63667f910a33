import logging

from celery import shared_task

from curlew.rate_targets.selectors import list_reached_targets
from curlew.rate_targets.services import trigger_rate_target

logger = logging.getLogger(__name__)


@shared_task
def check_rate_targets() -> None:
    for target in list_reached_targets():
        try:
            trigger_rate_target(user_id=target.user_id, target_id=target.id)
        except Exception:
            # The target stays active for the next run, and must not block the targets after it.
            logger.exception("Failed to trigger rate target %s", target.id)
