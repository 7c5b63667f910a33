from rest_framework.request import Request
from rest_framework.response import Response

from curlew.core.serializers import OutputSerializer
from dev.models import SentMessage
from dev.views.base import DevView

MAX_MESSAGE_COUNT = 50


class SentMessageSerializer(OutputSerializer):
    class Meta:
        model = SentMessage
        fields = ["id", "channel", "recipient", "subject", "body", "created_at"]


class InboxView(DevView):
    def get(self, request: Request) -> Response:
        messages = SentMessage.objects.order_by("-id")
        if recipient := request.query_params.get("recipient"):
            messages = messages.filter(recipient__iexact=recipient)
        return Response(SentMessageSerializer(messages[:MAX_MESSAGE_COUNT], many=True).data)
