from typing import Any

from rest_framework import serializers

from watchpost.core.roles import Role
from watchpost.core.search import MAX_SEARCH_LENGTH
from watchpost.patrols.serializers import FlaggedCheckInSerializer, PatrolRunSummarySerializer
from watchpost.shifts.models import Shift
from watchpost.shifts.serializers import PositionSerializer


class DashboardQuerySerializer(serializers.Serializer[Any]):
    site_id = serializers.UUIDField(required=False)


class OpenShiftQuerySerializer(DashboardQuerySerializer):
    search = serializers.CharField(required=False, allow_blank=True, max_length=MAX_SEARCH_LENGTH)
    is_disconnected = serializers.BooleanField(required=False)


class OfficerPositionSerializer(PositionSerializer):
    user_id = serializers.UUIDField()
    name = serializers.CharField()


class DashboardSerializer(serializers.Serializer[Any]):
    open_alert_count = serializers.IntegerField()
    open_incident_count = serializers.IntegerField()
    active_run_count = serializers.IntegerField()
    on_shift_count = serializers.IntegerField()
    disconnected_count = serializers.IntegerField()
    active_runs = PatrolRunSummarySerializer(many=True)
    missed_run_count = serializers.IntegerField()
    missed_runs = PatrolRunSummarySerializer(many=True)
    flagged_check_in_count = serializers.IntegerField()
    flagged_check_ins = FlaggedCheckInSerializer(many=True)
    positions = OfficerPositionSerializer(many=True)


# The context holds `connected_user_ids` and `duress_raiser_ids`.
class OpenShiftSerializer(serializers.ModelSerializer[Shift]):
    user_id = serializers.UUIDField()
    name = serializers.CharField(source="user.name")
    role = serializers.ChoiceField(Role.choices, source="user.role")
    phone = serializers.SerializerMethodField()
    site_name = serializers.CharField(source="site.name")
    is_connected = serializers.SerializerMethodField()
    position = PositionSerializer(source="live_position", allow_null=True)

    class Meta:
        model = Shift
        fields = [
            "id",
            "user_id",
            "name",
            "role",
            "phone",
            "site_name",
            "started_at",
            "is_connected",
            "position",
        ]

    def get_phone(self, shift: Shift) -> str | None:
        if shift.user_id in self.context["duress_raiser_ids"]:
            return None
        return shift.user.phone or None

    def get_is_connected(self, shift: Shift) -> bool:
        return shift.user_id in self.context["connected_user_ids"]
