import asyncio
import json
from enum import IntEnum
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer

from curlew.notifications.fallback import cancel_fallback
from curlew.notifications.models import NotificationCategory
from curlew.notifications.versions import get_resource_versions
from curlew.users.errors import LoginEndedError
from curlew.users.logins import get_login_group_name
from curlew.users.models import DeviceLogin
from curlew.users.tokens import authenticate_access_token

AUTHENTICATION_TIMEOUT_SECONDS = 10
# The app cannot see protocol pings, and replaces a socket that is idle for 60 seconds.
HEARTBEAT_INTERVAL_SECONDS = 25


class CloseCode(IntEnum):
    NOT_AUTHENTICATED = 4401
    AUTHENTICATION_TIMEOUT = 4408


def _parse_field(text: str, *, message_type: str, field_name: str) -> str | None:
    """Return the string `field_name` of a JSON message of `message_type`, or None."""
    try:
        message = json.loads(text)
    except (ValueError, RecursionError):
        return None
    if not isinstance(message, dict) or message.get("type") != message_type:
        return None
    value = message.get(field_name)
    return value if isinstance(value, str) else None


class LiveConsumer(AsyncJsonWebsocketConsumer):  # type: ignore[misc]
    """Forwards a login's events until the login ends, even after its access token expires.

    The token comes in the client's first message, because a URL is written to proxy logs.
    """

    group_name: str | None = None
    heartbeat_task: asyncio.Task[None] | None = None

    async def connect(self) -> None:
        self.is_awaiting_token = True
        self.unacknowledged_ids: set[str] = set()
        self.timeout_task = asyncio.create_task(self._close_after_timeout())
        await self.accept()

    async def disconnect(self, code: int) -> None:
        self.timeout_task.cancel()
        if self.heartbeat_task is not None:
            self.heartbeat_task.cancel()
        if self.group_name is not None:
            await self.channel_layer.group_discard(self.group_name, self.channel_name)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.is_awaiting_token:
            await self._authenticate_socket(text_data or "")
        else:
            await self._record_acknowledgement(text_data or "")

    async def live_event(self, message: dict[str, Any]) -> None:
        notification = message["event"].get("notification")
        if notification and notification["category"] == NotificationCategory.SECURITY:
            self.unacknowledged_ids.add(notification["id"])
        await self.send_json(message["event"])

    async def login_ended(self, message: dict[str, Any]) -> None:
        await self.close(CloseCode.NOT_AUTHENTICATED)

    async def _authenticate_socket(self, text: str) -> None:
        self.is_awaiting_token = False
        self.timeout_task.cancel()

        access_token = _parse_field(text, message_type="authenticate", field_name="accessToken")
        if access_token and (login := await self._join_login_group(access_token)):
            versions = await database_sync_to_async(get_resource_versions)(user_id=login.user_id)
            await self.send_json({"type": "ready", "resourceVersions": versions})
            self.heartbeat_task = asyncio.create_task(self._send_heartbeats())
        else:
            await self.close(CloseCode.NOT_AUTHENTICATED)

    async def _record_acknowledgement(self, text: str) -> None:
        """Accept one acknowledgement of each security notification that this socket was sent."""
        notification_id = _parse_field(
            text, message_type="acknowledge", field_name="notificationId"
        )
        if notification_id is not None and notification_id in self.unacknowledged_ids:
            self.unacknowledged_ids.remove(notification_id)
            await database_sync_to_async(cancel_fallback)(notification_id=notification_id)

    async def _join_login_group(self, access_token: str) -> DeviceLogin | None:
        """Return the login of `access_token`, or None if it has ended."""
        authenticate = database_sync_to_async(authenticate_access_token)
        try:
            login: DeviceLogin = await authenticate(access_token)
            self.group_name = get_login_group_name(login.id)
            await self.channel_layer.group_add(self.group_name, self.channel_name)
            # A `login.ended` message sent before `group_add` was not received.
            await authenticate(access_token)
        except LoginEndedError:
            return None
        return login

    async def _close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        self.is_awaiting_token = False
        await self.close(CloseCode.AUTHENTICATION_TIMEOUT)

    async def _send_heartbeats(self) -> None:
        while True:
            await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
            await self.send_json({"type": "heartbeat"})
