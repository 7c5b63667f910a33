"""Publishes a Celery task from a background thread, so that the caller does not wait for it."""

import logging
import time
from concurrent.futures import ThreadPoolExecutor

from celery import Task

logger = logging.getLogger(__name__)

MIN_INTERVAL_SECONDS = 0.1


class CoalescingPublisher:
    """Publishes `task`, which takes no arguments and processes everything that is pending.

    A broker failure is only logged, so `task` must also run periodically.
    """

    def __init__(self, task: Task) -> None:
        self._task = task
        # Its thread starts on first use, and so after a server has forked its workers.
        self._executor = ThreadPoolExecutor(max_workers=1)
        self._is_queued = False

    def request_run(self) -> None:
        """Publish the task after this call. Calls within MIN_INTERVAL_SECONDS share a message."""
        if not self._is_queued:
            self._is_queued = True
            self._executor.submit(self._publish_task)

    def _publish_task(self) -> None:
        # Cleared first, so that a request during the publish queues another one.
        self._is_queued = False
        try:
            self._task.delay()
        except Exception:
            logger.exception("Publishing task %s failed", self._task.name)
        time.sleep(MIN_INTERVAL_SECONDS)
