from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from curlew.core.batches import isolate_failure
from curlew.reconciliation.models import Partner
from curlew.reconciliation.services import reconcile_partner


@shared_task
def reconcile_settlements() -> None:
    yesterday = timezone.localdate() - timedelta(days=1)
    for partner in Partner.values:
        with isolate_failure(partner):
            reconcile_partner(partner, first_date=yesterday, last_date=yesterday)
