"""Runs each HTTP request on a bounded thread pool, with a separate one for urgent requests.

Django's own handler starts a thread for every request, and switches threads several times in it.
After an outage thousands of phones refetch at once, and a panic would queue behind all of them
for a database connection.
"""

import asyncio
import contextlib
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from typing import IO, Any, cast

from django.core import signals
from django.core.exceptions import RequestAborted
from django.core.handlers.asgi import ASGIHandler
from django.http import HttpResponseBase

from watchpost.core.body_limit import Send


class ThreadPoolHandler(ASGIHandler):
    def __init__(self, *, thread_count: int) -> None:
        """Create an urgent and an ordinary pool, each with `thread_count` threads."""
        self.load_middleware(is_async=False)
        self._urgent_executor = ThreadPoolExecutor(thread_count, "urgent")
        self._ordinary_executor = ThreadPoolExecutor(thread_count, "ordinary")
        # Media requests wait on storage, so they may fill only half of the ordinary pool.
        self._media_slots = asyncio.Semaphore(max(1, thread_count // 2))

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        # The event loop transfers both bodies, so a slow upload or download holds no thread.
        try:
            body_file = await self.read_body(receive)
        except RequestAborted:
            return
        response_task = asyncio.create_task(self._handle_request(scope, body_file, send))
        # The next message is the disconnect, which drops a queued request and stops a download.
        disconnect_task = asyncio.ensure_future(receive())
        try:
            await asyncio.wait(
                [response_task, disconnect_task], return_when=asyncio.FIRST_COMPLETED
            )
        finally:
            response_task.cancel()
            disconnect_task.cancel()
        if response_task.done():
            response_task.result()

    async def _handle_request(
        self, scope: dict[str, Any], body_file: IO[bytes], send: Send
    ) -> None:
        loop = asyncio.get_running_loop()
        run_view = partial(self._run_view, scope, body_file)
        if _is_urgent(scope):
            # An alert is stored even if its phone has disconnected.
            response = await asyncio.shield(loop.run_in_executor(self._urgent_executor, run_view))
        else:
            is_media = scope["path"].startswith("/media")
            async with self._media_slots if is_media else contextlib.nullcontext():
                response = await loop.run_in_executor(self._ordinary_executor, run_view)
        await self.send_response(response, send)

    def _run_view(self, scope: dict[str, Any], body_file: IO[bytes]) -> HttpResponseBase:
        signals.request_started.send(sender=type(self), scope=scope)
        request, error_response = self.create_request(scope, body_file)
        response = self.get_response(request) if request else cast(HttpResponseBase, error_response)
        # This closes the request's body and returns the thread's database connection to the pool.
        response.close()
        return response


def _is_urgent(scope: dict[str, Any]) -> bool:
    path = str(scope["path"])
    return path.startswith("/health/") or (scope["method"] == "POST" and path.startswith("/alerts"))
