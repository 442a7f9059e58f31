from celery import shared_task

from watchpost.realtime import services


@shared_task
def expire_records() -> None:
    services.expire_records()
