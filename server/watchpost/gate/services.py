from datetime import datetime, timedelta
from uuid import UUID

from django.db import IntegrityError, transaction
from django.utils import timezone
from rest_framework.exceptions import PermissionDenied

from watchpost.accounts.models import User
from watchpost.accounts.selectors import lock_user
from watchpost.core.errors import ConflictError
from watchpost.gate import events
from watchpost.gate.models import GateDirection, GateEvent, Vehicle
from watchpost.gate.plates import get_indexed_ngrams, get_search_key
from watchpost.sites.models import Site

MAX_EVENT_AGE = timedelta(days=365)


@transaction.atomic
def record_event(
    *,
    user: User,
    id: UUID,
    plate: str,
    site: Site,
    direction: str,
    at: datetime | None = None,
    ocr_text: str | None = None,
    note: str | None = None,
) -> tuple[GateEvent, bool]:
    """Return the event and whether it is new. `plate` must be normalised."""
    # A retry that overlaps the first request waits here, and then finds its event.
    lock_user(user)
    if event := GateEvent.objects.filter(id=id, officer=user).first():
        return event, False

    now = timezone.now()
    # A time in the future would outrank every real movement until it had passed.
    if at is None or not now - MAX_EVENT_AGE <= at <= now:
        at = now
    vehicle = _update_vehicle(plate=plate, site=site, direction=direction, at=at)
    try:
        event = GateEvent.objects.create(
            id=id,
            organisation_id=user.organisation_id,
            vehicle=vehicle,
            site=site,
            direction=direction,
            officer=user,
            officer_name=user.name,
            at=at,
            # Read under the vehicle's lock, so that the history breaks ties as the vehicle does.
            received_at=timezone.now(),
            ocr_text=ocr_text or "",
            note=note or "",
        )
    except IntegrityError as error:
        raise ConflictError("This couldn't be saved. Log the vehicle again.") from error
    events.publish_update(event)
    return event, True


def check_attachment(user: User, event: GateEvent, queued_duration: timedelta | None) -> None:
    if event.officer_id != user.id:
        raise PermissionDenied("Only the officer who logged the vehicle can add its photo.")


def _update_vehicle(*, plate: str, site: Site, direction: str, at: datetime) -> Vehicle:
    """Create or lock the vehicle, and apply the movement unless a later one is stored."""
    is_inside = direction == GateDirection.ENTRY
    search_key = get_search_key(plate)
    # When two officers create it at once, the unique constraint makes the second one read it.
    vehicle, is_new = Vehicle.objects.select_for_update().get_or_create(
        organisation_id=site.organisation_id,
        plate=plate,
        defaults={
            "first_seen": at,
            "last_seen": at,
            "last_site": site,
            "is_inside": is_inside,
            "search_key": search_key,
            "search_ngrams": get_indexed_ngrams(search_key),
        },
    )
    if is_new:
        return vehicle
    vehicle.first_seen = min(vehicle.first_seen, at)
    if at >= vehicle.last_seen:
        vehicle.last_seen, vehicle.last_site, vehicle.is_inside = at, site, is_inside
    vehicle.save(update_fields=["first_seen", "last_seen", "last_site", "is_inside"])
    return vehicle
