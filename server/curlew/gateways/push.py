from dataclasses import dataclass
from datetime import datetime
from typing import Any, Protocol
from uuid import UUID

from curlew.gateways.backends import load_partner_backend

PARTNER_NAME = "push_gateway"


@dataclass(frozen=True)
class PushMessage:
    # A repeated id replaces the earlier alert on the phone.
    id: UUID
    title: str
    body: str
    # The phone groups the alerts that have the same name.
    thread_name: str
    expires_at: datetime
    # Passed to the app when the user opens the alert.
    app_data: dict[str, Any]
    # A time-sensitive alert shows at once, also in a Focus mode.
    is_time_sensitive: bool = False


class InvalidPushTokenError(Exception):
    """The token will never be accepted again, as when the app was uninstalled."""


class PushConfigurationError(Exception):
    """The push service rejected the request for a reason that the server's settings can cause."""


class PushGateway(Protocol):
    def send_message(self, *, push_token: str, message: PushMessage) -> None:
        """Raise InvalidPushTokenError, or another error if a retry can succeed."""


def get_push_gateway() -> PushGateway:
    push_gateway: PushGateway = load_partner_backend(PARTNER_NAME)
    return push_gateway
