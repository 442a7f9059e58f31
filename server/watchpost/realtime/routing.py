from typing import Any

from watchpost.realtime.consumer import Receive, Send, serve_socket


async def websocket_application(scope: dict[str, Any], receive: Receive, send: Send) -> None:
    await receive()  # websocket.connect
    if scope["path"] == "/ws":
        await serve_socket(receive, send)
    else:
        await send({"type": "websocket.close"})
