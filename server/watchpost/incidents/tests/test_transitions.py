from functools import partial

import pytest

from testing.concurrency import run_concurrently
from testing.factories import UserFactory
from watchpost.incidents.tests.factories import IncidentFactory, NoteFactory
from watchpost.incidents.tests.helpers import (
    get_detail,
    post_action,
    post_assignment,
)


def test_close_is_offered_without_a_note(incident, supervisor):
    assert "close" in get_detail(supervisor, incident.id).json()["allowedActions"]


def test_close_without_a_note_is_refused(incident, supervisor):
    response = post_action(supervisor, incident.id, "close")

    assert (response.status_code, response.json()["code"]) == (409, "note_required")


def test_close_records_its_time(incident, supervisor):
    NoteFactory(incident=incident)

    assert post_action(supervisor, incident.id, "close").json()["closedAt"] is not None


def test_timeline_names_who_did_what(staff, officer, second_officer, supervisor):
    incident = IncidentFactory(reporter=staff)
    post_assignment(supervisor, incident.id, second_officer)
    post_assignment(supervisor, incident.id, officer)
    post_action(officer, incident.id, "investigate")

    timeline = post_action(staff, incident.id, "escalate").json()["timeline"]

    assert [(entry["kind"], entry["actorName"], entry["assigneeName"]) for entry in timeline] == [
        ("assigned", supervisor.name, second_officer.name),
        ("reassigned", supervisor.name, officer.name),
        ("investigating", officer.name, None),
        ("escalated", staff.name, None),
    ]


def test_second_escalation_adds_no_timeline_entry(incident, staff, officer):
    post_action(staff, incident.id, "escalate")

    assert len(post_action(officer, incident.id, "escalate").json()["timeline"]) == 1


def test_escalated_incident_needs_an_assignee_before_investigation(staff, supervisor):
    incident = IncidentFactory(reporter=staff, status="escalated")

    assert post_action(supervisor, incident.id, "investigate").status_code == 409


def test_escalated_incident_can_return_to_its_assignee(incident, officer, supervisor):
    post_action(officer, incident.id, "escalate")

    assert post_assignment(supervisor, incident.id, officer).json()["status"] == "assigned"


def test_assigning_the_current_assignee_is_refused(incident, officer, supervisor):
    assert post_assignment(supervisor, incident.id, officer).status_code == 409


def test_previous_assignee_loses_access(incident, officer, second_officer, supervisor):
    post_assignment(supervisor, incident.id, second_officer)

    assert get_detail(officer, incident.id).status_code == 404


def test_inactive_user_cannot_be_assigned(incident, site, supervisor):
    inactive_user = UserFactory(current_site=site, is_active=False)

    assert post_assignment(supervisor, incident.id, inactive_user).status_code == 400


def test_user_of_another_organisation_cannot_be_assigned(
    incident, supervisor, other_organisation_user
):
    assert post_assignment(supervisor, incident.id, other_organisation_user).status_code == 400


@pytest.mark.usefixtures("transactional_db")
def test_concurrent_close_and_escalate_end_closed(staff, supervisor):
    outcomes = set()
    for incident in IncidentFactory.create_batch(10, reporter=staff):
        NoteFactory(incident=incident)

        closing, escalation = run_concurrently(
            [
                partial(post_action, supervisor, incident.id, "close"),
                partial(post_action, staff, incident.id, "escalate"),
            ]
        )

        incident.refresh_from_db()
        kinds = tuple(incident.timeline.values_list("kind", flat=True))
        outcomes.add((incident.status, closing.status_code, escalation.status_code, kinds))

    assert outcomes <= {
        ("closed", 200, 200, ("escalated", "closed")),
        ("closed", 200, 409, ("closed",)),
    }
