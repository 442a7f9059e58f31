"""The socket hub: one per web process, shared by all of its sockets.

Redis only makes delivery instant. Everything that must arrive is also read from PostgreSQL by
the sweeps, so the hub keeps working while Redis is down.
"""

import asyncio
import contextvars
import logging
from collections import defaultdict
from collections.abc import Coroutine
from uuid import UUID

from redis import RedisError

from watchpost.realtime import sweeps
from watchpost.realtime.audiences import get_group_name
from watchpost.realtime.bus import REDIS_TIMEOUT_S, Message, SweepName, get_bus, get_layer
from watchpost.realtime.connections import Connection, ConnectionMap
from watchpost.realtime.jobs import PeriodicJob
from watchpost.realtime.services import Confirmation, confirm_deliveries

logger = logging.getLogger(__name__)

SWEEP_INTERVAL_S = 2.0
CONFIRMATION_BATCH_DELAY_S = 0.1


class Hub:
    def __init__(self) -> None:
        self._connections = ConnectionMap()
        self._confirmations: set[Confirmation] = set()
        self._channel_name: asyncio.Future[str] = asyncio.Future()
        self._required_groups: set[str] = set()
        self._subscribed_groups: set[str] = set()
        self._versions_by_provider: defaultdict[int, dict[UUID, int]] = defaultdict(dict)
        self._tasks: list[asyncio.Task[None]] = []

        # Separate jobs, so that a slow or failing one never delays an emergency.
        self._subscription_job = PeriodicJob(self._subscribe_to_groups, SWEEP_INTERVAL_S)
        self._confirmation_job = PeriodicJob(self._store_confirmations, SWEEP_INTERVAL_S)
        self._delivery_job = PeriodicJob(self._sweep_deliveries, SWEEP_INTERVAL_S)
        self._change_job = PeriodicJob(self._sweep_changes, SWEEP_INTERVAL_S)
        self._sweep_jobs = {
            SweepName.ACCOUNTS: PeriodicJob(self._sweep_accounts, SWEEP_INTERVAL_S),
            SweepName.SITE_STATES: PeriodicJob(self._sweep_site_states, SWEEP_INTERVAL_S),
        }

    def start(self) -> None:
        loop = asyncio.get_running_loop()
        get_bus().local_receiver = lambda message: loop.call_soon_threadsafe(
            self._dispatch_message, message
        )
        jobs = (
            self._subscription_job,
            self._confirmation_job,
            self._delivery_job,
            self._change_job,
        )
        for job in (*jobs, *self._sweep_jobs.values()):
            self._start_task(job.run_forever())
        self._start_task(self._receive_messages())

    async def stop(self) -> None:
        get_bus().local_receiver = None
        for task in self._tasks:
            task.cancel()
        await asyncio.gather(*self._tasks, return_exceptions=True)

    def add_connection(self, connection: Connection) -> None:
        self._connections.add(connection)
        self._require_groups(connection)

    def remove_connection(self, connection: Connection) -> None:
        self._connections.remove(connection)

    def add_confirmation(self, confirmation: Confirmation) -> None:
        self._confirmations.add(confirmation)
        self._confirmation_job.wake()

    def _require_groups(self, connection: Connection) -> None:
        group_names = {
            get_group_name(connection.organisation_id),
            get_group_name(connection.organisation_id, connection.site_id),
        }
        if not group_names <= self._required_groups:
            self._required_groups |= group_names
            self._subscription_job.wake()

    def _start_task(self, coroutine: Coroutine[None, None, None]) -> None:
        # An empty context, because the hub outlives the socket that started it.
        self._tasks.append(asyncio.create_task(coroutine, context=contextvars.Context()))

    def _dispatch_message(self, message: Message) -> None:
        if message.text:
            self._connections.send_to_audience(message.text, message.audience)
        if message.sweep:
            self._sweep_jobs[message.sweep].wake()

    async def _receive_messages(self) -> None:
        channel_name = await asyncio.shield(self._channel_name)
        while True:
            try:
                self._dispatch_message(await get_bus().receive(channel_name))
            except (KeyError, ValueError):
                logger.exception("Discarded a malformed channel-layer message")

    async def _subscribe_to_groups(self) -> None:
        """Hold one subscription per group. They are few (one per site), so none is dropped."""
        try:
            async with asyncio.timeout(REDIS_TIMEOUT_S):
                if not self._channel_name.done():
                    self._channel_name.set_result(await get_layer().new_channel())
                for group_name in self._required_groups - self._subscribed_groups:
                    await get_layer().group_add(group_name, self._channel_name.result())
                    self._subscribed_groups.add(group_name)
        except (RedisError, OSError) as error:
            logger.warning("Subscribing to the channel layer failed: %r", error)

    async def _store_confirmations(self) -> None:
        """Store confirmations in batches. If a batch fails, the resend prompts new ones."""
        if self._confirmations:
            await asyncio.sleep(CONFIRMATION_BATCH_DELAY_S)
            batch = frozenset(self._confirmations)
            try:
                await sweeps.run_query(confirm_deliveries, batch)
            finally:
                self._confirmations -= batch

    async def _sweep_deliveries(self) -> None:
        await sweeps.resend_pending_deliveries(self._connections, frozenset(self._confirmations))
        await sweeps.record_presence(self._connections, get_bus().process_id)

    async def _sweep_changes(self) -> None:
        await sweeps.resend_changes(self._connections, self._versions_by_provider)

    async def _sweep_accounts(self) -> None:
        for connection in await sweeps.refresh_accounts(self._connections):
            self._require_groups(connection)
            self._sweep_jobs[SweepName.SITE_STATES].wake()

    async def _sweep_site_states(self) -> None:
        await sweeps.send_site_states(self._connections)


_hub: Hub | None = None


def get_hub() -> Hub:
    """Return this process's hub, starting it on the running event loop on first use."""
    global _hub
    if _hub is None:
        _hub = Hub()
        _hub.start()
    return _hub


async def stop_hub() -> None:
    global _hub
    if _hub is not None:
        await _hub.stop()
        _hub = None
