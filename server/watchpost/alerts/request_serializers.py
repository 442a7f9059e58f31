"""What phones send about alerts."""

from typing import Any

from django.db import models
from rest_framework import serializers

from watchpost.alerts.choices import AlertOutcome, AlertType, Instruction
from watchpost.alerts.models import MAX_RESOLUTION_NOTE_LENGTH
from watchpost.core.fields import AccuracyField, LatitudeField, LongitudeField


class AlertListState(models.TextChoices):
    ACTIVE = "active"
    CLOSED = "closed"


class RaiseAlertSerializer(serializers.Serializer[Any]):
    """Only `id` and `type` can fail validation. Any other invalid value is dropped."""

    id = serializers.UUIDField()
    type = serializers.ChoiceField(AlertType.choices)
    site_id = serializers.UUIDField(required=False, allow_null=True)
    created_at = serializers.DateTimeField(required=False, allow_null=True)
    lat = LatitudeField(required=False, allow_null=True)
    lng = LongitudeField(required=False, allow_null=True)
    accuracy_m = AccuracyField(required=False, allow_null=True)
    located_at = serializers.DateTimeField(required=False, allow_null=True)

    def to_internal_value(self, data: Any) -> Any:
        try:
            return super().to_internal_value(data)
        except serializers.ValidationError as error:
            if not isinstance(data, dict):
                raise
            optional_names = {name for name, field in self.fields.items() if not field.required}
            dropped_names = optional_names.intersection(error.detail)
            return super().to_internal_value(
                {name: value for name, value in data.items() if name not in dropped_names}
            )


class AlertLocationSerializer(serializers.Serializer[Any]):
    lat = LatitudeField()
    lng = LongitudeField()
    accuracy_m = AccuracyField()
    located_at = serializers.DateTimeField()


class EscalateAlertSerializer(serializers.Serializer[Any]):
    instruction = serializers.ChoiceField(Instruction.choices)


class ResolveAlertSerializer(serializers.Serializer[Any]):
    outcome = serializers.ChoiceField(AlertOutcome.choices)
    note = serializers.CharField(
        max_length=MAX_RESOLUTION_NOTE_LENGTH, allow_blank=True, required=False
    )


class AlertListQuerySerializer(serializers.Serializer[Any]):
    state = serializers.ChoiceField(AlertListState.choices, default=AlertListState.ACTIVE.value)
    site_id = serializers.UUIDField(required=False)
