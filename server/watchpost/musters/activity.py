from datetime import datetime

from watchpost.accounts.models import User
from watchpost.activity.entries import MAX_ENTRY_COUNT, ActivityEntry, ActivityKind
from watchpost.musters.models import RollEntry


def get_muster_entries(user: User, since: datetime) -> list[ActivityEntry]:
    entries = RollEntry.objects.filter(user=user, checked_in_at__gte=since)
    rows = entries.order_by("-checked_in_at").values_list(
        "muster_id", "muster__site__name", "checked_in_at"
    )
    return [
        ActivityEntry(
            id=muster_id,
            kind=ActivityKind.MUSTER,
            title="Present at muster",
            detail=site_name,
            at=at,
        )
        for muster_id, site_name, at in rows[:MAX_ENTRY_COUNT]
        if at
    ]
