"""Reads the headers of an ISO base media file (MP4, MOV, M4A). It decodes no samples."""

import os
import struct
from dataclasses import dataclass
from typing import IO, Any

MAX_CHILD_BOX_COUNT = 100


class FormatError(Exception):
    pass


@dataclass(frozen=True)
class Box:
    type: bytes
    # The offsets of the payload, which follows the box's header.
    start: int
    end: int


@dataclass(frozen=True)
class Movie:
    duration_ms: int
    has_audio: bool
    has_video: bool
    is_quicktime: bool


def read_movie(file: IO[bytes]) -> Movie:
    root = Box(b"", 0, file.seek(0, os.SEEK_END))
    file_type = _get_child(file, root, b"ftyp")
    if file_type.start != 8:
        raise FormatError("ftyp is not the first box")
    _get_child(file, root, b"mdat")
    movie = _get_child(file, root, b"moov")
    movie_children = _list_children(file, movie)
    if any(box.type == b"mvex" for box in movie_children):
        raise FormatError("mvhd does not state the duration of a fragmented file")
    handler_types = {_read_handler_type(file, box) for box in movie_children if box.type == b"trak"}
    return Movie(
        duration_ms=_read_duration_ms(file, _get_child(file, movie, b"mvhd")),
        has_audio=b"soun" in handler_types,
        has_video=b"vide" in handler_types,
        is_quicktime=_read_fields(file, file_type, ">4s") == (b"qt  ",),
    )


def _read_handler_type(file: IO[bytes], track: Box) -> bytes:
    handler = _get_child(file, _get_child(file, track, b"mdia"), b"hdlr")
    return bytes(_read_fields(file, handler, ">8x4s")[0])


def _read_duration_ms(file: IO[bytes], header: Box) -> int:
    (version,) = _read_fields(file, header, ">B")
    timescale, duration = _read_fields(file, header, ">20xIQ" if version == 1 else ">12xII")
    if timescale == 0 or duration == 0:
        raise FormatError(f"mvhd has timescale {timescale} and duration {duration}")
    return int(duration * 1000 // timescale)


def _get_child(file: IO[bytes], parent: Box, box_type: bytes) -> Box:
    for box in _list_children(file, parent):
        if box.type == box_type:
            return box
    raise FormatError(f"No {box_type!r} box in {parent.type!r}")


def _list_children(file: IO[bytes], parent: Box) -> list[Box]:
    """Stop at the first invalid header: some cameras append a trailer that is not a box."""
    children: list[Box] = []
    offset = parent.start
    while offset + 8 <= parent.end and len(children) < MAX_CHILD_BOX_COUNT:
        remainder = Box(b"", offset, parent.end)
        size, box_type = _read_fields(file, remainder, ">I4s")
        start = offset + 8
        if size == 1:
            (size,) = _read_fields(file, remainder, ">8xQ")
            start += 8
        end = offset + size if size else parent.end
        if not start <= end <= parent.end:
            break
        children.append(Box(box_type, start, end))
        offset = end
    return children


def _read_fields(file: IO[bytes], box: Box, layout: str) -> tuple[Any, ...]:
    byte_count = struct.calcsize(layout)
    if box.start + byte_count > box.end:
        raise FormatError(f"Box {box.type!r} is shorter than {byte_count} bytes")
    file.seek(box.start)
    return struct.unpack(layout, file.read(byte_count))
