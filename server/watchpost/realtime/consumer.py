"""Serves one socket.

This is a plain ASGI application because Channels' consumer classes need Redis in order to
connect, and switch threads for every message.
"""

import asyncio
import contextlib
from collections.abc import Awaitable, Callable
from typing import Any

from channels.db import database_sync_to_async

from watchpost.accounts.authentication import InvalidTokenError, authenticate_access_token
from watchpost.realtime.client_messages import InvalidMessageError, parse_message
from watchpost.realtime.connections import CloseCode, Connection
from watchpost.realtime.events import PING_TEXT, PONG_TEXT, READY_TEXT
from watchpost.realtime.hub import get_hub
from watchpost.realtime.services import Confirmation

AUTHENTICATION_TIMEOUT_S = 10.0
PING_INTERVAL_S = 20.0
IDLE_TIMEOUT_S = 50.0
CLOSE_TIMEOUT_S = 5.0

Receive = Callable[[], Awaitable[dict[str, Any]]]
Send = Callable[[dict[str, Any]], Awaitable[None]]


class CloseSocketError(Exception):
    def __init__(self, code: CloseCode) -> None:
        self.code = code


async def serve_socket(receive: Receive, send: Send) -> None:
    # OSError is how ASGI servers, and `_receive_message`, report that the client has gone.
    with contextlib.suppress(OSError):
        await send({"type": "websocket.accept"})
        try:
            await _serve_connection(await _authenticate_socket(receive), receive, send)
        except CloseSocketError as error:
            async with asyncio.timeout(CLOSE_TIMEOUT_S):
                await send({"type": "websocket.close", "code": int(error.code)})


async def _authenticate_socket(receive: Receive) -> Connection:
    message = await _receive_message(receive, AUTHENTICATION_TIMEOUT_S)
    if message["type"] != "authenticate":
        raise CloseSocketError(CloseCode.UNAUTHORISED)
    try:
        # One thread runs all authentications, so mass reconnection cannot exhaust the pool.
        session = await database_sync_to_async(authenticate_access_token)(message["access_token"])
    except InvalidTokenError as error:
        raise CloseSocketError(CloseCode.UNAUTHORISED) from error
    user = session.user
    if user.must_change_password:
        raise CloseSocketError(CloseCode.PASSWORD_CHANGE_REQUIRED)
    return Connection(
        user_id=user.id,
        organisation_id=user.organisation_id,
        session_id=session.id,
        device_token=message["device_token"],
        role=user.role,
        site_id=user.current_site_id,
    )


async def _serve_connection(connection: Connection, receive: Receive, send: Send) -> None:
    """Run until reading or writing raises, and propagate that exception."""
    hub = get_hub()
    connection.send(READY_TEXT)
    hub.add_connection(connection)
    tasks = [
        asyncio.create_task(_read_messages(connection, receive)),
        asyncio.create_task(_write_frames(connection, send)),
        asyncio.create_task(_send_pings(connection)),
    ]
    try:
        await asyncio.gather(*tasks)
    finally:
        hub.remove_connection(connection)
        for task in tasks:
            task.cancel()


async def _read_messages(connection: Connection, receive: Receive) -> None:
    while True:
        message = await _receive_message(receive, IDLE_TIMEOUT_S)
        if message["type"] == "confirm":
            get_hub().add_confirmation(
                Confirmation(connection.user_id, message["subject_id"], message["sequence"])
            )
        elif message["type"] == "ping":
            connection.send(PONG_TEXT)


async def _write_frames(connection: Connection, send: Send) -> None:
    while True:
        frame = await connection.frames.get()
        if isinstance(frame, CloseCode):
            raise CloseSocketError(frame)
        await send({"type": "websocket.send", "text": frame})


async def _send_pings(connection: Connection) -> None:
    while True:
        await asyncio.sleep(PING_INTERVAL_S)
        connection.send(PING_TEXT)


async def _receive_message(receive: Receive, timeout_s: float) -> dict[str, Any]:
    try:
        async with asyncio.timeout(timeout_s):
            asgi_event = await receive()
        if asgi_event["type"] == "websocket.disconnect":
            raise ConnectionResetError
        return parse_message(asgi_event.get("text"))
    except TimeoutError as error:
        raise CloseSocketError(CloseCode.TIMEOUT) from error
    except InvalidMessageError as error:
        raise CloseSocketError(CloseCode.INVALID_MESSAGE) from error
