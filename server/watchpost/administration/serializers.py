"""One serializer reads and writes each resource. Rules across fields are in `resources`."""

from typing import Any

from django.db import models
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from watchpost.accounts.models import Organisation, SignInMethod, User
from watchpost.accounts.serializers import NewPasswordField
from watchpost.administration import fields
from watchpost.administration.resources import schedules, users
from watchpost.audit.models import AuditEntry
from watchpost.contacts.models import EmergencyContact
from watchpost.core.fields import LatitudeField, LongitudeField, OrganisationRelatedField
from watchpost.core.roles import Role
from watchpost.core.text_fields import LineField, PhoneNumberField
from watchpost.patrols import models as patrols
from watchpost.sites.models import Site


class SiteIdField(OrganisationRelatedField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(queryset=Site.objects.unarchived(), **kwargs)


class AdminSiteSerializer(serializers.ModelSerializer[Site]):
    name = LineField(max_length=fields.MAX_NAME_LENGTH)
    state = LineField(max_length=fields.MAX_STATE_LENGTH)
    time_zone = fields.TimeZoneField(max_length=64)
    lat = LatitudeField()
    lng = LongitudeField()

    class Meta:
        model = Site
        fields = ["id", "name", "state", "time_zone", "lat", "lng", "assembly_qr_value"]
        read_only_fields = ["assembly_qr_value"]


class AdminUserSerializer(serializers.ModelSerializer[User]):
    name = LineField(max_length=fields.MAX_NAME_LENGTH)
    email = serializers.EmailField(max_length=fields.MAX_EMAIL_LENGTH)
    phone = PhoneNumberField(required=False, allow_blank=True)
    site_id = SiteIdField(source="assigned_site", required=False, allow_null=True)
    site_name = serializers.CharField(source="assigned_site.name", read_only=True, allow_null=True)
    initial_password = NewPasswordField(
        write_only=True, required=False, help_text="On creation only. Omit it for single sign-on."
    )
    has_password = serializers.BooleanField(read_only=True)
    allowed_actions = serializers.SerializerMethodField()

    class Meta:
        model = User
        fields = [
            "id",
            "name",
            "email",
            "phone",
            "role",
            "site_id",
            "site_name",
            "is_active",
            "initial_password",
            "has_password",
            "must_change_password",
            "allowed_actions",
        ]
        read_only_fields = ["must_change_password"]

    @extend_schema_field(
        serializers.ListField(child=serializers.ChoiceField(users.UserAction.choices))
    )
    def get_allowed_actions(self, user: User) -> list[users.UserAction]:
        return users.list_allowed_actions(self.context["request"].user, user)


class ResetPasswordSerializer(serializers.Serializer[Any]):
    password = NewPasswordField()


class AdminCheckpointSerializer(serializers.ModelSerializer[patrols.Checkpoint]):
    site_id = SiteIdField(source="site")
    site_name = serializers.CharField(source="site.name", read_only=True)
    label = LineField(max_length=patrols.MAX_NAME_LENGTH)  # type: ignore[assignment]
    lat = LatitudeField()
    lng = LongitudeField()

    class Meta:
        model = patrols.Checkpoint
        fields = ["id", "site_id", "site_name", "label", "lat", "lng", "qr_value"]
        read_only_fields = ["qr_value"]


class SiteCheckpointsSerializer(serializers.Serializer[Any]):
    results = AdminCheckpointSerializer(many=True)


class AdminScheduleSerializer(serializers.ModelSerializer[patrols.PatrolSchedule]):
    name = LineField(max_length=patrols.MAX_NAME_LENGTH)
    site_id = SiteIdField(source="site")
    site_name = serializers.CharField(source="site.name", read_only=True)
    assignee_id = OrganisationRelatedField(source="assignee", queryset=User.objects.unarchived())
    assignee_name = serializers.CharField(source="assignee.name", read_only=True)
    has_eligible_assignee = serializers.SerializerMethodField()
    checkpoint_ids = serializers.ListField(
        child=serializers.UUIDField(),
        min_length=1,
        max_length=patrols.MAX_SCHEDULE_CHECKPOINT_COUNT,
    )
    start_time = fields.LocalTimeField(help_text="HH:mm in the site's time zone.")
    weekdays = serializers.ListField(
        child=serializers.IntegerField(min_value=1, max_value=7),
        min_length=1,
        max_length=7,
        help_text="Monday is 1 and Sunday is 7.",
    )
    window_min = serializers.IntegerField(
        min_value=patrols.MIN_WINDOW_MIN, max_value=patrols.MAX_WINDOW_MIN
    )

    class Meta:
        model = patrols.PatrolSchedule
        fields = [
            "id",
            "name",
            "site_id",
            "site_name",
            "assignee_id",
            "assignee_name",
            "has_eligible_assignee",
            "checkpoint_ids",
            "start_time",
            "weekdays",
            "window_min",
        ]

    def get_has_eligible_assignee(self, schedule: patrols.PatrolSchedule) -> bool:
        return schedules.has_eligible_assignee(schedule)

    def validate_weekdays(self, weekdays: list[int]) -> list[int]:
        return sorted(set(weekdays))


class AdminContactSerializer(serializers.ModelSerializer[EmergencyContact]):
    label = LineField(max_length=fields.MAX_NAME_LENGTH)  # type: ignore[assignment]
    number = PhoneNumberField()
    state = LineField(
        max_length=fields.MAX_STATE_LENGTH, required=False, allow_blank=True, allow_null=True
    )

    class Meta:
        model = EmergencyContact
        fields = ["id", "scope", "state", "service", "label", "number"]


class DeletionPreviewSerializer(serializers.Serializer[Any]):
    effects = serializers.ListField(child=serializers.CharField())
    refusal = serializers.CharField(allow_null=True)


class OrganisationSettingsSerializer(serializers.ModelSerializer[Organisation]):
    class Meta:
        model = Organisation
        fields = ["acknowledgement_timeout_seconds"]
        extra_kwargs = {"acknowledgement_timeout_seconds": {"required": True}}


class AdminOverviewSerializer(serializers.Serializer[Any]):
    acknowledgement_timeout_seconds = serializers.IntegerField()
    has_sso = serializers.BooleanField()
    site_count = serializers.IntegerField()
    user_count = serializers.IntegerField()
    supervisor_count = serializers.IntegerField(help_text="Active supervisors only.")
    checkpoint_count = serializers.IntegerField()
    schedule_count = serializers.IntegerField()
    contact_count = serializers.IntegerField()


class TimeZoneListSerializer(serializers.Serializer[Any]):
    names = serializers.ListField(child=serializers.CharField())


class AuditChangeSerializer(serializers.Serializer[Any]):
    label = serializers.CharField()  # type: ignore[assignment]
    old_value = serializers.CharField()
    new_value = serializers.CharField()


class AuditEntrySerializer(serializers.ModelSerializer[AuditEntry]):
    actor_name = serializers.CharField(help_text="Empty for a management command.")
    sign_in_method = serializers.ChoiceField(
        SignInMethod.choices, source="details.method", allow_null=True
    )
    changes = AuditChangeSerializer(source="details.changes", many=True, default=list)

    class Meta:
        model = AuditEntry
        fields = [
            "id",
            "at",
            "actor_name",
            "action",
            "subject_type",
            "subject_name",
            "sign_in_method",
            "changes",
        ]


class AuditCategory(models.TextChoices):
    CHANGES = "changes"
    SIGN_INS = "sign_ins"


class AuditQuerySerializer(serializers.Serializer[Any]):
    category = serializers.ChoiceField(AuditCategory.choices, required=False)
    subject_id = serializers.UUIDField(required=False)


class SearchQuerySerializer(serializers.Serializer[Any]):
    search = serializers.CharField(max_length=100, allow_blank=True, default="")


class SiteQuerySerializer(SearchQuerySerializer):
    site_id = serializers.UUIDField(required=False)


class UserQuerySerializer(SearchQuerySerializer):
    role = serializers.ChoiceField(Role.choices, required=False)
    can_patrol = serializers.BooleanField(
        default=False, help_text="Lists only active officers and supervisors."
    )
