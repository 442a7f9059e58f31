"""Builds media files for tests."""

import random
import struct
from io import BytesIO

from PIL import Image


def create_photo(size=(40, 30), image_format="JPEG", **save_options):
    """Return an image of noise, which compresses poorly: 400 x 400 as PNG is about 480 KB."""
    pixels = random.Random(0).randbytes(size[0] * size[1] * 3)
    output = BytesIO()
    Image.frombytes("RGB", size, pixels).save(output, image_format, **save_options)
    return output.getvalue()


def create_box(box_type, *payloads):
    payload = b"".join(payloads)
    return struct.pack(">I4s", 8 + len(payload), box_type) + payload


def create_movie(
    duration_ms=3000, handlers=(b"vide", b"soun"), brand=b"isom", sample_byte_count=64, extra=b""
):
    """Return the boxes of an MP4 file around random samples. `extra` is appended inside moov."""
    tracks = [
        create_box(b"trak", create_box(b"mdia", create_box(b"hdlr", bytes(8), handler)))
        for handler in handlers
    ]
    header = create_box(b"mvhd", struct.pack(">12xII", 1000, duration_ms))
    return (
        create_box(b"ftyp", brand, bytes(4))
        + create_box(b"mdat", random.Random(0).randbytes(sample_byte_count))
        + create_box(b"moov", header, *tracks, extra)
    )
