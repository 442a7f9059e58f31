from datetime import time, timedelta

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from watchpost.patrols.models import CheckIn, Checkpoint, PatrolRun, PatrolSchedule, RunCheckpoint
from watchpost.patrols.scheduling import copy_checkpoint


class CheckpointFactory(DjangoModelFactory):
    """CheckpointFactory(site=site) puts the checkpoint at the site's position."""

    class Meta:
        model = Checkpoint

    organisation = factory.SelfAttribute("site.organisation")
    label = factory.Sequence(lambda index: f"Checkpoint {index}")
    lat = factory.SelfAttribute("site.lat")
    lng = factory.SelfAttribute("site.lng")


class PatrolScheduleFactory(DjangoModelFactory):
    """PatrolScheduleFactory(assignee=officer) has 4 checkpoints at their site, and no runs."""

    class Meta:
        model = PatrolSchedule

    organisation = factory.SelfAttribute("assignee.organisation")
    site = factory.SelfAttribute("assignee.current_site")
    name = factory.Sequence(lambda index: f"Patrol {index}")
    start_time = time(8, 30)
    checkpoint_ids = factory.LazyAttribute(
        lambda schedule: [c.id for c in CheckpointFactory.create_batch(4, site=schedule.site)]
    )


class PatrolRunFactory(DjangoModelFactory):
    """PatrolRunFactory(officer=officer) is due now, with its schedule's checkpoints."""

    class Meta:
        model = PatrolRun
        skip_postgeneration_save = True

    schedule = factory.LazyAttribute(lambda run: PatrolScheduleFactory(assignee=run.officer))
    organisation = factory.SelfAttribute("schedule.organisation")
    site = factory.SelfAttribute("schedule.site")
    name = factory.SelfAttribute("schedule.name")
    scheduled_at = factory.LazyFunction(timezone.now)
    local_date = factory.LazyAttribute(
        lambda run: run.scheduled_at.astimezone(run.site.zone_info).date()
    )
    window_ends_at = factory.LazyAttribute(lambda run: run.scheduled_at + timedelta(minutes=30))
    checkpoint_count = factory.LazyAttribute(lambda run: len(run.schedule.checkpoint_ids))

    @factory.post_generation
    def create_checkpoints(self, *args, **kwargs):
        checkpoints_by_id = Checkpoint.objects.in_bulk(self.schedule.checkpoint_ids)
        RunCheckpoint.objects.bulk_create(
            copy_checkpoint(self, checkpoints_by_id[checkpoint_id], index)
            for index, checkpoint_id in enumerate(self.schedule.checkpoint_ids)
        )


class CheckInFactory(DjangoModelFactory):
    """CheckInFactory(run=run) uses the run's next checkpoint. The run's counts do not change."""

    class Meta:
        model = CheckIn

    organisation = factory.SelfAttribute("run.organisation")
    run_checkpoint = factory.LazyAttribute(
        lambda check_in: check_in.run.checkpoints.filter(check_in=None).first()
    )
    at = factory.LazyFunction(timezone.now)
