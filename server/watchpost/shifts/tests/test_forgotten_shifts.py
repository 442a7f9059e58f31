import pytest
from django.utils import timezone

from testing.clients import create_client
from testing.factories import ShiftFactory, UserFactory
from watchpost.shifts.selectors import find_open_shift


def end_shift(user, shift):
    return create_client(user).post(f"/shifts/{shift.id}/end")


def test_a_supervisor_ends_a_shift(supervisor, officer):
    assert end_shift(supervisor, ShiftFactory(user=officer)).status_code == 204
    assert find_open_shift(officer) is None


def test_the_officer_sees_who_ended_it(supervisor, officer):
    end_shift(supervisor, ShiftFactory(user=officer))

    entries = create_client(officer).get("/activity").json()["results"]

    assert entries[0]["title"] == f"Shift ended by {supervisor.name}"


def test_a_repeat_leaves_a_newer_shift_open(supervisor, officer):
    ended_shift = ShiftFactory(user=officer, ended_at=timezone.now())
    new_shift = ShiftFactory(user=officer)

    assert end_shift(supervisor, ended_shift).status_code == 204
    assert find_open_shift(officer) == new_shift


@pytest.mark.parametrize("role", ["staff", "officer", "admin"])
def test_refuses_other_roles(site, officer, role):
    user = UserFactory(current_site=site, role=role)

    assert end_shift(user, ShiftFactory(user=officer)).status_code == 403


def test_hides_the_shift_from_another_organisation(officer, other_organisation_user):
    assert end_shift(other_organisation_user, ShiftFactory(user=officer)).status_code == 404


def test_tells_only_supervisors_that_a_shift_started(sockets, supervisor, staff, officer, site):
    supervisor_socket, staff_socket = sockets.connect(supervisor), sockets.connect(staff)

    create_client(officer).post("/shifts", {"siteId": site.id})

    assert supervisor_socket.receive_event("shift:update") == {"type": "shift:update"}
    assert "shift:update" not in staff_socket.drain_event_types()
