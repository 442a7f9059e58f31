from collections.abc import Iterable
from uuid import UUID

from watchpost.core.roles import SUPERVISOR_ROLES
from watchpost.patrols.models import PatrolRun
from watchpost.patrols.serializers import PatrolRunSummarySerializer
from watchpost.realtime.audiences import Audience
from watchpost.realtime.events import EventSerializer, EventTypeField
from watchpost.realtime.publishing import publish_event


class PatrolProgressEventSerializer(EventSerializer):
    type = EventTypeField("patrol:progress")
    run = PatrolRunSummarySerializer()


class PatrolUpdateEventSerializer(EventSerializer):
    type = EventTypeField("patrol:update")


def publish_progress(run: PatrolRun) -> None:
    """Send the summary of a run that has started, gained a check-in or finished."""
    publish_event(
        PatrolProgressEventSerializer.build_event(run=run),
        _build_audience(run.organisation_id, [run.officer_id]),
    )


def publish_update(organisation_id: UUID, officer_ids: Iterable[UUID]) -> None:
    """Make supervisors and `officer_ids` refetch, because a run has entered or left a list."""
    publish_event(
        PatrolUpdateEventSerializer.build_event(), _build_audience(organisation_id, officer_ids)
    )


def _build_audience(organisation_id: UUID, officer_ids: Iterable[UUID]) -> Audience:
    return Audience(
        organisation_id=organisation_id, user_ids=frozenset(officer_ids), roles=SUPERVISOR_ROLES
    )
