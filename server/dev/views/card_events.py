from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from dev.card_events import CARD_EVENTS_PATH, deliver_issuer_webhook
from dev.views.base import DevView


class CardEventsView(DevView):
    def post(self, request: Request) -> Response:
        event = serializers.DictField().run_validation(request.data)
        reply = deliver_issuer_webhook(CARD_EVENTS_PATH, event)
        return Response(reply.data, status=reply.status_code)
