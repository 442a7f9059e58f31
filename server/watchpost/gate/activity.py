from datetime import datetime

from watchpost.accounts.models import User
from watchpost.activity.entries import MAX_ENTRY_COUNT, ActivityEntry, ActivityKind
from watchpost.gate.selectors import get_visible_events


def get_gate_entries(user: User, since: datetime) -> list[ActivityEntry]:
    """Each title is exactly the plate, by which the app opens the vehicle's history."""
    events = get_visible_events(user).filter(officer=user, at__gte=since).order_by("-at")
    return [
        ActivityEntry(
            id=event.id,
            kind=ActivityKind.GATE,
            title=event.vehicle.plate,
            detail=f"{event.get_direction_display()} at {event.site.name}",
            at=event.at,
        )
        for event in events.select_related("vehicle", "site")[:MAX_ENTRY_COUNT]
    ]
