from datetime import datetime
from functools import partial
from uuid import uuid4

import pytest

from testing.clients import create_client
from testing.concurrency import run_concurrently
from testing.factories import UserFactory
from watchpost.gate.models import GateEvent, Vehicle
from watchpost.gate.plates import PLATE_RULE_MESSAGE
from watchpost.gate.tests.helpers import build_body, get_history, get_past_time, post_event


def post_concurrently(requests):
    actions = [partial(create_client(user).post, "/gate-events", body) for user, body in requests]
    return sorted(response.status_code for response in run_concurrently(actions))


def test_stores_the_normalised_plate_and_the_raw_text(officer):
    response = post_event(officer, plate="ab-123 cd", ocrText=" LAGOS\nab-123 cd", note="Diesel")

    assert response.status_code == 201
    [event] = get_history(officer)
    assert event == response.json()
    assert (event["plate"], event["ocrText"], event["note"]) == (
        "AB123CD",
        " LAGOS\nab-123 cd",
        "Diesel",
    )


def test_keeps_the_device_time(officer):
    at = get_past_time(days=3)

    assert datetime.fromisoformat(post_event(officer, at=at).json()["at"]) == at


@pytest.mark.parametrize("at", ["1970-01-01T00:00:00Z", "9999-01-01T00:00:00Z"])
def test_replaces_an_impossible_time_with_the_time_of_arrival(officer, at):
    stored_at = datetime.fromisoformat(post_event(officer, at=at).json()["at"])

    assert get_past_time(minutes=5) < stored_at <= get_past_time()


def test_keeps_the_officer_name_after_a_rename(officer):
    original_name = officer.name
    post_event(officer)
    officer.name = "New Name"
    officer.save()

    assert get_history(officer)[0]["officerName"] == original_name


@pytest.mark.parametrize("direction", ["entry", "exit"])
def test_accepts_the_same_direction_twice(officer, direction):
    responses = [post_event(officer, direction=direction) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 201]


def test_a_repeat_returns_the_stored_event(officer):
    first_event = post_event(officer).json()

    response = post_event(officer, id=first_event["id"], direction="exit")

    assert (response.status_code, response.json()) == (200, first_event)


def test_refuses_the_id_of_another_user(officer, supervisor):
    event_id = post_event(officer).json()["id"]

    assert post_event(supervisor, id=event_id, plate="XY987ZW").status_code == 409
    assert Vehicle.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_officers_logging_a_new_plate_at_once_make_one_vehicle(site):
    officers = UserFactory.create_batch(6, current_site=site, role="officer")

    status_codes = post_concurrently([(user, build_body(user)) for user in officers])

    assert status_codes == [201] * 6
    assert Vehicle.objects.get().events.count() == 6


@pytest.mark.django_db(transaction=True)
def test_overlapping_retries_make_one_event(officer):
    status_codes = post_concurrently([(officer, build_body(officer))] * 4)

    assert (status_codes, GateEvent.objects.count()) == ([200, 200, 200, 201], 1)


@pytest.mark.parametrize("plate", ["", "A 1", "AB/123", "TN 07 ABC 9999", "A" * 500])
def test_a_refused_plate_states_the_rule(officer, plate):
    assert post_event(officer, plate=plate).json()["fieldErrors"] == {"plate": [PLATE_RULE_MESSAGE]}


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("plate", "AB\x00123"),
        ("plate", ["AB123CD"]),
        ("direction", "sideways"),
        ("at", "0001-01-01T00:00:00+14:00"),
        ("at", 1e300),
        ("note", "a" * 501),
        ("note", "a\x00"),
        ("ocrText", "a" * 2001),
        ("siteId", str(uuid4())),
    ],
    ids=lambda value: ascii(value)[:12],
)
def test_refuses_bad_input(officer, field, value):
    response = post_event(officer, **{field: value})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, [field])


def test_refuses_the_site_of_another_organisation(officer, other_organisation_user):
    assert post_event(officer, siteId=other_organisation_user.current_site_id).status_code == 400


def test_accepts_an_archived_site(officer, site):
    site.archived_at = get_past_time(days=1)
    site.save()

    assert post_event(officer).status_code == 201


@pytest.mark.parametrize(
    ("role", "status_code"), [("staff", 403), ("admin", 403), ("officer", 201), ("supervisor", 201)]
)
def test_only_responders_log_vehicles(request, role, status_code):
    assert post_event(request.getfixturevalue(role)).status_code == status_code


@pytest.mark.django_db(transaction=True)
def test_only_responders_receive_the_live_event(officer, supervisor, staff, sockets):
    supervisor_socket, staff_socket = sockets.connect(supervisor), sockets.connect(staff)

    vehicle_id = post_event(officer).json()["vehicleId"]

    assert supervisor_socket.receive_event("gate:update")["vehicleId"] == vehicle_id
    assert "gate:update" not in staff_socket.drain_event_types()
