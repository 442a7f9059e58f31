"""Derives runs from schedules. Every function here is idempotent."""

from collections import defaultdict
from collections.abc import Iterator
from datetime import date, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from django.db import transaction
from django.db.models import F, Prefetch, QuerySet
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

# The schedules that one transaction locks. A start of one of their runs waits for it.
SCHEDULE_BATCH_SIZE = 100


class RunChanges(NamedTuple):
    outdated_runs: list[PatrolRun]
    new_runs: list[PatrolRun]


def synchronise_runs(*, schedule_id: UUID) -> None:
    """Make the schedule's future runs match it. Started and overdue runs never change.

    Call it after saving the schedule, one of its checkpoints, its site or its assignee.
    """
    _synchronise_batch([schedule_id])


def synchronise_schedules(schedules: QuerySet[PatrolSchedule]) -> None:
    schedule_ids = list(schedules.order_by("id").values_list("id", flat=True))
    for index in range(0, len(schedule_ids), SCHEDULE_BATCH_SIZE):
        _synchronise_batch(schedule_ids[index : index + SCHEDULE_BATCH_SIZE])


def synchronise_assignee(user: User) -> None:
    synchronise_schedules(PatrolSchedule.objects.unarchived().filter(assignee=user))


def lock_schedules(schedule_ids: list[UUID]) -> None:
    """Lock the schedules' rows, which orders the creation, replacement and start of their runs."""
    schedules = PatrolSchedule.objects.filter(id__in=schedule_ids).select_for_update(no_key=True)
    # In id order, so that two transactions cannot deadlock.
    list(schedules.order_by("id").values_list("id"))


def supersede_runs(runs: list[PatrolRun]) -> None:
    PatrolRun.objects.filter(id__in=[run.id for run in runs]).update(
        is_superseded=True, version=F("version") + 1
    )
    for run in runs:
        if run.is_reminder_sent:
            cancel_deliveries(topic=NoticeTopic.PATROL, subject_id=run.id)


def get_checkpoints(schedules: list[PatrolSchedule]) -> dict[UUID, list[Checkpoint]]:
    """Return each schedule's unarchived checkpoints in patrol order, by schedule id."""
    checkpoint_ids = {key for schedule in schedules for key in schedule.checkpoint_ids}
    checkpoints_by_id = Checkpoint.objects.unarchived().in_bulk(checkpoint_ids)
    return {
        schedule.id: [
            checkpoint
            for checkpoint in map(checkpoints_by_id.get, schedule.checkpoint_ids)
            if checkpoint and checkpoint.site_id == schedule.site_id
        ]
        for schedule in schedules
    }


@transaction.atomic
def _synchronise_batch(schedule_ids: list[UUID]) -> None:
    # A join in the locking query would miss a row whose assignee changed during the wait.
    lock_schedules(schedule_ids)
    now = timezone.now()
    recent_runs = PatrolRun.objects.visible().filter(local_date__gte=now.date() - timedelta(days=2))
    schedules = list(
        PatrolSchedule.objects.filter(id__in=schedule_ids)
        .select_related("site", "assignee")
        .prefetch_related(Prefetch("runs", recent_runs), "runs__checkpoints")
    )
    checkpoints_by_schedule_id = get_checkpoints(schedules)
    changes = [_compare_runs(s, checkpoints_by_schedule_id[s.id], now) for s in schedules]
    outdated_runs = [run for change in changes for run in change.outdated_runs]
    new_runs = [run for change in changes for run in change.new_runs]

    supersede_runs(outdated_runs)
    create_runs(new_runs, checkpoints_by_schedule_id)
    officer_ids_by_organisation_id: dict[UUID, set[UUID]] = defaultdict(set)
    for run in outdated_runs + new_runs:
        officer_ids_by_organisation_id[run.organisation_id].add(run.officer_id)
    for organisation_id, officer_ids in officer_ids_by_organisation_id.items():
        events.publish_update(organisation_id, officer_ids)


def _compare_runs(
    schedule: PatrolSchedule, checkpoints: list[Checkpoint], now: datetime
) -> RunChanges:
    """Compare the prefetched `schedule.runs` with the runs that `schedule` should have."""
    existing_runs = schedule.runs.all()
    expected_runs = list(_build_expected_runs(schedule, len(checkpoints), now))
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
    return RunChanges(outdated_runs, new_runs)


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


def create_runs(
    runs: list[PatrolRun], checkpoints_by_schedule_id: dict[UUID, list[Checkpoint]]
) -> None:
    PatrolRun.objects.bulk_create(runs)
    RunCheckpoint.objects.bulk_create(
        copy_checkpoint(run, checkpoint, index)
        for run in runs
        for index, checkpoint in enumerate(checkpoints_by_schedule_id[run.schedule_id])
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
