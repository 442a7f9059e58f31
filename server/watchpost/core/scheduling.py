from datetime import timedelta

from django.conf import settings


def register_periodic_task(task_name: str, *, interval: timedelta) -> None:
    """Add a Celery task to beat's schedule. Call it from AppConfig.ready()."""
    settings.CELERY_BEAT_SCHEDULE[task_name] = {
        "task": task_name,
        "schedule": interval,
        # Runs that queued up while the worker was down are discarded.
        "options": {"expires": max(interval.total_seconds(), 5)},
    }
