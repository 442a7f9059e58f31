"""Sends events to connected users once the current transaction commits.

Publishing is best effort. Whatever must arrive is a delivery (`services.py`) or a site state.
"""

from uuid import UUID

from django.db import transaction

from watchpost.accounts.models import User
from watchpost.realtime.audiences import Audience
from watchpost.realtime.bus import Message, SweepName, get_bus
from watchpost.realtime.events import ACCOUNT_UPDATE_TEXT, Event, encode_event


def publish_event(event: Event, audience: Audience) -> None:
    _send_on_commit(Message(audience=audience, text=encode_event(event)))


def publish_account_update(audience: Audience) -> None:
    """Tell `audience` to refetch their account, and re-read their sockets' role and site."""
    _send_on_commit(Message(audience=audience, text=ACCOUNT_UPDATE_TEXT, sweep=SweepName.ACCOUNTS))


def publish_user_change(user: User) -> None:
    publish_account_update(Audience.for_users(user.organisation_id, [user.id]))


def close_revoked_sockets(user: User, session_ids: list[UUID]) -> None:
    audience = Audience.for_users(user.organisation_id, [user.id])
    _send_on_commit(Message(audience=audience, sweep=SweepName.ACCOUNTS))


def publish_site_state(*, organisation_id: UUID, site_id: UUID) -> None:
    """Make every hub re-read the site's state. Re-reading cannot apply two changes out of order."""
    audience = Audience.for_site(organisation_id, site_id)
    _send_on_commit(Message(audience=audience, sweep=SweepName.SITE_STATES))


def _send_on_commit(message: Message) -> None:
    transaction.on_commit(lambda: get_bus().send(message), robust=True)
