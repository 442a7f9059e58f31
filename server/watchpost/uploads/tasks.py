from celery import shared_task

from watchpost.uploads import processing, services

# A separate worker consumes this queue, so that no join delays an alert's deadline.
MEDIA_QUEUE = "media"


@shared_task(queue=MEDIA_QUEUE)
def process_received_uploads() -> None:
    processing.process_received_uploads()


@shared_task(queue=MEDIA_QUEUE)
def purge_abandoned_uploads() -> None:
    services.purge_abandoned_uploads()
