"""Derives runs from schedules. Every function here is idempotent."""

from collections.abc import Iterator
from datetime import date, datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import F, QuerySet
from django.utils import timezone

from watchpost.accounts.models import User
from watchpost.core.roles import RESPONDER_ROLES
from watchpost.patrols import events, rules
from watchpost.patrols.choices import PatrolStatus
from watchpost.patrols.models import Checkpoint, PatrolRun, PatrolSchedule, RunCheckpoint
from watchpost.realtime.choices import NoticeTopic
from watchpost.realtime.services import cancel_deliveries

# Yesterday's window can still be open, and phones cache tomorrow's runs for use offline.
DAY_OFFSETS = (-1, 0, 1)


@transaction.atomic
def synchronise_runs(*, schedule_id: UUID) -> None:
    """Make the schedule's future runs match it. Started and overdue runs never change.

    Call it after saving the schedule, one of its checkpoints, its site or its assignee.
    """
    schedule = lock_schedule(schedule_id)
    now = timezone.now()
    checkpoints = get_checkpoints(schedule)
    expected_runs = list(_build_expected_runs(schedule, len(checkpoints), now))
    existing_runs = list(
        schedule.runs.visible()
        .filter(local_date__gte=now.date() - timedelta(days=2))
        .prefetch_related("checkpoints")
    )

    expected_keys = {_get_run_key(run) for run in expected_runs}
    checkpoint_values = [(c.id, c.label, c.qr_value, c.lat, c.lng) for c in checkpoints]
    outdated_runs = [
        run
        for run in existing_runs
        if run.status == PatrolStatus.SCHEDULED
        and run.window_ends_at >= now
        and (
            _get_run_key(run) not in expected_keys
            or _get_checkpoint_values(run) != checkpoint_values
        )
    ]
    kept_runs = [run for run in existing_runs if run not in outdated_runs]
    started_dates = {run.local_date for run in kept_runs if run.started_at}
    kept_times = {run.scheduled_at for run in kept_runs}
    new_runs = [
        run
        for run in expected_runs
        if run.local_date not in started_dates and run.scheduled_at not in kept_times
    ]

    supersede_runs(outdated_runs)
    create_runs(new_runs, checkpoints)
    if officer_ids := {run.officer_id for run in outdated_runs + new_runs}:
        events.publish_update(schedule.organisation_id, officer_ids)


def synchronise_schedules(schedules: QuerySet[PatrolSchedule]) -> None:
    # In id order, so that two transactions cannot deadlock.
    for schedule_id in schedules.order_by("id").values_list("id", flat=True):
        synchronise_runs(schedule_id=schedule_id)


def synchronise_assignee(user: User) -> None:
    synchronise_schedules(PatrolSchedule.objects.unarchived().filter(assignee=user))


def lock_schedule(schedule_id: UUID) -> PatrolSchedule:
    """Lock the schedule's row, which orders the creation, replacement and start of its runs."""
    schedules = PatrolSchedule.objects.select_for_update(no_key=True)
    schedules.filter(id=schedule_id).values_list("id").get()
    # A join in the locking query would miss the row if its assignee changed during the wait.
    schedule: PatrolSchedule = PatrolSchedule.objects.select_related("site", "assignee").get(
        id=schedule_id
    )
    return schedule


def supersede_runs(runs: list[PatrolRun]) -> None:
    PatrolRun.objects.filter(id__in=[run.id for run in runs]).update(
        is_superseded=True, version=F("version") + 1
    )
    for run in runs:
        if run.is_reminder_sent:
            cancel_deliveries(topic=NoticeTopic.PATROL, subject_id=run.id)


def get_checkpoints(schedule: PatrolSchedule) -> list[Checkpoint]:
    checkpoints = Checkpoint.objects.unarchived().filter(site_id=schedule.site_id)
    checkpoints_by_id = checkpoints.in_bulk(schedule.checkpoint_ids)
    return [checkpoints_by_id[key] for key in schedule.checkpoint_ids if key in checkpoints_by_id]


def _build_expected_runs(
    schedule: PatrolSchedule, checkpoint_count: int, now: datetime
) -> Iterator[PatrolRun]:
    site, assignee = schedule.site, schedule.assignee
    has_officer = assignee.is_active and assignee.role in RESPONDER_ROLES
    if schedule.archived_at or site.archived_at or not has_officer or not checkpoint_count:
        return
    today = now.astimezone(site.zone_info).date()
    for day_offset in DAY_OFFSETS:
        run = build_run(schedule, today + timedelta(days=day_offset), checkpoint_count)
        if run.local_date.isoweekday() in schedule.weekdays and run.window_ends_at >= now:
            yield run


def build_run(schedule: PatrolSchedule, local_date: date, checkpoint_count: int) -> PatrolRun:
    scheduled_at = rules.calculate_start(local_date, schedule.start_time, schedule.site.zone_info)
    return PatrolRun(
        organisation_id=schedule.organisation_id,
        schedule=schedule,
        site=schedule.site,
        officer=schedule.assignee,
        name=schedule.name,
        local_date=local_date,
        scheduled_at=scheduled_at,
        window_ends_at=scheduled_at + timedelta(minutes=schedule.window_min),
        checkpoint_count=checkpoint_count,
    )


def _get_run_key(run: PatrolRun) -> tuple[object, ...]:
    return (run.name, run.site_id, run.officer_id, run.scheduled_at, run.window_ends_at)


def _get_checkpoint_values(run: PatrolRun) -> list[tuple[UUID, str, str, float, float]]:
    return [(c.checkpoint_id, c.label, c.qr_value, c.lat, c.lng) for c in run.checkpoints.all()]


def create_runs(runs: list[PatrolRun], checkpoints: list[Checkpoint]) -> None:
    PatrolRun.objects.bulk_create(runs)
    RunCheckpoint.objects.bulk_create(
        copy_checkpoint(run, checkpoint, index)
        for run in runs
        for index, checkpoint in enumerate(checkpoints)
    )


def copy_checkpoint(run: PatrolRun, checkpoint: Checkpoint, index: int) -> RunCheckpoint:
    return RunCheckpoint(
        run=run,
        checkpoint=checkpoint,
        index=index,
        label=checkpoint.label,
        qr_value=checkpoint.qr_value,
        lat=checkpoint.lat,
        lng=checkpoint.lng,
    )
