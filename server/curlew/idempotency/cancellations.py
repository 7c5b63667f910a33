from datetime import timedelta
from uuid import UUID

from django.db.transaction import atomic

from curlew.core.error_responses import serialize_error
from curlew.core.rate_limits import RateLimit
from curlew.idempotency.errors import IdempotencyKeyCancelledError
from curlew.idempotency.models import IdempotencyRecord

CANCELLATION_LIMIT = RateLimit("cancel_idempotency_key", 100, timedelta(days=1))


@atomic
def cancel_key(
    *, user_id: UUID, key: str, rate_limit: RateLimit = CANCELLATION_LIMIT
) -> IdempotencyRecord:
    """Store a rejection as the response to `key` unless it has a record, and return its record.

    A request claims its key with the same insert, so the unique constraint admits only one of the
    two. The other waits for that transaction and then reads its record.
    """
    error = IdempotencyKeyCancelledError()
    rejection = {"status_code": error.status_code, "body": serialize_error(error)}
    record, is_created = IdempotencyRecord.objects.get_or_create(
        user_id=user_id, key=key, defaults=rejection
    )
    if is_created:
        # Only inserts count, so polling is never throttled. ThrottledError rolls `record` back.
        rate_limit.record_attempt(user_id)
    return record
