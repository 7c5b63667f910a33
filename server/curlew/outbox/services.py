import json
from collections.abc import Callable
from datetime import datetime, timedelta
from typing import ParamSpec
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from curlew.outbox.models import OutboxMessage
from curlew.outbox.tasks import deliver_message

Parameters = ParamSpec("Parameters")


def _publish_after_commit(message_id: UUID) -> None:
    # robust=True logs a broker failure; `deliver_overdue_messages` then finds the message.
    transaction.on_commit(lambda: deliver_message.delay(str(message_id)), robust=True)


def _get_task_name(function: Callable[..., object]) -> str:
    function_path = f"{function.__module__}.{function.__name__}"
    for task_name, task_path in settings.OUTBOX_TASKS.items():
        if task_path == function_path:
            return task_name
    raise LookupError(f"{function_path} is not in OUTBOX_TASKS")


def _create_message(
    function: Callable[..., object], arguments: dict[str, object], expires_at: datetime | None
) -> None:
    message = OutboxMessage.objects.create(
        task_name=_get_task_name(function),
        arguments_json=json.dumps(arguments),
        expires_at=expires_at,
    )
    _publish_after_commit(message.id)


def enqueue_call(
    function: Callable[Parameters, object], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> None:
    """Call `function` in a worker after the current transaction commits, until it succeeds.

    `function` is listed in OUTBOX_TASKS and is idempotent, and its arguments are JSON values.
    """
    _create_message(function, {"args": args, "kwargs": kwargs}, expires_at=None)


def enqueue_expiring_call(
    lifetime: timedelta,
    function: Callable[Parameters, object],
    *args: Parameters.args,
    **kwargs: Parameters.kwargs,
) -> None:
    """Like `enqueue_call`, but drop the call if it has not succeeded within `lifetime`."""
    _create_message(function, {"args": args, "kwargs": kwargs}, timezone.now() + lifetime)


def retry_message(*, message_id: UUID) -> None:
    """Deliver a failed message now, ahead of its scheduled retry."""
    OutboxMessage.objects.filter(id=message_id).update(next_attempt_at=timezone.now())
    _publish_after_commit(message_id)
