from datetime import timedelta

import pytest
from django.utils import timezone

from testing.clients import create_client
from testing.factories import ShiftFactory
from watchpost.shifts.models import LivePosition, LocationPing, Shift
from watchpost.shifts.tasks import purge_location_history


@pytest.fixture
def shift(officer):
    return ShiftFactory(user=officer, share_location=True)


def send_ping(user, age=timedelta(), **overrides):
    body = {"lat": 6.45, "lng": 3.36, "accuracyM": 8, "at": timezone.now() - age}
    return create_client(user).post("/location-pings", body | overrides)


def set_sharing(user, share_location):
    return create_client(user).patch("/shifts/current", {"shareLocation": share_location})


def opt_out(user):
    set_sharing(user, False)


def end_shift(user):
    create_client(user).post("/shifts/current/end")


def get_fresh_position():
    return Shift.objects.get().fresh_position


def test_keeps_the_latest_ping_live_and_all_in_history(officer, shift):
    send_ping(officer, lat=1)
    send_ping(officer, lat=2)

    assert get_fresh_position().lat == 2
    assert LocationPing.objects.count() == 2


def test_refuses_a_ping_without_a_shift(officer):
    assert send_ping(officer).status_code == 409


def test_accepts_pings_only_after_the_opt_in(officer):
    ShiftFactory(user=officer)
    assert send_ping(officer).status_code == 409

    set_sharing(officer, True)

    assert send_ping(officer).status_code == 204


@pytest.mark.parametrize(("share_location", "expected_status"), [(True, 409), (False, 200)])
def test_only_the_opt_in_needs_a_shift(officer, share_location, expected_status):
    assert set_sharing(officer, share_location).status_code == expected_status


@pytest.mark.parametrize("stop_sharing", [opt_out, end_shift])
def test_stopping_refuses_later_pings(officer, shift, stop_sharing):
    stop_sharing(officer)

    assert send_ping(officer).status_code == 409
    assert not LocationPing.objects.exists()


@pytest.mark.parametrize("stop_sharing", [opt_out, end_shift])
def test_stopping_removes_the_position_at_once(sockets, officer, supervisor, shift, stop_sharing):
    socket = sockets.connect(supervisor)
    send_ping(officer)
    socket.receive_event("location:update")

    stop_sharing(officer)

    event = socket.receive_event("location:update")
    assert (event["userId"], event["position"]) == (str(officer.id), None)
    assert not LivePosition.objects.exists()


def test_publishes_a_position_to_the_organisations_supervisors_only(
    sockets, staff, officer, supervisor, admin, other_organisation_user, shift
):
    supervisor_socket = sockets.connect(supervisor)
    other_sockets = [
        sockets.connect(user) for user in (staff, officer, admin, other_organisation_user)
    ]

    send_ping(officer, lat=1)

    assert supervisor_socket.receive_event("location:update")["position"]["lat"] == 1
    assert not any("location:update" in socket.drain_event_types() for socket in other_sockets)


def test_a_future_ping_does_not_freeze_the_position(officer, shift):
    send_ping(officer, age=-timedelta(days=1), lat=1)
    send_ping(officer, lat=2)

    assert get_fresh_position().lat == 2


def test_a_future_ping_goes_stale_by_the_servers_clock(officer, shift, time_machine):
    send_ping(officer, age=-timedelta(days=1))
    time_machine.move_to(timezone.now() + timedelta(minutes=5))

    assert get_fresh_position() is None


def test_a_delayed_ping_does_not_replace_a_newer_one(officer, shift):
    send_ping(officer, lat=2)
    send_ping(officer, age=timedelta(minutes=1), lat=1)

    assert get_fresh_position().lat == 2


@pytest.mark.parametrize(("age_seconds", "is_fresh"), [(270, True), (300, False)])
def test_a_position_is_fresh_for_five_minutes(officer, shift, age_seconds, is_fresh):
    send_ping(officer, age=timedelta(seconds=age_seconds))

    assert (get_fresh_position() is not None) == is_fresh


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("lat", 91),
        ("lat", "NaN"),
        ("lat", 10**400),
        ("lng", -181),
        ("accuracyM", -1),
        ("at", "yesterday"),
        ("at", "0001-01-01T00:00:00+10:00"),
    ],
    ids=lambda value: str(value)[:30],
)
def test_refuses_an_invalid_ping(officer, shift, field_name, value):
    response = send_ping(officer, **{field_name: value})

    assert list(response.json()["fieldErrors"]) == [field_name]


def test_purges_history_after_thirty_days(officer, shift):
    send_ping(officer, age=timedelta(days=30, minutes=1), lat=1)
    send_ping(officer, age=timedelta(days=29, hours=23), lat=2)

    purge_location_history()

    assert LocationPing.objects.get().lat == 2
