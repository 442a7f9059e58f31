import base64
import struct
from io import BytesIO

import pytest
from hypothesis import given, settings, strategies
from PIL import ExifTags, Image

from testing.media import create_box, create_movie, create_photo
from watchpost.uploads.inspection import RefusedFileError, inspect_file
from watchpost.uploads.tests.helpers import read_body

RECORDING = create_movie(handlers=[b"soun"], brand=b"M4A ")


def create_exif(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    return exif


def download_thumbnail(phone):
    return Image.open(BytesIO(read_body(phone.download_file("/thumbnail"))))


@pytest.mark.parametrize(
    ("kind", "content", "content_type"),
    [
        ("photo", create_photo(), "image/jpeg"),
        ("photo", create_photo(image_format="PNG"), "image/png"),
        ("photo", create_photo(image_format="WEBP"), "image/webp"),
        ("video", create_movie(), "video/mp4"),
        ("video", create_movie(brand=b"qt  "), "video/quicktime"),
        ("video", create_movie() + b"a camera's trailer", "video/mp4"),
        ("audio", RECORDING, "audio/mp4"),
    ],
    ids=["jpeg", "png", "webp", "mp4", "mov", "trailer", "m4a"],
)
def test_the_type_comes_from_the_bytes(phone, kind, content, content_type):
    phone.upload_file(content, kind=kind)

    assert phone.download_file()["Content-Type"] == content_type


@pytest.mark.parametrize(
    ("kind", "content"),
    [
        pytest.param("photo", b"<svg xmlns='http://www.w3.org/2000/svg'/>", id="svg"),
        pytest.param("photo", create_photo(image_format="GIF"), id="gif"),
        pytest.param("photo", create_photo((200, 200))[:5000], id="truncated-photo"),
        pytest.param("photo", create_movie(), id="video-as-photo"),
        pytest.param("video", create_photo(), id="photo-as-video"),
        pytest.param("video", RECORDING, id="audio-as-video"),
        pytest.param("video", create_movie()[:-10], id="truncated-video"),
        pytest.param("video", create_movie(duration_ms=0), id="no-duration"),
        pytest.param("video", create_movie(extra=create_box(b"mvex")), id="fragmented"),
        pytest.param("audio", create_movie(), id="video-as-audio"),
        pytest.param("audio", create_movie(handlers=[]), id="no-track"),
    ],
)
def test_other_content_is_refused(phone, kind, content):
    item = phone.upload_file(content, kind=kind)

    assert item["uploadState"] == "failed"
    assert "is damaged, or isn't" in item["failureReason"]


@pytest.mark.parametrize(
    ("kind", "duration_ms", "expected_reason"),
    [
        ("video", 60_400, None),
        ("video", 62_000, "A video can be up to 60 seconds and 100 MB."),
        ("audio", 300_400, None),
        ("audio", 302_000, "A recording can be up to 5 minutes and 25 MB."),
    ],
)
def test_the_duration_is_limited(phone, kind, duration_ms, expected_reason):
    content = create_movie(duration_ms, handlers=[b"vide" if kind == "video" else b"soun"])

    assert phone.upload_file(content, kind=kind)["failureReason"] == expected_reason


def test_the_duration_is_read_from_64_bit_boxes(phone):
    header = create_box(b"mvhd", struct.pack(">B19xIQ", 1, 600, 25_200))
    track = create_box(b"trak", create_box(b"mdia", create_box(b"hdlr", bytes(8), b"vide")))
    samples = struct.pack(">I4sQ", 1, b"mdat", 20) + b"data"
    content = create_box(b"ftyp", b"isom") + samples + create_box(b"moov", header, track)

    assert phone.upload_file(content, kind="video")["durationMs"] == 42_000


@pytest.mark.parametrize("side", [6_000, 14_000])
def test_a_decompression_bomb_is_refused(phone, side):
    output = BytesIO()
    Image.new("1", (side, side)).save(output, "PNG")

    assert "too many pixels" in phone.upload_file(output.getvalue())["failureReason"]


def test_a_thumbnail_is_upright_and_has_no_exif(phone, each_storage):
    image = Image.new("RGB", (1024, 512), "blue")
    image.paste("red", (0, 0, 512, 512))
    output = BytesIO()
    image.save(output, "JPEG", exif=create_exif(6))

    phone.upload_file(output.getvalue())

    thumbnail = download_thumbnail(phone)
    assert thumbnail.size == (256, 512)
    assert thumbnail.getpixel((128, 20))[0] > 200
    assert not thumbnail.getexif()


def test_a_video_uses_the_thumbnail_from_the_phone(phone):
    thumbnail = base64.b64encode(create_photo((64, 36))).decode()

    phone.upload_file(create_movie(), kind="video", thumbnail=thumbnail)

    assert download_thumbnail(phone).size == (64, 36)


def test_a_damaged_thumbnail_does_not_refuse_its_video(phone):
    item = phone.upload_file(create_movie(), kind="video", thumbnail="AAAA")

    assert (item["uploadState"], item["thumbnailUrl"]) == ("uploaded", None)


@pytest.mark.filterwarnings("ignore")
@settings(deadline=None, derandomize=True, max_examples=400)
@given(
    sample=strategies.sampled_from(
        [
            ("photo", create_photo(exif=create_exif(6))),
            ("photo", create_photo(image_format="PNG", exif=create_exif(6))),
            ("photo", create_photo(image_format="WEBP", exif=create_exif(6))),
            ("video", create_movie()),
        ]
    ),
    changes=strategies.dictionaries(strategies.integers(0, 180), strategies.integers(0, 255)),
)
def test_a_corrupted_header_is_accepted_or_refused_with_a_reason(sample, changes):
    kind, content = sample
    corrupted = bytes(changes.get(index, byte) for index, byte in enumerate(content))

    try:
        result = inspect_file(BytesIO(corrupted), kind, b"").content_type
    except RefusedFileError as error:
        result = str(error)

    assert result.startswith(("image/", "video/", "This ", "A video"))
