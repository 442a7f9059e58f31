from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from watchpost.alerts.selectors import get_duress_raiser_ids
from watchpost.core.codes import calculate_code_hash
from watchpost.patrols import rules
from watchpost.patrols.choices import FlagReason, PatrolAction
from watchpost.patrols.models import CheckIn, PatrolRun, RunCheckpoint


class PatrolRunSummarySerializer(serializers.ModelSerializer[PatrolRun]):
    schedule_id = serializers.UUIDField()
    site_id = serializers.UUIDField()
    site_name = serializers.CharField(source="site.name")
    officer_id = serializers.UUIDField()
    officer_name = serializers.CharField(source="officer.name")
    opens_at = serializers.DateTimeField()

    class Meta:
        model = PatrolRun
        fields = [
            "id",
            "version",
            "name",
            "status",
            "schedule_id",
            "site_id",
            "site_name",
            "officer_id",
            "officer_name",
            "scheduled_at",
            "opens_at",
            "window_ends_at",
            "started_at",
            "ended_at",
            "last_check_in_at",
            "checkpoint_count",
            "checked_in_count",
            "flagged_count",
        ]


class CheckInSerializer(serializers.ModelSerializer[CheckIn]):
    flagged = serializers.BooleanField()
    flag_reason = serializers.ChoiceField(FlagReason.choices, allow_null=True)

    class Meta:
        model = CheckIn
        fields = [
            "id",
            "at",
            "received_at",
            "lat",
            "lng",
            "accuracy_m",
            "distance_m",
            "flagged",
            "flag_reason",
            "is_typed",
        ]


class FlaggedCheckInSerializer(CheckInSerializer):
    run_id = serializers.UUIDField()
    run_name = serializers.CharField(source="run.name")
    site_id = serializers.UUIDField(source="run.site_id")
    officer_name = serializers.CharField(source="run.officer.name")
    checkpoint_label = serializers.CharField(source="run_checkpoint.label")

    class Meta:
        model = CheckIn
        fields = [
            *CheckInSerializer.Meta.fields,
            "run_id",
            "run_name",
            "site_id",
            "officer_name",
            "checkpoint_label",
        ]


class RunCheckpointSerializer(serializers.ModelSerializer[RunCheckpoint]):
    id = serializers.UUIDField(source="checkpoint_id")
    code_hash = serializers.SerializerMethodField()
    check_in = CheckInSerializer(allow_null=True)

    class Meta:
        model = RunCheckpoint
        fields = ["id", "label", "code_hash", "check_in"]

    def get_code_hash(self, checkpoint: RunCheckpoint) -> str:
        return calculate_code_hash(checkpoint.qr_value, salt=checkpoint.checkpoint_id)


class PatrolRunSerializer(PatrolRunSummarySerializer):
    officer_phone = serializers.SerializerMethodField()
    checkpoints = RunCheckpointSerializer(many=True)
    allowed_actions = serializers.SerializerMethodField()

    class Meta:
        model = PatrolRun
        fields = [
            *PatrolRunSummarySerializer.Meta.fields,
            "officer_phone",
            "is_superseded",
            "finish_note",
            "checkpoints",
            "allowed_actions",
        ]

    def get_officer_phone(self, run: PatrolRun) -> str:
        """Empty on the viewer's own run, and while its officer must not be called."""
        viewer = self.context["request"].user
        if run.officer_id == viewer.id or run.officer_id in get_duress_raiser_ids(viewer):
            return ""
        return run.officer.phone

    @extend_schema_field(serializers.ListField(child=serializers.ChoiceField(PatrolAction.choices)))
    def get_allowed_actions(self, run: PatrolRun) -> list[PatrolAction]:
        return rules.get_allowed_actions(run, self.context["request"].user.id)
