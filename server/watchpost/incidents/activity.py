from datetime import datetime

from watchpost.accounts.models import User
from watchpost.activity.entries import MAX_ENTRY_COUNT, ActivityEntry, ActivityKind
from watchpost.incidents.choices import IncidentScope
from watchpost.incidents.selectors import list_incidents


def get_incident_entries(user: User, since: datetime) -> list[ActivityEntry]:
    incidents = list_incidents(user, scope=IncidentScope.MINE).filter(received_at__gte=since)
    return [
        ActivityEntry(
            id=incident.id,
            kind=ActivityKind.INCIDENT,
            title=f"{incident.get_category_display()} reported",
            detail=incident.site.name,
            at=incident.created_at,
        )
        for incident in incidents[:MAX_ENTRY_COUNT]
    ]
