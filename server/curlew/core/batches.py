import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

logger = logging.getLogger(__name__)


@contextmanager
def isolate_failure(record_id: UUID) -> Iterator[None]:
    """Log and suppress an exception, so that one record cannot block the rest of a periodic task.

    The task's next run selects the record `record_id` again.
    """
    try:
        yield
    except Exception:
        logger.exception("Periodic task failed for record %s", record_id)
