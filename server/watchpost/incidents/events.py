"""Socket events and notices about incidents. None reaches an incident's `hidden_from`."""

from collections.abc import Iterable
from uuid import UUID

from rest_framework import serializers

from watchpost.accounts.models import User
from watchpost.core.roles import SUPERVISOR_ROLES
from watchpost.incidents.models import Incident
from watchpost.realtime.audiences import Audience
from watchpost.realtime.choices import NoticeTopic
from watchpost.realtime.events import EventSerializer, EventTypeField
from watchpost.realtime.publishing import publish_event
from watchpost.realtime.services import send_notice


class IncidentUpdateEventSerializer(EventSerializer):
    type = EventTypeField("incident:update")
    incident_id = serializers.UUIDField()


def publish_update(incident: Incident, *, previous_assignee: User | None = None) -> None:
    previous_assignee_id = previous_assignee.id if previous_assignee else None
    audience = Audience(
        organisation_id=incident.organisation_id,
        user_ids=_collect_ids(incident.reporter_id, incident.assignee_id, previous_assignee_id),
        roles=SUPERVISOR_ROLES,
        excluded_user_ids=_collect_ids(incident.hidden_from_id),
    )
    publish_event(IncidentUpdateEventSerializer.build_event(incident_id=incident.id), audience)


def publish_media_update(incident_id: UUID) -> None:
    publish_update(Incident.objects.defer("search_vector").get(id=incident_id))


def notify_supervisors(incident: Incident, *, actor: User, title: str) -> None:
    supervisors = User.objects.for_organisation(incident.organisation_id).filter(
        role__in=SUPERVISOR_ROLES, is_active=True
    )
    notify_users(incident, supervisors.values_list("id", flat=True), actor=actor, title=title)


def notify_users(incident: Incident, user_ids: Iterable[UUID], *, actor: User, title: str) -> None:
    """Send a notice to all of `user_ids` but `actor`. A lock screen shows no description."""
    send_notice(
        organisation_id=incident.organisation_id,
        user_ids=set(user_ids) - _collect_ids(actor.id, incident.hidden_from_id),
        topic=NoticeTopic.INCIDENT,
        subject_id=incident.id,
        title=title,
        body=f"{incident.get_category_display()} at {incident.site.name}",
    )


def _collect_ids(*user_ids: UUID | None) -> frozenset[UUID]:
    return frozenset(user_id for user_id in user_ids if user_id)
