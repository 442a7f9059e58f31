"""What happens to a run as time passes. The deadlines are rows, so a restart loses none."""

from collections.abc import Callable
from datetime import datetime, timedelta

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from watchpost.accounts.models import User
from watchpost.core.roles import SUPERVISOR_ROLES
from watchpost.patrols import events, services
from watchpost.patrols.choices import PatrolStatus
from watchpost.patrols.models import EARLY_START_DURATION, PatrolRun
from watchpost.realtime.choices import NoticeTopic
from watchpost.realtime.services import cancel_deliveries, send_notice

MAX_RUN_DURATION = timedelta(hours=12)


def process_deadlines() -> None:
    now = timezone.now()
    open_runs = PatrolRun.objects.scheduled().filter(scheduled_at__lte=now + EARLY_START_DURATION)
    _process_runs(open_runs.filter(window_ends_at__lt=now), _mark_missed)
    _process_runs(open_runs.filter(is_reminder_sent=False), _send_reminder)
    active_runs = PatrolRun.objects.filter(status=PatrolStatus.IN_PROGRESS)
    _process_runs(active_runs.filter(started_at__lt=now - MAX_RUN_DURATION), _close_run)


def _process_runs(runs: QuerySet[PatrolRun], handle_run: Callable[[PatrolRun], None]) -> None:
    locked_runs = runs.select_related("site", "officer").select_for_update(
        of=["self"], no_key=True, skip_locked=True
    )
    for run_id in runs.values_list("id", flat=True):
        with transaction.atomic():
            # The filter is repeated under the lock: the officer may have acted since.
            if run := locked_runs.filter(id=run_id).first():
                handle_run(run)


def _mark_missed(run: PatrolRun) -> None:
    run.status = PatrolStatus.MISSED
    services.save_run(run)
    events.publish_update(run.organisation_id, [run.officer_id])
    cancel_deliveries(topic=NoticeTopic.PATROL, subject_id=run.id)
    supervisors = User.objects.for_organisation(run.organisation_id).filter(
        role__in=SUPERVISOR_ROLES, is_active=True
    )
    send_notice(
        organisation_id=run.organisation_id,
        user_ids=supervisors.values_list("id", flat=True),
        topic=NoticeTopic.PATROL,
        subject_id=run.id,
        title=f"Missed patrol: {run.name}",
        body=(
            f"{run.officer.name} hadn't started at {run.site.name} "
            f"by {_format_time(run, run.window_ends_at)}."
        ),
    )


def _send_reminder(run: PatrolRun) -> None:
    run.is_reminder_sent = True
    run.save(update_fields=["is_reminder_sent"])
    send_notice(
        organisation_id=run.organisation_id,
        user_ids=[run.officer_id],
        topic=NoticeTopic.PATROL,
        subject_id=run.id,
        title=f"Patrol at {_format_time(run, run.scheduled_at)}: {run.name}",
        body=f"Start at {run.site.name} by {_format_time(run, run.window_ends_at)}.",
    )


def _close_run(run: PatrolRun) -> None:
    """Leaves `ended_at` null, so that check-ins and a finish that are still queued can arrive."""
    run.status = PatrolStatus.COMPLETED
    services.save_run(run)
    events.publish_update(run.organisation_id, [run.officer_id])


def _format_time(run: PatrolRun, at: datetime) -> str:
    return f"{at.astimezone(run.site.zone_info):%H:%M}"
