"""Loads what the response serializers read, in a constant number of queries."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from django.shortcuts import get_object_or_404

from watchpost.accounts.models import User
from watchpost.alerts.selectors import get_visible_alerts
from watchpost.incidents.choices import IncidentAction
from watchpost.incidents.models import Incident, IncidentTimelineEntry, ResponseNote, Witness
from watchpost.incidents.rules import get_allowed_actions
from watchpost.incidents.selectors import get_visible_incidents
from watchpost.uploads.choices import MediaParentType
from watchpost.uploads.models import MediaItem
from watchpost.uploads.selectors import get_media_by_parent

MAX_TIMELINE_LENGTH = 200


@dataclass(frozen=True, kw_only=True)
class IncidentSummary:
    incident: Incident
    media: list[MediaItem]

    @property
    def media_count(self) -> int:
        return len(self.media)


@dataclass(frozen=True, kw_only=True)
class IncidentDetail(IncidentSummary):
    # The source alert, if the viewer may open it.
    alert_id: UUID | None
    timeline: list[IncidentTimelineEntry]
    witnesses: list[Witness]
    notes: list[ResponseNote]
    allowed_actions: list[IncidentAction]


def build_summaries(incidents: Sequence[Incident]) -> list[IncidentSummary]:
    media = get_media_by_parent(MediaParentType.INCIDENT, [incident.id for incident in incidents])
    return [IncidentSummary(incident=incident, media=media[incident.id]) for incident in incidents]


def get_incident_detail(incident_id: UUID, user: User) -> IncidentDetail:
    incidents = get_visible_incidents(user).select_related(
        "site", "reporter", "assignee", "hidden_from"
    )
    incident = get_object_or_404(incidents, id=incident_id)
    is_alert_visible = (
        incident.alert_id is not None
        and get_visible_alerts(user).filter(id=incident.alert_id).exists()
    )
    newest_entries = incident.timeline.select_related("actor", "assignee").order_by("-at")
    return IncidentDetail(
        incident=incident,
        media=get_media_by_parent(MediaParentType.INCIDENT, [incident.id])[incident.id],
        alert_id=incident.alert_id if is_alert_visible else None,
        timeline=list(newest_entries[:MAX_TIMELINE_LENGTH])[::-1],
        witnesses=list(incident.witnesses.select_related("confirmed_by")),
        notes=list(incident.notes.select_related("author")),
        allowed_actions=get_allowed_actions(incident, user),
    )
