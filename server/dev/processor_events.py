"""Builds and delivers the webhooks that the funding processor would send."""

import uuid
from decimal import Decimal
from typing import Any

from django.conf import settings
from django.utils import timezone
from rest_framework.response import Response

from dev.card_events import deliver_webhook

PROCESSOR_EVENTS_PATH = "/api/v1/webhooks/processor"


def build_processor_event(
    event_type: str, charge_ref: str, amount: Decimal | str
) -> dict[str, Any]:
    return {
        "id": f"evt_{uuid.uuid4().hex}",
        "type": event_type,
        "chargeRef": charge_ref,
        "amount": str(amount),
        "occurredAt": timezone.now().isoformat(),
    }


def deliver_processor_webhook(body: dict[str, Any]) -> Response:
    return deliver_webhook(PROCESSOR_EVENTS_PATH, body, settings.FUNDING_PROCESSOR_WEBHOOK_SECRET)
