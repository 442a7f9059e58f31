"""Streams a stored file, whole or as one byte range (RFC 9110)."""

import asyncio
import re
from collections.abc import AsyncIterator
from concurrent.futures import ThreadPoolExecutor

from django.http import HttpResponseBase, JsonResponse, StreamingHttpResponse

from watchpost.core.errors import build_error_body
from watchpost.uploads import storage
from watchpost.uploads.limits import KIB

BLOCK_BYTES = 256 * KIB
RANGE_PATTERN = re.compile(r"bytes=([0-9]{0,18})-([0-9]{0,18})")

# Slow storage blocks only these threads, never those that deliver alerts.
read_executor = ThreadPoolExecutor(max_workers=8, thread_name_prefix="media-read")


def build_download_response(
    *, name: str, content_type: str, byte_count: int, range_header: str
) -> HttpResponseBase:
    requested_range = _parse_range(range_header, byte_count)
    byte_range = range(byte_count) if requested_range is None else requested_range
    if not byte_range:
        return JsonResponse(
            build_error_body("range_not_satisfiable", "That part of the file doesn't exist."),
            status=416,
            headers={"Content-Range": f"bytes */{byte_count}"},
        )
    response = StreamingHttpResponse(
        _read_blocks(name, byte_range),
        content_type=content_type,
        headers={"Accept-Ranges": "bytes", "Content-Length": len(byte_range)},
    )
    if requested_range is not None:
        response.status_code = 206
        response["Content-Range"] = f"bytes {byte_range[0]}-{byte_range[-1]}/{byte_count}"
    return response


def _parse_range(header: str, byte_count: int) -> range | None:
    """Return None for a header to ignore, and an empty range for an unsatisfiable one."""
    match = RANGE_PATTERN.fullmatch(header)
    if match is None:
        return None
    first, last = match.groups()
    if not first:
        return range(max(0, byte_count - int(last)), byte_count) if last else None
    if last and int(last) < int(first):
        return None
    return range(int(first), min(int(last) + 1, byte_count) if last else byte_count)


async def _read_blocks(name: str, byte_range: range) -> AsyncIterator[bytes]:
    """Under ASGI, Django would load all of a synchronous iterator before sending it."""
    loop = asyncio.get_running_loop()
    remaining_count = len(byte_range)
    with await loop.run_in_executor(
        read_executor, storage.open_range, name, byte_range.start, remaining_count
    ) as stream:
        while remaining_count:
            block_size = min(BLOCK_BYTES, remaining_count)
            block = await loop.run_in_executor(read_executor, stream.read, block_size)
            if not block:
                raise OSError(f"{name} ended {remaining_count} bytes early")
            remaining_count -= len(block)
            yield block
