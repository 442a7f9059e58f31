from collections.abc import Iterator
from datetime import UTC, datetime

from django.db.models import Q
from django.utils import timezone

from watchpost.accounts.models import User
from watchpost.activity.entries import MAX_ENTRY_COUNT, ActivityEntry, ActivityKind, NoteState
from watchpost.activity.hooks import activity_providers


def list_entries(user: User) -> list[ActivityEntry]:
    """Return the user's entries of their site's day and their open notes, newest first."""
    time_zone = user.current_site.zone_info if user.current_site else UTC
    day_start = timezone.localtime(timezone=time_zone).replace(
        hour=0, minute=0, second=0, microsecond=0
    )
    entries = [entry for result in activity_providers.run(user, day_start) for entry in result]
    entries.sort(key=lambda entry: entry.at, reverse=True)
    return [
        entry
        for index, entry in enumerate(entries)
        if index < MAX_ENTRY_COUNT or entry.note_state in {NoteState.SENT, NoteState.SEEN}
    ]


def list_shift_entries(user: User, since: datetime) -> Iterator[ActivityEntry]:
    shifts = user.shifts.filter(Q(ended_at=None) | Q(ended_at__gte=since))
    shifts = shifts.select_related("site", "ended_by")
    for shift in shifts.order_by("-started_at")[:MAX_ENTRY_COUNT]:
        end_title = f"Shift ended by {shift.ended_by.name}" if shift.ended_by else "Shift ended"
        for kind, title, at in (
            (ActivityKind.SHIFT_START, "Shift started", shift.started_at),
            (ActivityKind.SHIFT_END, end_title, shift.ended_at),
        ):
            if at is not None and at >= since:
                yield ActivityEntry(
                    id=shift.id, kind=kind, title=title, detail=shift.site.name, at=at
                )
