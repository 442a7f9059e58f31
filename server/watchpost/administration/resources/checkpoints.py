from django.db.models import QuerySet
from rest_framework.exceptions import ValidationError

from watchpost.accounts.models import User
from watchpost.administration.auditing import Description, audit_changes
from watchpost.administration.resources import common
from watchpost.audit.models import AuditAction
from watchpost.audit.services import record_entry
from watchpost.core.codes import generate_qr_value
from watchpost.patrols.models import Checkpoint, PatrolSchedule
from watchpost.patrols.scheduling import synchronise_runs, synchronise_schedules


def save_checkpoint(actor: User, checkpoint: Checkpoint, values: common.Values) -> None:
    if not checkpoint._state.adding and values.get("site", checkpoint.site) != checkpoint.site:
        raise ValidationError({"site_id": ["A checkpoint can't move to another site."]})
    with audit_changes(actor, checkpoint, _describe_checkpoint):
        common.assign_values(checkpoint, values)
        siblings = Checkpoint.objects.unarchived().filter(site=checkpoint.site)
        common.check_record_count(checkpoint, siblings, "checkpoints at a site")
        common.check_unique(checkpoint, siblings, "label", "This site already has that checkpoint.")
        checkpoint.save()
    synchronise_schedules(_get_schedules(checkpoint))


def replace_checkpoint_code(*, actor: User, checkpoint: Checkpoint) -> None:
    checkpoint.qr_value = generate_qr_value()
    checkpoint.save(update_fields=["qr_value"])
    synchronise_schedules(_get_schedules(checkpoint))
    record_entry(
        actor=actor,
        action=AuditAction.CODE_REPLACED,
        subject=checkpoint,
        subject_name=checkpoint.label,
    )


def preview_checkpoint_deletion(actor: User, checkpoint: Checkpoint) -> common.DeletionPreview:
    schedules = _get_schedules(checkpoint)
    effects = common.describe_counts(
        (
            schedules.count(),
            "It is removed from 1 patrol schedule.",
            "It is removed from {} patrol schedules.",
        ),
        (
            schedules.filter(checkpoint_ids=[checkpoint.id]).count(),
            "1 schedule is left with no checkpoints, and stops.",
            "{} schedules are left with no checkpoints, and stop.",
        ),
    )
    return common.DeletionPreview(["Its printed code stops working on new patrols.", *effects])


def delete_checkpoint(actor: User, checkpoint: Checkpoint) -> None:
    common.archive_record(actor, checkpoint, checkpoint.label)
    for schedule in _get_schedules(checkpoint).order_by("id"):
        schedule.checkpoint_ids.remove(checkpoint.id)
        schedule.save(update_fields=["checkpoint_ids"])
        synchronise_runs(schedule_id=schedule.id)


def _get_schedules(checkpoint: Checkpoint) -> QuerySet[PatrolSchedule]:
    return PatrolSchedule.objects.filter(
        site_id=checkpoint.site_id, archived_at=None, checkpoint_ids__contains=[checkpoint.id]
    )


def _describe_checkpoint(checkpoint: Checkpoint) -> Description:
    return {
        "Name": checkpoint.label,
        "Site": checkpoint.site.name,
        "Position": common.describe_position(checkpoint.lat, checkpoint.lng),
    }
