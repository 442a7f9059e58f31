from collections.abc import Sequence
from datetime import timedelta

from django.utils import timezone

from watchpost.accounts.models import User
from watchpost.patrols import scheduling, tasks
from watchpost.patrols.models import Checkpoint, PatrolRun, PatrolSchedule

LABELS = ["Main gate", "Fuel depot", "Cold store", "North fence"]


def create_due_run(
    officer_id: str, name: str = "North perimeter", labels: Sequence[str] = LABELS
) -> dict[str, object]:
    """Schedule a patrol for now, with every checkpoint at the site's position."""
    officer = User.objects.get(id=officer_id)
    site = officer.current_site
    assert site
    *checkpoints, other_checkpoint = Checkpoint.objects.bulk_create(
        Checkpoint(
            organisation_id=site.organisation_id, site=site, label=label, lat=site.lat, lng=site.lng
        )
        for label in [*labels, "Boiler room"]
    )
    schedule = PatrolSchedule.objects.create(
        organisation_id=site.organisation_id,
        site=site,
        name=name,
        assignee=officer,
        checkpoint_ids=[checkpoint.id for checkpoint in checkpoints],
        start_time=timezone.localtime(timezone=site.zone_info).time(),
    )
    scheduling.synchronise_runs(schedule_id=schedule.id)
    return {
        "id": schedule.runs.earliest("scheduled_at").id,
        "codes": {checkpoint.label: checkpoint.qr_value for checkpoint in checkpoints},
        "otherCode": other_checkpoint.qr_value,
    }


def expire_window(run_id: str) -> None:
    """End the run's window now and run beat's task, in place of waiting for both."""
    window_ends_at = timezone.now() - timedelta(milliseconds=1)
    PatrolRun.objects.filter(id=run_id).update(window_ends_at=window_ends_at)
    tasks.process_patrol_deadlines()
