from typing import Any

from rest_framework import serializers

from watchpost.core.fields import (
    AccuracyField,
    LatitudeField,
    LongitudeField,
    OrganisationRelatedField,
)
from watchpost.shifts.models import Shift
from watchpost.sites.models import Site


class ShiftSerializer(serializers.ModelSerializer[Shift]):
    site_id = serializers.UUIDField()

    class Meta:
        model = Shift
        fields = ["id", "site_id", "started_at", "ended_at", "share_location"]


class CurrentShiftSerializer(serializers.Serializer[Any]):
    shift = ShiftSerializer(allow_null=True)


class StartShiftSerializer(serializers.Serializer[Any]):
    site_id = OrganisationRelatedField(source="site", queryset=Site.objects.unarchived())


class UpdateShiftSerializer(serializers.Serializer[Any]):
    share_location = serializers.BooleanField()


class PositionSerializer(serializers.Serializer[Any]):
    lat = LatitudeField()
    lng = LongitudeField()
    accuracy_m = AccuracyField()
    at = serializers.DateTimeField()
