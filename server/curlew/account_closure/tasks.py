from celery import shared_task

from curlew.account_closure.bank_details_requests import (
    list_closures_due_for_request,
    request_bank_details,
)
from curlew.core.batches import isolate_failure


@shared_task
def request_missing_bank_details() -> None:
    """Selects by balance, so that it covers every way in which money can arrive."""
    for closure in list_closures_due_for_request():
        with isolate_failure(closure.id):
            request_bank_details(closure=closure)
