from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from curlew.gateways.http_client import TIMEOUT_SECONDS
from curlew.loads.models import RETRY_PERIOD, Load, LoadState
from curlew.loads.services import retry_load

# Until then, the load's first request can still be in flight.
FIRST_RETRY_DELAY = timedelta(seconds=TIMEOUT_SECONDS)


@shared_task
def resolve_pending_loads() -> None:
    now = timezone.now()
    pending_loads = Load.objects.filter(
        state=LoadState.PENDING, created_at__range=(now - RETRY_PERIOD, now - FIRST_RETRY_DELAY)
    )
    for load in pending_loads.select_related("funding_card", "idempotency_record"):
        # Checked again, because a run is slow while the processor times out.
        if timezone.now() < load.created_at + RETRY_PERIOD:
            retry_load(load=load)
