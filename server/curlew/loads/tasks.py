from datetime import timedelta

from celery import shared_task
from django.db.models import Q
from django.utils import timezone

from curlew.core.batches import isolate_failure
from curlew.core.concurrency_limits import MAX_WAIT_SECONDS
from curlew.gateways.http_client import TIMEOUT_SECONDS
from curlew.loads.low_balance.processing import process_due_rule
from curlew.loads.models import RETRY_PERIOD, Load, LoadState, LowBalanceRule
from curlew.loads.services import poll_load

# The first charge request of a load can wait for a slot and then time out.
FIRST_RETRY_DELAY = timedelta(seconds=MAX_WAIT_SECONDS + TIMEOUT_SECONDS)
# Shorter than the task's interval, so that runs do not overlap while the processor times out.
MAX_RUN_DURATION = timedelta(seconds=20)


@shared_task
def resolve_pending_loads() -> None:
    """Repeat the charge requests that got no response, and poll the challenged charges."""
    now = timezone.now()
    lacks_response = Q(
        state=LoadState.PENDING,
        charge_ref="",
        created_at__range=(now - RETRY_PERIOD, now - FIRST_RETRY_DELAY),
    )
    loads = Load.objects.filter(lacks_response | Q(next_poll_at__lte=now))
    # Pending loads precede declined ones. The rest of the order is random, so that loads that
    # always time out cannot starve the others.
    for load in loads.select_related("funding_card", "idempotency_record").order_by("-state", "?"):
        if timezone.now() >= now + MAX_RUN_DURATION:
            break
        with isolate_failure(load.id):
            poll_load(load=load)


@shared_task
def process_low_balances() -> None:
    """Start the top-ups and send the alerts that are due. This calls no partner."""
    now = timezone.now()
    due_rules = LowBalanceRule.objects.filter(due_at__lte=now).order_by("due_at")
    for user_id in due_rules.values_list("user_id", flat=True):
        if timezone.now() >= now + MAX_RUN_DURATION:
            break
        with isolate_failure(user_id):
            process_due_rule(user_id=user_id)
