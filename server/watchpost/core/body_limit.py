"""Refuses an oversized request body before Django buffers it."""

import json
from collections.abc import Awaitable, Callable, Mapping
from typing import Any

from django.conf import settings
from django.urls import Resolver404, resolve

from watchpost.core.errors import build_error_body

Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]
Application = Callable[..., Awaitable[None]]


class BodyLimitMiddleware:
    def __init__(self, application: Application) -> None:
        self.application = application

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        declared_byte_count = int(dict(scope["headers"]).get(b"content-length", 0))
        if _exceeds_limit(scope["path"], declared_byte_count):
            await _send_refusal(send)
            return

        # A chunked body declares no length, so the bytes are counted as well.
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            if _exceeds_limit(scope["path"], received_byte_count):
                await _send_refusal(send)
                return {"type": "http.disconnect"}
            return message

        await self.application(scope, receive_within_limit, send)


def _exceeds_limit(path: str, byte_count: int) -> bool:
    if byte_count <= settings.MAX_BODY_BYTES:
        return False
    try:
        view_class = getattr(resolve(path).func, "cls", None)
    except Resolver404:
        return True
    return byte_count > (getattr(view_class, "max_body_bytes", None) or settings.MAX_BODY_BYTES)


async def _send_refusal(send: Send) -> None:
    body = json.dumps(build_error_body("body_too_large", "That is too large to send.")).encode()
    headers = [(b"content-type", b"application/json"), (b"content-length", b"%d" % len(body))]
    await send({"type": "http.response.start", "status": 413, "headers": headers})
    await send({"type": "http.response.body", "body": body})
