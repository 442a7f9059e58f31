"""What supervisors' dashboards are told about shifts."""

from rest_framework import serializers

from watchpost.core.roles import SUPERVISOR_ROLES
from watchpost.realtime.audiences import Audience
from watchpost.realtime.events import EventSerializer, EventTypeField
from watchpost.realtime.publishing import publish_event
from watchpost.shifts.models import LivePosition, Shift
from watchpost.shifts.serializers import PositionSerializer


class ShiftUpdateEventSerializer(EventSerializer):
    type = EventTypeField("shift:update")


class LocationUpdateEventSerializer(EventSerializer):
    type = EventTypeField("location:update")
    user_id = serializers.UUIDField()
    name = serializers.CharField()
    site_id = serializers.UUIDField()
    position = PositionSerializer(allow_null=True)


def publish_shift_update(shift: Shift) -> None:
    publish_event(ShiftUpdateEventSerializer.build_event(), _build_audience(shift))


def publish_position(shift: Shift, position: LivePosition | None) -> None:
    event = LocationUpdateEventSerializer.build_event(
        user_id=shift.user_id, name=shift.user.name, site_id=shift.site_id, position=position
    )
    publish_event(event, _build_audience(shift))


def _build_audience(shift: Shift) -> Audience:
    return Audience.for_roles(shift.organisation_id, SUPERVISOR_ROLES)
