import base64
from typing import Any

from rest_framework import serializers

from watchpost.uploads.choices import MediaKind, MediaParentType
from watchpost.uploads.limits import MAX_SUPPLIED_THUMBNAIL_BYTES, MEDIA_LIMITS
from watchpost.uploads.models import MediaItem

MAX_SAFE_INTEGER = 2**53 - 1


class MediaItemSerializer(serializers.ModelSerializer[MediaItem]):
    bytes = serializers.IntegerField(source="byte_count")
    failure_reason = serializers.SerializerMethodField()
    thumbnail_url = serializers.CharField(allow_null=True)
    uploader_id = serializers.UUIDField()
    url = serializers.CharField(help_text="A path on the API, which takes the bearer token.")

    class Meta:
        model = MediaItem
        fields = [
            "id",
            "parent_type",
            "parent_id",
            "kind",
            "url",
            "thumbnail_url",
            "bytes",
            "duration_ms",
            "upload_state",
            "failure_reason",
            "uploader_id",
            "created_at",
        ]

    def get_failure_reason(self, item: MediaItem) -> str | None:
        return item.failure_reason or None


class UploadSerializer(serializers.Serializer[MediaItem]):
    item = MediaItemSerializer(source="*")
    offset = serializers.IntegerField(source="received_byte_count")


class CreateUploadSerializer(serializers.Serializer[None]):
    id = serializers.UUIDField()
    parent_type = serializers.ChoiceField(MediaParentType.choices)
    parent_id = serializers.UUIDField()
    kind = serializers.ChoiceField(MediaKind.choices)
    bytes = serializers.IntegerField(source="byte_count", min_value=1)
    thumbnail = serializers.CharField(
        required=False,
        max_length=MAX_SUPPLIED_THUMBNAIL_BYTES * 4 // 3,
        help_text="A frame of a video, as a JPEG in Base64.",
    )
    should_restart = serializers.BooleanField(
        required=False, help_text="Starts a failed upload again from offset 0."
    )
    queued_duration_ms = serializers.IntegerField(
        required=False,
        min_value=0,
        max_value=MAX_SAFE_INTEGER,
        help_text="The time since the file was attached. A wrong clock does not distort it.",
    )

    def validate_thumbnail(self, value: str) -> Any:
        try:
            return base64.b64decode(value, validate=True)
        except ValueError as error:
            raise serializers.ValidationError("This must be Base64.") from error

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        limit = MEDIA_LIMITS[attrs["kind"]]
        if attrs["byte_count"] > limit.max_byte_count:
            raise serializers.ValidationError(limit.message)
        return attrs


class ChunkHeadersSerializer(serializers.Serializer[None]):
    upload_offset = serializers.IntegerField(min_value=0)
