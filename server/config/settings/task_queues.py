"""Celery's queues. Each partner has its own, so that one that hangs delays only its own calls."""

from enum import StrEnum
from typing import Any

# Enough for a polling task whose last partner call starts at its deadline and times out.
TIME_LIMIT_SECONDS = 45
BATCH_TIME_LIMIT_SECONDS = 60 * 60
# The time between SoftTimeLimitExceeded and the kill of a process that is still running.
KILL_DELAY_SECONDS = 10


class TaskQueue(StrEnum):
    # Celery's default queue, for imports and maintenance.
    BATCH = "celery"
    LIVE = "live"
    BANK = "bank"
    IDENTITY = "identity"
    ISSUER = "issuer"
    MAIL = "mail"
    PROCESSOR = "processor"
    PUSH = "push"
    RATES = "rates"
    SMS = "sms"


def build_task_options(queue: TaskQueue) -> dict[str, Any]:
    """Return the `apply_async` options of a task in `queue`."""
    seconds = BATCH_TIME_LIMIT_SECONDS if queue == TaskQueue.BATCH else TIME_LIMIT_SECONDS
    return {
        "queue": queue.value,
        "soft_time_limit": seconds,
        "time_limit": seconds + KILL_DELAY_SECONDS,
    }
