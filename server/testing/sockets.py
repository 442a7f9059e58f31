"""Synchronous socket clients for tests. The ASGI application runs on a background event loop."""

import asyncio
import json
import queue
import threading
import time
import uuid

import pytest

from config.asgi import application
from testing.clients import create_access_token
from watchpost.realtime import hub

TIMEOUT_S = 20


class SocketClient:
    def __init__(self, loop, path):
        self._loop = loop
        self._inbound = asyncio.Queue()
        self._outbound = queue.Queue()
        self._inbound.put_nowait({"type": "websocket.connect"})
        coroutine = application(
            {"type": "websocket", "path": path}, self._inbound.get, self._store_event
        )
        self._result = asyncio.run_coroutine_threadsafe(coroutine, loop)

    async def _store_event(self, asgi_event):
        if asgi_event["type"] != "websocket.accept":
            self._outbound.put(asgi_event)

    def send_text(self, text):
        asgi_event = {"type": "websocket.receive", "text": text}
        self._loop.call_soon_threadsafe(self._inbound.put_nowait, asgi_event)

    def send_message(self, **message):
        self.send_text(json.dumps(message))

    def receive_next_event(self):
        asgi_event = self._outbound.get(timeout=TIMEOUT_S)
        assert asgi_event["type"] == "websocket.send", f"Expected an event, got {asgi_event}"
        return json.loads(asgi_event["text"])

    def receive_event(self, event_type):
        """Wait for the next event of `event_type`, discarding others."""
        while (event := self.receive_next_event())["type"] != event_type:
            pass
        return event

    def drain_events(self):
        """Return every event published so far. A pong marks the end, so no test has to sleep."""
        self.send_message(type="ping")
        events = []
        while (event := self.receive_next_event())["type"] != "pong":
            events.append(event)
        return events

    def drain_event_types(self):
        return [event["type"] for event in self.drain_events()]

    def receive_close_code(self):
        while (asgi_event := self._outbound.get(timeout=TIMEOUT_S))["type"] != "websocket.close":
            pass
        return asgi_event.get("code")

    def disconnect(self):
        self._loop.call_soon_threadsafe(self._inbound.put_nowait, {"type": "websocket.disconnect"})
        self._result.result(TIMEOUT_S)


class SocketServer:
    def __init__(self):
        self._loop = asyncio.new_event_loop()
        self._thread = threading.Thread(target=self._loop.run_forever)
        self._thread.start()
        self._clients = []

    def open(self, path="/ws"):
        self._clients.append(SocketClient(self._loop, path))
        return self._clients[-1]

    def authenticate(self, access_token, device_token=None):
        client = self.open()
        device_token = str(device_token or uuid.uuid4())
        client.send_message(type="authenticate", accessToken=access_token, deviceToken=device_token)
        return client

    def connect(self, user, device_token=None):
        """Return a socket that is authenticated as `user`, in a new session."""
        client = self.authenticate(create_access_token(user), device_token)
        client.receive_event("ready")
        return client

    def stop(self):
        for client in self._clients:
            client.disconnect()
        for coroutine in (hub.stop_hub(), self._loop.shutdown_default_executor()):
            asyncio.run_coroutine_threadsafe(coroutine, self._loop).result(TIMEOUT_S)
        self._loop.call_soon_threadsafe(self._loop.stop)
        self._thread.join()
        self._loop.close()


@pytest.fixture
def sockets(transactional_db, monkeypatch):
    """A server whose sweeps run only when woken, so that a test sees only what it publishes."""
    monkeypatch.setattr(hub, "SWEEP_INTERVAL_S", 3600)
    server = SocketServer()
    yield server
    server.stop()


@pytest.fixture
def sweeping_sockets(sockets, monkeypatch):
    monkeypatch.setattr(hub, "SWEEP_INTERVAL_S", 0.05)
    return sockets


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_S
    while not predicate():
        assert time.monotonic() < deadline, f"The condition was not met in {TIMEOUT_S} s"
        time.sleep(0.02)
