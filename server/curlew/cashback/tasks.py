from celery import shared_task

from curlew.cashback.models import CashbackEntry
from curlew.cashback.services import pay_user_cashback
from curlew.core.batches import isolate_failure


@shared_task
def pay_due_cashback() -> None:
    for user_id in CashbackEntry.objects.filter_due().values_list("user_id", flat=True).distinct():
        with isolate_failure(user_id):
            pay_user_cashback(user_id=user_id)
