from collections.abc import Sequence
from dataclasses import dataclass

from django.db.models import QuerySet

from watchpost.accounts.models import User
from watchpost.core.roles import RESPONDER_ROLES
from watchpost.gate.models import GateEvent, Vehicle
from watchpost.gate.plates import MAX_NGRAM_LENGTH, get_ngrams, get_search_key
from watchpost.uploads.choices import MediaParentType, UploadState
from watchpost.uploads.models import MediaItem
from watchpost.uploads.selectors import get_media_by_parent


@dataclass(frozen=True, kw_only=True)
class EventDetail:
    event: GateEvent
    media: list[MediaItem]

    @property
    def photo_url(self) -> str | None:
        urls = (item.url for item in self.media if item.upload_state == UploadState.UPLOADED)
        return next(urls, None)


def get_visible_events(user: User) -> QuerySet[GateEvent]:
    events = GateEvent.objects.for_organisation(user.organisation_id)
    return events if user.role in RESPONDER_ROLES else events.none()


def list_history(user: User, *, plate: str) -> QuerySet[GateEvent]:
    vehicle = Vehicle.objects.for_organisation(user.organisation_id).filter(plate=plate).first()
    if vehicle is None:
        return GateEvent.objects.order_by("-at").none()
    return vehicle.events.select_related("site").order_by("-at", "-received_at")


def list_vehicles(user: User, *, search: str = "") -> QuerySet[Vehicle]:
    """Return the vehicles whose plate contains `search`, most recently seen first."""
    vehicles = (
        Vehicle.objects.for_organisation(user.organisation_id)
        .select_related("last_site")
        .only("plate", "first_seen", "last_seen", "is_inside", "last_site__name")
        .order_by("-last_seen", "plate")
    )
    if not search:
        return vehicles
    key = get_search_key(search)
    if not key:
        return vehicles.none()
    if len(key) <= MAX_NGRAM_LENGTH:
        return vehicles.filter(search_ngrams__contains=[key])
    # The n-grams select candidates by index, and `search_key` checks their order.
    return vehicles.filter(
        search_ngrams__contains=get_ngrams(key, MAX_NGRAM_LENGTH), search_key__contains=key
    )


def list_vehicles_inside(user: User) -> QuerySet[Vehicle]:
    return list_vehicles(user).filter(is_inside=True)


def build_details(events: Sequence[GateEvent]) -> list[EventDetail]:
    media = get_media_by_parent(MediaParentType.GATE, [event.id for event in events])
    return [EventDetail(event=event, media=media[event.id]) for event in events]
