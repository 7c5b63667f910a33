from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from dev.card_events import CARD_EVENTS_PATH, deliver_issuer_webhook
from dev.views.base import DevView


class CardEventsView(DevView):
    """Signs the request's body, delivers it to `webhook_path` and returns the reply."""

    webhook_path = CARD_EVENTS_PATH

    def post(self, request: Request) -> Response:
        event = serializers.DictField().run_validation(request.data)
        reply = deliver_issuer_webhook(self.webhook_path, event)
        return Response(reply.data, status=reply.status_code)
