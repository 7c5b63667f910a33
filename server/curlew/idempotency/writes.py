"""Runs a write that moves no money at most once per Idempotency-Key.

The key commits before the view runs, not with its changes: a view counts failed attempts and calls
partners outside its transaction, so no transaction can enclose it.
"""

import json
from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import IntegrityError
from django.db.transaction import atomic
from django.http import HttpResponse
from django.utils import timezone
from rest_framework.renderers import JSONRenderer
from rest_framework.response import Response
from rest_framework.status import is_success

from curlew.core.rate_limits import RateLimit
from curlew.idempotency.errors import ActionInProgressError, OutcomeUnknownError
from curlew.idempotency.fingerprints import compute_fingerprint
from curlew.idempotency.models import IdempotencyRecord
from curlew.idempotency.responses import (
    WRITE_RETENTION,
    build_stored_response,
    require_same_request,
    store_response,
)
from curlew.users.tokens import is_current_refresh_token

# Above gunicorn's timeout, so an older request with no response has lost its process.
MAX_REQUEST_DURATION = timedelta(seconds=45)
# A replay confirms the request's password or code, so guesses are limited here as in the view.
MISMATCH_LIMIT = RateLimit("idempotency_mismatch", 5, WRITE_RETENTION)


@dataclass(frozen=True)
class Write:
    user_id: UUID | None
    key: str
    # The login, method and URL. No other login gets the response.
    target: str
    body: Any = field(repr=False)


def _is_obsolete(record: IdempotencyRecord) -> bool:
    """Return whether `record` has expired, or has tokens that were since revoked or rotated."""
    if record.is_money_action:
        return False
    if record.expires_at is not None and record.expires_at <= timezone.now():
        return True
    has_tokens = isinstance(record.body, dict) and "refreshToken" in record.body
    return has_tokens and not is_current_refresh_token(record.body["refreshToken"])


def _find_record(write: Write) -> IdempotencyRecord | None:
    record = IdempotencyRecord.objects.filter(user=write.user_id, key=write.key).first()
    if record is not None and _is_obsolete(record):
        record.delete()
        return None
    return record


def _replay_response(record: IdempotencyRecord, write: Write) -> HttpResponse:
    if record.status_code is None:
        is_running = timezone.now() < record.created_at + MAX_REQUEST_DURATION
        raise ActionInProgressError if is_running else OutcomeUnknownError
    MISMATCH_LIMIT.record_attempt(record.id)
    require_same_request(record, write.target, write.body)
    MISMATCH_LIMIT.reset_attempts(record.id)
    content = JSONRenderer().render(build_stored_response(record).data)
    return HttpResponse(content, status=record.status_code, content_type=JSONRenderer.media_type)


@atomic
def _claim_key(write: Write) -> IdempotencyRecord:
    try:
        return IdempotencyRecord.objects.create(
            user_id=write.user_id,
            key=write.key,
            is_money_action=False,
            request_fingerprint=compute_fingerprint(write.target, write.body),
            expires_at=timezone.now() + WRITE_RETENTION,
        )
    except IntegrityError as error:
        # A concurrent request claimed the key first.
        raise ActionInProgressError from error


def run_write_once(write: Write, call_view: Callable[[], HttpResponse]) -> HttpResponse:
    """Return the stored response of `write`, or call its view. A failure leaves the key unused."""
    if record := _find_record(write):
        return _replay_response(record, write)

    record = _claim_key(write)
    response = call_view()
    if isinstance(response, Response) and is_success(response.status_code):
        body = json.loads(response.content) if response.content else None
        store_response(record=record, status_code=response.status_code, body=body)
    else:
        record.delete()
    return response
