from typing import Any

from rest_framework import serializers

from watchpost.core.fields import OrganisationRelatedField
from watchpost.gate.models import MAX_NOTE_LENGTH, MAX_OCR_TEXT_LENGTH, GateDirection
from watchpost.gate.plates import PLATE_RULE_MESSAGE, normalise_plate
from watchpost.gate.selectors import EventDetail
from watchpost.sites.models import Site
from watchpost.uploads.serializers import MediaItemSerializer

MAX_PLATE_TEXT_LENGTH = 40


class PlateSerializer(serializers.Serializer[Any]):
    plate = serializers.CharField(
        max_length=MAX_PLATE_TEXT_LENGTH,
        error_messages={"blank": PLATE_RULE_MESSAGE, "max_length": PLATE_RULE_MESSAGE},
    )

    def validate_plate(self, value: str) -> str:
        plate = normalise_plate(value)
        if plate is None:
            raise serializers.ValidationError(PLATE_RULE_MESSAGE)
        return plate


class RecordGateEventSerializer(PlateSerializer):
    id = serializers.UUIDField()
    # Archived sites are accepted, because a queued event can arrive days late.
    site_id = OrganisationRelatedField(source="site", queryset=Site.objects.all())
    direction = serializers.ChoiceField(GateDirection.choices)
    at = serializers.DateTimeField(required=False)
    ocr_text = serializers.CharField(
        max_length=MAX_OCR_TEXT_LENGTH,
        trim_whitespace=False,
        allow_blank=True,
        allow_null=True,
        required=False,
    )
    note = serializers.CharField(
        max_length=MAX_NOTE_LENGTH, allow_blank=True, allow_null=True, required=False
    )


class VehicleQuerySerializer(serializers.Serializer[Any]):
    search = serializers.CharField(
        max_length=MAX_PLATE_TEXT_LENGTH, allow_blank=True, required=False
    )


class VehicleSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    plate = serializers.CharField()
    first_seen = serializers.DateTimeField()
    last_seen = serializers.DateTimeField()
    last_site_id = serializers.UUIDField()
    last_site_name = serializers.CharField(source="last_site.name")
    is_inside = serializers.BooleanField()


# OpenAPI names a page after its rows, and the on-site page has an extra field.
class OnSiteVehicleSerializer(VehicleSerializer):
    pass


class GateEventSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="event.id")
    vehicle_id = serializers.UUIDField(source="event.vehicle_id")
    plate = serializers.CharField(source="event.vehicle.plate")
    site_id = serializers.UUIDField(source="event.site_id")
    site_name = serializers.CharField(source="event.site.name")
    direction = serializers.ChoiceField(GateDirection.choices, source="event.direction")
    officer_id = serializers.UUIDField(source="event.officer_id")
    officer_name = serializers.CharField(source="event.officer_name")
    at = serializers.DateTimeField(source="event.at")
    received_at = serializers.DateTimeField(source="event.received_at")
    ocr_text = serializers.SerializerMethodField()
    note = serializers.SerializerMethodField()
    photo_url = serializers.CharField(allow_null=True)
    media = MediaItemSerializer(many=True)

    def get_ocr_text(self, detail: EventDetail) -> str | None:
        return detail.event.ocr_text or None

    def get_note(self, detail: EventDetail) -> str | None:
        return detail.event.note or None
