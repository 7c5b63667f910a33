import logging

from celery import shared_task
from django.conf import settings

from curlew.back_office.ledger_verification import find_ledger_violations
from curlew.gateways.mail import send_email
from curlew.outbox.services import enqueue_call

logger = logging.getLogger(__name__)


@shared_task
def verify_ledger() -> None:
    violations = find_ledger_violations()
    for violation in violations:
        logger.critical("Ledger violation: %s", violation)
    if violations:
        enqueue_call(
            send_email,
            email=settings.SUPPORT_EMAIL,
            subject="Urgent: the ledger check failed",
            text=f"Violations found: {len(violations)}. `manage.py verify_ledger` lists them.",
        )
