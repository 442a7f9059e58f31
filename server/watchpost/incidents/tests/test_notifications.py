import pytest

from watchpost.incidents.tests.factories import NoteFactory
from watchpost.incidents.tests.helpers import (
    build_entry,
    get_notice_titles,
    post_action,
    post_assignment,
    post_media,
    post_report,
)


def test_assignee_gets_a_notice_without_the_description(
    sockets, incident, site, second_officer, supervisor
):
    socket = sockets.connect(second_officer)

    post_assignment(supervisor, incident.id, second_officer)

    notice = socket.receive_event("notice")["notice"]
    assert (notice["title"], notice["body"], notice["subjectId"]) == (
        "Incident assigned to you",
        f"Theft at {site.name}",
        str(incident.id),
    )


def test_assigning_oneself_sends_no_notice(incident, supervisor):
    post_assignment(supervisor, incident.id, supervisor)

    assert get_notice_titles(supervisor) == []


def test_reassignment_cancels_the_previous_assignees_notice(
    incident, officer, second_officer, supervisor
):
    post_assignment(supervisor, incident.id, second_officer)

    post_assignment(supervisor, incident.id, officer)

    assert get_notice_titles(second_officer) == []


def test_assignment_keeps_another_supervisors_escalation_notice(
    incident, staff, second_officer, supervisor, second_supervisor
):
    post_action(staff, incident.id, "escalate")

    post_assignment(supervisor, incident.id, second_officer)

    assert get_notice_titles(second_supervisor) == ["Incident escalated"]


@pytest.mark.parametrize(
    ("severity", "expected_titles"), [("critical", ["Critical incident"]), ("high", [])]
)
def test_supervisors_are_notified_of_a_critical_incident(
    staff, supervisor, severity, expected_titles
):
    post_report(staff, severity=severity)

    assert get_notice_titles(supervisor) == expected_titles


def test_escalation_notifies_only_the_organisations_supervisors(
    incident, staff, officer, supervisor, other_organisation_user
):
    post_action(staff, incident.id, "escalate")

    users = [supervisor, officer, other_organisation_user]
    assert [get_notice_titles(user) for user in users] == [["Incident escalated"], [], []]


def test_closing_cancels_pending_notices(incident, staff, supervisor, second_supervisor):
    NoteFactory(incident=incident)
    post_action(staff, incident.id, "escalate")

    post_action(supervisor, incident.id, "close")

    assert get_notice_titles(second_supervisor) == []


def test_update_reaches_only_those_who_see_the_incident(
    sockets, incident, staff, officer, supervisor, second_officer, admin
):
    users = [staff, officer, supervisor, second_officer, admin]
    user_sockets = [sockets.connect(user) for user in users]

    post_action(staff, incident.id, "notes", build_entry(text="Found the gate open."))

    event_types = [socket.drain_event_types() for socket in user_sockets]
    assert event_types == [["incident:update"]] * 3 + [[], []]


def test_previous_assignee_receives_the_update(
    sockets, incident, officer, second_officer, supervisor
):
    socket = sockets.connect(officer)

    post_assignment(supervisor, incident.id, second_officer)

    assert socket.drain_event_types() == ["incident:update"]


def test_new_media_publishes_an_update(sockets, incident, staff, supervisor):
    socket = sockets.connect(supervisor)

    post_media(staff, incident.id)

    assert socket.drain_event_types() == ["incident:update"]
