"""With and without a duress alert, the server sends its raiser the same things."""

import uuid

import pytest

from testing.clients import create_client
from testing.factories import ShiftFactory, UserFactory
from watchpost.alerts.tests.helpers import (
    ACTION_BODIES,
    build_position,
    confirm_delivery,
    get_detail,
    get_live_state,
    get_sequences,
    post_action,
    raise_alert,
    run_tasks_after,
)
from watchpost.core.roles import RESPONDER_ROLES, Role


@pytest.fixture(params=Role.values)
def raiser(request, site, on_shift_officer, supervisor):
    user = UserFactory(current_site=site, role=request.param)
    if user.role in RESPONDER_ROLES:
        ShiftFactory(user=user)
    return user


def run_lifecycle(raiser, officer, supervisor):
    """Take a duress alert through every change, and yield after each."""
    alert_id = raise_alert(raiser, type="duress")
    yield
    create_client(raiser).post(f"/alerts/{alert_id}/location", build_position())
    confirm_delivery(officer, alert_id)
    yield
    run_tasks_after(30, alert_id)
    yield
    for user, action in [
        (officer, "request-escalation"),
        (officer, "acknowledge"),
        (raiser, "mark-safe"),
        (supervisor, "escalate"),
        (supervisor, "resolve"),
    ]:
        assert post_action(user, alert_id, action).status_code in {200, 204}
        yield


def test_responses_are_unchanged(raiser, officer, supervisor, staff):
    other_id = raise_alert(staff)
    post_action(officer, other_id, "acknowledge")
    client = create_client(raiser)

    def get_responses():
        paths = ["/alerts?state=active", "/alerts?state=closed", f"/alerts/{other_id}", "/me"]
        live_state = {**get_live_state(raiser), "emergency": None}
        return [live_state, *(client.get(path).json() for path in paths)]

    expected_responses = get_responses()

    for _ in run_lifecycle(raiser, officer, supervisor):
        assert get_responses() == expected_responses


def test_socket_gets_only_the_silent_emergency(sockets, raiser, officer, supervisor):
    socket = sockets.connect(raiser)

    events = [
        event for _ in run_lifecycle(raiser, officer, supervisor) for event in socket.drain_events()
    ]

    assert {event["type"] for event in events} <= {"emergency:update"}
    assert all(event["emergency"]["isSilent"] for event in events if event["emergency"])


def test_sweeps_send_the_raiser_no_alert(sweeping_sockets, duress_id, staff, officer):
    raiser_socket = sweeping_sockets.connect(staff)
    officer_socket = sweeping_sockets.connect(officer)

    confirm_delivery(officer, duress_id)

    while officer_socket.receive_event("alert:update")["alert"]["version"] != 2:
        pass
    officer_socket.receive_event("alert:update")  # The same version again, from the sweep.
    assert set(raiser_socket.drain_event_types()) <= {"emergency:update"}


def test_raiser_gets_the_instruction_silently(sockets, duress_id, staff, supervisor, admin):
    raiser_socket, admin_socket = sockets.connect(staff), sockets.connect(admin)

    post_action(supervisor, duress_id, "escalate")

    expected = {**admin_socket.receive_event("emergency:update")["emergency"], "isSilent": True}
    assert raiser_socket.receive_event("emergency:update")["emergency"] == expected
    assert get_live_state(staff)["emergency"] == expected


def test_raiser_gets_no_email(raiser, officer, supervisor, mailoutbox):
    list(run_lifecycle(raiser, officer, supervisor))

    assert [email.to for email in mailoutbox] == [[supervisor.email]]


def test_alert_answers_its_raiser_like_an_unknown_id(raiser):
    client = create_client(raiser)

    def get_responses(alert_id):
        actions = sorted(ACTION_BODIES.keys() - {"mark-safe"})
        responses = [post_action(raiser, alert_id, action) for action in actions]
        responses.append(client.get(f"/alerts/{alert_id}"))
        return [(response.status_code, response.json()) for response in responses]

    assert get_responses(raise_alert(raiser, type="duress")) == get_responses(uuid.uuid4())


def test_raiser_who_starts_a_shift_is_not_a_recipient(officer, supervisor):
    alert_id = raise_alert(officer, type="duress")

    create_client(officer).post("/shifts", {"siteId": officer.current_site_id})

    assert get_sequences(alert_id).keys() == {supervisor}


def test_activity_shows_one_plain_note(staff, on_shift_officer, supervisor):
    client = create_client(staff)

    rows = [
        [
            (entry["kind"], entry["title"], entry["detail"], entry["noteState"])
            for entry in client.get("/activity").json()["results"]
        ]
        for _ in run_lifecycle(staff, on_shift_officer, supervisor)
    ]

    expected_states = ["sent"] * 4 + ["seen"] + ["done"] * 3
    assert rows == [[("note", "Status note", "", state)] for state in expected_states]


def test_responders_get_no_phone_number_for_the_raiser(duress_id, officer):
    assert get_detail(officer, duress_id)["raiserPhone"] is None


def test_other_alerts_hide_the_raisers_phone_number(panic_id, officer, supervisor):
    raise_alert(officer, type="duress")

    [responder] = get_detail(supervisor, panic_id)["responders"]

    assert responder["phone"] is None
