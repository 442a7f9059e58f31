import json

import pytest
from asgiref.testing import ApplicationCommunicator
from django.conf import settings

from config.asgi import application

# Django's ASGI handler closes stale database connections around each request.
pytestmark = pytest.mark.django_db

OVERSIZED_BYTE_COUNT = settings.MAX_BODY_BYTES + 1


async def send_request(path, *, content_length=None, chunks=(), is_complete=False):
    headers = [(b"host", b"testserver")]
    if content_length:
        headers.append((b"content-length", b"%d" % content_length))
    scope = {"type": "http", "method": "POST", "path": path, "headers": headers}
    communicator = ApplicationCommunicator(application, scope)
    for chunk in chunks:
        await communicator.send_input({"type": "http.request", "body": chunk, "more_body": True})
    if is_complete:
        await communicator.send_input({"type": "http.request"})
    start = await communicator.receive_output(timeout=10)
    body = await communicator.receive_output(timeout=10)
    await communicator.wait(timeout=10)
    return start["status"], json.loads(body["body"])


@pytest.mark.parametrize("path", ["/auth/refresh", "/unknown"])
async def test_refuses_a_declared_length_before_the_body_arrives(path):
    status, body = await send_request(path, content_length=OVERSIZED_BYTE_COUNT)

    assert (status, body["code"]) == (413, "body_too_large")


async def test_refuses_a_chunked_body_before_it_ends():
    status, _ = await send_request("/auth/refresh", chunks=[b"a" * settings.MAX_BODY_BYTES, b"a"])

    assert status == 413


async def test_a_route_can_declare_a_larger_limit():
    result = await send_request(
        "/large-bodies",
        content_length=OVERSIZED_BYTE_COUNT,
        chunks=[b"a" * OVERSIZED_BYTE_COUNT],
        is_complete=True,
    )

    assert result == (200, OVERSIZED_BYTE_COUNT)


async def test_enforces_the_larger_limit():
    status, _ = await send_request("/large-bodies", content_length=1024 * 1024 + 1)

    assert status == 413
