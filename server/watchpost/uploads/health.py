from datetime import timedelta

from django.db import DatabaseError
from django.utils import timezone

from watchpost.uploads.models import MediaItem

MAX_PROCESSING_DELAY = timedelta(minutes=5)


def check_media_worker() -> dict[str, bool]:
    """Fail while a received upload has waited for a worker longer than MAX_PROCESSING_DELAY."""
    overdue_items = MediaItem.objects.filter(
        processing_due_at__lt=timezone.now() - MAX_PROCESSING_DELAY
    )
    try:
        return {"media": not overdue_items.exists()}
    except DatabaseError:
        return {"media": False}
