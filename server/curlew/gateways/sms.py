from typing import Protocol

from curlew.gateways.backends import load_partner_backend
from curlew.gateways.http_client import call_partner

PARTNER_NAME = "sms_gateway"


class SmsGateway(Protocol):
    def send_message(self, *, mobile: str, text: str) -> None: ...


class HttpSmsGateway:
    def send_message(self, *, mobile: str, text: str) -> None:
        call_partner(PARTNER_NAME, "POST", "/messages", body={"to": mobile, "text": text})


def send_sms(*, mobile: str, text: str) -> None:
    """Send an SMS now. Services pass this function to `enqueue_call`."""
    gateway: SmsGateway = load_partner_backend(PARTNER_NAME)
    gateway.send_message(mobile=mobile, text=text)
