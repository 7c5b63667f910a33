import logging
from datetime import timedelta

from celery import shared_task
from django.db.models import F
from django.utils import timezone

from curlew.core.batches import isolate_failure
from curlew.sends.models import BankPayout, PayoutState
from curlew.sends.payouts import sync_returned_payouts, try_sync_payout

logger = logging.getLogger(__name__)

# Below the task's interval, so that runs do not accumulate while the partner times out.
MAX_RUN_DURATION = timedelta(seconds=20)


@shared_task
def resolve_pending_payouts() -> None:
    """Apply recent returns, then check pending payouts, least recently checked first."""
    deadline = timezone.now() + MAX_RUN_DURATION
    try:
        sync_returned_payouts()
    except Exception:
        logger.exception("Fetching the returned payouts failed")

    payout_ids = (
        BankPayout.objects.filter(state=PayoutState.PENDING)
        .order_by(F("last_checked_at").asc(nulls_first=True))
        .values_list("id", flat=True)
    )
    for payout_id in payout_ids:
        if timezone.now() >= deadline:
            break
        with isolate_failure(payout_id):
            try_sync_payout(payout_id=str(payout_id))
