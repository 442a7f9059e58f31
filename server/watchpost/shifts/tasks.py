from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from watchpost.shifts.models import LivePosition, LocationPing

LOCATION_RETENTION = timedelta(days=30)


@shared_task
def purge_location_history() -> None:
    cutoff_time = timezone.now() - LOCATION_RETENTION
    LocationPing.objects.filter(at__lt=cutoff_time).delete()
    # A shift that nobody ended would otherwise keep its last position for ever.
    LivePosition.objects.filter(at__lt=cutoff_time).delete()
