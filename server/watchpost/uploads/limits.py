"""The app checks the same size and duration limits offline, in src/utils/media.ts."""

from dataclasses import dataclass

from watchpost.uploads.choices import MediaKind

KIB = 1024
MIB = 1024 * KIB

# The minimum bounds the number of chunk objects per file. It does not apply to the last chunk.
MIN_CHUNK_BYTES = 64 * KIB
MAX_CHUNK_BYTES = 2 * MIB
# Its Base64 encoding fits in the default request body.
MAX_SUPPLIED_THUMBNAIL_BYTES = 180 * KIB
# A recorder that stops at the limit overshoots it by a few frames.
DURATION_TOLERANCE_MS = 1000


@dataclass(frozen=True)
class MediaLimit:
    max_byte_count: int
    max_duration_ms: int
    message: str


MEDIA_LIMITS: dict[str, MediaLimit] = {
    MediaKind.PHOTO: MediaLimit(25 * MIB, 0, "A photo can be up to 25 MB."),
    MediaKind.VIDEO: MediaLimit(100 * MIB, 60_000, "A video can be up to 60 seconds and 100 MB."),
    MediaKind.AUDIO: MediaLimit(25 * MIB, 300_000, "A recording can be up to 5 minutes and 25 MB."),
}
