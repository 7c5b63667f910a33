import json
import logging
from datetime import timedelta

from celery import shared_task
from django.conf import settings
from django.db.models import QuerySet
from django.db.transaction import atomic
from django.utils import timezone
from django.utils.module_loading import import_string

from curlew.outbox.models import OutboxMessage

logger = logging.getLogger(__name__)

# The delay before each retry; the last one repeats. The first exceeds every partner timeout.
RETRY_DELAYS = [timedelta(seconds=seconds) for seconds in (30, 60, 120, 300, 900, 3600)]
# Below OUTBOX_SWEEP_INTERVAL, so that sweeps do not accumulate while a partner times out.
MAX_SWEEP_DURATION = timedelta(seconds=10)


@atomic
def _claim_message(messages: QuerySet[OutboxMessage]) -> OutboxMessage | None:
    """Advance `next_attempt_at` of the oldest due message, so that other workers skip it."""
    now = timezone.now()
    message = (
        messages.select_for_update(skip_locked=True)
        .filter(next_attempt_at__lte=now)
        .order_by("next_attempt_at")
        # Loading `arguments_json` decrypts it, and an error here would roll back the claim.
        .defer("arguments_json")
        .first()
    )
    if message is not None:
        delay_index = min(message.attempt_count, len(RETRY_DELAYS) - 1)
        message.next_attempt_at = now + RETRY_DELAYS[delay_index]
        message.attempt_count += 1
        message.save(update_fields=["attempt_count", "next_attempt_at"])
    return message


def _call_function(message: OutboxMessage) -> None:
    if message.expires_at is not None and message.expires_at <= timezone.now():
        logger.warning("Outbox message %s expired in %s", message.id, message.task_name)
        message.delete()
        return
    try:
        function = import_string(settings.OUTBOX_TASKS[message.task_name])
        arguments = json.loads(message.arguments_json)
        function(*arguments["args"], **arguments["kwargs"])
    except Exception as error:
        logger.exception("Outbox message %s failed in %s", message.id, message.task_name)
        OutboxMessage.objects.filter(id=message.id).update(last_error_type=type(error).__name__)
    else:
        message.delete()


@shared_task
def deliver_message(message_id: str) -> None:
    if message := _claim_message(OutboxMessage.objects.filter(id=message_id)):
        _call_function(message)


@shared_task
def deliver_overdue_messages(queue_name: str | None = None) -> None:
    """Deliver the due messages of `queue_name`, or of every queue, oldest first."""
    # By exclusion, so that a message with an unknown task name is claimed and fails visibly.
    messages = OutboxMessage.objects.exclude(
        task_name__in=[
            task_name
            for task_name, options in settings.OUTBOX_TASK_OPTIONS.items()
            if queue_name not in (None, options["queue"])
        ]
    )
    deadline = timezone.now() + MAX_SWEEP_DURATION
    while timezone.now() < deadline and (message := _claim_message(messages)):
        _call_function(message)
