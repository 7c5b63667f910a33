import json
import logging
from collections.abc import Callable
from contextvars import ContextVar
from datetime import datetime, timedelta
from typing import ParamSpec

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from curlew.core.request_ids import get_request_id
from curlew.outbox.models import OutboxMessage
from curlew.outbox.tasks import deliver_message

logger = logging.getLogger(__name__)

Parameters = ParamSpec("Parameters")

# The id of the last request or task in which publishing failed.
_failed_request_id: ContextVar[str | None] = ContextVar("failed_request_id", default=None)


def _publish_message(message: OutboxMessage) -> None:
    """Publish a delivery task. If that fails, `deliver_overdue_messages` finds the message.

    A request stops publishing after one failure, so it waits for at most one broker timeout.
    """
    request_id = get_request_id()
    if request_id is not None and request_id == _failed_request_id.get():
        return
    try:
        options = settings.OUTBOX_TASK_OPTIONS[message.task_name]
        deliver_message.apply_async(args=(str(message.id),), **options)
    except Exception:
        logger.exception("Publishing outbox message %s failed", message.id)
        _failed_request_id.set(request_id)


def _get_task_name(function: Callable[..., object]) -> str:
    function_path = f"{function.__module__}.{function.__name__}"
    for task_name, task_path in settings.OUTBOX_TASKS.items():
        if task_path == function_path:
            return task_name
    raise LookupError(f"{function_path} is not in OUTBOX_TASKS")


def _create_message(
    function: Callable[..., object], arguments: dict[str, object], **time_fields: datetime
) -> OutboxMessage:
    return OutboxMessage.objects.create(
        task_name=_get_task_name(function), arguments_json=json.dumps(arguments), **time_fields
    )


def _publish_on_commit(message: OutboxMessage) -> None:
    transaction.on_commit(lambda: _publish_message(message))


def enqueue_call(
    function: Callable[Parameters, object], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> None:
    """Call `function` in a worker after the current transaction commits, until it succeeds.

    `function` is listed in OUTBOX_TASKS and is idempotent, and its arguments are JSON values.
    """
    _publish_on_commit(_create_message(function, {"args": args, "kwargs": kwargs}))


def enqueue_expiring_call(
    lifetime: timedelta,
    function: Callable[Parameters, object],
    *args: Parameters.args,
    **kwargs: Parameters.kwargs,
) -> None:
    """Like `enqueue_call`, but drop the call if it has not succeeded within `lifetime`."""
    arguments: dict[str, object] = {"args": args, "kwargs": kwargs}
    _publish_on_commit(_create_message(function, arguments, expires_at=timezone.now() + lifetime))


def enqueue_delayed_call(
    delay: timedelta,
    function: Callable[Parameters, object],
    *args: Parameters.args,
    **kwargs: Parameters.kwargs,
) -> None:
    """Like `enqueue_call`, but leave the call to the first sweep after `delay`."""
    arguments: dict[str, object] = {"args": args, "kwargs": kwargs}
    _create_message(function, arguments, next_attempt_at=timezone.now() + delay)


def retry_message(*, message: OutboxMessage) -> None:
    """Deliver a failed message now, ahead of its scheduled retry."""
    OutboxMessage.objects.filter(id=message.id).update(next_attempt_at=timezone.now())
    _publish_on_commit(message)
