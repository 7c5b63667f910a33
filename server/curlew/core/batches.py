import logging
from collections.abc import Iterator
from contextlib import contextmanager
from itertools import islice
from typing import TypeVar
from uuid import UUID

from django.db.models import Model, QuerySet

BATCH_SIZE = 500

Record = TypeVar("Record", bound=Model)

logger = logging.getLogger(__name__)


@contextmanager
def isolate_failure(record_id: UUID | str) -> Iterator[None]:
    """Log and suppress an exception, so that one record cannot block the rest of a periodic task.

    The task's next run selects the record `record_id` again.
    """
    try:
        yield
    except Exception:
        logger.exception("Periodic task failed for record %s", record_id)


def iterate_batches(records: QuerySet[Record]) -> Iterator[list[Record]]:
    """Yield `records` in lists of BATCH_SIZE, with one list in memory at a time."""
    iterator = records.iterator(chunk_size=BATCH_SIZE)
    while batch := list(islice(iterator, BATCH_SIZE)):
        yield batch
