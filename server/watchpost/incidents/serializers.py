"""Response serializers for incidents."""

from typing import Any

from django.utils.text import Truncator
from rest_framework import serializers

from watchpost.core.roles import Role
from watchpost.incidents.choices import (
    IncidentAction,
    IncidentCategory,
    IncidentSeverity,
    IncidentStatus,
    IncidentTimelineKind,
)
from watchpost.incidents.details import IncidentSummary
from watchpost.uploads.serializers import MediaItemSerializer

MAX_EXCERPT_LENGTH = 160


class IncidentSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="incident.id")
    category = serializers.ChoiceField(IncidentCategory.choices, source="incident.category")
    severity = serializers.ChoiceField(IncidentSeverity.choices, source="incident.severity")
    status = serializers.ChoiceField(IncidentStatus.choices, source="incident.status")
    excerpt = serializers.SerializerMethodField()
    site_id = serializers.UUIDField(source="incident.site_id")
    site_name = serializers.CharField(source="incident.site.name")
    reporter_id = serializers.UUIDField(source="incident.reporter_id")
    reporter_name = serializers.CharField(source="incident.reporter.name")
    assignee_id = serializers.UUIDField(source="incident.assignee_id", allow_null=True)
    assignee_name = serializers.CharField(source="incident.assignee.name", allow_null=True)
    created_at = serializers.DateTimeField(source="incident.created_at")
    received_at = serializers.DateTimeField(source="incident.received_at")
    closed_at = serializers.DateTimeField(source="incident.closed_at", allow_null=True)
    media_count = serializers.IntegerField()

    def get_excerpt(self, summary: IncidentSummary) -> str:
        single_line = " ".join(summary.incident.description.split())
        return Truncator(single_line).chars(MAX_EXCERPT_LENGTH)


class IncidentTimelineEntrySerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(IncidentTimelineKind.choices)
    actor_name = serializers.CharField(source="actor.name")
    assignee_name = serializers.CharField(source="assignee.name", allow_null=True)
    at = serializers.DateTimeField()


class WitnessSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    contact = serializers.CharField()
    confirmed = serializers.BooleanField(source="is_confirmed")
    confirmed_by = serializers.UUIDField(source="confirmed_by_id", allow_null=True)
    confirmed_by_name = serializers.CharField(source="confirmed_by.name", allow_null=True)
    confirmed_at = serializers.DateTimeField(allow_null=True)


class ResponseNoteSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    author_id = serializers.UUIDField()
    author_name = serializers.CharField(source="author.name")
    text = serializers.CharField()
    at = serializers.DateTimeField()


class IncidentDetailSerializer(IncidentSerializer):
    """An incident as one user may see it."""

    description = serializers.CharField(source="incident.description")
    alert_id = serializers.UUIDField(allow_null=True)
    hidden_from_name = serializers.CharField(source="incident.hidden_from.name", allow_null=True)
    timeline = IncidentTimelineEntrySerializer(many=True)
    media = MediaItemSerializer(many=True)
    witnesses = WitnessSerializer(many=True)
    notes = ResponseNoteSerializer(many=True)
    allowed_actions = serializers.ListField(child=serializers.ChoiceField(IncidentAction.choices))


class IncidentAssigneeSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    role = serializers.ChoiceField(Role.choices)
    site_name = serializers.CharField(source="current_site.name", allow_null=True)
    is_on_shift = serializers.BooleanField()
