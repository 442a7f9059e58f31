"""Receives uploads. processing.py checks and joins them."""

from datetime import timedelta
from io import BytesIO
from uuid import UUID, uuid4

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import IntegrityError, transaction
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from watchpost.accounts.models import User
from watchpost.core.database import release_connection
from watchpost.core.errors import ConflictError
from watchpost.uploads import processing, selectors
from watchpost.uploads.choices import MediaKind, MediaParentType, UploadState
from watchpost.uploads.limits import MIN_CHUNK_BYTES
from watchpost.uploads.models import MediaChunk, MediaItem
from watchpost.uploads.parents import PARENTS, notify_parent
from watchpost.uploads.quota import check_quota

ABANDONMENT_AGE = timedelta(days=7)
ID_CONFLICT_MESSAGE = "This file couldn't be sent. Remove it and add it again."
MISSING_PARENT_MESSAGE = "The record that this file belongs to isn't available."


class OffsetMismatchError(ConflictError):
    default_code = "offset_mismatch"
    default_detail = "The upload is at a different position."


@transaction.atomic
def create_upload(
    *,
    user: User,
    id: UUID,
    parent_type: str,
    parent_id: UUID,
    kind: str,
    byte_count: int,
    thumbnail: bytes = b"",
    should_restart: bool = False,
    queued_duration_ms: int | None = None,
) -> tuple[MediaItem, bool]:
    """Return the item and whether it is new. A repeat by its uploader returns the same item."""
    identity = {
        "id": id,
        "parent_type": parent_type,
        "parent_id": parent_id,
        "kind": kind,
        "byte_count": byte_count,
    }
    parent = PARENTS[parent_type]
    visible_record = parent.find_visible_record(user, parent_id)
    # The lock orders this request against other new items, and against closing the record.
    records = visible_record.model._base_manager.filter(id__in=visible_record.values("id"))
    record = records.select_for_update().first()

    if item := selectors.get_own_uploads(user).filter(**identity).first():
        if should_restart and item.upload_state == UploadState.FAILED:
            _restart_upload(item, thumbnail)
        return item, False

    if record is None:
        raise ValidationError(MISSING_PARENT_MESSAGE)
    queued_duration = (
        None if queued_duration_ms is None else timedelta(milliseconds=queued_duration_ms)
    )
    parent.check_attachment(user, record, queued_duration)
    if kind not in parent.kinds:
        raise ValidationError("This kind of file can't be added here.")
    siblings = MediaItem.objects.filter(parent_type=parent_type, parent_id=parent_id)
    if siblings.count() >= parent.max_item_count:
        noun = "file" if parent.max_item_count == 1 else "files"
        raise ConflictError(f"This record can have up to {parent.max_item_count} {noun}.")
    check_quota(user, byte_count)
    try:
        item = MediaItem.objects.create(
            organisation_id=user.organisation_id,
            uploader=user,
            supplied_thumbnail=thumbnail,
            **identity,
        )
    except IntegrityError as error:
        raise ConflictError(ID_CONFLICT_MESSAGE) from error
    notify_parent(item)
    return item, True


def append_chunk(*, item: MediaItem, offset: int, content: bytes) -> int:
    """Store content at offset, which must be the item's current one. Return the new offset."""
    if item.upload_state != UploadState.PENDING or offset != item.received_byte_count:
        raise OffsetMismatchError
    end_offset = offset + len(content)
    is_last = end_offset == item.byte_count
    if end_offset > item.byte_count:
        raise ValidationError(f"The chunk ends after the declared {item.byte_count} bytes.")
    if not content or (len(content) < MIN_CHUNK_BYTES and not is_last):
        raise ValidationError(f"Every chunk but the last needs {MIN_CHUNK_BYTES} bytes or more.")

    release_connection()
    # The random name keeps a concurrent request for the same offset from overwriting this one.
    name = default_storage.save(f"{item.chunk_directory}/{uuid4().hex}", ContentFile(content))
    now = timezone.now()
    with transaction.atomic():
        is_accepted = MediaItem.objects.filter(
            id=item.id, upload_state=UploadState.PENDING, received_byte_count=offset
        ).update(
            received_byte_count=end_offset,
            last_received_at=now,
            processing_due_at=now if is_last else None,
        )
        if is_accepted:
            MediaChunk.objects.create(item=item, offset=offset, byte_count=len(content), name=name)
            return end_offset
    default_storage.delete(name)
    raise OffsetMismatchError


def cancel_upload(*, user: User, item_id: UUID) -> None:
    """Remove the user's unfinished item. A finished one is evidence, and stays."""
    item = selectors.get_own_uploads(user).filter(id=item_id).first()
    if item is not None:
        _remove_unfinished_item(item)


def purge_abandoned_uploads() -> None:
    items = MediaItem.objects.exclude(upload_state=UploadState.UPLOADED).filter(
        last_received_at__lt=timezone.now() - ABANDONMENT_AGE
    )
    for item in items.defer("supplied_thumbnail"):
        _remove_unfinished_item(item)


def import_file(
    *,
    uploader: User,
    parent_type: MediaParentType,
    parent_id: UUID,
    kind: MediaKind,
    content: bytes,
    thumbnail: bytes | None = None,
) -> MediaItem:
    """Check and store a file that is already on the server, without the parent's rules."""
    item = MediaItem(
        organisation_id=uploader.organisation_id,
        uploader=uploader,
        parent_type=parent_type,
        parent_id=parent_id,
        kind=kind,
        byte_count=len(content),
        received_byte_count=len(content),
        supplied_thumbnail=thumbnail or b"",
    )
    processing.store_checked_file(item, BytesIO(content))
    item.save()
    return item


def _restart_upload(item: MediaItem, thumbnail: bytes) -> None:
    item.upload_state = UploadState.PENDING
    item.failure_reason = ""
    item.received_byte_count = 0
    item.last_received_at = timezone.now()
    item.processing_attempt_count = 0
    item.supplied_thumbnail = thumbnail
    item.save()
    notify_parent(item)


def _remove_unfinished_item(item: MediaItem) -> None:
    with transaction.atomic():
        # An item with processing_due_at is complete, and a worker may be storing its file.
        unfinished_items = MediaItem.objects.exclude(upload_state=UploadState.UPLOADED).filter(
            id=item.id, processing_due_at=None
        )
        if not unfinished_items.select_for_update().exists():
            return
        unfinished_items.delete()
        notify_parent(item)
    release_connection()
    processing.delete_stored_objects(item)
