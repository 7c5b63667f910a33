import json
from collections.abc import Callable
from typing import ParamSpec

from django.db import transaction

from curlew.outbox.models import OutboxMessage
from curlew.outbox.tasks import deliver_message

Parameters = ParamSpec("Parameters")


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
    # robust=True logs a broker failure; `deliver_overdue_messages` then finds the message.
    transaction.on_commit(lambda: deliver_message.delay(str(message.id)), robust=True)
