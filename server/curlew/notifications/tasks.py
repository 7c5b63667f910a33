from celery import shared_task

from curlew.notifications.delivery import BATCH_SIZE, deliver_notification_batch


@shared_task
def deliver_pending_notifications() -> None:
    """Deliver batches until one is not full."""
    while deliver_notification_batch() == BATCH_SIZE:
        continue
