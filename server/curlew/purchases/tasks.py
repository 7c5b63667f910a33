from celery import shared_task
from django.utils import timezone

from curlew.core.batches import isolate_failure
from curlew.purchases.models import Purchase
from curlew.purchases.services import release_expired_hold


@shared_task
def release_expired_holds() -> None:
    for purchase in Purchase.objects.filter(hold_release_at__lte=timezone.now()):
        with isolate_failure(purchase.id):
            release_expired_hold(purchase=purchase)
