"""Sends to a channel layer group from synchronous code."""

import asyncio
import threading
from typing import Any

from channels.layers import get_channel_layer

SEND_TIMEOUT_SECONDS = 5


class _ThreadState(threading.local):
    def __init__(self) -> None:
        # The layer keeps one Redis connection per event loop. `async_to_sync` would create a
        # loop, and so a connection, for every message.
        self.runner = asyncio.Runner(loop_factory=asyncio.new_event_loop)


_thread_state = _ThreadState()


def send_to_group(group_name: str, message: dict[str, Any]) -> None:
    group_send = get_channel_layer().group_send(group_name, message)
    _thread_state.runner.run(asyncio.wait_for(group_send, SEND_TIMEOUT_SECONDS))
