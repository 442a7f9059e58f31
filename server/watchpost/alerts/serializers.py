"""What the server sends about alerts."""

from typing import Any

from rest_framework import serializers

from watchpost.alerts.choices import (
    AlertAction,
    AlertOutcome,
    AlertStatus,
    AlertType,
    Instruction,
    TimelineKind,
)
from watchpost.core.roles import Role
from watchpost.realtime.choices import DeliveryReason, DeliveryState
from watchpost.realtime.serializers import NoticeSerializer


class AlertReceiptSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    status = serializers.ChoiceField(AlertStatus.choices)
    received_at = serializers.DateTimeField()


class AcknowledgementSerializer(serializers.Serializer[Any]):
    user_id = serializers.UUIDField(source="actor_id")
    user_name = serializers.CharField(source="actor.name")
    at = serializers.DateTimeField()


class AlertSerializer(AlertReceiptSerializer):
    """The part of an alert that is the same for every viewer."""

    type = serializers.ChoiceField(AlertType.choices)
    site_id = serializers.UUIDField(allow_null=True)
    site_name = serializers.CharField(source="site.name", allow_null=True)
    raised_by = serializers.UUIDField(source="raised_by_id")
    raiser_name = serializers.CharField(source="raised_by.name")
    raiser_role = serializers.ChoiceField(Role.choices, source="raised_by.role")
    lat = serializers.FloatField(allow_null=True)
    lng = serializers.FloatField(allow_null=True)
    accuracy_m = serializers.FloatField(allow_null=True)
    located_at = serializers.DateTimeField(allow_null=True)
    created_at = serializers.DateTimeField()
    is_active = serializers.BooleanField()
    is_awaiting_response = serializers.BooleanField()
    acks = AcknowledgementSerializer(many=True)
    outcome = serializers.ChoiceField(AlertOutcome.choices, allow_null=True)
    version = serializers.IntegerField()


class ResponderSerializer(serializers.Serializer[Any]):
    user_id = serializers.UUIDField()
    name = serializers.CharField()
    role = serializers.ChoiceField(Role.choices)
    phone = serializers.CharField(allow_null=True)
    delivery_state = serializers.ChoiceField(DeliveryState.choices, allow_null=True)
    distance_m = serializers.IntegerField(allow_null=True)
    seen_at = serializers.DateTimeField(allow_null=True)
    lat = serializers.FloatField(allow_null=True)
    lng = serializers.FloatField(allow_null=True)


class TimelineEntrySerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(TimelineKind.choices)
    actor_name = serializers.CharField(source="actor.name", allow_null=True)
    at = serializers.DateTimeField()


class AlertDetailSerializer(AlertSerializer):
    """An alert as one user may see it."""

    instruction = serializers.ChoiceField(Instruction.choices, allow_null=True)
    resolution_note = serializers.CharField()
    timeline = TimelineEntrySerializer(many=True)
    allowed_actions = serializers.ListField(child=serializers.ChoiceField(AlertAction.choices))
    raiser_phone = serializers.CharField(allow_null=True)
    recipient_count = serializers.IntegerField()
    delivered_count = serializers.IntegerField()
    first_delivered_at = serializers.DateTimeField(allow_null=True)
    responders = ResponderSerializer(many=True)


class EmergencySerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    site_id = serializers.UUIDField()
    site_name = serializers.CharField()
    instruction = serializers.ChoiceField(Instruction.choices)
    started_at = serializers.DateTimeField()
    is_silent = serializers.BooleanField()


class LiveAlertSerializer(serializers.Serializer[Any]):
    alert = AlertSerializer(source="*")
    sequence = serializers.IntegerField(allow_null=True)
    reason = serializers.ChoiceField(DeliveryReason.choices, allow_null=True)


class LiveStateSerializer(serializers.Serializer[Any]):
    alerts = LiveAlertSerializer(many=True)
    site_id = serializers.UUIDField(allow_null=True)
    emergency = EmergencySerializer(allow_null=True)
    notices = NoticeSerializer(many=True)
