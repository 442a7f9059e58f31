"""Carries messages from any thread or process to the socket hub of every web process."""

import asyncio
import logging
import threading
from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from typing import Any, Self
from uuid import UUID, uuid4

from channels.layers import BaseChannelLayer, channel_layers
from redis import RedisError

from watchpost.realtime.audiences import Audience

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_S = 2


class SweepName(StrEnum):
    ACCOUNTS = "accounts"
    SITE_STATES = "site_states"


@dataclass(frozen=True, kw_only=True)
class Message:
    """An encoded event for `audience`, a sweep that its hubs should run at once, or both."""

    audience: Audience
    text: str | None = None
    sweep: SweepName | None = None

    def to_dict(self) -> dict[str, Any]:
        sweep = self.sweep.value if self.sweep else None
        return {"audience": self.audience.to_dict(), "text": self.text, "sweep": sweep}

    @classmethod
    def from_dict(cls, data: dict[str, Any]) -> Self:
        sweep = SweepName(data["sweep"]) if data["sweep"] else None
        return cls(audience=Audience.from_dict(data["audience"]), text=data["text"], sweep=sweep)


def get_layer() -> BaseChannelLayer:
    layer: BaseChannelLayer = channel_layers["default"]
    return layer


class Bus:
    def __init__(self) -> None:
        self.process_id: UUID = uuid4()
        # Set by this process's hub. It is called from any thread.
        self.local_receiver: Callable[[Message], object] | None = None
        # Redis is written from a thread of its own, so that no request or task waits for it.
        self._loop = asyncio.new_event_loop()
        threading.Thread(target=self._loop.run_forever, name="bus", daemon=True).start()

    def send(self, message: Message) -> None:
        if self.local_receiver:
            self.local_receiver(message)
        asyncio.run_coroutine_threadsafe(self._send_to_other_processes(message), self._loop)

    async def receive(self, channel_name: str) -> Message:
        """Wait for the next message that another process sends to `channel_name`'s groups."""
        while True:
            data = await get_layer().receive(channel_name)
            if data["process_id"] != str(self.process_id):
                return Message.from_dict(data)

    async def _send_to_other_processes(self, message: Message) -> None:
        data = {"process_id": str(self.process_id), **message.to_dict()}
        try:
            async with asyncio.timeout(REDIS_TIMEOUT_S):
                await get_layer().group_send(message.audience.group_name, data)
        except (RedisError, OSError) as error:
            logger.warning("Publishing to the channel layer failed: %r", error)


_bus_lock = threading.Lock()


@cache
def _create_bus() -> Bus:
    return Bus()


def get_bus() -> Bus:
    """Return this process's bus. It starts on first use, because a thread does not survive fork."""
    with _bus_lock:
        return _create_bus()
