import asyncio
import threading

import pytest
from asgiref.testing import ApplicationCommunicator
from django.http import HttpResponse, StreamingHttpResponse

from watchpost.core.asgi_handler import ThreadPoolHandler

# The handler closes stale database connections around each request.
pytestmark = pytest.mark.django_db

TIMEOUT_S = 10


class StubViewHandler(ThreadPoolHandler):
    """A path that ends in /blocked holds its thread until `release_event` is set."""

    def __init__(self, thread_count):
        super().__init__(thread_count=thread_count)
        self.release_event = threading.Event()
        self.download_closed_event = asyncio.Event()
        self.started_paths = []
        # An ApplicationCommunicator cancels its request when it is garbage-collected.
        self.requests = []

    def get_response(self, request):
        self.started_paths.append(request.path)
        if request.path == "/download":
            return StreamingHttpResponse(self.read_endless_file())
        if request.path.endswith("/blocked"):
            self.release_event.wait(TIMEOUT_S * 2)
        return HttpResponse()

    async def read_endless_file(self):
        try:
            yield b"a"
            await asyncio.Future()
        finally:
            self.download_closed_event.set()


@pytest.fixture
def thread_count():
    return 1


@pytest.fixture
def handler(thread_count):
    handler = StubViewHandler(thread_count)
    yield handler
    handler.release_event.set()


async def start_request(handler, method, path, *, more_body=False):
    request = ApplicationCommunicator(handler, {"type": "http", "method": method, "path": path})
    handler.requests.append(request)
    await request.send_input({"type": "http.request", "more_body": more_body})
    return request


async def get_status(handler, method, path):
    request = await start_request(handler, method, path)
    return (await request.receive_output(TIMEOUT_S))["status"]


async def disconnect_client(request):
    await request.send_input({"type": "http.disconnect"})
    await request.wait(TIMEOUT_S)


async def test_alert_does_not_wait_behind_ordinary_requests(handler):
    await start_request(handler, "GET", "/alerts/blocked")

    assert await get_status(handler, "POST", "/alerts") == 200


async def test_unfinished_upload_holds_no_thread(handler):
    await start_request(handler, "POST", "/upload/blocked", more_body=True)

    assert await get_status(handler, "GET", "/sites") == 200


async def test_streaming_response_holds_no_thread(handler):
    await get_status(handler, "GET", "/download")

    assert await get_status(handler, "GET", "/sites") == 200


async def test_disconnect_stops_a_download(handler):
    download = await start_request(handler, "GET", "/download")
    await download.receive_output(TIMEOUT_S)

    await disconnect_client(download)

    assert await asyncio.wait_for(handler.download_closed_event.wait(), TIMEOUT_S)


async def test_disconnect_drops_a_queued_ordinary_request(handler):
    await start_request(handler, "GET", "/blocked")
    await disconnect_client(await start_request(handler, "GET", "/sites"))
    handler.release_event.set()

    await get_status(handler, "GET", "/me")

    assert handler.started_paths == ["/blocked", "/me"]


async def test_disconnect_keeps_a_queued_alert(handler):
    await start_request(handler, "POST", "/alerts/blocked")
    await disconnect_client(await start_request(handler, "POST", "/alerts"))
    handler.release_event.set()

    await get_status(handler, "GET", "/health/live")

    assert handler.started_paths == ["/alerts/blocked", "/alerts", "/health/live"]


@pytest.mark.parametrize("thread_count", [2])
async def test_media_requests_leave_threads_for_other_requests(handler):
    await start_request(handler, "PATCH", "/media/1/blocked")
    await start_request(handler, "PATCH", "/media/2/blocked")

    assert await get_status(handler, "GET", "/alerts/live") == 200
