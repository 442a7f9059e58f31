from testing.factories import UserFactory
from watchpost.core.roles import Role
from watchpost.patrols.tasks import create_patrol_runs
from watchpost.patrols.tests.factories import PatrolScheduleFactory
from watchpost.patrols.tests.helpers import post_check_in


def test_supervisor_receives_progress(sockets, active_run, supervisor):
    socket = sockets.connect(supervisor)
    post_check_in(active_run)

    summary = socket.receive_event("patrol:progress")["run"]
    assert (summary["checkedInCount"], summary["version"]) == (1, active_run.version + 1)


def test_others_receive_nothing(sockets, active_run, site, staff, other_organisation_user):
    other_officer = UserFactory(current_site=site, role=Role.OFFICER)
    clients = [sockets.connect(user) for user in (staff, other_officer, other_organisation_user)]
    post_check_in(active_run, location=None)
    assert [client.drain_event_types() for client in clients] == [[], [], []]


def test_new_runs_reach_their_officer(sockets, officer):
    socket = sockets.connect(officer)
    PatrolScheduleFactory(assignee=officer)
    create_patrol_runs()
    assert socket.drain_event_types() == ["patrol:update"]
