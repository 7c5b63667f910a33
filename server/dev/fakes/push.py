from curlew.gateways.push import InvalidPushTokenError, PushMessage
from dev.models import SentMessage

INVALID_PUSH_TOKEN = "0" * 64


class FakePushGateway:
    def send_message(self, *, push_token: str, message: PushMessage) -> None:
        if push_token == INVALID_PUSH_TOKEN:
            raise InvalidPushTokenError
        SentMessage.objects.create(
            channel="push", recipient=push_token, subject=message.title, body=message.body
        )
