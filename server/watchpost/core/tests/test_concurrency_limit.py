import asyncio

import pytest

from watchpost.core.concurrency_limit import ConcurrencyLimitMiddleware


class Server:
    """One slot of each kind, in front of views that never finish."""

    def __init__(self):
        self.started_paths = []
        self.tasks = []
        self.middleware = ConcurrencyLimitMiddleware(self.run_view, slot_count=1)

    async def run_view(self, scope, receive, send):
        await receive()
        self.started_paths.append(scope["path"])
        if scope["path"] == "/download":
            await send({"type": "http.response.start"})
        await asyncio.Future()

    async def start_request(self, method, path):
        messages = asyncio.Queue()
        messages.put_nowait({"type": "http.request"})
        coroutine = self.middleware({"method": method, "path": path}, messages.get, messages.put)
        self.tasks.append(asyncio.create_task(coroutine))
        await asyncio.sleep(0)


@pytest.fixture
async def server():
    server = Server()
    yield server
    for task in server.tasks:
        task.cancel()


async def test_alert_does_not_wait_behind_ordinary_requests(server):
    await server.start_request("GET", "/sites")
    await server.start_request("GET", "/alerts/live")

    await server.start_request("POST", "/alerts")

    assert server.started_paths == ["/sites", "/alerts"]


async def test_streaming_response_holds_no_slot(server):
    await server.start_request("GET", "/download")

    await server.start_request("GET", "/sites")

    assert server.started_paths == ["/download", "/sites"]


async def test_aborted_request_releases_its_slot(server):
    await server.start_request("GET", "/sites")
    server.tasks[0].cancel()

    await server.start_request("GET", "/me")

    assert server.started_paths == ["/sites", "/me"]


async def test_media_requests_leave_slots_for_other_requests(server):
    server.middleware = ConcurrencyLimitMiddleware(server.run_view, slot_count=2)
    await server.start_request("PATCH", "/media/1/upload")
    await server.start_request("PATCH", "/media/2/upload")

    await server.start_request("GET", "/alerts/live")

    assert server.started_paths == ["/media/1/upload", "/alerts/live"]
