import uuid

from watchpost.realtime import coalescing
from watchpost.realtime.audiences import Audience


def test_publishes_only_the_highest_version(sockets, supervisor, monkeypatch):
    monkeypatch.setattr(coalescing, "COALESCING_DELAY_S", 1)
    socket = sockets.connect(supervisor)
    audience = Audience.for_organisation(supervisor.organisation_id)
    record_id = uuid.uuid4()

    for version in (1, 3, 2):
        event = {"type": "counter", "version": version}
        coalescing.publish_latest_event(event, audience, record_id=record_id, version=version)

    assert socket.receive_event("counter")["version"] == 3
    assert "counter" not in socket.drain_event_types()
