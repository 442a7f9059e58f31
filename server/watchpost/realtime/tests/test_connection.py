import uuid

import pytest

from testing.clients import create_access_token, create_client
from testing.sockets import wait_until
from watchpost.accounts.models import User
from watchpost.accounts.tokens import create_session, issue_alert_token, issue_token_pair
from watchpost.core.roles import Role
from watchpost.realtime import connections, consumer
from watchpost.realtime.audiences import Audience
from watchpost.realtime.publishing import publish_event
from watchpost.realtime.selectors import get_connected_user_ids


def test_valid_token_gets_ready(sockets, staff):
    socket = sockets.authenticate(create_access_token(staff))

    assert socket.receive_next_event() == {"type": "ready"}


def test_invalid_token_is_refused(sockets):
    assert sockets.authenticate("not-a-token").receive_close_code() == 4401


def test_alert_token_is_refused(sockets, staff):
    assert sockets.authenticate(issue_alert_token(staff)).receive_close_code() == 4401


def test_initial_password_is_refused(sockets, admin):
    User.objects.filter(id=admin.id).update(must_change_password=True)

    assert sockets.authenticate(create_access_token(admin)).receive_close_code() == 4403


def test_first_message_must_authenticate(sockets):
    socket = sockets.open()

    socket.send_message(type="ping")

    assert socket.receive_close_code() == 4401


def test_unknown_path_is_rejected(sockets):
    assert sockets.open("/other").receive_close_code() is None


@pytest.mark.parametrize(
    "text",
    [
        None,
        "{",
        "[]",
        "7",
        '{"type": "unknown"}',
        '{"type": []}',
        '{"type": "confirm", "subjectId": "x", "sequence": 1}',
        pytest.param("[" * 4000, id="deeply-nested"),
        pytest.param('{"type": "ping"}' + " " * 5000, id="oversized"),
    ],
)
def test_malformed_message_closes_the_socket(sockets, staff, text):
    socket = sockets.connect(staff)

    socket.send_text(text)

    assert socket.receive_close_code() == 4400


def test_server_sends_pings(sockets, staff, monkeypatch):
    monkeypatch.setattr(consumer, "PING_INTERVAL_S", 0.01)

    assert sockets.connect(staff).receive_next_event() == {"type": "ping"}


def test_silent_socket_is_closed(sockets, staff, monkeypatch):
    monkeypatch.setattr(consumer, "IDLE_TIMEOUT_S", 0.01)

    assert sockets.connect(staff).receive_close_code() == 4408


def test_socket_with_a_full_queue_is_closed(sockets, staff, monkeypatch):
    socket = sockets.connect(staff)
    monkeypatch.setattr(connections, "MAX_QUEUED_FRAME_COUNT", 0)

    publish_event({"type": "example"}, Audience.for_organisation(staff.organisation_id))

    assert socket.receive_close_code() == 4408


def test_newer_socket_of_a_device_replaces_the_older(sockets, staff):
    device_token = uuid.uuid4()
    older_socket = sockets.connect(staff, device_token)

    sockets.connect(staff, device_token)

    assert older_socket.receive_close_code() == 4409


def test_sign_out_closes_that_sessions_socket_only(sockets, staff):
    tokens = issue_token_pair(create_session(staff))
    socket = sockets.authenticate(tokens.access_token)
    socket.receive_event("ready")
    other_socket = sockets.connect(staff)

    create_client(staff).post("/auth/sign-out", {"refreshToken": tokens.refresh_token})

    assert socket.receive_close_code() == 4401
    assert "ready" not in other_socket.drain_event_types()


def test_sweep_closes_a_deactivated_users_socket(sweeping_sockets, staff):
    socket = sweeping_sockets.connect(staff)

    User.objects.filter(id=staff.id).update(is_active=False)

    assert socket.receive_close_code() == 4401


def test_sweep_removes_a_demoted_user_from_audiences(sweeping_sockets, supervisor):
    socket = sweeping_sockets.connect(supervisor)
    User.objects.filter(id=supervisor.id).update(role=Role.STAFF)
    socket.receive_event("account:update")

    audience = Audience.for_roles(supervisor.organisation_id, [Role.SUPERVISOR])
    publish_event({"type": "example"}, audience)

    assert "example" not in socket.drain_event_types()


def test_presence_follows_sockets(sweeping_sockets, staff, officer, other_organisation_user):
    sweeping_sockets.connect(staff)
    sweeping_sockets.connect(other_organisation_user)
    socket = sweeping_sockets.connect(officer)
    wait_until(lambda: get_connected_user_ids(staff.organisation_id) == {staff.id, officer.id})

    socket.disconnect()

    wait_until(lambda: get_connected_user_ids(staff.organisation_id) == {staff.id})
