import json
from unittest.mock import ANY

import pytest
from asgiref.testing import ApplicationCommunicator
from channels.db import database_sync_to_async

from config.asgi import application
from curlew.notifications import consumers
from curlew.notifications.services import publish_account_change
from curlew.notifications.tests.helpers import (
    list_notifications,
    list_sms_texts,
    notify_of_pin_change,
    notify_of_purchase,
    run_fallbacks,
    update_preference,
)
from curlew.outbox.tasks import deliver_overdue_messages
from curlew.users.tokens import issue_tokens
from dev.testing.api import create_api_client

RECEIVE_TIMEOUT_SECONDS = 10
DEEPLY_NESTED_JSON = pytest.param("[" * 100_000, id="deeply nested")

pytestmark = pytest.mark.django_db(transaction=True)


class LiveSocket(ApplicationCommunicator):
    """A WebSocket client. `channels.testing` has one, but importing it requires daphne."""

    def __init__(self):
        super().__init__(application, {"type": "websocket", "path": "/api/v1/live"})

    async def send_text(self, text):
        await self.send_input({"type": "websocket.receive", "text": text})

    async def send_token(self, token):
        await self.send_text(json.dumps({"type": "authenticate", "accessToken": token}))

    async def send_acknowledgement(self, notification_id):
        await self.send_text(json.dumps({"type": "acknowledge", "notificationId": notification_id}))
        # The consumer handles messages in order, so it has then handled the acknowledgement.
        await self.send_input({"type": "login.ended"})
        await self.receive_close_code()

    async def receive_event(self):
        return json.loads((await self.receive_output(RECEIVE_TIMEOUT_SECONDS))["text"])

    async def receive_close_code(self):
        return (await self.receive_output(RECEIVE_TIMEOUT_SECONDS))["code"]


@pytest.fixture
async def open_socket():
    """Opens a socket, and authenticates it with the login of `api` if that is given."""
    sockets = []

    async def open_socket(api=None):
        socket = LiveSocket()
        sockets.append(socket)
        await socket.send_input({"type": "websocket.connect"})
        await socket.receive_output(RECEIVE_TIMEOUT_SECONDS)
        if api is not None:
            await socket.send_token(issue_tokens(api.device_login).access_token)
            assert (await socket.receive_event())["type"] == "ready"
        return socket

    yield open_socket
    for socket in sockets:
        await socket.send_input({"type": "websocket.disconnect", "code": 1000})
        await socket.wait(RECEIVE_TIMEOUT_SECONDS)


@database_sync_to_async
def run_and_deliver(function, *args, **kwargs):
    result = function(*args, **kwargs)
    deliver_overdue_messages()
    return result


async def test_ready_has_the_version_of_each_earlier_change(open_socket, api, user):
    first_socket = await open_socket(api)
    await run_and_deliver(publish_account_change, user_id=user.id, resources=["trips"])
    version = (await first_socket.receive_event())["version"]

    socket = await open_socket()
    await socket.send_token(issue_tokens(api.device_login).access_token)

    assert await socket.receive_event() == {"type": "ready", "resourceVersions": {"trips": version}}


async def test_mark_all_read_reaches_the_users_other_phone(open_socket, api, user):
    await run_and_deliver(notify_of_purchase, user)
    socket = await open_socket(await run_and_deliver(create_api_client, user))

    await run_and_deliver(api.post, "/api/v1/notifications/read")

    assert (await socket.receive_event())["resources"] == ["notifications"]


async def test_account_change_reaches_every_device_of_the_user(open_socket, api, user):
    second_api = await run_and_deliver(create_api_client, user)
    sockets = [await open_socket(api), await open_socket(second_api)]

    await run_and_deliver(publish_account_change, user_id=user.id, resources=["ledger"])

    assert [await socket.receive_event() for socket in sockets] == [
        {"type": "account_changed", "resources": ["ledger"], "version": ANY}
    ] * 2


async def test_notification_arrives_as_the_inbox_lists_it(open_socket, api, user):
    socket = await open_socket(api)

    await run_and_deliver(notify_of_purchase, user)

    [inbox_item] = await run_and_deliver(list_notifications, api)
    expected_event = {
        "type": "notification",
        "isMuted": False,
        "isOwnChange": False,
    }
    assert await socket.receive_event() == expected_event | {"notification": inbox_item}


