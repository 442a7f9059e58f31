from datetime import datetime, timedelta
from typing import ClassVar, Self

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.utils import timezone

from watchpost.accounts.models import User
from watchpost.core.codes import QR_VALUE_LENGTH, generate_qr_value
from watchpost.core.models import ArchivableModel, OrganisationModel, OrganisationQuerySet
from watchpost.patrols.choices import FlagReason, PatrolStatus
from watchpost.sites.models import Site

MAX_NAME_LENGTH = 120
MAX_FINISH_NOTE_LENGTH = 500
MAX_SCHEDULE_CHECKPOINT_COUNT = 100
MIN_WINDOW_MIN = 5
MAX_WINDOW_MIN = 720
# How long before its scheduled time a run can start. The reminder is sent then.
EARLY_START_DURATION = timedelta(minutes=15)


def get_all_weekdays() -> list[int]:
    return [1, 2, 3, 4, 5, 6, 7]


class Checkpoint(ArchivableModel):
    site = models.ForeignKey(Site, on_delete=models.PROTECT, related_name="checkpoints")
    label = models.CharField(max_length=MAX_NAME_LENGTH)
    qr_value = models.CharField(max_length=QR_VALUE_LENGTH, default=generate_qr_value)
    lat = models.FloatField()
    lng = models.FloatField()

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(lat__range=(-90, 90), lng__range=(-180, 180)),
                name="checkpoint_valid_position",
            )
        ]


class PatrolSchedule(ArchivableModel):
    site = models.ForeignKey(Site, on_delete=models.PROTECT, related_name="patrol_schedules")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    assignee = models.ForeignKey(User, on_delete=models.PROTECT, related_name="patrol_schedules")
    # In patrol order. Checkpoints are archived and never deleted, so the ids stay valid.
    checkpoint_ids = ArrayField(models.UUIDField(), default=list)
    # Local to the site's time zone.
    start_time = models.TimeField()
    # ISO numbers: Monday is 1 and Sunday is 7.
    weekdays = ArrayField(models.PositiveSmallIntegerField(), default=get_all_weekdays)
    window_min = models.PositiveSmallIntegerField(default=30)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(window_min__range=(MIN_WINDOW_MIN, MAX_WINDOW_MIN)),
                name="patrol_schedule_valid_window",
            )
        ]


class PatrolRunQuerySet(OrganisationQuerySet["PatrolRun"]):
    def visible(self) -> Self:
        return self.filter(Q(is_superseded=False) | Q(started_at__isnull=False))

    def scheduled(self) -> Self:
        return self.filter(status=PatrolStatus.SCHEDULED, is_superseded=False)


class PatrolRun(OrganisationModel):
    """One occurrence of a schedule, with its own copy of the name, times and checkpoints."""

    schedule = models.ForeignKey(
        PatrolSchedule, on_delete=models.PROTECT, related_name="runs", db_index=False
    )
    site = models.ForeignKey(Site, on_delete=models.PROTECT, related_name="+", db_index=False)
    officer = models.ForeignKey(
        User, on_delete=models.PROTECT, related_name="patrol_runs", db_index=False
    )
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    local_date = models.DateField()
    scheduled_at = models.DateTimeField()
    window_ends_at = models.DateTimeField()
    status = models.CharField(
        max_length=16, choices=PatrolStatus.choices, default=PatrolStatus.SCHEDULED
    )
    # A schedule change hides a run instead of deleting it: an offline phone may have started it.
    is_superseded = models.BooleanField(default=False)
    is_reminder_sent = models.BooleanField(default=False)
    # The device's times. A run that the server closed has no ended_at.
    started_at = models.DateTimeField(null=True)
    ended_at = models.DateTimeField(null=True)
    # The officer's reason for the checkpoints that they missed.
    finish_note = models.CharField(
        max_length=MAX_FINISH_NOTE_LENGTH, blank=True, default="", db_default=""
    )
    start_received_at = models.DateTimeField(null=True)
    last_check_in_at = models.DateTimeField(null=True)
    checkpoint_count = models.PositiveSmallIntegerField()
    checked_in_count = models.PositiveSmallIntegerField(default=0)
    flagged_count = models.PositiveSmallIntegerField(default=0)
    # Increases with every change, so that a phone can discard a stale event.
    version = models.PositiveIntegerField(default=1)

    objects: ClassVar = PatrolRunQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["schedule", "scheduled_at"],
                condition=Q(is_superseded=False),
                name="patrol_run_unique_occurrence",
            )
        ]
        indexes = [
            models.Index(fields=["schedule", "local_date"], name="patrol_run_by_schedule"),
            models.Index(fields=["officer", "scheduled_at"], name="patrol_run_by_officer"),
            models.Index(fields=["site", "scheduled_at"], name="patrol_run_by_site"),
            models.Index(fields=["organisation", "scheduled_at"], name="patrol_run_by_time"),
            models.Index(
                fields=["organisation", "scheduled_at"],
                condition=Q(status=PatrolStatus.IN_PROGRESS),
                name="patrol_run_active",
            ),
            models.Index(
                fields=["organisation", "scheduled_at"],
                condition=Q(status=PatrolStatus.MISSED),
                name="patrol_run_missed",
            ),
            models.Index(
                fields=["organisation", "scheduled_at"],
                condition=Q(flagged_count__gt=0),
                name="patrol_run_flagged",
            ),
            models.Index(
                fields=["scheduled_at"],
                condition=Q(status=PatrolStatus.SCHEDULED, is_superseded=False),
                name="patrol_run_scheduled",
            ),
        ]

    @property
    def opens_at(self) -> datetime:
        return self.scheduled_at - EARLY_START_DURATION

    def is_within_window(self, at: datetime) -> bool:
        return self.opens_at <= at <= self.window_ends_at


class RunCheckpoint(models.Model):
    """A checkpoint as it was when its run was created."""

    id = models.BigAutoField(primary_key=True)
    run = models.ForeignKey(
        PatrolRun, on_delete=models.CASCADE, related_name="checkpoints", db_index=False
    )
    checkpoint = models.ForeignKey(
        Checkpoint, on_delete=models.PROTECT, related_name="+", db_index=False
    )
    index = models.PositiveSmallIntegerField()
    label = models.CharField(max_length=MAX_NAME_LENGTH)
    qr_value = models.CharField(max_length=QR_VALUE_LENGTH)
    lat = models.FloatField()
    lng = models.FloatField()

    class Meta:
        ordering = ["index"]
        constraints = [
            models.UniqueConstraint(fields=["run", "checkpoint"], name="run_checkpoint_unique")
        ]


class CheckIn(OrganisationModel):
    """The first scan of one checkpoint on one run. Later scans of it are ignored."""

    run = models.ForeignKey(PatrolRun, on_delete=models.PROTECT, related_name="check_ins")
    run_checkpoint = models.OneToOneField(
        RunCheckpoint, on_delete=models.PROTECT, related_name="check_in"
    )
    # The device's time of the scan.
    at = models.DateTimeField()
    received_at = models.DateTimeField(default=timezone.now)
    lat = models.FloatField(null=True)
    lng = models.FloatField(null=True)
    accuracy_m = models.FloatField(null=True)
    distance_m = models.FloatField(null=True)
    flag_reason = models.CharField(max_length=16, choices=FlagReason.choices, null=True)  # noqa: DJ001
    is_typed = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(
                fields=["organisation", "at"],
                condition=Q(flag_reason__isnull=False),
                name="check_in_flagged",
            )
        ]

    @property
    def flagged(self) -> bool:
        return self.flag_reason is not None
