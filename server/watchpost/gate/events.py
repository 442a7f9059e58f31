from uuid import UUID

from rest_framework import serializers

from watchpost.core.roles import RESPONDER_ROLES, SUPERVISOR_ROLES
from watchpost.gate.models import GateEvent
from watchpost.realtime.audiences import Audience
from watchpost.realtime.events import EventSerializer, EventTypeField
from watchpost.realtime.publishing import publish_event


class GateUpdateEventSerializer(EventSerializer):
    type = EventTypeField("gate:update")
    vehicle_id = serializers.UUIDField()


def publish_update(event: GateEvent) -> None:
    audience = Audience(
        organisation_id=event.organisation_id,
        roles=SUPERVISOR_ROLES,
        site_id=event.site_id,
        site_roles=RESPONDER_ROLES,
    )
    publish_event(GateUpdateEventSerializer.build_event(vehicle_id=event.vehicle_id), audience)


def publish_photo_update(event_id: UUID) -> None:
    publish_update(GateEvent.objects.get(id=event_id))
