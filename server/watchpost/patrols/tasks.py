from celery import shared_task

from watchpost.patrols import deadlines, scheduling
from watchpost.patrols.models import PatrolSchedule


@shared_task
def create_patrol_runs() -> None:
    scheduling.synchronise_schedules(PatrolSchedule.objects.unarchived())


@shared_task
def process_patrol_deadlines() -> None:
    deadlines.process_deadlines()
