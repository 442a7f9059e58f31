from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from watchpost.accounts.models import User
from watchpost.core.models import OrganisationModel
from watchpost.uploads.choices import MediaKind, MediaParentType, UploadState


class MediaItem(OrganisationModel):
    """A photo, video or recording. Its parent is a record of a higher app: see parents.py."""

    uploader = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    parent_type = models.CharField(max_length=16, choices=MediaParentType)
    parent_id = models.UUIDField(db_index=True)
    kind = models.CharField(max_length=8, choices=MediaKind)
    byte_count = models.PositiveIntegerField()
    created_at = models.DateTimeField(default=timezone.now)

    upload_state = models.CharField(max_length=8, choices=UploadState, default=UploadState.PENDING)
    failure_reason = models.CharField(max_length=200, blank=True)
    received_byte_count = models.PositiveIntegerField(default=0)
    last_received_at = models.DateTimeField(default=timezone.now)
    # A video's frame from the phone. The worker re-encodes it, and empties this column.
    supplied_thumbnail = models.BinaryField(default=bytes)
    # Set by the last chunk. A worker that claims the item moves it forward, as a lease.
    processing_due_at = models.DateTimeField(null=True)
    processing_attempt_count = models.PositiveSmallIntegerField(default=0)

    # Read from the bytes, never from the request.
    content_type = models.CharField(max_length=32, blank=True)
    duration_ms = models.PositiveIntegerField(null=True)
    thumbnail_byte_count = models.PositiveIntegerField(default=0)

    class Meta:
        indexes = [
            models.Index(name="media_by_uploader", fields=["uploader", "created_at"]),
            models.Index(
                name="media_processing_due",
                fields=["processing_due_at"],
                condition=Q(processing_due_at__isnull=False),
            ),
            models.Index(
                name="media_unfinished",
                fields=["last_received_at"],
                condition=~Q(upload_state=UploadState.UPLOADED),
            ),
        ]
        constraints = [
            models.CheckConstraint(
                name="media_offset_within_length",
                condition=Q(received_byte_count__lte=F("byte_count")),
            )
        ]

    @property
    def url(self) -> str:
        return f"/media/{self.id}"

    @property
    def thumbnail_url(self) -> str | None:
        return f"{self.url}/thumbnail" if self.thumbnail_byte_count else None

    @property
    def file_name(self) -> str:
        return f"{self.organisation_id}/files/{self.id.hex[:2]}/{self.id}"

    @property
    def thumbnail_name(self) -> str:
        return f"{self.file_name}.thumbnail"

    @property
    def chunk_directory(self) -> str:
        return f"{self.organisation_id}/chunks/{self.id}"


class MediaChunk(models.Model):
    """One stored part of an unfinished upload. S3 objects cannot be appended to."""

    item = models.ForeignKey(
        MediaItem, on_delete=models.CASCADE, related_name="chunks", db_index=False
    )
    offset = models.PositiveIntegerField()
    byte_count = models.PositiveIntegerField()
    name = models.CharField(max_length=200)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="one_chunk_per_offset", fields=["item", "offset"])
        ]
