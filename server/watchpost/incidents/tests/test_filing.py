import uuid
from datetime import datetime, timedelta

import pytest
from django.utils import timezone

from testing.clients import create_client
from testing.concurrency import run_concurrently
from watchpost.alerts.tests import helpers as alerts
from watchpost.incidents.models import Incident
from watchpost.incidents.tests.helpers import (
    build_entry,
    get_detail,
    post_assignment,
    post_report,
)


@pytest.fixture
def resolved_alert_id(staff, supervisor):
    alert_id = alerts.raise_alert(staff)
    alerts.post_action(supervisor, alert_id, "resolve")
    return alert_id


@pytest.mark.parametrize("role", ["staff", "officer", "supervisor", "admin"])
def test_every_role_can_file(request, role):
    user = request.getfixturevalue(role)

    response = post_report(user)

    assert (response.status_code, response.json()["status"]) == (201, "open")
    assert response.json()["timeline"][0]["actorName"] == user.name


def test_witnesses_start_unconfirmed(staff):
    witness = build_entry(name="Sade Martins", contact="0803 555 0101")

    [stored] = post_report(staff, witnesses=[{**witness, "confirmed": True}]).json()["witnesses"]

    assert stored == {**stored, **witness, "confirmed": False}


def test_repeat_returns_the_stored_incident(staff):
    incident_id = post_report(staff, description="First").json()["id"]

    response = post_report(staff, id=incident_id, description="Second")

    assert (response.status_code, response.json()["description"]) == (200, "First")


def test_concurrent_repeats_file_one_incident(transactional_db, staff):
    incident_id = str(uuid.uuid4())

    responses = run_concurrently([lambda: post_report(staff, id=incident_id)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 201]


def test_id_of_another_users_incident_is_refused(incident, supervisor):
    assert post_report(supervisor, id=str(incident.id)).status_code == 409


def test_repeated_witness_id_stores_nothing(staff):
    response = post_report(staff, witnesses=[build_entry(name="Sade")] * 2)

    assert (response.status_code, Incident.objects.count()) == (409, 0)


def test_late_report_keeps_its_device_time(staff):
    created_at = timezone.now() - timedelta(days=3)

    body = post_report(staff, createdAt=created_at.isoformat()).json()

    assert datetime.fromisoformat(body["createdAt"]) == created_at


@pytest.mark.parametrize("created_at", ["1970-01-01T00:00:00Z", "9999-01-01T00:00:00Z"])
def test_impossible_device_time_is_replaced(staff, created_at):
    body = post_report(staff, createdAt=created_at).json()

    assert body["createdAt"] == body["receivedAt"]


def test_report_for_a_site_archived_since_is_accepted(staff, site):
    site.archived_at = timezone.now()
    site.save()

    assert post_report(staff).status_code == 201


@pytest.mark.parametrize(
    "fields",
    [
        {"id": "7"},
        {"category": "flood"},
        {"severity": None},
        {"description": "  "},
        {"description": "a" * 4001},
        {"description": "a\0b"},
        {"siteId": str(uuid.uuid4())},
        {"createdAt": "0001-01-01T00:00:00+14:00"},
        {"witnesses": "Sade"},
        {"witnesses": [None]},
        {"witnesses": [build_entry(name="")]},
        {"witnesses": [build_entry(name="Sade")] * 21},
    ],
    ids=lambda fields: next(iter(fields)),
)
def test_invalid_field_is_named(staff, fields):
    response = post_report(staff, **fields)

    assert (response.status_code, response.json()["fieldErrors"].keys()) == (400, fields.keys())


def test_site_of_another_organisation_is_refused(staff, other_organisation_user):
    site_id = str(other_organisation_user.current_site_id)

    assert post_report(staff, siteId=site_id).status_code == 400


def test_report_appears_in_my_activity(staff):
    incident_id = post_report(staff).json()["id"]
    since = (timezone.now() - timedelta(hours=1)).isoformat()

    [entry] = create_client(staff).get("/activity", {"since": since}).json()["results"]

    assert (entry["id"], entry["title"]) == (incident_id, "Theft reported")


def test_incident_links_to_its_alert(supervisor, resolved_alert_id):
    body = post_report(supervisor, alertId=resolved_alert_id).json()

    assert (body["alertId"], body["hiddenFromName"]) == (resolved_alert_id, None)


def test_link_is_omitted_for_an_assignee_who_cannot_see_the_alert(
    supervisor, admin, resolved_alert_id
):
    incident_id = post_report(supervisor, alertId=resolved_alert_id).json()["id"]
    post_assignment(supervisor, incident_id, admin)

    assert get_detail(admin, incident_id).json()["alertId"] is None


def test_only_a_supervisor_files_from_an_alert(officer, resolved_alert_id):
    assert post_report(officer, alertId=resolved_alert_id).status_code == 403


def test_unresolved_alert_is_refused(staff, supervisor):
    assert post_report(supervisor, alertId=alerts.raise_alert(staff)).status_code == 409


def test_alert_of_another_organisation_is_refused(other_organisation_user, resolved_alert_id):
    assert post_report(other_organisation_user, alertId=resolved_alert_id).status_code == 400
