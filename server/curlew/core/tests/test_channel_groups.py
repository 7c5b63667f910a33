import asyncio

import pytest
from channels.layers import get_channel_layer

from curlew.core import channel_groups
from curlew.core.channel_groups import send_to_group


def test_messages_from_one_thread_use_one_event_loop(monkeypatch):
    event_loops = []

    async def record_event_loop(group_name, message):
        event_loops.append(asyncio.get_running_loop())

    monkeypatch.setattr(get_channel_layer(), "group_send", record_event_loop)

    send_to_group("first", {})
    send_to_group("second", {})

    assert event_loops[0] is event_loops[1]


def test_send_to_an_unresponsive_layer_times_out(monkeypatch):
    monkeypatch.setattr(get_channel_layer(), "group_send", lambda *_: asyncio.sleep(60))
    monkeypatch.setattr(channel_groups, "SEND_TIMEOUT_SECONDS", 0.01)

    with pytest.raises(TimeoutError):
        send_to_group("first", {})
