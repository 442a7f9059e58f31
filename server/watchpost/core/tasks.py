from celery import shared_task
from django.utils import timezone

from watchpost.core.models import BeatHeartbeat, RateLimitCounter


@shared_task
def record_heartbeat() -> None:
    BeatHeartbeat.objects.update_or_create(id=1, defaults={"at": timezone.now()})


@shared_task
def purge_rate_limit_counters() -> None:
    RateLimitCounter.objects.filter(expires_at__lte=timezone.now()).delete()
