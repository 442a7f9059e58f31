from celery import shared_task

from watchpost.uploads import processing, services


@shared_task
def process_received_uploads() -> None:
    processing.process_received_uploads()


@shared_task
def purge_abandoned_uploads() -> None:
    services.purge_abandoned_uploads()
