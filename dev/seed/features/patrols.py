from dataclasses import dataclass
from datetime import datetime, timedelta

from django.db.models import F
from django.utils import timezone

from dev.seed.sample import Sample
from watchpost.patrols import scheduling, services
from watchpost.patrols.choices import PatrolStatus
from watchpost.patrols.models import CheckIn, Checkpoint, PatrolRun, PatrolSchedule, RunCheckpoint

METRES_PER_DEGREE = 111_195
CHECKPOINT_SPACING_M = 70
CHECK_IN_INTERVAL = timedelta(minutes=4)
HISTORY_DAY_COUNT = 4

PERIMETER = [
    "Main gate",
    "Weighbridge",
    "Container yard",
    "Fuel depot",
    "North fence",
    "Quay 2",
    "Generator house",
    "Staff car park",
]
WAREHOUSE = ["Loading bay", "Cold store", "Bonded cage", "Fire exit C"]
OFFICE = ["Reception", "Server room", "Roof access"]


@dataclass(frozen=True)
class SampleSchedule:
    name: str
    officer_name: str
    labels: list[str]
    # Relative to the time of seeding, so that a run is active or due at any hour.
    start_offset_min: int
    # The distance of each check-in of today's run, where None is no location. Empty if unstarted.
    distances_m: tuple[int | None, ...] = ()


SCHEDULES = [
    SampleSchedule("North perimeter", "Amaka Obi", PERIMETER, -14, (6, 11, 4)),
    SampleSchedule("Warehouse", "Musa Danjuma", WAREHOUSE, -7, (84,)),
    SampleSchedule("Gate and yard", "Tunde Bello", PERIMETER[:4], 5),
    SampleSchedule("Warehouse lock-up", "Amaka Obi", WAREHOUSE, 180),
    SampleSchedule("Opening check", "Amaka Obi", WAREHOUSE, -150, (9, 132, None)),
    SampleSchedule("Office floors", "Halima Sani", OFFICE, -75),
]


def seed_feature(sample: Sample) -> None:
    now = timezone.now().replace(second=0, microsecond=0)
    for index, details in enumerate(SCHEDULES):
        scheduled_at = now + timedelta(minutes=details.start_offset_min)
        schedule = _create_schedule(sample, details, scheduled_at)
        for age_days in range(HISTORY_DAY_COUNT, 0, -1):
            run = _create_run(schedule, scheduled_at - timedelta(days=age_days))
            is_missed = (index + age_days) % 7 == 0
            distances_m = [3 + (5 * step + age_days) % 17 for step in range(len(details.labels))]
            _simulate_run(run, () if is_missed else tuple(distances_m))
        _simulate_run(_create_run(schedule, scheduled_at), details.distances_m)
        scheduling.synchronise_runs(schedule_id=schedule.id)
    CheckIn.objects.for_organisation(sample.organisation.id).update(received_at=F("at"))


def _create_schedule(
    sample: Sample, details: SampleSchedule, scheduled_at: datetime
) -> PatrolSchedule:
    officer = sample.users[details.officer_name]
    site = officer.current_site
    assert site
    checkpoint_ids = []
    for index, label in enumerate(details.labels):
        position = {
            "lat": site.lat + index % 3 * CHECKPOINT_SPACING_M / METRES_PER_DEGREE,
            "lng": site.lng + index // 3 * CHECKPOINT_SPACING_M / METRES_PER_DEGREE,
        }
        checkpoint, _ = Checkpoint.objects.get_or_create(
            organisation=sample.organisation, site=site, label=label, defaults=position
        )
        checkpoint_ids.append(checkpoint.id)
    schedule: PatrolSchedule = PatrolSchedule.objects.create(
        organisation=sample.organisation,
        site=site,
        name=details.name,
        assignee=officer,
        checkpoint_ids=checkpoint_ids,
        start_time=scheduled_at.astimezone(site.zone_info).time(),
        window_min=60,
    )
    return schedule


def _create_run(schedule: PatrolSchedule, scheduled_at: datetime) -> PatrolRun:
    local_date = scheduled_at.astimezone(schedule.site.zone_info).date()
    checkpoints_by_schedule_id = scheduling.get_checkpoints([schedule])
    checkpoints = checkpoints_by_schedule_id[schedule.id]
    run = scheduling.build_run(schedule, local_date, len(checkpoints))
    scheduling.create_runs([run], checkpoints_by_schedule_id)
    return run


def _simulate_run(run: PatrolRun, distances_m: tuple[int | None, ...]) -> None:
    """Record the check-ins. A run whose window has ended is then finished, or missed."""
    is_over = run.window_ends_at < timezone.now()
    if not distances_m:
        if is_over:
            run.status = PatrolStatus.MISSED
            run.save()
        return
    at = run.scheduled_at
    services.start_run(user=run.officer, run_id=run.id, at=at)
    for checkpoint, distance_m in zip(run.checkpoints.all(), distances_m, strict=False):
        at += CHECK_IN_INTERVAL
        services.record_check_in(
            user=run.officer,
            run_id=run.id,
            at=at,
            code=checkpoint.qr_value,
            is_typed=distance_m is None,
            location=None if distance_m is None else _build_location(checkpoint, distance_m),
        )
    if is_over:
        services.finish_run(user=run.officer, run_id=run.id, at=at + CHECK_IN_INTERVAL)


def _build_location(checkpoint: RunCheckpoint, distance_m: int) -> services.Location:
    return {
        "lat": checkpoint.lat + distance_m / METRES_PER_DEGREE,
        "lng": checkpoint.lng,
        "accuracy_m": 8 + distance_m % 9,
        "is_mocked": False,
    }
