from uuid import UUID

from django.shortcuts import get_object_or_404
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from curlew.cards.models import Card, CardToken
from dev.card_events import CARD_EVENTS_PATH, deliver_issuer_webhook
from dev.views.base import DevView


class IssuedCardView(DevView):
    def get(self, request: Request, card_id: UUID) -> Response:
        """Return the issuer's fields of a card. They are blank until the issuer has its order."""
        card = get_object_or_404(Card, id=card_id)
        return Response({"cardRef": card.issuer_ref, "last4": card.last4})


class TokenStatusView(DevView):
    def get(self, request: Request, token_ref: str) -> Response:
        return Response({"status": get_object_or_404(CardToken, issuer_ref=token_ref).status})


class CardEventsView(DevView):
    """Signs the request's body, delivers it to `webhook_path` and returns the response."""

    webhook_path = CARD_EVENTS_PATH

    def post(self, request: Request) -> Response:
        event = serializers.DictField().run_validation(request.data)
        response = deliver_issuer_webhook(self.webhook_path, event)
        return Response(response.data, status=response.status_code)
