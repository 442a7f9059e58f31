from django.utils.dates import WEEKDAYS_ABBR
from rest_framework.exceptions import ValidationError

from watchpost.accounts.models import User
from watchpost.administration.auditing import Description, audit_changes
from watchpost.administration.resources import common
from watchpost.core.roles import RESPONDER_ROLES
from watchpost.patrols.choices import PatrolStatus
from watchpost.patrols.models import Checkpoint, PatrolSchedule
from watchpost.patrols.scheduling import synchronise_runs


def has_eligible_assignee(schedule: PatrolSchedule) -> bool:
    return schedule.assignee.is_active and schedule.assignee.role in RESPONDER_ROLES


def save_schedule(actor: User, schedule: PatrolSchedule, values: common.Values) -> None:
    with audit_changes(actor, schedule, _describe_schedule):
        common.assign_values(schedule, values)
        _check_schedule(schedule)
        schedule.save()
    synchronise_runs(schedule_id=schedule.id)


def preview_schedule_deletion(actor: User, schedule: PatrolSchedule) -> common.DeletionPreview:
    effects = [f"{schedule.assignee.name} is no longer asked to walk it."]
    if schedule.runs.filter(status=PatrolStatus.IN_PROGRESS).exists():
        effects.append("The patrol under way can still be finished.")
    return common.DeletionPreview(effects)


def delete_schedule(actor: User, schedule: PatrolSchedule) -> None:
    common.archive_record(actor, schedule, schedule.name)
    synchronise_runs(schedule_id=schedule.id)


def _check_schedule(schedule: PatrolSchedule) -> None:
    if not has_eligible_assignee(schedule):
        raise ValidationError({"assignee_id": ["Choose an active officer or supervisor."]})

    site_checkpoints = Checkpoint.objects.unarchived().filter(site=schedule.site)
    checkpoint_ids = schedule.checkpoint_ids
    if site_checkpoints.filter(id__in=checkpoint_ids).count() != len(checkpoint_ids):
        message = f"Choose only checkpoints at {schedule.site.name}, and each of them once."
        raise ValidationError({"checkpoint_ids": [message]})

    simultaneous_schedules = PatrolSchedule.objects.unarchived().filter(
        site=schedule.site,
        assignee=schedule.assignee,
        start_time=schedule.start_time,
        weekdays__overlap=schedule.weekdays,
    )
    message = f"{schedule.assignee.name} already has this patrol at this time."
    common.check_unique(schedule, simultaneous_schedules, "name", message)


def _describe_schedule(schedule: PatrolSchedule) -> Description:
    checkpoints_by_id = Checkpoint.objects.in_bulk(schedule.checkpoint_ids)
    return {
        "Name": schedule.name,
        "Site": schedule.site.name,
        "Checkpoints": ", ".join(checkpoints_by_id[key].label for key in schedule.checkpoint_ids),
        "Officer": schedule.assignee.name,
        "Start time": f"{schedule.start_time:%H:%M}",
        "Days": ", ".join(str(WEEKDAYS_ABBR[weekday - 1]) for weekday in schedule.weekdays),
        "Start window": f"{schedule.window_min} min",
    }
