"""Stores the response to an Idempotency-Key, and replays it."""

import re
from datetime import timedelta
from typing import Any

from django.utils import timezone
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.status import is_success

from curlew.idempotency.errors import (
    ActionInProgressError,
    IdempotencyKeyReusedError,
    InvalidIdempotencyKeyError,
    ResponseExpiredError,
)
from curlew.idempotency.fingerprints import matches_fingerprint
from curlew.idempotency.models import IdempotencyRecord

KEY_HEADER = "Idempotency-Key"
KEY_PATTERN = r"^[A-Za-z0-9_.:-]{1,255}$"

MONEY_ACTION_RETENTION = timedelta(days=30)
# Short, because these responses can contain tokens or an emergency code.
WRITE_RETENTION = timedelta(hours=1)


def parse_key(request: Request) -> str:
    key = request.headers.get(KEY_HEADER, "")
    if not re.fullmatch(KEY_PATTERN, key):
        raise InvalidIdempotencyKeyError
    return key


def require_same_request(record: IdempotencyRecord, target: str, body: Any) -> None:
    # A cancelled key replays its stored rejection to every request.
    if not (record.is_cancelled or matches_fingerprint(record.request_fingerprint, target, body)):
        raise IdempotencyKeyReusedError


def store_response(*, record: IdempotencyRecord, status_code: int, body: Any) -> None:
    retention = MONEY_ACTION_RETENTION if record.is_money_action else WRITE_RETENTION
    record.status_code = status_code
    record.body = body
    # A rejection contains no personal data, so it is kept.
    record.expires_at = timezone.now() + retention if is_success(status_code) else None
    record.save(update_fields=["status_code", "body", "expires_at"])


def build_stored_response(record: IdempotencyRecord) -> Response:
    if record.status_code is None:
        raise ActionInProgressError
    if record.is_money_action and record.body is None:
        raise ResponseExpiredError
    return Response(record.body, status=record.status_code)
