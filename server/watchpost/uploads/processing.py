"""Joins, checks and stores the uploads whose last chunk has arrived."""

import logging
import shutil
from datetime import timedelta
from io import BytesIO
from tempfile import TemporaryFile
from typing import IO

from django.core.files.storage import default_storage
from django.db import transaction
from django.utils import timezone

from watchpost.uploads import storage
from watchpost.uploads.choices import UploadState
from watchpost.uploads.inspection import RefusedFileError, inspect_file
from watchpost.uploads.models import MediaItem
from watchpost.uploads.parents import notify_parent

logger = logging.getLogger(__name__)

LEASE_DURATION = timedelta(minutes=5)
MAX_ATTEMPT_COUNT = 3
ATTEMPTS_EXHAUSTED_MESSAGE = "The server couldn't save this file. Try again."


def process_received_uploads() -> None:
    while item := _claim_next_item():
        try:
            _process_item(item)
        except Exception:
            # The item is claimed again when its lease ends, and must not block the others.
            logger.exception("Processing failed", extra={"media_item_id": item.id})


def store_checked_file(item: MediaItem, file: IO[bytes]) -> None:
    """Store file and its thumbnail, and set item's fields without saving them."""
    properties = inspect_file(file, item.kind, bytes(item.supplied_thumbnail))
    file.seek(0)
    storage.replace_file(item.file_name, file)
    if properties.thumbnail:
        storage.replace_file(item.thumbnail_name, BytesIO(properties.thumbnail))
    item.content_type = properties.content_type
    item.duration_ms = properties.duration_ms
    item.supplied_thumbnail = b""
    item.thumbnail_byte_count = len(properties.thumbnail)
    item.upload_state = UploadState.UPLOADED


def delete_stored_objects(item: MediaItem) -> None:
    storage.delete_directory(item.chunk_directory)
    default_storage.delete(item.file_name)
    default_storage.delete(item.thumbnail_name)


@transaction.atomic
def _claim_next_item() -> MediaItem | None:
    now = timezone.now()
    due_items = MediaItem.objects.filter(processing_due_at__lte=now).order_by("processing_due_at")
    item = due_items.select_for_update(skip_locked=True).first()
    if item is not None:
        item.processing_attempt_count += 1
        item.processing_due_at = now + LEASE_DURATION
        item.save(update_fields=["processing_attempt_count", "processing_due_at"])
    return item


def _process_item(item: MediaItem) -> None:
    try:
        if item.processing_attempt_count > MAX_ATTEMPT_COUNT:
            raise RefusedFileError(ATTEMPTS_EXHAUSTED_MESSAGE)
        with TemporaryFile() as file:
            _join_chunks(item, file)
            store_checked_file(item, file)
    except RefusedFileError as error:
        item.upload_state = UploadState.FAILED
        item.failure_reason = str(error)
        # Before the commit, after which a restarted upload may write new chunks.
        delete_stored_objects(item)

    item.processing_due_at = None
    with transaction.atomic():
        item.save(force_update=True)
        item.chunks.all().delete()
        notify_parent(item)
    if item.upload_state == UploadState.UPLOADED:
        storage.delete_directory(item.chunk_directory)


def _join_chunks(item: MediaItem, output: IO[bytes]) -> None:
    for chunk in item.chunks.order_by("offset"):
        with storage.open_range(chunk.name, 0, chunk.byte_count) as stream:
            shutil.copyfileobj(stream, output)
    if output.tell() != item.byte_count:
        raise OSError(f"Joined {output.tell()} bytes, expected byte_count {item.byte_count}")
    output.seek(0)
