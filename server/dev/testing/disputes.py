import uuid
from decimal import Decimal
from typing import Any

from rest_framework.response import Response

from curlew.disputes.chargebacks import file_dispute
from curlew.disputes.decisions import uphold_dispute
from curlew.disputes.models import Chargeback, Dispute
from curlew.disputes.services import open_dispute
from curlew.outbox.tasks import deliver_overdue_messages
from dev.card_events import DISPUTES_PATH, deliver_issuer_webhook
from dev.testing.purchases import PurchaseSimulator


def create_dispute(
    purchase: PurchaseSimulator,
    amount: str | None = None,
    reason: str = "wrong_amount",
    **fields: Any,
) -> Dispute:
    record = purchase.get_record()
    return open_dispute(
        user=record.user,
        transaction_id=record.transaction_id,
        amount=Decimal(amount) if amount else None,
        reason=reason,
        **fields,
    )


def uphold_amount(dispute: Dispute, amount: str | None = None) -> None:
    """Uphold `amount` of `dispute`, by default all of it."""
    uphold_dispute(
        dispute=dispute, amount=Decimal(amount) if amount else None, resolution_note="Checked."
    )


def create_chargeback(dispute: Dispute) -> Chargeback:
    """File the reported amount of `dispute`, which has one capture, with the fake issuer."""
    file_dispute(dispute=dispute, amount=dispute.amount, explanation="The bill was lower.")
    deliver_overdue_messages()
    return dispute.chargebacks.get()


def send_chargeback_event(chargeback: Chargeback, event_type: str, **fields: Any) -> Response:
    body = {
        "id": f"evt_{uuid.uuid4().hex}",
        "disputeRef": chargeback.issuer_ref,
        "type": event_type,
    }
    return deliver_issuer_webhook(DISPUTES_PATH, body | fields)
