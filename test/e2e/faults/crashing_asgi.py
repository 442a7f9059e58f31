"""The production ASGI application, whose process dies instead of publishing a new alert."""

import os
import signal

from config.asgi import application
from watchpost.realtime.bus import Bus, Message

__all__ = ["application"]

send_message = Bus.send


def send_or_crash(self: Bus, message: Message) -> None:
    # `Bus.send` runs on commit, so the alert is already stored.
    if message.text and "alert:new" in message.text:
        os.kill(os.getpid(), signal.SIGKILL)
    send_message(self, message)


Bus.send = send_or_crash  # type: ignore[method-assign]
