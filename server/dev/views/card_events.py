from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from dev.card_events import CARD_EVENTS_PATH, deliver_issuer_webhook
from dev.views.base import DevView


class CardEventsView(DevView):
    """Signs the request's body, delivers it to `webhook_path` and returns the response."""

    webhook_path = CARD_EVENTS_PATH

    def post(self, request: Request) -> Response:
        event = serializers.DictField().run_validation(request.data)
        response = deliver_issuer_webhook(self.webhook_path, event)
        return Response(response.data, status=response.status_code)
