"""Publishes a record that changes many times a second at a bounded rate."""

import threading
from uuid import UUID

from django.db import transaction

from watchpost.realtime.audiences import Audience
from watchpost.realtime.bus import Message, get_bus
from watchpost.realtime.events import Event, encode_event

COALESCING_DELAY_S = 0.25

_lock = threading.Lock()
_pending_by_record_id: dict[UUID, tuple[int, Message]] = {}


def publish_latest_event(
    event: Event, audience: Audience, *, record_id: UUID, version: int
) -> None:
    """Publish within COALESCING_DELAY_S of the commit, unless a higher `version` commits first."""
    message = Message(audience=audience, text=encode_event(event))
    transaction.on_commit(lambda: _store_pending(record_id, version, message), robust=True)


def _store_pending(record_id: UUID, version: int, message: Message) -> None:
    with _lock:
        pending = _pending_by_record_id.get(record_id)
        if pending is None:
            threading.Timer(COALESCING_DELAY_S, _send_pending, [record_id]).start()
        if pending is None or pending[0] < version:
            _pending_by_record_id[record_id] = (version, message)


def _send_pending(record_id: UUID) -> None:
    with _lock:
        _, message = _pending_by_record_id.pop(record_id)
    get_bus().send(message)
