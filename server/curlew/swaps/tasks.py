from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from curlew.swaps.models import Quote

# Until then, a late retry gets `quote_expired` instead of `not_found`.
EXPIRED_QUOTE_RETENTION = timedelta(days=7)


@shared_task
def delete_expired_quotes() -> None:
    Quote.objects.filter(expires_at__lt=timezone.now() - EXPIRED_QUOTE_RETENTION).delete()
