"""Registries through which later apps tell the socket hub what to read from PostgreSQL."""

from collections.abc import Callable, Collection, Mapping
from dataclasses import dataclass, field
from typing import NamedTuple
from uuid import UUID

from watchpost.realtime.audiences import Audience
from watchpost.realtime.events import Event


class Notification(NamedTuple):
    """The content of a delivery row. Users with an equal one share an encoded event."""

    topic: str
    subject_id: UUID
    sequence: int
    reason: str
    title: str
    body: str


@dataclass(frozen=True)
class Topic:
    build_event: Callable[[Notification], Event]
    # Called with the subject's id after a batch in which a user confirmed it for the first time.
    on_delivered: Callable[[UUID], None] | None = None


@dataclass(frozen=True)
class SiteState:
    """The event that describes a site's current state, with overrides for single users."""

    event: Event
    events_by_user_id: Mapping[UUID, Event] = field(default_factory=dict)


# Returns a state for each given site id. None stands for the users who have no site.
SiteStateProvider = Callable[[Collection[UUID | None]], Mapping[UUID | None, SiteState]]

# Takes organisation ids, and the versions of the records that it returned before, which it updates.
# Returns an event for each record that has changed since.
ChangeProvider = Callable[[Collection[UUID], dict[UUID, int]], list[tuple[Event, Audience]]]

topics: dict[str, Topic] = {}
change_providers: list[ChangeProvider] = []
site_state_providers: list[SiteStateProvider] = []


def register_topic(name: str, topic: Topic) -> None:
    topics[name] = topic


def register_change_provider(provider: ChangeProvider) -> None:
    """Repeat the provider's changes in each sweep, in case publishing them failed."""
    change_providers.append(provider)


def register_site_state_provider(provider: SiteStateProvider) -> None:
    """Send each socket the provider's event for its site, whenever that event changes."""
    site_state_providers.append(provider)
