from datetime import datetime
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from watchpost.core.codes import calculate_code_hash
from watchpost.core.roles import Role
from watchpost.musters.choices import MusterAction, MusterCheckInMethod
from watchpost.musters.models import Muster, RollEntry
from watchpost.visitors.choices import VisitorStatus


# Reads selectors.ANNOTATIONS.
class MusterSerializer(serializers.Serializer[Muster]):
    id = serializers.UUIDField()
    version = serializers.IntegerField()
    site_id = serializers.UUIDField()
    site_name = serializers.CharField()
    code_hash = serializers.SerializerMethodField()
    started_by_name = serializers.CharField()
    started_at = serializers.DateTimeField()
    closed_by_name = serializers.CharField(allow_null=True)
    closed_at = serializers.DateTimeField(allow_null=True)
    present_count = serializers.IntegerField()
    missing_count = serializers.IntegerField()
    is_on_roll = serializers.BooleanField()
    checked_in_at = serializers.DateTimeField(allow_null=True)
    check_in_method = serializers.ChoiceField(MusterCheckInMethod.choices, allow_null=True)
    allowed_actions = serializers.SerializerMethodField()

    def get_code_hash(self, muster: Muster) -> str:
        return calculate_code_hash(muster.assembly_qr_value, salt=muster.site_id)

    @extend_schema_field(serializers.ListField(child=serializers.ChoiceField(MusterAction.choices)))
    def get_allowed_actions(self, muster: Muster) -> list[MusterAction]:
        if muster.closed_at:
            return []
        actions = [] if muster.checked_in_at else [MusterAction.CHECK_IN]
        if muster.is_viewer_supervisor:
            actions += [MusterAction.MARK_PRESENT, MusterAction.CLOSE]
        return actions


class OpenMustersSerializer(serializers.Serializer[Any]):
    results = MusterSerializer(many=True)


# The context holds `duress_raiser_ids`.
class RollEntrySerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    user_id = serializers.UUIDField(allow_null=True)
    name = serializers.CharField()
    role = serializers.ChoiceField(Role.choices, allow_null=True)
    host = serializers.CharField()
    phone = serializers.SerializerMethodField()
    has_duress_alert = serializers.SerializerMethodField()
    is_expected = serializers.BooleanField()
    checked_in_at = serializers.DateTimeField(allow_null=True)
    received_at = serializers.DateTimeField(allow_null=True)
    method = serializers.ChoiceField(MusterCheckInMethod.choices, allow_null=True)
    marked_by_name = serializers.CharField(source="marked_by.name", allow_null=True)
    checked_out_at = serializers.SerializerMethodField()

    def get_phone(self, entry: RollEntry) -> str | None:
        person = entry.user or entry.visitor
        if person is None or self.get_has_duress_alert(entry):
            return None
        return person.phone or None

    def get_has_duress_alert(self, entry: RollEntry) -> bool:
        return entry.user_id in self.context["duress_raiser_ids"]

    def get_checked_out_at(self, entry: RollEntry) -> datetime | None:
        """When a visitor was checked out of the site, which may explain why they are missing."""
        visitor = entry.visitor
        return visitor.acted_at if visitor and visitor.status == VisitorStatus.CHECKED_OUT else None
