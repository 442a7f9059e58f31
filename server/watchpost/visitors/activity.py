from datetime import datetime
from uuid import UUID

from watchpost.accounts.models import User
from watchpost.activity.entries import MAX_ENTRY_COUNT, ActivityEntry, ActivityKind
from watchpost.visitors.models import VisitorTimelineEntry


def get_visitor_entries(user: User, since: datetime) -> list[ActivityEntry]:
    """Return one entry per visitor: the latest status that `user` set."""
    timeline = VisitorTimelineEntry.objects.filter(actor=user, at__gte=since)
    entries: dict[UUID, ActivityEntry] = {}
    for entry in timeline.select_related("visitor").order_by("-at")[:MAX_ENTRY_COUNT]:
        entries.setdefault(
            entry.visitor_id,
            ActivityEntry(
                id=entry.visitor_id,
                kind=ActivityKind.VISITOR,
                title=f"Visitor {entry.get_status_display()}",
                detail=entry.visitor.name,
                at=entry.at,
            ),
        )
    return list(entries.values())
