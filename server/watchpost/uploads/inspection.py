"""Reads a file's type and duration from its bytes, and makes its thumbnail."""

from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO
from typing import IO

from PIL import Image, ImageOps

from watchpost.uploads import mp4
from watchpost.uploads.choices import MediaKind
from watchpost.uploads.limits import DURATION_TOLERANCE_MS, MEDIA_LIMITS

THUMBNAIL_SIZE = (512, 512)
# Pillow reports a JPEG with a gain map or a depth map as MPO.
PHOTO_CONTENT_TYPES = {
    "JPEG": "image/jpeg",
    "MPO": "image/jpeg",
    "PNG": "image/png",
    "WEBP": "image/webp",
}
# A JPEG is decoded at down to 1/8 of its size. The other formats are decoded whole.
MAX_JPEG_PIXEL_COUNT = 70_000_000
MAX_OTHER_PIXEL_COUNT = 25_000_000

TOO_MANY_PIXELS_MESSAGE = "This photo has too many pixels. Use a smaller copy."
UNREADABLE_MESSAGES: dict[str, str] = {
    MediaKind.PHOTO: "This photo is damaged, or isn't a JPEG, PNG or WebP file.",
    MediaKind.VIDEO: "This video is damaged, or isn't an MP4 or MOV file.",
    MediaKind.AUDIO: "This recording is damaged, or isn't an M4A file.",
}


class RefusedFileError(Exception):
    """Its message is shown to the uploader."""


@dataclass(frozen=True)
class FileProperties:
    content_type: str
    duration_ms: int | None = None
    thumbnail: bytes = b""


def inspect_file(file: IO[bytes], kind: str, supplied_thumbnail: bytes) -> FileProperties:
    if kind == MediaKind.PHOTO:
        return _inspect_photo(file)
    try:
        movie = mp4.read_movie(file)
    except mp4.FormatError as error:
        raise RefusedFileError(UNREADABLE_MESSAGES[kind]) from error
    is_video = kind == MediaKind.VIDEO
    if movie.has_video != is_video or not (movie.has_video or movie.has_audio):
        raise RefusedFileError(UNREADABLE_MESSAGES[kind])
    if movie.duration_ms > MEDIA_LIMITS[kind].max_duration_ms + DURATION_TOLERANCE_MS:
        raise RefusedFileError(MEDIA_LIMITS[kind].message)
    if not is_video:
        return FileProperties("audio/mp4", movie.duration_ms)

    try:
        thumbnail = _inspect_photo(BytesIO(supplied_thumbnail)).thumbnail
    except RefusedFileError:
        # The video is the evidence, so a missing or damaged thumbnail does not refuse it.
        thumbnail = b""
    content_type = "video/quicktime" if movie.is_quicktime else "video/mp4"
    return FileProperties(content_type, movie.duration_ms, thumbnail)


def _inspect_photo(file: IO[bytes]) -> FileProperties:
    try:
        with Image.open(file, formats=["JPEG", "PNG", "WEBP"]) as image:
            content_type = PHOTO_CONTENT_TYPES[image.format or ""]
            is_jpeg = content_type == "image/jpeg"
            max_pixel_count = MAX_JPEG_PIXEL_COUNT if is_jpeg else MAX_OTHER_PIXEL_COUNT
            if image.width * image.height > max_pixel_count:
                raise Image.DecompressionBombError
            return FileProperties(content_type, thumbnail=_encode_thumbnail(image))
    except Image.DecompressionBombError as error:
        raise RefusedFileError(TOO_MANY_PIXELS_MESSAGE) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise RefusedFileError(UNREADABLE_MESSAGES[MediaKind.PHOTO]) from error


def _encode_thumbnail(image: Image.Image) -> bytes:
    """Return an upright JPEG with no EXIF data."""
    image.thumbnail(THUMBNAIL_SIZE)
    image.load()
    # Damaged EXIF data raises errors of many types, and leaves the pixels usable.
    with suppress(Exception):
        ImageOps.exif_transpose(image, in_place=True)
    output = BytesIO()
    image.convert("RGB").save(output, "JPEG", quality=80)
    return output.getvalue()