async def test_only_the_origin_login_gets_an_own_change(open_socket, api, user):
    second_api = await run_and_deliver(create_api_client, user)
    sockets = [await open_socket(api), await open_socket(second_api)]

    await run_and_deliver(notify_of_purchase, user, origin_login=api.device_login)

    assert [(await socket.receive_event())["isOwnChange"] for socket in sockets] == [True, False]


async def test_muted_notification_is_marked(open_socket, api, user):
    await run_and_deliver(update_preference, api, "purchases", is_muted=True)
    socket = await open_socket(api)

    await run_and_deliver(notify_of_purchase, user)

    assert (await socket.receive_event())["isMuted"]


async def test_events_of_another_user_do_not_arrive(open_socket, api, other_user):
    socket = await open_socket(api)

    await run_and_deliver(notify_of_purchase, other_user)

    assert await socket.receive_nothing()


async def test_refresh_token_is_rejected(open_socket, api):
    socket = await open_socket()

    await socket.send_token(issue_tokens(api.device_login).refresh_token)

    assert await socket.receive_close_code() == 4401


@pytest.mark.parametrize(
    "text",
    ["", "not JSON", "[]", '{"type": "authenticate", "accessToken": null}', DEEPLY_NESTED_JSON],
)
async def test_malformed_first_message_is_rejected(open_socket, text):
    socket = await open_socket()

    await socket.send_text(text)

    assert await socket.receive_close_code() == 4401


async def test_unauthenticated_socket_times_out(open_socket, monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    socket = await open_socket()

    assert await socket.receive_close_code() == 4408


async def test_authenticated_socket_does_not_time_out(open_socket, api, monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0.5)

    socket = await open_socket(api)

    assert await socket.receive_nothing(timeout=0.6)


async def test_idle_socket_gets_heartbeats(open_socket, api, monkeypatch):
    monkeypatch.setattr(consumers, "HEARTBEAT_INTERVAL_SECONDS", 0.05)

    socket = await open_socket(api)

    assert [await socket.receive_event() for _ in range(2)] == [{"type": "heartbeat"}] * 2


async def test_sign_out_closes_the_socket(open_socket, api):
    socket = await open_socket(api)

    await run_and_deliver(api.post, "/api/v1/auth/signout")

    assert await socket.receive_close_code() == 4401


async def test_ended_login_gets_no_event_while_its_socket_is_open(open_socket, api, user):
    socket = await open_socket(api)
    await run_and_deliver(api.device_login.delete)

    await run_and_deliver(notify_of_purchase, user)

    assert await socket.receive_nothing()


@database_sync_to_async
def count_fallback_sms(clock):
    run_fallbacks(clock)
    return len(list_sms_texts())


async def test_acknowledgement_cancels_the_fallback(open_socket, api, user, clock):
    socket = await open_socket(api)
    await run_and_deliver(notify_of_pin_change, user)

    await socket.send_acknowledgement((await socket.receive_event())["notification"]["id"])

    assert await count_fallback_sms(clock) == 0


async def test_open_socket_with_no_acknowledgement_gets_the_fallback(open_socket, api, user, clock):
    await open_socket(api)

    await run_and_deliver(notify_of_pin_change, user)

    assert await count_fallback_sms(clock) == 1


async def test_another_users_acknowledgement_is_ignored(open_socket, api, user, other_api, clock):
    other_socket = await open_socket(other_api)
    await run_and_deliver(notify_of_pin_change, user)
    [notification] = await run_and_deliver(list_notifications, api)

    await other_socket.send_acknowledgement(notification["id"])

    assert await count_fallback_sms(clock) == 1


@pytest.mark.parametrize("notification_id", ["not a UUID", None, []])
async def test_malformed_acknowledgement_is_ignored(open_socket, api, user, clock, notification_id):
    socket = await open_socket(api)
    await run_and_deliver(notify_of_pin_change, user)
    await socket.receive_event()

    await socket.send_acknowledgement(notification_id)

    assert await count_fallback_sms(clock) == 1
