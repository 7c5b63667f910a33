import logging
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from itertools import islice
from typing import TypeVar
from uuid import UUID

from celery.exceptions import SoftTimeLimitExceeded
from django.db.models import Model, QuerySet

BATCH_SIZE = 500

Item = TypeVar("Item")
Record = TypeVar("Record", bound=Model)

logger = logging.getLogger(__name__)


@contextmanager
def isolate_failure(record_id: UUID | str) -> Iterator[None]:
    """Log and suppress an exception, so that one record cannot block the rest of a periodic task.

    The task's next run selects the record `record_id` again.
    """
    try:
        yield
    except SoftTimeLimitExceeded:
        # Celery kills the process of a task that continues past its soft time limit.
        raise
    except Exception:
        logger.exception("Periodic task failed for record %s", record_id)


def split_into_batches(items: Iterable[Item], batch_size: int) -> Iterator[list[Item]]:
    """Yield `items` in lists of `batch_size`, with one list in memory at a time."""
    iterator = iter(items)
    while batch := list(islice(iterator, batch_size)):
        yield batch


def iterate_batches(records: QuerySet[Record]) -> Iterator[list[Record]]:
    """Yield `records` in lists of BATCH_SIZE, without filling the QuerySet's cache."""
    return split_into_batches(records.iterator(chunk_size=BATCH_SIZE), BATCH_SIZE)
