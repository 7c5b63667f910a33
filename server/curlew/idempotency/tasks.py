from celery import shared_task
from django.utils import timezone

from curlew.idempotency.models import IdempotencyRecord


@shared_task
def delete_expired_responses() -> None:
    expired_records = IdempotencyRecord.objects.filter(expires_at__lte=timezone.now())
    # A money action keeps its key and status code, so that it never runs again.
    expired_records.filter(is_money_action=True).update(body=None, expires_at=None)
    # Loading `body` would decrypt it, and one undecryptable row would keep all the others.
    expired_records.filter(is_money_action=False).defer("body").delete()
