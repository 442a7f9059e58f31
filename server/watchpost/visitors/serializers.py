from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from watchpost.visitors import rules
from watchpost.visitors.choices import VisitorAction, VisitorStatus
from watchpost.visitors.models import Visitor, VisitorTimelineEntry


class VisitorSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    site_id = serializers.UUIDField()
    site_name = serializers.CharField(source="site.name")
    name = serializers.CharField()
    phone = serializers.CharField()
    host = serializers.CharField()
    purpose = serializers.CharField()
    expected_at = serializers.DateTimeField()
    is_walk_in = serializers.BooleanField()
    is_no_show = serializers.BooleanField()
    status = serializers.ChoiceField(VisitorStatus.choices)
    reject_reason = serializers.SerializerMethodField()
    acted_by = serializers.UUIDField(source="acted_by_id")
    acted_by_name = serializers.CharField(source="acted_by.name")
    acted_at = serializers.DateTimeField()
    allowed_actions = serializers.SerializerMethodField()

    def get_reject_reason(self, visitor: Visitor) -> str | None:
        return visitor.reject_reason or None

    @extend_schema_field(
        serializers.ListField(child=serializers.ChoiceField(VisitorAction.choices))
    )
    def get_allowed_actions(self, visitor: Visitor) -> list[VisitorAction]:
        return rules.get_allowed_actions(visitor, self.context["request"].user)


class VisitorTimelineEntrySerializer(serializers.Serializer[VisitorTimelineEntry]):
    status = serializers.ChoiceField(VisitorStatus.choices)
    actor_name = serializers.CharField(source="actor.name")
    at = serializers.DateTimeField()


class VisitorDetailSerializer(VisitorSerializer):
    timeline = VisitorTimelineEntrySerializer(many=True)


class VisitorCountsSerializer(serializers.Serializer[Any]):
    pending_count = serializers.IntegerField()
    approved_count = serializers.IntegerField()
    on_site_count = serializers.IntegerField()
    first_pending_at = serializers.DateTimeField(allow_null=True)
    first_approved_at = serializers.DateTimeField(allow_null=True)
