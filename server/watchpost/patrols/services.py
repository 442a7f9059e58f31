"""An officer's actions on a run. Each can arrive days late and twice, with the device's time."""

from datetime import datetime, timedelta
from typing import TypedDict
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from watchpost.accounts.models import User
from watchpost.core.codes import normalise_qr_value
from watchpost.core.errors import ConflictError
from watchpost.core.geography import calculate_distance_m
from watchpost.patrols import events, rules, scheduling
from watchpost.patrols.choices import PatrolStatus
from watchpost.patrols.models import CheckIn, PatrolRun, RunCheckpoint
from watchpost.realtime.choices import NoticeTopic
from watchpost.realtime.services import cancel_deliveries

MAX_CLOCK_SKEW = timedelta(minutes=5)


class Location(TypedDict):
    lat: float
    lng: float
    accuracy_m: float
    is_mocked: bool


@transaction.atomic
def start_run(*, user: User, run_id: UUID, at: datetime) -> None:
    """Start the run if `at` is within its window, even if it is now missed or superseded."""
    scheduling.lock_schedules([get_object_or_404(user.patrol_runs, id=run_id).schedule_id])
    run = _lock_run(user, run_id)
    if run.started_at:
        return
    now = timezone.now()
    run.started_at = _get_start_time(run, at, now)
    run.start_received_at = now
    run.status = PatrolStatus.IN_PROGRESS
    if run.is_superseded:
        replacements = run.schedule.runs.visible().filter(
            local_date=run.local_date, started_at=None
        )
        scheduling.supersede_runs(list(replacements))
    cancel_deliveries(topic=NoticeTopic.PATROL, subject_id=run.id)
    save_run(run)
    events.publish_update(run.organisation_id, [run.officer_id])


@transaction.atomic
def record_check_in(
    *, user: User, run_id: UUID, at: datetime, code: str, is_typed: bool, location: Location | None
) -> None:
    """Record the first scan of the checkpoint with `code`. A repeat changes nothing."""
    run = _lock_run(user, run_id)
    at = _clamp_time(run, at)
    checkpoints = run.checkpoints.select_related("check_in")
    checkpoint = checkpoints.filter(qr_value=normalise_qr_value(code)).first()
    if checkpoint is None:
        raise ValidationError("Unknown checkpoint. This code isn't on this patrol.")
    if hasattr(checkpoint, "check_in"):
        return
    if run.ended_at and at > run.ended_at:
        raise ConflictError("This patrol had already finished.")

    check_in = _build_check_in(checkpoint, location)
    check_in.at, check_in.is_typed = at, is_typed
    check_in.save(force_insert=True)
    run.checked_in_count += 1
    run.flagged_count += check_in.flagged
    run.last_check_in_at = max(at, run.last_check_in_at or at)
    save_run(run)
    if check_in.flagged:
        events.publish_update(run.organisation_id, [run.officer_id])


@transaction.atomic
def finish_run(*, user: User, run_id: UUID, at: datetime, note: str = "") -> None:
    run = _lock_run(user, run_id)
    at = _clamp_time(run, at)
    if run.ended_at:
        return
    run.ended_at = max(at, run.last_check_in_at or at)
    run.finish_note = note
    run.status = PatrolStatus.COMPLETED
    save_run(run)
    events.publish_update(run.organisation_id, [run.officer_id])


def save_run(run: PatrolRun) -> None:
    """Save a run whose row is locked, and publish its progress."""
    run.version += 1
    run.save()
    events.publish_progress(run)


def _lock_run(user: User, run_id: UUID) -> PatrolRun:
    runs = user.patrol_runs.select_related("site").select_for_update(of=["self"], no_key=True)
    return get_object_or_404(runs, id=run_id)


def _get_start_time(run: PatrolRun, at: datetime, now: datetime) -> datetime:
    if run.is_within_window(at) and now >= run.opens_at - MAX_CLOCK_SKEW:
        return min(at, now)
    if run.is_within_window(now):  # The device's clock is wrong.
        return now
    if min(at, now) < run.opens_at:
        raise ConflictError("It was too early to start this patrol.")
    raise ConflictError("The time to start this patrol had passed.")


def _clamp_time(run: PatrolRun, at: datetime) -> datetime:
    """Limit the device's time `at` to between the run's start and now."""
    if run.started_at is None:
        raise ConflictError("This patrol hasn't been started.")
    return max(run.started_at, min(at, timezone.now()))


def _build_check_in(checkpoint: RunCheckpoint, location: Location | None) -> CheckIn:
    run = checkpoint.run
    check_in = CheckIn(organisation_id=run.organisation_id, run=run, run_checkpoint=checkpoint)
    if location:
        check_in.lat, check_in.lng = location["lat"], location["lng"]
        check_in.accuracy_m = location["accuracy_m"]
        check_in.distance_m = calculate_distance_m(
            checkpoint.lat, checkpoint.lng, location["lat"], location["lng"]
        )
    check_in.flag_reason = rules.get_flag_reason(
        distance_m=check_in.distance_m, is_mocked=bool(location and location["is_mocked"])
    )
    return check_in
