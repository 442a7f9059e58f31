from typing import Any

from rest_framework import serializers

from watchpost.core.fields import AccuracyField, LatitudeField, LongitudeField
from watchpost.patrols.choices import PatrolView
from watchpost.patrols.models import MAX_FINISH_NOTE_LENGTH

MAX_CODE_LENGTH = 200


class PatrolFilterSerializer(serializers.Serializer[Any]):
    view = serializers.ChoiceField(PatrolView.choices, default=PatrolView.RECENT)
    site_id = serializers.UUIDField(required=False)


class PatrolTimeSerializer(serializers.Serializer[Any]):
    at = serializers.DateTimeField(help_text="The device's time of the action.")


class FinishPatrolSerializer(PatrolTimeSerializer):
    note = serializers.CharField(
        required=False, allow_blank=True, max_length=MAX_FINISH_NOTE_LENGTH
    )


class CheckInLocationSerializer(serializers.Serializer[Any]):
    lat = LatitudeField()
    lng = LongitudeField()
    accuracy_m = AccuracyField()
    is_mocked = serializers.BooleanField()


class CreateCheckInSerializer(PatrolTimeSerializer):
    code = serializers.CharField(max_length=MAX_CODE_LENGTH)
    is_typed = serializers.BooleanField()
    location = CheckInLocationSerializer(allow_null=True)
