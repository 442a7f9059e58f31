import asyncio
import contextlib
import logging
from collections.abc import Awaitable, Callable

logger = logging.getLogger(__name__)


class PeriodicJob:
    """Runs `function` every `interval_s`, or sooner when woken. Runs never overlap."""

    def __init__(self, function: Callable[[], Awaitable[None]], interval_s: float) -> None:
        self._function = function
        self._interval_s = interval_s
        self._wake_event = asyncio.Event()

    def wake(self) -> None:
        self._wake_event.set()

    async def run_forever(self) -> None:
        # redis-py can swallow a CancelledError, so the request to cancel is checked as well.
        while (task := asyncio.current_task()) and not task.cancelling():
            with contextlib.suppress(TimeoutError):
                async with asyncio.timeout(self._interval_s):
                    await self._wake_event.wait()
            self._wake_event.clear()
            try:
                await self._function()
            except Exception:
                logger.exception("%s failed and will be retried", self._function.__name__)
