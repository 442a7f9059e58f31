"""Bounds how many views run at once, with separate capacity for requests that cannot wait.

Django starts a thread for every request. After an outage thousands of phones refetch at once,
and without a bound a panic would queue behind all of them for a database connection.
"""

import asyncio
from contextlib import AsyncExitStack
from typing import Any

from watchpost.core.body_limit import Application, Message, Receive, Send


class ConcurrencyLimitMiddleware:
    def __init__(self, application: Application, *, slot_count: int) -> None:
        self.application = application
        self.urgent_slots = asyncio.Semaphore(slot_count)
        self.ordinary_slots = asyncio.Semaphore(slot_count)
        # Media requests wait on storage, so they may fill only half of the ordinary slots.
        self.media_slots = asyncio.Semaphore(max(1, slot_count // 2))

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        slots = self.urgent_slots if _is_urgent(scope) else self.ordinary_slots
        # A slot is held from the end of the request's body to the start of the response, so a
        # slow upload or download holds none.
        async with AsyncExitStack() as slot:

            async def receive_and_acquire() -> Message:
                message = await receive()
                if message["type"] == "http.request" and not message.get("more_body"):
                    if scope["path"].startswith("/media"):
                        await slot.enter_async_context(self.media_slots)
                    await slot.enter_async_context(slots)
                return message

            async def release_and_send(message: Message) -> None:
                await slot.aclose()
                await send(message)

            await self.application(scope, receive_and_acquire, release_and_send)


def _is_urgent(scope: dict[str, Any]) -> bool:
    path = str(scope["path"])
    return path.startswith("/health/") or (scope["method"] == "POST" and path.startswith("/alerts"))
