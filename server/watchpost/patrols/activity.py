from datetime import datetime

from watchpost.accounts.models import User
from watchpost.activity.entries import MAX_ENTRY_COUNT, ActivityEntry, ActivityKind
from watchpost.patrols.selectors import MAX_WINDOW


def get_patrol_entries(user: User, since: datetime) -> list[ActivityEntry]:
    runs = user.patrol_runs.filter(scheduled_at__gte=since - MAX_WINDOW, started_at__gte=since)
    return [
        ActivityEntry(
            id=run.id,
            kind=ActivityKind.PATROL,
            title=f"Patrol: {run.name}",
            detail=f"{run.checked_in_count} of {run.checkpoint_count} checked in",
            at=run.started_at,
        )
        for run in runs.order_by("-started_at")[:MAX_ENTRY_COUNT]
        if run.started_at
    ]
