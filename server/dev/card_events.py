"""Builds and delivers the webhooks that the card issuer would send."""

import json
import uuid
from datetime import datetime
from typing import Any

from django.conf import settings
from django.test import RequestFactory
from django.urls import resolve
from django.utils import timezone
from rest_framework.response import Response
from standardwebhooks.webhooks import Webhook

CARD_EVENTS_PATH = "/api/v1/webhooks/issuer"
DELIVERIES_PATH = "/api/v1/webhooks/issuer/deliveries"
CHALLENGES_PATH = "/api/v1/webhooks/issuer/challenges"
DISPUTES_PATH = "/api/v1/webhooks/issuer/disputes"
TOKENS_PATH = "/api/v1/webhooks/issuer/tokens"
TOKEN_REQUESTS_PATH = "/api/v1/webhooks/issuer/token-requests"
TOKEN_CODES_PATH = "/api/v1/webhooks/issuer/token-codes"
DEFAULT_MERCHANT = {"name": "Brunswick Books", "city": "Melbourne", "country": "AU", "mcc": "5942"}


def build_card_event(
    *,
    card_ref: str,
    local_amount: str,
    event_id: str | None = None,
    event_type: str = "authorization",
    local_currency: str = "AUD",
    billing_amount: str | None = None,
    authorization_ref: str | None = None,
    payment_channel: str = "in_store",
    is_final: bool = True,
    merchant: dict[str, str] | None = None,
    occurred_at: datetime | None = None,
    operator_fee: str | None = None,
    allows_partial_approval: bool | None = None,
    decline_reason: str | None = None,
    request_id: str | None = None,
    token_ref: str | None = None,
) -> dict[str, Any]:
    """Return a body for CARD_EVENTS_PATH. `billing_amount` defaults to `local_amount`."""
    if authorization_ref is None:
        authorization_ref = f"auth_{uuid.uuid4().hex}"
    event: dict[str, Any] = {
        "id": event_id or f"evt_{uuid.uuid4().hex}",
        "type": event_type,
        "cardRef": card_ref,
        "authorizationRef": authorization_ref,
        "localAmount": local_amount,
        "localCurrency": local_currency,
        "billingAmount": billing_amount or local_amount,
        "paymentChannel": payment_channel,
        "merchant": merchant or DEFAULT_MERCHANT,
        "isFinal": is_final if event_type == "capture" else None,
        "occurredAt": occurred_at.isoformat() if occurred_at else None,
        "operatorFee": operator_fee,
        "allowsPartialApproval": allows_partial_approval,
        "declineReason": decline_reason,
        "requestId": request_id,
        "tokenRef": token_ref,
    }
    return {name: value for name, value in event.items() if value is not None}


def build_signature_headers(payload: str | bytes, secret: str | None = None) -> dict[str, str]:
    """`secret` defaults to the card issuer's."""
    message_id = f"msg_{uuid.uuid4().hex}"
    signed_at = timezone.now()
    webhook = Webhook(secret or settings.ISSUER_WEBHOOK_SECRET)
    return {
        "webhook-id": message_id,
        "webhook-timestamp": str(int(signed_at.timestamp())),
        "webhook-signature": webhook.sign(message_id, signed_at, payload),
    }


def deliver_webhook(path: str, body: dict[str, Any], secret: str) -> Response:
    """Sign `body` and call the view at `path`. The response's body is in `response.data`.

    The view is called directly, so this also works inside another request.
    """
    payload = json.dumps(body)
    headers = build_signature_headers(payload, secret)
    request = RequestFactory().post(path, payload, content_type="application/json", headers=headers)
    match = resolve(path)
    response: Response = match.func(request, *match.args, **match.kwargs)
    response.render()
    return response


def deliver_issuer_webhook(path: str, body: dict[str, Any]) -> Response:
    return deliver_webhook(path, body, settings.ISSUER_WEBHOOK_SECRET)
