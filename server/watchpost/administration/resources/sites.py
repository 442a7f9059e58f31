from django.db.models import F, QuerySet

from watchpost.accounts.models import User
from watchpost.accounts.services import set_current_site
from watchpost.administration.auditing import Description, audit_changes
from watchpost.administration.resources import common, schedules
from watchpost.alerts.choices import AlertType
from watchpost.audit.models import AuditAction
from watchpost.audit.services import record_entry
from watchpost.core.codes import generate_qr_value
from watchpost.musters.models import Muster
from watchpost.patrols.models import Checkpoint, PatrolSchedule
from watchpost.patrols.scheduling import synchronise_schedules
from watchpost.shifts.services import end_shift
from watchpost.sites.models import Site


def save_site(actor: User, site: Site, values: common.Values) -> None:
    sites = Site.objects.for_organisation(actor.organisation_id).unarchived()
    common.check_record_count(site, sites, "sites")
    is_first_site = not sites.exists()
    old_time_zone = site.time_zone
    with audit_changes(actor, site, _describe_site):
        state = common.resolve_state(site, values.get("state", site.state))
        common.assign_values(site, {**values, "state": state})
        common.check_unique(site, sites, "name", "Another site already has this name.")
        site.save()
    if is_first_site:
        set_current_site(user=actor, site_id=site.id)
    if site.time_zone != old_time_zone:
        synchronise_schedules(_get_schedules(site))
    common.refresh_phones(actor)


def replace_assembly_code(*, actor: User, site: Site) -> None:
    site.assembly_qr_value = generate_qr_value()
    site.save(update_fields=["assembly_qr_value"])
    record_entry(
        actor=actor, action=AuditAction.CODE_REPLACED, subject=site, subject_name=site.name
    )


def preview_site_deletion(actor: User, site: Site) -> common.DeletionPreview:
    # The actor's own duress alert must change nothing on their phone.
    alerts = site.alerts.filter(is_active=True).exclude(raised_by=actor, type=AlertType.DURESS)
    if alerts.exists():
        return common.DeletionPreview(
            refusal="An alert is still open at this site. A supervisor must resolve it first."
        )
    if Muster.objects.filter(site=site, closed_at=None).exists():
        return common.DeletionPreview(
            refusal="A muster is under way at this site. A supervisor must close it first."
        )
    return common.DeletionPreview(
        common.describe_counts(
            (site.shifts.open().count(), "1 open shift ends.", "{} open shifts end."),
            (
                User.objects.unarchived().filter(assigned_site=site).count(),
                "1 user is left without a site.",
                "{} users are left without a site.",
            ),
            (
                _get_checkpoints(site).count(),
                "1 checkpoint is deleted.",
                "{} checkpoints are deleted.",
            ),
            (
                _get_schedules(site).count(),
                "1 patrol schedule is deleted.",
                "{} patrol schedules are deleted.",
            ),
        )
    )


def delete_site(actor: User, site: Site) -> None:
    for shift in site.shifts.open().select_related("user"):
        end_shift(user=shift.user)
    User.objects.filter(assigned_site=site).update(assigned_site=None)
    User.objects.filter(current_site=site).update(current_site=F("assigned_site"))
    for schedule in _get_schedules(site).order_by("id"):
        schedules.delete_schedule(actor, schedule)
    for checkpoint in _get_checkpoints(site):
        common.archive_record(actor, checkpoint, checkpoint.label)
    common.archive_record(actor, site, site.name)
    common.refresh_phones(actor)


def _get_checkpoints(site: Site) -> QuerySet[Checkpoint]:
    return Checkpoint.objects.filter(site=site, archived_at=None)


def _get_schedules(site: Site) -> QuerySet[PatrolSchedule]:
    return PatrolSchedule.objects.filter(site=site, archived_at=None)


def _describe_site(site: Site) -> Description:
    return {
        "Name": site.name,
        "State": site.state,
        "Time zone": site.time_zone,
        "Position": common.describe_position(site.lat, site.lng),
    }
