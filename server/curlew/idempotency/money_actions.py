"""Runs a money action at most once per Idempotency-Key, and replays its response."""

from collections.abc import Callable
from dataclasses import dataclass
from http import HTTPStatus
from typing import Any

from django.db import transaction
from drf_spectacular.utils import OpenApiParameter
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.idempotency.fingerprints import compute_fingerprint
from curlew.idempotency.models import IdempotencyRecord
from curlew.idempotency.responses import (
    KEY_HEADER,
    KEY_PATTERN,
    build_stored_response,
    parse_key,
    require_same_request,
    store_response,
)
from curlew.users.authentication import AuthenticatedRequest
from curlew.users.step_up import require_step_up

IDEMPOTENCY_KEY_PARAMETER = OpenApiParameter(
    KEY_HEADER, str, OpenApiParameter.HEADER, required=True, pattern=KEY_PATTERN
)


@dataclass(frozen=True)
class MoneyAction:
    record: IdempotencyRecord
    # Whether the request carried valid step-up proof.
    is_stepped_up: bool


class MoneyActionView(APIView):
    # A money action records its key itself, in the transaction of its postings.
    skips_replay_middleware = True


def find_stored_response(request: AuthenticatedRequest, body: dict[str, Any]) -> Response | None:
    """Return the response to replay, or None if the request's key is new.

    A view calls this before any work outside the action's transaction, so that a replay skips it.
    """
    record = IdempotencyRecord.objects.filter(user=request.user, key=parse_key(request)).first()
    if record is None:
        return None
    require_same_request(record, request.path, body)
    return build_stored_response(record)


def run_idempotent_action(
    request: AuthenticatedRequest, body: dict[str, Any], perform: Callable[[MoneyAction], object]
) -> tuple[IdempotencyRecord, bool]:
    """Call `perform` in the transaction that records the request's key, unless the key is known.

    `body` is the validated request. If `perform` raises, the key rolls back with it. Returns the
    key's record and whether this call created it.
    """
    key = parse_key(request)
    fingerprint = compute_fingerprint(request.path, body)

    # A replay does not verify `proof`, whose challenge can have expired since the first request.
    proof = body.get("step_up_proof")
    is_stepped_up = False
    if proof and not IdempotencyRecord.objects.filter(user=request.user, key=key).exists():
        require_step_up(login=request.auth, proof=proof, action_id=f"{key}:{fingerprint}")
        is_stepped_up = True

    with transaction.atomic():
        # The unique constraint makes a concurrent request with this key wait here.
        record, is_created = IdempotencyRecord.objects.get_or_create(
            user=request.user, key=key, defaults={"request_fingerprint": fingerprint}
        )
        if is_created:
            perform(MoneyAction(record=record, is_stepped_up=is_stepped_up))

    require_same_request(record, request.path, body)
    return record, is_created


def respond_idempotently(
    request: AuthenticatedRequest,
    body: dict[str, Any],
    perform: Callable[[MoneyAction], dict[str, Any]],
) -> Response:
    """Run a money action that finishes in one transaction. `perform` returns its 201 body."""

    def perform_and_store(action: MoneyAction) -> None:
        store_response(record=action.record, status_code=HTTPStatus.CREATED, body=perform(action))

    record, _ = run_idempotent_action(request, body, perform_and_store)
    return build_stored_response(record)
