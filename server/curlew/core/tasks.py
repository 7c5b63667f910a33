from celery import shared_task
from django.utils import timezone

from curlew.core.models import RateLimitCounter


@shared_task
def delete_expired_rate_limit_counters() -> None:
    RateLimitCounter.objects.filter(expires_at__lte=timezone.now()).delete()
