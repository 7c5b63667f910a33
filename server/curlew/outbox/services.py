import json
from collections.abc import Callable
from typing import ParamSpec
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from curlew.outbox.models import OutboxMessage
from curlew.outbox.tasks import deliver_message

Parameters = ParamSpec("Parameters")


def _publish_after_commit(message_id: UUID) -> None:
    # robust=True logs a broker failure; `deliver_overdue_messages` then finds the message.
    transaction.on_commit(lambda: deliver_message.delay(str(message_id)), robust=True)


def enqueue_call(
    function: Callable[Parameters, object], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> None:
    """Call `function` in a worker after the current transaction commits, until it succeeds.

    `function` is a module-level function that is safe to run twice, and its arguments are
    JSON values.
    """
    message = OutboxMessage.objects.create(
        function_path=f"{function.__module__}.{function.__name__}",
        arguments_json=json.dumps({"args": args, "kwargs": kwargs}),
    )
    _publish_after_commit(message.id)


def retry_message(*, message_id: UUID) -> None:
    """Deliver a failed message now, ahead of its scheduled retry."""
    OutboxMessage.objects.filter(id=message_id).update(next_attempt_at=timezone.now())
    _publish_after_commit(message_id)
