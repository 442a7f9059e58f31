"""The authenticated sockets of one web process."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass, field
from enum import IntEnum
from uuid import UUID

from watchpost.realtime.audiences import Audience

MAX_QUEUED_FRAME_COUNT = 2000


class CloseCode(IntEnum):
    INVALID_MESSAGE = 4400
    UNAUTHORISED = 4401
    PASSWORD_CHANGE_REQUIRED = 4403
    TIMEOUT = 4408
    REPLACED = 4409


@dataclass(eq=False, kw_only=True)
class Connection:
    user_id: UUID
    organisation_id: UUID
    session_id: UUID
    device_token: UUID
    role: str
    site_id: UUID | None
    # The last text sent for each site state provider, by the provider's index.
    site_state_texts: dict[int, str] = field(default_factory=dict)
    # Each socket drains its own queue, so a slow phone never delays another.
    frames: asyncio.Queue[str | CloseCode] = field(default_factory=asyncio.Queue)
    is_closed: bool = False

    def send(self, text: str) -> None:
        if self.frames.qsize() >= MAX_QUEUED_FRAME_COUNT:
            self.close(CloseCode.TIMEOUT)
        if not self.is_closed:
            self.frames.put_nowait(text)

    def close(self, code: CloseCode) -> None:
        if not self.is_closed:
            self.is_closed = True
            self.frames.put_nowait(code)


class ConnectionMap:
    def __init__(self) -> None:
        self._by_user_id: dict[UUID, set[Connection]] = defaultdict(set)
        # Keyed by organisation id and role, so that an event for responders skips the staff.
        self._by_role: dict[tuple[UUID, str], set[Connection]] = defaultdict(set)

    def __iter__(self) -> Iterator[Connection]:
        for connections in self._by_role.values():
            yield from connections

    def add(self, connection: Connection) -> None:
        """Add `connection`, and close the user's older one from the same device."""
        for other in self._by_user_id[connection.user_id]:
            if other.device_token == connection.device_token:
                other.close(CloseCode.REPLACED)
        self._by_user_id[connection.user_id].add(connection)
        self._by_role[connection.organisation_id, connection.role].add(connection)

    def remove(self, connection: Connection) -> None:
        self._by_role[connection.organisation_id, connection.role].remove(connection)
        self._by_user_id[connection.user_id].remove(connection)
        if not self._by_user_id[connection.user_id]:
            del self._by_user_id[connection.user_id]

    def update(self, connection: Connection, *, role: str, site_id: UUID | None) -> None:
        if connection in self.get_for_user(connection.user_id):
            self._by_role[connection.organisation_id, connection.role].remove(connection)
            connection.role, connection.site_id = role, site_id
            self._by_role[connection.organisation_id, role].add(connection)

    def get_for_user(self, user_id: UUID) -> set[Connection]:
        return self._by_user_id.get(user_id, set())

    def get_organisation_ids(self) -> set[UUID]:
        return {key for (key, _), connections in self._by_role.items() if connections}

    def send_to_audience(self, text: str, audience: Audience) -> None:
        organisation_id = audience.organisation_id
        matches = {
            connection
            for user_id in audience.user_ids
            for connection in self.get_for_user(user_id)
            if connection.organisation_id == organisation_id
        }
        for role in audience.roles:
            matches |= self._by_role[organisation_id, role]
        for role in audience.site_roles if audience.site_id else ():
            members = self._by_role[organisation_id, role]
            matches.update(member for member in members if member.site_id == audience.site_id)
        for user_id in audience.excluded_user_ids:
            matches -= self.get_for_user(user_id)
        for connection in matches:
            connection.send(text)
