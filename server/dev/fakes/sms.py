from dev.models import SentMessage


class FakeSmsGateway:
    def send_message(self, *, mobile: str, text: str) -> None:
        SentMessage.objects.create(channel="sms", recipient=mobile, body=text)
