"""Brings this process's sockets in line with PostgreSQL."""

from collections import defaultdict
from collections.abc import Callable, Collection
from typing import TypeVar
from uuid import UUID

from channels.db import database_sync_to_async

from watchpost.realtime import selectors, services
from watchpost.realtime.connections import CloseCode, Connection, ConnectionMap
from watchpost.realtime.events import ACCOUNT_UPDATE_TEXT, encode_event
from watchpost.realtime.registry import change_providers, site_state_providers, topics
from watchpost.realtime.services import Confirmation

Result = TypeVar("Result")


async def run_query(function: Callable[..., Result], *args: object) -> Result:
    """Run `function` off the shared synchronous thread, where authentications queue."""
    result: Result = await database_sync_to_async(function, thread_sensitive=False)(*args)
    return result


async def resend_changes(
    connections: ConnectionMap, versions_by_provider: defaultdict[int, dict[UUID, int]]
) -> None:
    organisation_ids = connections.get_organisation_ids()
    if not organisation_ids:
        return
    for index, provider in enumerate(change_providers):
        changes = await run_query(provider, organisation_ids, versions_by_provider[index])
        for event, audience in changes:
            connections.send_to_audience(encode_event(event), audience)


async def resend_pending_deliveries(
    connections: ConnectionMap, unstored_confirmations: frozenset[Confirmation]
) -> None:
    user_ids = [connection.user_id for connection in connections]
    if not user_ids:
        return
    resends = await run_query(_encode_overdue_deliveries, user_ids, unstored_confirmations)
    for text, recipient_ids in resends:
        for user_id in recipient_ids:
            for connection in connections.get_for_user(user_id):
                connection.send(text)


def _encode_overdue_deliveries(
    user_ids: Collection[UUID], unstored_confirmations: frozenset[Confirmation]
) -> list[tuple[str, list[UUID]]]:
    resends = []
    for notification, pending_ids in selectors.get_overdue_notifications(user_ids).items():
        # Under load confirmations queue up, and resending to their senders would add to it.
        recipient_ids = [
            user_id
            for user_id in pending_ids
            if Confirmation(user_id, notification.subject_id, notification.sequence)
            not in unstored_confirmations
        ]
        if recipient_ids:
            event = topics[notification.topic].build_event(notification)
            resends.append((encode_event(event), recipient_ids))
    return resends


async def send_site_states(connections: ConnectionMap) -> None:
    """Send each socket the state of its site, unless that is what it last received."""
    connections_by_site_id: dict[UUID | None, list[Connection]] = defaultdict(list)
    for connection in connections:
        connections_by_site_id[connection.site_id].append(connection)
    if not connections_by_site_id:
        return
    for index, provider in enumerate(site_state_providers):
        states = await run_query(provider, list(connections_by_site_id))
        for site_id, state in states.items():
            site_text = encode_event(state.event)
            user_texts = {
                connection: encode_event(event)
                for user_id, event in state.events_by_user_id.items()
                for connection in connections.get_for_user(user_id)
            }
            for connection in connections_by_site_id[site_id]:
                text = user_texts.get(connection, site_text)
                if connection.site_state_texts.get(index) != text:
                    connection.site_state_texts[index] = text
                    connection.send(text)


async def refresh_accounts(connections: ConnectionMap) -> list[Connection]:
    """Close the sockets of ended sessions, and return those whose role or site has changed."""
    # A socket that authenticates during the query has newer data than the query's result.
    snapshot = list(connections)
    if not snapshot:
        return []
    session_ids = [connection.session_id for connection in snapshot]
    accounts = await run_query(selectors.get_accounts_by_session_id, session_ids)
    changed_connections = []
    for connection in snapshot:
        account = accounts.get(connection.session_id)
        if account is None:
            connection.close(CloseCode.UNAUTHORISED)
        elif account.must_change_password:
            connection.close(CloseCode.PASSWORD_CHANGE_REQUIRED)
        elif (account.role, account.site_id) != (connection.role, connection.site_id):
            connections.update(connection, role=account.role, site_id=account.site_id)
            connection.send(ACCOUNT_UPDATE_TEXT)
            changed_connections.append(connection)
    return changed_connections


async def record_presence(connections: ConnectionMap, process_id: UUID) -> None:
    user_ids_by_organisation_id: dict[UUID, list[UUID]] = defaultdict(list)
    for connection in connections:
        user_ids_by_organisation_id[connection.organisation_id].append(connection.user_id)
    if user_ids_by_organisation_id:
        await run_query(services.store_presence, process_id, user_ids_by_organisation_id)
