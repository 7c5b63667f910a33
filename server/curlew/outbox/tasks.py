import json
import logging
from datetime import timedelta

from celery import shared_task
from django.conf import settings
from django.db.transaction import atomic
from django.utils import timezone
from django.utils.module_loading import import_string

from curlew.outbox.models import OutboxMessage

logger = logging.getLogger(__name__)

# The delay before each retry; the last one repeats. The first exceeds every partner timeout.
RETRY_DELAYS = [timedelta(seconds=seconds) for seconds in (30, 60, 120, 300, 900, 3600)]
BATCH_SIZE = 1000


@atomic
def _claim_message(message_id: str) -> OutboxMessage | None:
    """If the message is due, advance its `next_attempt_at` so that other workers skip it."""
    now = timezone.now()
    message = (
        OutboxMessage.objects.select_for_update(skip_locked=True)
        .filter(id=message_id, next_attempt_at__lte=now)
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


@shared_task
def deliver_message(message_id: str) -> None:
    message = _claim_message(message_id)
    if message is None:
        return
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
def deliver_overdue_messages() -> None:
    """Deliver every due message, oldest first, including those that a delivery enqueues."""
    while message_ids := list(
        OutboxMessage.objects.filter(next_attempt_at__lte=timezone.now())
        .order_by("next_attempt_at")
        .values_list("id", flat=True)[:BATCH_SIZE]
    ):
        for message_id in message_ids:
            deliver_message(str(message_id))
